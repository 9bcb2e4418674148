import { clamp, meanBy } from 'es-toolkit';
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Point } from './layout';
import type { Sweeper } from './sweeper';
import type { Viewport } from './viewport';

const LONG_PRESS_MS = 350;
const SIDEWAYS_SLOP = 10;
const SETTLE_MS = 160;
const MIN_PINCH = 0.4;
const MAX_PINCH = 3;

interface GridGestureOptions {
  viewport: Viewport;
  sweeper: Sweeper;
  isSelecting: boolean;
  onZoom: (wantedTileSize: number, focus: Point) => void;
}

/** Pinch to zoom; select by holding and dragging, or while selecting by dragging sideways. */
export function useGridGestures({ viewport, sweeper, isSelecting, onZoom }: GridGestureOptions) {
  const scale = useSharedValue(1);
  const fromMiddle = useSharedValue<Point>({ x: 0, y: 0 });
  const scrolling = useMemo(() => Gesture.Native(), []);

  const gestures = useMemo(() => {
    const sweep = () =>
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .onBegin(sweeper.touch)
        .onStart(sweeper.begin)
        .onUpdate(sweeper.move)
        .onEnd(sweeper.end);

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .simultaneousWithExternalGesture(scrolling)
      // Not the pinch's own focal point, which a browser gives from the page's corner.
      .onTouchesDown(({ allTouches }) => {
        const { layout, height } = viewport.state.getState();
        fromMiddle.set({
          x: meanBy(allTouches, ({ x }) => x) - layout.width / 2,
          y: meanBy(allTouches, ({ y }) => y) - height / 2,
        });
      })
      .onUpdate((event) => scale.set(clamp(event.scale, MIN_PINCH, MAX_PINCH)))
      .onEnd((event) => {
        const { layout, height } = viewport.state.getState();
        const pinchedSize = layout.tileSize * clamp(event.scale, MIN_PINCH, MAX_PINCH);
        const { x, y } = fromMiddle.get();
        onZoom(pinchedSize, { x: x + layout.width / 2, y: y + height / 2 });
        scale.set(pinchedSize / viewport.state.getState().layout.tileSize);
        scale.set(withTiming(1, { duration: SETTLE_MS }));
      });

    return Gesture.Race(
      pinch,
      sweep().activateAfterLongPress(LONG_PRESS_MS),
      sweep()
        .enabled(isSelecting)
        .activeOffsetX([-SIDEWAYS_SLOP, SIDEWAYS_SLOP])
        .failOffsetY([-SIDEWAYS_SLOP, SIDEWAYS_SLOP]),
    );
  }, [viewport, sweeper, isSelecting, onZoom, scrolling, scale, fromMiddle]);

  const pinchStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: fromMiddle.get().x * (1 - scale.get()) },
      { translateY: fromMiddle.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return { gestures, scrolling, pinchStyle };
}
