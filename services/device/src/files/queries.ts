import type { UploadMetadata } from '@hearthroll/contracts';
import { type Insertable, sql } from 'kysely';
import type { KeyHolder } from '../context';
import { PREPARED } from '../database/prepared';
import type { Database, Tables } from '../database/tables';

/** What a phone sends belongs to the first, and must not replace the edit of a copy. */
const FIRST_BEFORE_ITS_COPIES = sql`(
  select min(created_at) from asset_versions where asset_id = assets.id
)`;

/** The asset holds the file only as a version, which a revert or pruning would take. */
const IS_PASSING = sql<boolean>`(asset_parts.role = 'earlier' or asset_parts.role = 'edit' and exists (
  select from asset_versions where asset_id = assets.id and file_id = files.id and edit is not null
))`;

export async function insertFile(tx: Database, file: Insertable<Tables['files']>): Promise<void> {
  await tx.insertInto('files').values(file).execute();
}

/** Each stored file with an asset that holds it: one in the library, before one that is deleted. */
function heldFiles(db: Database, accountId: string) {
  return db
    .selectFrom('files')
    .innerJoin('asset_parts', 'asset_parts.file_id', 'files.id')
    .innerJoin('assets', 'assets.id', 'asset_parts.asset_id')
    .where('files.account_id', '=', accountId)
    .distinctOn('files.id')
    .orderBy('files.id')
    .orderBy(IS_PASSING)
    .orderBy('assets.deleted_at', (order) => order.desc().nullsFirst())
    .orderBy(FIRST_BEFORE_ITS_COPIES)
    .select([
      'files.id',
      'files.hash_key',
      'files.byte_size',
      'asset_parts.asset_id',
      'assets.deleted_at',
      IS_PASSING.as('is_passing'),
    ]);
}

export type HeldFile = NonNullable<Awaited<ReturnType<typeof findFileByHash>>>;

export function findFileByHash(db: Database, accountId: string, hashKey: Buffer) {
  return heldFiles(db, accountId)
    .where('files.hash_key', '=', hashKey)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

/** The asset that a part joins: the first that holds its original, unless one of them is named. */
export async function findHostId(
  db: Database,
  { accountId, key }: KeyHolder,
  { partOf, hostId }: Pick<UploadMetadata, 'partOf' | 'hostId'>,
) {
  if (!partOf) return undefined;
  let hosts = heldFiles(db, accountId).where(
    'files.hash_key',
    '=',
    key.keyedHash('content', partOf),
  );
  if (hostId) hosts = hosts.where('assets.id', '=', hostId);
  return (await hosts.executeTakeFirst())?.asset_id;
}

export function findFileById(db: Database, accountId: string, fileId: string) {
  return heldFiles(db, accountId).where('files.id', '=', fileId).executeTakeFirst();
}

export function findFilesWithProgress(db: Database, accountId: string, hashKeys: Buffer[]) {
  return heldFiles(db, accountId)
    .where('files.hash_key', '=', sql<Buffer>`any(${hashKeys})`)
    .innerJoin('asset_versions as shown', 'shown.id', 'assets.current_version_id')
    .select([
      'shown.picture_problem',
      sql<boolean>`(
        select bool_or(picture_state = 'pending') from asset_versions
        where asset_id = assets.id or file_id = files.id
      )`.as('pending'),
    ])
    .execute();
}

/** Those of the hashes that belonged to a file which was deleted for good. */
export async function findPurgedHashes(db: Database, accountId: string, hashKeys: Buffer[]) {
  const tombstones = await db
    .selectFrom('tombstones')
    .select('hash_key')
    .where('account_id', '=', accountId)
    .where('hash_key', '=', sql<Buffer>`any(${hashKeys})`)
    .$narrowType<{ hash_key: Buffer }>()
    .execute();
  return tombstones.map((tombstone) => tombstone.hash_key);
}

/** The file that holds a version's bytes, with the state of its pictures. */
export function versionFiles(db: Database) {
  return db
    .selectFrom('asset_versions as version')
    .innerJoin('files', 'files.id', 'version.file_id')
    .select([
      'files.id',
      'files.byte_size',
      'files.sealed',
      'version.id as version_id',
      'version.account_id',
      'version.asset_id',
      'version.picture_state',
      'version.picture_problem',
    ]);
}

export async function findVersionFile(db: Database, accountId: string, versionId: string) {
  return versionFiles(db)
    .where('version.id', '=', versionId)
    .where('version.account_id', '=', accountId)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

/** An asset's files, each with the part that names it. */
export async function findPartFiles(db: Database, { accountId, key }: KeyHolder, assetId: string) {
  const rows = await db
    .selectFrom('asset_parts as part')
    .innerJoin('files', 'files.id', 'part.file_id')
    .select([
      'files.id',
      'files.byte_size',
      'files.sealed',
      'part.role',
      'part.id as part_id',
      'part.sealed as part_sealed',
    ])
    .where('part.asset_id', '=', assetId)
    .where('part.account_id', '=', accountId)
    .modifyEnd(PREPARED)
    .execute();
  return rows.map(({ part_sealed, ...file }) => ({
    ...file,
    details: key.open('asset_parts', { id: file.part_id, sealed: part_sealed }),
  }));
}
