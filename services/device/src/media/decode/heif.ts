import { MAX_WHOLE_HEIC_PIXELS } from '@hearthroll/contracts';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { notify } from '../job';
import { colourSpaceOf, type ColourSpace } from './colour';
import { colourCodesOf } from './heif-items';
import { decodeTiles } from './heif-tiles';
import { ProblemError } from './problem';
import type { Size } from './sizes';

/** The decoder holds the whole picture several times over, and cannot be interrupted. */
const BYTES_PER_PIXEL = 16;

const fits = ({ width, height }: Size) => width * height <= MAX_WHOLE_HEIC_PIXELS;

/** Upright already, by the container's rotation, and still in the file's own colours. */
export async function decodeHeic(
  bytes: Buffer,
  header: Metadata,
  needed: Size = header,
): Promise<Sharp> {
  if (!fits(needed)) throw new ProblemError('TOO_LARGE');
  if (!fits(header)) return decodeTiles(bytes, needed.width / header.autoOrient.width);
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

export function heifColourSpace(bytes: Buffer): ColourSpace {
  const codes = colourCodesOf(bytes);
  return colourSpaceOf(codes?.readUInt16BE(4), codes?.readUInt16BE(6));
}
