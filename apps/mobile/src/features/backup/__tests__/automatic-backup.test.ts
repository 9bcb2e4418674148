import { createHash } from 'node:crypto';
import { createClient } from '@hearthroll/client';
import { DAY_MS } from '@hearthroll/contracts';
import { createMemoryMediaStore } from '@hearthroll/dev/stand-ins/memory-media-store';
import { AppState } from 'react-native';
import { fakePlatform } from '../../../__tests__/support/fake-platform';
import { fakeClient, fakeSession } from '../../../__tests__/support/fake-services';
import { getAppServices } from '../../../services/app-services';
import { startAutomaticBackup } from '../automatic-backup';
import { runHeadlessBackup } from '../headless-backup';

jest.mock('@hearthroll/client', () => ({
  ...jest.requireActual('@hearthroll/client'),
  createClient: jest.fn(),
}));

const SEND_MS = 2000;
const ENOUGH_MS = 10_000;

const pass = (ms = ENOUGH_MS) => jest.advanceTimersByTimeAsync(ms);
const announce = (subscribe, value) => subscribe.mock.lastCall.at(-1)(value);
const lastTurnOf = (mock) => mock.mock.invocationCallOrder.at(-1) ?? 0;

beforeEach(() => {
  jest.useFakeTimers({ now: DAY_MS });
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

/** The app's real services and engine. Each photo's bytes are its name. */
function setUp(...names) {
  const media = createMemoryMediaStore({
    readRange: ({ handle }) =>
      new Promise((resolve) => setTimeout(resolve, SEND_MS, Buffer.from(handle))),
  });
  const prepare = jest.fn(async (handle) => ({
    handle,
    size: handle.length,
    sha256: createHash('sha256').update(handle).digest('hex'),
  }));
  const platform = fakePlatform();
  Object.assign(platform.files, {
    prepare,
    listParts: async (ref) => [{ ref, role: 'original', fileName: ref }],
  });
  platform.picker = { prepare, release: jest.fn(async () => {}) };
  const photo = {
    kind: 'photo',
    byteSize: null,
    libraryTimeMs: 1,
    modifiedMs: 1,
    durationMs: null,
  };
  platform.photos.list.mockImplementation(async () => ({
    items: names.map((name) => ({ ...photo, localId: name, fileName: name })),
    nextCursor: null,
  }));
  const session = fakeSession({ media });
  createClient.mockReturnValue(fakeClient({ step: 'signedIn', session }));
  const { showProgress, hideProgress } = platform.notifier;

  return {
    ...platform,
    names,
    media,
    session,
    stored: async () => (await media.listAssets()).assets.map((asset) => asset.fileName).sort(),
    showsProgress: () => lastTurnOf(showProgress) > lastTurnOf(hideProgress),
    wakeHeadless: (signal = new AbortController().signal) => runHeadlessBackup(platform, signal),
    async openApp() {
      const account = await getAppServices(platform).ready();
      return { ...account, close: startAutomaticBackup({ platform, ...account }) };
    },
  };
}

test('backs up on launch, on a new photo, on coming to the front and on a wake', async () => {
  const phone = setUp('0.jpg');
  await phone.openApp();
  await pass();
  expect(await phone.stored()).toEqual(['0.jpg']);

  for (const occasion of [
    () => announce(phone.photos.onChange),
    () => announce(AppState.addEventListener, 'active'),
    () => announce(phone.background.schedule, new AbortController().signal),
  ]) {
    phone.names.push(`${phone.names.length}.jpg`);
    occasion();
    await pass();
    expect(await phone.stored()).toEqual(phone.names);
  }
});

test('does not take a late answer about Wi-Fi over newer word of mobile data', async () => {
  const phone = setUp('a.jpg');
  phone.network.current.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 500, 'wifi')),
  );
  await phone.openApp();
  announce(phone.network.onChange, 'cellular');
  await pass();
  expect(await phone.stored()).toEqual([]);

  announce(phone.network.onChange, 'wifi');
  await pass();
  expect(await phone.stored()).toEqual(['a.jpg']);
});

test.each([
  { level: 'unasked', keepsLocation: true },
  { level: 'denied', keepsLocation: true },
  { level: 'full', keepsLocation: false },
])('reads no file with %j, in the background either, until that is put right', async (access) => {
  const phone = setUp('a.jpg');
  phone.photos.access.mockResolvedValue(access);
  await Promise.all([phone.wakeHeadless(), pass()]);
  await phone.openApp();
  await pass();
  expect(phone.files.prepare).not.toHaveBeenCalled();

  phone.photos.access.mockResolvedValue({ level: 'full', keepsLocation: true });
  announce(AppState.addEventListener, 'active');
  await pass();
  expect(await phone.stored()).toEqual(['a.jpg']);
});

test('goes on as soon as the device is back, and takes the reminder away', async () => {
  const phone = setUp('a.jpg');
  phone.media.timeOut();
  phone.session.live.setState({ connection: 'offline' });
  const { backup } = await phone.openApp();
  await pass(300_000);
  const dueMs = backup.status.getState().waitingSinceMs + 3 * DAY_MS;
  expect(phone.notifier.remindAt.mock.calls).toMatchObject([
    [dueMs, { title: 'Some photos are not backed up' }],
  ]);
  expect(phone.showsProgress()).toBe(false);

  phone.media.recover();
  phone.session.live.setState({ connection: 'online' });
  await pass();
  expect(await phone.stored()).toEqual(['a.jpg']);
  expect(phone.notifier.cancelReminder).toHaveBeenCalledTimes(1);
});

