import { chunk, delay, partition, throttle } from 'es-toolkit';
import pLimit from 'p-limit';
import type { KeyValueStore } from '../ports';
import type { Job } from './job';
import { decodeJobs, encodeJobs } from './rows';

const KEY_PREFIX = 'backup/jobs/';
const JOBS_PER_SHARD = 128;
const SHARDS_PER_SLICE = 8;
const SAVE_EVERY_MS = 1000;

interface Shard {
  key: string;
  jobs: Map<string, Job>;
}

/**
 * Saves jobs in many small values. A job stays in the shard that it first went to, so a change
 * rewrites that one shard, and jobs that were queued together share their writes.
 */
export function createShards(storage: KeyValueStore) {
  const keys = new Set<string>();
  const homes = new Map<string, Shard>();
  const withRoom = new Set<Shard>();
  const unsaved = new Set<Shard>();
  const oneAtATime = pLimit(1);

  function open(key: string): Shard {
    const shard = { key, jobs: new Map<string, Job>() };
    keys.add(key);
    withRoom.add(shard);
    return shard;
  }

  function findRoom(): Shard {
    const [shard] = withRoom;
    if (shard) return shard;
    let number = keys.size;
    while (keys.has(KEY_PREFIX + number)) number++;
    return open(KEY_PREFIX + number);
  }

  function place(job: Job, shard: Shard) {
    homes.set(job.localId, shard);
    shard.jobs.set(job.localId, job);
    if (shard.jobs.size >= JOBS_PER_SHARD) withRoom.delete(shard);
  }

  async function write(shards: Shard[]) {
    const [filled, empty] = partition(shards, ({ jobs }) => jobs.size > 0);
    const entries = filled.map(({ key, jobs }) => [key, encodeJobs([...jobs.values()])] as const);
    if (filled.length > 0) await storage.setMany(Object.fromEntries(entries));
    if (empty.length > 0) await storage.removeMany(empty.map(({ key }) => key));
  }

  async function writeUnsaved() {
    for (const [index, slice] of chunk([...unsaved], SHARDS_PER_SLICE).entries()) {
      if (index > 0) await delay(0);
      for (const shard of slice) unsaved.delete(shard);
      try {
        await write(slice);
      } catch (error) {
        for (const shard of slice) unsaved.add(shard);
        throw error;
      }
    }
  }

  function save(): Promise<void> {
    saveSoon.cancel();
    return oneAtATime(writeUnsaved);
  }

  /** A phone too full to save its queue must still back up. The next save makes up for it. */
  const trySave = () => save().catch(() => undefined);
  const saveSoon = throttle(() => void trySave(), SAVE_EVERY_MS, { edges: ['trailing'] });

  return {
    save,
    trySave,

    async load(onJob: (job: Job) => void) {
      const saved = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      for (const slice of chunk(saved, SHARDS_PER_SLICE)) {
        const texts = await storage.getMany(slice).catch(() => null);
        for (const shard of slice.map(open)) {
          for (const job of decodeJobs(texts?.[shard.key] ?? '')) {
            if (homes.has(job.localId)) {
              // It was queued anew at a launch that could not read one of the two shards.
              unsaved.add(shard);
            } else {
              place(job, shard);
              onJob(job);
            }
          }
        }
        await delay(0);
      }
    },

    put(job: Job) {
      const shard = homes.get(job.localId) ?? findRoom();
      place(job, shard);
      unsaved.add(shard);
      saveSoon();
    },

    remove(localId: string) {
      const shard = homes.get(localId);
      if (!shard) return;
      homes.delete(localId);
      shard.jobs.delete(localId);
      withRoom.add(shard);
      unsaved.add(shard);
      saveSoon();
    },
  };
}
