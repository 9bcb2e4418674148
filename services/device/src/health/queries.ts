import { sql } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database } from '../database/tables';

const anyText = (ids: string[]) => sql<string>`any(${ids}::text[])`;

export function findFileRow(db: Database, accountId: string, fileId: string) {
  const files = db.selectFrom('files').selectAll().where('account_id', '=', accountId);
  return files.where('id', '=', fileId).executeTakeFirst();
}

/** One file of each folder of originals that the catalog expects. */
export function findOneFilePerFolder(db: Database) {
  return db
    .selectFrom('files')
    .select(['account_id', sql<string>`min(id::text)`.as('id')])
    .groupBy(['account_id', sql`left(id::text, 2)`])
    .execute();
}

export function findFilesStartingWith(db: Database, accountId: string, prefix: string) {
  return db
    .selectFrom('files')
    .select('id')
    .where('account_id', '=', accountId)
    .where('id', '>=', prefix.padEnd(32, '0'))
    .where('id', '<=', prefix.padEnd(32, 'f'))
    .execute();
}

/** What the catalog says of these ids of files and phones, and of their account, at one moment. */
export function findFates(db: Database, accountId: string, ids: string[], fileIds: string[]) {
  return db
    .selectNoFrom([
      sql<Record<string, number | null> | null>`(
        select json_object_agg(id, checksum) from files
        where id = ${anyOf(fileIds)} and account_id = ${accountId}
      )`.as('checksums'),
      sql<string[]>`array(select id from phones where id = ${anyText(ids)})`.as('phones'),
      sql<string[]>`array(
        select id from tombstones
        where id = ${anyText([accountId, ...ids])} and account_id = ${accountId} and kind <> 'asset'
      )`.as('buried'),
      sql<string | null>`(
        select coalesce(erasing, 'nothing') from accounts where id = ${accountId}
      )`.as('erasing'),
    ])
    .executeTakeFirstOrThrow();
}

export async function findUnnamedAmong(db: Database, fileIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select seen.id from unnest(${fileIds}::uuid[]) as seen (id)
    where not exists (select from files where files.id = seen.id)`.execute(db);
  return rows.map((row) => row.id);
}

export async function buryFiles(tx: Database, accountId: string, fileIds: string[]): Promise<void> {
  await sql`
    insert into tombstones (id, account_id, kind)
    select unnest(${fileIds}::text[]), ${accountId}, 'file' on conflict do nothing`.execute(tx);
}

export async function suspectFiles(db: Database, fileIds: string[]): Promise<void> {
  const files = db.selectFrom('files').select(['id', 'account_id']);
  await db
    .insertInto('damaged_files')
    .columns(['id', 'account_id'])
    .expression(files.where('id', '=', anyOf(fileIds)).forKeyShare())
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ is_tried: false }))
    .execute();
}

export function findUntriedFiles(db: Database, accountId: string, limit: number) {
  return db
    .selectFrom('damaged_files as damaged')
    .innerJoin('files', 'files.id', 'damaged.id')
    .selectAll('files')
    .where('damaged.account_id', '=', accountId)
    .where('is_tried', '=', false)
    .limit(limit)
    .execute();
}

export async function confirmDamage(db: Database, fileId: string): Promise<void> {
  await db
    .updateTable('damaged_files')
    .set({ is_tried: true, confirmed_at: sql`coalesce(confirmed_at, now())` })
    .where('id', '=', fileId)
    .execute();
}

export function findSuspectsAmong(db: Database, fileIds: string[]) {
  return db.selectFrom('damaged_files').select('id').where('id', '=', anyOf(fileIds)).execute();
}

/** No whole copy could be found, whether or not it has been tried to piece one together. */
export async function isSuspect(db: Database, fileId: string): Promise<boolean> {
  return (await findSuspectsAmong(db, [fileId])).length > 0;
}

export async function setChecksum(tx: Database, fileId: string, checksum: number): Promise<void> {
  await tx.updateTable('files').set({ checksum }).where('id', '=', fileId).execute();
}

/** Resolves to the versions whose pictures the damage had cost, which are now due again. */
export async function clearDamage(tx: Database, fileId: string) {
  await tx.deleteFrom('damaged_files').where('id', '=', fileId).execute();
  return tx
    .updateTable('asset_versions')
    .set({ picture_state: 'pending', picture_problem: null })
    .where('file_id', '=', fileId)
    .where('picture_problem', '=', 'DAMAGED')
    .returning(['id', 'asset_id'])
    .execute();
}

const confirmed = (db: Database) =>
  db.selectFrom('damaged_files as damaged').where('confirmed_at', 'is not', null);
const confirmedOf = (db: Database, accountId: string) =>
  confirmed(db).where('damaged.account_id', '=', accountId);

export async function isDamaged(db: Database, fileId: string): Promise<boolean> {
  return (await confirmed(db).select('id').where('id', '=', fileId).execute()).length > 0;
}

/** In hex. Few accounts have any, so the hashes to look for are worked out only then. */
export async function findDamagedHashes(db: Database, accountId: string, among: () => Buffer[]) {
  const hasAny = await confirmedOf(db, accountId).select('id').limit(1).executeTakeFirst();
  if (!hasAny) return new Set<string>();
  const files = await confirmedOf(db, accountId)
    .innerJoin('files', 'files.id', 'damaged.id')
    .select('hash_key')
    .where('hash_key', '=', sql<Buffer>`any(${among()})`)
    .execute();
  return new Set(files.map((file) => file.hash_key.toString('hex')));
}

/** Each damaged file once, with an asset of the library that holds it. */
function damagedInLibrary(db: Database, accountId: string) {
  return confirmedOf(db, accountId)
    .innerJoin('asset_parts as part', 'part.file_id', 'damaged.id')
    .innerJoin('assets', 'assets.id', 'part.asset_id')
    .where('assets.deleted_at', 'is', null)
    .distinctOn('damaged.id')
    .orderBy('damaged.id');
}

export function damagedPage(db: Database, accountId: string, limit: number, after?: string) {
  const page = damagedInLibrary(db, accountId)
    .select(['damaged.id', 'part.id as part_id', 'part.sealed', 'part.role', 'part.asset_id'])
    .limit(limit);
  return (after ? page.where('damaged.id', '>', after) : page).execute();
}

export function summariseDamage(db: Database, accountId: string) {
  return db
    .selectFrom(damagedInLibrary(db, accountId).select('confirmed_at').as('shown'))
    .select((row) => [
      row.fn.countAll<number>().as('count'),
      row.fn.max('confirmed_at').as('latest'),
      row.exists(confirmedOf(db, accountId).select('id')).as('has_any'),
    ])
    .executeTakeFirstOrThrow();
}

/** Jobs that failed for want of room or of a disk would otherwise wait for hours. */
export async function hastenHeldJobs(db: Database): Promise<void> {
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where last_error in ('DEVICE_FULL', 'NO_SOUND_DISK')),
      run_at => now(),
      attempts => 0
    )`.execute(db);
}

export async function countJobs(db: Database) {
  const { rows } = await sql<{ kind: string; lastError: string | null; count: number }>`
    select task_identifier as kind, last_error as "lastError", count(*)
    from graphile_worker.jobs group by 1, 2 order by 1, 2`.execute(db);
  return rows;
}
