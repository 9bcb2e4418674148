import { tmpdir } from 'node:os';
import path from 'node:path';
import { createCleanup } from '@hearthroll/dev/cleanup';
import { test as base } from 'vitest';
import type { Phone } from './phone';
import { startRig, type Rig } from './rig';

export { expect } from 'vitest';
export type { Phone } from './phone';

interface Fixtures {
  shared: { rig: Rig };
  /** One device and one browser. */
  rig: Rig;
  /** Opens phones, which close with the test. */
  newPhone: Rig['newPhone'];
  /** A phone with the default options and a fresh account. */
  phone: Phone;
}

/** For tests that share a device with these options: those of a file, or of one of Vitest's workers. */
export const testOnDevice = (
  options?: Parameters<typeof startRig>[0],
  scope: 'file' | 'worker' = 'file',
) =>
  base.extend<Fixtures>({
    shared: [
      // eslint-disable-next-line no-empty-pattern -- Vitest reads what a fixture needs from this.
      async ({}, use) => {
        const shared = { rig: await startRig(options) };
        await use(shared);
        await shared.rig.stop();
      },
      { scope },
    ],

    // A first try leaves its owner, its failed disks or its frozen browser behind.
    async rig({ shared, task }, use) {
      if (task.result?.retryCount) {
        await shared.rig.stop();
        shared.rig = await startRig(options);
      }
      await use(shared.rig);
    },

    async newPhone({ rig, task }, use) {
      const cleanup = createCleanup();
      await use(async (phoneOptions) => {
        const phone = await rig.newPhone(phoneOptions);
        cleanup.add(() => phone.close());
        cleanup.add(async () => {
          if (task.result?.state !== 'fail') return;
          const file = path.join(tmpdir(), 'hearthroll-failures', `${task.id}-${Date.now()}.png`);
          await phone.screenshot(file);
          console.error(`The phone's screen when the test failed: ${file}`);
        });
        return phone;
      });
      await cleanup.run();
    },

    phone: async ({ newPhone }, use) => use(await newPhone()),
  });

export const test = testOnDevice();
