import { MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** Everyone whose account is not on its way out, the owner first. */
export function listMembers(db: Database) {
  return db
    .selectFrom('accounts')
    .leftJoin('storage_use', 'account_id', 'id')
    .select(['id', 'username', 'role', 'key_id', 'disabled_at', 'bytes'])
    .select(
      sql<Date | null>`(select max(created_at) from asset_versions where account_id = accounts.id)`.as(
        'last_backup_at',
      ),
    )
    .where('erasing', 'is distinct from', 'account')
    .orderBy('role', 'desc')
    .orderBy('username')
    .execute();
}

export function findStanding(db: Database, accountId: string) {
  return db
    .selectFrom('accounts')
    .select(['username', 'role', 'key_id', 'disabled_at', 'erasing'])
    .where('id', '=', accountId)
    .executeTakeFirst();
}

export function findByUsername(db: Database, username: string) {
  return db.selectFrom('accounts').selectAll().where('username', '=', username).executeTakeFirst();
}

/**
 * Deletes one batch of an account's rows, and says whether there were any. Each leaves a tombstone
 * if the account stays.
 */
export async function burySome(
  tx: Database,
  accountId: string,
  kind: 'asset' | 'file' | 'phone',
): Promise<boolean> {
  const table = sql.table(`${kind}s`);
  const { rows } = await sql`
    with gone as (
      delete from ${table} where id = any(array(
        select id from ${table} where account_id = ${accountId} limit ${MAX_BATCH_SIZE}
      )) returning id
    ), buried as (
      insert into tombstones (id, account_id, kind)
      select gone.id, accounts.id, ${kind} from gone, accounts
      where accounts.id = ${accountId} and erasing = 'library'
    )
    select from gone limit 1`.execute(tx);
  return rows.length > 0;
}

/** These have steps of their own in an erasure, or outlast it. */
const ERASED_APART = [
  'asset_parts',
  'asset_versions',
  'assets',
  'catalog_outbox',
  'change_counters',
  'files',
  'phones',
  'tombstones',
  'uploads',
];

/**
 * Deletes the account's rows from every other table that has any: grants, albums, friends, the
 * search index. The schema names those tables, so one that is added later cannot be forgotten.
 */
export async function deleteBelongings(tx: Database, accountId: string): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema() and table_type = 'BASE TABLE'
      and column_name = 'account_id' and table_name <> all(${ERASED_APART})`.execute(tx);
  for (const { name } of rows) {
    await sql`delete from ${sql.table(name)} where account_id = ${accountId}`.execute(tx);
  }
}

/** What still tells of a library once its assets and files are tombstones. */
export async function deleteTraces(tx: Database, accountId: string): Promise<void> {
  await deleteBelongings(tx, accountId);
  await tx
    .updateTable('tombstones')
    .set({ hash_key: null })
    .where('account_id', '=', accountId)
    .where('hash_key', 'is not', null)
    .execute();
}

/** One tombstone stands for the account and for all that it had. */
export async function buryAccount(tx: Database, id: string): Promise<void> {
  await tx.deleteFrom('tombstones').where('account_id', '=', id).execute();
  await tx.deleteFrom('accounts').where('id', '=', id).execute();
  await tx.insertInto('tombstones').values({ id, account_id: id, kind: 'account' }).execute();
}

export function findBuriedAccounts(db: Database) {
  return db
    .selectFrom('change_counters')
    .innerJoin('tombstones', 'id', 'change_counters.account_id')
    .select('id')
    .where('kind', '=', 'account')
    .execute();
}

export function listUploads(db: Database, accountId: string) {
  return db.selectFrom('uploads').select('id').where('account_id', '=', accountId).execute();
}

export function listBuriedPhones(db: Database, accountId: string) {
  const tombstones = db.selectFrom('tombstones').select('id').where('kind', '=', 'phone');
  return tombstones.where('account_id', '=', accountId).execute();
}
