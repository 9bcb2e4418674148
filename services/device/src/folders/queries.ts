import { MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { type Insertable, sql, type Updateable } from 'kysely';
import type { Database, Tables } from '../database/tables';

const foldersOf = (db: Database, accountId: string) =>
  db.selectFrom('camera_folders as folder').selectAll().where('account_id', '=', accountId);

export const findFolders = (db: Database, accountId: string) => foldersOf(db, accountId).execute();

export function findFolder(db: Database, accountId: string, id: string) {
  return foldersOf(db, accountId).where('id', '=', id).executeTakeFirst();
}

/** One folder, or all of them, each with its count and its newest asset. */
export function findWholeFolders(db: Database, accountId: string, id?: string) {
  const shown = sql`from assets where folder_id = folder.id and deleted_at is null`;
  const folders = foldersOf(db, accountId).select([
    sql<number>`(select count(*) ${shown})`.as('count'),
    sql<string | null>`(select id ${shown} order by day desc, taken_at desc, id desc limit 1)`.as(
      'cover_id',
    ),
  ]);
  return (id ? folders.where('id', '=', id) : folders).execute();
}

export const isInFolder = (id: string) => sql<boolean>`assets.folder_id = ${id}`;

/** The folder's asset that holds this file: one in the library, before one that is deleted. */
export function findHolderIn(db: Database, folderId: string, fileId: string) {
  return db
    .selectFrom('asset_parts')
    .innerJoin('assets', 'assets.id', 'asset_id')
    .select(['asset_id', 'deleted_at'])
    .where('file_id', '=', fileId)
    .where('folder_id', '=', folderId)
    .orderBy('deleted_at', (order) => order.desc().nullsFirst())
    .executeTakeFirst();
}

export async function insertFolder(tx: Database, folder: Insertable<Tables['camera_folders']>) {
  await tx.insertInto('camera_folders').values(folder).execute();
}

export async function updateFolder(
  tx: Database,
  id: string,
  values: Updateable<Tables['camera_folders']>,
) {
  await tx
    .updateTable('camera_folders')
    .set({ id, ...values })
    .where('id', '=', id)
    .execute();
}

/** Resolves to undefined, and does nothing, if the asset is in a folder already. */
export function moveIntoFolder(tx: Database, assetId: string, folderId: string) {
  return tx
    .updateTable('assets')
    .set({ folder_id: folderId })
    .where('id', '=', assetId)
    .where('folder_id', 'is', null)
    .returning('original_version_id')
    .executeTakeFirst();
}

/** Takes one batch of assets out of the folder, and the folder away with the last. True if gone. */
export async function dissolveFolder(tx: Database, id: string): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update assets set folder_id = null
    where id = any(array(select id from assets where folder_id = ${id} limit ${MAX_BATCH_SIZE}))
  `.execute(tx);
  if (Number(numAffectedRows) === MAX_BATCH_SIZE) return false;
  await tx.deleteFrom('camera_folders').where('id', '=', id).execute();
  return true;
}
