import { basename, dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import type { Backlog } from '../disks/backlog';
import { kindOf, placeOf } from '../disks/kinds';
import type { Member } from '../disks/pair';
import type { Mender } from './mender';
import { type OnProgress, sweep } from './sweep';

/** How long a file that is being written to is left alone. */
const BUSY_WAIT_MS = 1000;

/**
 * Brings a disk that is behind, or new, level with the sound one, while both take new writes. What
 * it has copied stays copied, so it can be cut off at any moment and begun again.
 */
export async function catchUp(
  context: Context,
  mender: Mender,
  disk: Member,
  backlog: Backlog,
  { signal, onProgress }: { signal: AbortSignal; onProgress: OnProgress },
): Promise<void> {
  const { mirror, catalog } = context;

  async function goThroughAll(): Promise<void> {
    const faults: unknown[] = [];
    const folders = sweep(context, mender, { isThorough: false, signal, onProgress });
    for await (const { busy, errors } of folders) {
      backlog.miss(busy.filter((path) => !backlog.inStep.has(path)));
      if (faults.length === 0) faults.push(...errors);
    }
    if (faults.length > 0) throw faults[0];
  }

  async function makeUpFor(path: string): Promise<void> {
    if (kindOf(path) === 'catalog') {
      const isStillThere = (await mirror.list(dirname(path))).includes(basename(path));
      if (isStillThere) await catalog.snapshot(placeOf(path).accountId ?? '');
      return;
    }
    const { those, errors } = await mender.mend([path], { isThorough: true, signal });
    if (errors.length > 0) throw errors[0];
    backlog.miss(those('busy'));
    if (!backlog.missed.has(path)) backlog.inStep.add(path);
  }

  await mirror.pair.markSole();
  try {
    while (!backlog.isEmpty) {
      if (backlog.isUnknown) {
        backlog.isUnknown = false;
        await goThroughAll();
      }
      for (const path of [...backlog.missed]) {
        backlog.missed.delete(path);
        await makeUpFor(path);
      }
      // A disk that was unmounted meanwhile would have seemed to have nothing to copy.
      await mirror.pair.checkLabels();
      if (!backlog.isEmpty) await sleep(BUSY_WAIT_MS, null, { signal });
    }
    signal.throwIfAborted();
  } catch (error) {
    backlog.isUnknown = true;
    throw error;
  }
  await mirror.pair.promote(disk);
}
