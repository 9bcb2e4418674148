export const ENTRY_BYTES = 12;

export interface TiffEntry {
  /** Where the entry itself is. */
  at: number;
  type: number;
  count: number;
  /** A single number itself, or the offset of anything longer than four bytes. */
  value: number;
}

/** One TIFF directory's entries by tag, as far as `bytes` holds them. */
export function readDirectory(
  bytes: Buffer,
  offset: number,
  littleEndian: boolean,
): Map<number, TiffEntry> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const entries = new Map<number, TiffEntry>();
  if (offset + 2 > bytes.length) return entries;
  const first = offset + 2;
  const end = Math.min(bytes.length, first + view.getUint16(offset, littleEndian) * ENTRY_BYTES);
  for (let at = first; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    const type = view.getUint16(at + 2, littleEndian);
    const isShort = type === 3;
    const count = view.getUint32(at + 4, littleEndian);
    const value =
      isShort && count === 1
        ? view.getUint16(at + 8, littleEndian)
        : view.getUint32(at + 8, littleEndian);
    entries.set(view.getUint16(at, littleEndian), { at, type, count, value });
  }
  return entries;
}
