/**
 * Android's foreground service, which lets a backup go on after the person has left the app.
 * Android 15 allows it six hours in the background, counted afresh whenever the app is opened or
 * a day has passed, and then crashes a service that has not stopped. Notifee does not listen for
 * that, so the time is counted here, across restarts.
 */
import { HOUR_MS } from '@hearthroll/contracts';
import notifee from '@notifee/react-native';
import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { installNotes } from './storage';

const ALLOWANCE_MS = 5.5 * HOUR_MS;
const ALLOWANCE_RENEWS_MS = 24 * HOUR_MS;
const METER_INTERVAL_MS = 60_000;
const USE_NOTE = 'foreground-service-use';

interface Hold {
  usedMs: number;
  meteredAtMs: number;
  timer: ReturnType<typeof setInterval>;
  released: Promise<void>;
  release: () => void;
}

let hold: Hold | null = null;
/** Android may start the service's task before it has answered the request to start it. */
let starting: Promise<unknown> = Promise.resolve();

const isAppOpen = () => AppState.currentState === 'active';

async function readUsedMs(): Promise<number> {
  const note = await installNotes.getItem(USE_NOTE);
  if (!note || isAppOpen()) return 0;
  const { usedMs, meteredAtMs } = JSON.parse(note) as Pick<Hold, 'usedMs' | 'meteredAtMs'>;
  return Date.now() - meteredAtMs < ALLOWANCE_RENEWS_MS ? usedMs : 0;
}

function meter(held: Hold): void {
  const meteredAtMs = Date.now();
  const usedMs = isAppOpen() ? 0 : held.usedMs + Math.max(0, meteredAtMs - held.meteredAtMs);
  Object.assign(held, { usedMs, meteredAtMs });
  installNotes.setItem(USE_NOTE, JSON.stringify({ usedMs, meteredAtMs })).catch(noop);
}

async function start(show: () => Promise<unknown>): Promise<boolean> {
  const usedMs = await readUsedMs();
  if (usedMs >= ALLOWANCE_MS) return false;
  await show();

  let release = noop;
  const released = new Promise<void>((resolve) => (release = resolve));
  const timer = setInterval(() => {
    meter(held);
    if (held.usedMs >= ALLOWANCE_MS) stopService().catch(noop);
  }, METER_INTERVAL_MS);
  const held = (hold = { usedMs, meteredAtMs: Date.now(), timer, released, release });
  return true;
}

/**
 * Starts the service by showing its notification. False if it may not run: from the background,
 * Android 12 refuses unless battery optimisation is off.
 */
export function startService(show: () => Promise<unknown>): Promise<boolean> {
  const started = start(show).catch(() => false);
  starting = started;
  return started;
}

export async function stopService(): Promise<void> {
  if (!hold) return;
  meter(hold);
  clearInterval(hold.timer);
  hold.release();
  hold = null;
  await notifee.stopForegroundService();
}

/** Resolves when the service stops; null if it is not running. */
export const serviceEnd = (): Promise<void> | null => hold?.released ?? null;

/** Must be called as the bundle loads, outside any component. */
export function registerForegroundService(): void {
  notifee.registerForegroundService(async () => {
    await starting;
    await serviceEnd();
  });
  // A tap only opens the app, but notifee warns unless someone listens.
  notifee.onBackgroundEvent(async () => {});
  AppState.addEventListener('change', () => {
    if (!isAppOpen()) return;
    if (hold) meter(hold);
    else installNotes.removeItem(USE_NOTE).catch(noop);
  });
}
