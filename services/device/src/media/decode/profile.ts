/** ICC profiles. */
import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';
import { type ColourSpace, convert, DISPLAY_P3, SRGB, toSrgb } from './colour';
import { fromPixels, toPixels } from './pixels';

/** PNG's signature and first chunk. */
const PNG_HEADER_BYTES = 33;

const LEVELS = [0, 8, 24, 56, 96, 144, 200, 255];
const CHART = Buffer.from(
  LEVELS.map((r) => LEVELS.map((g) => LEVELS.map((b) => [r, g, b]))).flat(3),
);
/** Out of 255. Profiles round their numbers. */
const TOLERANCE = 2;

/** sharp applies only a profile that it finds in a file, so the pixels are wrapped in a PNG. */
export async function applyProfile(image: Sharp, profile: Buffer): Promise<Sharp> {
  const png = await image.png({ compressionLevel: 0 }).toBuffer();
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.alloc(content.length + 8);
  chunk.writeUInt32BE(content.length - 4);
  content.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(content), chunk.length - 4);
  const tagged = [png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)];
  return sharp(Buffer.concat(tagged), { failOn: 'none', limitInputPixels: false });
}

/** Each maker has its own files for the usual two, so they are known by what they do to a chart. */
export async function spaceOfProfile(profile: Buffer): Promise<ColourSpace | undefined> {
  const chart = fromPixels({ data: CHART, width: CHART.length / 3, height: 1 });
  const { data: shown } = await toPixels(await applyProfile(chart, profile));
  return [SRGB, DISPLAY_P3].find((space) => {
    const expected = Buffer.from(CHART);
    convert(expected, space);
    return expected.every((level, at) => Math.abs(level - shown.readUInt8(at)) <= TOLERANCE);
  });
}

let latest: { profile: Buffer; space: ColourSpace | undefined } | undefined;

/** Applying a profile takes half as long as decoding a photo, even one that changes nothing. */
export async function toSrgbByProfile(image: Sharp, profile: Buffer): Promise<Sharp> {
  if (!latest?.profile.equals(profile)) latest = { profile, space: await spaceOfProfile(profile) };
  return latest.space ? toSrgb(image, latest.space) : applyProfile(image, profile);
}
