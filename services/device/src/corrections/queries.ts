import { type Selectable, sql } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database, Tables } from '../database/tables';

export type CorrectableRow = Pick<
  Selectable<Tables['assets']>,
  'id' | 'taken_at' | 'taken_offset_minutes' | 'favourite' | 'sealed'
>;

export function findRows(db: Database, accountId: string, ids: string[]) {
  return db
    .selectFrom('assets')
    .select(['id', 'taken_at', 'taken_offset_minutes', 'favourite', 'sealed'])
    .where('account_id', '=', accountId)
    .where('id', '=', anyOf(ids))
    .execute();
}

/** For each of these files, one asset that holds it: in the library, if any is. */
export function findHolders(db: Database, accountId: string, hashKeys: Buffer[]) {
  return db
    .selectFrom('files')
    .innerJoin('asset_parts', 'asset_parts.file_id', 'files.id')
    .innerJoin('assets', 'assets.id', 'asset_parts.asset_id')
    .select(['assets.id', 'files.hash_key'])
    .distinctOn('files.hash_key')
    .where('files.account_id', '=', accountId)
    .where('files.hash_key', '=', sql<Buffer>`any(${hashKeys}::bytea[])`)
    .orderBy(sql`files.hash_key, assets.deleted_at is not null, assets.id`)
    .execute();
}

/** Inside `catalog.commit`. */
export async function updateRows(tx: Database, rows: CorrectableRow[]): Promise<void> {
  if (rows.length === 0) return;
  const column = (name: keyof CorrectableRow) => rows.map((row) => row[name]);
  await sql`
    update assets
    set (taken_at, taken_offset_minutes, favourite, sealed) =
      (given.taken_at, given.offset_minutes, given.favourite, given.sealed)
    from unnest(
      ${column('id')}::uuid[], ${rows.map((row) => row.taken_at.toISOString())}::timestamptz[],
      ${column('taken_offset_minutes')}::smallint[], ${column('favourite')}::boolean[],
      ${column('sealed')}::bytea[]
    ) as given (id, taken_at, offset_minutes, favourite, sealed)
    where assets.id = given.id`.execute(tx);
}
