import {
  type DiskHealth,
  type DiskNews,
  MIN_FREE_BYTES,
  type ReplaceRequest,
} from '@hearthroll/contracts';
import { compact, noop } from 'es-toolkit';
import { assertOwner } from '../auth/roles';
import type { Caller, Context } from '../context';
import type { DiskCare } from '../disks/care';
import { removeRepairDrafts } from '../disks/survey';
import type { Erasure } from '../family/erasure';
import { nextCheckAt, planCheck } from './check';
import { createDamage } from './damage';
import { findHoldUp } from './hold-up';
import { createMender } from './mender';
import { hastenHeldJobs } from './queries';
import { createHealthRecord } from './record';
import { createReplacer } from './replace';
import { createWatch } from './watch';
import { createWorker } from './worker';

const LOOK_EVERY_MS = 5000;

export type HealthService = ReturnType<typeof createHealthService>;

/** Looks after the two disks: notices what happens to them, and starts what that calls for. */
export function createHealthService(
  context: Context,
  care: DiskCare,
  activity: Erasure['activity'],
) {
  const { db, mirror, catalog, log } = context;
  const { pair } = mirror;
  const closing = new AbortController();
  const listeners: (() => void)[] = [];
  let timer: NodeJS.Timeout | undefined;
  let lastTold = '';
  let wasHeldUp = true;
  let replacements = 0;

  const record = createHealthRecord(context);
  const damage = createDamage(context, activity, announce, closing.signal);
  const mender = createMender(context, damage, closing.signal);
  const worker = createWorker(context, mender, record, announce, closing.signal);
  // Catching up only looks for what is missing, so a disk that was away is then read in full.
  const watch = createWatch(context, care, record, () => planCheck(record));
  const replacer = createReplacer(context, care, watch, record);

  const standing = () => ({
    states: pair.disks.map((disk) => mirror.stateOf(disk)),
    isFull: watch.isFull(),
  });

  function announce(): void {
    if (closing.signal.aborted) return;
    watch.judge();
    lastTold = JSON.stringify(standing());
    for (const listener of listeners) listener();
  }

  async function resumeHeldWork(): Promise<void> {
    worker.tryNow();
    mender.retry();
    await hastenHeldJobs(db);
    for (const accountId of await catalog.accountIds()) void damage.resume(accountId);
  }

  async function act(): Promise<void> {
    if (JSON.stringify(standing()) !== lastTold) announce();
    worker.advance();
    mender.heal();
    await damage.noticeNewSecrets();
    const isHeldUp = (await findHoldUp(mirror)) !== undefined;
    if (wasHeldUp && !isHeldUp) await resumeHeldWork();
    wasHeldUp = isHeldUp;
  }

  let looking = Promise.resolve();
  function keepLooking(): void {
    looking = watch
      .look()
      .then(act)
      .catch((error) => log.fault('The disks could not be looked at', error))
      .finally(() => {
        if (!closing.signal.aborted) timer = setTimeout(keepLooking, LOOK_EVERY_MS);
      });
  }

  async function report(): Promise<DiskHealth> {
    await pair.checkLabels();
    await watch.measureRoom();
    await act();
    const disks = await Promise.all(pair.disks.map((disk, index) => watch.report(disk, index)));
    const spaces = compact(disks.map((disk) => disk.space));
    const { lastCheck } = record.data;
    return {
      disks,
      space:
        spaces.length === 0
          ? null
          : {
              usedBytes: Math.max(...spaces.map((space) => space.usedBytes)),
              freeBytes: Math.max(0, Math.min(...spaces.map((s) => s.freeBytes)) - MIN_FREE_BYTES),
            },
      isFull: watch.isFull(),
      isPreparing: replacements > 0,
      work: worker.work(),
      lastCheck: lastCheck && {
        ...lastCheck,
        endedAt: new Date(lastCheck.endedAtMs).toISOString(),
      },
      nextCheckAt: nextCheckAt(record).toISOString(),
    };
  }

  async function lookNow(caller: Caller): Promise<DiskHealth> {
    assertOwner(caller);
    await watch.look(true);
    worker.tryNow();
    return report();
  }

  return {
    report,
    lookNow,
    work: worker.work,
    listDamaged: damage.list,
    onChange: (listener: () => void) => void listeners.push(listener),

    async newsOf(accountId: string): Promise<DiskNews> {
      return { ...(await damage.summaryOf(accountId)), ...standing() };
    },

    checkNow(caller: Caller): Promise<DiskHealth> {
      assertOwner(caller);
      if (!record.data.check) planCheck(record);
      return lookNow(caller);
    },

    offers(caller: Caller, number: 1 | 2) {
      assertOwner(caller);
      return replacer.survey(number);
    },

    async replace(caller: Caller, number: 1 | 2, request: ReplaceRequest): Promise<DiskHealth> {
      assertOwner(caller);
      replacements++;
      await replacer.replace(number, request).finally(() => replacements--);
      return lookNow(caller);
    },

    async start(): Promise<void> {
      await record.load();
      await Promise.all(pair.working.map(({ folder }) => removeRepairDrafts(folder).catch(noop)));
      if (pair.working.some((disk) => disk.backlog)) planCheck(record);
      mirror.onDoubt(mender.heal);
      pair.onChange(() => {
        worker.interrupt();
        worker.tryNow();
        announce();
      });
      watch.judge();
      keepLooking();
    },

    async close(): Promise<void> {
      closing.abort();
      clearTimeout(timer);
      await Promise.all([looking, worker.settled(), mender.settled()]);
      await damage.settled();
    },
  };
}
