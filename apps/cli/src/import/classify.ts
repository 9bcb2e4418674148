import type { LocalItem } from '@hearthroll/client';
import { kindOfName } from '@hearthroll/contracts';
import { fileTypeFromBuffer } from 'file-type';
import { type Entry, readStart } from './entry';

const HEAD_BYTES = 4100;
const APPLE_DOUBLE_MAGIC = '00051607';
const UTF16_MARKS = ['fffe', 'feff'];
export const SIDECAR_NAME = /\.(json|xmp)$/i;
/** Bins, indexes and thumbnail caches, as found on cards, disks and network drives. */
export const SYSTEM_FOLDER =
  /^(\.Trash(es|-\d+)?|\$RECYCLE\.BIN|\.thumbnails|@eaDir|\.Spotlight-V100|\.fseventsd|System Volume Information|lost\+found)$/i;
const ADJUSTMENTS_NAME = /\.(aae|dop|pp3)$/i;
/** Camcorders share these endings with source code. */
const AMBIGUOUS_NAME = /\.(mod|mts)$/i;
const NOT_PHOTOS = ['cur', 'dwg', 'icns', 'ico', 'ktx'];

type Verdict = { kind: LocalItem['kind'] | 'sidecar' } | { reason: string };

const isText = (head: Buffer) =>
  UTF16_MARKS.includes(head.toString('hex', 0, 2)) ||
  head.every((byte) => byte >= 0x20 || (byte >= 0x09 && byte <= 0x0d) || byte === 0x1b);

/**
 * Decides whether a file is sent. A doubt goes the way of keeping it: a damaged photo still has
 * a photo's name, and a camera that nobody has heard of makes files that its owner names.
 */
export async function classify(entry: Entry): Promise<Verdict> {
  const { name } = entry;
  if (entry.size === 0 && !SIDECAR_NAME.test(name)) throw new Error('It is empty.');
  const head = await readStart(entry, HEAD_BYTES);
  if (head.toString('hex', 0, 4) === APPLE_DOUBLE_MAGIC) {
    return { reason: 'It holds macOS details of another file, not a photo or video.' };
  }

  // Text comes first, since a note that starts with "BM" or "GIF" would pass for a picture.
  const type = isText(head) ? undefined : await fileTypeFromBuffer(head).catch(() => undefined);
  if (type?.mime.startsWith('video/')) return { kind: 'video' };
  if (type?.mime.startsWith('image/') && !NOT_PHOTOS.includes(type.ext)) return { kind: 'photo' };

  const claimed = name.includes('.') ? kindOfName(name) : undefined;
  if (claimed && !(AMBIGUOUS_NAME.test(name) && isText(head))) {
    return { kind: claimed === 'video' ? 'video' : 'photo' };
  }
  if (SIDECAR_NAME.test(name)) return { kind: 'sidecar' };
  if (ADJUSTMENTS_NAME.test(name)) return { reason: "It holds another program's adjustments." };
  if (type) return { reason: `Its format is ${type.ext.toUpperCase()}, not a photo or video.` };
  if (isText(head)) return { reason: 'It is text, not a photo or video.' };
  if (entry.found === 'named') return { kind: 'photo' };
  return { reason: 'It is not a known kind of photo or video. Name it to import it anyway.' };
}
