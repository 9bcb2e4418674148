import { type DiskWork, hasErrorCode, HOUR_MS } from '@hearthroll/contracts';
import { throttle } from 'es-toolkit';
import type { Context } from '../context';
import { catchUp } from './catch-up';
import { nextCheckAt, planCheck, runCheck } from './check';
import type { Mender } from './mender';
import type { HealthRecord } from './record';
import type { OnProgress } from './sweep';

const PROGRESS_EVERY_MS = 1000;
const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = HOUR_MS;

/**
 * Runs the rebuild or the check, whichever is due. Either may take a day, so neither goes through
 * the job queue, where it would hold one of the few places.
 */
export function createWorker(
  context: Context,
  mender: Mender,
  record: HealthRecord,
  onChange: () => void,
  closing: AbortSignal,
) {
  const { mirror, log, now } = context;
  const { pair } = mirror;
  let work: DiskWork | null = null;
  let running: { controller: AbortController; ended: Promise<void> } | undefined;
  let failures = 0;
  let retryAt = 0;

  function findDue() {
    if (!pair.sound) return undefined;
    const disk = pair.working.find(({ backlog }) => backlog);
    const backlog = disk?.backlog;
    if (disk && backlog) {
      return {
        kind: 'mirrorRebuild',
        run: catchUp.bind(null, context, mender, disk, backlog),
      } as const;
    }
    // A disk that is on its own is spared the strain, unless someone has asked.
    const isDue = pair.working.length === 2 && now() >= nextCheckAt(record).getTime();
    if (!isDue && !record.data.check) return undefined;
    return { kind: 'diskCheck', run: runCheck.bind(null, context, mender, record) } as const;
  }

  async function perform(
    { kind, run }: NonNullable<ReturnType<typeof findDue>>,
    signal: AbortSignal,
  ) {
    const current: DiskWork = (work = { kind, progress: 0, remaining: 0, heldUpBy: null });
    const tellSoon = throttle(onChange, PROGRESS_EVERY_MS);
    const onProgress: OnProgress = (progress) => {
      Object.assign(current, progress);
      tellSoon();
    };
    try {
      tellSoon();
      await run({ signal, onProgress });
      failures = 0;
    } catch (error) {
      if (signal.aborted) return;
      log.fault('Work on the disks stopped, and will be tried again', error, { kind });
      current.heldUpBy = hasErrorCode(error, 'DEVICE_FULL') ? 'room' : 'fault';
      retryAt = performance.now() + Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    } finally {
      tellSoon.cancel();
    }
  }

  /** Begins whatever is due, unless something runs or has only just failed. */
  function advance(): void {
    if (closing.aborted || running) return;
    if (mirror.doubts.isAll) planCheck(record);
    mirror.doubts.isAll = false;
    const due = findDue();
    if (!due) work = null;
    if (!due || performance.now() < retryAt) return;
    const controller = new AbortController();
    const ended = perform(due, controller.signal).finally(() => {
      running = undefined;
      advance();
      onChange();
    });
    running = { controller, ended };
  }

  closing.addEventListener('abort', () => running?.controller.abort());

  return {
    advance,
    work: () => work,
    settled: () => running?.ended,

    tryNow(): void {
      retryAt = 0;
      advance();
    },

    /** For when a disk has gone or come, so that what runs may no longer be what is due. */
    interrupt: () => running?.controller.abort(),
  };
}
