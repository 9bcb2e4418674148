import { sql } from 'kysely';
import type { Database } from '../database/tables';

/**
 * Makes a version that a backup or an import has brought current, inside `catalog.commit`. A crop
 * or trim goes on showing instead, or links would give what it took away with nobody asking.
 */
export async function showArrival(tx: Database, assetId: string, versionId: string) {
  await sql`
    update assets set current_version_id = coalesce(
      (select id from asset_versions where id = current_version_id and edit - 'rotate' <> '{}'),
      ${versionId}
    ) where id = ${assetId}`.execute(tx);
}
