import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { anyOf, updateAsset } from '../assets/writes';
import type { Database } from '../database/tables';
import { buryUnusedFiles } from '../deletion/queries';
import { enqueue } from '../jobs/queue';

/**
 * Removes versions inside `catalog.commit`, and condemns the files that nothing else uses. It
 * spares each asset's original, its current version and that one's base, and takes along whatever
 * else was rendered from a version that goes.
 */
export async function dropVersions(
  tx: Database,
  accountId: string,
  versionIds: string[],
): Promise<void> {
  if (versionIds.length === 0) return;
  const { rows: gone } = await sql<{ asset_id: string; file_id: string; is_rendered: boolean }>`
    delete from asset_versions version
    using assets join asset_versions shown on shown.id = assets.current_version_id
    where assets.id in (select asset_id from asset_versions where id = ${anyOf(versionIds)})
      and assets.account_id = ${accountId} and version.asset_id = assets.id
      and (version.id = ${anyOf(versionIds)} or version.base_version_id = ${anyOf(versionIds)})
      and version.id not in (assets.original_version_id, shown.id)
      and version.id is distinct from shown.base_version_id
    returning version.asset_id, version.file_id, version.edit is not null as is_rendered
  `.execute(tx);
  const assetIds = uniq(gone.map((version) => version.asset_id));
  const freed = gone.map((version) => version.file_id);

  await sql`
    delete from asset_parts part
    where asset_id = ${anyOf(assetIds)} and file_id = ${anyOf(freed)}
      and role not in ('original', 'motion', 'alternate')
      and not exists (
        select from asset_versions where asset_id = part.asset_id and file_id = part.file_id
      )`.execute(tx);
  const fileIds = await buryUnusedFiles(tx, freed);
  if (fileIds.length > 0) await enqueue(tx, 'erase', { accountId, fileIds });

  // Nobody deleted these, so backup must not skip one that was saved to a phone.
  const rendered = gone.filter((version) => version.is_rendered).map(({ file_id }) => file_id);
  await sql`update tombstones set hash_key = null where id = any(${rendered})`.execute(tx);
  for (const assetId of assetIds) await updateAsset(tx, assetId);
}
