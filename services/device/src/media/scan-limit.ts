import { ProblemError } from './decode/problem';
import type { MediaSource, MediaType } from './types';

/** Far more than a header, an index or the way to a first frame. */
const MAX_SCAN_BYTES = 64 * 1024 * 1024;

/** These are read by their index and never searched, and a fragmented one takes long reads. */
export const isIndexed = (mimeType: string) => /^video\/(mp4|quicktime|3gpp2?)$/.test(mimeType);

/** In a broken video, ffmpeg would search for a frame right to the end, however far that is. */
export function withScanLimit(source: MediaSource, { kind, mimeType }: MediaType): MediaSource {
  if (kind !== 'video' || isIndexed(mimeType)) return source;
  return {
    size: source.size,
    async *read(start, end) {
      yield* source.read(start, Math.min(end, start + MAX_SCAN_BYTES));
      if (end - start > MAX_SCAN_BYTES) throw new ProblemError('DAMAGED');
    },
  };
}
