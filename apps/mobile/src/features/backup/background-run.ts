import type { Session } from '@hearthroll/client';
import { HOME_PROBE_TIMEOUT_MS } from '@hearthroll/contracts';
import { importInBackground, type ImportServices } from '../folders/attend-imports';
import { attend } from './attendant';

/** The device's first words name its epoch, which a run with nothing new would not wait for. */
function briefWaitForDevice({ live }: Session): Promise<void> {
  return new Promise((resolve) => {
    if (live.getState().connection !== 'connecting') return resolve();
    const end = () => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(end, HOME_PROBE_TIMEOUT_MS);
    const unsubscribe = live.subscribe(({ connection, mark }) => {
      if (mark || connection === 'offline') end();
    });
  });
}

/** One wake by the system: backs up until there is nothing more to do, or `signal` aborts. */
export async function runInBackground(services: ImportServices, signal: AbortSignal) {
  // The phone may have moved while the app was suspended.
  services.session.reconnect();
  const attendant = attend(services);
  try {
    await Promise.all([attendant.refresh(), briefWaitForDevice(services.session)]);
    await Promise.all([services.backup.run(signal), importInBackground(services, signal)]);
  } finally {
    await attendant.leave();
  }
}
