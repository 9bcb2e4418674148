import { MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { sql } from 'kysely';
import { anyOf, IS_DELETED } from '../assets/writes';
import type { Database } from '../database/tables';

/** The files of those assets that are in Recently deleted. */
export function findDeletedParts(db: Database, accountId: string, assetIds: string[]) {
  return db
    .selectFrom('assets')
    .innerJoin('asset_parts', 'asset_id', 'assets.id')
    .select(['asset_id', 'file_id'])
    .where('assets.account_id', '=', accountId)
    .where('assets.id', '=', anyOf(assetIds))
    .where(IS_DELETED)
    .execute();
}

/** At most one batch. */
export async function findDeletedBefore(db: Database, accountId: string, before: Date) {
  const assets = await db
    .selectFrom('assets')
    .select('id')
    .where('account_id', '=', accountId)
    .where('deleted_at', '<', before)
    .limit(MAX_BATCH_SIZE)
    .execute();
  return assets.map((asset) => asset.id);
}

/** Replaces the rows of those files that no asset holds by tombstones, and gives their ids. */
export async function buryUnusedFiles(tx: Database, fileIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with gone as (
      delete from files
      where id = ${anyOf(fileIds)} and not exists (select from asset_parts where file_id = files.id)
      returning id, account_id, hash_key
    )
    insert into tombstones (id, account_id, kind, hash_key)
    select id, account_id, 'file', hash_key from gone
    returning id`.execute(tx);
  return rows.map((row) => row.id);
}
