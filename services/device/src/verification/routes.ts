import {
  lookupRequestSchema,
  presenceReplySchema,
  verifyReplySchema,
  verifyRequestSchema,
} from '@hearthroll/contracts';
import type { Api } from '../http/api';
import type { VerificationService } from './service';

export function verificationRoutes(api: Api, verification: VerificationService): void {
  api.post(
    '/files/presence',
    {
      schema: {
        summary: 'Which of these files are in the library and on both disks, without reading them',
        body: lookupRequestSchema,
        response: { 200: presenceReplySchema },
      },
    },
    async ({ caller, body }) => ({
      files: await verification.presence(caller, body.contentHashes),
    }),
  );

  api.post(
    '/files/verify',
    {
      schema: {
        summary: 'Read and authenticate these files on both disks, as far as one call may',
        body: verifyRequestSchema,
        response: { 200: verifyReplySchema },
      },
    },
    async ({ caller, body }) => ({ files: await verification.verify(caller, body) }),
  );
}
