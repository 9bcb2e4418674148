import { randomBytes } from 'node:crypto';
import { MIB } from '@hearthroll/contracts';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openStage } from '../stage';

const PAGE = 2 ** 16;
const NOISE = randomBytes(28 * MIB);

/** Mostly at or beside the edge of a page or of the stage. */
const length = fc.oneof(
  fc.nat(9 * MIB),
  fc
    .tuple(fc.constantFrom(0, PAGE, 4 * PAGE, 4 * MIB, 8 * MIB), fc.integer({ min: -1, max: 1 }))
    .map(([edge, beside]) => Math.max(0, edge + beside)),
);

/** Checks that each byte is written once and in order, and resolves to how many passed the cache. */
async function uncachedBytesOf(start, lengths) {
  let [given, written, uncached] = [0, 0, 0];
  const stage = openStage(start, async (bytes, at, way) => {
    expect(at).toBe(start + written);
    expect(NOISE.subarray(written, (written += bytes.length)).equals(bytes)).toBe(true);
    if (way === 'cached') return;
    expect([at % PAGE, bytes.byteOffset % PAGE, bytes.length % PAGE]).toEqual([0, 0, 0]);
    uncached += bytes.length;
  });
  for (const length of lengths) await stage.add(NOISE.subarray(given, (given += length)));
  expect([await stage.drain(), written]).toEqual([start + given, given]);
  stage.close();
  return uncached;
}

test('whole pages pass the cache, and only the ends of a write go through it', () =>
  fc.assert(
    fc.asyncProperty(length, fc.array(length, { maxLength: 3 }), async (start, lengths) => {
      const cached = sum(lengths) - (await uncachedBytesOf(2 ** 32 + start, lengths));
      expect(cached).toBeLessThan(8 * PAGE);
    }),
    { seed: 3, numRuns: 60 },
  ));

test('writers that stall hold up no other, which uses the cache until they have gone', async () => {
  const stalled = Array.from({ length: 20 }, () => openStage(0, async () => {}));
  expect(await uncachedBytesOf(0, [5 * MIB])).toBe(0);
  for (const stage of stalled) stage.close();
  expect(await uncachedBytesOf(0, [5 * MIB])).toBe(5 * MIB);
});
