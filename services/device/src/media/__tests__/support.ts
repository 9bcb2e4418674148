import type { DateHints } from '@hearthroll/contracts';
import { DateTime, FixedOffsetZone } from 'luxon';
import sharp from 'sharp';
import { afterAll, expect } from 'vitest';
import { createMediaProcessor, type MediaSource, type TakenAt } from '..';

export const NOW_MS = Date.parse('2026-06-01T10:00:00Z');

export const sourceOf = (bytes: Buffer): MediaSource => ({
  size: bytes.length,
  async *read(start, end) {
    yield bytes.subarray(start, end);
  },
});

export const startProcessor = () => createMediaProcessor({ concurrency: 1, now: () => NOW_MS });

/** One processor for a whole test file. */
export function sharedProcessor() {
  const processor = startProcessor();
  afterAll(() => processor.close());
  return {
    processor,
    analyse: (bytes: Buffer, hints: Partial<DateHints> = {}) =>
      processor.analyse(sourceOf(bytes), { filename: 'file', ...hints }),
  };
}

export const written = ({ epochMs, offsetMinutes }: TakenAt) =>
  DateTime.fromMillis(epochMs, { zone: FixedOffsetZone.instance(offsetMinutes) }).toFormat(
    "yyyy-MM-dd'T'HH:mm:ssZZ",
  );

export async function sizeOf(picture: Uint8Array) {
  const { width, height } = await sharp(picture).metadata();
  return [width, height];
}

const QUARTERS = ['top left', 'top right', 'bottom left', 'bottom right'];

/** The numbers stored in the middle of each quarter, whatever profile the picture has. */
async function quarters(picture: Uint8Array) {
  const { data, info } = await sharp(picture, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return QUARTERS.map((_, index) => {
    const x = Math.floor(info.width * (index % 2 ? 0.75 : 0.25));
    const y = Math.floor(info.height * (index > 1 ? 0.75 : 0.25));
    const at = (y * info.width + x) * info.channels;
    return [...data.subarray(at, at + 3)];
  });
}

/** Where the white quarter of a test picture ended up. */
export async function whiteQuarter(picture: Uint8Array) {
  const colours = await quarters(picture);
  return QUARTERS.filter((_, index) => Math.min(...colours[index]) > 225).join();
}

export async function expectColour(picture: Uint8Array, expected: number[], tolerance = 4) {
  const [, , , colour] = await quarters(picture);
  const error = Math.max(...colour.map((level, index) => Math.abs(level - expected[index])));
  expect(error, `${colour} against ${expected}`).toBeLessThanOrEqual(tolerance);
}
