import { type InferResult, sql } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database } from '../database/tables';

/** An account's own albums, and those shared with it by someone who is still in the family. */
function visibleAlbums(db: Database, accountId: string) {
  return db
    .selectFrom('albums')
    .innerJoin('accounts as maker', 'maker.id', 'albums.account_id')
    .leftJoin('album_members as place', (join) =>
      join.onRef('place.album_id', '=', 'albums.id').on('place.member_id', '=', accountId),
    )
    .where('maker.disabled_at', 'is', null)
    .where('albums.shared_album_id', 'is', null)
    .where(sql<boolean>`(albums.account_id = ${accountId} or place.id is not null)`)
    .selectAll('albums')
    .select(['place.id as place_id', 'place.wrapped_key']);
}

export type AlbumRow = InferResult<ReturnType<typeof visibleAlbums>>[number];

export function findAlbums(db: Database, accountId: string) {
  return visibleAlbums(db, accountId)
    .orderBy(sql`albums.created_at desc, albums.id`)
    .execute();
}

export function findAlbum(db: Database, accountId: string, albumId: string) {
  return visibleAlbums(db, accountId).where('albums.id', '=', albumId).executeTakeFirst();
}

export async function countOwnAlbums(db: Database, accountId: string): Promise<number> {
  const { count } = await db
    .selectFrom('albums')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('account_id', '=', accountId)
    .where('shared_album_id', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

const entriesOf = (db: Database, rowIds: string[]) =>
  db.selectFrom('album_assets').where('album_id', '=', anyOf(rowIds));

/** With those in Recently deleted, which may come back. */
export async function countEntries(db: Database, rowIds: string[]): Promise<number> {
  const { count } = await entriesOf(db, rowIds)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * By album row. It takes off the few that are deleted, rather than look at every asset. That is no
 * join: a planner that expects none to be deleted would compare each of them with each entry.
 */
export async function countShown(db: Database, rowIds: string[]): Promise<Map<string, number>> {
  const { rows } = await sql<{ album_id: string; count: number }>`
    select album_id, sum(step) as count from (
      select album_id, 1 as step from album_assets
      union all
      select unnest(array(select album_id from album_assets where asset_id = assets.id)), -1
      from assets where deleted_at is not null
    ) steps
    where album_id = ${anyOf(rowIds)}
    group by album_id`.execute(db);
  return new Map(rows.map((row) => [row.album_id, row.count]));
}

/** The chosen cover while it is in the album, and otherwise the newest asset. */
export async function findCovers(
  db: Database,
  albums: { id: string; chosen: string | null; row_ids: string[] }[],
) {
  const shown = sql`
    select asset_id from album_assets join assets on assets.id = asset_id
    where album_id = any(album.row_ids) and deleted_at is null`;
  const { rows } = await sql<{ id: string; asset_id: string }>`
    select album.id, cover.*
    from json_to_recordset(${JSON.stringify(albums)}) as album(id uuid, chosen uuid, row_ids uuid[]),
    lateral (
      (${shown} and asset_id = album.chosen)
      union all
      (${shown} order by day desc, taken_at desc, assets.id desc limit 1)
      limit 1
    ) cover`.execute(db);
  return rows;
}

export async function findAssetIds(db: Database, rowIds: string[]): Promise<string[]> {
  const entries = await entriesOf(db, rowIds)
    .innerJoin('assets', 'assets.id', 'asset_id')
    .select('asset_id')
    .where('deleted_at', 'is', null)
    .orderBy(sql`day desc, taken_at desc, assets.id desc`)
    .execute();
  return entries.map((entry) => entry.asset_id);
}

/** Those of the album rows that hold any of the assets. */
export function findHoldingRows(db: Database, rowIds: string[], assetIds: string[]) {
  return entriesOf(db, rowIds)
    .select(['album_id as id', 'account_id'])
    .where('asset_id', '=', anyOf(assetIds))
    .distinct()
    .execute();
}

/** Whether any of the ids is no asset of this account's, and never was. */
export async function namesStranger(db: Database, accountId: string, assetIds: string[]) {
  const { rows } = await sql`
    select from unnest(${assetIds}::uuid[]) as named(id)
    where not exists (select from assets where id = named.id and account_id = ${accountId})
      and not exists (
        select from tombstones where id = named.id::text and account_id = ${accountId}
      )`.execute(db);
  return rows.length > 0;
}

export const isInAlbum = (rowId: string) =>
  sql<boolean>`assets.id in (select asset_id from album_assets where album_id = ${rowId})`;

export const isAmong = (assetIds: string[]) => sql<boolean>`assets.id = ${anyOf(assetIds)}`;
