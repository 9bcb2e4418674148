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
