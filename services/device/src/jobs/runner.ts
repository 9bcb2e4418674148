import { mapValues } from 'es-toolkit';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import { type Log, withoutPlaintext } from '../log';
import type { Jobs } from './queue';

/** Every night, or at the next start of a device that was off then. */
const CRONTAB = '17 3 * * * tidy ?fill=1d&jobKey=tidy';

type Handlers = { [Kind in keyof Jobs]: (payload: Jobs[Kind]) => Promise<void> };

export async function startJobs(
  pgPool: Pool,
  log: Log,
  concurrency: number,
  handlers: Handlers,
): Promise<Runner> {
  const taskList = mapValues(
    handlers,
    (handle, job) => (payload: unknown) =>
      handle(payload as never).catch((error: unknown) => {
        log.fault('A job failed and will be tried again', error, { job });
        // The queue keeps this message in the database.
        throw new Error(withoutPlaintext(error).code);
      }),
  );
  const runner = await run({
    pgPool,
    concurrency,
    taskList,
    crontab: CRONTAB,
    noHandleSignals: true,
    logger: new Logger(() => () => {}),
  });
  return runner;
}
