import { createHash, randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { MIB } from '@hearthroll/contracts';
import { expect, test } from 'vitest';
import { nodeFileSystem } from '../disks/file-system';
import { BLOCK, pathOf, useHome } from './support';

const EDGE = 2 ** 32;

/** Leaves a hole where the middle of the file would be, so that it takes a few megabytes. */
async function openHollow(...args) {
  const file = await nodeFileSystem.open(...args);
  const writev = file.writev.bind(file);
  return Object.assign(file, {
    writev: async (buffers, at) =>
      at > 8 * MIB && at < EDGE - 8 * MIB
        ? { buffers, bytesWritten: buffers[0].length }
        : writev(buffers, at),
  });
}

const home = useHome({
  fileSystem: {
    ...nodeFileSystem,
    open: openHollow,
    statfs: async () => ({ bsize: 1, blocks: 2e12, bfree: 1e12, bavail: 1e12 }),
  },
});

test('an upload goes on past byte 2^32, passes its hash check, and is read there by range', async () => {
  const piece = randomBytes(MIB);
  const pieces = Array(EDGE / MIB).fill(piece);
  const tail = randomBytes(2 * BLOCK + 99);
  const size = EDGE + tail.length;
  const hash = createHash('sha256');
  for (const bytes of [...pieces, tail]) hash.update(bytes);

  const { uploadId } = await home.api.begin(tail, { sha256: hash.digest('hex') }, size);
  await home.api.patch(uploadId, 0, Readable.from(pieces));
  await home.api.patch(uploadId, EDGE, tail.subarray(0, BLOCK));
  expect(await home.api.offsetOf(uploadId)).toBe(EDGE + BLOCK);
  const last = await home.api.patch(uploadId, EDGE + BLOCK, tail.subarray(BLOCK));
  const asset = await home.api.get(`/assets/${last.headers.get('hearthroll-asset-id')}`);
  expect(asset.byteSize).toBe(size);

  const headers = { range: `bytes=${EDGE - 10}-` };
  const reply = await home.api.call('GET', pathOf(asset), { headers });
  expect(reply.headers.get('content-range')).toBe(`bytes ${EDGE - 10}-${size - 1}/${size}`);
  const read = Buffer.from(await reply.arrayBuffer());
  expect(read.equals(Buffer.concat([piece.subarray(-10), tail]))).toBe(true);
});
