/** The items of a HEIF file (ISO/IEC 23008-12). Reading past the end of a box throws. */
import { findBoxes, readBoxes } from '../metadata/boxes';

const NOTHING = Buffer.alloc(0);

/** Gives one big-endian number after another. */
export function numbersIn(body: Buffer, at = 0) {
  return (length: number): number => {
    at += length;
    if (length === 8) return Number(body.readBigUInt64BE(at - length));
    return length && body.readUIntBE(at - length, length);
  };
}

const idBytesOf = (box: Buffer, wideFromVersion = 1) =>
  box.readUInt8(0) < wideFromVersion ? 2 : 4;

/** The places in the file's list of properties, from 1, that belong to one item. */
function placesOf(item: number, associations: Buffer): number[] {
  const idBytes = idBytesOf(associations);
  const placeBytes = associations.readUInt8(3) & 1 ? 2 : 1;
  const mask = placeBytes === 1 ? 0x7f : 0x7fff;
  for (let at = 8; at + idBytes < associations.length;) {
    const length = associations.readUInt8(at + idBytes);
    const first = at + idBytes + 1;
    if (associations.readUIntBE(at, idBytes) === item) {
      const next = numbersIn(associations, first);
      return Array.from({ length }, () => next(placeBytes) & mask);
    }
    at = first + length * placeBytes;
  }
  return [];
}

/** By id, the content of each item that lies in one piece. */
function readContents(file: Buffer, meta: Buffer): Map<number, Buffer> {
  const [locations = NOTHING] = findBoxes(meta, 'iloc');
  const [inline = NOTHING] = findBoxes(meta, 'idat');
  const hasMethods = locations.readUInt8(0) > 0;
  const idBytes = idBytesOf(locations, 2);
  const next = numbersIn(locations, 4);
  const [extentSizes, baseSizes] = [next(1), next(1)];
  const contents = new Map<number, Buffer>();
  // With no lengths, a few bytes could list extents without end.
  if ((extentSizes & 15) === 0) return contents;
  for (let left = next(idBytes); left > 0; left--) {
    const id = next(idBytes);
    const from = hasMethods && next(2) === 1 ? inline : file;
    const [, base, extentCount] = [next(2), next(baseSizes >> 4), next(2)];
    for (let extent = 0; extent < extentCount; extent++) {
      if (hasMethods) next(baseSizes & 15);
      const start = base + next(extentSizes >> 4);
      const content = from.subarray(start, start + next(extentSizes & 15));
      if (extentCount === 1) contents.set(id, content);
    }
  }
  return contents;
}

/** Null for a file that names no main picture. */
export function readItems(file: Buffer) {
  const meta = findBoxes(file, 'meta')[0]?.subarray(4) ?? NOTHING;
  const [primary] = findBoxes(meta, 'pitm');
  const [associations] = findBoxes(meta, 'iprp', 'ipma');
  if (!primary || !associations) return null;
  const properties = findBoxes(meta, 'iprp', 'ipco').flatMap(readBoxes);

  return {
    main: primary.readUIntBE(4, idBytesOf(primary)),
    properties,
    propertiesOf: (item: number) =>
      placesOf(item, associations).flatMap((place) => properties[place - 1] ?? []),
    contents: () => readContents(file, meta),
    /** Row by row. */
    tilesOf: (item: number) =>
      findBoxes(meta, 'iref').flatMap((references) =>
        findBoxes(references.subarray(4), 'dimg').flatMap((body) => {
          const next = numbersIn(body);
          const nextId = () => next(idBytesOf(references));
          return nextId() === item ? Array.from({ length: next(2) }, nextId) : [];
        }),
      ),
  };
}

/** The `nclx` colour codes of the main picture; its gain map has others. */
export function colourCodesOf(file: Buffer): Buffer | undefined {
  const items = readItems(file);
  // A grid may leave the codes to its tiles, whose properties come first.
  return (items ? [...items.propertiesOf(items.main), ...items.properties] : []).find(
    ({ type, body }) => type === 'colr' && body.toString('latin1', 0, 4) === 'nclx',
  )?.body;
}
