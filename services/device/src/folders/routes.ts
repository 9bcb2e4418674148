import {
  assetPageSchema,
  cameraFolderSchema,
  folderChangeSchema,
  folderListSchema,
  idSchema,
  newFolderSchema,
  pageQuerySchema,
} from '@hearthroll/contracts';
import { z } from 'zod';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import type { FolderService } from './service';

const params = z.object({ id: idSchema });
const response = { 200: cameraFolderSchema };

export function folderRoutes(api: Api, folders: FolderService): void {
  api.get(
    '/folders',
    { schema: { summary: 'Your camera folders', response: { 200: folderListSchema } } },
    async ({ caller }) => ({ folders: await folders.list(caller) }),
  );

  api.post(
    '/folders',
    { schema: { summary: 'Make a camera folder', body: newFolderSchema, response } },
    ({ caller, body }) => folders.create(caller, body),
  );

  api.get(
    '/folders/:id',
    { schema: { summary: 'One camera folder', params, response } },
    ({ caller, params }) => folders.get(caller, params.id),
  );

  api.patch(
    '/folders/:id',
    {
      schema: {
        summary: 'Rename a folder, or change how many earlier versions it keeps',
        params,
        body: folderChangeSchema,
        response,
      },
    },
    ({ caller, params, body }) => folders.change(caller, params.id, body),
  );

  api.delete(
    '/folders/:id',
    { schema: { summary: 'Delete a folder, but none of its files', params, response: NO_CONTENT } },
    ({ caller, params }, reply) => noContent(reply, folders.delete(caller, params.id)),
  );

  api.get(
    '/folders/:id/assets',
    {
      schema: {
        summary: 'A page of a folder, newest first',
        params,
        querystring: pageQuerySchema,
        response: { 200: assetPageSchema },
      },
    },
    ({ caller, params, query }) => folders.listAssets(caller, params.id, query),
  );
}
