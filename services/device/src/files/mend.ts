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
import { type FileAccess, type FileRow, openStoredFile } from './stored-file';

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
 *
 * `record` runs under the account's lock, so that a purge cannot come between and be undone. If it
 * still wants the copies it calls `putInPlace`, which resolves to their checksum.
 */
export function writeAnew(
  { mirror, catalog }: Context,
  { accountId, key }: KeyHolder,
  original: Pick<FileAccess, 'fileId' | 'size' | 'key'> & { plain: AsyncIterable<Buffer> },
  record: (tx: Database, putInPlace: () => Promise<number>) => Promise<void>,
): Promise<void> {
  return oneAtATime(async () => {
    const draft = paths.rekeyed(accountId, original.fileId);
    const file = IncomingFile.again(key, original.size, original.key);
    const putInPlace = async () => {
      await mirror.move(draft, paths.original(accountId, original.fileId));
      return file.checksum;
    };
    try {
      await file.append(mirror, draft, whileRoomLasts(mirror, original.plain));
      await catalog.commit(accountId, (tx) => record(tx, putInPlace));
    } finally {
      await mirror.remove([draft]);
    }
  });
}

/** Replaces the damaged copies of an original that has a row. */
export async function rewriteOriginal(
  context: Context,
  holder: KeyHolder,
  fileId: string,
  plain: AsyncIterable<Buffer>,
): Promise<void> {
  const { accountId } = holder;
  const row = await findFileRow(context.db, accountId, fileId);
  if (!row) return;
  const original = { fileId, size: row.byte_size, key: holder.key.openFileKey(row), plain };
  await writeAnew(context, holder, original, async (tx, putInPlace) => {
    if (!(await findFileRow(tx, accountId, fileId))) return;
    await setChecksum(tx, fileId, await putInPlace());
    await recordWhole(tx, accountId, fileId);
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
