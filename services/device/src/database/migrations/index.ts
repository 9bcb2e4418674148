import { type Migration, sql } from 'kysely';
import { LIBRARY } from './001-library';
import { CATALOG } from './002-catalog';
import { ALBUMS } from './003-albums';
import { EDITS } from './004-edits';
import { SHARING } from './005-sharing';
import { SEARCH } from './006-search';
import { VISION } from './007-vision';
import { FEED } from './008-feed';
import { HEALTH } from './009-health';

const script = (text: string): Migration => ({
  up: async (db) => void (await sql.raw(text).execute(db)),
});

export const MIGRATIONS = {
  '001-library': script(LIBRARY),
  '002-catalog': script(CATALOG),
  '003-albums': script(ALBUMS),
  '004-edits': script(EDITS),
  '005-sharing': script(SHARING),
  '006-search': script(SEARCH),
  '007-vision': script(VISION),
  '008-feed': script(FEED),
  '009-health': script(HEALTH),
};

export const SCHEMA_VERSION = Object.keys(MIGRATIONS).length;
