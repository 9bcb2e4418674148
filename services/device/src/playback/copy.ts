import { randomBytes } from 'node:crypto';
import type { Context } from '../context';
import { paths } from '../disks/paths';
import { type FileAccess, openFile } from '../files/stored-file';
import { writeFile } from '../files/write-file';
import type { MediaSource } from '../media';
import { inputOptions, probe } from '../media/decode/ffmpeg';
import { ProblemError } from '../media/decode/problem';
import { streamTool } from '../media/decode/tool';
import { withToolJob } from '../media/tool-job';
import { PAYLOAD_SALT_BYTES } from '../vault/file-key';
import { defragment } from './defragment';
import { outputOptions, playEverywhere, type Tracks, tracksOf } from './recipe';
import type { Copy } from './tables';

/** For two seconds of video, on a slow board that is busy with other things. */
const STALLED_MS = 5 * 60_000;

/** Throws a `ProblemError` for a file in which there is no video to play. */
export async function examine(context: Context, original: FileAccess, closing: AbortSignal) {
  const { streams, isMovie, seconds } = await withToolJob(
    openFile(context, original),
    closing,
    (job, signal) => probe(job).finally(() => signal.throwIfAborted()),
  );
  const tracks = tracksOf(streams);
  if (!tracks) throw new ProblemError('UNKNOWN_FORMAT');
  return { tracks, seconds, playsAsItIs: isMovie && playEverywhere(tracks) };
}

/** Its key derives from the original's, so whoever may read that can have it made, and read it. */
export function makeCopy(
  context: Context,
  original: FileAccess,
  tracks: Tracks,
  stop: AbortSignal,
) {
  const salt = randomBytes(PAYLOAD_SALT_BYTES);
  const beginFile = () => ({ header: Buffer.alloc(0), fileKey: original.key.withSalt(salt) });
  const stalled = new AbortController();
  const patience = setTimeout(() => stalled.abort(new ProblemError('TOO_SLOW')), STALLED_MS);
  let movie: ReturnType<typeof defragment> | undefined;
  let headBytes = 0;

  async function* contents(fragments: AsyncIterable<Buffer>) {
    movie = defragment(fragments);
    for await (const piece of movie.media) {
      patience.refresh();
      yield piece;
    }
    const head = movie.head();
    if (!head) throw new ProblemError('DAMAGED');
    headBytes = head.length;
    yield head;
  }

  const made = withToolJob(
    openFile(context, original),
    AbortSignal.any([stop, stalled.signal]),
    async (job, signal): Promise<Copy> => {
      const input = ['-nostdin', '-filter_threads', '1', ...inputOptions(job)];
      const fragments = streamTool('ffmpeg', [...input, ...outputOptions(tracks)], signal);
      const path = paths.playback(original.accountId, original.fileId);
      const { size } = await writeFile(context.mirror, { beginFile }, path, contents(fragments));
      return { salt: salt.toString('base64'), byteSize: size, headBytes };
    },
  );
  return { made: made.finally(() => clearTimeout(patience)), seconds: () => movie?.seconds() ?? 0 };
}

export function openCopy(context: Context, original: FileAccess, copy: Copy): MediaSource {
  const { byteSize: size, headBytes } = copy;
  const stored = openFile(context, {
    ...original,
    size,
    key: original.key.withSalt(Buffer.from(copy.salt, 'base64')),
    path: paths.playback(original.accountId, original.fileId),
  });
  const headAt = size - headBytes;
  return {
    size,
    async *read(start, end) {
      yield* stored.read(headAt + start, headAt + Math.min(end, headBytes));
      yield* stored.read(Math.max(start - headBytes, 0), end - headBytes);
    },
  };
}
