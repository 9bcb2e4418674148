import { type Insertable, sql } from 'kysely';
import { anyOf } from '../../assets/writes';
import type { Database, Tables } from '../../database/tables';

/** Does nothing for an asset that was purged meanwhile. */
export async function putVector(db: Database, row: Insertable<Tables['picture_vectors']>) {
  await sql`
    insert into picture_vectors
    select id, account_id, ${row.version_id}, ${row.sealed} from assets
    where id = ${row.id} and account_id = ${row.account_id} for key share
    on conflict (id) do update set version_id = excluded.version_id, sealed = excluded.sealed
  `.execute(db);
}

export function vectorsAfter(db: Database, accountId: string, afterId: string, limit: number) {
  const vectors = db.selectFrom('picture_vectors').select(['id', 'sealed']).orderBy('id');
  const own = vectors.where('account_id', '=', accountId);
  return own.where('id', '>', afterId).limit(limit).execute();
}

/** Those of the assets whose vector is not of their current version. */
export async function findEditedSince(db: Database, ids: string[]): Promise<string[]> {
  const edited = await db
    .selectFrom('picture_vectors as vector')
    .innerJoin('assets', 'assets.id', 'vector.id')
    .select('vector.id')
    .where('vector.id', '=', anyOf(ids))
    .where('assets.id', '=', anyOf(ids))
    .whereRef('version_id', '!=', 'current_version_id')
    .execute();
  return edited.map(({ id }) => id);
}

export async function deleteAllVectors(db: Database): Promise<void> {
  await db.deleteFrom('picture_vectors').execute();
}
