import type { Insertable, Selectable } from 'kysely';
import type { KeyHolder } from '../context';
import type { Database, Tables } from '../database/tables';
import type { FeedSealed } from './tables';

export type FriendRow = Omit<Selectable<Tables['friends']>, 'sealed'> & FeedSealed['friends'];

const friendsOf = (db: Database, accountId: string) =>
  db.selectFrom('friends').where('account_id', '=', accountId);

function opened({ key }: KeyHolder, { sealed, ...row }: Selectable<Tables['friends']>): FriendRow {
  return { ...row, ...key.open('friends', { id: row.id, sealed }) };
}

/** The newest first. */
export async function listFriends(db: Database, holder: KeyHolder): Promise<FriendRow[]> {
  const query = friendsOf(db, holder.accountId).selectAll().orderBy('created_at', 'desc');
  return (await query.execute()).map((row) => opened(holder, row));
}

export async function findFriend(db: Database, holder: KeyHolder, pairId: string) {
  const query = friendsOf(db, holder.accountId).selectAll().where('pair_id', '=', pairId);
  const row = await query.executeTakeFirst();
  return row && opened(holder, row);
}

/** It takes no key. */
export async function listLivePairIds(db: Database, accountId: string): Promise<string[]> {
  const query = friendsOf(db, accountId).select('pair_id').where('state', '<>', 'removed');
  return (await query.execute()).map((row) => row.pair_id);
}

export async function putFriend(tx: Database, { key }: KeyHolder, friend: FriendRow) {
  const { id, account_id, pair_id, state, created_at, ...secrets } = friend;
  const sealed = key.seal('friends', id, secrets);
  await tx
    .insertInto('friends')
    .values({ id, account_id, pair_id, state, created_at, sealed })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ state, sealed }))
    .execute();
}

export async function deleteFriend(tx: Database, id: string): Promise<void> {
  await tx.deleteFrom('friends').where('id', '=', id).execute();
}

export function findPostGrants(
  db: Database,
  accountId: string,
  column: 'id' | 'friend_id' | 'post_id',
  value: string,
) {
  const own = db.selectFrom('post_grants').selectAll().where('account_id', '=', accountId);
  return own.where(column, '=', value).execute();
}

export async function insertPostGrant(tx: Database, row: Insertable<Tables['post_grants']>) {
  await tx.insertInto('post_grants').values(row).execute();
}

export async function findPostedAssetIds(db: Database, accountId: string, postId: string) {
  const rows = await db
    .selectFrom('post_grants')
    .innerJoin('grant_items', 'grant_items.grant_id', 'post_grants.id')
    .select('asset_id')
    .distinct()
    .where('post_grants.account_id', '=', accountId)
    .where('post_id', '=', postId)
    .execute();
  return rows.map((row) => row.asset_id);
}
