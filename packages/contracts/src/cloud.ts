import { z } from 'zod';
import { usernameSchema } from './accounts';
import { idSchema } from './assets';
import { homeDeviceSchema } from './device';
import { errorBodySchema } from './errors';
import { cardBoxSchema, cloudInvitationSchema, MAX_FRIENDS, pairSideSchema } from './feed';
import { ticketReplySchema as ticketed } from './tickets';
import { typedCodeSchema } from './typed-code';

export const PAIRING_CODE_LIFETIME_MS = 30 * 60_000;
/** 80 bits. */
export const pairingCodeSchema = typedCodeSchema(16, 'A pairing code');

/** How to reach a device. */
const whereaboutsSchema = homeDeviceSchema.pick({
  id: true,
  name: true,
  localAddress: true,
  route: true,
  routeUrl: true,
});

const customTokenSchema = z.object({ customToken: z.string() });
const greetingSchema = z.object({ pairId: idSchema, hello: cardBoxSchema });

/** Every Cloud Function, by name. All are callable functions in Firebase's default region. */
export const cloudFunctions = {
  /** Takes a `claim` ticket, and the slow hash that is to be the owner's Firebase password. */
  claimDevice: {
    request: ticketed.extend({ secret: z.string().regex(/^[0-9a-f]{64}$/) }),
    reply: z.object({}),
  },
  /**
   * Takes a `pair` ticket from the signed-in owner of its device. It makes the member's sign-in
   * or, where there is one, ends its password, its sessions and any earlier code.
   */
  pairMember: {
    request: ticketed.extend({ device: whereaboutsSchema.omit({ id: true }) }),
    reply: z.object({ code: pairingCodeSchema, expiresAt: z.iso.datetime() }),
  },
  /** A code works once. Only its first `attemptId` is answered again, in case the answer was lost. */
  redeemCode: {
    request: z.object({ code: z.string(), attemptId: z.string().min(16).max(128) }),
    reply: customTokenSchema.extend({ username: usernameSchema, device: whereaboutsSchema }),
  },
  /** Takes a `recover` ticket. It ends no password and no session. */
  recoverSignIn: { request: ticketed, reply: customTokenSchema },
  /** Takes a `disable`, `enable` or `delete` ticket. */
  changeStanding: { request: ticketed, reply: z.object({}) },
  /** Opens a pair with the caller alone in it, and gives the cloud's half of its code. */
  inviteFriend: { request: greetingSchema, reply: cloudInvitationSchema },
  /** Joins the caller to a pair, and gives the inviter's side. Only they are answered again. */
  acceptFriend: {
    request: greetingSchema.extend({ cloudHalf: cloudInvitationSchema.shape.cloudHalf }),
    reply: pairSideSchema,
  },
  /** Takes a `card` ticket, or an `unpair` ticket, which deletes the pair and its whole feed. */
  changePair: { request: ticketed, reply: z.object({}) },
  /** Deletes the caller's post with its comments and likes, which the rules keep from them. */
  deletePost: {
    request: z.object({ postId: idSchema, pairIds: z.array(idSchema).max(MAX_FRIENDS) }),
    reply: z.object({}),
  },
};

export type CloudName = keyof typeof cloudFunctions;
export type CloudRequest<Name extends CloudName> = z.infer<
  (typeof cloudFunctions)[Name]['request']
>;
export type CloudReply<Name extends CloudName> = z.infer<(typeof cloudFunctions)[Name]['reply']>;

/** The `details` of a function's refusal. */
export const cloudRefusalSchema = errorBodySchema.extend({
  code: z.enum([
    'ACCOUNT_DISABLED',
    'ALREADY_FRIENDS',
    'BAD_REQUEST',
    'FRIEND_CODE_INVALID',
    'FRIEND_CODE_OWN',
    'OWNER_ONLY',
    'PAIRING_CODE_INVALID',
    'TICKET_INVALID',
    'TOKEN_INVALID',
    'TOO_MANY_FRIENDS',
    'TOO_MANY_GUESSES',
  ]),
});
export type CloudRefusal = z.infer<typeof cloudRefusalSchema>;
