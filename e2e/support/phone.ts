import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { DeviceAddress, NetworkKind } from '@hearthroll/client';
import {
  authEmulatorUrl,
  firestoreEmulatorUrl,
  functionsEmulatorUrl,
} from '@hearthroll/dev/firebase/emulators';
import { builtPages } from '@hearthroll/dev/preview/build';
import { SAVED_ALBUM, type Conditions, type DevPhone } from '@hearthroll/dev/preview/protocol';
import type { ForwardedRequest } from '@hearthroll/dev/preview/server/forwarder';
import { startPreview } from '@hearthroll/dev/preview/server/index';
import type { PhotoAccess } from '@hearthroll/mobile/src/platform/types';
import type { Browser } from 'playwright-core';
import type { TestAccount } from './accounts';
import { watchForProblems } from './page-problems';

const ACTION_TIMEOUT_MS = 60_000;

export interface PhoneOptions {
  /** A fresh one by default. Give another phone's to share its library. */
  account?: TestAccount;
  timeZone?: string;
  locale?: string;
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  /** Gives the app the safe-area insets of a phone with a notch and a home bar. */
  notch?: boolean;
  /** For pinches and swipes by touch. */
  hasTouch?: boolean;
}

interface Surroundings {
  browser: Browser;
  buildDir: string;
  deviceAddress: DeviceAddress;
  account: TestAccount;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** A phone with an empty camera roll, on Wi-Fi, with full photo access. The app is not yet open. */
export async function openPhone(around: Surroundings, options: PhoneOptions) {
  const { account } = around;
  const requests: ForwardedRequest[] = [];
  const hashed: string[] = [];
  const rollDir = await mkdtemp(path.join(tmpdir(), 'hearthroll-roll-'));
  const preview = await startPreview({
    port: 0,
    rollDir,
    installId: randomUUID(),
    authEmulatorUrl: authEmulatorUrl(),
    firestoreEmulatorUrl: firestoreEmulatorUrl(),
    functionsUrl: functionsEmulatorUrl(),
    deviceAddress: around.deviceAddress,
    pages: builtPages(around.buildDir),
    onRequest: (request) => requests.push(request),
    onHash: (fileName) => hashed.push(fileName),
  });
  const { state, roll, link } = preview;

  const context = await around.browser.newContext({
    viewport: { width: options.width ?? 390, height: options.height ?? 844 },
    timezoneId: options.timeZone ?? 'UTC',
    locale: options.locale ?? 'en-US',
    colorScheme: options.colorScheme,
    hasTouch: options.hasTouch,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const problems = watchForProblems(context);
  const page = await context.newPage();

  const devPhone = () => page.waitForFunction(() => window.devPhone as DevPhone);
  const field = (label: string) => page.getByLabel(label, { exact: true });
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();

  /** Resolves once the app, if it is open, has seen the change. */
  async function setConditions(change: Partial<Conditions>) {
    state.setState(change);
    await page.evaluate((seen) => window.devPhone?.state.setState(seen), change);
  }

  const setNetwork = (network: NetworkKind) =>
    setConditions({ wifi: network === 'wifi', mobileData: network !== 'none' });

  async function launch() {
    await page.goto(`${preview.url}/phone.html${options.notch ? '?notch' : ''}`);
    await devPhone();
  }

  async function kill() {
    await page.goto('about:blank');
  }

  async function submitSignIn({
    username,
    password,
  }: Pick<TestAccount, 'username' | 'password'> = account) {
    if (!page.url().startsWith(preview.url)) await launch();
    await press('Connect to an existing device');
    await field('Device address').fill(state.getState().deviceAddress);
    await press('Continue');
    await field('Username').fill(username);
    await field('Password').fill(password);
    await press('Sign in');
  }

  return {
    page,
    account,
    /** The preview's address. Its root is the dev panel. */
    url: preview.url,
    roll,
    link,
    /** Brings a device on a stand-in board within the radio's reach. */
    placeNearby: preview.placeNearby,
    /** Every request to the device so far, oldest first. */
    requests,
    /** The name of the file, for each time that one was hashed. */
    hashed,
    /** What will fail the test when the phone closes. Take out any that the test expects. */
    problems,

    /** Starts the app, or kills it and starts it again. Its data stays. */
    launch,
    kill,
    press,

    /** Goes through the sign-in screens as far as pressing Sign in. */
    submitSignIn,
    /** Signs in through the real screens, as far as the Library. */
    async signIn() {
      await submitSignIn();
      const codeSaved = page.getByRole('checkbox', { name: 'I have saved my recovery code' });
      const library = page.getByRole('tab', { name: 'Library' });
      await codeSaved.or(library).first().waitFor();
      if (await codeSaved.isVisible()) {
        await codeSaved.click();
        await press('Open my library');
      }
      await library.waitFor();
    },

    /** Kills the app and forgets its storage, keychain, cache and sign-in. The roll stays. */
    async wipeAppData() {
      await kill();
      state.setState({ installId: randomUUID() });
    },

    setConditions,
    setNetwork,
    setAccess: (level: PhotoAccess['level'], { keepsLocation = true } = {}) =>
      setConditions({ access: { level, keepsLocation } }),

    /** Takes the network away once exactly this many more bytes of uploads have passed. */
    async cutAfterUploadBytes(bytes: number) {
      const release = await link.holdAfter(bytes);
      await setNetwork('none');
      release();
    },

    /** Wakes the app as the system would, and resolves when its work has ended. */
    async runInBackground(timeLimitMs?: number) {
      await page.waitForFunction(() => window.devPhone?.activity.getState().backgroundScheduled);
      await (await devPhone()).evaluate((phone, ms) => phone.runInBackground(ms), timeLimitMs);
    },

    /** Notifications, copied text and the like, since the app was launched. */
    activity: async () => (await devPhone()).evaluate((phone) => phone.activity.getState()),
    /** The app's storage writes since it was launched, or since the last call. */
    takeStorageWrites: async () =>
      (await devPhone()).evaluate((phone) => phone.takeStorageWrites()),

    /** What the app last gave to the share sheet. */
    async sharedFiles() {
      const shared = await (
        await devPhone()
      ).evaluate((phone) =>
        Promise.all(
          phone.activity.getState().shared.map(async ({ url, ...file }) => ({
            ...file,
            bytes: await (await fetch(url)).bytes(),
          })),
        ),
      );
      return shared.map((file) => ({ ...file, bytes: Buffer.from(file.bytes) }));
    },

    /** Every file that the app has saved to the phone, Live clips included. */
    savedFiles: () =>
      Promise.all(
        roll
          .items()
          .flatMap((item) => (item.album === SAVED_ALBUM ? item.parts : []))
          .map(async ({ fileName, source }) => ({
            name: fileName,
            bytes: await buffer((await roll.read(source)).bytes),
          })),
      ),

    screenshot: (file: string) => page.screenshot({ path: file }),

    /** Rejects if the page logged an error, or tried to reach another computer. */
    async close() {
      await context.close();
      await preview.close();
      await rm(rollDir, { recursive: true, force: true });
      if (problems.length) throw new Error(problems.splice(0).join('\n'));
    },
  };
}
