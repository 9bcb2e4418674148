import { type Migration, sql } from 'kysely';
import { LIBRARY } from './001-library';
import { CATALOG } from './002-catalog';

const script = (text: string): Migration => ({
  up: async (db) => void (await sql.raw(text).execute(db)),
});

export const MIGRATIONS = {
  '001-library': script(LIBRARY),
  '002-catalog': script(CATALOG),
};

export const SCHEMA_VERSION = Object.keys(MIGRATIONS).length;
