import { crc32 } from 'node:zlib';
import { attempt } from 'es-toolkit';
import { readItems } from '../decode/heif-items';
import { readHeader } from '../decode/picture';
import { readSegments } from '../jpeg-segments';

const END_OF_JPEG = Buffer.from([0xff, 0xd9]);

function partsOfJpeg(bytes: Buffer) {
  const segments = readSegments(bytes);
  const end = segments?.scans.indexOf(END_OF_JPEG) ?? -1;
  return segments && end > 0 ? [...segments.tables, segments.scans.subarray(0, end)] : null;
}

function partsOfHeif(bytes: Buffer) {
  const items = readItems(bytes);
  if (!items) return null;
  const contents = items.contents();
  const pictures = [items.main, ...items.tilesOf(items.main)].map((id) => contents.get(id));
  if (!pictures.every((content) => !!content)) return null;
  return [...items.properties.map(({ body }) => body), ...pictures];
}

/**
 * A checksum of all that decides how a JPEG or HEIF shows, and of none of its other tags. Null where
 * only decoding would tell.
 */
export async function picturePrint(bytes: Buffer): Promise<number | null> {
  const header = await readHeader(bytes);
  if (!header || header.hasAlpha || !['jpeg', 'heif'].includes(header.format)) return null;
  const [, parts] = attempt(() => (header.format === 'jpeg' ? partsOfJpeg : partsOfHeif)(bytes));
  const ofHeader = crc32(header.icc ?? '', crc32(`${header.orientation} ${header.space}`));
  return parts?.reduce((sum, part) => crc32(part, sum), ofHeader) ?? null;
}
