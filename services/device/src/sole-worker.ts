import pLimit from 'p-limit';
import { type Options, Tinypool } from 'tinypool';
import { withTiedChildren } from './tied-children';

const IDLE_MS = 10_000;

/**
 * One worker, started on demand and let go when idle. Every task settles: Tinypool leaves those in
 * its queue waiting when the worker dies or cannot start, and the device's stop would wait for them.
 */
export function createSoleWorker(options: Options) {
  const pool = new Tinypool({ ...options, minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS });
  const inTurn = pLimit(1);
  let isClosed = false;
  let failure: unknown;
  pool.on('error', (error) => {
    failure = error;
    pool.cancelPendingTasks();
  });

  return {
    run: (name: string, task: unknown): Promise<unknown> =>
      inTurn(() => {
        if (isClosed) throw new Error('The worker is closed');
        failure = undefined;
        return withTiedChildren(() => pool.run(task, { name })).catch((error: unknown) => {
          throw failure ?? error;
        });
      }),
    close: (): Promise<void> => {
      isClosed = true;
      return pool.destroy();
    },
  };
}
