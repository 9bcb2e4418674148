/** The statements about the files that have come into camera folders. */
import { sql, type Updateable } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database, Tables } from '../database/tables';
import { SHOWS_LESS } from '../edits/kept-back';

/** For an asset that has just entered a folder. */
export async function noteArrival(tx: Database, assetId: string): Promise<void> {
  await sql`
    insert into folder_files (id, account_id, asset_id, hash_key, turn)
    select version.id, assets.account_id, assets.id, hash_key, current_change(assets.account_id)
    from assets
    join asset_versions version on version.id = original_version_id
    join files on files.id = file_id
    where assets.id = ${assetId}
    on conflict (id) do update set turn = excluded.turn`.execute(tx);
}

/** Whether one of the folder's assets had these bytes as a version, and no longer has. */
export async function wasPrunedFrom(db: Database, folderId: string, hashKey: Buffer) {
  const file = await db
    .selectFrom('folder_files')
    .innerJoin('assets', 'assets.id', 'asset_id')
    .select('asset_id')
    .where('hash_key', '=', hashKey)
    .where('folder_id', '=', folderId)
    .where('deleted_at', 'is', null)
    .where(sql<boolean>`not exists (select from asset_versions where id = folder_files.id)`)
    .executeTakeFirst();
  return file !== undefined;
}

/** Resolves to false for a version that did not arrive in a folder. */
export async function describeFile(
  tx: Database,
  versionId: string,
  values: Updateable<Tables['folder_files']>,
): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('folder_files')
    .set(values)
    .where('id', '=', versionId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** The library's assets of one name, second and camera, in the order in which they first arrived. */
export function findAssetsOfShot(tx: Database, shotKey: Buffer) {
  return tx
    .selectFrom('folder_files')
    .innerJoin('assets', 'assets.id', 'asset_id')
    .select([
      'assets.id',
      'original_version_id',
      'current_version_id',
      'favourite',
      'assets.sealed',
      SHOWS_LESS.as('shows_less'),
    ])
    .select(({ fn }) => [fn.max('turn').as('last_turn'), fn.max('millisecond').as('millisecond')])
    .where('shot_key', '=', shotKey)
    .where('deleted_at', 'is', null)
    .groupBy('assets.id')
    .orderBy(sql`min(turn)`)
    .execute();
}

/** Resolves to the moved versions that still wait to be read. */
export async function moveHistory(tx: Database, fromId: string, toId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with parts as (
      update asset_parts set asset_id = ${toId}
      where asset_id = ${fromId}
        and file_id not in (select file_id from asset_parts where asset_id = ${toId})
    ),
    arrivals as (update folder_files set asset_id = ${toId} where asset_id = ${fromId}),
    versions as (
      update asset_versions set asset_id = ${toId} where asset_id = ${fromId}
      returning id, picture_state
    )
    select id from versions where picture_state = 'pending'`.execute(tx);
  return rows.map((row) => row.id);
}

const versionsWithParts = (db: Database) =>
  db
    .selectFrom('folder_files as arrival')
    .innerJoin('asset_versions as version', 'version.id', 'arrival.id')
    .innerJoin('asset_parts as part', (join) =>
      join
        .onRef('part.asset_id', '=', 'version.asset_id')
        .onRef('part.file_id', '=', 'version.file_id'),
    );

export function findArrival(db: Database, assetId: string, versionId: string) {
  return versionsWithParts(db)
    .select(['arrival.id', 'arrival.sealed', 'part.id as part_id', 'part.role'])
    .where('arrival.id', '=', versionId)
    .where('arrival.asset_id', '=', assetId)
    .where('arrival.sealed', 'is not', null)
    .$narrowType<{ sealed: Buffer }>()
    .executeTakeFirst();
}

export type Arrival = NonNullable<Awaited<ReturnType<typeof findArrival>>>;

export async function setOriginalPart(tx: Database, assetId: string, partId: string) {
  await sql`
    update asset_parts set role = case id when ${partId} then 'original' else 'earlier' end
    where asset_id = ${assetId} and (role = 'original' or id = ${partId})`.execute(tx);
}

export async function renewTurn(tx: Database, versionId: string) {
  await sql`
    update folder_files set turn = current_change(account_id) where id = ${versionId}`.execute(tx);
}

/** The earlier files beyond what their folder keeps: of these assets, or of the whole folder. */
export async function findSurplus(db: Database, folderId: string, assetIds?: string[]) {
  let earlier = versionsWithParts(db)
    .innerJoin('assets', 'assets.id', 'arrival.asset_id')
    .innerJoin('camera_folders as folder', 'folder.id', 'assets.folder_id')
    .select([
      'arrival.id',
      sql<boolean>`row_number() over (partition by assets.id order by turn desc) > keep_versions`.as(
        'is_surplus',
      ),
    ])
    .where('folder.id', '=', folderId)
    .where('part.role', '=', 'earlier');
  if (assetIds) earlier = earlier.where('assets.id', '=', anyOf(assetIds));
  const surplus = await db
    .selectFrom(earlier.as('earlier'))
    .select('id')
    .where('is_surplus', '=', true)
    .execute();
  return surplus.map((version) => version.id);
}
