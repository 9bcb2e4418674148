import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database, Tables } from '../database/tables';
import type { FetchStep, KeptRendition } from './tables';

/** What even the smallest file is counted as, so that the number of files is bounded too. */
export const LEAST_COUNTED_BYTES = 64 * 1024;

export type PostRow = Selectable<Tables['received_posts']>;
export type ItemRow = NonNullable<Awaited<ReturnType<typeof findItem>>>;

/** The newest first. */
const postsOf = (db: Database, friendId: string) =>
  db
    .selectFrom('received_posts')
    .selectAll()
    .where('friend_id', '=', friendId)
    .orderBy('posted_at', 'desc');

export function listPosts(db: Database, friendId: string, after = new Date(0)) {
  return postsOf(db, friendId).where('posted_at', '>', after).execute();
}

export function listPostsBeyond(db: Database, friendId: string, count: number) {
  return postsOf(db, friendId).offset(count).execute();
}

export function listUnlistedPosts(db: Database, friendId: string, limit: number) {
  return postsOf(db, friendId).where('is_listed', '=', false).limit(limit).execute();
}

export function findPost(db: Database, friendId: string, postId: string) {
  return postsOf(db, friendId).where('post_id', '=', postId).executeTakeFirst();
}

/** Passes over those that are there, and says whether any was new. */
export async function insertPosts(db: Database, posts: Insertable<Tables['received_posts']>[]) {
  if (posts.length === 0) return false;
  const added = await db
    .insertInto('received_posts')
    .values(posts)
    .onConflict((conflict) => conflict.columns(['friend_id', 'post_id']).doNothing())
    .returning('id')
    .execute();
  return added.length > 0;
}

/** Locks the post until the transaction ends. False if it has gone. */
export async function markListed(tx: Database, id: string): Promise<boolean> {
  const update = tx.updateTable('received_posts').set({ is_listed: true }).where('id', '=', id);
  return (await update.executeTakeFirst()).numUpdatedRows > 0;
}

const wholeItems = (db: Database) =>
  db
    .selectFrom('received_items as item')
    .innerJoin('received_posts as post', 'post.id', 'item.received_post_id')
    .innerJoin('friends', 'friends.id', 'post.friend_id')
    .selectAll('item')
    .select(['post.friend_id', 'post.posted_at', 'post.sealed as post_sealed', 'friends.pair_id']);

const shownItems = (db: Database, accountId: string) =>
  wholeItems(db).where('item.account_id', '=', accountId).where('friends.state', '=', 'paired');

export function findItem(db: Database, accountId: string, id: string) {
  return shownItems(db, accountId).where('item.id', '=', id).executeTakeFirst();
}

export function findItemIds(db: Database, accountId: string, ids: string[]) {
  const items = shownItems(db, accountId).where('item.id', '=', anyOf(ids));
  return items.clearSelect().select('item.id').execute();
}

export function listItems(db: Database, postId: string) {
  return wholeItems(db).where('post.id', '=', postId).execute();
}

export function findNextToFetch(db: Database, friendId: string, step: FetchStep) {
  return wholeItems(db)
    .where('post.friend_id', '=', friendId)
    .where('to_fetch', '=', step)
    .orderBy('post.posted_at', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function insertItem(tx: Database, item: Insertable<Tables['received_items']>) {
  await tx.insertInto('received_items').values(item).execute();
}

export async function updateItem(
  db: Database,
  id: string,
  to: Updateable<Tables['received_items']>,
) {
  await db.updateTable('received_items').set(to).where('id', '=', id).execute();
}

export function findFile(db: Database, itemId: string, rendition: KeptRendition) {
  const files = db.selectFrom('received_files').selectAll().where('item_id', '=', itemId);
  return files.where('rendition', '=', rendition).executeTakeFirst();
}

export async function listFileIds(db: Database, accountId: string): Promise<string[]> {
  const files = db.selectFrom('received_files').select('id').where('account_id', '=', accountId);
  return (await files.execute()).map(({ id }) => id);
}

/** False if its item has gone meanwhile, or has that rendition already. */
export function insertFile(db: Database, file: Insertable<Tables['received_files']>) {
  return db.transaction().execute(async (tx) => {
    const item = tx.selectFrom('received_items').select('id').where('id', '=', file.item_id);
    if (!(await item.forKeyShare().executeTakeFirst())) return false;
    const insert = tx.insertInto('received_files').values(file).returning('id');
    return (await insert.onConflict((conflict) => conflict.doNothing()).execute()).length > 0;
  });
}

const deleteFilesWhere = (db: Database, column: 'id' | 'item_id', ids: string[]) =>
  db
    .deleteFrom('received_files')
    .where(column, '=', anyOf(ids))
    .returning(['id', 'account_id'])
    .execute();

/** This and the next three give the files that are then to be removed from the disks. */
export const deleteFile = (db: Database, id: string) => deleteFilesWhere(db, 'id', [id]);

export async function deleteItems(tx: Database, ids: string[]) {
  const items = tx.selectFrom('received_items').select('id').where('id', '=', anyOf(ids));
  // Locked first, so that no file arrives between the two deletions and is left on the disks.
  await items.orderBy('id').forUpdate().execute();
  const files = await deleteFilesWhere(tx, 'item_id', ids);
  await tx.deleteFrom('received_items').where('id', '=', anyOf(ids)).execute();
  return files;
}

export function deletePosts(db: Database, posts: Pick<PostRow, 'id'>[]) {
  const ids = anyOf(posts.map(({ id }) => id));
  return db.transaction().execute(async (tx) => {
    const doomed = tx.selectFrom('received_posts').select('id').where('id', '=', ids);
    await doomed.orderBy('id').forUpdate().execute();
    const items = tx.selectFrom('received_items').select('id').where('received_post_id', '=', ids);
    const itemIds = (await items.execute()).map(({ id }) => id);
    const files = await deleteItems(tx, itemIds);
    await tx.deleteFrom('received_posts').where('id', '=', ids).execute();
    return files;
  });
}

/** Those of the oldest posts, of one friend or of all. Pictures and originals are counted apart. */
export async function deleteFilesBeyond(db: Database, maxBytes: number, friendId?: string) {
  const { rows } = await sql<{ id: string; account_id: string }>`
    delete from received_files where id in (
      select id from (
        select id, sum(greatest(byte_size, ${LEAST_COUNTED_BYTES})) over (
          partition by rendition = 'file' order by posted_at desc, id
        ) as bytes_so_far
        from received_files ${friendId ? sql`where friend_id = ${friendId}` : sql``}
      ) as counted where bytes_so_far > ${maxBytes}
    ) returning id, account_id`.execute(db);
  return rows;
}
