import sharp, { type Metadata, type Sharp } from 'sharp';
import { findBoxes, readBoxes } from '../metadata/boxes';
import { colourSpaceOf, type ColourSpace } from './colour';
import { ProblemError } from './problem';

/** The decoder holds the whole picture several times over, and cannot be interrupted. */
const MAX_HEIC_PIXELS = 70_000_000;

/** Upright already, by the container's rotation, and still in the file's own colours. */
export async function decodeHeic(bytes: Buffer, header: Metadata): Promise<Sharp> {
  if (header.width * header.height > MAX_HEIC_PIXELS) throw new ProblemError('TOO_LARGE');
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

/** The places in the file's list of properties, from 1, that belong to one item. */
function propertiesOf(item: number, associations: Buffer): number[] {
  const idBytes = associations.readUInt8(0) === 0 ? 2 : 4;
  const placeBytes = associations.readUInt8(3) & 1 ? 2 : 1;
  const mask = placeBytes === 1 ? 0x7f : 0x7fff;
  for (let at = 8; at + idBytes < associations.length;) {
    const length = associations.readUInt8(at + idBytes);
    const first = at + idBytes + 1;
    if (associations.readUIntBE(at, idBytes) === item) {
      return Array.from(
        { length },
        (_, index) => associations.readUIntBE(first + index * placeBytes, placeBytes) & mask,
      );
    }
    at = first + length * placeBytes;
  }
  return [];
}

/** The `nclx` colour codes of a HEIC's or AVIF's main picture; its gain map has others. */
export function heifColourSpace(bytes: Buffer): ColourSpace {
  const meta = findBoxes(bytes, 'meta')[0]?.subarray(4) ?? Buffer.alloc(0);
  const [primary] = findBoxes(meta, 'pitm');
  const [associations] = findBoxes(meta, 'iprp', 'ipma');
  if (!primary || !associations) return colourSpaceOf();

  const all = findBoxes(meta, 'iprp', 'ipco').flatMap(readBoxes);
  const item = primary.readUIntBE(4, primary.readUInt8(0) === 0 ? 2 : 4);
  const own = propertiesOf(item, associations).map((place) => all[place - 1]);
  // A grid may leave the codes to its tiles, whose properties come first.
  const codes = [...own, ...all].find(
    (box) => box?.type === 'colr' && box.body.toString('latin1', 0, 4) === 'nclx',
  )?.body;
  return colourSpaceOf(codes?.readUInt16BE(4), codes?.readUInt16BE(6));
}
