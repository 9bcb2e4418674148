import { test } from './support';
import { startRig } from './support/rig';

/** For a file whose device needs options of its own. */
export const testOnDevice = (...options: Parameters<typeof startRig>) =>
  test.extend<{ rig: Awaited<ReturnType<typeof startRig>> }>({
    rig: [
      // eslint-disable-next-line no-empty-pattern -- Vitest reads what a fixture needs from this.
      async ({}, use) => {
        const rig = await startRig(...options);
        await use(rig);
        await rig.stop();
      },
      { scope: 'file' },
    ],
  });
