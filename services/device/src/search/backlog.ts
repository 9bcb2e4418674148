/** Statements that keep track of which assets are still to be indexed. */
import type { LibraryMark } from '@hearthroll/contracts';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { INDEX_FORMAT } from './entry';

const REMADE_TABLES = ['search_backlog', 'search_entries', 'search_facets'] as const;

const cursorOf = (db: Database, accountId: string, epoch: string) =>
  db
    .selectFrom('search_cursors')
    .select('change')
    .where('account_id', '=', accountId)
    .where('epoch', '=', epoch)
    .where('format', '=', INDEX_FORMAT);

/** Adds what has changed since the cursor. Without one of this epoch, it starts all over. */
export async function addChanges(db: Database, accountId: string, { epoch, change }: LibraryMark) {
  const cursor = await cursorOf(db, accountId, epoch).executeTakeFirst();
  if (cursor?.change === change) return;
  await db.transaction().execute(async (tx) => {
    for (const table of cursor ? [] : REMADE_TABLES) {
      await tx.deleteFrom(table).where('account_id', '=', accountId).execute();
    }
    const changedSince = (since: number) =>
      sql`account_id = ${accountId} and change > ${since} and change <= ${change}`;
    const { numAffectedRows } = await sql`
      insert into search_backlog (id, account_id)
      select id, account_id from assets where ${changedSince(cursor?.change ?? -1)}
      union
      select id::uuid, account_id from tombstones
      where kind = 'asset' and ${changedSince(cursor?.change ?? change)}`.execute(tx);
    if (!cursor && !numAffectedRows) return;
    const reached = { epoch, change, format: INDEX_FORMAT };
    await tx
      .insertInto('search_cursors')
      .values({ account_id: accountId, ...reached })
      .onConflict((conflict) => conflict.column('account_id').doUpdateSet(reached))
      .execute();
  });
}

/** It does nothing if the version has gone meanwhile. */
export async function addSighting(
  db: Database,
  accountId: string,
  versionId: string,
  sealed: Buffer,
) {
  await sql`
    with version as (
      select id, account_id, asset_id from asset_versions
      where id = ${versionId} and account_id = ${accountId} for key share
    ), kept as (
      insert into search_sightings select id, account_id, ${sealed} from version
      on conflict (id) do update set sealed = excluded.sealed
    )
    insert into search_backlog (id, account_id) select asset_id, account_id from version
  `.execute(db);
}

export function nextTurns(db: Database, accountId: string, limit: number) {
  return db
    .selectFrom('search_backlog')
    .select(['id', 'turn'])
    .where('account_id', '=', accountId)
    .orderBy('turn')
    .limit(limit)
    .execute();
}

export async function endTurns(tx: Database, accountId: string, turns: number[]) {
  await tx
    .deleteFrom('search_backlog')
    .where('account_id', '=', accountId)
    .where('turn', '=', sql<number>`any(${turns}::bigint[])`)
    .execute();
}

/** Counts changes that have not reached the backlog too, so there is no moment of false rest. */
export async function countWaiting(db: Database, accountId: string, epoch: string) {
  const { rows } = await sql<{ count: number }>`
    select (select count(*) from search_backlog where account_id = ${accountId}) + (
      select count(*) from assets
      where account_id = ${accountId} and change > coalesce(${cursorOf(db, accountId, epoch)}, -1)
        and change <= (select change from change_counters where account_id = ${accountId})
    ) as count`.execute(db);
  return rows[0]?.count ?? 0;
}
