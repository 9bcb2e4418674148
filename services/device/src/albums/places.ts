/** The statements about who is in which family album. */
import { type InferResult, type Insertable, sql } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database, Tables } from '../database/tables';

/** Everyone else who has joined the device and has not been removed. */
export function findRelatives(db: Database, accountId: string) {
  return db
    .selectFrom('accounts')
    .select(['id', 'username', 'key_id'])
    .where('id', '!=', accountId)
    .where('key_id', 'is not', null)
    .where('disabled_at', 'is', null)
    .orderBy('username')
    .$narrowType<{ key_id: string }>()
    .execute();
}

/** A place counts only while its person and the album's maker are both in the family. */
function livePlaces(db: Database) {
  return db
    .selectFrom('album_members as place')
    .innerJoin('accounts as person', 'person.id', 'place.member_id')
    .innerJoin('accounts as maker', 'maker.id', 'place.account_id')
    .leftJoin('albums as own', 'own.id', 'place.id')
    .where('person.disabled_at', 'is', null)
    .where('maker.disabled_at', 'is', null);
}

const wholePlaces = (db: Database) =>
  livePlaces(db).select(['place.id', 'album_id', 'member_id', 'person.username', 'own.offering']);

export type Place = InferResult<ReturnType<typeof wholePlaces>>[number];

/** An album's maker comes first. */
export function findPlaces(db: Database, albumIds: string[]): Promise<Place[]> {
  return wholePlaces(db)
    .where('album_id', '=', anyOf(albumIds))
    .orderBy(sql`place.id <> album_id, person.username`)
    .execute();
}

/** The entries of the family albums that an account is in. */
export function sharedEntries(db: Database, accountId: string) {
  return livePlaces(db)
    .innerJoin('album_assets as entry', 'entry.album_id', 'place.id')
    .innerJoin('album_members as mine', 'mine.album_id', 'place.album_id')
    .where('mine.member_id', '=', accountId);
}

/** An album row that holds the asset and is shared with the account, and that account's key to it. */
export function findWayTo(db: Database, accountId: string, assetId: string) {
  return sharedEntries(db, accountId)
    .select(['place.id', 'own.offering', 'mine.wrapped_key'])
    .where('entry.asset_id', '=', assetId)
    .limit(1)
    .executeTakeFirst();
}

/** With those of people who are removed from the family, and might be brought back. */
export async function findOtherPlaceIds(db: Database, albumId: string, memberIds: string[]) {
  const places = await db
    .selectFrom('album_members')
    .select('id')
    .where('album_id', '=', albumId)
    .where('member_id', 'not in', memberIds)
    .execute();
  return places.map((place) => place.id);
}

export async function insertPlace(tx: Database, place: Insertable<Tables['album_members']>) {
  await tx.insertInto('album_members').values(place).execute();
}

/** Resolves to whether the album is still shared. If not, its maker's place has gone too. */
export async function deletePlaces(tx: Database, albumId: string, ids: string[]) {
  const places = tx.deleteFrom('album_members').where('album_id', '=', albumId);
  await places.where('id', '=', anyOf(ids)).execute();
  const member = await tx
    .selectFrom('album_members')
    .select('id')
    .where('album_id', '=', albumId)
    .where('id', '!=', albumId)
    .executeTakeFirst();
  if (!member) await places.execute();
  return member !== undefined;
}

export async function findGrantId(db: Database, rowId: string) {
  const row = db.selectFrom('albums').select('grant_id').where('id', '=', rowId);
  return (await row.executeTakeFirst())?.grant_id;
}

export function findPlacesOfErased(db: Database) {
  return db
    .selectFrom('album_members')
    .select(['id', 'account_id', 'album_id'])
    .where('member_id', 'not in', db.selectFrom('accounts').select('id'))
    .execute();
}

const membersRows = (db: Database) =>
  db.selectFrom('albums').where('shared_album_id', 'is not', null);

export function findRowsWithoutPlace(db: Database) {
  return membersRows(db)
    .select(['id', 'account_id'])
    .where('id', 'not in', db.selectFrom('album_members').select('id'))
    .execute();
}

export function findRowsAsMember(db: Database, accountId: string) {
  return membersRows(db).select(['id', 'sealed']).where('account_id', '=', accountId).execute();
}

export function findChangeCounters(db: Database) {
  return db.selectFrom('change_counters').select(['account_id', 'change']).execute();
}

/**
 * Each family album with its people, a text that changes with its places and rows, and whether
 * any of its assets has changed since the counters stood at `since`.
 */
export function findAlbumStates(db: Database, since: { account_id: string; change: number }[]) {
  const counters = JSON.stringify(
    Object.fromEntries(since.map((row) => [row.account_id, row.change])),
  );
  return livePlaces(db)
    .select([
      'place.album_id',
      sql<string[]>`array_agg(member_id)`.as('people'),
      sql<string>`string_agg(concat(place.id, own.change), ' ' order by place.id)`.as('state'),
      sql<boolean>`bool_or(exists (
        select from assets join album_assets entry on entry.asset_id = assets.id
        where entry.album_id = place.id and assets.account_id = member_id
          and assets.change > (${counters}::json ->> member_id)::bigint
      ))`.as('has_changed_assets'),
    ])
    .groupBy('place.album_id')
    .execute();
}
