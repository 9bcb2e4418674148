import { spacing } from '@hearthroll/design-tokens';
import { compact, noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Screen, Text, useTabBarInset } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { makeStyles } from '../../theme';
import { NoPhotos } from '../library/NoPhotos';
import { PhotoGrid } from '../library/PhotoGrid';
import { createSelection } from '../library/selection';
import { useViewport } from '../library/use-viewport';
import { useZoom } from '../library/use-zoom';
import { finishPicking } from './use-pick-assets';

export function PickAssetsScreen({ route, navigation }: RootScreenProps<'PickAssets'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, confirmLabel = t('library.pick.add'), max = Infinity } = route.params;
  const { library } = useAccountServices();
  const hasItems = useStore(library.state, ({ count }) => count > 0);
  const viewport = useViewport({ headerHeight: 0, bottomInset: spacing.gap });
  const zoom = useZoom(viewport);
  const paddingBottom = useTabBarInset() + spacing.gap;

  const selection = useMemo(() => createSelection(library), [library]);
  useEffect(() => {
    selection.begin();
    return selection.follow();
  }, [selection]);
  useEffect(() => navigation.addListener('beforeRemove', () => finishPicking(null)), [navigation]);

  const chosen = useStore(selection.state, (state) => state.chosen);
  const assets = compact([...chosen.values()].map(({ asset }) => asset));
  const leftOut = chosen.size - assets.length;
  const warning =
    assets.length > max
      ? t('library.pick.tooMany', { max })
      : leftOut > 0 && t('library.pick.leftOut', { count: leftOut });

  function confirm() {
    finishPicking(assets);
    navigation.goBack();
  }

  return (
    <Screen title={title} onBack={() => navigation.goBack()} scroll={false}>
      {hasItems ? (
        <>
          <PhotoGrid
            viewport={viewport}
            selection={selection}
            header={null}
            onOpen={noop}
            onZoom={zoom}
          />
          <View style={[styles.foot, { paddingBottom }]}>
            <View aria-live="polite" style={styles.words}>
              <Text variant="row">{t('library.selected', { count: assets.length })}</Text>
              {warning && <Text tone="warning">{warning}</Text>}
            </View>
            <Button
              compact
              label={confirmLabel}
              disabled={assets.length === 0 || assets.length > max}
              onPress={confirm}
            />
          </View>
        </>
      ) : (
        <NoPhotos />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  words: { flex: 1 },
}));
