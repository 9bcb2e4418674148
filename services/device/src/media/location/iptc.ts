import { occurrences } from './occurrences';

const MARKER = 0x1c;
const HEADER_BYTES = 5;
/** Record 2's location code and name, city, sublocation, state, and country code and name. */
const PLACE_FIELDS = [26, 27, 90, 92, 95, 100, 101].map((field) => 0x200 + field);
const PREVIEW_FIELD = 0x200 + 202;

/** The other fields close up, and zeros fill the end. */
export function eraseInIptc(fields: Buffer): void {
  let [at, keptEnd] = [0, 0];
  while (fields[at] === MARKER && at + HEADER_BYTES <= fields.length) {
    const field = fields.readUInt16BE(at + 1);
    const end = Math.min(fields.length, at + HEADER_BYTES + fields.readUInt16BE(at + 3));
    if (!PLACE_FIELDS.includes(field) && field !== PREVIEW_FIELD) {
      keptEnd += fields.copy(fields, keptEnd, at, end);
    }
    at = end;
  }
  fields.fill(0, keptEnd, at);
}

export function eraseInPhotoshopResources(bytes: Buffer): void {
  for (const at of occurrences(bytes, '8BIM\x04\x04')) {
    // A name comes first: its length, its letters, and padding to an even size.
    const start = at + 6 + (((bytes[at + 6] ?? 0) + 2) & ~1) + 4;
    if (start > bytes.length) return;
    eraseInIptc(bytes.subarray(start, start + bytes.readUInt32BE(start - 4)));
  }
}
