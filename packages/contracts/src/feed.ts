import { z } from 'zod';
import { accountIdSchema } from './accounts';
import { assetSchema, idSchema } from './assets';
import { deviceIdSchema } from './device';
import { friendCodeSchema } from './feed-code';
import { MAX_POST_ASSETS } from './feed-peer';
import { MAX_BATCH_SIZE } from './limits';
import { grantTokenSchema } from './sharing';

export * from './feed-box';
export * from './feed-code';
export * from './feed-peer';

export const MAX_POST_CHARS = 2000;
export const MAX_COMMENT_CHARS = 500;
export const MAX_FRIEND_NAME_CHARS = 40;
/** Open invitations count too. Each friend costs a phone one listener. */
export const MAX_FRIENDS = 60;
/** What the longest content comes to once it is sealed. `firestore.rules` repeats the first three. */
export const MAX_BOX_CHARS = { post: 18_000, comment: 4200, like: 200, card: 1500 } as const;

const tidy = (text: string) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

/** As the limits count: an accent, a rare Chinese character or a simple emoji is one. */
export const countCharacters = (text: string) => Array.from(tidy(text)).length;

const textOf = (limit: number) =>
  z
    .string()
    .overwrite(tidy)
    .refine((text) => countCharacters(text) <= limit, `At most ${limit} characters`);

export const friendNameSchema = z
  .string()
  // A name stands inside sentences, whose direction it must not turn.
  .overwrite((name) => name.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' '))
  .pipe(textOf(MAX_FRIEND_NAME_CHARS).min(1));

export const feedPaths = {
  pair: (pairId: string) => `pairs/${pairId}`,
  feed: (pairId: string) => `feeds/${pairId}`,
  post: (pairId: string, postId: string) => `feeds/${pairId}/posts/${postId}`,
  comment: (pairId: string, postId: string, id: string) =>
    `feeds/${pairId}/posts/${postId}/comments/${id}`,
  like: (pairId: string, postId: string, authorId: string) =>
    `feeds/${pairId}/posts/${postId}/likes/${authorId}`,
};

const postAssetIdsSchema = z.array(idSchema).max(MAX_POST_ASSETS);

/** What is in a post's box. Its author and time stand beside the box, where the rules check them. */
export const postContentSchema = z.object({
  text: textOf(MAX_POST_CHARS),
  assetIds: postAssetIdsSchema,
  originDeviceId: deviceIdSchema,
  grant: grantTokenSchema.nullable(),
});
export type PostContent = z.infer<typeof postContentSchema>;

export const commentContentSchema = z.object({ text: textOf(MAX_COMMENT_CHARS).min(1) });
export const likeContentSchema = z.object({});

/** The body of `PUT /posts/:id`. */
export const postAudienceSchema = z.object({
  friendIds: z.array(idSchema).min(1).max(MAX_FRIENDS),
  assetIds: postAssetIdsSchema,
});
export type PostAudience = z.infer<typeof postAudienceSchema>;

export const postDraftSchema = postAudienceSchema
  .extend({ text: postContentSchema.shape.text })
  .refine(({ text, assetIds }) => text !== '' || assetIds.length > 0, 'A post cannot be empty');
export type PostDraft = z.infer<typeof postDraftSchema>;

/** By friend. A post with no pictures has none. */
export const postGrantsSchema = z.object({ grants: z.record(z.string(), grantTokenSchema) });

export const cardBoxSchema = z.base64().max(MAX_BOX_CHARS.card);

/**
 * What the cloud holds of one of a pair. The `hello` has their public key, under the code's secret
 * half. A `card` follows, under the pair's key, whenever their device's route changes.
 */
export const pairSideSchema = z.object({
  accountId: accountIdSchema,
  hello: cardBoxSchema,
  card: cardBoxSchema.nullable(),
});
export type PairSide = z.infer<typeof pairSideSchema>;

export const friendSchema = z.object({
  /** The pair's id, which is the same for both. */
  id: z.string(),
  accountId: z.string(),
  /** These two are null until the pairing is complete. */
  peerAccountId: z.string().nullable(),
  peerDeviceId: z.string().nullable(),
  displayName: z.string(),
  state: z.enum(['invited', 'paired', 'removed']),
  /** Their device neither gives pictures to other homes nor fetches any. */
  isHomeOnly: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Friend = z.infer<typeof friendSchema>;

export const invitationSchema = z.object({ code: z.string(), expiresAt: z.iso.datetime() });
export type Invitation = z.infer<typeof invitationSchema>;

/** With what a phone holds in memory only. */
export const keyedFriendSchema = friendSchema.extend({
  pairKey: z.string().nullable(),
  /** The last of their cards that the device was given. */
  card: z.string().nullable(),
  /** For the inviter, until it is accepted. */
  invitation: invitationSchema.nullable(),
});
export type KeyedFriend = z.infer<typeof keyedFriendSchema>;

export const friendListSchema = z.object({
  friends: z.array(keyedFriendSchema),
  /** The name that the caller last gave a friend, or else their username. */
  ownName: z.string(),
});

/** With a code's secret half to accept an invitation, and without one to make one. */
export const newFriendSchema = z.object({
  ownName: friendNameSchema,
  secretHalf: friendCodeSchema.shape.secretHalf.optional(),
});
export type NewFriend = z.infer<typeof newFriendSchema>;

export const pairingStartSchema = z.object({
  pairId: idSchema,
  secretHalf: friendCodeSchema.shape.secretHalf,
  hello: cardBoxSchema,
});

export const cloudInvitationSchema = z.object({
  cloudHalf: friendCodeSchema.shape.cloudHalf,
  expiresAt: z.iso.datetime(),
});

export const friendChangeSchema = z
  .object({ displayName: friendNameSchema, invitation: cloudInvitationSchema })
  .partial();
export type FriendChange = z.infer<typeof friendChangeSchema>;

/** `hasEnded`: the cloud has ended the pair already, so it need not be told. */
export const friendRemovalSchema = z.object({ hasEnded: z.boolean() }).nullish();

export const receivedPostSchema = z.object({
  id: idSchema,
  grant: grantTokenSchema,
  createdAt: z.iso.datetime(),
});
export type ReceivedPost = z.infer<typeof receivedPostSchema>;

/** Every post with pictures that a friend made after a time, or with none, ever. */
export const receivedPostsSchema = z.object({
  after: z.iso.datetime().nullable(),
  posts: z.array(receivedPostSchema).max(MAX_BATCH_SIZE),
});
export type ReceivedPosts = z.infer<typeof receivedPostsSchema>;

export const postPicturesSchema = z.object({
  /** `postedId` is the asset's id in the post. A friend's asset has another on this device. */
  pictures: z.array(z.object({ postedId: z.string(), asset: assetSchema })),
  /** Why the author's device was not heard just now. What was kept is given all the same. */
  obstacle: z.enum(['unreachable', 'theirRoute', 'ownRoute']).nullable(),
});
export type PostPictures = z.infer<typeof postPicturesSchema>;
