import { noop } from 'es-toolkit';
import type { Sharp } from 'sharp';
import { encodeFull, encodePictures } from '../media/decode/encode';
import { open } from '../media/decode/open';
import { problemOf } from '../media/decode/problem';
import { fullTarget, PREVIEW, type Target } from '../media/decode/sizes';
import { MEMORY_LIMIT_BYTES } from '../media/job';
import type { Job, Notice, Outcome, Reply } from '../media/job';

const MEMORY_CHECK_MS = 100;

// This process prints into the server's log, and libraries' complaints can quote the file.
Object.assign(console, { log: noop, warn: noop, error: noop });

const notify = (notice: Notice) => process.send?.(notice);

async function make<Product>(
  job: Job,
  target: Target,
  encode: (image: Sharp) => Promise<Product>,
): Promise<Reply<Product>> {
  notify({ started: true });
  const watch = setInterval(() => {
    if (process.memoryUsage.rss() > MEMORY_LIMIT_BYTES) notify({ outOfMemory: true });
  }, MEMORY_CHECK_MS);
  let outcome: Outcome<Product>;
  try {
    const file = await open(job);
    notify({ facts: file.facts });
    outcome = { product: await encode(await file.decode(target)), problem: null };
  } catch (error) {
    outcome = { product: null, problem: problemOf(error) };
  }
  clearInterval(watch);
  return { outcome, memoryBytes: process.memoryUsage.rss() };
}

export const makePictures = (job: Job) => make(job, PREVIEW, encodePictures);
export const makeFull = (job: Job) => make(job, fullTarget(job.maxPixels), encodeFull);
