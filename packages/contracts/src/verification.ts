import { z } from 'zod';
import { lookupRequestSchema } from './uploads';

const presentFileSchema = z.object({
  contentHash: z.string(),
  /** It belongs to something in the library, and each disk has a copy of the right length. */
  state: z.literal('present'),
  byteSize: z.int(),
  /** The device tried to make a picture of its asset, and could not. */
  lacksPicture: z.boolean(),
  /** It changes when either copy is written again, or either disk is replaced. */
  stamp: z.string(),
});

const unsafeFileSchema = z.object({
  contentHash: z.string(),
  /** `deleted` includes Recently deleted. An `unsound` file has been handed to healing. */
  state: z.enum(['deleted', 'unsound']),
});

const filePresenceSchema = z.discriminatedUnion('state', [presentFileSchema, unsafeFileSchema]);
export type FilePresence = z.infer<typeof filePresenceSchema>;

/** A file that the account lacks, or has only as a version that may be dropped, is left out. */
export const presenceReplySchema = z.object({ files: z.array(filePresenceSchema) });

export const verifyRequestSchema = lookupRequestSchema.extend({
  /** Where to go on in the first file: the `readBytes` of the answer before. */
  offset: z.int().min(0).default(0),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

const fileReadingSchema = z.discriminatedUnion('state', [
  /** The file is verified once `readBytes` is its `byteSize`. */
  presentFileSchema.extend({ readBytes: z.int() }),
  unsafeFileSchema,
]);
export type FileReading = z.infer<typeof fileReadingSchema>;

/** The files are read in the order asked, for as long as one call may take. */
export const verifyReplySchema = z.object({ files: z.array(fileReadingSchema) });
