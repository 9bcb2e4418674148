import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { CatalogEntry, JournalLine } from './format';
import { CATALOGUED_TABLES } from './tables';

const SNAPSHOT_PAGE_ROWS = 500;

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

export function unjournalled(
  db: Database,
  accountId: string,
  after: number,
): Promise<JournalLine[]> {
  return db
    .selectFrom('catalog_outbox')
    .select(['change', sql<CatalogEntry[]>`json_agg(entry order by id)`.as('entries')])
    .where('account_id', '=', accountId)
    .where('change', '>', after)
    .groupBy('change')
    .orderBy('change')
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

export async function cataloguedAccounts(db: Database): Promise<string[]> {
  const counters = await db.selectFrom('change_counters').select('account_id').execute();
  return counters.map((counter) => counter.account_id);
}

/** All of an account's rows, a page at a time. `tx` must be a transaction. */
export async function* everyRow(tx: Database, accountId: string): AsyncGenerator<CatalogEntry[]> {
  for (const table of CATALOGUED_TABLES) {
    const owner = sql.ref(table === 'accounts' ? 'id' : 'account_id');
    await sql`
      declare snapshot no scroll cursor for
      select to_json(t) as put from ${sql.table(table)} t where ${owner} = ${accountId}
    `.execute(tx);
    const page = sql<{ put: object }>`fetch ${sql.lit(SNAPSHOT_PAGE_ROWS)} from snapshot`;
    for (let rows; ({ rows } = await page.execute(tx)).rows.length > 0;) {
      yield rows.map(({ put }) => ({ table, put }));
    }
    await sql`close snapshot`.execute(tx);
  }
}

/** Claims an empty database for the device, and gives the row of whichever device has it. */
export async function claimDatabase(db: Database, deviceId: string) {
  await db
    .insertInto('device')
    .values({ id: deviceId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return db.selectFrom('device').selectAll().executeTakeFirstOrThrow();
}
