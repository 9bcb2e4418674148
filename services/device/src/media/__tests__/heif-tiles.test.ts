import { makeHeic } from '@hearthroll/dev/testing/media-files';
import { meanBy, range } from 'es-toolkit';
import libheif from 'heic-decode';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodeTiles } from '../decode/heif-tiles';
import { toPixels } from '../decode/pixels';

const grid = { width: 128, height: 128, tiledTo: { width: 360, height: 200 } };
const HALF = { width: 180, height: 100 };

test.each([
  [0, HALF],
  [2, HALF],
  [3, { width: 100, height: 180 }],
  [1, { width: 200, height: 360 }],
])('a grid with %i quarter turns looks at %o as it does to libheif', async (quarterTurns, size) => {
  const file = await makeHeic({ ...grid, quarterTurns, colour: [200, 100, 50] });
  const ours = await toPixels(await decodeTiles(file, size));
  const { data, width, height } = await libheif({ buffer: file });
  const theirs = await toPixels(sharp(data, { raw: { width, height, channels: 4 } }).resize(size));
  expect(ours).toMatchObject(size);
  const errorAt = (at) => Math.abs(ours.data[at] - theirs.data[at]);
  expect(meanBy(range(ours.data.length), errorAt)).toBeLessThan(2);
});

test('a grid too large to hold is shrunk tile by tile', async () => {
  const file = await makeHeic({
    width: 1024,
    height: 1024,
    tiledTo: { width: 10_000, height: 7100 },
  });
  const image = await decodeTiles(file, { width: 1000, height: 710 });
  expect(await image.metadata()).toMatchObject({ width: 1006, height: 714 });
});

test('one that is no grid is too large, and one with blank tiles is damaged', async () => {
  await expect(decodeTiles(await makeHeic(), HALF)).rejects.toMatchObject({ problem: 'TOO_LARGE' });
  const file = await makeHeic(grid);
  file.fill(0, file.indexOf('mdat') + 4, file.lastIndexOf('Exif') - 4);
  await expect(decodeTiles(file, HALF)).rejects.toMatchObject({ problem: 'DAMAGED' });
});
