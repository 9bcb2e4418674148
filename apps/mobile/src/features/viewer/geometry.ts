/** The viewer's arithmetic. Gestures call the functions marked as worklets on the UI thread. */

export interface Size {
  width: number;
  height: number;
}

const LEAST_DOUBLE_TAP_SCALE = 2.5;
/** Below this a photo counts as whole: a pinch seldom ends on exactly 1. */
const ZOOMED_SCALE = 1.02;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.2;
const TURN_FRACTION = 1 / 3;
const PULL_POINTS = 110;
const RESISTANCE = 0.3;

/** The largest size of that shape which the frame holds. */
export function fitWithin(shape: Size, frame: Size): Size {
  const scale = Math.min(frame.width / shape.width, frame.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}

/** The zoom at which one pixel of the photo covers one pixel of the screen. */
export function fullResolutionScale(pixels: Size, frame: Size, pixelRatio: number): number {
  return pixels.width / (fitWithin(pixels, frame).width * pixelRatio);
}

export function doubleTapScale(pixels: Size, frame: Size, pixelRatio: number): number {
  return Math.max(LEAST_DOUBLE_TAP_SCALE, fullResolutionScale(pixels, frame, pixelRatio));
}

export function isZoomed(scale: number): boolean {
  'worklet';
  return scale > ZOOMED_SCALE;
}

/** How far a zoomed photo may move off centre before its edge would come into the frame. */
export function panLimit(fitted: number, frame: number, scale: number): number {
  'worklet';
  return Math.max(0, (fitted * scale - frame) / 2);
}

/** The offset that keeps what lies under `focus` in place while the zoom grows by `ratio`. */
export function zoomAround(focus: number, offset: number, ratio: number): number {
  'worklet';
  return focus - (focus - offset) * ratio;
}

/** Follows `value` between the bounds, and only reluctantly beyond them. */
export function resist(value: number, least: number, most: number): number {
  'worklet';
  const held = Math.min(Math.max(value, least), most);
  return held + (value - held) * RESISTANCE;
}

export type Drag = 'turn' | 'move' | 'close' | 'info';

interface DragStart {
  dx: number;
  dy: number;
  scale: number;
  offsetX: number;
  limitX: number;
  infoOpen: boolean;
}

/** What a drag is for, from its first few points. A zoomed photo turns only from its edge. */
export function dragPurpose({ dx, dy, scale, offsetX, limitX, infoOpen }: DragStart): Drag {
  'worklet';
  const sideways = Math.abs(dx) > Math.abs(dy);
  if (isZoomed(scale)) return sideways && offsetX * Math.sign(dx) >= limitX - 1 ? 'turn' : 'move';
  if (sideways) return 'turn';
  return dy < 0 || infoOpen ? 'info' : 'close';
}

function flickDirection(distance: number, velocity: number, needed: number): number {
  'worklet';
  const reach = distance + velocity * FLICK_SECONDS;
  // Flicking back the way one came calls the drag off.
  return Math.abs(reach) >= needed && reach * distance > 0 ? Math.sign(reach) : 0;
}

/** Where a released sideways drag leads: 1 to the next page, -1 to the previous, 0 nowhere. */
export function turnDirection(dx: number, velocityX: number, width: number): number {
  'worklet';
  return flickDirection(-dx, -velocityX, width * TURN_FRACTION);
}

/** Where a released upright drag leads: 1 down, -1 up, 0 nowhere. */
export function pullDirection(dy: number, velocityY: number): number {
  'worklet';
  return flickDirection(dy, velocityY, PULL_POINTS);
}
