import { sql } from 'kysely';
import type { KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { termOf } from '../search/terms';
import type { AccountKey } from '../vault/account-key';

/** Null for an asset that the index has not seen yet. */
const hasFacet = (key: AccountKey, facetId: string) =>
  sql<boolean>`(
    select ${termOf(key, facetId)}::bigint = any(facets) from search_entries where id = assets.id
  )`;

export const IS_FAVOURITE = sql<boolean>`assets.favourite`;

/** The day is the asset's own, so that a corrected date counts before it is indexed. */
export const isMemory = (key: AccountKey, days: string[]) =>
  sql<boolean>`(
    assets.day = any(${days}::date[]) and shown.picture_state = 'ready'
    and not ${hasFacet(key, 'type/screenshot')}
  )`;

/** A year's cover is a favourite if it can be, then a still, then one with people in it. */
export async function memoryYears(db: Database, { accountId, key }: KeyHolder, days: string[]) {
  const { rows } = await sql<{ year: number; count: number; cover_id: string }>`
    select extract(year from day)::integer as year, count(*) as count, (array_agg(
      assets.id order by favourite desc, kind = 'video', ${hasFacet(key, 'thing/person')} desc,
        taken_at desc, assets.id
    ))[1] as cover_id
    from assets join asset_versions shown on shown.id = assets.current_version_id
    where assets.account_id = ${accountId} and deleted_at is null and ${isMemory(key, days)}
    group by 1 order by 1 desc`.execute(db);
  return rows;
}

/** Those of these days on which the library has anything. */
export async function daysWithAssets(db: Database, accountId: string, days: string[]) {
  const rows = await db
    .selectFrom('timeline_days')
    .select('day')
    .where('account_id', '=', accountId)
    .where('day', '=', sql<string>`any(${days}::date[])`)
    .where('count', '>', 0)
    .execute();
  return rows.map(({ day }) => day);
}

export async function countFavourites(db: Database, accountId: string) {
  const { count } = await db
    .selectFrom('assets')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('account_id', '=', accountId)
    .where('deleted_at', 'is', null)
    .where(IS_FAVOURITE)
    .executeTakeFirstOrThrow();
  return count;
}
