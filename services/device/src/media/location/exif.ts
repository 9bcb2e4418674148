/** Erases places from TIFF structures: EXIF blocks, TIFF files and most RAW files. */
import { ENTRY_BYTES, readDirectory, type TiffEntry } from '../tiff';
import { eraseInIptc } from './iptc';
import { occurrences, startsWith } from './occurrences';

const HEADER_BYTES = 8;
const BYTES_BY_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

const TAG = { subDirectories: 330, iptc: 33723, exif: 34665, gps: 34853, note: 37500 };
const GPS = { version: 0, time: 7, date: 29, last: 31 };
const GEOTIFF_TAGS = [33550, 33922, 34264, 34735, 34736, 34737];
/** A DNG's packed copy of the file that it was made from, and signed content credentials. */
const OPAQUE_TAGS = [50828, 52545];

/** Makers' notes that name places: how each begins, where its directory is, and the tags. */
const NOTES = [
  { start: 'Nikon\0\x02', origin: 10, directory: 18, tags: [0x39] },
  { start: 'Panasonic\0', directory: 12, tags: [0x67, 0x69, 0x6b, 0x6d, 0x6f, 0x80] },
  { start: 'LEICA\0\0\0', directory: 8, tags: [0x67, 0x69, 0x6b, 0x6d, 0x6f, 0x80] },
];
/** It says how bright the gain map makes the picture, and names no place. */
const APPLE_NOTE = 'Apple iOS\0';

function openTiff(tiff: Buffer) {
  const littleEndian = tiff[0] === 0x49;
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const offsetAt = (at: number) => (at + 4 <= tiff.length ? view.getUint32(at, littleEndian) : 0);

  /** Empty for an entry that makes no sense. */
  function valueOf({ at, type, count }: TiffEntry): Buffer {
    const length = count * (BYTES_BY_TYPE[type] ?? 0);
    const start = length > 4 ? offsetAt(at + 8) : at + 8;
    const isInside = start >= HEADER_BYTES && start + length <= tiff.length;
    return tiff.subarray(start, isInside ? start + length : start);
  }

  function directoryAt(offset: number) {
    const isInside = offset >= HEADER_BYTES && offset + 2 <= tiff.length;
    const count = () => view.getUint16(offset, littleEndian);
    const linkAt = () => offset + 2 + count() * ENTRY_BYTES;
    if (!isInside || linkAt() > tiff.length) return null;
    const entries = () => readDirectory(tiff, offset, littleEndian);
    // Packed pixels hold a TIFF's four first bytes now and then.
    const [first] = entries().values();
    if (!first || !BYTES_BY_TYPE[first.type]) return null;

    return {
      entries,
      next: offsetAt(linkAt()),
      remove(tag: number): void {
        const entry = entries().get(tag);
        if (!entry) return;
        const rest = tiff.subarray(entry.at, linkAt() + 4);
        valueOf(entry).fill(0);
        rest.copyWithin(0, ENTRY_BYTES).fill(0, rest.length - ENTRY_BYTES);
        view.setUint16(offset, count() - 1, littleEndian);
      },
    };
  }

  function offsetsIn(entry: TiffEntry | undefined): number[] {
    if (!entry) return [];
    const { byteOffset, length } = valueOf(entry);
    const start = byteOffset - tiff.byteOffset;
    return Array.from({ length: length >> 2 }, (_, index) => offsetAt(start + 4 * index));
  }

  return { first: offsetAt(4), valueOf, directoryAt, offsetsIn };
}

/** Leaves the satellites' time, which is some phones' only date, and tells whether there is one. */
function eraseGps({ directoryAt }: ReturnType<typeof openTiff>, offset: number): boolean {
  const directory = directoryAt(offset);
  const tags = [...(directory?.entries().keys() ?? [])];
  const isDated = tags.includes(GPS.date);
  const kept = isDated ? [GPS.version, GPS.time, GPS.date] : [];
  for (const tag of tags) if (tag <= GPS.last && !kept.includes(tag)) directory?.remove(tag);
  return isDated;
}

function eraseInNote(tiff: Buffer, note: Buffer): void {
  const kind = NOTES.find(({ start }) => startsWith(note, start));
  if (!kind) return;
  const whole = kind.origin ? note.subarray(kind.origin) : tiff;
  const { directoryAt, valueOf } = openTiff(whole);
  const entries = directoryAt(note.byteOffset + kind.directory - whole.byteOffset)?.entries();
  for (const [tag, entry] of entries ?? []) if (kind.tags.includes(tag)) valueOf(entry).fill(0);
}

function eraseInTiff(bytes: Buffer, needsNotes: boolean): void {
  const tiff = openTiff(bytes);
  const offsets = new Set([tiff.first]);
  for (const offset of offsets) {
    const directory = tiff.directoryAt(offset);
    if (!directory) continue;
    const entries = directory.entries();
    const offsetsIn = (tag: number) => tiff.offsetsIn(entries.get(tag));
    const [iptc, note] = [TAG.iptc, TAG.note].map((tag) => {
      const entry = entries.get(tag);
      return entry && tiff.valueOf(entry);
    });

    for (const below of [TAG.exif, TAG.subDirectories].flatMap(offsetsIn)) offsets.add(below);
    offsets.add(directory.next);
    if (!eraseGps(tiff, offsetsIn(TAG.gps)[0] ?? 0)) directory.remove(TAG.gps);
    if (iptc) eraseInIptc(iptc);
    if (note && (needsNotes || startsWith(note, APPLE_NOTE))) eraseInNote(bytes, note);
    else directory.remove(TAG.note);
    for (const tag of [...GEOTIFF_TAGS, ...OPAQUE_TAGS]) directory.remove(tag);
  }
}

/**
 * Finds each structure by its first bytes, so those of embedded previews too. A maker's note is
 * kept only where it is needed, as in a RAW file, since nobody knows all that is in one.
 */
export function eraseInExif(bytes: Buffer, needsNotes: boolean): void {
  // Olympus and Panasonic begin their RAW files in ways of their own.
  if (/^(IIR[OS]|MMOR|IIU)/.test(bytes.toString('latin1', 0, 4))) eraseInTiff(bytes, needsNotes);
  for (const at of [...occurrences(bytes, 'II*\0'), ...occurrences(bytes, 'MM\0*')]) {
    const isSegment = startsWith(bytes, '\xff\xe1', at - 10) && startsWith(bytes, 'Exif', at - 6);
    const block = bytes.subarray(at, isSegment ? at - 8 + bytes.readUInt16BE(at - 8) : undefined);
    // Canon's CR3 gives the GPS directory a box to itself.
    if (startsWith(bytes, 'CMT4', at - 4)) {
      const tiff = openTiff(block);
      eraseGps(tiff, tiff.first);
    } else eraseInTiff(block, needsNotes);
  }
}
