import type { BackupEngine, BackupStatus } from '@hearthroll/client';
import { DAY_MS } from '@hearthroll/contracts';
import { noop, throttle } from 'es-toolkit';
import pLimit from 'p-limit';
import { i18n } from '../../i18n';
import type { Notifier } from '../../platform/types';
import { fractionOf, stateOf } from './backup-state';

const REMIND_AFTER_MS = 3 * DAY_MS;
const UPDATE_EVERY_MS = 1000;

/** When to say that photos are still waiting; `asItIs` leaves whatever was arranged before. */
export function reminderTimeOf(status: BackupStatus, nowMs: number): number | 'never' | 'asItIs' {
  const { settings, waitingSinceMs, remainingCount, faulted } = status;
  if (!settings.enabled) return 'never';
  if (waitingSinceMs === null) return status.activity === 'starting' ? 'asItIs' : 'never';

  const waitedMs = nowMs - waitingSinceMs;
  if (waitedMs < REMIND_AFTER_MS) return waitingSinceMs + REMIND_AFTER_MS;
  // The system may be hours late with one that is due. And a broken file is worth only one.
  const sinceLastMs = waitedMs % REMIND_AFTER_MS;
  if (sinceLastMs < DAY_MS || remainingCount === faulted.length) return 'asItIs';
  return nowMs - sinceLastMs + REMIND_AFTER_MS;
}

/** Keeps the progress notification and the reminder true. Stopping leaves only the reminder. */
export function keepNotifying(notifier: Notifier, backup: BackupEngine): () => Promise<void> {
  const { t } = i18n;
  const inOrder = pLimit(1);
  /** Backup goes on, whatever the system makes of its notifications. */
  const tell = (call: () => Promise<void>) => inOrder(call).catch(noop);
  let isShowing = false;
  let reminderTime: ReturnType<typeof reminderTimeOf> = 'asItIs';

  const showProgress = throttle((status: BackupStatus) => {
    const notice = {
      channelName: t('backup.notification.channel'),
      title: t('backup.line.sending'),
      body: t('backup.line.left', { count: status.remainingCount }),
    };
    void tell(() => notifier.showProgress(notice, fractionOf(status)));
  }, UPDATE_EVERY_MS);

  function hideProgress() {
    isShowing = false;
    showProgress.cancel();
    return tell(() => notifier.hideProgress());
  }

  function updateProgress(status: BackupStatus) {
    const isScanning = !status.pauseReason && status.activity !== 'idle';
    if (stateOf(status) === 'sending') {
      isShowing = true;
      showProgress(status);
    } else if (isShowing && !isScanning) {
      // Not between two pages of a scan: Android might not give the foreground service back.
      void hideProgress();
    }
  }

  function updateReminder(status: BackupStatus) {
    const time = reminderTimeOf(status, Date.now());
    if (time === 'asItIs' || time === reminderTime) return;
    reminderTime = time;
    const notice = {
      channelName: t('backup.reminder.channel'),
      title: t('backup.reminder.title'),
      body: t('backup.reminder.body'),
    };
    void tell(() =>
      time === 'never' ? notifier.cancelReminder() : notifier.remindAt(time, notice),
    );
  }

  const unsubscribe = backup.status.subscribe((status) => {
    updateProgress(status);
    updateReminder(status);
  });
  return () => {
    unsubscribe();
    return hideProgress();
  };
}
