import {
  erasureReplySchema,
  erasureRequestSchema,
  memberListSchema,
  memberParamsSchema as params,
  newMemberSchema,
  removalSchema,
  ticketReplySchema,
} from '@hearthroll/contracts';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import type { FamilyService } from './service';

export function familyRoutes(api: Api, family: FamilyService): void {
  const response = { 200: ticketReplySchema };

  api.get(
    '/members',
    {
      schema: {
        summary: "Each account's storage use and last backup (owner)",
        response: { 200: memberListSchema },
      },
    },
    async ({ caller }) => ({ members: await family.list(caller) }),
  );

  api.post(
    '/members',
    {
      schema: {
        summary: 'Add a member, for a pairing ticket (owner)',
        body: newMemberSchema,
        response,
      },
    },
    ({ caller, body }) => family.add(caller, body.username),
  );

  api.post(
    '/members/:id/reset',
    { schema: { summary: 'Get a new pairing ticket for a member (owner)', params, response } },
    (request) => family.reset(request.caller, request.params.id),
  );

  api.post(
    '/members/:id/remove',
    {
      schema: {
        summary: 'Disable a member now, and erase their account in 30 days (owner)',
        params,
        body: removalSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, params: { id }, body }, reply) =>
      noContent(reply, family.remove(caller, id, body?.phoneTime)),
  );

  api.post(
    '/members/:id/restore',
    { schema: { summary: "Undo a member's removal (owner)", params, response: NO_CONTENT } },
    (request, reply) => noContent(reply, family.restore(request.caller, request.params.id)),
  );

  api.post(
    '/account/erase',
    {
      schema: {
        summary: "Delete the caller's data for good, and sign out all their phones",
        body: erasureRequestSchema,
        response: { 200: erasureReplySchema },
      },
    },
    ({ caller, body }) => family.eraseOwnData(caller, body.password),
  );
}
