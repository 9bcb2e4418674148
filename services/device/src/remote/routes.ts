import { routeChoiceSchema, routeStatusSchema, tunnelProofSchema } from '@hearthroll/contracts';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { RemoteService } from './service';

export function remoteRoutes(api: Api, remote: RemoteService): void {
  const response = { 200: routeStatusSchema };

  api.get(
    '/route',
    { schema: { summary: 'The route from outside, and whether it stands', response } },
    async () => remote.status(),
  );

  api.put(
    '/route',
    { schema: { summary: 'Choose the route and try it', body: routeChoiceSchema, response } },
    ({ caller, body, atHome }) => remote.choose(caller, body, atHome),
  );

  api.get(
    '/route/proof',
    {
      config: { admits: 'anyone' },
      schema: {
        summary: "The device's signed word that a URL is its tunnel",
        querystring: z.object({ nonce: z.guid() }),
        response: { 200: tunnelProofSchema },
      },
    },
    async ({ query }) => remote.proveTunnel(query.nonce),
  );
}
