import { sumBy, takeWhile } from 'es-toolkit';
import type { MediaReport } from '../types';
import { readBoxes } from './boxes';

const MAX_CANDIDATES = 16;

/** Samsung's own index follows the clip, in a box that is not the clip's. */
const isClipBox = (type: string) => /^[a-z\d ]{4}$/i.test(type) && !/^(sefd|ftyp)$/.test(type);

/**
 * Finds the MP4 inside a motion photo by its structure. Makers' tags for it differ, and editors
 * leave those tags behind when they drop the clip.
 */
export function findEmbeddedClip(bytes: Buffer): MediaReport['embeddedClip'] {
  // A HEIC's own `ftyp` is at offset 0.
  let offset = 0;
  for (let tried = 0; tried < MAX_CANDIDATES; tried++) {
    offset = bytes.indexOf('ftyp', offset + 8) - 4;
    if (offset < 0) break;
    const [first, ...following] = readBoxes(bytes.subarray(offset));
    const boxes = takeWhile(following, ({ type }) => isClipBox(type));
    if (first && ['moov', 'mdat'].every((needed) => boxes.some(({ type }) => type === needed))) {
      return { offset, length: first.size + sumBy(boxes, ({ size }) => size) };
    }
  }
  return null;
}
