import { mapValues, noop } from 'es-toolkit';
import type { Api } from '../http/api';
import type { JobHandlers } from '../jobs/runner';
import type { LauncherLink } from './launcher-link';

type Step = () => Promise<void>;

/**
 * A rollback puts the database back, but neither the disks nor what a phone was told. So a version
 * on trial starts in full, while requests, jobs and whatever writes to the disks wait for it to be
 * kept. At any other start nothing waits.
 */
export function createTrial(launcher?: LauncherLink) {
  const kept = launcher?.kept;
  const putOff: Step[] = [];
  let giveUp: (reason: Error) => void = noop;

  const over = new Promise<void>((resolve, reject) => {
    if (!kept) return resolve();
    giveUp = reject;
    // A step that fails ends the process, as at any start.
    void kept.then(async () => {
      for (const step of putOff) await step();
      resolve();
    });
  });
  over.catch(noop);

  return {
    /** For each step of a start that reaches beyond the database. */
    holdStep: async (step: Step) => (kept ? void putOff.push(step) : step()),
    holdRequests(api: Api): void {
      if (kept) api.addHook('onRequest', () => over);
    },
    holdJobs: (handlers: JobHandlers) =>
      mapValues(
        handlers,
        (handle) => (payload: never) => over.then(() => handle(payload)),
      ) as JobHandlers,
    reportUp: () => launcher?.tell({ type: 'up' }),
    /** Fails whatever still waits, so that the device can close. */
    close: async () => giveUp(new Error('The device closed during its trial')),
  };
}
