import {
  type FaceMove,
  facePageSchema,
  facePictureSchema,
  peoplePageSchema,
  type PeopleShelf,
  type PersonChange,
  personSchema,
} from '@hearthroll/contracts';
import { type Caller, callsOf } from '../connection/calls';

/** The people in the account's own photos. Each change resolves to the person that it leaves. */
export function libraryPeople(session: Caller) {
  const { ask, read } = callsOf(session);
  return {
    list: (query: { shelf?: PeopleShelf; cursor?: string; limit?: number } = {}) =>
      read(peoplePageSchema, '/people', query),
    get: (id: string) => read(personSchema, `/people/${id}`),
    listFaces: (id: string, cursor?: string) =>
      read(facePageSchema, `/people/${id}/faces`, { cursor }),
    pictureOf: (faceId: string) => read(facePictureSchema, `/faces/${faceId}/picture`),

    change: (id: string, change: PersonChange) =>
      ask(personSchema, 'PATCH', `/people/${id}`, change),
    merge: (id: string, intoId: string) =>
      ask(personSchema, 'POST', `/people/${id}/merge`, { intoId }),
    moveFaces: (move: FaceMove) => ask(personSchema, 'POST', '/faces/move', move),
  };
}
