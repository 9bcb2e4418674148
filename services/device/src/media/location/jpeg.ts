import { occurrences, startsWith } from './occurrences';

const [FIRST_TABLE, START_OF_SCAN, FIRST_APP, LAST_APP] = [0xffc0, 0xffda, 0xffe0, 0xffef];

/** How the segments begin that hold tags which are understood, colours, or a gain map's details. */
const KNOWN = [
  ...['JFIF\0', 'Exif\0', 'http://ns.adobe.com/xap/1.0/\0', 'Photoshop 3.0\0'],
  ...['ICC_PROFILE\0', 'Adobe', 'MPF\0', 'urn:iso:std:iso:ts:21496', 'AROT\0'],
];

/** None, unless they lead to a picture's data. */
function segmentsFrom(bytes: Buffer, start: number): Buffer[] {
  const segments = [];
  for (let at = start; at + 4 <= bytes.length;) {
    const marker = bytes.readUInt16BE(at);
    if (marker === START_OF_SCAN) return segments;
    if (marker < FIRST_TABLE) break;
    const length = marker === 0xffff ? 1 : 2 + bytes.readUInt16BE(at + 2);
    if (marker >= FIRST_APP && marker <= LAST_APP) segments.push(bytes.subarray(at, at + length));
    at += length;
  }
  return [];
}

/**
 * Blanks makers' own segments in each JPEG among these bytes. Drones, action and thermal cameras,
 * and signed content credentials repeat the place there.
 */
export function eraseUnknownSegments(bytes: Buffer): void {
  for (const at of occurrences(bytes, '\xff\xd8\xff')) {
    for (const segment of segmentsFrom(bytes, at + 2)) {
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
