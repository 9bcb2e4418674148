import type { Sharp } from 'sharp';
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

export const SRGB: ColourSpace = { gamut: 'srgb', curve: 'srgb' };
export const DISPLAY_P3: ColourSpace = { gamut: 'p3', curve: 'srgb' };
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

/** Any brighter, and a sum would not fit into 32 bits. */
const MAX_LIGHT = 32;

/** In place, and in whole numbers, which is over twice as fast. */
export function convert(data: Buffer, { gamut, curve }: ColourSpace): void {
  const stepsOf = Int32Array.from({ length: 256 }, (_, byte) =>
    Math.round(LIGHT_STEPS * Math.min(CURVES[curve](byte / 255), MAX_LIGHT)),
  );
  const fractionBits = 12;
  const cells = Int32Array.from(GAMUTS[gamut], (cell) => Math.round(cell * 2 ** fractionBits));
  const [rr = 0, rg = 0, rb = 0, gr = 0, gg = 0, gb = 0, br = 0, bg = 0, bb = 0] = cells;
  const isHdr = curve === 'hlg' || curve === 'pq';
  const levels = SRGB_OF_LIGHT;
  const white = levels.length - 1;

  for (let at = 0, end = data.length; at < end; at += 3) {
    const r = stepsOf[data[at] ?? 0] ?? 0;
    const g = stepsOf[data[at + 1] ?? 0] ?? 0;
    const b = stepsOf[data[at + 2] ?? 0] ?? 0;
    let red = (rr * r + rg * g + rb * b) >> fractionBits;
    let green = (gr * r + gg * g + gb * b) >> fractionBits;
    let blue = (br * r + bg * g + bb * b) >> fractionBits;
    const peak = isHdr ? Math.max(red, green, blue) / white : 0;
    if (isHdr && peak > KNEE) {
      const gain = toneMap(peak) / peak;
      red = (red * gain) | 0;
      green = (green * gain) | 0;
      blue = (blue * gain) | 0;
    }
    data[at] = levels[red < 0 ? 0 : red > white ? white : red] ?? 0;
    data[at + 1] = levels[green < 0 ? 0 : green > white ? white : green] ?? 0;
    data[at + 2] = levels[blue < 0 ? 0 : blue > white ? white : blue] ?? 0;
  }
}

/** Done here because sharp needs a profile for it, and ffmpeg a library that many builds lack. */
export async function toSrgb(image: Sharp, space: ColourSpace): Promise<Sharp> {
  if (space.gamut === 'srgb' && space.curve === 'srgb') return image;
  const pixels = await toPixels(image);
  convert(pixels.data, space);
  return fromPixels(pixels);
}
