/** Statements that change assets. Each runs inside `catalog.commit`. */
import { type Insertable, sql, type Updateable } from 'kysely';
import { PREPARED } from '../database/prepared';
import type { Database, Tables } from '../database/tables';

export const anyOf = (ids: string[]) => sql<string>`any(${ids}::uuid[])`;

/** For assets picked by id. Put plainly, it can lead the planner through all that is deleted. */
export const IS_DELETED = sql<boolean>`(num_nulls(deleted_at) = 0)`;

export async function insertAsset(tx: Database, asset: Insertable<Tables['assets']>) {
  await tx.insertInto('assets').values(asset).execute();
}

export async function insertVersion(tx: Database, version: Insertable<Tables['asset_versions']>) {
  await tx.insertInto('asset_versions').values(version).execute();
}

/** One statement, as the account's other uploads wait for each. */
export async function insertWithOriginal(
  tx: Database,
  asset: Insertable<Tables['assets']>,
  part: Insertable<Tables['asset_parts']>,
  version: Insertable<Tables['asset_versions']>,
) {
  await tx
    .with('asset', (db) => db.insertInto('assets').values(asset))
    .with('part', (db) => db.insertInto('asset_parts').values(part))
    .insertInto('asset_versions')
    .values(version)
    .modifyEnd(PREPARED)
    .execute();
}

/** Resolves to false if the asset has that file already. */
export async function insertPart(tx: Database, part: Insertable<Tables['asset_parts']>) {
  const inserted = await tx
    .insertInto('asset_parts')
    .values(part)
    .onConflict((conflict) => conflict.columns(['asset_id', 'file_id']).doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** With no values it still gives the asset a new change number, for a change to a part or version. */
export async function updateAsset(
  tx: Database,
  id: string,
  values: Updateable<Tables['assets']> = {},
) {
  await tx
    .updateTable('assets')
    .set({ id, ...values })
    .where('id', '=', id)
    .execute();
}

export async function updateVersion(
  tx: Database,
  id: string,
  values: Updateable<Tables['asset_versions']>,
) {
  await tx.updateTable('asset_versions').set(values).where('id', '=', id).execute();
}

export async function resealPart(tx: Database, id: string, sealed: Buffer) {
  await tx.updateTable('asset_parts').set({ sealed }).where('id', '=', id).execute();
}

const updateOwn = (tx: Database, accountId: string, ids: string[]) =>
  tx.updateTable('assets').where('account_id', '=', accountId).where('id', '=', anyOf(ids));

export async function setFavourite(
  tx: Database,
  accountId: string,
  ids: string[],
  favourite: boolean,
) {
  await updateOwn(tx, accountId, ids)
    .set({ favourite })
    .where('favourite', '!=', favourite)
    .execute();
}

/** Deleting twice does not restart an asset's days in Recently deleted. */
export async function setDeletedAt(
  tx: Database,
  accountId: string,
  ids: string[],
  at: Date | null,
) {
  await updateOwn(tx, accountId, ids)
    .set({ deleted_at: at })
    .where(IS_DELETED, '=', at === null)
    .execute();
}

/** Removes assets with their versions and parts, and leaves tombstones. Their files stay. */
export async function removeAssets(tx: Database, accountId: string, ids: string[]) {
  await sql`
    with gone as (delete from assets where account_id = ${accountId} and id = ${anyOf(ids)} returning id)
    insert into tombstones (id, account_id, kind) select id, ${accountId}, 'asset' from gone
  `.execute(tx);
}
