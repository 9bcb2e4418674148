import { makeHeic } from '@hearthroll/dev/testing/media-files';
import { meanBy, range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodeTiles } from '../decode/heif-tiles';
import { toPixels } from '../decode/pixels';
import { sharedProcessor, sourceOf } from './support';

const { processor } = sharedProcessor();
const grid = { width: 128, height: 128, tiledTo: { width: 360, height: 200 } };

test.each([0, 3])(
  'a grid with %i quarter turns looks tile by tile as it does whole',
  async (quarterTurns) => {
    const file = await makeHeic({ ...grid, quarterTurns });
    const { data, ...size } = await toPixels(await decodeTiles(file, 0.5));
    const whole = await toPixels(
      sharp(await processor.renderFull(sourceOf(file))).resize(size.width),
    );
    expect(whole).toMatchObject(size);
    expect(meanBy(range(data.length), (at) => Math.abs(data[at] - whole.data[at]))).toBeLessThan(5);
  },
);

test('one that is no grid is too large, and one with blank tiles is damaged', async () => {
  await expect(decodeTiles(await makeHeic(), 0.5)).rejects.toMatchObject({ problem: 'TOO_LARGE' });
  const file = await makeHeic(grid);
  file.fill(0, file.indexOf('mdat') + 4, file.lastIndexOf('Exif') - 4);
  await expect(decodeTiles(file, 0.5)).rejects.toMatchObject({ problem: 'DAMAGED' });
});
