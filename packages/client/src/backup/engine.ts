import { isEqual, throttle } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { LocalItem } from '../ports';
import { Chore } from './chore';
import { canList, networkPauseOf, refusalOf } from './conditions';
import { interrupted } from './faults';
import { newJob } from './job';
import { createPreferences, scopeOf } from './preferences';
import { createQueue } from './queue';
import { recheck } from './recheck';
import { scan } from './scan';
import { statusOf } from './status';
import type {
  BackupEngine,
  BackupOptions,
  BackupStatus,
  ManualQueue,
  NetworkKind,
  SourceAccess,
} from './types';
import { createUploader } from './uploader';
import { untilAborted } from './watch';

const PUBLISH_EVERY_MS = 250;
/** Timers stand still while a phone sleeps, so a long wait is checked against the clock. */
const LONGEST_TIMER_MS = 60_000;

export function createBackupEngine(options: BackupOptions): BackupEngine & ManualQueue {
  const { media, source, storage } = options;
  let network: NetworkKind = options.intent === 'import' ? 'wifi' : 'none';
  let access: SourceAccess = { level: 'full', keepsLocation: true };
  let epoch: string | null = null;
  let lacksWayHome = false;
  let isLoaded = false;
  let isStarted = false;
  /** For each `run` that is waiting, the way to end it. */
  const runs = new Set<() => void>();

  const publishSoon = throttle(publish, PUBLISH_EVERY_MS, { edges: ['trailing'] });
  const preferences = createPreferences(storage, options.startsOff);
  const queue = createQueue(storage, publishSoon);
  const uploader = createUploader(options, queue, { onProgress: publishSoon, onOpening: advance });
  const scanning = new Chore(scanSource, advance);
  const rechecking = new Chore(recheckDone, advance);
  const events = createNanoEvents<{ jobsChanged(localIds: string[]): void }>();
  const oneLoadAtATime = pLimit(1);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const release = (localId: string) => uploader.release(localId);
  const owesRecheck = () => epoch !== null && epoch !== preferences.get().checkedEpoch;
  const status = createStore(readStatus);

  /** Unreadable settings may say "off", so a load that fails is tried again, never skipped. */
  function load() {
    return oneLoadAtATime(async () => {
      if (isLoaded) return;
      await preferences.load();
      publish();
      await queue.load();
      isLoaded = true;
      advance();
      publish();
    });
  }

  async function scanSource(signal: AbortSignal) {
    await untilAborted(signal, load);
    if (!source || !canList(access)) return;
    const scope = scopeOf(preferences.get().settings);
    const seesEverything = () => access.level === 'full';
    await scan({ source, queue, scope, seesEverything, release, onPage: advance, signal });
    if (!preferences.get().scopeChanged) return;
    await queue.save();
    await preferences.update(({ settings }) => ({
      scopeChanged: !isEqual(scope, scopeOf(settings)),
    }));
  }

  async function recheckDone(signal: AbortSignal) {
    if (!owesRecheck()) return;
    const checkedEpoch = epoch;
    await recheck({ media, queue, release, signal });
    await queue.save();
    await preferences.update(() => ({ checkedEpoch }));
  }

  /** Makes what is running match what is wanted and allowed. Every change ends here. */
  function advance() {
    const { settings, scopeChanged } = preferences.get();
    const isWanted = isStarted || runs.size > 0;
    const mayCall =
      isWanted && isLoaded && !refusalOf(settings, access) && !networkPauseOf(settings, network);

    clearTimeout(retryTimer);
    scanning.advance(isWanted);
    rechecking.advance(mayCall);
    if (mayCall && !scopeChanged) {
      uploader.fillSlots();
      const waitMs = queue.line.nextRetryAtMs() - Date.now();
      if (waitMs < Infinity) retryTimer = setTimeout(advance, Math.min(waitMs, LONGEST_TIMER_MS));
    } else {
      uploader.haltAll();
    }
    publishSoon();
    if (!scanning.isRunning && !rechecking.isRunning && !uploader.isBusy()) endRuns();
  }

  function endRuns() {
    for (const end of runs) end();
  }

  /** Something has changed that may have ended a pause, so it is worth trying at once. */
  function tryNow() {
    uploader.skipWaits();
    for (const chore of [scanning, rechecking]) if (chore.fault) chore.request();
    advance();
  }

  async function settle() {
    await queue.trySave();
    publish();
  }

  function readStatus(): BackupStatus {
    const { settings } = preferences.get();
    const conditions = { settings, access, network, lacksWayHome, owesRecheck: owesRecheck() };
    return statusOf({ ...conditions, queue, uploader, scanning, rechecking });
  }

  function publish() {
    publishSoon.cancel();
    const localIds = queue.takeChangedIds();
    if (localIds.length > 0) events.emit('jobsChanged', localIds);
    status.setState(readStatus(), true);
  }

  /** What was counted under another scope or access says nothing about this one. */
  function startOver() {
    scanning.interrupt();
    scanning.hasEnded = false;
    scanning.request();
  }

  async function replaceJobs(localIds: string[], items: LocalItem[]) {
    await load();
    for (const localId of localIds) {
      release(localId);
      queue.remove(localId);
    }
    const queuedAtMs = Date.now();
    for (const item of items) queue.put(newJob(item, queuedAtMs));
    tryNow();
    await settle();
  }

  // The library shows saved jobs before any run. The first scan reports a failure here.
  const firstLoad = load().catch(() => undefined);

  return {
    status,
    jobs: () => queue.jobs,
    onJobsChanged: (listener) => events.on('jobsChanged', listener),
    add: (items) =>
      replaceJobs(
        items.map(({ localId }) => localId),
        items,
      ),
    remove: (localIds) => replaceJobs(localIds, []),

    forget(localIds) {
      // A scan under way may have listed them before they left, and would queue them as new.
      scanning.interrupt();
      return replaceJobs(localIds, []);
    },

    sendAgain(localIds) {
      const queuedAtMs = Date.now();
      for (const job of localIds.map((localId) => queue.jobs.get(localId))) {
        if (job?.state === 'done') queue.put(newJob(job, queuedAtMs, job.contentHash));
      }
      advance();
    },

    async run(signal) {
      if (signal?.aborted) return;
      await new Promise<void>((resolve) => {
        const end = () => {
          signal?.removeEventListener('abort', end);
          runs.delete(end);
          advance();
          resolve();
        };
        signal?.addEventListener('abort', end);
        runs.add(end);
        // A scan that still waits for the queue to load will see everything that a second would.
        if (isLoaded || !scanning.isRunning) scanning.request();
        tryNow();
      });
      await settle();
    },

    start() {
      isStarted = true;
      scanning.request();
      tryNow();
    },

    async stop() {
      isStarted = false;
      endRuns();
      advance();
      await firstLoad;
      await settle();
    },

    setNetwork(next) {
      if (next !== network) uploader.forgetChunkLimit();
      network = next;
      tryNow();
      publish();
    },

    setRoute({ way, isHomeOnly, isLocked }) {
      lacksWayHome = way === 'none' && isHomeOnly;
      uploader.forgetChunkLimit();
      if (way !== 'none' && !isLocked) tryNow();
      publish();
    },

    setAccess(next) {
      if (isEqual(next, access)) return;
      if (next.level !== access.level) startOver();
      access = next;
      tryNow();
      publish();
    },

    setEpoch(next) {
      if (next === epoch) return;
      epoch = next;
      rechecking.interrupt();
      rechecking.request();
      advance();
      publish();
    },

    async updateSettings(change) {
      await preferences.update((current) => {
        const settings = { ...current.settings, ...change };
        const sameScope = isEqual(scopeOf(settings), scopeOf(current.settings));
        return { settings, scopeChanged: current.scopeChanged || !sameScope };
      });
      if (preferences.get().scopeChanged) startOver();
      tryNow();
      publish();
    },

    retry(localId) {
      const jobs = localId === undefined ? queue.tally.withFaults() : [queue.jobs.get(localId)];
      for (const job of jobs) {
        if (!job?.fault) continue;
        queue.put({ ...interrupted(job), attempts: 0, fault: null, retryAtMs: null });
      }
      tryNow();
      publish();
    },
  };
}
