/** What one home's device asks of another's, and how much of the answer it will take. */
import { z } from 'zod';
import { contentHashSchema, idSchema } from './assets';
import { HOUR_MS } from './durations';
import { MAX_FILE_BYTES, MAX_FILE_NAME_CHARS, MIN_FREE_BYTES } from './limits';
import { grantTokenSchema, sharedItemSchema } from './sharing';
import { GIB, MIB } from './sizes';

export const GRANT_HEADER = 'hearthroll-grant';
export const MAX_PEER_LISTINGS = 25;
export const MAX_PEER_LISTING_BYTES = 64 * 1024;
export const MAX_PEER_PICTURE_BYTES = { thumbnail: MIB, preview: 12 * MIB, large: 32 * MIB };
export const MAX_KEPT_POSTS_PER_FRIEND = 20_000;

/** An answer has `answerMs`, and then as long as its size takes at the slowest speed. */
export const PEER_TIME_LIMITS = {
  connectMs: 10_000,
  silenceMs: 20_000,
  answerMs: 20_000,
  slowestBytesPerMs: 32,
  longestAnswerMs: 6 * HOUR_MS,
};

/** `friendBytes` and `deviceBytes` hold for originals, and once more for thumbnails and previews. */
export const FEED_COPY_LIMITS = {
  fileBytes: GIB,
  friendBytes: 5 * GIB,
  deviceBytes: 25 * GIB,
  leftFreeBytes: 4 * MIN_FREE_BYTES,
};

export const peerRenditionSchema = z.enum(['file', 'large', 'playback', 'preview', 'thumbnail']);
export type PeerRendition = z.infer<typeof peerRenditionSchema>;

const measureSchema = z.int32().nonnegative().nullable().catch(null);

/** An odd detail of one file gives way to a harmless one, so that it does not hide a whole post. */
const peerItemSchema = sharedItemSchema.extend({
  id: idSchema,
  currentVersionId: idSchema,
  contentHash: contentHashSchema,
  byteSize: z.int().min(1).max(MAX_FILE_BYTES),
  fileName: z.string().overwrite((name) => Array.from(name).slice(-MAX_FILE_NAME_CHARS).join('')),
  mimeType: z
    .string()
    .regex(/^(image|video)\/[\w.-]{1,60}$/)
    .catch('application/octet-stream'),
  takenAt: z.iso.datetime({ offset: true }).max(35).catch('1970-01-01T00:00:00+00:00'),
  width: measureSchema,
  height: measureSchema,
  durationMs: measureSchema,
  thumbHash: z.base64().max(64).nullable().catch(null),
});

export const peerListingsRequestSchema = z.object({
  grants: z.array(grantTokenSchema).min(1).max(MAX_PEER_LISTINGS),
});

export const MAX_POST_ASSETS = 20;

/** In the order of the grants. Null for one that has ended. */
export const peerListingsSchema = z.object({
  listings: z.array(z.array(peerItemSchema).max(MAX_POST_ASSETS).nullable()),
});

/** Null while the author's device is making a video's playable copy. */
export const peerPlaybackSchema = z.object({
  playable: peerItemSchema.pick({ fileName: true, mimeType: true, byteSize: true }).nullable(),
});
