import { noop, once } from 'es-toolkit';
import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { NativeHearthroll } from '../../specs/NativeHearthroll';
import { callNative } from './faults';
import { serviceEnd } from './foreground-service';
import type { Background } from './types';

type Work = (signal: AbortSignal) => Promise<void>;

/** The shortest that either system allows. */
const WAKE_INTERVAL_MINUTES = 15;
/** A wake lasts about 30 seconds, and the queue must be saved within them. */
const SHORT_WAKE_MS = 25_000;
/** iOS gives this one minutes, while charging. Info.plist lists it; the library sets its prefix. */
const LONG_WAKE_ID = 'com.transistorsoft.hearthroll.backup';
const TIMERS_TASK = 'HearthrollWake';

interface Wake {
  taskId: string;
  ended: Promise<void>;
  expire(): void;
}

const wakes = new Set<Wake>();

function beginWake(taskId: string, work: Work): Promise<void> {
  const controller = new AbortController();
  const finish = once(() => BackgroundFetch.finish(taskId));

  function windDown() {
    const serviceStopped = serviceEnd();
    if (!serviceStopped) return controller.abort();
    // The foreground service carries the work from here.
    finish();
    void serviceStopped.then(() => controller.abort());
  }

  const timer = taskId === LONG_WAKE_ID ? undefined : setTimeout(windDown, SHORT_WAKE_MS);
  const wake: Wake = {
    taskId,
    ended: work(controller.signal)
      .catch((error: unknown) => console.warn('The background backup failed.', error))
      .finally(() => {
        clearTimeout(timer);
        wakes.delete(wake);
        finish();
      }),
    // The system wakes an app less often, or kills it, unless it answers this at once.
    expire() {
      windDown();
      finish();
    },
  };
  wakes.add(wake);
  return wake.ended;
}

function expireWake(taskId: string): void {
  const latest = [...wakes].filter((wake) => wake.taskId === taskId).pop();
  if (latest) latest.expire();
  else BackgroundFetch.finish(taskId);
}

/** For wakes on Android while the app has no screen. Must be called as the bundle loads. */
export function registerHeadlessWork(work: Work): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? expireWake(taskId) : beginWake(taskId, work),
  );
  AppRegistry.registerHeadlessTask(TIMERS_TASK, () => async () => {
    await Promise.all([...wakes].map(({ ended }) => ended));
  });
}

export const background: Background = {
  async schedule(work) {
    function onWake(taskId: string) {
      void beginWake(taskId, work);
      // While the app's screen is only hidden, the library starts no task to keep timers going.
      if (Platform.OS === 'android') NativeHearthroll.startHeadlessTask?.(TIMERS_TASK);
    }

    // It names no network, since Android would then wait for the internet, not just for Wi-Fi.
    const configured = BackgroundFetch.configure(
      {
        minimumFetchInterval: WAKE_INTERVAL_MINUTES,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      onWake,
      expireWake,
    );
    if (Platform.OS === 'android') return void (await callNative('INTERNAL', () => configured));

    // iOS refuses both while Background App Refresh is off, which is the person's own choice.
    await configured.catch(noop);
    await BackgroundFetch.scheduleTask({
      taskId: LONG_WAKE_ID,
      delay: WAKE_INTERVAL_MINUTES * 60_000,
      periodic: true,
      requiresCharging: true,
      requiresNetworkConnectivity: true,
    }).catch(noop);
  },

  unschedule: () =>
    callNative('INTERNAL', async () => {
      if (Platform.OS === 'ios') await BackgroundFetch.stop(LONG_WAKE_ID);
      await BackgroundFetch.stop();
    }),

  keepScreenAwake: (awake) => NativeHearthroll.keepScreenAwake(awake),
};
