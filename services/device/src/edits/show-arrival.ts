import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { SHOWS_LESS } from './kept-back';

/**
 * Makes a version that a backup or an import has brought current, inside `catalog.commit`. One that
 * keeps something back goes on showing instead, or links would give that with nobody asking.
 */
export async function showArrival(tx: Database, assetId: string, versionId: string) {
  await sql`
    update assets
    set current_version_id = case when ${SHOWS_LESS} then current_version_id else ${versionId} end
    where id = ${assetId}`.execute(tx);
}
