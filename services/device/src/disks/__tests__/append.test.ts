import { MIB } from '@hearthroll/contracts';
import { expect, test } from 'vitest';
import { whileRoomLasts } from '../append';

test.each([
  ['chunks', MIB / 16, (bytes) => bytes],
  ['batches', 2 * MIB, (bytes) => [bytes]],
])('a long write in %s stops within a few MiB of the reserve', async (_, length, pieceOf) => {
  let written = 0;
  const mirror = { assertRoomFor: () => written > 5 * MIB && Promise.reject(new Error('full')) };
  const pieces = whileRoomLasts(mirror, Array(1000).fill(pieceOf(Buffer.alloc(length))));
  async function write() {
    while (!(await pieces.next()).done) written += length;
  }
  await expect(write()).rejects.toThrow('full');
  expect(written).toBeLessThanOrEqual(8 * MIB);
});
