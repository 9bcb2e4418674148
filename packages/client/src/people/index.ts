import {
  type FaceMove,
  facePageSchema,
  facePictureSchema,
  peoplePageSchema,
  type PeopleShelf,
  type PersonChange,
  personSchema,
} from '@hearthroll/contracts';
import type { z } from 'zod';
import { withQuery } from '../connection/query-string';
import { readReply } from '../connection/replies';
import type { Session } from '../session/types';

/** The people in the account's own photos. Each change resolves to the person that it leaves. */
export function libraryPeople(session: Pick<Session, 'call'>) {
  const ask = async <Value>(schema: z.ZodType<Value>, ...call: Parameters<Session['call']>) =>
    readReply(schema, await session.call(...call));
  return {
    list: (query: { shelf?: PeopleShelf; cursor?: string; limit?: number } = {}) =>
      ask(peoplePageSchema, 'GET', withQuery('/people', query)),
    get: (id: string) => ask(personSchema, 'GET', `/people/${id}`),
    listFaces: (id: string, cursor?: string) =>
      ask(facePageSchema, 'GET', withQuery(`/people/${id}/faces`, { cursor })),
    pictureOf: (faceId: string) => ask(facePictureSchema, 'GET', `/faces/${faceId}/picture`),

    change: (id: string, change: PersonChange) =>
      ask(personSchema, 'PATCH', `/people/${id}`, change),
    merge: (id: string, intoId: string) =>
      ask(personSchema, 'POST', `/people/${id}/merge`, { intoId }),
    moveFaces: (move: FaceMove) => ask(personSchema, 'POST', '/faces/move', move),
  };
}
