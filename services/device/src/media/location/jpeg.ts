import { LAST_APP, readSegments } from '../jpeg-segments';
import { occurrences, startsWith } from './occurrences';

/** How the segments begin that hold tags which are understood, colours, or a gain map's details. */
const KNOWN = [
  ...['JFIF\0', 'Exif\0', 'http://ns.adobe.com/xap/1.0/\0', 'Photoshop 3.0\0'],
  ...['ICC_PROFILE\0', 'Adobe', 'MPF\0', 'urn:iso:std:iso:ts:21496', 'AROT\0'],
];

/**
 * Blanks makers' own segments in each JPEG among these bytes. Drones, action and thermal cameras,
 * and signed content credentials repeat the place there.
 */
export function eraseUnknownSegments(bytes: Buffer): void {
  for (const at of occurrences(bytes, '\xff\xd8\xff')) {
    for (const segment of readSegments(bytes, at)?.apps ?? []) {
      if (KNOWN.some((name) => startsWith(segment, name, 4))) continue;
      segment.subarray(4).fill(0);
      segment.writeUInt16BE(LAST_APP);
    }
  }
}

/** Samsung's phones note the mobile network's country after the picture, in a HEIC too. */
export function eraseNetworkCountry(bytes: Buffer): void {
  const name = '\x08\0\0\0MCC_Data';
  for (const at of occurrences(bytes, name)) bytes.subarray(at + name.length).write('000');
}
