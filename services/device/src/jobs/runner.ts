import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { mapValues, noop } from 'es-toolkit';
import { Logger, run, runMigrations } from 'graphile-worker';
import type { Pool } from 'pg';
import { type Log, withoutPlaintext } from '../log';
import type { Jobs } from './queue';

/** Every night, or at the next start of a device that was off then. */
const CRONTAB = '17 3 * * * tidy ?fill=1d&jobKey=tidy';
const RESTART_AFTER_MS = 2000;
/** Batched, a job that cannot be ticked off ends the runner. Otherwise it would end the process. */
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
/** This is the database's only runner, so a job that is locked when it starts was cut off. */
const UNLOCK_JOBS = `
  select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
  from graphile_worker.jobs where locked_by is not null`;

export type JobHandlers = { [Kind in keyof Jobs]: (payload: Jobs[Kind]) => Promise<void> };

/** Works through the queue until it is stopped, also across a restart of PostgreSQL. */
export async function startJobs(
  pgPool: Pool,
  log: Log,
  concurrency: number,
  handlers: JobHandlers,
  crontab = CRONTAB,
) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const stopped = once(signal, 'abort');
  const report: Log['fault'] = (...fault) => (signal.aborted ? undefined : log.fault(...fault));

  const taskList = mapValues(
    handlers,
    (handle, job) => (payload: unknown) =>
      handle(payload as never).catch((error: unknown) => {
        report('A job failed and will be tried again', error, { job });
        // The queue keeps this message in the database.
        throw new Error(withoutPlaintext(error).code);
      }),
  );
  const options = { pgPool, logger: new Logger(() => noop), noHandleSignals: true };

  async function runUntilItEnds(): Promise<void> {
    await pgPool.query(UNLOCK_JOBS);
    const runner = await run({
      ...options,
      concurrency,
      taskList,
      crontab,
      preset: PRESET,
    });
    await Promise.race([runner.promise, stopped]);
    if (!signal.aborted) throw new Error('The runner ended by itself');
    await runner.stop();
  }

  async function keepRunning(): Promise<void> {
    while (!signal.aborted) {
      await runUntilItEnds().catch((error) => report('The job queue will start again', error));
      await sleep(RESTART_AFTER_MS, null, { signal }).catch(noop);
    }
  }

  await runMigrations(options);
  const running = keepRunning();
  return {
    stop(): Promise<void> {
      stopping.abort();
      return running;
    },
  };
}
