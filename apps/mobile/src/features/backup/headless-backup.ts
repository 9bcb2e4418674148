import type { Platform } from '../../platform/types';
import { getAppServices } from '../../services/app-services';
import { runInBackground } from './background-run';

/** A wake with no screens. If the app is alive, or opens meanwhile, both use the same engine. */
export async function runHeadlessBackup(platform: Platform, signal: AbortSignal): Promise<void> {
  const account = await getAppServices(platform).ready();
  if (account) await runInBackground({ platform, ...account }, signal);
}
