/** Statements that change albums. Each runs inside `catalog.commit`, which reseals their grants. */
import { type Insertable, sql, type Updateable } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database, Tables } from '../database/tables';

export async function insertAlbum(tx: Database, album: Insertable<Tables['albums']>) {
  await tx.insertInto('albums').values(album).execute();
}

/** With no values it still gives the row a new change number. */
export async function updateAlbum(
  tx: Database,
  id: string,
  values: Updateable<Tables['albums']> = {},
) {
  await tx
    .updateTable('albums')
    .set({ id, ...values })
    .where('id', '=', id)
    .execute();
}

export async function deleteAlbum(tx: Database, id: string) {
  await tx.deleteFrom('albums').where('id', '=', id).execute();
}

/** Resolves to how many were new to it. The newest of an album's first assets becomes its cover. */
export async function addEntries(tx: Database, accountId: string, rowId: string, ids: string[]) {
  const { numAffectedRows } = await sql`
    insert into album_assets (account_id, album_id, asset_id)
    select account_id, ${rowId}, id from assets
    where account_id = ${accountId} and id = ${anyOf(ids)}
    on conflict do nothing`.execute(tx);
  await sql`
    update albums set cover_asset_id = coalesce(cover_asset_id, (
      select assets.id from assets join asset_versions shown on shown.id = current_version_id
      where assets.id = ${anyOf(ids)} and deleted_at is null
      order by picture_state = 'failed', taken_at desc, assets.id desc limit 1
    )) where id = ${rowId}`.execute(tx);
  return Number(numAffectedRows);
}

export async function removeEntries(tx: Database, rowId: string, assetIds: string[]) {
  await tx
    .deleteFrom('album_assets')
    .where('album_id', '=', rowId)
    .where('asset_id', '=', anyOf(assetIds))
    .execute();
  await updateAlbum(tx, rowId);
}

/** Puts an asset in every album that holds one of those which it replaces, and on their covers. */
export async function passAlbumsOn(tx: Database, fromIds: string[], heirId: string) {
  await sql`
    with held as (select account_id, album_id from album_assets where asset_id = ${anyOf(fromIds)}),
    covered as (
      update albums set cover_asset_id = ${heirId}
      where id in (select album_id from held) and cover_asset_id = ${anyOf(fromIds)}
    )
    insert into album_assets (account_id, album_id, asset_id)
    select distinct account_id, album_id, ${heirId}::uuid from held
    on conflict do nothing`.execute(tx);
}
