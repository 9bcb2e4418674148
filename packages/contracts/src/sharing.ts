import { z } from 'zod';
import { assetSchema } from './assets';

export const GRANT_TOKEN_BYTES = 16;

/** In hex, of which no chat app mistakes a character for punctuation. */
export const grantTokenSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{32}$/, 'Expected a token of 32 hex digits');

/** `playback` is a video in a form that any browser plays. */
export const sharedRenditionSchema = z.enum(['file', 'playback', 'preview', 'thumbnail']);
export type SharedRendition = z.infer<typeof sharedRenditionSchema>;

/** What a grant tells of an asset. Hash, type and size are those of the current version. */
export const sharedItemSchema = assetSchema.pick({
  id: true,
  currentVersionId: true,
  kind: true,
  contentHash: true,
  fileName: true,
  mimeType: true,
  byteSize: true,
  takenAt: true,
  width: true,
  height: true,
  durationMs: true,
  pictureState: true,
  thumbHash: true,
});
export type SharedItem = z.infer<typeof sharedItemSchema>;

/** `progress` is the share of the copy that is made, from 0 to 100. */
export const playbackStatusSchema = z.object({
  state: z.enum(['ready', 'making', 'impossible']),
  progress: z.int(),
});
export type PlaybackStatus = z.infer<typeof playbackStatusSchema>;

/** Under this path alone, the device answers browsers. */
export const LINK_PREFIX = '/s';
/** Where browsers on the home network open links. */
export const DEFAULT_LINK_PORT = 8481;
export const LINK_DAYS = [1, 7, 30] as const;
export type LinkDays = (typeof LINK_DAYS)[number];
/** Links that have ended do not count. */
export const MAX_LINKS_PER_ALBUM = 20;
/** For each link, since all who come by a relay or tunnel seem to have one address. */
export const MAX_LINK_REQUESTS_PER_MINUTE = 20_000;
export const MAX_ZIPS_PER_LINK = 8;
/** In all the ZIPs that the device is sending at one time. */
export const MAX_FILES_BEING_ZIPPED = 60_000;
/** For each address. It never holds up a link that works. */
export const MAX_DEAD_LINK_REQUESTS_PER_MINUTE = 300;

export const newLinkSchema = z.object({ days: z.literal(LINK_DAYS) });

export const shareLinkSchema = z.object({
  id: z.string(),
  albumId: z.string(),
  token: z.string(),
  createdAt: z.string(),
  expiresAt: z.string(),
  revoked: z.boolean(),
  /** By the device's clock. */
  expired: z.boolean(),
  viewCount: z.int(),
  /** On the present route. */
  url: z.string(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

/** Who can open links on the present route. With the last two, they have the home address. */
export const linkReachSchema = z.enum([
  'home',
  'relay',
  'tunnel',
  /** They have the relay's or tunnel's address, and that route is down just now. */
  'routeDown',
  /** The relay's operator gives devices no certificate for browsers. */
  'relayWithoutLinks',
  /** The device has no such certificate yet. */
  'relayNotReady',
]);
export type LinkReach = z.infer<typeof linkReachSchema>;

/** Those that work come first, then the latest that have ended. */
export const linkListSchema = z.object({ links: z.array(shareLinkSchema), reach: linkReachSchema });
export type LinkList = z.infer<typeof linkListSchema>;
