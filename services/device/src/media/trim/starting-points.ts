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
