const WINDOW_MS = 10_000;
const SHORTEST_SAMPLE_MS = 500;

/** The speed over the last few seconds. */
export function createSpeedMeter() {
  let totalBytes = 0;
  let samples: { atMs: number; totalBytes: number }[] = [];

  return {
    add(bytes: number) {
      totalBytes += bytes;
    },

    /** Bytes a second; null while there is too little to go by. */
    sample(isSending: boolean): number | null {
      const atMs = Date.now();
      const recent = samples.filter((sample) => atMs - sample.atMs <= WINDOW_MS);
      samples = isSending ? [...recent, { atMs, totalBytes }] : [];
      const [oldest] = samples;
      if (!oldest || atMs - oldest.atMs < SHORTEST_SAMPLE_MS) return null;
      return ((totalBytes - oldest.totalBytes) * 1000) / (atMs - oldest.atMs) || null;
    },
  };
}
