import { MAX_POST_ASSETS, type Asset } from '@hearthroll/contracts';
import { onPhoto, radii, sizes, spacing } from '@hearthroll/design-tokens';
import { uniqBy } from 'es-toolkit';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components';
import { touchStyles } from '../../theme';
import { itemOf, usePickAssets } from '../grid';
import { spokenName } from '../pictures/item-facts';
import { Thumbnail } from '../pictures/Thumbnail';

const TILE_POINTS = 96;

export function Attachments({
  assets,
  onChange,
}: {
  assets: Asset[];
  onChange: (assets: Asset[]) => void;
}) {
  const { t } = useTranslation();
  const pickAssets = usePickAssets();
  const room = MAX_POST_ASSETS - assets.length;

  async function add() {
    const picked = await pickAssets({ title: t('feed.compose.pick'), max: room });
    if (picked) onChange(uniqBy([...assets, ...picked], ({ id }) => id));
  }

  return (
    <View style={styles.attachments}>
      {assets.length > 0 && (
        <>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.tiles}
          >
            {assets.map((asset) => (
              <View key={asset.id} style={styles.tile}>
                <Thumbnail item={itemOf(asset)} size={TILE_POINTS} />
                <Pressable
                  role="button"
                  aria-label={t('feed.compose.remove', { name: spokenName(itemOf(asset)) })}
                  onPress={() => onChange(assets.filter((each) => each !== asset))}
                  style={({ pressed }) => [styles.remove, pressed && touchStyles.pressed]}
                >
                  <View style={styles.cross}>
                    <X size={14} strokeWidth={3} color={onPhoto.text} />
                  </View>
                </Pressable>
              </View>
            ))}
          </ScrollView>
          <Text tone="neutral">
            {t('feed.compose.attached', { used: assets.length, limit: MAX_POST_ASSETS })}
          </Text>
        </>
      )}
      {room > 0 && (
        <Button
          variant="secondary"
          icon={ImagePlus}
          label={t('feed.compose.add')}
          onPress={() => void add()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: { gap: spacing.gap },
  strip: { marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.snug, paddingHorizontal: spacing.gutter },
  tile: { overflow: 'hidden', borderRadius: radii.tile },
  remove: {
    position: 'absolute',
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.tight,
  },
  cross: { padding: 5, borderRadius: radii.pill, backgroundColor: onPhoto.shade },
});
