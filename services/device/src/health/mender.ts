import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { hasErrorCode, MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Context } from '../context';
import { unlessMissing } from '../disks/folder';
import { kindOf, placeOf } from '../disks/kinds';
import { type Outcome, reconcile } from '../disks/reconcile';
import type { Damage } from './damage';
import { findFacts, originalIdsIn } from './facts';
import { isDamaged } from './queries';

/** Node has four threads for files, and one is left for the family. */
const FILES_AT_ONCE = 3;
const GIVE_WAY_MS = 20;
/** A video that will not play is asked for again and again, and each look reads all of it. */
const DOUBT_AGAIN_AFTER_MS = 10 * 60_000;

export interface MendOptions {
  isThorough: boolean;
  signal: AbortSignal;
  onFile?: () => void;
}

export type Mender = ReturnType<typeof createMender>;

/** Brings files into line on both disks, by what the catalog says of them. It needs no key. */
export function createMender(context: Context, damage: Damage, closing: AbortSignal) {
  const { mirror, log, now } = context;
  const { pair } = mirror;
  const aFewAtOnce = pLimit(FILES_AT_ONCE);
  const oneDoubtAtATime = pLimit(1);
  const postponed = new Set<string>();
  const beyondHelpAt = new LRUCache<string, number>({ max: MAX_BATCH_SIZE });

  /** The files are one account's. Every one is tried, whatever becomes of the others. */
  async function mend(filePaths: string[], options: MendOptions, limit = aFewAtOnce) {
    const factsOf = await findFacts(context, filePaths);
    const outcomes = new Map<string, Outcome>();
    const errors: unknown[] = [];
    const mendOne = async (path: string) => {
      try {
        options.signal.throwIfAborted();
        if (pair.turns.isWriting) await sleep(GIVE_WAY_MS);
        outcomes.set(path, await reconcile(pair, path, factsOf(path), options));
      } catch (error) {
        if (hasErrorCode(error, 'DEVICE_FULL') && postponed.size < MAX_BATCH_SIZE)
          postponed.add(path);
        errors.push(error);
      }
      options.onFile?.();
    };
    await Promise.all(filePaths.map((path) => limit(mendOne, path)));
    options.signal.throwIfAborted();

    const those = (...wanted: Outcome[]) =>
      [...outcomes].filter(([, outcome]) => wanted.includes(outcome)).map(([path]) => path);
    // Also a copy that was there already may be one that an interrupted repair made.
    for (const path of uniqBy(those('copied', 'same', 'unsettled'), dirname)) {
      for (const disk of pair.working) {
        await pair.attempt(disk, () => unlessMissing(disk.folder.flushName(path)));
      }
    }
    const { accountId = '' } = placeOf(filePaths[0] ?? '');
    const good = options.isThorough ? those('copied', 'same') : those('copied');
    await damage.acquit(accountId, originalIdsIn(good));
    // One that had no row to be judged by may have been committed since.
    const bad = those('unsettled').filter((path) => factsOf(path).checksum !== undefined);
    await damage.suspect(accountId, originalIdsIn(bad));
    for (const path of those('unsettled').filter((path) => kindOf(path) === 'other')) {
      log.fault('No copy of a file can be shown to be good', undefined, { path });
      damage.announce();
    }
    return { those, errors };
  }

  async function settleDoubts(): Promise<void> {
    for (const path of mirror.doubts.paths) {
      if (closing.aborted || !pair.sound) return;
      mirror.doubts.paths.delete(path);
      // The catalog and unfinished uploads see to their own copies.
      if (['catalog', 'incoming'].includes(kindOf(path))) continue;
      if (now() < (beyondHelpAt.get(path) ?? -Infinity) + DOUBT_AGAIN_AFTER_MS) continue;
      const { those, errors } = await mend(
        [path],
        { isThorough: true, signal: closing },
        pLimit(1),
      );
      for (const error of errors) log.fault('A bad copy could not be mended', error);
      if (those('unsettled').length > 0 && (await isStillDamaged(path)))
        beyondHelpAt.set(path, now());
    }
  }

  async function isStillDamaged(path: string): Promise<boolean> {
    const [fileId] = originalIdsIn([path]);
    return !fileId || isDamaged(context.db, fileId);
  }

  /** Mends the copies that reads have stumbled over. */
  function heal(): void {
    if (mirror.doubts.paths.size === 0 || oneDoubtAtATime.pendingCount > 0) return;
    oneDoubtAtATime(settleDoubts).catch((error: unknown) => {
      if (!closing.aborted) log.fault('A bad copy could not be mended', error);
    });
  }

  return {
    mend,
    heal,
    settled: () => oneDoubtAtATime(() => undefined),

    /** For when there is room again, or another disk. */
    retry(): void {
      beyondHelpAt.clear();
      for (const path of postponed) mirror.doubt(path);
      postponed.clear();
    },
  };
}
