import { createHash } from 'node:crypto';
import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readRange, readStart } from '../decode/read-range';
import { withRangeUrl } from '../range-server';
import { sourceOf } from './support';

const noise = createHash('shake256', { outputLength: 1_000_000 }).update('noise').digest();
const served = (source, read) =>
  withRangeUrl(source, noop, (url) => read({ url, size: source.size }));

test('ranges that are read side by side arrive whole, and end with the file', async () => {
  const starts = [0, 1, 300_000, 999_999];
  const ranges = await served(sourceOf(noise), (job) =>
    Promise.all(starts.map((start) => readRange(job, start, 800_000))),
  );
  expect(ranges.map((bytes) => bytes.toString('base64'))).toEqual(
    starts.map((start) => noise.toString('base64', start, start + 800_000)),
  );
});

test('a file that breaks off is not taken for a shorter one', async () => {
  async function* read() {
    yield noise.subarray(0, 500_000);
    throw new Error('disk gone');
  }
  const reading = served({ size: noise.length, read }, (job) => readStart(job, job.size));
  await expect(reading).rejects.toThrow();
});

test('nothing of one file stays in the memory around the next', async () => {
  const whole = (bytes) => served(sourceOf(bytes), (job) => readStart(job, job.size));
  await whole(noise);
  const next = await whole(Buffer.from('a\r\n\r\nb'));
  expect(Buffer.from(next.buffer).toString().replaceAll('\0', '')).toBe('a\r\n\r\nb');
});
