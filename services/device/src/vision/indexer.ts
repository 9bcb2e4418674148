import { setTimeout as sleep } from 'node:timers/promises';
import { type DeviceTask, hasErrorCode } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import type { Context, KeyHolder } from '../context';
import type { Erasure } from '../family/erasure';
import { findVersionFile } from '../files/queries';
import { openStoredFile } from '../files/stored-file';
import type { ProcessingService } from '../processing/service';
import { createBacklog, type Pass } from './backlog';
import { areThumbnailsDue, type Look, markDone } from './queries';
import type { PassName } from './tables';
import { LookError, type Models } from './types';

const CHECK_AGAIN_MS = 500;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30 * 60_000;
/** After this many failures in a row, In progress says that the work is stuck. */
const STUCK_AFTER_FAILURES = 3;

export interface IndexerParts {
  activity: Erasure['activity'];
  processing: ProcessingService;
}

/** Shows pictures to the models, one at a time and in turns between accounts, while all is quiet. */
export function createIndexer(
  context: Context,
  { activity, processing, models }: IndexerParts & { models: Models },
  passes: Record<PassName, Pass>,
) {
  const { db, mirror, vault, catalog, log } = context;
  const backlog = createBacklog(context, passes);
  /** The accounts that may have work, in the order of their turns. */
  const due = new Set<string>();
  const everUnlocked = new Set<string>();
  const failures = new Map<string, number>();
  /** By account and task: the most that were waiting since there last were none. */
  const peaks = new Map<string, number>();
  const listeners: ((accountId?: string) => void)[] = [];
  const closing = new AbortController();
  let state: 'held' | 'idle' | 'working' = 'held';
  let working = Promise.resolve();
  let quietFromMs = 0;
  /** Grows whenever a pass is switched, which voids the look that is under way. */
  let round = 0;

  /** No picture is begun for this long. */
  function holdBack(forMs: number): void {
    quietFromMs = Math.max(quietFromMs, performance.now() + forMs);
  }

  /** Undefined for a picture that has gone, or that both sound disks have lost. */
  async function previewOf(holder: KeyHolder, versionId: string) {
    const file = await findVersionFile(db, holder.accountId, versionId);
    const stored = file && (await openStoredFile(context, holder, file).readPicture('preview'));
    try {
      return stored ?? (await processing.makePictures(holder, versionId))?.report.pictures?.preview;
    } catch (error) {
      const areDisksSound = (await mirror.states()).every((disk) => disk === 'ok');
      if (!hasErrorCode(error, 'FILE_DAMAGED') || !areDisksSound) throw error;
    }
  }

  /** Resolves to whether the picture is finished with. */
  async function lookAt(holder: KeyHolder, look: Look, isVoid: () => boolean): Promise<boolean> {
    const subject = { assetId: look.asset_id, versionId: look.version_id };
    const preview = await previewOf(holder, subject.versionId);
    try {
      if (preview && !isVoid()) await passes[look.pass].look(holder, subject, preview);
    } catch (error) {
      if (!(error instanceof LookError)) throw error;
      if (error.code === 'INTERRUPTED') return false;
      log.fault('A picture is left out of search', error.cause, { ...subject, pass: look.pass });
    }
    return !isVoid();
  }

  /** A locked account loses its turn, and gets another when it is unlocked. */
  async function takeTurn(accountId: string): Promise<void> {
    const [key, begunIn] = [vault.keyOf(accountId), round];
    const look = key && (await backlog.next(accountId));
    if (!key || !look) return void failures.delete(accountId);
    if (await lookAt({ accountId, key }, look, () => round !== begunIn)) await markDone(db, look);
    else holdBack(CHECK_AGAIN_MS);
    due.add(accountId);
    failures.delete(accountId);
    for (const listener of listeners) listener(accountId);
  }

  function retryLater(accountId: string, error: unknown): void {
    if (closing.signal.aborted) return;
    log.fault('Indexing failed and will be tried again', error, { accountId });
    const earlier = failures.get(accountId) ?? 0;
    failures.set(accountId, earlier + 1);
    const delayMs = Math.min(FIRST_RETRY_MS * 4 ** earlier, LONGEST_RETRY_MS);
    setTimeout(() => resume(accountId), delayMs).unref();
    for (const listener of listeners) listener(accountId);
  }

  async function work(): Promise<void> {
    // A set's iterator also visits what is added meanwhile.
    for (const accountId of due) {
      const isBusy = async () =>
        performance.now() < quietFromMs || (await areThumbnailsDue(db).catch(() => true));
      while (!closing.signal.aborted && (await isBusy())) {
        await sleep(CHECK_AGAIN_MS, null, closing).catch(noop);
      }
      if (closing.signal.aborted) return;
      due.delete(accountId);
      await activity
        .track(accountId, takeTurn(accountId))
        .catch((error: unknown) => retryLater(accountId, error));
    }
    state = 'idle';
  }

  function resume(...accountIds: string[]): void {
    for (const accountId of accountIds) due.add(accountId);
    if (state !== 'idle') return;
    state = 'working';
    working = work();
  }

  function wake(accountId: string): void {
    if (!failures.has(accountId)) resume(accountId);
  }
  catalog.onChange(wake);
  vault.onUnlock((accountId) => {
    everUnlocked.add(accountId);
    resume(accountId);
  });

  function taskOf(accountId: string, kind: 'index' | 'faces', remaining = 0): DeviceTask[] {
    const name = `${accountId}/${kind}`;
    const peak = remaining && Math.max(remaining, peaks.get(name) ?? 0);
    peaks.set(name, peak);
    if (remaining === 0) return [];
    const isStuck = (failures.get(accountId) ?? 0) >= STUCK_AFTER_FAILURES;
    const progress = Math.floor(100 * (1 - remaining / peak));
    return [{ id: kind, kind, state: isStuck ? 'error' : 'running', progress, remaining }];
  }

  return {
    start(): void {
      state = 'idle';
      resume();
    },

    /** For a pass that has come on for everyone. */
    resumeAll: () => resume(...everUnlocked),

    holdBack,

    /** For a pass that is switched: what is under way is dropped, and so is what it had done. */
    async reset(pass: PassName, accountId?: string): Promise<void> {
      round++;
      quietFromMs = 0;
      await models.release();
      await backlog.forget(pass, accountId);
      resume(...everUnlocked);
      for (const listener of listeners) listener(accountId);
    },

    async tasksOf(accountId: string): Promise<DeviceTask[]> {
      const { content = 0, freeText = 0, faces } = await backlog.count(accountId);
      return [
        ...taskOf(accountId, 'index', Math.max(content, freeText)),
        ...taskOf(accountId, 'faces', faces),
      ];
    },
    onChange: (listener: (accountId?: string) => void) => void listeners.push(listener),

    async close(): Promise<void> {
      round++;
      closing.abort();
      await Promise.all([models.release(), working]);
      await models.release();
    },
  };
}
