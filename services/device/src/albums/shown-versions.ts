import { anyOf } from '../assets/writes';
import type { Database } from '../database/tables';
import { findItemIds } from '../feed/received-queries';
import { sharedEntries } from './places';

/** Those of the versions that the account sees in its library, a family album or a friend's post. */
export async function findShownVersions(db: Database, accountId: string, versionIds: string[]) {
  const versions = await db
    .selectFrom('asset_versions as version')
    .innerJoin('assets', 'assets.id', 'version.asset_id')
    .select('version.id')
    .where('version.id', '=', anyOf(versionIds))
    .whereRef('assets.current_version_id', '=', 'version.id')
    .where('assets.deleted_at', 'is', null)
    .where((eb) => {
      // Not `exists`, for which the planner may choose to read every shared entry.
      const entry = sharedEntries(db, accountId)
        .select('entry.id')
        .where('entry.asset_id', '=', eb.ref('assets.id'))
        .limit(1);
      return eb.or([eb('assets.account_id', '=', accountId), eb(entry, 'is not', null)]);
    })
    .execute();
  return [...versions, ...(await findItemIds(db, accountId, versionIds))].map(({ id }) => id);
}
