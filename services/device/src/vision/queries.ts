import { type Selectable, sql } from 'kysely';
import type { Database, Tables } from '../database/tables';
import type { PassName } from './tables';

/** One pass over one picture. */
export type Look = Selectable<Tables['looks']>;

const deviceEpoch = sql<string>`(select epoch from device)`;

/** A restore starts a new epoch, and may have lost what the models found before it. */
export async function forgetEarlierEpochs(db: Database): Promise<void> {
  await db.deleteFrom('look_cursors').where('epoch', '!=', deviceEpoch).execute();
}

export async function forgetPass(db: Database, pass: PassName, accountId?: string): Promise<void> {
  const cursors = db.deleteFrom('look_cursors').where('pass', '=', pass);
  await (accountId ? cursors.where('account_id', '=', accountId) : cursors).execute();
}

export function findCursors(db: Database, accountId: string) {
  return db.selectFrom('look_cursors').selectAll().where('account_id', '=', accountId).execute();
}

/** Brings a pass's list in line with the assets that changed or went after `since`. */
export async function listWork(
  db: Database,
  { accountId, pass }: { accountId: string; pass: PassName },
  since: number,
  upTo: number,
): Promise<void> {
  const isNew = sql`account_id = ${accountId} and change > ${since} and change <= ${upTo}`;
  await sql`
    with changed as (
      select id, current_version_id, taken_at, deleted_at is null and (
        select picture_state = 'ready' from asset_versions where id = current_version_id
      ) as is_wanted
      from assets where ${isNew}
    ), dropped as (
      delete from looks where pass = ${pass} and (
        asset_id = any(array(select id::uuid from tombstones where kind = 'asset' and ${isNew}))
        or asset_id = any(array(select id from changed where not is_wanted)) and not is_done
      )
    ), listed as (
      insert into looks (account_id, pass, asset_id, version_id, taken_at)
      select ${accountId}, ${pass}, id, current_version_id, taken_at from changed where is_wanted
      on conflict (asset_id, pass) do update set version_id = excluded.version_id, is_done = false
      where looks.version_id <> excluded.version_id
    )
    insert into look_cursors values (${accountId}, ${pass}, ${deviceEpoch}, ${upTo})
    on conflict (account_id, pass) do update set change = excluded.change`.execute(db);
}

const waiting = (db: Database, accountId: string, passes: PassName[]) =>
  db
    .selectFrom('looks')
    .where('account_id', '=', accountId)
    .where('pass', 'in', passes)
    .where(sql<boolean>`not is_done`);

/** The newest picture first, as that is the likeliest to be searched for. */
export function findNextLook(db: Database, accountId: string, passes: PassName[]) {
  return waiting(db, accountId, passes)
    .selectAll()
    .orderBy(sql`taken_at desc, asset_id, pass`)
    .limit(1)
    .executeTakeFirst();
}

export function countWaiting(db: Database, accountId: string, passes: PassName[]) {
  return waiting(db, accountId, passes)
    .select(({ fn }) => ['pass', fn.countAll<number>().as('count')])
    .groupBy('pass')
    .execute();
}

export async function markDone(db: Database, { asset_id, pass, version_id }: Look): Promise<void> {
  await db
    .updateTable('looks')
    .set({ is_done: true })
    .where((eb) => eb.and({ asset_id, pass, version_id }))
    .execute();
}

/** One that keeps failing is not due, and so holds nothing up. */
export async function areThumbnailsDue(db: Database): Promise<boolean> {
  const { rows } = await sql`
    select from graphile_worker.jobs
    where task_identifier = 'analyse' and run_at <= now() and attempts < max_attempts
    limit 1`.execute(db);
  return rows.length > 0;
}
