/** Which files an import has put under which album title, whatever became of them since. */
import { type Insertable, sql } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database, Tables } from '../database/tables';

export async function findImportedFileIds(db: Database, titleKey: Buffer, fileIds: string[]) {
  const rows = await db
    .selectFrom('album_imports')
    .select('file_id')
    .where('title_key', '=', titleKey)
    .where('file_id', '=', anyOf(fileIds))
    .execute();
  return new Set(rows.map((row) => row.file_id));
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

/** Inside `catalog.commit`. */
export async function noteImports(
  tx: Database,
  accountId: string,
  titleKey: Buffer,
  fileIds: string[],
): Promise<void> {
  await sql`
    insert into album_imports (account_id, title_key, file_id)
    select ${accountId}, ${titleKey}, unnest(${fileIds}::uuid[])`.execute(tx);
}

export const findImportRows = (db: Database, fileIds: string[]) =>
  db
    .selectFrom('album_imports')
    .select(['file_id', 'title_key'])
    .where('file_id', '=', anyOf(fileIds))
    .execute();

/** Inside `catalog.commit`. */
export async function insertImportRows(
  tx: Database,
  rows: Insertable<Tables['album_imports']>[],
): Promise<void> {
  await tx
    .insertInto('album_imports')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
