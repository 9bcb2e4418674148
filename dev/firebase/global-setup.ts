import { cloudFunctions } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { ensureEmulators, functionsEmulatorUrl } from './emulators';

/** A function's first call starts its process, which on a busy machine outlasts the app's patience. */
async function startFunctions(): Promise<void> {
  for (const name of Object.keys(cloudFunctions)) {
    await fetch(`${functionsEmulatorUrl()}/${name}`, { method: 'OPTIONS' });
  }
}

/** Vitest calls this only when a run includes tests of a project that lists it. */
export default async function setup() {
  const emulators = await ensureEmulators();
  const starting = emulators.areNew ? startFunctions().catch(noop) : undefined;
  return async () => {
    await starting;
    await emulators.stop();
  };
}
