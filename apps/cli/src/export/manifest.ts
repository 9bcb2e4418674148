/** The list that makes an export's files a library again: one JSON object a line. */
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import {
  albumTitleSchema,
  assetVersionSchema,
  captionSchema,
  contentHashSchema,
  editSchema,
  MAX_FILE_NAME_CHARS,
  newFolderSchema,
  pointSchema,
} from '@hearthroll/contracts';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { systemPath } from '../platform/paths';

export const FORMAT = 1;
export const ALBUMS_FOLDER = 'Albums';

/** Several accounts can share a folder. */
export const manifestName = (accountId: string) =>
  `hearthroll-library-${accountId.replace(/\W/g, '').slice(0, 8).toLowerCase()}.jsonl`;
export const isManifestName = (name: string) => /^hearthroll-library-\w+\.jsonl$/i.test(name);

/** No path in a manifest leads out of its folder. */
const isPlainName = (name: string) => /^[^/\\]+$/.test(name) && !/^\.\.?$/.test(name);
const nameSchema = z.string().refine(isPlainName);
const linkSchema = z.string().refine((path) => {
  const [top, ...names] = path.split('/');
  return top === ALBUMS_FOLDER && names.length === 2 && names.every(isPlainName);
});

const savedShape = { name: nameSchema, contentHash: contentHashSchema, byteSize: z.int() };

const fileSchema = z.object({
  ...savedShape,
  /** What the library calls it. */
  fileName: z.string().min(1).max(MAX_FILE_NAME_CHARS),
  /** `rendered` is what the device made of the asset's `edit`. */
  role: z.enum([...assetVersionSchema.shape.role.options, 'rendered']),
  /** Where it also is, for its albums. */
  links: z.array(linkSchema).optional(),
});
export type FileRecord = z.infer<typeof fileSchema>;

const takenAtSchema = z.iso.datetime({ offset: true });

const assetSchema = z.object({
  type: z.literal('asset'),
  id: z.string(),
  /** Versions are in the order in which they arrived. */
  files: z.array(fileSchema).refine((files) => files.some(({ role }) => role === 'original')),
  /** The file that shows, or that `edit` was made from. By default the original. */
  shows: nameSchema.optional(),
  edit: editSchema.optional(),
  takenAt: takenAtSchema,
  /** The device had not read the file yet, so the date that it came with may be a guess. */
  isUnread: z.boolean().optional(),
  place: pointSchema.optional(),
  /** What it came with, for each of the two that its owner has since corrected. */
  uncorrected: z.object({ takenAt: takenAtSchema.optional(), place: pointSchema.nullish() }),
  caption: captionSchema.optional(),
  favourite: z.boolean(),
  folderId: z.string().optional(),
  albumIds: z.array(z.string()),
});
export type AssetRecord = z.infer<typeof assetSchema>;

const albumSchema = z.object({
  type: z.literal('album'),
  id: z.string(),
  title: albumTitleSchema,
  coverId: z.string().optional(),
});
export type AlbumRecord = z.infer<typeof albumSchema>;

const folderSchema = newFolderSchema.extend({ type: z.literal('folder'), id: z.string() });
export type FolderRecord = z.infer<typeof folderSchema>;

const lineSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('start'), format: z.int() }),
  folderSchema,
  albumSchema,
  assetSchema,
  /** An earlier run wrote it, and the library no longer has it. */
  z.object({ type: z.literal('former'), ...savedShape }),
  z.object({ type: z.literal('end') }),
]);
export type ManifestLine = z.infer<typeof lineSchema>;

/** Throws, at the place where it notices, for a manifest that is damaged or not whole. */
export async function* readManifest(path: string): AsyncGenerator<ManifestLine> {
  const input = createReadStream(systemPath(path));
  let number = 0;
  try {
    for await (const text of createInterface({ input, crlfDelay: Infinity })) {
      number += 1;
      if (!text.trim()) continue;
      const { data: line } = lineSchema.safeParse(
        attempt((): unknown => JSON.parse(text.trim()))[1],
      );
      if (!line) throw new Error(`Its line ${number} is damaged.`);
      if (line.type === 'start' && line.format > FORMAT) {
        throw new Error('A newer version of this program wrote it.');
      }
      if (line.type === 'end') return;
      yield line;
    }
  } finally {
    input.destroy();
  }
  throw new Error('It is cut short.');
}

export const originalOf = ({ files }: AssetRecord) =>
  files.find(({ role }) => role === 'original') as FileRecord;
