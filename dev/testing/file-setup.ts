import sharp from 'sharp';
import { afterAll, expect, vi } from 'vitest';

/** Vitest would go through them byte by byte, at seconds for a megabyte. */
const sameBytes = (one: unknown, other: unknown) =>
  Buffer.isBuffer(one) && Buffer.isBuffer(other) ? one.equals(other) : undefined;

expect.addEqualityTesters([sameBytes]);

// Files share a process, so each leaves the clock and the environment as it found them.
afterAll(() => {
  vi.useRealTimers().unstubAllEnvs().unstubAllGlobals();
  // Loading the media worker's decoder bars most formats, for the whole process.
  sharp.unblock({ operation: ['VipsForeignLoad'] });
});
