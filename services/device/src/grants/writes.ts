/** What it takes to make and reseal grants. Each statement runs inside `catalog.commit`. */
import { type Insertable, sql } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database, Tables } from '../database/tables';

/** One asset's place in one grant. */
export interface Place {
  grant_id: string;
  asset_id: string;
  album_asset_id: string | null;
}

export async function insertGrant(tx: Database, grant: Insertable<Tables['grants']>) {
  await tx.insertInto('grants').values(grant).execute();
}

export async function deleteGrants(tx: Database, accountId: string, ids: string[]) {
  await tx
    .deleteFrom('grants')
    .where('account_id', '=', accountId)
    .where('id', '=', anyOf(ids))
    .execute();
}

export function findOwnGrants(db: Database, accountId: string, ids: string[]) {
  return db
    .selectFrom('grants')
    .select(['id', 'sealed'])
    .where('account_id', '=', accountId)
    .where('id', '=', anyOf(ids))
    .execute();
}

export function findFollowedAlbum(tx: Database, grantId: string) {
  return tx
    .selectFrom('grants')
    .innerJoin('albums', 'albums.id', 'grants.album_id')
    .select(['albums.id', 'albums.sealed'])
    .where('grants.id', '=', grantId)
    .whereRef('albums.account_id', '=', 'grants.account_id')
    .executeTakeFirst();
}

export async function setTitle(tx: Database, grantId: string, title: Buffer) {
  await tx.updateTable('grants').set({ sealed_title: title }).where('id', '=', grantId).execute();
}

export function findAlbumPlaces(tx: Database, grantId: string): Promise<Place[]> {
  return tx
    .selectFrom('grants')
    .innerJoin('album_assets as member', 'member.album_id', 'grants.album_id')
    .select(['grants.id as grant_id', 'member.asset_id', 'member.id as album_asset_id'])
    .where('grants.id', '=', grantId)
    .execute();
}

/** The places that one change touched, and, with no asset, the grants whose album's row it did. */
export async function findTouched(tx: Database, accountId: string, change: number) {
  const { rows } = await sql<Place | { grant_id: string; asset_id: null }>`
    with following as (
      select id, album_id from grants where account_id = ${accountId} and album_id is not null
    )
    select grant_id, asset_id, album_asset_id from grant_items where asset_id = any(array(
      select id from assets where account_id = ${accountId} and change = ${change}
    ))
    union
    select following.id, member.asset_id, member.id
    from following join album_assets member using (album_id) where member.change = ${change}
    union
    select following.id, null, null
    from following join albums on albums.id = following.album_id where albums.change = ${change}
  `.execute(tx);
  return rows;
}

/** Places that do not hold their asset's current version, though the asset is in the library. */
export function findStalePlaces(db: Database, accountId: string): Promise<Place[]> {
  return db
    .selectFrom('grant_items as item')
    .innerJoin('assets', 'assets.id', 'item.asset_id')
    .select(['grant_id', 'asset_id', 'album_asset_id'])
    .where('item.account_id', '=', accountId)
    .where('deleted_at', 'is', null)
    .where(sql<boolean>`(item.sealed is null or version_id <> current_version_id)`)
    .execute();
}

/** The current version of each of the account's assets, with its file and the part that names it. */
export function findShownFiles(tx: Database, accountId: string, assetIds: string[]) {
  return tx
    .selectFrom('assets')
    .innerJoin('asset_versions as shown', 'shown.id', 'assets.current_version_id')
    .innerJoin('asset_versions as first', 'first.id', 'assets.original_version_id')
    .innerJoin('files', 'files.id', 'shown.file_id')
    .innerJoin('asset_parts as part', (join) =>
      join.onRef('part.asset_id', '=', 'assets.id').onRef('part.file_id', '=', 'shown.file_id'),
    )
    .innerJoin('asset_parts as origin', (join) =>
      join.onRef('origin.asset_id', '=', 'assets.id').onRef('origin.file_id', '=', 'first.file_id'),
    )
    .select([
      'assets.id',
      'assets.day',
      'assets.taken_at',
      'assets.deleted_at',
      'shown.id as version_id',
      'shown.sealed as version_sealed',
      'files.id as file_id',
      'files.sealed as file_sealed',
      'part.id as part_id',
      'part.sealed as part_sealed',
      'origin.id as origin_id',
      'origin.sealed as origin_sealed',
    ])
    .where('assets.account_id', '=', accountId)
    .where('assets.id', '=', anyOf(assetIds))
    .execute();
}

export type ShownFile = Awaited<ReturnType<typeof findShownFiles>>[number];

type Item = Omit<Tables['grant_items'], 'id' | 'account_id'>;

export async function putItems(tx: Database, accountId: string, items: Item[]) {
  const all = (column: keyof Item) => items.map((item) => item[column]);
  await sql`
    insert into grant_items
      (account_id, grant_id, asset_id, album_asset_id, version_id, day, taken_at, sealed)
    select ${accountId}, * from unnest(
      ${all('grant_id')}::uuid[], ${all('asset_id')}::uuid[], ${all('album_asset_id')}::uuid[],
      ${all('version_id')}::uuid[], ${all('day')}::date[], ${all('taken_at')}::timestamptz[],
      ${all('sealed')}::bytea[]
    )
    on conflict (asset_id, grant_id) do update
    set (version_id, day, taken_at, sealed) =
      (excluded.version_id, excluded.day, excluded.taken_at, excluded.sealed)`.execute(tx);
}

export async function deleteItems(
  tx: Database,
  accountId: string,
  grantId: string,
  assetIds: string[],
) {
  await tx
    .deleteFrom('grant_items')
    .where('account_id', '=', accountId)
    .where('grant_id', '=', grantId)
    .where('asset_id', '=', anyOf(assetIds))
    .execute();
}
