import {
  faceMoveSchema,
  facePageSchema,
  facePictureSchema,
  idSchema,
  peoplePageSchema,
  peopleQuerySchema,
  personChangeSchema,
  personMergeSchema,
  personSchema,
  rankedPageQuerySchema,
} from '@hearthroll/contracts';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { PeopleService } from './service';

const params = z.object({ id: idSchema });
const response = { 200: personSchema };

export function peopleRoutes(api: Api, people: PeopleService): void {
  api.get(
    '/people',
    {
      schema: {
        summary: "The people in the account's photos",
        querystring: peopleQuerySchema,
        response: { 200: peoplePageSchema },
      },
    },
    ({ caller, query }) => people.list(caller, query),
  );

  api.get('/people/:id', { schema: { summary: 'One person', params, response } }, (request) =>
    people.get(request.caller, request.params.id),
  );

  api.patch(
    '/people/:id',
    { schema: { summary: 'Name or hide a person', params, body: personChangeSchema, response } },
    (request) => people.change(request.caller, request.params.id, request.body),
  );

  api.post(
    '/people/:id/merge',
    { schema: { summary: 'Make two people one', params, body: personMergeSchema, response } },
    (request) => people.merge(request.caller, request.params.id, request.body.intoId),
  );

  api.get(
    '/people/:id/faces',
    {
      schema: {
        summary: "A person's faces",
        params,
        querystring: rankedPageQuerySchema,
        response: { 200: facePageSchema },
      },
    },
    (request) => people.listFaces(request.caller, request.params.id, request.query),
  );

  api.post(
    '/faces/move',
    { schema: { summary: 'Give faces to the right person', body: faceMoveSchema, response } },
    ({ caller, body }) => people.moveFaces(caller, body),
  );

  api.get(
    '/faces/:id/picture',
    {
      schema: {
        summary: 'A small picture of a face',
        params,
        response: { 200: facePictureSchema },
      },
    },
    (request) => people.pictureOf(request.caller, request.params.id),
  );
}
