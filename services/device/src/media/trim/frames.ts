import type { Span } from './runs';

const ROUNDING_SECONDS = 1e-5;
/** Where every frame is a keyframe, a handle needs no finer steps than these. */
const MIN_STEP_MS = 90;

/**
 * The keyframes at which a trim may start, each with its time in whole milliseconds. The one that
 * the video's first picture needs counts as 0, wherever it lies.
 */
export function startingPoints<Keyframe extends { seconds: number }>(keyframes: Keyframe[]) {
  const points: (Keyframe & { ms: number })[] = [];
  for (const keyframe of keyframes) {
    const ms = Math.round(keyframe.seconds * 1000);
    const before = points.at(-1);
    if (!before || (ms <= 0 && before.ms === 0)) points[0] = { ...keyframe, ms: 0 };
    else if (ms >= before.ms + MIN_STEP_MS || (ms % 100 === 0 && ms > before.ms)) {
      points.push({ ...keyframe, ms });
    }
  }
  return points;
}

/**
 * What follows a keyframe, as far as it can be decoded without any frame that shows outside the
 * trim. That leaves out the few that an open group stores after its keyframe but shows before it,
 * and the few before the end that lean on a later one. `frameTimes` is in the order of decoding.
 */
export function framesAfter(key: number, frameTimes: ArrayLike<number>, end: number): Span {
  let from = key + 1;
  while ((frameTimes[from] ?? Infinity) < (frameTimes[key] ?? 0)) from += 1;
  let to = from;
  while ((frameTimes[to] ?? Infinity) < end - ROUNDING_SECONDS) to += 1;
  return { from, to };
}
