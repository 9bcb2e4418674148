import { assetIdsSchema } from '@hearthroll/contracts';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import type { DeletionService } from './service';

const ACTIONS = [
  ['delete', 'Move assets to Recently deleted'],
  ['restore', 'Bring assets back from Recently deleted'],
  ['purge', 'Remove assets from Recently deleted for good'],
] as const;

export function deletionRoutes(api: Api, deletion: DeletionService): void {
  for (const [action, summary] of ACTIONS) {
    api.post(
      `/assets/${action}`,
      { schema: { summary, body: assetIdsSchema, response: NO_CONTENT } },
      ({ caller, body }, reply) => noContent(reply, deletion[action](caller, body.assetIds)),
    );
  }
}
