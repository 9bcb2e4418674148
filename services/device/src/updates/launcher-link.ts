import { once } from 'node:events';
import type { LaunchMode, ToLauncher } from './releases';

export interface LauncherLink {
  /** Set while this version is on trial. It resolves once there is no going back. */
  kept?: Promise<unknown>;
  tell(message: ToLauncher): void;
}

/** Undefined for a server that the launcher did not start. */
export function linkToLauncher(): LauncherLink | undefined {
  const isIn = (mode: LaunchMode) => process.argv.includes(mode);
  if (!isIn('--launched') && !isIn('--on-trial')) return undefined;
  // The next launcher starts a server of its own.
  process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  process.channel?.unref();
  const link: LauncherLink = { tell: (message) => void process.send?.(message) };
  // A device that is set up anew starts again in this process, and is not on trial then.
  if (isIn('--on-trial')) link.kept = once(process, 'message').then(() => delete link.kept);
  return link;
}
