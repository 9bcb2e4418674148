import { createNodeTransport } from '@hearthroll/cli';
import type { Role } from '@hearthroll/contracts';
import { createCleanup } from '@hearthroll/dev/cleanup';
import { ensureEmulators, functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { ensurePreviewBuild } from '@hearthroll/dev/preview/build';
import { launchChromium } from '@hearthroll/dev/preview/chromium';
import { createStandInDisks } from '@hearthroll/dev/stand-ins/disks';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { inviteMember, signUp } from './accounts';
import { openPhone, type PhoneOptions } from './phone';

export type Rig = Awaited<ReturnType<typeof startRig>>;

/** The real device, Firebase's emulators, the app's build and Chromium. It needs no Vitest. */
export async function startRig(deviceOptions?: Parameters<typeof startTestDevice>[0]) {
  const cleanup = createCleanup();
  try {
    const emulators = await ensureEmulators();
    cleanup.add(() => emulators.stop());
    const buildDir = await ensurePreviewBuild(cleanup);
    const disks = createStandInDisks();
    const device = await startTestDevice({
      ...disks.options,
      ...deviceOptions,
      functionsUrl: functionsEmulatorUrl(),
    });
    cleanup.add(() => device.stop());
    const browser = await launchChromium();
    cleanup.add(() => browser.close());
    const transport = createNodeTransport();
    cleanup.add(() => transport.close());

    const newAccount = (role?: Role, home = device) => signUp(home, transport, role);
    return {
      device,
      disks,
      browser,
      newAccount,
      /** A login whose account has no key yet, for a first sign-in. */
      inviteMember: () => inviteMember(device),
      async newPhone(options: PhoneOptions = {}) {
        const account = options.account ?? (await newAccount());
        const deviceAddress = account.session.device.address ?? device.address;
        const around = { browser, buildDir, deviceAddress, account };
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
