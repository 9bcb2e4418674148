import { MAX_PICTURE_PIXELS } from '@hearthroll/contracts';
import sharp, { type Metadata, type Sharp, type SharpOptions } from 'sharp';
import { findEmbeddedClip } from '../metadata/motion-clip';
import { readPictureTags } from '../metadata/picture-tags';
import { positive } from '../metadata/values';
import { ADOBE_RGB, toSrgb } from './colour';
import { decodeHeic, heifColourSpace } from './heif';
import type { OpenFile } from './open-file';
import { opaque } from './pixels';
import { ProblemError } from './problem';
import { toSrgbByProfile } from './profile';
import { PREVIEW, sizeFor, type Target } from './sizes';

// Files are decoded side by side in processes, and none is seen twice.
sharp.concurrency(1);
sharp.cache(false);
// SVG above all, which can name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Tiff', 'Heif'].map(
    (format) => `VipsForeignLoad${format}Buffer`,
  ),
});

/** libvips's own limits refuse large scans and layered TIFFs. The worker's apply instead. */
const OWN_LIMITS = { unlimited: true, limitInputPixels: false };

/** Size, orientation and profile, without decoding. */
export function readHeader(bytes: Buffer): Promise<Metadata | null> {
  return sharp(bytes, { ...OWN_LIMITS, failOn: 'none' })
    .metadata()
    .catch(() => null);
}

export const loadOptions = (header: Metadata): SharpOptions => ({
  autoOrient: true,
  ...OWN_LIMITS,
  // Many cameras' JPEGs have harmless flaws, and the start of a cut one is worth seeing.
  failOn: header.format === 'jpeg' ? 'none' : 'error',
});

export interface Picture {
  bytes: Buffer;
  header: Metadata;
  isAdobeRgb: boolean;
}

export async function decodePicture(
  { bytes, header, isAdobeRgb }: Picture,
  target: Target,
): Promise<Sharp> {
  if (header.width * header.height > MAX_PICTURE_PIXELS) throw new ProblemError('TOO_LARGE');
  const isHeic = header.compression === 'hevc';
  // sharp converts colours before it shrinks, which for a preview is several times the work.
  const convertsLast = isHeic || (target === PREVIEW && header.space === 'srgb');
  const size = sizeFor(target, header.autoOrient);
  const whole = isHeic
    ? await decodeHeic(bytes, header, size)
    : sharp(bytes, { ...loadOptions(header), ignoreIcc: convertsLast });
  const image = opaque(whole).resize(size);

  if (header.icc) return convertsLast ? toSrgbByProfile(image, header.icc) : image;
  if (header.format === 'heif') return toSrgb(image, heifColourSpace(bytes));
  return isAdobeRgb ? toSrgb(image, ADOBE_RGB) : image;
}

export async function openPicture(bytes: Buffer): Promise<OpenFile> {
  const { facts, isAdobeRgb } = await readPictureTags(bytes);
  const header = await readHeader(bytes);
  return {
    facts: {
      ...facts,
      width: positive(header?.autoOrient.width),
      height: positive(header?.autoOrient.height),
      embeddedClip: findEmbeddedClip(bytes),
    },
    async decode(target) {
      if (!header) throw new ProblemError('DAMAGED');
      return decodePicture({ bytes, header, isAdobeRgb }, target);
    },
  };
}
