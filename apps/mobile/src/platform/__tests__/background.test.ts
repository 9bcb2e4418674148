import { HOUR_MS } from '@hearthroll/contracts';
import { nativeError } from './support/native-error';
import { createPhone, launch, SYSTEMS, type Phone } from './support/phone';

const WAKE = 'react-native-background-fetch';
const notice = { channelName: 'Backup', title: 'Backing up', body: '3 left' };
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** Work that goes on until it is told to stop. */
function start(phone: Phone) {
  const app = launch(phone);
  const signals: AbortSignal[] = [];
  const work = jest.fn((signal: AbortSignal) => {
    signals.push(signal);
    return new Promise<void>((resolve) => signal.addEventListener('abort', () => resolve()));
  });
  require('../background').registerHeadlessWork(work);
  require('../foreground-service').registerForegroundService();
  return { ...app, ...app.platform, work, signals, finish: app.native.RNBackgroundFetch.finish };
}

const closedAndroid = (ignoresBatteryOptimisation: boolean) =>
  Object.assign(createPhone('android'), { appState: 'background', ignoresBatteryOptimisation });

beforeEach(() => jest.useFakeTimers());

describe.each(SYSTEMS)('on %s', (os) => {
  test('a wake stops its work and answers the system within 30 seconds', async () => {
    const { background, work, emit, signals, finish } = start(createPhone(os));
    await background.schedule(work);

    emit('fetch', { taskId: WAKE, timeout: false });
    await pass(20_000);
    expect(finish).not.toHaveBeenCalled();
    await pass(9000);

    expect(signals).toMatchObject([{ aborted: true }]);
    expect(finish.mock.calls).toEqual([[WAKE]]);
  });

  test('a reminder that is already due is still shown, and can be taken back', async () => {
    const phone = createPhone(os);
    const { notifier } = start(phone);

    await notifier.remindAt(Date.now() + HOUR_MS, notice);
    await notifier.remindAt(Date.now() - HOUR_MS, { ...notice, title: 'Tom & <Ann>' });
    const title = os === 'ios' ? 'Tom & <Ann>' : 'Tom &amp; &lt;Ann&gt;';
    expect([...phone.notifications.values()]).toMatchObject([{ title }]);

    await notifier.cancelReminder();
    expect(phone.notifications.size).toBe(0);
  });
});

describe('on iOS alone', () => {
  test('a wake while charging runs until the system ends it, and then answers at once', async () => {
    const { background, work, emit, native, finish } = start(createPhone('ios'));
    work.mockReturnValue(new Promise(() => {}));
    await background.schedule(work);
    const [[{ taskId }]] = native.RNBackgroundFetch.scheduleTask.mock.calls;

    emit('fetch', { taskId, timeout: false });
    await pass(240_000);
    const [[signal]] = work.mock.calls;
    expect(signal.aborted).toBe(false);
    emit('fetch', { taskId, timeout: true });

    expect(signal.aborted).toBe(true);
    expect(finish.mock.calls).toEqual([[taskId]]);
    await background.unschedule();
    expect(native.RNBackgroundFetch.stop.mock.calls).toEqual([[taskId], [null]]);
  });

  test('Background App Refresh being off is no fault', async () => {
    const { background, work, native } = start(createPhone('ios'));
    native.RNBackgroundFetch.configure.mockRejectedValue(nativeError('configure', '1'));
    native.RNBackgroundFetch.scheduleTask.mockRejectedValue(
      nativeError('scheduleTask', 'BGTaskSchedulerErrorDomain error 1'),
    );

    await expect(background.schedule(work)).resolves.toBeUndefined();
  });

  test('progress makes no notification', async () => {
    const phone = createPhone('ios');
    await start(phone).notifier.showProgress(notice, 0.5);
    expect(phone.notifications.size).toBe(0);
  });
});

