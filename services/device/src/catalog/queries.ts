import { sql } from 'kysely';
import { PREPARED } from '../database/prepared';
import type { Database } from '../database/tables';
import type { CatalogEntry } from './format';

export const ownerColumnOf = (table: string) => sql.ref(table === 'accounts' ? 'id' : 'account_id');

/** Also locks the account's counter, so that its transactions run one after another. */
export async function takeChangeNumber(tx: Database, accountId: string): Promise<number> {
  const { change } = await tx
    .selectNoFrom(sql<number>`current_change(${accountId})`.as('change'))
    .modifyEnd(PREPARED)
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
    .modifyEnd(PREPARED)
    .execute();
}

export function listCounters(db: Database) {
  return db.selectFrom('change_counters').selectAll().execute();
}

export async function cataloguedAccounts(db: Database): Promise<string[]> {
  const counters = await listCounters(db);
  return counters.filter((row) => row.after_restore !== 'unreadable').map((row) => row.account_id);
}
