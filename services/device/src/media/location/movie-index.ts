/** Takes the places out of the boxes that describe an MP4 or QuickTime file. */
import { sumBy } from 'es-toolkit';
import { findBoxes, readBoxes } from '../metadata/boxes';
import { boxAt, handlerOf, idOf } from '../trim/read-movie';
import { linksOnlyTo } from '../trim/write-movie';
import { box, words } from '../write-boxes';
import { eraseUnknownSegments } from './jpeg';
import { startsWith } from './occurrences';
import { eraseInTags } from './tags';
import { PLACE_NAME } from './xmp';

const PLACE_BOXES = ['©xyz', '@xyz', 'loci', 'gps ', 'GPS ', '©gpt', 'GPMF'];
const NOTE_BOXES = ['udta', 'meta', 'uuid'];
const FILLER_BOXES = ['free', 'skip'];
const PLACE_KEY = new RegExp(`(^|[.:])(${PLACE_NAME})$`, 'i');
/** Sony's cameras describe a clip in XML. */
const GPS_GROUP = /<Group name="ExifGPS">.*?<\/Group>/gs;

const SHOWN_TRACKS = ['vide', 'soun', 'auxv', 'pict', 'tmcd'];

/** Drones write their course as subtitles. Only Apple's timed notes list what they hold. */
function isHarmless(trak: Buffer): boolean {
  if (SHOWN_TRACKS.includes(handlerOf(trak))) return true;
  const formats = boxAt(trak, 'mdia', 'minf', 'stbl', 'stsd');
  return startsWith(formats, 'mebx', 12) && !/location|gps/i.test(formats.toString('latin1'));
}

type Change = (type: string, body: Buffer) => Buffer | null;

/** Null drops a box. Whatever follows the last box stays. */
function sifted(parent: Buffer, change: Change): Buffer {
  const boxes = readBoxes(parent);
  const kept = boxes.flatMap(({ type, body }) => {
    const content = change(type, body);
    return content ? [box(type, content)] : [];
  });
  return Buffer.concat([...kept, parent.subarray(sumBy(boxes, ({ size }) => size))]);
}

/** An item names its key by that one's number, so those after a place move up. */
function siftKeys(meta: Buffer): Buffer {
  const versionBytes = startsWith(meta, '\0\0\0\0') ? 4 : 0;
  const content = meta.subarray(versionBytes);
  const keys = findBoxes(content, 'keys').flatMap((list) => readBoxes(list.subarray(8)));
  const kept = keys.filter(({ body }) => !PLACE_KEY.test(body.toString('latin1')));

  const itemsIn = (list: Buffer) =>
    readBoxes(list).flatMap(({ type, body }) => {
      const key = keys[Buffer.from(type, 'latin1').readUInt32BE() - 1];
      const name = findBoxes(body, 'name')[0]?.toString('latin1', 4) ?? '';
      if (!key) return PLACE_BOXES.includes(type) || PLACE_KEY.test(name) ? [] : [box(type, body)];
      const number = kept.indexOf(key) + 1;
      return number ? [box(words([number]).toString('latin1'), body)] : [];
    });
  const rest = sifted(content, (type, body) => {
    if (type === 'ilst') return Buffer.concat(itemsIn(body));
    if (type !== 'keys') return siftNote(type, body);
    return Buffer.concat([words([0, kept.length]), ...kept.map((key) => box(key.type, key.body))]);
  });
  return Buffer.concat([meta.subarray(0, versionBytes), rest]);
}

function siftNote(type: string, body: Buffer): Buffer | null {
  if (PLACE_BOXES.includes(type)) return null;
  if (FILLER_BOXES.includes(type)) return Buffer.alloc(body.length);
  if (type === 'udta') return sifted(body, siftNote);
  return type === 'meta' ? siftKeys(body) : body;
}

/** Cameras keep EXIF, XMP and a small JPEG in boxes of their own, beside their name and lens. */
function withTagsErased(body: Buffer): Buffer {
  const text = body.toString('latin1').replace(GPS_GROUP, ({ length }) => ' '.repeat(length));
  const copy = Buffer.from(text, 'latin1');
  eraseUnknownSegments(copy);
  return eraseInTags(copy, { needsNotes: true });
}

/** The same boxes, never longer. Without its notes a movie keeps its tracks and date alone. */
export function indexWithoutLocation(boxes: Buffer, keepsNotes: boolean): Buffer {
  const keptIds = findBoxes(boxes, 'moov', 'trak').filter(isHarmless).map(idOf);
  const change: Change = (type, body) => {
    if (type === 'moov') return sifted(body, change);
    if (type === 'trak') return isHarmless(body) ? sifted(body, change) : null;
    if (type === 'tref') return linksOnlyTo(keptIds, body) ? body : null;
    if (!NOTE_BOXES.includes(type)) return siftNote(type, body);
    return keepsNotes ? siftNote(type, withTagsErased(body)) : null;
  };
  return sifted(boxes, change);
}
