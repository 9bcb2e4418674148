import { ensureEmulators } from './emulators';

/** Vitest calls this only when a run includes tests of a project that lists it. */
export default async function setup() {
  const emulators = await ensureEmulators();
  return () => emulators.stop();
}
