import { type Insertable, sql } from 'kysely';
import { mayJoin } from '../assets/queries';
import { PREPARED } from '../database/prepared';
import type { Database, Tables } from '../database/tables';
import { SHOWS_LESS } from '../edits/kept-back';

const pendingVersions = (db: Database, accountId: string) =>
  db
    .selectFrom('asset_versions')
    .where('account_id', '=', accountId)
    .where('picture_state', '=', 'pending');

export function findPendingVersions(db: Database, accountId: string) {
  return pendingVersions(db, accountId).select('id').orderBy('created_at').execute();
}

export async function countPendingVersions(
  db: Database,
  accountId: string,
  atMost: number | null = null,
): Promise<number> {
  const { count } = await db
    .selectFrom(pendingVersions(db, accountId).select('account_id').limit(atMost).as('pending'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function insertClue(tx: Database, clue: Insertable<Tables['pairing_clues']>) {
  await tx
    .insertInto('pairing_clues')
    .values(clue)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

interface Pair {
  host_id: string;
  companion_id: string;
  role: 'motion' | 'alternate';
}

/** Two of the library's assets with this clue: a lone file, and an original that lacks one like it. */
export async function findPair(tx: Database, accountId: string, clueKey: Buffer) {
  const { rows } = await sql<Pair>`
    with clues as materialized (
      select asset_id, folder_id, role, ${SHOWS_LESS} as shows_less,
        array(select role from asset_parts where asset_id = assets.id) as parts
      from pairing_clues join assets on assets.id = asset_id
      where clue_key = ${clueKey} and assets.account_id = ${accountId} and deleted_at is null
    )
    select host.asset_id as host_id, companion.asset_id as companion_id, companion.role
    from clues host, clues companion
    where host.role = 'original' and companion.role <> all (host.parts)
      and cardinality(companion.parts) = 1 and not companion.shows_less
      and ${mayJoin(sql.ref('companion.folder_id'), sql.ref('host.asset_id'))}
    order by host.folder_id is distinct from companion.folder_id
    limit 1 ${PREPARED}`.execute(tx);
  return rows[0];
}
