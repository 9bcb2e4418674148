import { type InferResult, sql } from 'kysely';
import type { PagePosition } from '../assets/queries';
import { anyOf } from '../assets/writes';
import type { Database } from '../database/tables';

export async function findGrantingAccounts(db: Database): Promise<string[]> {
  const grants = await db.selectFrom('grants').select('account_id').distinct().execute();
  return grants.map((grant) => grant.account_id);
}

export function findExpiredGrants(db: Database, now: Date) {
  return db
    .selectFrom('grants')
    .select(['account_id', sql<string[]>`array_agg(id)`.as('ids')])
    .where('expires_at', '<=', now)
    .groupBy('account_id')
    .execute();
}

/** None that has expired, or whose account is disabled or being erased. */
export function findLiveGrant(db: Database, tokenHash: Buffer, now: Date) {
  return db
    .selectFrom('grants')
    .innerJoin('accounts', 'accounts.id', 'grants.account_id')
    .select(['grants.id', 'grants.account_id', 'expires_at', 'sealed_title'])
    .where('token_hash', '=', tokenHash)
    .where('accounts.disabled_at', 'is', null)
    .where(sql<boolean>`(expires_at is null or expires_at > ${now})`)
    .executeTakeFirst();
}

/** Only current versions of what is in the library, whatever a row may still hold. */
function liveItems(db: Database, grantIds: string[]) {
  return (
    db
      .selectFrom('grant_items as item')
      .innerJoin('assets', 'assets.id', 'item.asset_id')
      .innerJoin('asset_versions as shown', 'shown.id', 'item.version_id')
      .innerJoin('files', 'files.id', 'shown.file_id')
      // Only a plain comparison lets a page be read from the index in order.
      .where('grant_id', '=', grantIds.length === 1 ? sql<string>`${grantIds[0]}` : anyOf(grantIds))
      // As one opaque test, or the planner expects next to no rows and sorts them all.
      .where(
        sql<boolean>`coalesce(
          item.sealed is not null and deleted_at is null and version_id = current_version_id, false
        )`,
      )
  );
}

function wholeItems(db: Database, grantIds: string[]) {
  return liveItems(db, grantIds)
    .select([
      'item.grant_id',
      'item.asset_id',
      'item.version_id',
      'item.day',
      'item.taken_at',
      'item.sealed',
      'assets.kind',
      'assets.taken_offset_minutes',
      'shown.file_id',
      'shown.width',
      'shown.height',
      'shown.duration_ms',
      'shown.picture_state',
      'files.byte_size',
    ])
    .$narrowType<{ sealed: Buffer }>();
}

export type ItemRow = InferResult<ReturnType<typeof wholeItems>>[number];

export function findItem(db: Database, grantIds: string[], assetId: string) {
  return wholeItems(db, grantIds).where('item.asset_id', '=', assetId).executeTakeFirst();
}

export function itemPage(
  db: Database,
  grantIds: string[],
  { after, limit, oldestFirst }: { after?: PagePosition; limit: number; oldestFirst?: boolean },
) {
  const [order, beyond] = oldestFirst ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`];
  let query = wholeItems(db, grantIds);
  if (after) {
    const position = sql`(${after.day}, ${after.at}, ${after.id})`;
    query = query.where(
      sql<boolean>`(item.day, item.taken_at, item.asset_id) ${beyond} ${position}`,
    );
  }
  return query
    .orderBy(sql`item.day ${order}, item.taken_at ${order}, item.asset_id ${order}`)
    .limit(limit)
    .execute();
}

export function countItems(db: Database, grantIds: string[]) {
  return liveItems(db, grantIds)
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`count(*) filter (where assets.kind = 'video')`.as('videoCount'),
      sql<number>`coalesce(sum(files.byte_size), 0)::bigint`.as('byteSize'),
      sql<string | null>`min(item.day)`.as('firstDay'),
      sql<string | null>`max(item.day)`.as('lastDay'),
    ])
    .executeTakeFirstOrThrow();
}
