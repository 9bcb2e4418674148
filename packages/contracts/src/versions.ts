import { z } from 'zod';
import { assetIdsSchema, assetPartSchema, assetSchema, idSchema } from './assets';
import { editSchema } from './edits';

/** How long the device holds a call for slow work before it answers 202: ask again. */
export const SLOW_WORK_WAIT_MS = 10_000;
/** For one account. */
export const MAX_EDITS_UNDER_WAY = 20;

/** Hash, name, type and size are those of the version's own file. */
export const assetVersionSchema = assetSchema
  .pick({
    id: true,
    contentHash: true,
    fileName: true,
    mimeType: true,
    byteSize: true,
    width: true,
    height: true,
    durationMs: true,
    pictureState: true,
    thumbHash: true,
  })
  .extend({
    assetId: z.string(),
    createdAt: z.string(),
    role: z.enum(['original', ...assetPartSchema.shape.role.options]),
    /** These two are null for a file that was uploaded, and not rendered by the device. */
    edit: editSchema.nullable(),
    baseVersionId: z.string().nullable(),
  });
export type AssetVersion = z.infer<typeof assetVersionSchema>;

export const versionListSchema = z.object({
  /** The newest first. */
  versions: z.array(assetVersionSchema),
  currentVersionId: z.string(),
  /** What the next edit will be rendered from: the current version, or else that one's base. */
  baseVersionId: z.string(),
  /** The library's assets with this one's `contentHash`, itself included. */
  copyCount: z.int(),
});
export type VersionList = z.infer<typeof versionListSchema>;

export const editRequestSchema = z.object({
  edit: editSchema,
  mode: z.enum(['replaceAll', 'replaceThis', 'copy']),
  /**
   * Any random text. With it the same request is carried out once however often it is sent, and
   * is answered 202 while it lasts. Without it the call stays open until the edit is saved.
   */
  requestId: z.string().min(1).max(64).optional(),
});
export type EditRequest = z.infer<typeof editRequestSchema>;
export type SaveMode = EditRequest['mode'];

export const locationRequestSchema = assetIdsSchema.extend({ withoutLocation: z.boolean() });
export type LocationRequest = z.infer<typeof locationRequestSchema>;

/** The assets that stay as they were. `NO_PICTURE` is one that the device has not read yet. */
export const locationResultSchema = z.object({
  failed: z.array(
    z.object({
      assetId: z.string(),
      code: z.enum([
        'LOCATION_NOT_REMOVABLE',
        'NOT_EDITABLE',
        'NO_PICTURE',
        'NOT_FOUND',
        'FILE_DAMAGED',
      ]),
    }),
  ),
});
export type LocationResult = z.infer<typeof locationResultSchema>;

/** With no version named, the original. */
export const revertRequestSchema = z.object({ versionId: idSchema.optional() }).nullish();

/** Where a trim can start, in rising order from 0. */
export const keyframesSchema = z.object({ keyframesMs: z.array(z.int()) });
