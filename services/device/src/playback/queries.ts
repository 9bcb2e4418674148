import type { Database, Tables } from '../database/tables';

export type PlaybackRow = Tables['playback_copies'];

export function findPlayback(db: Database, fileId: string): Promise<PlaybackRow | undefined> {
  return db
    .selectFrom('playback_copies')
    .selectAll()
    .where('file_id', '=', fileId)
    .executeTakeFirst();
}

/** Rejects if the file has been purged. */
export async function insertPlayback(db: Database, row: PlaybackRow): Promise<void> {
  await db
    .insertInto('playback_copies')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deletePlayback(db: Database, fileId: string): Promise<void> {
  await db.deleteFrom('playback_copies').where('file_id', '=', fileId).execute();
}

export async function deleteFailures(db: Database): Promise<void> {
  await db.deleteFrom('playback_copies').where('state', '=', 'failed').execute();
}

/** Whether the file is still stored, for an account that is in use. */
export async function isFileLive(db: Database, fileId: string): Promise<boolean> {
  const file = await db
    .selectFrom('files')
    .innerJoin('accounts', 'accounts.id', 'files.account_id')
    .select('files.id')
    .where('files.id', '=', fileId)
    .where('disabled_at', 'is', null)
    .executeTakeFirst();
  return file !== undefined;
}
