import { z } from 'zod';
import { editSchema } from './edits';
import { API_PREFIX, MAX_BATCH_SIZE } from './limits';

export const idSchema = z.uuid().toLowerCase();

/** The SHA-256 of a file, in hex. */
export const contentHashSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, 'Expected a SHA-256 as 64 hex digits');

export const assetKindSchema = z.enum(['photo', 'video', 'raw']);
export type AssetKind = z.infer<typeof assetKindSchema>;

export const exifSchema = z.object({
  make: z.string().nullable(),
  model: z.string().nullable(),
  lens: z.string().nullable(),
  /** Seconds, as photographers write them: `1/250`, `0.4`, `30`. */
  exposure: z.string().nullable(),
  fNumber: z.number().nullable(),
  iso: z.int().nullable(),
  focalMm: z.number().nullable(),
});
export type Exif = z.infer<typeof exifSchema>;

export const EMPTY_EXIF: Exif = {
  make: null,
  model: null,
  lens: null,
  exposure: null,
  fNumber: null,
  iso: null,
  focalMm: null,
};

/** What a further file is to its asset: a Live clip, the RAW beside a JPEG, or a phone's edit. */
export const partRoleSchema = z.enum(['motion', 'alternate', 'edit']);
export type PartRole = z.infer<typeof partRoleSchema>;

const storedFileShape = {
  contentHash: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  byteSize: z.int(),
};

export const assetPartSchema = z.object({
  id: z.string(),
  /** `earlier` is a file that a re-saved one has replaced in its camera folder. */
  role: z.enum([...partRoleSchema.options, 'earlier']),
  ...storedFileShape,
});
export type AssetPart = z.infer<typeof assetPartSchema>;

/** Why a file that is safely stored has no picture. */
export const pictureProblemSchema = z.enum([
  'UNKNOWN_FORMAT',
  'DAMAGED',
  'TOO_LARGE',
  'TOO_SLOW',
  'DECODER_MISSING',
]);
export type PictureProblem = z.infer<typeof pictureProblemSchema>;

export const pictureStateSchema = z.enum(['pending', 'ready', 'failed']);
export type PictureState = z.infer<typeof pictureStateSchema>;

export const uploadStateSchema = z.enum(['pending', 'uploading', 'done', 'failed']);
export type UploadState = z.infer<typeof uploadStateSchema>;

/** Hash, name, type and size are the original's. Dimensions are the current version's. */
export const assetSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  kind: assetKindSchema,
  ...storedFileShape,
  /** RFC 3339, with the offset where it was taken. Its first ten characters are its day. */
  takenAt: z.string(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationMs: z.int().nullable(),
  exif: exifSchema,
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  placeName: z.string().nullable(),
  /** Whether the file that links give holds coordinates, whatever place the library shows. */
  fileHasLocation: z.boolean().default(false),
  caption: z.string().nullable().default(null),
  /** What it came with, for each of these that its owner has since corrected. */
  uncorrected: z
    .object({
      takenAt: z.string().optional(),
      place: z
        .object({ lat: z.number(), lon: z.number(), placeName: z.string().nullable() })
        .nullish(),
    })
    .default({}),
  folderId: z.string().nullable(),
  originalVersionId: z.string(),
  currentVersionId: z.string(),
  /** The part that holds the current version's file; null while that is the original. */
  currentPartId: z.string().nullable().default(null),
  /** How the device rendered the current version; null for a file that was uploaded. */
  edit: editSchema.nullable().default(null),
  uploadState: uploadStateSchema,
  deletedAt: z.string().nullable(),
  favourite: z.boolean(),
  /** Every file of the asset but the original. */
  parts: z.array(assetPartSchema),
  /** A Live or motion photo, whose clip is at `motionPath`. */
  hasMotion: z.boolean(),
  pictureState: pictureStateSchema,
  pictureProblem: pictureProblemSchema.nullable(),
  /** A ThumbHash in base 64: the blur to show until the thumbnail arrives. */
  thumbHash: z.string().nullable(),
});
export type Asset = z.infer<typeof assetSchema>;

export const assetIdsSchema = z.object({
  assetIds: z.array(idSchema).min(1).max(MAX_BATCH_SIZE),
});
export const favouriteRequestSchema = assetIdsSchema.extend({ favourite: z.boolean() });

/**
 * `file` is the version's own bytes. `full` is an upright JPEG of it at full resolution, and
 * `large` the same within `LARGE_PICTURE_PIXELS`. `filmstrip` is a JPEG of a video's frames, and
 * `playback` the video in a form that any player takes.
 */
export const renditionSchema = z.enum([
  'file',
  'full',
  'large',
  'filmstrip',
  'playback',
  'preview',
  'thumbnail',
]);
export type Rendition = z.infer<typeof renditionSchema>;

export function renditionPath(assetId: string, versionId: string, rendition: Rendition): string {
  return `${API_PREFIX}/assets/${assetId}/versions/${versionId}/${rendition}`;
}

export function partPath(assetId: string, partId: string): string {
  return `${API_PREFIX}/assets/${assetId}/parts/${partId}/file`;
}

export function motionPath(assetId: string): string {
  return `${API_PREFIX}/assets/${assetId}/motion`;
}
