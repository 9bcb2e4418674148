import {
  assetPageSchema,
  assetQuerySchema,
  assetSchema,
  deltaQuerySchema,
  deltaSchema,
  favouriteRequestSchema,
  idSchema,
  pageQuerySchema,
  timelineQuerySchema,
  timelineSchema,
} from '@hearthroll/contracts';
import { z } from 'zod';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import type { AssetService } from './service';

export function assetRoutes(api: Api, assets: AssetService): void {
  api.get(
    '/timeline',
    {
      schema: {
        summary: 'How many assets each day has',
        querystring: timelineQuerySchema,
        response: { 200: timelineSchema },
      },
    },
    async ({ caller, query }, reply) => {
      const json = await assets.timeline(caller, query.since);
      return reply.type('application/json').send(json as never);
    },
  );

  api.get(
    '/changes',
    {
      schema: {
        summary: 'What changed after a change number',
        querystring: deltaQuerySchema,
        response: { 200: deltaSchema },
      },
    },
    ({ caller, query }) => assets.changes(caller, query),
  );

  api.get(
    '/assets',
    {
      schema: {
        summary: 'A page of the library, newest first',
        querystring: assetQuerySchema,
        response: { 200: assetPageSchema },
      },
    },
    ({ caller, query }) => assets.list(caller, query),
  );

  api.get(
    '/assets/deleted',
    {
      schema: {
        summary: 'A page of Recently deleted',
        querystring: pageQuerySchema,
        response: { 200: assetPageSchema },
      },
    },
    ({ caller, query }) => assets.listDeleted(caller, query),
  );

  api.get(
    '/assets/:id',
    {
      schema: {
        summary: 'One asset',
        params: z.object({ id: idSchema }),
        response: { 200: assetSchema },
      },
    },
    ({ caller, params }) => assets.get(caller, params.id),
  );

  api.post(
    '/assets/favourite',
    {
      schema: {
        summary: 'Mark or unmark favourites',
        body: favouriteRequestSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }, reply) =>
      noContent(reply, assets.setFavourite(caller, body.assetIds, body.favourite)),
  );
}
