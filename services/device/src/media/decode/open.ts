import { MAX_PICTURE_BYTES } from '@hearthroll/contracts';
import { identify } from '../format';
import type { Job } from '../job';
import type { OpenFile } from './open-file';
import { openPicture } from './picture';
import { ProblemError } from './problem';
import { openRaw } from './raw';
import { readStart } from './read-range';
import { openVideo } from './video';

/** How much of a picture too large to decode is searched for its metadata. */
const METADATA_BYTES = 4 * 1024 * 1024;

export async function open(job: Job): Promise<OpenFile> {
  const { decoder } = job.format;
  const fits = job.size <= MAX_PICTURE_BYTES;
  if (decoder === 'frame' && !fits) throw new ProblemError('TOO_LARGE');
  if (decoder === 'video' || decoder === 'frame') return openVideo(job);

  const bytes = await readStart(job, fits ? job.size : METADATA_BYTES);
  // The directory that tells a RAW file from a plain TIFF can be at the file's end.
  const whole = await identify(bytes, '');
  const type = whole.kind === 'raw' ? whole : job.format;
  const { facts, decode } = await (type.kind === 'raw' ? openRaw(bytes) : openPicture(bytes));
  return {
    facts: { ...facts, type },
    decode: fits ? decode : () => Promise.reject(new ProblemError('TOO_LARGE')),
  };
}
