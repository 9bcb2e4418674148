import { readDirectory } from '../tiff';
import { findBoxes, readBoxes } from './boxes';
import { cleanText } from './values';

const MAKER_NOTE_DIRECTORY_AT = 14;
const CONTENT_ID_TAG = 0x11;
const UTF8_TYPE = '00000001';

/** A Live Photo's identifier, from its still. */
export function contentIdInMakerNote(note: Buffer): string | null {
  if (note.toString('latin1', 0, 9) !== 'Apple iOS') return null;
  const entry = readDirectory(note, MAKER_NOTE_DIRECTORY_AT, note[12] === 0x49).get(CONTENT_ID_TAG);
  return entry ? cleanText(note.toString('latin1', entry.value, entry.value + entry.count)) : null;
}

/** The texts in a QuickTime `meta` box, by their keys in lower case. Android writes these too. */
export function textsByKey(meta: Buffer): Record<string, string> {
  const keys = findBoxes(meta, 'keys').flatMap((list) => readBoxes(list.subarray(8)));
  const items = findBoxes(meta, 'ilst').flatMap(readBoxes);
  return Object.fromEntries(
    items.flatMap(({ type, body }) => {
      const key = keys[Buffer.from(type, 'latin1').readUInt32BE() - 1];
      const [data] = findBoxes(body, 'data');
      const isText = key && data?.toString('hex', 0, 4) === UTF8_TYPE;
      return isText ? [[key.body.toString().toLowerCase(), data.toString('utf8', 8)]] : [];
    }),
  );
}

/** An iPhone names its lens among the video track's keys, which ffprobe does not show. */
export function lensInMovie(movie: Buffer): string | null {
  const lenses = findBoxes(movie, 'moov', 'trak', 'meta').map(
    (meta) => textsByKey(meta)['com.apple.quicktime.camera.lens_model'],
  );
  return cleanText(lenses.find(Boolean));
}
