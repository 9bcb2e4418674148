import {
  albumAdditionSchema,
  albumAssetsSchema,
  albumChangeSchema,
  albumImportSchema,
  albumListSchema,
  albumMembersSchema,
  albumSchema,
  assetPageSchema,
  idSchema,
  MAX_ALBUM_ASSETS,
  MAX_JSON_BODY_BYTES,
  newAlbumSchema,
  pageQuerySchema,
  relativeListSchema,
  versionLookupSchema,
} from '@hearthroll/contracts';
import { z } from 'zod';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import type { FamilyAlbums } from './family';
import type { AlbumReader } from './reader';
import type { AlbumService } from './service';

const LISTED_ID_BYTES = 40;
/** A whole album fits in one request, so that it is added entirely or not at all. */
const bodyLimit = MAX_JSON_BODY_BYTES + MAX_ALBUM_ASSETS * LISTED_ID_BYTES;
const params = z.object({ id: idSchema });

export function albumRoutes(api: Api, albums: AlbumService, reader: AlbumReader): void {
  api.get(
    '/albums',
    {
      schema: {
        summary: 'Your albums, and those shared with you',
        response: { 200: albumListSchema },
      },
    },
    async ({ caller }) => ({ albums: await reader.list(caller) }),
  );

  api.post(
    '/albums',
    {
      bodyLimit,
      schema: { summary: 'Make an album', body: newAlbumSchema, response: { 200: albumSchema } },
    },
    async ({ caller, body }) => reader.get(caller, await albums.create(caller, body)),
  );

  api.post(
    '/albums/imports',
    {
      schema: {
        summary: 'Put stored files in an imported album, unless they were put there before',
        body: albumImportSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }, reply) => noContent(reply, albums.import(caller, body)),
  );

  api.get(
    '/albums/:id',
    { schema: { summary: 'One album', params, response: { 200: albumSchema } } },
    ({ caller, params }) => reader.get(caller, params.id),
  );

  api.patch(
    '/albums/:id',
    {
      schema: {
        summary: "Change an album's title or cover",
        params,
        body: albumChangeSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }, reply) => noContent(reply, albums.change(caller, params.id, body)),
  );

  api.delete(
    '/albums/:id',
    {
      schema: {
        summary: 'Delete an album and its links, but none of its photos',
        params,
        response: NO_CONTENT,
      },
    },
    ({ caller, params }, reply) => noContent(reply, albums.delete(caller, params.id)),
  );

  api.get(
    '/albums/:id/assets',
    {
      schema: {
        summary: 'A page of an album, newest first',
        params,
        querystring: pageQuerySchema,
        response: { 200: assetPageSchema },
      },
    },
    ({ caller, params, query }) => reader.listAssets(caller, params.id, query),
  );

  api.post(
    '/albums/:id/assets',
    {
      bodyLimit,
      schema: {
        summary: 'Add your own assets to an album',
        params,
        body: albumAssetsSchema,
        response: { 200: albumAdditionSchema },
      },
    },
    async ({ caller, params, body }) => ({
      addedCount: await albums.add(caller, params.id, body.assetIds),
    }),
  );

  api.post(
    '/albums/:id/assets/remove',
    {
      bodyLimit,
      schema: {
        summary: 'Take assets out of an album',
        params,
        body: albumAssetsSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }, reply) =>
      noContent(reply, albums.remove(caller, params.id, body.assetIds)),
  );
}

export function familyAlbumRoutes(api: Api, family: FamilyAlbums): void {
  api.get(
    '/relatives',
    {
      schema: {
        summary: 'The people with whom you can share an album',
        response: { 200: relativeListSchema },
      },
    },
    async ({ caller }) => ({ relatives: await family.listRelatives(caller) }),
  );

  api.post(
    '/versions/lookup',
    {
      schema: {
        summary: "Which of these versions your library, family albums and friends' posts show",
        body: versionLookupSchema,
        response: { 200: versionLookupSchema },
      },
    },
    async ({ caller, body }) => ({
      versionIds: await family.shownVersions(caller, body.versionIds),
    }),
  );

  api.put(
    '/albums/:id/members',
    {
      schema: {
        summary: 'Choose who else is in an album',
        params,
        body: albumMembersSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params, body }, reply) =>
      noContent(reply, family.setMembers(caller, params.id, body.accountIds)),
  );

  api.post(
    '/albums/:id/leave',
    { schema: { summary: 'Leave a family album, with your photos', params, response: NO_CONTENT } },
    ({ caller, params }, reply) => noContent(reply, family.leave(caller, params.id)),
  );
}