test('checks what was done against a device that was restored', async () => {
  const phone = setUp('a.jpg');
  const lookUp = jest.spyOn(phone.media, 'lookUp');
  await Promise.all([phone.wakeHeadless(), pass()]);

  phone.session.live.setState({ connection: 'connecting' });
  setTimeout(() => phone.session.live.setState({ mark: { epoch: 'new', change: 1 } }), 1000);
  await Promise.all([phone.wakeHeadless(), pass()]);
  expect(lookUp).toHaveBeenCalledWith([(await phone.files.prepare('a.jpg')).sha256]);
});

test('shows progress and keeps the screen on only while it sends', async () => {
  const phone = setUp('a.jpg', 'b.jpg');
  const { backup } = await phone.openApp();
  await pass(1000);
  expect(phone.notifier.requestPermission).toHaveBeenCalledTimes(1);
  expect(phone.notifier.showProgress.mock.calls).toMatchObject([
    [{ title: 'Backing up', body: '2 left' }, 0],
  ]);
  expect(phone.background.keepScreenAwake).not.toHaveBeenCalled();

  await backup.updateSettings({ keepAwake: true });
  await pass();
  expect(phone.background.keepScreenAwake.mock.calls).toEqual([[true], [false]]);
  expect(phone.showsProgress()).toBe(false);
});

test('backs up though the system refuses notifications and wakes', async () => {
  const phone = setUp('a.jpg');
  for (const call of [...Object.values(phone.notifier), phone.background.schedule]) {
    call.mockRejectedValue(new Error('Refused'));
  }
  await phone.openApp();
  await pass();
  expect(await phone.stored()).toEqual(['a.jpg']);
});

test('stops being woken while backup is off', async () => {
  const phone = setUp();
  const { backup } = await phone.openApp();
  const isScheduled = () =>
    lastTurnOf(phone.background.schedule) > lastTurnOf(phone.background.unschedule);
  await backup.updateSettings({ enabled: false });
  await pass(0);
  expect(isScheduled()).toBe(false);
  await backup.updateSettings({ enabled: true });
  await pass(0);
  expect(isScheduled()).toBe(true);
});

test.each([0, 1000])('sends nothing once it is closed, %i ms after it was opened', async (ms) => {
  const phone = setUp('a.jpg');
  const { close } = await phone.openApp();
  if (ms) await pass(ms);
  close();
  await pass();
  expect(await phone.stored()).toEqual([]);
  expect(phone.showsProgress()).toBe(false);
});

describe('a headless wake', () => {
  test('ends when its time is up, leaves no notification, and the next one finishes', async () => {
    const phone = setUp('a.jpg');
    const time = new AbortController();
    const wake = phone.wakeHeadless(time.signal);
    await pass(1000);
    expect(phone.showsProgress()).toBe(true);
    time.abort();
    await wake;
    expect(phone.showsProgress()).toBe(false);

    await Promise.all([phone.wakeHeadless(), pass()]);
    expect(await phone.stored()).toEqual(['a.jpg']);
    expect(phone.files.prepare).toHaveBeenCalledTimes(1);
  });

  test('hands its upload and its notification over to an app that opens meanwhile', async () => {
    const phone = setUp('a.jpg');
    const putChunk = jest.spyOn(phone.media, 'putChunk');
    const time = new AbortController();
    const wake = phone.wakeHeadless(time.signal);
    await pass(500);
    await phone.openApp();
    await pass(500);
    time.abort();
    await wake;
    expect(phone.showsProgress()).toBe(true);

    await pass();
    expect(await phone.stored()).toEqual(['a.jpg']);
    expect(putChunk).toHaveBeenCalledTimes(1);
  });

  test('does nothing when nobody is signed in', async () => {
    const phone = setUp('a.jpg');
    createClient.mockReturnValue(fakeClient());
    await phone.wakeHeadless();
    expect(phone.photos.list).not.toHaveBeenCalled();
  });
});

test('a camera import is carried on by a wake while backup is off, and gives its file back', async () => {
  const phone = setUp();
  const { backup, imports } = await phone.openApp();
  await backup.updateSettings({ enabled: false });
  await pass();
  await imports.add('folder', [{ ref: 'card/1', fileName: 'IMG_1.CR3', byteSize: 6 }]);
  await pass();
  const { schedule, unschedule } = phone.background;
  expect(lastTurnOf(schedule)).toBeGreaterThan(lastTurnOf(unschedule));
  expect(phone.picker.release).not.toHaveBeenCalled();

  void phone.wakeHeadless();
  await pass();
  expect(await phone.stored()).toEqual(['IMG_1.CR3']);
  expect(phone.picker.release.mock.calls).toEqual([[['card/1']]]);
  expect(lastTurnOf(unschedule)).toBeGreaterThan(lastTurnOf(schedule));
});
