import { correctionReplySchema, correctionRequestSchema } from '@hearthroll/contracts';
import type { Api } from '../http/api';
import type { CorrectionService } from './service';

export function correctionRoutes(api: Api, corrections: CorrectionService): void {
  api.post(
    '/assets/corrections',
    {
      schema: {
        summary: 'Set dates, places and captions, and leave the files as they are',
        body: correctionRequestSchema,
        response: { 200: correctionReplySchema },
      },
    },
    ({ caller, body }) => corrections.correct(caller, body),
  );
}
