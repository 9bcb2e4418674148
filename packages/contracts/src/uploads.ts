import { base64 } from '@scure/base';
import { z } from 'zod';
import { contentHashSchema, idSchema, partRoleSchema, pictureProblemSchema } from './assets';
import { MAX_BATCH_SIZE, MAX_FILE_NAME_CHARS } from './limits';

/** Backup never brings a deleted photo back; importing it by hand does. */
export const uploadIntentSchema = z.enum(['backup', 'import']);
export type UploadIntent = z.infer<typeof uploadIntentSchema>;

const epochMsSchema = z.coerce.number().min(-8e15).max(8e15);

/** The keys of tus's `Upload-Metadata` header. */
export const uploadMetadataSchema = z
  .object({
    sha256: contentHashSchema,
    filename: z.string().normalize('NFC').min(1).max(MAX_FILE_NAME_CHARS),
    intent: uploadIntentSchema.default('import'),
    /** The sender's zone, as an IANA name or `-08:00`; for files that state none. */
    timeZone: z.string().max(64).optional(),
    /** When the phone's library says that it was taken. */
    libraryTimeMs: epochMsSchema.optional(),
    /** When the file was last modified. */
    fileTimeMs: epochMsSchema.optional(),
    /** The hash of the original that this file belongs to. That file must be stored first. */
    partOf: contentHashSchema.optional(),
    role: partRoleSchema.optional(),
    /** Of several assets with that original, the one that is meant. By default the first. */
    hostId: idSchema.optional(),
    /** For bytes that the account has: `copy` makes one more asset of them, outside any folder. */
    ifKnown: z.enum(['skip', 'copy']).optional(),
    /** The camera folder to put it in. */
    folderId: idSchema.optional(),
  })
  .refine(({ partOf, role }) => (partOf === undefined) === (role === undefined), {
    path: ['role'],
    message: 'partOf and role go together',
  });
export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;

export function formatUploadMetadata(metadata: UploadMetadata): string {
  return Object.entries(metadata)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key} ${base64.encode(new TextEncoder().encode(String(value)))}`)
    .join(',');
}

export type DateHints = Pick<
  UploadMetadata,
  'filename' | 'timeZone' | 'libraryTimeMs' | 'fileTimeMs'
>;

/** `assetId` is set once the file is safe on the disks: at once, for a duplicate. */
export const uploadStatusSchema = z.object({
  uploadId: z.string(),
  offset: z.int(),
  assetId: z.string().nullable(),
});
export type UploadStatus = z.infer<typeof uploadStatusSchema>;

export const lookupRequestSchema = z.object({
  contentHashes: z.array(contentHashSchema).min(1).max(MAX_BATCH_SIZE),
});

export const knownFileSchema = z.object({
  contentHash: z.string(),
  /** `processing` while the device still has work to do on it. */
  state: z.enum(['processing', 'ready', 'deleted']),
  assetId: z.string().nullable(),
  pictureProblem: pictureProblemSchema.nullable(),
  /** Why that work cannot go on for now. */
  heldUpBy: z.enum(['DEVICE_FULL', 'NO_SOUND_DISK']).optional(),
});
export type KnownFile = z.infer<typeof knownFileSchema>;

/** A hash that the account has never stored, or must be sent again, is left out. */
export const lookupReplySchema = z.object({ files: z.array(knownFileSchema) });
