import type { TimelineItem } from '@hearthroll/client';
import type { Asset } from '@hearthroll/contracts';
import { onPhoto, radii, spacing } from '@hearthroll/design-tokens';
import Play from 'lucide-react-native/icons/play';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '../../components';
import { makeStyles, touchStyles } from '../../theme';
import { CheckCircle } from '../library/CheckCircle';
import { spokenName } from '../pictures/item-facts';
import { Thumbnail } from '../pictures/Thumbnail';

const URGENT_DAYS = 3;

interface DeletedTileProps {
  asset: Asset;
  daysLeft: number;
  /** With its share of the gap between tiles. */
  size: number;
  isChosen: boolean;
  onToggle: (assetId: string) => void;
}

export const DeletedTile = memo(function DeletedTile(props: DeletedTileProps) {
  const { asset, daysLeft, size, isChosen, onToggle } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const item = useMemo<TimelineItem>(
    () => ({ key: asset.id, takenAt: asset.takenAt, uploadState: 'done', asset, local: null }),
    [asset],
  );
  const left = daysLeft === 0 ? t('deleted.lastDay') : t('deleted.daysLeft', { count: daysLeft });

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={[asset.fileName, spokenName(item), left].join(', ')}
      onPress={() => onToggle(asset.id)}
      style={({ pressed }) => [
        styles.tile,
        isChosen && styles.chosen,
        pressed && touchStyles.pressed,
      ]}
    >
      <View style={isChosen && styles.shrunk}>
        <Thumbnail item={item} size={size - spacing.hair} />
        <View style={[styles.mark, styles.days, daysLeft <= URGENT_DAYS && styles.urgent]}>
          <Text variant="tab" maxFontSizeMultiplier={1.2} style={styles.words}>
            {left}
          </Text>
        </View>
        {asset.kind === 'video' && (
          <View style={[styles.mark, styles.video]}>
            <Play size={10} color={onPhoto.text} fill={onPhoto.text} />
          </View>
        )}
      </View>
      <View style={styles.check}>
        <CheckCircle checked={isChosen} overPhoto />
      </View>
    </Pressable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  tile: { margin: spacing.hair / 2, borderRadius: radii.thumbnail },
  chosen: { backgroundColor: colors.linkTint },
  shrunk: { overflow: 'hidden', borderRadius: radii.tile, transform: [{ scale: 0.84 }] },
  mark: { position: 'absolute', borderRadius: radii.pill, backgroundColor: onPhoto.shade },
  days: {
    left: spacing.tight,
    bottom: spacing.tight,
    paddingHorizontal: 7,
    paddingVertical: spacing.hair,
  },
  urgent: { backgroundColor: onPhoto.danger },
  words: { color: onPhoto.text },
  video: { top: spacing.tight, right: spacing.tight, padding: 5 },
  check: { position: 'absolute', top: spacing.tight, left: spacing.tight },
}));
