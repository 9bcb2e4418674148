import type { PeopleQuery, RankedPageQuery } from '@hearthroll/contracts';
import { sql } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database } from '../database/tables';

export async function isRecognitionOn(db: Database, accountId: string): Promise<boolean> {
  const accounts = db.selectFrom('accounts').select('face_recognition').where('id', '=', accountId);
  return (await accounts.executeTakeFirst())?.face_recognition ?? false;
}

/** Those in the current version of an asset that is in the library. */
const shownFaces = (db: Database, accountId: string) =>
  db
    .selectFrom('faces')
    .innerJoin('assets', 'assets.id', 'faces.asset_id')
    .where('faces.account_id', '=', accountId)
    .where('assets.deleted_at', 'is', null)
    // As a plain equality, PostgreSQL would expect next to no face to pass.
    .where(sql<boolean>`coalesce(faces.version_id = assets.current_version_id, false)`);

export const listPeopleIn = (db: Database, accountId: string, assetIds: string[]) =>
  shownFaces(db, accountId)
    .select(['person_id as id', 'asset_id as assetId'])
    .where('asset_id', '=', anyOf(assetIds))
    .execute();

/** Each with their largest face that has its crop, which a restore takes a while to remake. */
function peopleWithCovers(db: Database, accountId: string) {
  const cover = shownFaces(db, accountId)
    .innerJoin('face_crops', 'face_crops.id', 'faces.id')
    .select('faces.id')
    .where('person_id', '=', sql.ref<string>('people.id'))
    .orderBy(sql`size_px desc, faces.id`)
    .limit(1);
  return db
    .selectFrom('people')
    .selectAll('people')
    .select(cover.as('cover_id'))
    .where('people.account_id', '=', accountId);
}

export async function findPerson(db: Database, accountId: string, id: string) {
  const count = shownFaces(db, accountId)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('person_id', '=', id);
  return peopleWithCovers(db, accountId)
    .select(count.$asScalar().as('face_count'))
    .where('people.id', '=', id)
    .executeTakeFirst();
}

export type PersonRow = NonNullable<Awaited<ReturnType<typeof findPerson>>>;

const SHELVES = {
  familiar: sql<boolean>`not is_hidden and (is_tended or face_count > 1)`,
  seenOnce: sql<boolean>`not is_tended and face_count = 1`,
  hidden: sql<boolean>`is_hidden`,
};

/**
 * Counts `shownFaces` as all faces less the others, which only a deletion or an edit can leave.
 * Looking up the asset of every face would read the whole library.
 */
const shownCounts = (accountId: string) => sql<{ person_id: string; face_count: number }>`(
  select person_id, seen - coalesce(unshown, 0) as face_count
  from (
    select person_id, count(*) as seen from faces where account_id = ${accountId} group by person_id
  ) everyone
  left join (
    select person_id, count(*) as unshown from faces
    where asset_id = any(array(
      select id from assets where account_id = ${accountId}
        and (deleted_at is not null or current_version_id <> original_version_id)
      union all
      select asset_id from faces where account_id = ${accountId} and is_from_edit
    )) and (
      select deleted_at is not null or current_version_id <> faces.version_id
      from assets where id = faces.asset_id
    )
    group by person_id
  ) others using (person_id)
)`;

/** One more than the limit, if there are so many. */
export function listPeople(db: Database, accountId: string, query: PeopleQuery) {
  return peopleWithCovers(db, accountId)
    .innerJoin(shownCounts(accountId).as('counts'), 'counts.person_id', 'people.id')
    .select('face_count')
    .where('face_count', '>', 0)
    .where(SHELVES[query.shelf])
    .orderBy(sql`people.sealed is null, face_count desc, people.id`)
    .offset(query.cursor)
    .limit(query.limit + 1)
    .execute();
}

export function listNamedPeople(db: Database, accountId: string) {
  return db
    .selectFrom('people')
    .select(['id', 'sealed'])
    .where('account_id', '=', accountId)
    .where('is_hidden', '=', false)
    .where('people.sealed', 'is not', null)
    .$narrowType<{ sealed: Buffer }>()
    .execute();
}

/** One more than the limit, if there are so many. */
export function listFaces(db: Database, accountId: string, id: string, query: RankedPageQuery) {
  return shownFaces(db, accountId)
    .select(['faces.id', 'asset_id as assetId'])
    .where('person_id', '=', id)
    .orderBy(sql`taken_at desc, faces.id`)
    .offset(query.cursor)
    .limit(query.limit + 1)
    .execute();
}

export function findCrop(db: Database, accountId: string, faceId: string) {
  return db
    .selectFrom('face_crops')
    .selectAll()
    .where((eb) => eb.and({ id: faceId, account_id: accountId }))
    .executeTakeFirst();
}

export function facesAfter(db: Database, accountId: string, afterId: string, limit: number) {
  const faces = db.selectFrom('faces').select(['id', 'group_id', 'person_id', 'sealed']);
  return faces
    .where('account_id', '=', accountId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** Also those that an edit has cut away. */
export function facesOfAsset(db: Database, assetId: string) {
  return db.selectFrom('faces').selectAll().where('asset_id', '=', assetId).execute();
}

export async function findUntended(db: Database, personIds: string[]): Promise<string[]> {
  const people = db.selectFrom('people').select('id').where('id', 'in', personIds);
  return (await people.where('is_tended', '=', false).execute()).map(({ id }) => id);
}

export async function arePicturedTogether(db: Database, oneId: string, otherId: string) {
  const pair = await db
    .selectFrom('faces as one')
    .innerJoin('faces as other', 'other.asset_id', 'one.asset_id')
    .select('one.id')
    .where('one.person_id', '=', oneId)
    .where('other.person_id', '=', otherId)
    .limit(1)
    .executeTakeFirst();
  return pair !== undefined;
}

export async function findLargestGroup(db: Database, personId: string) {
  const group = await db
    .selectFrom('faces')
    .select('group_id')
    .where('person_id', '=', personId)
    .groupBy('group_id')
    .orderBy(sql`count(*) desc`)
    .limit(1)
    .executeTakeFirst();
  return group?.group_id;
}
