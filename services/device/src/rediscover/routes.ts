import {
  assetPageSchema,
  categoryListSchema,
  categorySchema,
  memoryAssetQuerySchema,
  memoryListSchema,
  memoryQuerySchema,
  pageQuerySchema,
} from '@hearthroll/contracts';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { CategoryService } from './categories';
import type { MemoryService } from './memories';

export function rediscoverRoutes(
  api: Api,
  memories: MemoryService,
  categories: CategoryService,
): void {
  api.get(
    '/memories',
    {
      schema: {
        summary: 'The earlier years that have photos of this day, the latest first',
        querystring: memoryQuerySchema,
        response: { 200: memoryListSchema },
      },
    },
    async ({ caller, query }) => ({ memories: await memories.list(caller, query.today) }),
  );

  api.get(
    '/memories/assets',
    {
      schema: {
        summary: 'A page of what was taken on this day in earlier years, newest first',
        querystring: memoryAssetQuerySchema,
        response: { 200: assetPageSchema },
      },
    },
    ({ caller, query }) => memories.listAssets(caller, query),
  );

  api.get(
    '/categories',
    {
      schema: {
        summary: 'Counts and covers of favourites, videos, RAW files, screenshots and places',
        response: { 200: categoryListSchema },
      },
    },
    ({ caller }) => categories.list(caller),
  );

  api.get(
    '/categories/:category/assets',
    {
      schema: {
        summary: 'A page of one category, newest first',
        params: z.object({ category: categorySchema }),
        querystring: pageQuerySchema,
        response: { 200: assetPageSchema },
      },
    },
    ({ caller, params, query }) => categories.listAssets(caller, params.category, query),
  );
}
