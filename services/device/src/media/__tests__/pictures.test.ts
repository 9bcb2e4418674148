import { tiffOf } from '@hearthroll/dev/testing/media-containers';
import * as files from '@hearthroll/dev/testing/media-files';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, it } from 'vitest';
import { expectColour, sharedProcessor, sizeOf, sourceOf, whiteQuarter } from './support';

const { analyse, processor } = sharedProcessor();

const colour = [200, 100, 50];
const FROM_P3 = [215, 93, 31];
const canvas = async () => sharp(await files.makePng({ colour }));

async function allPictures(bytes) {
  const { pictures } = await analyse(bytes);
  return [pictures.thumbnail, pictures.preview, await processor.renderFull(sourceOf(bytes))];
}

describe('sizes', () => {
  it.each([
    { size: [2400, 1800], preview: [1920, 1440], thumbnail: [333, 250] },
    { size: [120, 90], preview: [120, 90], thumbnail: [120, 90] },
    { size: [32_766, 100], preview: [32_766, 100], thumbnail: [16_383, 50] },
    { size: [131_000, 1], preview: [65_500, 1], thumbnail: [16_383, 1] },
  ])('of the pictures of $size', async ({ size: [width, height], preview, thumbnail }) => {
    const report = await analyse(await files.makePng({ width, height }));
    expect(report).toMatchObject({ width, height, durationMs: null, problem: null });
    expect(await sizeOf(report.pictures.preview)).toEqual(preview);
    expect(await sizeOf(report.pictures.thumbnail)).toEqual(thumbnail);
  });

  it('of a full picture stay within the pixels asked for', async () => {
    const source = sourceOf(await files.makeJpeg({ width: 2400, height: 1800, orientation: 6 }));
    expect(await sizeOf(await processor.renderFull(source))).toEqual([1800, 2400]);
    expect(await sizeOf(await processor.renderFull(source, 25e6))).toEqual([1800, 2400]);
    expect(await sizeOf(await processor.renderFull(source, 1e6))).toEqual([866, 1154]);
  });
});

describe('formats', () => {
  it.each(['png', 'webp', 'avif', 'gif', 'tiff'])('include %s', async (format) => {
    const report = await analyse(await (await canvas()).toFormat(format).toBuffer());
    expect(report).toMatchObject({ mimeType: `image/${format}`, width: 400, height: 300 });
    await expectColour(report.pictures.preview, colour);
  });

  it('include a TIFF that is mostly layers', async () => {
    const tiff = tiffOf({
      ImageWidth: { longs: [1] },
      ImageLength: { longs: [1] },
      BitsPerSample: { shorts: [8, 8, 8] },
      Photometric: { shorts: [2] },
      SamplesPerPixel: { shorts: [3] },
      StripOffsets: { pointsTo: Buffer.from(colour) },
      StripByteCounts: { longs: [3] },
      Make: 'Acme',
      PhotoshopLayers: Buffer.alloc(80e6),
    });
    expect(await analyse(tiff)).toMatchObject({ problem: null, exif: { make: 'Acme' } });
  });

  it('include BMP', async () => {
    const bmp = await files.convertWithFfmpeg(await files.makePng({ colour }), [], 'bmp');
    const report = await analyse(bmp);
    expect(report).toMatchObject({ kind: 'photo', mimeType: 'image/bmp', durationMs: null });
    await expectColour(report.pictures.preview, colour);
  });

  it('become WebP and JPEG with no metadata', async () => {
    const photo = await files.makeP3Jpeg({ make: 'Telltale', gps: { lat: 1, lon: 2 } });
    const headers = await Promise.all(
      (await allPictures(photo)).map((made) => sharp(made).metadata()),
    );
    expect(headers.map(({ format }) => format)).toEqual(['webp', 'jpeg', 'jpeg']);
    expect(headers.flatMap(({ exif, xmp, iptc, icc }) => exif ?? xmp ?? iptc ?? icc ?? [])).toEqual(
      [],
    );
  });

  it("come with a ThumbHash in the picture's colours", async () => {
    const { pictures } = await analyse(await files.makePng({ colour: [0, 0, 255] }));
    const { r, b } = thumbHashToAverageRGBA(Buffer.from(pictures.thumbHash, 'base64'));
    expect([r, b]).toEqual([expect.closeTo(0.25, 1), expect.closeTo(1, 1)]);
  });
});

describe('orientation', () => {
  it.each([
    [1, 'top left'],
    [2, 'top right'],
    [3, 'bottom right'],
    [4, 'bottom left'],
    [5, 'top left'],
    [6, 'top right'],
    [7, 'bottom right'],
    [8, 'bottom left'],
  ])(
    "%d is applied to a JPEG and to a RAW file's untagged preview",
    async (orientation, corner) => {
      const [width, height] = orientation > 4 ? [300, 400] : [400, 300];
      for (const make of [files.makeJpeg, files.makeDng]) {
        const report = await analyse(await make({ orientation }));
        expect(report).toMatchObject({ width, height });
        expect(await sizeOf(report.pictures.preview)).toEqual([width, height]);
        expect(await whiteQuarter(report.pictures.preview)).toBe(corner);
      }
    },
  );

  it('is applied once to a HEIC whose container and EXIF both state it', async () => {
    const heic = await files.makeHeic({ orientation: 6, quarterTurns: 3 });
    expect(await analyse(heic)).toMatchObject({ mimeType: 'image/heic', width: 300, height: 400 });
    const pictures = await allPictures(heic);
    expect(await sizeOf(pictures[1])).toEqual([300, 400]);
    for (const picture of pictures) expect(await whiteQuarter(picture)).toBe('top right');
  });
});

describe('colours', () => {
  const heic = async (colourSpace) => files.makeHeic({ colour, colourSpace: await colourSpace });
  const converted = async (change) => change(await canvas()).toBuffer();

  it.each([
    ['a Display P3 JPEG', () => files.makeP3Jpeg(), FROM_P3],
    ['a HEIC with a Display P3 profile', () => heic(files.displayP3Profile()), FROM_P3],
    ["a HEIC with Display P3's codes", () => heic([12, 13]), FROM_P3],
    ['an sRGB HEIC', () => heic([1, 13]), colour],
    ["a camera's Adobe RGB", () => files.makeJpeg({ colour, adobeRgb: true }), [227, 100, 42]],
    ['16 bits', () => converted((image) => image.toColourspace('rgb16').png()), colour],
    [
      '16 bits with a profile',
      () => converted((image) => image.toColourspace('rgb16').withIccProfile('p3').png()),
      colour,
    ],
    ['grey', () => converted((image) => image.toColourspace('b-w').jpeg()), [128, 128, 128]],
    ['transparency', () => converted((image) => image.ensureAlpha(0.5).png()), [227, 177, 152]],
  ])('of %s arrive in sRGB', async (_, make, expected) => {
    for (const picture of await allPictures(await make())) await expectColour(picture, expected);
  });

  it('of CMYK are as near as inks allow', async () => {
    const cmyk = await converted((image) =>
      image.toColourspace('cmyk').withIccProfile('cmyk').jpeg(),
    );
    await expectColour((await analyse(cmyk)).pictures.preview, colour, 16);
  });
});
