import { createRequire } from 'node:module';
import { HearthrollError } from '@hearthroll/contracts';
import { createSoleWorker } from '../sole-worker';
import type * as worker from '../workers/passphrase';

type Tasks = typeof worker;

/** One process, started on demand, so there is never more than one scrypt at a time. */
export function createPassphraseWorker() {
  const pool = createSoleWorker({
    filename: createRequire(import.meta.url).resolve('#workers/passphrase'),
    runtime: 'child_process',
  });
  const run = <Name extends keyof Tasks>(name: Name, task: Parameters<Tasks[Name]>[0]) =>
    pool.run(name, task) as ReturnType<Tasks[Name]>;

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
    close: pool.close,
  };
}
