import type { KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { notFound } from '../not-found';

export type History = Awaited<ReturnType<typeof findHistory>>;
export type Version = History['base'];

/** An asset's versions, the newest first, each with its file and the part that names that. */
export async function findHistory(db: Database, { accountId, key }: KeyHolder, assetId: string) {
  const rows = await db
    .selectFrom('asset_versions as version')
    .innerJoin('assets', 'assets.id', 'version.asset_id')
    .innerJoin('files', 'files.id', 'version.file_id')
    .innerJoin('asset_parts as part', (join) =>
      join.onRef('part.asset_id', '=', 'assets.id').onRef('part.file_id', '=', 'files.id'),
    )
    .where('assets.id', '=', assetId)
    .where('assets.account_id', '=', accountId)
    .selectAll('version')
    .select(['kind', 'deleted_at', 'original_version_id', 'current_version_id', 'role'])
    .select(['byte_size', 'files.sealed as file_sealed'])
    .select(['part.id as part_id', 'part.sealed as part_sealed'])
    .orderBy('version.created_at', 'desc')
    .orderBy('version.base_version_id')
    .execute();
  const asset = rows[0] ?? notFound('asset');
  const versions = rows.map((row) => ({
    ...row,
    file: { id: row.file_id, byte_size: row.byte_size, sealed: row.file_sealed },
    details: key.open('asset_parts', { id: row.part_id, sealed: row.part_sealed }),
    shown: row.sealed && key.open('asset_versions', { id: row.id, sealed: row.sealed }),
  }));
  const versionOf = (id: string) => versions.find((each) => each.id === id) ?? notFound('version');
  const current = versionOf(asset.current_version_id);
  return {
    assetId,
    isVideo: asset.kind === 'video',
    isDeleted: asset.deleted_at !== null,
    isWithoutLocation: current.edit?.withoutLocation ?? false,
    versions,
    versionOf,
    current,
    original: versionOf(asset.original_version_id),
    base: versionOf(current.base_version_id ?? current.id),
  };
}

/** For changing it: what is in Recently deleted has to be restored first. */
export async function findLiveHistory(db: Database, holder: KeyHolder, assetId: string) {
  const history = await findHistory(db, holder, assetId);
  return history.isDeleted ? notFound('asset in the library') : history;
}

/** The library's assets whose original is this file. */
export async function findCopies(db: Database, fileId: string): Promise<string[]> {
  const copies = await db
    .selectFrom('asset_parts')
    .innerJoin('assets', 'assets.id', 'asset_id')
    .select('assets.id')
    .where('file_id', '=', fileId)
    .where('role', '=', 'original')
    .where('deleted_at', 'is', null)
    .execute();
  return copies.map((copy) => copy.id);
}

export async function findAssetOfRequest(db: Database, requestKey: string) {
  const version = await db
    .selectFrom('asset_versions')
    .select('asset_id')
    .where('request_key', '=', requestKey)
    .executeTakeFirst();
  return version?.asset_id;
}
