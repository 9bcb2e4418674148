import { hasErrorCode } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import { updateAsset } from '../assets/writes';
import type { Context, KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { whileRoomLasts } from '../disks/append';
import { paths } from '../disks/paths';
import { clearDamage, findFileRow, setChecksum } from '../health/queries';
import { enqueueAnalysis } from '../jobs/queue';
import { IncomingFile } from '../uploads/incoming-file';
import { type FileRow, openStoredFile } from './stored-file';

const oneAtATime = pLimit(1);

export async function recordWhole(tx: Database, accountId: string, fileId: string): Promise<void> {
  for (const version of await clearDamage(tx, fileId)) {
    await updateAsset(tx, version.asset_id);
    await enqueueAnalysis(tx, accountId, version.id);
  }
}

/**
 * Writes both copies of an original anew, under its old key, so its pictures, links and everything
 * else that holds that key go on working. `plain` must be known to be its very bytes.
 */
export function rewriteOriginal(
  { db, mirror, catalog }: Context,
  { accountId, key }: KeyHolder,
  fileId: string,
  plain: AsyncIterable<Buffer>,
): Promise<void> {
  return oneAtATime(async () => {
    const row = await findFileRow(db, accountId, fileId);
    if (!row) return;
    const draft = paths.rekeyed(accountId, fileId);
    const file = IncomingFile.again(key, row.byte_size, key.openFileKey(row));
    try {
      await file.append(mirror, draft, whileRoomLasts(mirror, plain));
      await catalog.commit(accountId, async (tx) => {
        // Under the account's lock, so that a purge cannot come between and be undone.
        if (!(await findFileRow(tx, accountId, fileId))) return;
        await mirror.move(draft, paths.original(accountId, fileId));
        await setChecksum(tx, fileId, file.checksum);
        await recordWhole(tx, accountId, fileId);
      });
    } finally {
      await mirror.remove([draft]);
    }
  });
}

/** Makes a whole file of the sound chunks of both copies. False if a chunk is sound in neither. */
export async function pieceTogether(context: Context, holder: KeyHolder, row: FileRow) {
  const read = () => openStoredFile(context, holder, row).read(0, row.byte_size, { doubts: false });
  try {
    for (const pieces = read(); !(await pieces.next()).done;);
  } catch (error) {
    if (hasErrorCode(error, 'FILE_DAMAGED')) return false;
    throw error;
  }
  await rewriteOriginal(context, holder, row.id, read());
  return true;
}
