import { setTimeout as sleep } from 'node:timers/promises';
import type { DeviceTask } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Erasure } from '../family/erasure';
import type { Places } from '../places/service';
import { addChanges, addSighting, countWaiting } from './backlog';
import { BATCH_SIZE, indexBatch } from './batch';
import type { Dictionary } from './dictionary';
import { Progress } from './progress';
import { findSightings } from './queries';
import type { SearchIndex } from './types';

/** Changes gather until they pause, so that indexing does not slow a job of many batches. */
const GATHER_MS = 500;
const MAX_GATHER_MS = 5000;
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
  const due = new Map<string, { timer: NodeJS.Timeout; sinceMs: number }>();
  const passes = new Map<string, Promise<void>>();
  const progresses = new Map<string, Progress>();
  const listeners: ((accountId: string) => void)[] = [];
  const oneSightingAtATime = pLimit(1);
  let isClosed = false;

  function schedule(accountId: string, delayMs = GATHER_MS): void {
    if (isClosed) return;
    const waiting = due.get(accountId);
    if (!waiting) {
      const timer = setTimeout(() => void runNow(accountId), delayMs);
      due.set(accountId, { timer, sinceMs: performance.now() });
    } else if (performance.now() - waiting.sinceMs < MAX_GATHER_MS) {
      waiting.timer.refresh();
    }
  }

  /** Resolves to whether there may be more. */
  async function step(accountId: string, progress: Progress): Promise<boolean> {
    clearTimeout(due.get(accountId)?.timer);
    due.delete(accountId);
    const key = vault.keyOf(accountId);
    if (!key || isClosed) return false;
    await addChanges(db, accountId, await catalog.markOf(accountId));
    const count = await indexBatch(db, { places, dictionary }, { accountId, key });
    if (count === 0) return false;
    dictionary.forgetCounts(accountId);
    progress.finished += count;
    for (const listener of listeners) listener(accountId);
    return count === BATCH_SIZE;
  }

  async function pass(accountId: string): Promise<void> {
    const progress = new Progress();
    progresses.set(accountId, progress);
    try {
      while (await activity.track(accountId, step(accountId, progress)));
    } catch (error) {
      if (!isClosed) log.fault('Indexing failed and will be tried again', error, { accountId });
      schedule(accountId, RETRY_MS);
    }
    progresses.delete(accountId);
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
      if ((progresses.get(accountId)?.finished ?? 0) >= BATCH_SIZE) return;
      await Promise.race([runNow(accountId), sleep(PATIENCE_MS, undefined, { ref: false })]);
    },

    tasksOf: async ({ accountId }: { accountId: string }): Promise<DeviceTask[]> => {
      const soFar = progresses.get(accountId) ?? new Progress();
      const remaining = await soFar.remaining(() => countWaiting(db, accountId, catalog.epoch));
      if (remaining === 0) return [];
      const { finished } = soFar;
      const progress = Math.floor((100 * finished) / (finished + remaining));
      return [{ id: 'index', kind: 'index', state: 'running', progress, remaining }];
    },
    onTasksChange: (listener: (accountId: string) => void) => void listeners.push(listener),

    close: async (): Promise<void> => {
      isClosed = true;
      for (const { timer } of due.values()) clearTimeout(timer);
      await Promise.all(passes.values());
    },
  };
}