describe('on Android alone', () => {
  test('a wake of the hidden app keeps its timers running until the work ends', async () => {
    const { background, work, emit, native, runHeadless } = start(closedAndroid(false));
    const ended = jest.fn();
    native.NativeHearthroll.startHeadlessTask.mockImplementation((name) =>
      runHeadless(name, {}).then(ended),
    );
    await background.schedule(work);

    emit('fetch', { taskId: WAKE, timeout: false });
    await pass(20_000);
    expect(ended).not.toHaveBeenCalled();
    await pass(10_000);
    expect(ended).toHaveBeenCalled();
  });

  test('work that fails still answers the system', async () => {
    const warned = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { work, runHeadless, finish } = start(closedAndroid(false));
    work.mockRejectedValue(new Error('No keystore'));

    await runHeadless('BackgroundFetch', { taskId: WAKE, timeout: false });

    expect(warned).toHaveBeenCalled();
    expect(finish.mock.calls).toEqual([[WAKE]]);
  });

  test('progress holds the service and its task until it is hidden', async () => {
    const phone = createPhone('android');
    const { notifier, runHeadless } = start(phone);
    const ended = jest.fn();

    await notifier.showProgress(notice, 0.255);
    void runHeadless('app.notifee.foreground-service-headless-task', {}).then(ended);
    await pass(HOUR_MS);
    expect([...phone.notifications.values()]).toMatchObject([
      { android: { progress: { max: 100, current: 25 }, foregroundServiceTypes: [1] } },
    ]);
    expect(ended).not.toHaveBeenCalled();

    await Promise.all([notifier.showProgress(notice, NaN), notifier.hideProgress()]);
    await pass(0);
    expect(phone).toMatchObject({ isServiceRunning: false, notifications: new Map() });
    expect(ended).toHaveBeenCalled();
  });

  test('a refused service leaves a short run, with a bar that removes itself', async () => {
    const phone = closedAndroid(false);
    const { notifier, runHeadless, signals } = start(phone);

    void runHeadless('BackgroundFetch', { taskId: WAKE, timeout: false });
    await notifier.showProgress(notice, 0.5);
    await pass(29_000);

    expect(signals).toMatchObject([{ aborted: true }]);
    expect([...phone.notifications.values()]).toMatchObject([
      { android: { asForegroundService: false, ongoing: false, timeoutAfter: 60_000 } },
    ]);
  });

  test('an allowed service carries a wake on, and stops before six hours', async () => {
    const phone = closedAndroid(true);
    const { notifier, runHeadless, signals, finish } = start(phone);

    void runHeadless('BackgroundFetch', { taskId: WAKE, timeout: false });
    await notifier.showProgress(notice, 0.5);
    await pass(29_000);
    expect(finish.mock.calls).toEqual([[WAKE]]);
    await pass(5 * HOUR_MS);
    expect(signals).toMatchObject([{ aborted: false }]);

    await pass(0.9 * HOUR_MS);
    await notifier.showProgress(notice, 0.6);
    expect(signals).toMatchObject([{ aborted: true }]);
    expect(phone.isServiceRunning).toBe(false);
    expect(finish).toHaveBeenCalledTimes(1);
  });

  test.each(['the app is opened', 'a day has passed'])(
    'the six hours count across restarts, until %s',
    async (renewal) => {
      const phone = closedAndroid(true);
      const before = start(phone);
      await before.notifier.showProgress(notice, 0.1);
      await pass(4 * HOUR_MS);
      jest.clearAllTimers();
      phone.isServiceRunning = false;

      const { notifier, setAppState } = start(phone);
      await notifier.showProgress(notice, 0.5);
      expect(phone.isServiceRunning).toBe(true);
      await pass(1.9 * HOUR_MS);
      expect(phone.isServiceRunning).toBe(false);

      if (renewal === 'a day has passed') await pass(24 * HOUR_MS);
      else ['active', 'background'].forEach(setAppState);
      await notifier.showProgress(notice, 0.6);
      expect(phone.isServiceRunning).toBe(true);
    },
  );
});
