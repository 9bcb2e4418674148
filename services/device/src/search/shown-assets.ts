import type { Asset } from '@hearthroll/contracts';
import { compact } from 'es-toolkit';
import { findAssets } from '../assets/queries';
import { toAsset } from '../assets/record';
import type { KeyHolder } from '../context';
import type { Database } from '../database/tables';

/** The asset for each id. One that was deleted a moment ago, and is still indexed, gives null. */
export async function shownAssets(
  db: Database,
  { accountId, key }: KeyHolder,
  ids: (string | null)[],
): Promise<(Asset | null)[]> {
  const rows = (await findAssets(db, accountId, compact(ids))).filter((row) => !row.deleted_at);
  const assets = new Map<string | null, Asset>(rows.map((row) => [row.id, toAsset(key, row)]));
  return ids.map((id) => assets.get(id) ?? null);
}
