import { createNodeTransport } from '@hearthroll/cli';
import { createCleanup } from '@hearthroll/dev/cleanup';
import { ensureEmulators } from '@hearthroll/dev/firebase/emulators';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { inviteMember, signUp } from './accounts';
import { launchChromium } from './chromium';
import { openPhone, type PhoneOptions } from './phone';
import { ensurePreviewBuild } from './preview-build';

export type Rig = Awaited<ReturnType<typeof startRig>>;

/** The real device, Firebase's emulators, the app's build and Chromium. It needs no Vitest. */
export async function startRig() {
  const cleanup = createCleanup();
  try {
    const emulators = await ensureEmulators();
    cleanup.add(() => emulators.stop());
    const build = await ensurePreviewBuild();
    cleanup.add(build.remove);
    const device = await startTestDevice();
    cleanup.add(() => device.stop());
    const browser = await launchChromium();
    cleanup.add(() => browser.close());
    const transport = createNodeTransport();
    cleanup.add(() => transport.close());

    const newAccount = () => signUp(device, transport);
    return {
      device,
      newAccount,
      /** A login whose account has no key yet, for a first sign-in. */
      inviteMember: () => inviteMember(device),
      async newPhone(options: PhoneOptions = {}) {
        const account = options.account ?? (await newAccount());
        const around = { browser, buildDir: build.dir, deviceAddress: device.address, account };
        const phone = await openPhone(around, options);
        cleanup.add(() => phone.close());
        return phone;
      },
      stop: cleanup.run,
    };
  } catch (error) {
    await cleanup.run();
    throw error;
  }
}
