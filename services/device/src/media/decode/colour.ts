import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';
import { fromPixels, toPixels } from './pixels';

/** From linear light in each gamut to linear sRGB, row by row. */
const GAMUTS = {
  srgb: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  p3: [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0982],
  adobe: [1.3984, -0.3984, 0, 0, 1, 0, 0, -0.0429, 1.0429],
  bt2020: [1.6605, -0.5877, -0.0728, -0.1246, 1.1329, -0.0083, -0.0182, -0.1005, 1.1187],
} as const;

/** How bright a sheet of paper is in an HDR picture (ITU-R BT.2408). */
const HDR_WHITE_NITS = 203;

/** From a signal between 0 and 1 to linear light, in which white is 1. HDR's are BT.2100's. */
const CURVES = {
  srgb: (signal: number) =>
    signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4,
  adobe: (signal: number) => signal ** 2.2,
  hlg(signal: number) {
    const scene =
      signal <= 0.5
        ? signal ** 2 / 3
        : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
    return (1000 * scene ** 1.2) / HDR_WHITE_NITS;
  },
  pq(signal: number) {
    const power = signal ** (1 / 78.84375);
    const ratio = Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power);
    return (10_000 * ratio ** (1 / 0.1593017578125)) / HDR_WHITE_NITS;
  },
};

/** Colours that a file names by a code, with no profile for sharp to apply. */
export interface ColourSpace {
  gamut: keyof typeof GAMUTS;
  curve: keyof typeof CURVES;
}

export const ADOBE_RGB: ColourSpace = { gamut: 'adobe', curve: 'adobe' };

/** By the numbers of ITU-T H.273, which HEIF uses, and by ffprobe's names for them. */
const GAMUT_CODES: Record<string, ColourSpace['gamut']> = {
  9: 'bt2020',
  bt2020: 'bt2020',
  12: 'p3',
  smpte432: 'p3',
};
const CURVE_CODES: Record<string, ColourSpace['curve']> = {
  16: 'pq',
  smpte2084: 'pq',
  18: 'hlg',
  'arib-std-b67': 'hlg',
};

export function colourSpaceOf(
  primaries: string | number = '',
  transfer: string | number = '',
): ColourSpace {
  return { gamut: GAMUT_CODES[primaries] ?? 'srgb', curve: CURVE_CODES[transfer] ?? 'srgb' };
}

/** HDR light is kept as it is up to here. All that is brighter shares the room above. */
const KNEE = 0.5;
const toneMap = (light: number) => KNEE + ((1 - KNEE) * (light - KNEE)) / (light + 1 - 2 * KNEE);

const LIGHT_STEPS = 8191;
const SRGB_OF_LIGHT = Uint8ClampedArray.from({ length: LIGHT_STEPS + 1 }, (_, step) => {
  const light = step / LIGHT_STEPS;
  return 255 * (light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);
});
const encode = (light: number) =>
  light <= 0 ? 0 : light >= 1 ? 255 : (SRGB_OF_LIGHT[(light * LIGHT_STEPS + 0.5) | 0] ?? 0);

function convert(data: Buffer, { gamut, curve }: ColourSpace): void {
  const lightOf = Float32Array.from({ length: 256 }, (_, byte) => CURVES[curve](byte / 255));
  const [rr, rg, rb, gr, gg, gb, br, bg, bb] = GAMUTS[gamut];
  const isHdr = curve === 'hlg' || curve === 'pq';

  for (let at = 0; at < data.length; at += 3) {
    const r = lightOf[data[at] ?? 0] ?? 0;
    const g = lightOf[data[at + 1] ?? 0] ?? 0;
    const b = lightOf[data[at + 2] ?? 0] ?? 0;
    const red = rr * r + rg * g + rb * b;
    const green = gr * r + gg * g + gb * b;
    const blue = br * r + bg * g + bb * b;
    const peak = isHdr ? Math.max(red, green, blue) : 0;
    const gain = peak > KNEE ? toneMap(peak) / peak : 1;
    data[at] = encode(red * gain);
    data[at + 1] = encode(green * gain);
    data[at + 2] = encode(blue * gain);
  }
}

/** Done here because sharp needs a profile for it, and ffmpeg a library that many builds lack. */
export async function toSrgb(image: Sharp, space: ColourSpace): Promise<Sharp> {
  if (space.gamut === 'srgb' && space.curve === 'srgb') return image;
  const pixels = await toPixels(image);
  convert(pixels.data, space);
  return fromPixels(pixels);
}

/** PNG's signature and first chunk. */
const PNG_HEADER_BYTES = 33;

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
