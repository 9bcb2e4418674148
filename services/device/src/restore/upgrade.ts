import { sql } from 'kysely';
import { everyRow } from '../catalog/every-row';
import type { Batch, CatalogEntry } from '../catalog/format';
import { MIGRATIONS, SCHEMA_VERSION } from '../database/migrations';
import type { Database } from '../database/tables';
import { beginLoad, type Load } from './load';

/**
 * Takes an older server's rows through the migrations that came after them, in a schema that is
 * never committed, and gives them as they would be written today.
 */
export async function* upgraded(
  db: Database,
  accountId: string,
  batches: AsyncIterable<Batch>,
): AsyncGenerator<Batch> {
  const tx = await db.startTransaction().execute();
  let version = 0;
  let load: Load | undefined;

  async function migrateTo(next: number): Promise<void> {
    await load?.flush();
    await load?.prune();
    await load?.finish();
    for (const migration of Object.values(MIGRATIONS).slice(version, next)) await migration.up(tx);
    version = next;
  }

  try {
    await sql`create schema upgrade; set local search_path = upgrade`.execute(tx);
    for await (const { schemaVersion, entries } of batches) {
      if (!load || schemaVersion > version) {
        await migrateTo(schemaVersion);
        load = await beginLoad(tx);
      }
      await load.add(entries);
    }
    await migrateTo(SCHEMA_VERSION);
    for await (const { entries } of everyRow(tx, accountId)) {
      const parsed = entries.map((json) => JSON.parse(json) as CatalogEntry);
      yield { schemaVersion: version, entries: parsed };
    }
  } finally {
    await tx.rollback().execute();
  }
}
