import { DAY_MS } from '@hearthroll/contracts';
import { STAGING_FOLDER } from './file-access';
import { cache, INCOMING_FOLDER, MAP_FOLDER } from './file-cache';

/** A paused upload resumes from its copy. One that has waited longer is copied again. */
const KEEP_STAGED_MS = 7 * DAY_MS;

/** Removes the half-written and forgotten files of runs that were killed. */
export async function sweepLeftovers(): Promise<void> {
  // Some file systems keep times in whole seconds, and this run's own files must stay.
  const launchMs = Date.now() - 1000;
  // First, before this run can open a map.
  await cache.remove(MAP_FOLDER);
  for (const folder of [INCOMING_FOLDER, STAGING_FOLDER]) {
    for (const { name, modifiedMs } of await cache.list(folder)) {
      const keepMs = name.endsWith('.partial') ? 0 : KEEP_STAGED_MS;
      if (modifiedMs + keepMs < launchMs) await cache.remove(`${folder}/${name}`);
    }
  }
}
