import { sql } from 'kysely';
import { PREPARED } from '../database/prepared';
import type { Database } from '../database/tables';
import type { CatalogEntry, Row } from './format';
import { CATALOGUED_TABLES } from './tables';

const ROWS_PER_FETCH = 500;

export const ownerColumnOf = (table: string) => sql.ref(table === 'accounts' ? 'id' : 'account_id');

/** Also locks the account's counter, so that its transactions run one after another. */
export async function takeChangeNumber(tx: Database, accountId: string): Promise<number> {
  const { change } = await tx
    .selectNoFrom(sql<number>`current_change(${accountId})`.as('change'))
    .executeTakeFirstOrThrow();
  return change;
}

export async function lastChange(db: Database, accountId: string): Promise<number> {
  const counter = await db
    .selectFrom('change_counters')
    .select('change')
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  return counter?.change ?? 0;
}

export function unjournalled(db: Database, accountId: string, after: number) {
  return db
    .selectFrom('catalog_outbox')
    .select(['change', sql<CatalogEntry[]>`json_agg(entry order by id)`.as('entries')])
    .where('account_id', '=', accountId)
    .where('change', '>', after)
    .groupBy('change')
    .orderBy('change')
    .modifyEnd(PREPARED)
    .execute();
}

export async function clearOutbox(db: Database, accountId: string, after: number, upTo: number) {
  await db
    .deleteFrom('catalog_outbox')
    .where('account_id', '=', accountId)
    .where('change', '>', after)
    .where('change', '<=', upTo)
    .execute();
}

export function listCounters(db: Database) {
  return db.selectFrom('change_counters').selectAll().execute();
}

export async function cataloguedAccounts(db: Database): Promise<string[]> {
  const counters = await listCounters(db);
  return counters.filter((row) => row.after_restore !== 'unreadable').map((row) => row.account_id);
}

/** All of an account's rows, some of one table at a time. `tx` must be a transaction. */
export async function* everyRow(tx: Database, accountId: string): AsyncGenerator<CatalogEntry[]> {
  for (const table of CATALOGUED_TABLES) {
    const owner = ownerColumnOf(table);
    await sql`
      declare snapshot no scroll cursor for
      select to_json(t) as put from ${sql.table(table)} t where ${owner} = ${accountId}
    `.execute(tx);
    const page = sql<{ put: Row }>`fetch ${sql.lit(ROWS_PER_FETCH)} from snapshot`;
    for (let rows; ({ rows } = await page.execute(tx)).rows.length > 0;) {
      yield rows.map(({ put }) => ({ table, put }));
    }
    await sql`close snapshot`.execute(tx);
  }
}
