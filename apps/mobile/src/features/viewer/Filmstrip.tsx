import { onPhoto, radii, sizes } from '@hearthroll/design-tokens';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Thumbnail } from '../pictures/Thumbnail';
import type { CursorState } from './cursor';
import type { Stage } from './stage';

const CELL_POINTS = sizes.touchTarget;
const INSET_POINTS = 3;

interface FilmstripProps extends Pick<CursorState, 'slot' | 'nearby'> {
  stage: Stage;
  onPick: (slot: number) => void;
}

/** The photos around the open one. Its neighbours are also the Previous and Next buttons. */
export function Filmstrip({ stage, slot: openSlot, nearby, onPick }: FilmstripProps) {
  const { t } = useTranslation();
  const { scroll } = stage;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: -scroll.get() * CELL_POINTS }],
  }));

  return (
    <View style={styles.strip}>
      <Animated.View style={[styles.cell, styles.untouchable, slide]}>
        {nearby.map(
          ({ slot, item }) =>
            item && (
              <View key={item.key} style={[styles.picture, { left: slot * CELL_POINTS }]}>
                <Thumbnail item={item} size={CELL_POINTS - 2 * INSET_POINTS} onDark />
              </View>
            ),
        )}
      </Animated.View>
      <View style={[styles.cell, styles.untouchable, styles.ring]} />
      {/* The buttons stand still under the moving pictures, so a screen reader stays on Next. */}
      {nearby.map(({ slot }) => {
        const steps = slot - openSlot;
        const isNeighbour = Math.abs(steps) === 1;
        return (
          steps !== 0 && (
            <Pressable
              key={steps}
              role="button"
              aria-label={t(steps < 0 ? 'viewer.previous' : 'viewer.next')}
              aria-hidden={!isNeighbour}
              tabIndex={isNeighbour ? 0 : -1}
              onPress={() => onPick(slot)}
              style={({ pressed }) => [
                styles.cell,
                { marginLeft: (steps - 0.5) * CELL_POINTS },
                pressed && styles.pressed,
              ]}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: CELL_POINTS, marginTop: 6, overflow: 'hidden' },
  cell: {
    position: 'absolute',
    left: '50%',
    marginLeft: -CELL_POINTS / 2,
    width: CELL_POINTS,
    height: CELL_POINTS,
  },
  untouchable: { pointerEvents: 'none' },
  picture: { position: 'absolute', margin: INSET_POINTS },
  ring: { borderWidth: 2, borderRadius: radii.thumbnail + INSET_POINTS, borderColor: onPhoto.text },
  pressed: { backgroundColor: onPhoto.shade },
});
