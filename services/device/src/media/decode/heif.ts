import sharp, { type Metadata, type Sharp } from 'sharp';
import { notify } from '../job';
import { colourSpaceOf, type ColourSpace } from './colour';
import { colourCodesOf } from './heif-items';
import { decodeTiles, fitsWhole } from './heif-tiles';
import { ProblemError } from './problem';
import type { Size } from './sizes';

/** libheif holds the whole picture several times over, and cannot be interrupted. */
const BYTES_PER_PIXEL = 16;

async function decodeWithLibheif(bytes: Buffer, header: Metadata): Promise<Sharp> {
  notify({ memoryBytes: header.width * header.height * BYTES_PER_PIXEL });
  const { default: heic } = await import('heic-decode');
  const images = await heic.all({ buffer: bytes });
  try {
    const primary = images[header.pagePrimary ?? 0];
    if (!primary) throw new ProblemError('DAMAGED');
    const { data, width, height } = await primary.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

/** Upright already, by the container's rotation, and still in the file's own colours. */
export async function decodeHeic(
  bytes: Buffer,
  header: Metadata,
  needed: Size = header.autoOrient,
): Promise<Sharp> {
  if (!fitsWhole(needed)) throw new ProblemError('TOO_LARGE');
  if (!fitsWhole(header)) return decodeTiles(bytes, needed);
  // It reads every HEIC, but takes three times as long over a plain grid.
  const withLibheif = () => decodeWithLibheif(bytes, header);
  return header.hasAlpha ? withLibheif() : decodeTiles(bytes, needed).catch(withLibheif);
}

export function heifColourSpace(bytes: Buffer): ColourSpace {
  const codes = colourCodesOf(bytes);
  return colourSpaceOf(codes?.readUInt16BE(4), codes?.readUInt16BE(6));
}
