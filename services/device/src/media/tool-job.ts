import { formatOf } from './format';
import type { Job } from './job';
import { withRangeUrl } from './range-server';
import type { MediaSource } from './types';

/**
 * Lets the serving process run ffmpeg on a file, for work too long for a worker. ffmpeg takes a
 * failed read for the file's end, so the signal that `use` gets also aborts with that error.
 */
export async function withToolJob<Result>(
  source: MediaSource,
  signal: AbortSignal,
  use: (job: Job, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const format = await formatOf(source);
  const reading = new AbortController();
  return withRangeUrl(
    source,
    (error) => reading.abort(error),
    (url) => use({ url, size: source.size, format }, AbortSignal.any([signal, reading.signal])),
  );
}
