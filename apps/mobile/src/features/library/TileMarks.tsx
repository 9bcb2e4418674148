import type { TimelineItem } from '@hearthroll/client';
import type { UploadState } from '@hearthroll/contracts';
import { brand, onPhoto, radii, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { formatDuration } from '../../utils/format';
import { factsOf } from './labels';

/** A smaller tile shows only that it is a video, and any upload that is not done. */
const ROOMY_TILE_SIZE = 84;
const MARK_SIZE = 20;

/** Done is the usual state, so it is the quietest. */
const BADGES: Record<UploadState, { icon: LucideIcon; fill: string; size: number }> = {
  pending: { icon: Clock, fill: onPhoto.shade, size: MARK_SIZE },
  uploading: { icon: ArrowUp, fill: brand.blue, size: MARK_SIZE },
  done: { icon: Check, fill: onPhoto.shade, size: 16 },
  failed: { icon: TriangleAlert, fill: onPhoto.danger, size: MARK_SIZE },
};

export function TileMarks({ item, tileSize }: { item: TimelineItem; tileSize: number }) {
  const { t } = useTranslation();
  const { isVideo, durationMs, isLive, isRaw, isFavourite } = factsOf(item);
  const { icon: StateIcon, fill, size } = BADGES[item.uploadState];
  const isRoomy = tileSize >= ROOMY_TILE_SIZE;
  const words = durationMs === null ? isRaw && t('library.raw') : formatDuration(durationMs);

  return (
    <>
      {(isVideo || (isRoomy && (isLive || isRaw))) && (
        <View style={[styles.mark, styles.kind]}>
          {isVideo && <Play size={10} color={onPhoto.text} fill={onPhoto.text} />}
          {isLive && <CircleDotDashed size={14} color={onPhoto.text} />}
          {isRoomy && words && (
            <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.words}>
              {words}
            </Text>
          )}
        </View>
      )}
      {isRoomy && isFavourite && (
        <View style={[styles.mark, styles.favourite]}>
          <Heart size={11} color={onPhoto.text} fill={onPhoto.text} />
        </View>
      )}
      {(isRoomy || item.uploadState !== 'done') && (
        <View
          style={[styles.mark, styles.state, { width: size, height: size, backgroundColor: fill }]}
        >
          <StateIcon size={size * 0.62} strokeWidth={3} color={onPhoto.text} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: onPhoto.shade,
  },
  kind: {
    top: spacing.tight,
    right: spacing.tight,
    minHeight: MARK_SIZE,
    paddingHorizontal: 5,
    gap: 1,
  },
  words: { color: onPhoto.text, paddingHorizontal: spacing.hair, fontVariant: ['tabular-nums'] },
  favourite: { bottom: spacing.tight, left: spacing.tight, width: MARK_SIZE, height: MARK_SIZE },
  state: { bottom: spacing.tight, right: spacing.tight },
});
