import { brand } from '@hearthroll/design-tokens';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  TriggerType,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { clamp, escape } from 'es-toolkit';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { callNative } from './faults';
import { serviceEnd, startService, stopService } from './foreground-service';
import type { Notice, Notifier } from './types';

/** Each is the id of a channel and of its one notification. */
const PROGRESS = 'backup-progress';
const REMINDER = 'backup-reminder';

/** With no service the app may be stopped at any moment, and its bar must not stay behind. */
const UNATTENDED_BAR_MS = 60_000;
/** Notifee refuses a time that is not in the future. */
const SOONEST_REMINDER_MS = 10_000;

const AS_SERVICE: NotificationAndroid = {
  asForegroundService: true,
  foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
  ongoing: true,
};

const isAndroid = Platform.OS === 'android';

/** In order, so that a late update cannot bring back what was hidden. */
const queue = pLimit(1);
const inTurn = (work: () => Promise<unknown>) =>
  callNative('INTERNAL', async () => void (await queue(work)));

/** On Android, notifee reads both texts as HTML. */
const asText = (text: string) => (isAndroid ? escape(text) : text);

const notification = (id: string, notice: Notice, android?: NotificationAndroid): Notification => ({
  id,
  title: asText(notice.title),
  body: asText(notice.body),
  android: {
    channelId: id,
    smallIcon: 'ic_notification',
    color: brand.blue,
    pressAction: { id: 'default' },
    ...android,
  },
});

async function showBar(notice: Notice, fraction: number): Promise<void> {
  const progress = { max: 100, current: clamp(Math.floor(fraction * 100) || 0, 0, 100) };
  const show = (more: NotificationAndroid) =>
    notifee.displayNotification(
      notification(PROGRESS, notice, { progress, onlyAlertOnce: true, autoCancel: false, ...more }),
    );

  if (serviceEnd() !== null) return void (await show(AS_SERVICE));
  const importance = AndroidImportance.LOW;
  await notifee.createChannel({ id: PROGRESS, name: notice.channelName, importance });
  if (!(await startService(() => show(AS_SERVICE))))
    await show({ timeoutAfter: UNATTENDED_BAR_MS });
}

export const notifier: Notifier = {
  async requestPermission() {
    await callNative('INTERNAL', () => notifee.requestPermission({ badge: false }));
  },

  // iOS has no bar in a notification, and one left by a suspended app would soon be untrue.
  showProgress: (notice, fraction) => inTurn(async () => isAndroid && showBar(notice, fraction)),

  hideProgress: () =>
    inTurn(async () => {
      await stopService();
      await notifee.cancelNotification(PROGRESS);
    }),

  remindAt: (timeMs, notice) =>
    inTurn(async () => {
      await notifee.createChannel({ id: REMINDER, name: notice.channelName });
      await notifee.createTriggerNotification(notification(REMINDER, notice), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(timeMs, Date.now() + SOONEST_REMINDER_MS),
      });
    }),

  cancelReminder: () => inTurn(() => notifee.cancelNotification(REMINDER)),
};
