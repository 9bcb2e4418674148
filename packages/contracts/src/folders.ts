import { z } from 'zod';
import { assetSchema } from './assets';
import { titleSchema } from './titles';

export const MAX_FOLDER_NAME_CHARS = 80;
export const MAX_FOLDERS = 1000;
export const DEFAULT_KEEP_VERSIONS = 10;
export const MAX_KEEP_VERSIONS = 100;

export const folderNameSchema = titleSchema(MAX_FOLDER_NAME_CHARS);

/** Not 0, which many programs read as "no limit". */
export const keepVersionsSchema = z.int().min(1).max(MAX_KEEP_VERSIONS);

const folded = (name: string) => name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

/** No account has two folders for which this holds. */
export const isSameFolderName = (a: string, b: string) => folded(a) === folded(b);

export const cameraFolderSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  name: z.string(),
  /** How many earlier versions each file keeps, beside its original and what shows. */
  keepVersions: z.int(),
  assetCount: z.int(),
  cover: assetSchema.nullable(),
});
export type CameraFolder = z.infer<typeof cameraFolderSchema>;

/** By name. */
export const folderListSchema = z.object({ folders: z.array(cameraFolderSchema) });

export const newFolderSchema = z.object({
  name: folderNameSchema,
  keepVersions: keepVersionsSchema.default(DEFAULT_KEEP_VERSIONS),
});
export type NewFolder = z.infer<typeof newFolderSchema>;

export const folderChangeSchema = z
  .strictObject({ name: folderNameSchema, keepVersions: keepVersionsSchema })
  .partial();
export type FolderChange = z.infer<typeof folderChangeSchema>;
