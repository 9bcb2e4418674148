/** The phone's system services. What the app asks of them shows in the dev panel. */
import type {
  Background,
  Locale,
  NetworkMonitor,
  Notifier,
  Sharing,
} from '@hearthroll/mobile/src/platform/types';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { networkOf, type SystemActivity } from '../../preview/protocol';
import { cachedFileAt } from './file-cache';
import { phoneState } from './phone-state';

/** About what iOS gives a background fetch. */
const BACKGROUND_TIME_MS = 30_000;

export const activity = createStore<SystemActivity>(() => ({
  progress: null,
  reminder: null,
  backgroundScheduled: false,
  screenKeptAwake: false,
  shared: [],
  sharedText: null,
  copiedText: null,
}));

let scheduledWork: ((signal: AbortSignal) => Promise<void>) | null = null;

export async function runInBackground(timeLimitMs = BACKGROUND_TIME_MS): Promise<void> {
  if (!scheduledWork) throw new Error('The app has not scheduled any background work.');
  await scheduledWork(AbortSignal.timeout(timeLimitMs));
}

export const background: Background = {
  async schedule(work) {
    scheduledWork = work;
    activity.setState({ backgroundScheduled: true });
  },
  async unschedule() {
    scheduledWork = null;
    activity.setState({ backgroundScheduled: false });
  },
  keepScreenAwake: (screenKeptAwake) => activity.setState({ screenKeptAwake }),
};

export const notifier: Notifier = {
  // The panel shows every notification, so there is nothing to ask for.
  async requestPermission() {},
  showProgress: async (notice, fraction) =>
    activity.setState({ progress: { ...notice, fraction } }),
  hideProgress: async () => activity.setState({ progress: null }),
  remindAt: async (timeMs, notice) => activity.setState({ reminder: { ...notice, timeMs } }),
  cancelReminder: async () => activity.setState({ reminder: null }),
};

export const sharing: Sharing = {
  async shareFiles(files) {
    const shared = files.map(({ uri, mimeType }) => {
      const file = cachedFileAt(uri);
      return { name: file.name, mimeType, url: URL.createObjectURL(file) };
    });
    activity.getState().shared.forEach(({ url }) => URL.revokeObjectURL(url));
    activity.setState({ shared });
  },
  shareText: async (sharedText) => activity.setState({ sharedText }),
  // Where the browser refuses to tell, what the app last copied stands in.
  pasteText: () => navigator.clipboard.readText().catch(() => activity.getState().copiedText ?? ''),
  copyText(copiedText) {
    activity.setState({ copiedText });
    // A browser refuses while the page lacks focus; the panel still shows the text.
    navigator.clipboard.writeText(copiedText).catch(noop);
  },
};

export const network: NetworkMonitor = {
  current: async () => networkOf(phoneState.getState()),
  onChange: (listener) =>
    phoneState.subscribe((now, before) => {
      const hasMoved = now.awayFromHome !== before.awayFromHome;
      if (hasMoved || networkOf(now) !== networkOf(before)) listener(networkOf(now));
    }),
};

export const locale: Locale = {
  languages: () => [...navigator.languages],
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: () =>
    !Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
};
