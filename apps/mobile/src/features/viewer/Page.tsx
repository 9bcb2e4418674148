import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitWithin, type Size } from './geometry';
import { pulledFraction, type Stage } from './stage';

const GAP_POINTS = 20;
const PULLED_SCALE = 0.6;

interface PageProps {
  stage: Stage;
  slot: number;
  isOpen: boolean;
  frame: Size;
  /** The picture's own size, where that is known. */
  pixels: Size | null;
  infoHeight: number;
  children: ReactNode;
}

/** Carries one item where the stage says: along the row, zoomed, pulled, or above the panel. */
export function Page({ stage, slot, isOpen, frame, pixels, infoHeight, children }: PageProps) {
  const { top } = useSafeAreaInsets();
  const { scroll, zoomSlot, scale, x, y, pullX, pullY, info } = stage;
  const stride = frame.width + GAP_POINTS;
  const lift = (infoHeight - top) / 2;
  const room = frame.height - infoHeight - top;
  const liftedScale = pixels ? Math.min(1, room / fitWithin(pixels, frame).height) : 1;

  const along = useAnimatedStyle(() => ({
    transform: [{ translateX: (slot - scroll.get()) * stride }],
  }));
  const moved = useAnimatedStyle(() => {
    const zoom =
      zoomSlot.get() === slot
        ? { x: x.get(), y: y.get(), scale: scale.get() }
        : { x: 0, y: 0, scale: 1 };
    const pulled = interpolate(pulledFraction(pullY.get()), [0, 1], [1, PULLED_SCALE]);
    const lifted = interpolate(info.get(), [0, 1], [1, liftedScale]);
    return {
      transform: [
        { translateX: zoom.x + pullX.get() },
        { translateY: zoom.y + pullY.get() - info.get() * lift },
        { scale: zoom.scale * pulled * lifted },
      ],
    };
  });

  return (
    <Animated.View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, styles.clip, along]}>
      <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
