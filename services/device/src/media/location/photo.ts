import { ProblemError } from '../decode/problem';
import { identify } from '../format';
import { findEmbeddedClip } from '../metadata/motion-clip';
import { namesAPlace } from './check';
import { eraseNetworkCountry, eraseUnknownSegments } from './jpeg';
import { planMovie } from './movie';
import { applyPatch } from './patches';
import { pngWithoutLocation } from './png';
import { eraseInTags } from './tags';

async function eraseInClips(bytes: Buffer): Promise<void> {
  const found = findEmbeddedClip(bytes);
  if (!found) return;
  const end = found.offset + found.length;
  const clip = bytes.subarray(found.offset, end);
  const read = async (start: number, length: number) => clip.subarray(start, start + length);
  for (const patch of await planMovie(read, clip.length)) applyPatch(clip, patch);
  // A clip is never looked for in a file's first bytes.
  return eraseInClips(bytes.subarray(end - 4));
}

async function eraseInPlace(bytes: Buffer, isRaw: boolean): Promise<Buffer> {
  await eraseInClips(bytes);
  eraseUnknownSegments(bytes);
  eraseNetworkCountry(bytes);
  return eraseInTags(bytes, { needsNotes: isRaw });
}

/** The same picture data in a file that names no place. It may write over `bytes`. */
export async function photoWithoutLocation(bytes: Buffer, isRaw: boolean): Promise<Buffer> {
  const { mimeType } = await identify(bytes, '');
  // Its tags are packed in a way that the check cannot read.
  if (mimeType === 'image/jxl') throw new ProblemError('UNKNOWN_FORMAT');
  const erased =
    mimeType === 'image/png' ? pngWithoutLocation(bytes) : await eraseInPlace(bytes, isRaw);
  if (await namesAPlace(erased)) throw new ProblemError('UNKNOWN_FORMAT');
  return erased;
}
