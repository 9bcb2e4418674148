import type { KeyValueStore } from '../ports';
import type { Job } from './job';
import { createLine } from './line';
import { createShards } from './shards';
import { createTally } from './tally';

export type Queue = ReturnType<typeof createQueue>;

/** Every job, with the three things that must follow each change: storage, totals and turns. */
export function createQueue(storage: KeyValueStore, onChange: () => void) {
  const jobs = new Map<string, Job>();
  const shards = createShards(storage);
  const tally = createTally();
  const line = createLine((job) => jobs.get(job.localId) === job);
  const changedIds = new Set<string>();

  return {
    jobs: jobs as ReadonlyMap<string, Job>,
    tally,
    line,
    save: shards.save,
    trySave: shards.trySave,

    load: () =>
      shards.load((job) => {
        jobs.set(job.localId, job);
        tally.restore(job);
        line.add(job);
        changedIds.add(job.localId);
        onChange();
      }),

    put(job: Job) {
      const before = jobs.get(job.localId);
      jobs.set(job.localId, job);
      shards.put(job);
      tally.replace(before, job);
      line.add(job);
      const onlyAdvanced =
        before?.state === 'sending' &&
        job.state === 'sending' &&
        before.contentHash === job.contentHash;
      if (!onlyAdvanced) changedIds.add(job.localId);
      onChange();
    },

    remove(localId: string) {
      tally.replace(jobs.get(localId), undefined);
      jobs.delete(localId);
      shards.remove(localId);
      changedIds.add(localId);
      onChange();
    },

    takeChangedIds(): string[] {
      const localIds = [...changedIds];
      changedIds.clear();
      return localIds;
    },
  };
}
