import { idSchema, linkListSchema, newLinkSchema, shareLinkSchema } from '@hearthroll/contracts';
import { z } from 'zod';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import { reachedAt } from '../http/reached-at';
import type { RemoteService } from '../remote/service';
import type { LinkService } from './service';
import type { VisitService } from './visits';

const params = z.object({ id: idSchema });

export function linkRoutes(
  api: Api,
  { links, visits, remote }: { links: LinkService; visits: VisitService; remote: RemoteService },
): void {
  api.post(
    '/albums/:id/links',
    {
      schema: {
        summary: 'Share an album as a link that expires',
        params,
        body: newLinkSchema,
        response: { 201: shareLinkSchema },
      },
    },
    async (request, reply) => {
      const { origin } = remote.linkAddress(reachedAt(request));
      const link = await links.create(request.caller, request.params.id, request.body.days, origin);
      visits.prepare(link.token);
      return reply.code(201).send(link);
    },
  );

  api.get(
    '/albums/:id/links',
    {
      schema: {
        summary: "An album's links, and who can reach them",
        params,
        response: { 200: linkListSchema },
      },
    },
    async (request) => {
      const { origin, reach } = remote.linkAddress(reachedAt(request));
      return { links: await links.list(request.caller, request.params.id, origin), reach };
    },
  );

  api.delete(
    '/links/:id',
    { schema: { summary: 'Revoke a link', params, response: NO_CONTENT } },
    (request, reply) => noContent(reply, links.revoke(request.caller, request.params.id)),
  );
}
