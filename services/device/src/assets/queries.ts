import type { PartRole } from '@hearthroll/contracts';
import { type Expression, type InferResult, sql, type SqlBool } from 'kysely';
import { PREPARED } from '../database/prepared';
import type { Database } from '../database/tables';
import { SHOWS_LESS } from '../edits/kept-back';
import { anyOf } from './writes';

interface PartRow {
  id: string;
  role: 'original' | 'earlier' | PartRole;
  shows: boolean;
  /** Base 64. */
  sealed: string;
}

/** One statement, so that an asset is never seen between two of its changes. */
function wholeAssets(db: Database, accountId: string) {
  return db
    .selectFrom('assets')
    .innerJoin('asset_versions as shown', 'shown.id', 'assets.current_version_id')
    .where('assets.account_id', '=', accountId)
    .selectAll('assets')
    .select([
      'shown.width',
      'shown.height',
      'shown.duration_ms',
      'shown.edit',
      'shown.picture_state',
      'shown.picture_problem',
      'shown.sealed as version_sealed',
      sql<PartRow[]>`(
        select json_agg(
          json_build_object(
            'id', id, 'role', role, 'shows', file_id = shown.file_id,
            'sealed', encode(sealed, 'base64')
          )
          order by role, id
        ) from asset_parts where asset_id = assets.id
      )`.as('parts'),
    ]);
}

export type AssetRow = InferResult<ReturnType<typeof wholeAssets>>[number];

/** Where a page ended: its last row's place in the order. */
export interface PagePosition {
  day: string;
  at: Date;
  id: string;
}

interface PageRequest {
  after: PagePosition | undefined;
  limit: number;
  from?: string;
  to?: string;
  /** Narrows the timeline, to an album for example. */
  only?: Expression<SqlBool>;
}

export function findAsset(db: Database, accountId: string, assetId: string) {
  return wholeAssets(db, accountId)
    .where('assets.id', '=', assetId)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

export function findAssets(db: Database, accountId: string, ids: string[]) {
  return wholeAssets(db, accountId).where('assets.id', '=', anyOf(ids)).execute();
}

export function timelinePage(db: Database, accountId: string, page: PageRequest) {
  const { after, from, to, only } = page;
  let query = wholeAssets(db, accountId).where('deleted_at', 'is', null);
  if (only) query = query.where(only);
  if (from) query = query.where('day', '>=', from);
  // With both bounds PostgreSQL would start each page at `to` and walk down to the cursor.
  if (to && !(after && after.day <= to)) query = query.where('day', '<=', to);
  if (after) {
    query = query.where(
      sql<boolean>`(day, taken_at, assets.id) < (${after.day}, ${after.at}, ${after.id})`,
    );
  }
  return query
    .orderBy(sql`day desc, taken_at desc, assets.id desc`)
    .limit(page.limit)
    .execute();
}

export function deletedPage(db: Database, accountId: string, { after, limit }: PageRequest) {
  let query = wholeAssets(db, accountId).where('deleted_at', 'is not', null);
  if (after)
    query = query.where(sql<boolean>`(deleted_at, assets.id) < (${after.at}, ${after.id})`);
  return query
    .orderBy(sql`deleted_at desc, assets.id desc`)
    .limit(limit)
    .execute();
}

/**
 * One statement, so that a client can build on the days with deltas from that change. `days` is
 * what stands between a JSON array's brackets.
 */
export function timelineDays(db: Database, accountId: string, since?: number) {
  const days = sql`timeline_days where account_id = ${accountId}`;
  const isWanted = since === undefined ? sql`count > 0` : sql`change > ${since}`;
  return db
    .selectNoFrom([
      sql<number>`coalesce(
        (select change from change_counters where account_id = ${accountId}), 0
      )`.as('change'),
      sql<string>`(
        select coalesce(string_agg(as_json, ','), '')
        from (select as_json from ${days} and ${isWanted} order by day desc) wanted
      )`.as('days'),
    ])
    .$if(since !== undefined, (query) =>
      query.select(sql<number>`(select coalesce(sum(count), 0) from ${days})`.as('total')),
    )
    .executeTakeFirstOrThrow();
}

/** The change in which the `count`th asset after `since` changed or went, if there are so many. */
export async function nthChange(db: Database, accountId: string, since: number, count: number) {
  const { rows } = await sql<{ change: number }>`
    (select change from assets
     where account_id = ${accountId} and change > ${since} order by change limit ${count})
    union all
    (select change from tombstones
     where account_id = ${accountId} and change > ${since} and kind = 'asset'
     order by change limit ${count})
    order by change offset ${count - 1} limit 1`.execute(db);
  return rows[0]?.change;
}

const changedIn = (since: number, upTo: number) =>
  sql<boolean>`change > ${since} and change <= ${upTo}`;

export function changedAssets(db: Database, accountId: string, since: number, upTo: number) {
  return wholeAssets(db, accountId).where(changedIn(since, upTo)).orderBy('change').execute();
}

export async function removedAssetIds(
  db: Database,
  accountId: string,
  since: number,
  upTo: number,
) {
  const tombstones = await db
    .selectFrom('tombstones')
    .select('id')
    .where('account_id', '=', accountId)
    .where('kind', '=', 'asset')
    .where(changedIn(since, upTo))
    .execute();
  return tombstones.map((tombstone) => tombstone.id);
}

export async function countOwnAssets(db: Database, accountId: string, ids: string[]) {
  const { count } = await db
    .selectFrom('assets')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('account_id', '=', accountId)
    .where('id', '=', anyOf(ids))
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * Whether a lone file in this folder may become a part of that asset. No folder loses a file by
 * it: a host with no folder moves in, unless the folder has a copy of it already.
 */
export const mayJoin = (folderId: Expression<unknown>, hostId: Expression<unknown> | string) =>
  sql<boolean>`(${folderId} is null or exists (
    select from assets heir
    where heir.id = ${hostId} and (heir.folder_id = ${folderId} or heir.folder_id is null and not exists (
      select from asset_versions first
      join asset_parts copy using (file_id)
      join assets twin on twin.id = copy.asset_id
      where first.id = heir.original_version_id and twin.folder_id = ${folderId}
    ))
  ))`;

/**
 * The library's assets that are nothing but this file, and so can give way to `hostId`, which
 * holds it too. None can while the host is in Recently deleted.
 */
export async function findLoneHolders(db: Database, fileId: string, hostId: string) {
  const { rows } = await sql<Pick<AssetRow, 'id' | 'favourite' | 'folder_id' | 'sealed'>>`
    select assets.id, favourite, folder_id, assets.sealed
    from asset_parts join assets on assets.id = asset_id
    where file_id = ${fileId} and deleted_at is null
      and (select count(*) from asset_parts where asset_id = assets.id) = 1 and not ${SHOWS_LESS}
      and ${mayJoin(sql.ref('assets.folder_id'), hostId)}
      and (select deleted_at is null from assets where id = ${hostId})`.execute(db);
  return rows;
}
