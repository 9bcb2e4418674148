import { importMarksSchema } from '@hearthroll/contracts';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import type { ImportService } from './service';

export function importRoutes(api: Api, imports: ImportService): void {
  api.post(
    '/import-marks',
    {
      schema: {
        summary: 'Note steps that an import has taken',
        body: importMarksSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }, reply) => noContent(reply, imports.add(caller, body.marks)),
  );

  api.post(
    '/import-marks/lookup',
    {
      schema: {
        summary: 'Find which of these steps an import has taken before',
        body: importMarksSchema,
        response: { 200: importMarksSchema },
      },
    },
    async ({ caller, body }) => ({ marks: await imports.find(caller, body.marks) }),
  );
}
