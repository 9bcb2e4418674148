import { readDirectory } from '../tiff';
import { findBoxes, readBoxes } from './boxes';
import { cleanText } from './values';

const MAKER_NOTE_DIRECTORY_AT = 14;
const CONTENT_ID_TAG = 0x11;

/** A Live Photo's identifier, from its still. */
export function contentIdInMakerNote(note: Buffer): string | null {
  if (note.toString('latin1', 0, 9) !== 'Apple iOS') return null;
  const entry = readDirectory(note, MAKER_NOTE_DIRECTORY_AT, note[12] === 0x49).get(CONTENT_ID_TAG);
  return entry ? cleanText(note.toString('latin1', entry.value, entry.value + entry.count)) : null;
}

/** An iPhone names its lens among the video track's keys, which ffprobe does not show. */
export function lensInMovie(movie: Buffer): string | null {
  for (const meta of findBoxes(movie, 'moov', 'trak', 'meta')) {
    const keys = findBoxes(meta, 'keys').flatMap((list) => readBoxes(list.subarray(8)));
    const index = keys.findIndex(({ body }) => body.includes('quicktime.camera.lens_model'));
    const item = findBoxes(meta, 'ilst')
      .flatMap(readBoxes)
      .find(({ type }) => Buffer.from(type, 'latin1').readUInt32BE() === index + 1);
    if (item) return cleanText(findBoxes(item.body, 'data')[0]?.toString('utf8', 8));
  }
  return null;
}
