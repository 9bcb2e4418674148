import { invariant, noop } from 'es-toolkit';
import type { Sharp } from 'sharp';
import { lowerOwnPriority } from '../low-priority';
import { encodeFull, encodePictures } from '../media/decode/encode';
import { open } from '../media/decode/open';
import { problemOf } from '../media/decode/problem';
import { readRange } from '../media/decode/read-range';
import { fullTarget, PREVIEW, type Target } from '../media/decode/sizes';
import { type Job, notify, type Outcome, type Reply } from '../media/job';
import { planMovie } from '../media/location/movie';
import { readMovieIndex } from '../media/metadata/video-tags';
import { cutMovie, startsIn } from '../media/trim/cut-movie';
import { readMovie } from '../media/trim/read-movie';
import { writeMovie } from '../media/trim/write-movie';

const MEMORY_CHECK_MS = 50;

// This process prints into the server's log, and libraries' complaints can quote the file.
Object.assign(console, { log: noop, warn: noop, error: noop });

async function make<Product>(work: () => Promise<Product>): Promise<Reply<Product>> {
  notify({ started: true });
  const watch = setInterval(
    () => notify({ memoryBytes: process.memoryUsage.rss() }),
    MEMORY_CHECK_MS,
  );
  let outcome: Outcome<Product>;
  try {
    outcome = { product: await work(), problem: null };
  } catch (error) {
    outcome = { product: null, problem: problemOf(error) };
  }
  clearInterval(watch);
  return { outcome, memoryBytes: process.memoryUsage.rss() };
}

async function decode(job: Job, target: Target): Promise<Sharp> {
  const file = await open(job);
  notify({ facts: file.facts });
  return file.decode(target);
}

export async function makePictures(job: Job) {
  if (job.isBackground) await lowerOwnPriority();
  return make(() => decode(job, PREVIEW).then(encodePictures));
}

export const makeFull = (job: Job) =>
  make(() => decode(job, fullTarget(job.maxPixels)).then(encodeFull));

// These two bring zod with them, which a worker that only takes files in has no use for.
export const makeFilmstrip = (job: Job) =>
  make(async () => (await import('../media/decode/filmstrip')).renderFilmstrip(job));
export const makeEdit = (job: Job) =>
  make(async () => (await import('../media/edit/render')).renderEdit(job, job.edit ?? {}));

export const findKeyframes = (job: Job) =>
  make(async () => {
    const movie = readMovie(await readMovieIndex(job));
    return movie && startsIn(movie).map(({ ms }) => ms);
  });

export const planTrim = (job: Job) =>
  make(async () => {
    const movie = readMovie(await readMovieIndex(job));
    invariant(movie && job.trim, 'Only a movie with an index is trimmed here');
    return writeMovie(movie, cutMovie(movie, job.trim), job.size);
  });

export const planLocationRemoval = (job: Job) =>
  make(() => planMovie((start, length) => readRange(job, start, length), job.size));
