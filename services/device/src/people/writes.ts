/** Statements that change people and faces. Each runs inside `catalog.commit`. */
import type { Insertable, Updateable } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database, Tables } from '../database/tables';

type Place = Pick<Updateable<Tables['faces']>, 'person_id' | 'group_id'>;

export async function ensurePerson(tx: Database, person: Insertable<Tables['people']>) {
  await tx
    .insertInto('people')
    .values(person)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function tendPerson(tx: Database, id: string, change?: Updateable<Tables['people']>) {
  await tx
    .updateTable('people')
    .set({ ...change, is_tended: true })
    .where('id', '=', id)
    .execute();
}

export async function putFace(tx: Database, face: Insertable<Tables['faces']>, crop: Buffer) {
  await tx
    .insertInto('faces')
    .values(face)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(face))
    .execute();
  const { id, account_id } = face;
  await tx.insertInto('face_crops').values({ id, account_id, sealed: crop }).execute();
}

export async function deleteCrops(tx: Database, faceIds: string[]): Promise<void> {
  await tx.deleteFrom('face_crops').where('id', '=', anyOf(faceIds)).execute();
}

/** Gives all of a person's faces to another, and removes the person. */
export async function dissolvePerson(tx: Database, id: string, place: Place): Promise<void> {
  await tx.updateTable('faces').set(place).where('person_id', '=', id).execute();
  await tx.deleteFrom('people').where('id', '=', id).execute();
}

/** Resolves to whose each of the faces was. */
export async function moveFaces(tx: Database, accountId: string, ids: string[], place: Place) {
  const moved = await tx
    .updateTable('faces')
    .from('faces as before')
    .set(place)
    .whereRef('faces.id', '=', 'before.id')
    .where('faces.id', '=', anyOf(ids))
    .where('faces.account_id', '=', accountId)
    .returning('before.person_id')
    .execute();
  return moved.map((face) => face.person_id);
}

const peopleOf = (tx: Database, accountId: string) =>
  tx.deleteFrom('people').where('account_id', '=', accountId);

/** Their faces and crops go with them. */
export async function deleteEveryone(tx: Database, accountId: string): Promise<void> {
  await peopleOf(tx, accountId).execute();
}

export async function deleteFaceless(tx: Database, accountId: string): Promise<void> {
  await peopleOf(tx, accountId)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb.selectFrom('faces').select('faces.id').whereRef('person_id', '=', 'people.id'),
        ),
      ),
    )
    .execute();
}
