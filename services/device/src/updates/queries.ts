import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** What a copy of the database would take, and whether this role may make one and put it back. */
export function inspectDatabase(db: Database) {
  return db
    .selectNoFrom([
      sql<number>`pg_database_size(current_database())`.as('byteSize'),
      sql<boolean>`(
        select (rolcreatedb or rolsuper) and pg_has_role(datdba, 'usage')
        from pg_roles, pg_database where rolname = current_user and datname = current_database()
      )`.as('mayCopy'),
    ])
    .executeTakeFirstOrThrow();
}
