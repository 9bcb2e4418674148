import { setTimeout as sleep } from 'node:timers/promises';
import type { DeviceTask } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Erasure } from '../family/erasure';
import type { Places } from '../places/service';
import { addChanges, addSighting, countWaiting } from './backlog';
import { BATCH_SIZE, indexBatch } from './batch';
import type { Dictionary } from './dictionary';
import { findSightings } from './queries';
import type { SearchIndex } from './types';

/** Changes gather for this long, so that an import is indexed in batches. */
const GATHER_MS = 500;
const RETRY_MS = 10_000;
/** A search waits this long at most for the latest changes to be indexed. */
const PATIENCE_MS = 1000;

export type Indexer = ReturnType<typeof createIndexer>;

export interface IndexerParts {
  activity: Erasure['activity'];
  places: Places;
}

/** Keeps each unlocked account's index in step with its library, outside every request. */
export function createIndexer(
  context: Context,
  dictionary: Dictionary,
  { activity, places }: IndexerParts,
) {
  const { db, catalog, vault, log } = context;
  /** By account: a pass that is due, and one that is under way with how much it has indexed. */
  const due = new Map<string, NodeJS.Timeout>();
  const passes = new Map<string, Promise<void>>();
  const finishedCounts = new Map<string, number>();
  const listeners: ((accountId: string) => void)[] = [];
  const oneSightingAtATime = pLimit(1);
  let isClosed = false;

  function schedule(accountId: string, delayMs = GATHER_MS): void {
    if (isClosed || due.has(accountId)) return;
    due.set(
      accountId,
      setTimeout(() => void runNow(accountId), delayMs),
    );
  }

  /** Resolves to whether there may be more. */
  async function step(accountId: string): Promise<boolean> {
    clearTimeout(due.get(accountId));
    due.delete(accountId);
    const key = vault.keyOf(accountId);
    if (!key || isClosed) return false;
    await addChanges(db, accountId, await catalog.markOf(accountId));
    const count = await indexBatch(db, { places, dictionary }, { accountId, key });
    if (count === 0) return false;
    dictionary.forgetCounts(accountId);
    finishedCounts.set(accountId, (finishedCounts.get(accountId) ?? 0) + count);
    for (const listener of listeners) listener(accountId);
    return count === BATCH_SIZE;
  }

  async function pass(accountId: string): Promise<void> {
    try {
      while (await activity.track(accountId, step(accountId)));
    } catch (error) {
      if (!isClosed) log.fault('Indexing failed and will be tried again', error, { accountId });
      schedule(accountId, RETRY_MS);
    }
    finishedCounts.delete(accountId);
  }

  /** After the pass that is under way, runs the one that is due, if that still is. */
  function runNow(accountId: string): Promise<void> {
    const earlier = passes.get(accountId) ?? Promise.resolve();
    const next = earlier.then(() => (due.has(accountId) ? pass(accountId) : undefined));
    passes.set(accountId, next);
    return next;
  }

  catalog.onChange(schedule);
  vault.onUnlock(schedule);

  const describe: SearchIndex['describe'] = ({ accountId, key }, { versionId }, sighting) =>
    oneSightingAtATime(async () => {
      const [row] = await findSightings(db, accountId, [versionId]);
      const earlier = row && key.open('search_sightings', row);
      const { labels = earlier?.labels, text = earlier?.text } = sighting;
      const sealed = key.seal('search_sightings', versionId, { labels, text });
      await addSighting(db, accountId, versionId, sealed);
      schedule(accountId);
    });

  return {
    describe,

    /** So that a search straight after a change shows it. A long backlog is not waited for. */
    async catchUp(accountId: string): Promise<void> {
      if ((finishedCounts.get(accountId) ?? 0) >= BATCH_SIZE) return;
      await Promise.race([runNow(accountId), sleep(PATIENCE_MS, undefined, { ref: false })]);
    },

    tasksOf: async ({ accountId }: { accountId: string }): Promise<DeviceTask[]> => {
      const { epoch } = await catalog.markOf(accountId);
      const remaining = await countWaiting(db, accountId, epoch);
      if (remaining === 0) return [];
      const finished = finishedCounts.get(accountId) ?? 0;
      const progress = Math.floor((100 * finished) / (finished + remaining));
      return [{ id: 'index', kind: 'index', state: 'running', progress, remaining }];
    },
    onTasksChange: (listener: (accountId: string) => void) => void listeners.push(listener),

    close: async (): Promise<void> => {
      isClosed = true;
      for (const timer of due.values()) clearTimeout(timer);
      await Promise.all(passes.values());
    },
  };
}
