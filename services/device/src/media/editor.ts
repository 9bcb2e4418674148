import type { Edit, Trim } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import { ProblemError } from './decode/problem';
import { formatOf } from './format';
import { type Outcome, type Splice, TIME_LIMIT_MS } from './job';
import { patched } from './location/patches';
import { isIndexed } from './scan-limit';
import { withToolJob } from './tool-job';
import { remux, survey } from './trim/remux';
import type { Consume, MediaReport, MediaSource, Pictures } from './types';
import { createWorkerPool } from './worker-pool';

/** ffmpeg is taken to hang if it copies more slowly than this. */
const SLOWEST_BYTES_PER_MS = 2000;

/** A video whose keyframes are known. It holds no key, so it may be kept. */
export interface Trimmable {
  keyframesMs: number[];
  /** The start must be one of `keyframesMs`. */
  trim<Result>(source: MediaSource, trim: Trim, consume: Consume<Result>): Promise<Result>;
}

export interface Look extends Pick<MediaReport, 'mimeType' | 'width' | 'height'> {
  pictures: Pictures;
}

function productOf<Product>(outcome: Outcome<Product>): Product {
  if (outcome.problem) throw new ProblemError(outcome.problem);
  return outcome.product;
}

async function* spliced(source: MediaSource, { head, ranges }: Splice, signal: AbortSignal) {
  yield head;
  for (const { start, end } of ranges) {
    for await (const piece of source.read(start, end)) {
      signal.throwIfAborted();
      yield piece;
    }
  }
}

async function joined(source: MediaSource, splice: Splice, signal: AbortSignal) {
  if (splice.ranges.length === 0) return splice.head;
  const pieces = [];
  for await (const piece of spliced(source, splice, signal)) pieces.push(piece);
  return Buffer.concat(pieces);
}

/** Makes edited files. What is wrong with a source is thrown as a `ProblemError`. */
export function createMediaEditor() {
  const workers = createWorkerPool(2);
  const closing = new AbortController();
  const fewSurveysAtATime = pLimit(2);
  const deadlineFor = ({ size }: MediaSource) =>
    AbortSignal.any([
      closing.signal,
      AbortSignal.timeout(TIME_LIMIT_MS + Math.round(size / SLOWEST_BYTES_PER_MS)),
    ]);

  async function byIndex(source: MediaSource): Promise<Trimmable | null> {
    const format = await formatOf(source);
    if (!isIndexed(format.mimeType)) return null;
    const keyframesMs = productOf(await workers.run('findKeyframes', source, { format }));
    return (
      keyframesMs && {
        keyframesMs,
        async trim(from, trim, consume) {
          const splice = productOf(await workers.run('planTrim', from, { format, trim }));
          return consume(spliced(from, splice, closing.signal));
        },
      }
    );
  }

  async function byFfmpeg(source: MediaSource): Promise<Trimmable> {
    const surveyed = await fewSurveysAtATime(() =>
      withToolJob(source, deadlineFor(source), survey),
    );
    return {
      keyframesMs: surveyed.starts.map(({ ms }) => ms),
      trim: (from, trim, consume) =>
        withToolJob(from, deadlineFor(from), (job, signal) =>
          remux(job, surveyed, trim, signal, consume),
        ),
    };
  }

  return {
    async editPhoto(source: MediaSource, fileName: string, edit: Edit) {
      const format = await formatOf(source, fileName);
      const made = productOf(await workers.run('makeEdit', source, { format, edit }));
      return { bytes: await joined(source, made, closing.signal), showsTheSame: made.showsTheSame };
    },
    /** Decodes an edited file in the worker that made it, which is running and behind no backup. */
    look: async (source: MediaSource, fileName = ''): Promise<Look> => {
      const format = await formatOf(source, fileName);
      const result = await workers.run('makePictures', source, { format });
      const { type = format, width, height } = result.facts;
      return { mimeType: type.mimeType, width, height, pictures: productOf(result) };
    },
    openVideo: async (source: MediaSource) => (await byIndex(source)) ?? byFfmpeg(source),
    /** The video as it reads without its location. Nothing is copied yet. */
    async hideLocation(source: MediaSource): Promise<MediaSource> {
      const format = await formatOf(source);
      if (!isIndexed(format.mimeType)) throw new ProblemError('UNKNOWN_FORMAT');
      const plan = await workers.run('planLocationRemoval', source, { format });
      return patched(source, productOf(plan));
    },
    readWhole: (source: MediaSource) =>
      spliced(
        source,
        { head: Buffer.alloc(0), ranges: [{ start: 0, end: source.size }] },
        closing.signal,
      ),
    close: (): Promise<void> => {
      closing.abort(new Error('The media editor is closed'));
      return workers.close();
    },
  };
}
