import { updateRequestSchema, updateStatusSchema } from '@hearthroll/contracts';
import type { Api } from '../http/api';
import type { UpdateService } from './service';

export function updateRoutes(api: Api, updates: UpdateService): void {
  const response = { 200: updateStatusSchema };

  api.get(
    '/update',
    { schema: { summary: 'The version that runs, and the one on offer', response } },
    updates.status,
  );

  api.post(
    '/update/check',
    { schema: { summary: 'Ask the update source now', response } },
    updates.check,
  );

  api.post(
    '/update',
    { schema: { summary: 'Start the update', body: updateRequestSchema, response } },
    ({ caller, body }) => updates.start(caller, body.version),
  );
}
