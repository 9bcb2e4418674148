import { tmpdir } from 'node:os';
import path from 'node:path';
import { createCleanup } from '@hearthroll/dev/cleanup';
import { test as base } from 'vitest';
import type { Phone } from './phone';
import { startRig, type Rig } from './rig';

export { expect } from 'vitest';
export type { Phone } from './phone';

interface Fixtures {
  /** One device and one browser for the whole file. */
  rig: Rig;
  /** Opens phones, which close with the test. */
  newPhone: Rig['newPhone'];
  /** A phone with the default options and a fresh account. */
  phone: Phone;
}

export const test = base.extend<Fixtures>({
  rig: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads what a fixture needs from this.
    async ({}, use) => {
      const rig = await startRig();
      await use(rig);
      await rig.stop();
    },
    { scope: 'file' },
  ],

  async newPhone({ rig, task }, use) {
    const cleanup = createCleanup();
    await use(async (options) => {
      const phone = await rig.newPhone(options);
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
