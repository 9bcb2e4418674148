import { randomBytes } from 'node:crypto';
import { rm, truncate } from 'node:fs/promises';
import contentDisposition from 'content-disposition';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLOCK, flipByte, outcomeOf, pathOf, sha256, useHome } from '../../__tests__/support';

const home = useHome();

async function stored(size, metadata) {
  // No format begins like this.
  const bytes = randomBytes(size).fill(7, 0, 16);
  const { uploadId, assetId } = await home.api.upload(bytes, metadata);
  const path = pathOf(await home.api.get(`/assets/${assetId}`));
  const ask = (range, method = 'GET') =>
    home.api.call(method, path, { headers: range && { range } });
  return { bytes, path, ask, on: (disk) => home.originalOn(disk, uploadId) };
}

test('any range gives exactly those bytes', async () => {
  const size = 35 * BLOCK + 11;
  const { bytes, ask } = await stored(size);
  const position = fc
    .tuple(fc.nat(35), fc.integer({ min: -12, max: 12 }))
    .map(([block, shift]) => Math.min(size - 1, Math.max(0, block * BLOCK + shift)));
  await fc.assert(
    fc.asyncProperty(position, position, async (a, b) => {
      const [first, last] = [Math.min(a, b), Math.max(a, b)];
      const reply = await ask(`bytes=${first}-${last}`);
      expect(reply.status).toBe(206);
      expect(reply.headers.get('content-range')).toBe(`bytes ${first}-${last}/${size}`);
      expect(Buffer.from(await reply.arrayBuffer()).equals(bytes.subarray(first, last + 1))).toBe(
        true,
      );
    }),
    { seed: 11, numRuns: 40, examples: [[0, 1]] },
  );
});

test('open, odd and impossible ranges get the answers that HTTP gives them', async () => {
  const { bytes, ask } = await stored(1000);
  const bodyOf = async (range) => Buffer.from(await (await ask(range)).arrayBuffer());
  expect(await bodyOf('bytes=-10')).toEqual(bytes.subarray(990));
  expect(await bodyOf('bytes=-5000')).toEqual(bytes);
  expect(await bodyOf('bytes=990-5000')).toEqual(bytes.subarray(990));
  expect(await bodyOf('bytes=0-1,500-600')).toEqual(bytes);
  expect(await bodyOf('items=5000-')).toEqual(bytes);
  expect(await outcomeOf(ask('bytes=1000-'))).toBe('416 RANGE_NOT_SATISFIABLE');
  expect((await ask(undefined, 'HEAD')).headers.get('content-length')).toBe('1000');
});

test('a name stays text in the headers, and a web page is never served as one', async () => {
  const filename = 'é "写真"\r\nx-extra: 1 <b>%41.html';
  const { ask } = await stored(50, { filename });
  const { headers } = await ask();
  expect(contentDisposition.parse(headers.get('content-disposition'))).toMatchObject({
    type: 'attachment',
    parameters: { filename },
  });
  expect(headers.get('x-extra')).toBeNull();
  expect(headers.get('content-type')).toBe('application/octet-stream');
});

test('a download that is broken off is no fault of the disks', async () => {
  const { ask, path, bytes } = await stored(300 * BLOCK);
  await (await ask()).body.cancel();
  expect(sha256(await home.api.bytes(path))).toBe(sha256(bytes));
  expect(home.log).toEqual([]);
});

test.each([
  ['one copy is missing', (on) => rm(on(0))],
  ['one copy is cut short', (on) => truncate(on(0), 2 * BLOCK)],
  [
    'each copy is damaged in other places',
    async (on) => {
      await flipByte(on(0), 0.5 * BLOCK);
      await flipByte(on(1), 1.5 * BLOCK);
      await flipByte(on(0), 2.5 * BLOCK);
    },
  ],
])('the file comes back whole when %s', async (_, damage) => {
  const { bytes, path, on } = await stored(4 * BLOCK);
  await damage(on);
  expect(sha256(await home.api.bytes(path))).toBe(sha256(bytes));
});

test('damage on both disks is an error, never wrong bytes', async () => {
  const { path, ask, on } = await stored(4 * BLOCK);
  await Promise.all([0, 1].map((disk) => flipByte(on(disk), 2.5 * BLOCK)));
  await expect(home.api.bytes(path)).rejects.toThrow();
  expect(await outcomeOf(ask(`bytes=${2 * BLOCK}-`))).toBe('500 FILE_DAMAGED');
});
