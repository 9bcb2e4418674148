import { sql } from 'kysely';
import type { Database } from '../database/tables';

const ASSETS_PER_PAGE = 500;

export function findClaim(db: Database) {
  return db.selectFrom('device').selectAll().executeTakeFirst();
}

/** Resolves to the epoch that this begins. */
export async function claimDatabase(db: Database, deviceId: string): Promise<string> {
  const claim = db.insertInto('device').values({ id: deviceId }).returning('epoch');
  return (await claim.executeTakeFirstOrThrow()).epoch;
}

/** For a device with no accounts that takes another's id. Its own past has no say there. */
export async function releaseDatabase(db: Database): Promise<void> {
  await sql`truncate tombstones, change_counters, catalog_outbox; delete from device`.execute(db);
}

export async function setAfterRestore(db: Database, accountId: string, step: 'unlock' | null) {
  await db
    .updateTable('change_counters')
    .set({ after_restore: step })
    .where('account_id', '=', accountId)
    .execute();
}

/** Those of the files that no row names, and whether each was purged. */
export async function findUnnamed(db: Database, fileIds: string[]) {
  const { rows } = await sql<{ id: string; is_purged: boolean }>`
    select found as id, exists (select from tombstones where id = found::text) as is_purged
    from unnest(${fileIds}::uuid[]) found
    where not exists (select from files where id = found)
      and not exists (select from uploads where id = found)`.execute(db);
  return rows;
}

export async function buryFile(tx: Database, accountId: string, id: string): Promise<void> {
  await tx.insertInto('tombstones').values({ id, account_id: accountId, kind: 'file' }).execute();
}

export async function* sealedAssets(db: Database, accountId: string) {
  const first = db
    .selectFrom('assets')
    .select(['id', 'sealed'])
    .where('account_id', '=', accountId)
    .orderBy('id')
    .limit(ASSETS_PER_PAGE);
  for (let page = await first.execute(), last; (last = page.at(-1));) {
    yield page;
    page = await first.where('id', '>', last.id).execute();
  }
}

/** Passes over the clues of assets that have gone meanwhile. */
export async function insertClues(
  db: Database,
  clues: { assetId: string; clueKey: Buffer; role: string }[],
): Promise<void> {
  await sql`
    insert into pairing_clues (account_id, clue_key, asset_id, role)
    select account_id, clue_key, id, role
    from unnest(
      ${clues.map((clue) => clue.assetId)}::uuid[],
      ${clues.map((clue) => clue.clueKey)}::bytea[],
      ${clues.map((clue) => clue.role)}::text[]
    ) as clue (id, clue_key, role) join assets using (id)
    on conflict do nothing`.execute(db);
}
