import sharp from 'sharp';
import { afterAll, expect } from 'vitest';
import { restartColours } from './colours';
import { restoreGlobals } from './restore-globals';

/** Vitest would go through them byte by byte, at seconds for a megabyte. */
const sameBytes = (one: unknown, other: unknown) =>
  Buffer.isBuffer(one) && Buffer.isBuffer(other) ? one.equals(other) : undefined;

expect.addEqualityTesters([sameBytes]);
restartColours();

// Files share a process, so each leaves the clock and the environment as it found them.
afterAll(() => {
  restoreGlobals();
  // Loading the media worker's decoder bars most formats, for the whole process.
  sharp.unblock({ operation: ['VipsForeignLoad'] });
});
