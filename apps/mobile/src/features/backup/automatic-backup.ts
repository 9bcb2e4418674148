import { noop, once, throttle } from 'es-toolkit';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../platform/types';
import type { ImportServices } from '../folders/attend-imports';
import { attend } from './attendant';
import { runInBackground } from './background-run';
import { stateOf } from './backup-state';
import { setScreenAwake } from './screen-awake';

/** A burst of shots, or an import, announces itself many times a second. */
const RESCAN_EVERY_MS = 2000;

/** Backs up for as long as the app is alive, and has the system wake it for more. */
export function startAutomaticBackup(services: ImportServices): Unsubscribe {
  const { backup, imports } = services;
  const { background, notifier, photos } = services.platform;
  const attendant = attend(services);
  const inOrder = pLimit(1);
  let isStopped = false;
  let isScheduled: boolean | undefined;

  function lookForPhotos() {
    attendant.refresh().then(() => isStopped || backup.start(), noop);
  }

  function setScheduled(wanted: boolean) {
    if (wanted === isScheduled) return;
    isScheduled = wanted;
    const wake = (signal: AbortSignal) => runInBackground(services, signal);
    // If the system refuses, backup still runs while the app is open.
    inOrder(() => (wanted ? background.schedule(wake) : background.unschedule())).catch(noop);
  }

  const setAwake = (wanted: boolean) => setScreenAwake(background, 'backup', wanted);

  // Asked when there is first something to notify of, so that the question makes sense.
  const askToNotify = once(() => void notifier.requestPermission().catch(noop));

  /** A camera import was begun by hand, so it needs neither of backup's switches to be on. */
  function follow() {
    const status = backup.status.getState();
    const importing = imports.engine.status.getState();
    const { enabled, keepAwake } = status.settings;
    setScheduled(enabled || importing.remainingCount > 0);
    setAwake(
      (keepAwake === true && stateOf(status) === 'sending') || importing.activity === 'sending',
    );
    if (enabled && status.remainingCount > 0 && AppState.currentState === 'active') askToNotify();
  }

  const lookSoon = throttle(lookForPhotos, RESCAN_EVERY_MS);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') lookForPhotos();
  });
  const stops = [
    photos.onChange(lookSoon),
    backup.status.subscribe(follow),
    imports.engine.status.subscribe(follow),
  ];
  follow();
  lookForPhotos();

  return once(() => {
    isStopped = true;
    for (const stop of stops) stop();
    appState.remove();
    lookSoon.cancel();
    setAwake(false);
    void attendant.leave();
    void backup.stop();
  });
}
