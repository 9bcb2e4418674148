import { createRequire } from 'node:module';
import { HearthrollError } from '@hearthroll/contracts';
import { Tinypool } from 'tinypool';
import type * as worker from '../workers/passphrase';

const IDLE_MS = 10_000;

type Tasks = typeof worker;

/** One process, started on demand, so there is never more than one scrypt at a time. */
export function createPassphraseWorker() {
  const pool = new Tinypool({
    filename: createRequire(import.meta.url).resolve('#workers/passphrase'),
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
  const run = <Name extends keyof Tasks>(name: Name, task: Parameters<Tasks[Name]>[0]) =>
    pool.run(task, { name }) as ReturnType<Tasks[Name]>;

  return {
    run,
    /** A password that leans on `names`, such as the person's and the device's, counts as weak. */
    assertStrong: async (password: string, ...names: string[]): Promise<void> => {
      if (await run('isStrong', { password, knownWords: [...names, 'hearthroll'] })) return;
      throw new HearthrollError(
        'WEAK_PASSWORD',
        'That password is easy to guess. A few unrelated words make a strong one.',
      );
    },
    close: () => pool.destroy(),
  };
}
