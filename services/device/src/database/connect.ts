import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { MIGRATIONS } from './migrations';
import { preparingPool } from './prepared';
import type { Database, Tables } from './tables';

const POOL_SIZE = 10;

export function connect(databaseUrl: string, log: Log): { pool: pg.Pool; db: Database } {
  const types = new pg.TypeOverrides();
  // Sizes and change numbers stay far below 2^53, and a day is a label, not an instant.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);

  // In a large library PostgreSQL would compile statements for far longer than they run.
  const options = '-c jit=off';
  const pool = new pg.Pool({ connectionString: databaseUrl, max: POOL_SIZE, types, options });
  const onError = (error: Error) => log.fault('A database connection broke', error);
  pool.on('error', onError).on('connect', (client) => client.on('error', onError));
  return {
    pool,
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool: preparingPool(pool) }) }),
  };
}

/** Resolves to whether any migration ran. */
export async function migrate(db: Database, { inTransaction = false } = {}): Promise<boolean> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const migrator = new Migrator({ db, provider, disableTransactions: inTransaction });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw new Error('The database could not be prepared', { cause: error });
  return results.length > 0;
}
