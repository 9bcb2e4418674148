import { MAX_BATCH_SIZE, type KnownFile } from '@hearthroll/contracts';
import { chunk, compact } from 'es-toolkit';
import type { MediaStore } from '../media-store/types';
import { newJob, type Job } from './job';
import type { Queue } from './queue';
import { untilAborted } from './watch';

/** The files that a job takes to be on the device. */
function claimedHashes(job: Job): string[] {
  return job.state === 'done'
    ? compact([job.contentHash, ...job.partHashes])
    : job.stored.map(({ sha256 }) => sha256);
}

function corrected(job: Job, known: Map<string, KnownFile>, nowMs: number): Job {
  const files = claimedHashes(job).map((hash) => known.get(hash));
  if (files.includes(undefined)) return newJob(job, nowMs, job.contentHash);

  const [original] = files;
  if (job.state !== 'done' || !original) return job;
  const assetId = original.state === 'deleted' ? null : original.assetId;
  if (assetId === job.assetId) return job;
  return { ...job, assetId, outcome: assetId === null ? 'deleted' : 'duplicate' };
}

interface RecheckOptions {
  media: MediaStore;
  queue: Queue;
  /** Called before a job is replaced. */
  release: (localId: string) => void;
  signal: AbortSignal;
}

/** Asks the device about everything that was marked done, and queues again whatever it lacks. */
export async function recheck({ media, queue, release, signal }: RecheckOptions): Promise<void> {
  for (const jobs of chunk([...queue.jobs.values()], MAX_BATCH_SIZE)) {
    const hashes = jobs.flatMap(claimedHashes);
    if (hashes.length === 0) continue;
    const files = await untilAborted(signal, () => media.lookUp(hashes));
    const known = new Map(files.map((file) => [file.contentHash, file]));
    const nowMs = Date.now();

    for (const job of jobs) {
      const next = corrected(job, known, nowMs);
      if (next === job || queue.jobs.get(job.localId)?.modifiedMs !== job.modifiedMs) continue;
      release(job.localId);
      queue.put(next);
    }
  }
}
