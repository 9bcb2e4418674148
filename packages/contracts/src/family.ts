import { z } from 'zod';
import { accountSchema, passwordSchema, usernameSchema } from './accounts';
import { ticketReplySchema } from './tickets';

/** How long a removed member's library is kept, so that the removal can be undone. */
export const REMOVED_MEMBER_DAYS = 30;

/** All that the owner learns of an account. */
export const memberSchema = accountSchema.pick({ id: true, username: true, role: true }).extend({
  /** Whether they have signed in and chosen their password. */
  hasJoined: z.boolean(),
  /** Of originals, those in Recently deleted included. */
  storedBytes: z.int(),
  lastBackupAt: z.iso.datetime().nullable(),
  /** Set while they are removed. */
  erasesAt: z.iso.datetime().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberListSchema = z.object({ members: z.array(memberSchema) });
export const memberParamsSchema = memberSchema.pick({ id: true });
export const newMemberSchema = z.object({ username: usernameSchema });
/** A device that has been off and offline has a slow clock, which would cut a member's days short. */
export const removalSchema = z.object({ phoneTime: z.iso.datetime() }).nullish();

export const erasureRequestSchema = z.object({ password: passwordSchema });
/** It has a `delete` ticket, unless the account stays: an owner's does while members remain. */
export const erasureReplySchema = ticketReplySchema.partial();
