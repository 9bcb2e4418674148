/** The steps that imports have taken, whatever became of their results since. */
import type { Insertable } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database, Tables } from '../database/tables';

/** Those of the files for which the step has been taken. */
export async function findMarkedFileIds(db: Database, stepKey: Buffer, fileIds: string[]) {
  const rows = await db
    .selectFrom('import_marks')
    .select('file_id')
    .where('step_key', '=', stepKey)
    .where('file_id', '=', anyOf(fileIds))
    .execute();
  return new Set(rows.map((row) => row.file_id));
}

/** The marks of these files, and those of no file. */
export function findMarks(db: Database, accountId: string, fileIds: string[]) {
  return db
    .selectFrom('import_marks')
    .select(['file_id', 'step_key'])
    .where('account_id', '=', accountId)
    .where((eb) => eb('file_id', '=', anyOf(fileIds)).or('file_id', 'is', null))
    .execute();
}

/** Inside `catalog.commit`. */
export async function insertMarks(tx: Database, rows: Insertable<Tables['import_marks']>[]) {
  if (rows.length === 0) return;
  await tx
    .insertInto('import_marks')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function findImportedAlbumId(db: Database, accountId: string, titleKey: Buffer) {
  const album = await db
    .selectFrom('albums')
    .select('id')
    .where('account_id', '=', accountId)
    .where('import_key', '=', titleKey)
    .executeTakeFirst();
  return album?.id;
}
