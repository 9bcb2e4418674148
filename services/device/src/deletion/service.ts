import { RECENTLY_DELETED_DAYS } from '@hearthroll/contracts';
import { changeAssets } from '../assets/service';
import { removeAssets, setDeletedAt } from '../assets/writes';
import type { Caller, Context } from '../context';
import type { Database } from '../database/tables';
import { daysBefore } from '../days';
import { paths } from '../disks/paths';
import { picturePaths } from '../files/stored-file';
import { enqueue, enqueueSnapshot, type Jobs } from '../jobs/queue';
import { buryUnusedFiles, findDeletedBefore, findDeletedParts } from './queries';

/** Purges come in bursts, and one snapshot takes all their rows out of the catalog. */
const SNAPSHOT_AFTER_PURGE_MS = 60_000;

export type DeletionService = ReturnType<typeof createDeletionService>;

/** The one way in which an original is condemned. It takes only what is in Recently deleted. */
async function purge(tx: Database, accountId: string, assetIds: string[]): Promise<void> {
  const parts = await findDeletedParts(tx, accountId, assetIds);
  if (parts.length === 0) return;
  await removeAssets(
    tx,
    accountId,
    parts.map((part) => part.asset_id),
  );
  const fileIds = await buryUnusedFiles(
    tx,
    parts.map((part) => part.file_id),
  );
  await enqueue(tx, 'erase', { accountId, fileIds });
  await enqueueSnapshot(tx, accountId, SNAPSHOT_AFTER_PURGE_MS);
}

export function createDeletionService(context: Context) {
  const { db, mirror, catalog, now } = context;

  const mark = (caller: Caller, assetIds: string[], at: Date | null) =>
    changeAssets(context, caller, assetIds, (tx) =>
      setDeletedAt(tx, caller.accountId, assetIds, at),
    );

  return {
    delete: (caller: Caller, assetIds: string[]) => mark(caller, assetIds, new Date(now())),
    restore: (caller: Caller, assetIds: string[]) => mark(caller, assetIds, null),
    purge: (caller: Caller, assetIds: string[]) =>
      changeAssets(context, caller, assetIds, (tx) => purge(tx, caller.accountId, assetIds)),

    /** Needs no key, so it goes on while the account is locked. */
    async purgeExpired(accountId: string): Promise<void> {
      const before = daysBefore(now(), RECENTLY_DELETED_DAYS);
      while ((await findDeletedBefore(db, accountId, before)).length > 0) {
        await catalog.commit(accountId, async (tx) =>
          purge(tx, accountId, await findDeletedBefore(tx, accountId, before)),
        );
      }
    },

    /** Bytes leave the disks only after the journal has their tombstones. */
    erase: async ({ accountId, fileIds }: Jobs['erase']): Promise<void> => {
      await catalog.settle(accountId);
      await mirror.remove(
        fileIds.flatMap((id) => [
          paths.original(accountId, id),
          paths.playback(accountId, id),
          ...picturePaths(accountId, id),
        ]),
        { inAnyOrder: true },
      );
    },
  };
}
