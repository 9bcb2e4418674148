import { useMemo } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A pull this long leaves none of the black behind the photo. */
const FULL_PULL_POINTS = 320;

/** Everything that moves under a finger. It lives on the UI thread. */
export interface Stage {
  /** The slot in the middle of the screen; a fraction during a swipe. */
  scroll: SharedValue<number>;
  /** The slot that `scroll` rests on, or is gliding to. */
  slot: SharedValue<number>;
  /** The one slot that `scale`, `x` and `y` apply to. */
  zoomSlot: SharedValue<number>;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** How far the photo has been pulled, to close the viewer. */
  pullX: SharedValue<number>;
  pullY: SharedValue<number>;
  /** How much of the info panel is up, from 0 to 1. */
  info: SharedValue<number>;
}

export function useStage(): Stage {
  const scroll = useSharedValue(0);
  const slot = useSharedValue(0);
  const zoomSlot = useSharedValue(0);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const pullX = useSharedValue(0);
  const pullY = useSharedValue(0);
  const info = useSharedValue(0);
  return useMemo(
    () => ({ scroll, slot, zoomSlot, scale, x, y, pullX, pullY, info }),
    [scroll, slot, zoomSlot, scale, x, y, pullX, pullY, info],
  );
}

export function glide(value: SharedValue<number>, to: number): void {
  'worklet';
  value.set(withTiming(to, GLIDE));
}

export function zoomTo(stage: Stage, scale: number, x: number, y: number): void {
  'worklet';
  glide(stage.scale, scale);
  glide(stage.x, x);
  glide(stage.y, y);
}

export function zoomOut(stage: Stage): void {
  'worklet';
  zoomTo(stage, 1, 0, 0);
}

export function scrollTo(stage: Stage, slot: number): void {
  'worklet';
  stage.slot.set(slot);
  glide(stage.scroll, slot);
}

/** How far a pull has gone toward closing, from 0 to 1. */
export function pulledFraction(pullY: number): number {
  'worklet';
  return Math.min(Math.max(pullY / FULL_PULL_POINTS, 0), 1);
}
