import { setImmediate as letItStart } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { ownerColumnOf } from './queries';
import { CATALOGUED_TABLES } from './tables';

const ROWS_PER_FETCH = 500;

/** PostgreSQL makes the cursor's next rows while the last ones are being written. */
async function* fetchAhead(tx: Database) {
  const page = sql<{ put: string }>`fetch ${sql.lit(ROWS_PER_FETCH)} from snapshot`;
  let next = page.execute(tx);
  for (let rows; ({ rows } = await next).rows.length > 0;) {
    next = page.execute(tx);
    const ended = next.catch(noop);
    await letItStart();
    try {
      yield rows;
    } finally {
      await ended;
    }
  }
}

/**
 * All of an account's rows, some of one table at a time, each as the JSON of its `CatalogEntry`.
 * `tx` must be a transaction.
 */
export async function* everyRow(tx: Database, accountId: string) {
  for (const table of CATALOGUED_TABLES) {
    const owner = ownerColumnOf(table);
    await sql`
      declare snapshot no scroll cursor for
      select to_json(t)::text as put from ${sql.table(table)} t where ${owner} = ${accountId}
    `.execute(tx);
    for await (const rows of fetchAhead(tx)) {
      yield { table, entries: rows.map(({ put }) => `{"table":"${table}","put":${put}}`) };
    }
    await sql`close snapshot`.execute(tx);
  }
}
