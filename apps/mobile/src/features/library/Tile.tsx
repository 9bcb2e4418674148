import type { TimelineItem } from '@hearthroll/client';
import { radii, spacing } from '@hearthroll/design-tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { makeStyles, touchStyles } from '../../theme';
import { Thumbnail } from '../pictures/Thumbnail';
import { CheckCircle } from './CheckCircle';
import { tileLabel } from './labels';
import type { Point } from './layout';
import type { Selection } from './selection';
import { TileMarks } from './TileMarks';

interface TileProps extends Point {
  /** Undefined while it is not loaded. */
  item: TimelineItem | undefined;
  size: number;
  selection: Selection;
  onPress: (item: TimelineItem) => void;
  /** The library's own grid has a gesture for this, which goes on into a sweep. */
  selectsOnHold?: boolean;
}

export const Tile = memo(function Tile(props: TileProps) {
  const { item, x, y, size, selection, onPress, selectsOnHold } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isChosen = useStore(selection.state, ({ isActive, chosen }) =>
    isActive && item ? chosen.has(item.key) : undefined,
  );
  const frame = { left: x, top: y, width: size, height: size };
  if (!item) return <View style={[styles.tile, frame]} />;

  return (
    <Pressable
      role="button"
      aria-label={tileLabel(item, t)}
      // Phones call a chosen button selected, and ARIA calls it pressed.
      accessibilityState={{ selected: isChosen }}
      aria-pressed={isChosen}
      accessibilityActions={[{ name: 'longpress', label: t('library.select') }]}
      onAccessibilityAction={() => selection.toggle(item)}
      onPress={() => onPress(item)}
      onLongPress={selectsOnHold ? () => selection.toggle(item) : undefined}
      style={({ pressed }) => [
        styles.tile,
        frame,
        isChosen && styles.chosen,
        pressed && touchStyles.pressed,
      ]}
    >
      <View aria-hidden style={[styles.picture, isChosen && styles.shrunk]}>
        <Thumbnail item={item} size={size} />
        <TileMarks item={item} tileSize={size} />
      </View>
      {isChosen !== undefined && (
        <View style={styles.check}>
          <CheckCircle checked={isChosen} overPhoto />
        </View>
      )}
    </Pressable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  tile: { position: 'absolute', borderRadius: radii.thumbnail, backgroundColor: colors.divider },
  chosen: { backgroundColor: colors.linkTint },
  picture: { flex: 1, borderRadius: radii.thumbnail, overflow: 'hidden', pointerEvents: 'none' },
  shrunk: { borderRadius: radii.tile, transform: [{ scale: 0.84 }] },
  check: { position: 'absolute', top: spacing.tight, left: spacing.tight, pointerEvents: 'none' },
}));
