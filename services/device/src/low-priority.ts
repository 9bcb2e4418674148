import { constants, setPriority } from 'node:os';
import { attempt, once } from 'es-toolkit';
import { Folder } from './disks/folder';

/**
 * Puts this process behind all that someone is waiting for. Linux keeps a priority for each thread.
 * One that has ended, or is lower already, refuses.
 */
export const lowerOwnPriority = once(async (): Promise<void> => {
  for (const thread of (await new Folder('/proc/self').list('task')) ?? [process.pid]) {
    attempt(() => setPriority(Number(thread), constants.priority.PRIORITY_BELOW_NORMAL));
  }
});
