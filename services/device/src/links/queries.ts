import { type Insertable, sql } from 'kysely';
import type { Database, Tables } from '../database/tables';

const ownLinks = (db: Database, accountId: string) =>
  db.selectFrom('share_links').where('account_id', '=', accountId);

const works = (now: Date) => sql<boolean>`(not revoked and expires_at > ${now})`;

export async function isOwnAlbum(db: Database, accountId: string, id: string): Promise<boolean> {
  const albums = db.selectFrom('albums').select('id').where('account_id', '=', accountId);
  return (await albums.where('id', '=', id).executeTakeFirst()) !== undefined;
}

export function insertLink(tx: Database, link: Insertable<Tables['share_links']>) {
  return tx.insertInto('share_links').values(link).returningAll().executeTakeFirstOrThrow();
}

export type LinkRow = Awaited<ReturnType<typeof insertLink>>;

export function findLink(db: Database, accountId: string, id: string) {
  return ownLinks(db, accountId).select('grant_id').where('id', '=', id).executeTakeFirst();
}

export function findLinks(
  db: Database,
  accountId: string,
  albumId: string,
  now: Date,
  limit: number,
) {
  return ownLinks(db, accountId)
    .selectAll()
    .where('album_id', '=', albumId)
    .orderBy(works(now), 'desc')
    .orderBy('created_at', 'desc')
    .limit(limit)
    .execute();
}

export async function countWorkingLinks(db: Database, albumId: string, now: Date) {
  const { count } = await db
    .selectFrom('share_links')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('album_id', '=', albumId)
    .where(works(now))
    .executeTakeFirstOrThrow();
  return count;
}

export function findLinkHashes(db: Database) {
  return db
    .selectFrom('share_links')
    .innerJoin('grants', 'grants.id', 'grant_id')
    .select(['share_links.id', 'token_hash'])
    .execute();
}

export async function markRevoked(tx: Database, id: string): Promise<void> {
  await tx.updateTable('share_links').set({ revoked: true }).where('id', '=', id).execute();
}

export async function addViews(tx: Database, id: string, views: number): Promise<void> {
  await tx
    .updateTable('share_links')
    .set((row) => ({ view_count: row('view_count', '+', views) }))
    .where('id', '=', id)
    .execute();
}

export function findAccountsWithLinksBefore(db: Database, expiry: Date) {
  return db
    .selectFrom('share_links')
    .select('account_id')
    .distinct()
    .where('expires_at', '<', expiry)
    .execute();
}

export async function deleteLinksBefore(tx: Database, accountId: string, expiry: Date) {
  await tx
    .deleteFrom('share_links')
    .where('account_id', '=', accountId)
    .where('expires_at', '<', expiry)
    .execute();
}
