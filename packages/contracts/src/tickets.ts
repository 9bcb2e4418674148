import { z } from 'zod';
import { accountIdSchema, usernameSchema } from './accounts';
import { idSchema } from './assets';
import { cardBoxSchema } from './feed';

/**
 * A ticket is the device's word to the Cloud Functions. It is an ES256 JWT whose `x5c` header
 * holds the device's certificate, so the device id follows from it. It has `aud`, `exp` and
 * `jti`, and works once.
 */
export const TICKET_AUDIENCE = 'hearthroll-functions';
export const TICKET_LIFETIME_MS = 10 * 60_000;

export const ticketClaimsSchema = z.discriminatedUnion('purpose', [
  // A phone carries these.
  z.object({
    purpose: z.enum(['claim', 'pair', 'recover']),
    accountId: accountIdSchema,
    username: usernameSchema,
  }),
  // The device delivers these itself, and tries until they arrive.
  z.object({ purpose: z.enum(['disable', 'enable', 'delete']), accountId: accountIdSchema }),
  z.object({ purpose: z.literal('unpair'), accountId: accountIdSchema, pairId: idSchema }),
  z.object({
    purpose: z.literal('card'),
    accountId: accountIdSchema,
    pairId: idSchema,
    card: cardBoxSchema,
  }),
]);
export type TicketClaims = z.infer<typeof ticketClaimsSchema>;

export const ticketReplySchema = z.object({ ticket: z.string().max(4096) });
