import { MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { intersection, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button, Screen, Text, useTabBarInset } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { touchStyles } from '../../theme';
import { NoPhotos } from './PersonScreen';
import { Portrait } from './Portrait';
import { PortraitGrid } from './PortraitGrid';
import { useFaces } from './queries';

/** Every face of one person, for picking out those that are someone else's. */
export function PersonFacesScreen({ route, navigation }: RootScreenProps<'PersonFaces'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const faces = useFaces(id);
  const paddingBottom = useTabBarInset() + spacing.gap;
  const [ticked, setTicked] = useState<string[]>([]);
  const listed = faces.data?.map((face) => face.id) ?? [];
  const faceIds = intersection(ticked, listed);
  const areAll = faceIds.length === listed.length && !faces.hasNextPage;

  return (
    <Screen scroll={false} title={t('people.review.title')} onBack={() => navigation.goBack()}>
      <PortraitGrid
        list={faces}
        header={<Text tone="neutral">{t('people.review.prompt')}</Text>}
        empty={<NoPhotos />}
        render={(face, width, index) => (
          <Pressable
            role="checkbox"
            aria-label={t('people.review.face', { number: index + 1 })}
            aria-checked={faceIds.includes(face.id)}
            onPress={() => setTicked(xor(faceIds, [face.id]).slice(0, MAX_BATCH_SIZE))}
            style={({ pressed }) => pressed && touchStyles.pressed}
          >
            <Portrait
              faceId={face.id}
              size={width - spacing.snug}
              chosen={faceIds.includes(face.id)}
            />
          </Pressable>
        )}
      />
      {faceIds.length > 0 && (
        <View style={[styles.footer, { paddingBottom }]}>
          <Button
            label={t('people.move.action', { count: faceIds.length })}
            onPress={() => navigation.navigate('MoveFaces', { id, faceIds, areAll })}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
