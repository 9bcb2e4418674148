/** Statements that run for each photo, and take PostgreSQL longer to plan than to carry out. */
import { hash } from 'node:crypto';
import { type PostgresPool, sql } from 'kysely';
import type { Pool } from 'pg';

const MARK = '/* prepared */';

/** Ends a statement that each connection plans once, so one plan must suit all of its values. */
export const PREPARED = sql.raw(MARK);

/** Kysely cannot name a statement, which is what makes `pg` prepare it. */
export function preparingPool(pool: Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ text, values, name: text.endsWith(MARK) ? hash('sha1', text) : undefined });
      return { query: query as never, release: (destroy) => client.release(destroy) };
    },
    end: () => pool.end(),
  };
}
