import {
  displayP3Profile,
  makeDng,
  makeHeic,
  makeJpeg,
  makeMotionJpeg,
  makeP3Jpeg,
} from '@hearthroll/dev/testing/media-files';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { difference, sharedEditor } from './editing';
import { expectColour, sharedProcessor, whiteQuarter, written } from './support';

const { analyse } = sharedProcessor();
const { edit } = sharedEditor();

const CROP = { x: 0.1, y: 0.25, w: 0.6, h: 0.5 };
const MIDDLE = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };
const SHOT = {
  takenAt: '2023-12-09 20:45:00',
  offset: '-08:00',
  make: 'Apple',
  model: 'iPhone 15',
  lens: 'Wide',
  gps: { lat: 37.5, lon: -122.25 },
};

/** Red grows to the right and green downwards, so that no turn or mirror of it looks the same. */
function ramp(channels = 3) {
  const [width, height] = [120, 80];
  const pixel = (at) => [2 * (at % width), 3 * Math.floor(at / width), 60, 128].slice(0, channels);
  return sharp(Buffer.from(range(width * height).flatMap(pixel)), {
    raw: { width, height, channels },
  });
}

test.each(range(1, 9))('orientation %i is saved as the editor shows it', async (orientation) => {
  const source = await ramp().withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer();
  const { preview } = (await analyse(source)).pictures;
  const rotate = [90, 180, 270][orientation % 3];
  const turned = await sharp(preview).rotate(rotate).png().toBuffer();
  const { width, height } = await sharp(turned).metadata();
  const part = { left: 0.1 * width, top: height / 4, width: 0.6 * width, height: height / 2 };

  const cropped = await edit(source, { rotate, crop: CROP });
  expect((await sharp(cropped).metadata()).autoOrient).toEqual({
    width: part.width,
    height: part.height,
  });
  expect(await difference(cropped, await sharp(turned).extract(part).toBuffer())).toBeLessThan(2);

  const onlyTurned = await edit(source, { rotate });
  expect(await difference(onlyTurned, turned)).toBeLessThan(2);
  const scanOf = (jpeg) => jpeg.subarray(jpeg.lastIndexOf('ffda', undefined, 'hex'));
  expect(scanOf(onlyTurned).equals(scanOf(source))).toBe(true);
});

test('a JPEG with no EXIF at all is turned too', async () => {
  const turned = await edit(await ramp().jpeg().toBuffer(), { rotate: 90 });
  expect((await sharp(turned).metadata()).autoOrient).toEqual({ width: 80, height: 120 });
});

test.each([
  ['a JPEG', () => makeP3Jpeg(SHOT)],
  [
    'a HEIC',
    async () =>
      makeHeic({ ...SHOT, colour: [200, 100, 50], colourSpace: await displayP3Profile() }),
  ],
  [
    'a HEIC that names it by a code',
    () => makeHeic({ ...SHOT, colour: [200, 100, 50], colourSpace: [12, 13] }),
  ],
])('a crop of %s keeps Display P3, the camera, the date and the place', async (_, make) => {
  const source = await make();
  const cropped = await edit(source, { crop: MIDDLE });
  const report = await analyse(cropped);
  expect(report).toMatchObject({ width: 200, height: 150, ...SHOT.gps });
  expect(report.exif).toEqual((await analyse(source)).exif);
  expect(written(report.takenAt)).toBe('2023-12-09T20:45:00-08:00');
  await expectColour(cropped, [200, 100, 50]);
  await expectColour(report.pictures.preview, [215, 93, 31], 6);
});

test('no tag of one photo reaches the next that the worker edits', async () => {
  const bare = await ramp().jpeg().toBuffer();
  for (const change of [{ crop: MIDDLE }, { rotate: 90 }]) {
    await edit(await makeJpeg(SHOT), { crop: MIDDLE });
    const report = await analyse(await edit(bare, change));
    expect(report).toMatchObject({ problem: null, lat: null, exif: { make: null, lens: null } });
  }
});

test("a crop keeps a camera's mark for Adobe RGB", async () => {
  const source = await makeJpeg({ adobeRgb: true, colour: [60, 160, 60] });
  const previewOf = async (bytes) => (await analyse(bytes)).pictures.preview;
  const cropped = await edit(source, { crop: MIDDLE });
  expect(await difference(await previewOf(source), await previewOf(cropped))).toBeLessThan(2);
});

test.each([
  ['HEIC', () => makeHeic({ orientation: 6, quarterTurns: 3 }), 'bottom right'],
  ['RAW file', () => makeDng(), 'top left'],
])('a %s that lies on its side is turned from upright', async (_, make, quarter) => {
  const turned = await edit(await make(), { rotate: 90 });
  expect((await sharp(turned).metadata()).autoOrient).toEqual({ width: 400, height: 300 });
  expect(await whiteQuarter(turned)).toBe(quarter);
});

test('a crop leaves no clip and no other picture in the file', async () => {
  const gainMap = await makeJpeg();
  const source = Buffer.concat([(await makeMotionJpeg(SHOT)).file, gainMap]);
  const cropped = await edit(source, { crop: MIDDLE });
  expect([cropped.indexOf('ftyp'), cropped.indexOf('ffd8ff', 2, 'hex')]).toEqual([-1, -1]);
});

test.each([
  ['a transparent PNG', () => ramp(4).png(), 'srgb'],
  ['a 16-bit PNG', () => ramp().toColourspace('rgb16').png(), 'rgb16'],
  ['a grey TIFF', () => ramp().toColourspace('b-w').tiff({ compression: 'lzw' }), 'b-w'],
  ['a lossless WebP', () => ramp().webp({ lossless: true }), 'srgb'],
])('%s keeps every pixel exactly', async (_, make, space) => {
  const source = await make().toBuffer();
  const cropped = await edit(source, { rotate: 180, crop: MIDDLE });
  const levels = (image) => image.toColourspace(space).raw({ depth: 'ushort' }).toBuffer();
  const part = sharp(source).rotate(180).extract({ left: 30, top: 20, width: 60, height: 40 });
  expect((await sharp(cropped).metadata()).space).toBe(space);
  expect((await levels(sharp(cropped))).equals(await levels(part))).toBe(true);
});

test('an animation keeps its frames and their timing', async () => {
  const frames = [await ramp().png().toBuffer(), await ramp().flop().png().toBuffer()];
  const gif = await sharp(frames, { join: { animated: true } })
    .gif({ delay: [100, 300] })
    .toBuffer();
  const turned = await sharp(await edit(gif, { rotate: 90, crop: MIDDLE })).metadata();
  expect(turned).toMatchObject({ format: 'gif', width: 40, height: 60, delay: [100, 300] });
});
