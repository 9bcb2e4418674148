import {
  GRANT_HEADER,
  idSchema,
  peerListingsRequestSchema,
  peerListingsSchema,
  peerPlaybackSchema,
  peerRenditionSchema,
} from '@hearthroll/contracts';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { sendDownload } from '../downloads/send';
import type { Api } from '../http/api';
import type { OwnOffers } from './offers';

const params = z.object({ id: idSchema, currentVersionId: idSchema });
const grantOf = (request: FastifyRequest) => String(request.headers[GRANT_HEADER]);

/** For friends' devices, which show a post's grant in place of a sign-in. */
export function peerRoutes(api: Api, offers: OwnOffers): void {
  const config = { admits: 'anyone' } as const;

  api.post(
    '/peer/listings',
    {
      config,
      schema: {
        summary: "What each of these posts' grants gives",
        body: peerListingsRequestSchema,
        response: { 200: peerListingsSchema },
      },
    },
    async ({ body }) => ({ listings: await offers.list(body.grants) }),
  );

  api.get(
    '/peer/assets/:id/versions/:currentVersionId/playable',
    {
      config,
      schema: {
        summary: "The type and size of a posted video's playback rendition, once it is ready",
        params,
        response: { 200: peerPlaybackSchema },
      },
    },
    async (request) => ({ playable: await offers.playable(grantOf(request), request.params) }),
  );

  api.get(
    '/peer/assets/:id/versions/:currentVersionId/:rendition',
    {
      config,
      schema: {
        summary: `A posted file or a picture of it, for the grant in ${GRANT_HEADER}`,
        params: params.extend({ rendition: peerRenditionSchema }),
      },
    },
    async (request, reply) => {
      const { rendition, ...item } = request.params;
      return sendDownload(request, reply, await offers.download(grantOf(request), item, rendition));
    },
  );
}
