import { z } from 'zod';
import { assetSchema, contentHashSchema, idSchema } from './assets';
import { HearthrollError } from './errors';
import { MAX_BATCH_SIZE } from './limits';
import { titleSchema } from './titles';

export const MAX_ALBUM_TITLE_CHARS = 80;
/** For one account, not counting the albums that others share with it. */
export const MAX_ALBUMS = 1000;
/** Of everyone in a family album together. One request may name them all. */
export const MAX_ALBUM_ASSETS = 25_000;
export const MAX_ALBUM_MEMBERS = 100;

export const albumFull = () =>
  new HearthrollError('ALBUM_FULL', `An album can hold ${MAX_ALBUM_ASSETS} photos and videos.`, {
    max: MAX_ALBUM_ASSETS,
  });

export const albumTitleSchema = titleSchema(MAX_ALBUM_TITLE_CHARS);

/** All that people on one device learn of each other. */
export const relativeSchema = z.object({ id: z.string(), username: z.string() });
export type Relative = z.infer<typeof relativeSchema>;
export const relativeListSchema = z.object({ relatives: z.array(relativeSchema) });

/**
 * The versions that a phone has kept, and in the answer those of them that its account still sees:
 * in its library, a family album or a friend's post.
 */
export const versionLookupSchema = z.object({ versionIds: z.array(idSchema).max(MAX_BATCH_SIZE) });

/** What is in Recently deleted is left out of an album until it is restored. */
export const albumSummarySchema = z.object({
  id: z.string(),
  /** Whoever made it. */
  accountId: z.string(),
  title: z.string(),
  createdAt: z.string(),
  assetCount: z.int(),
  cover: assetSchema.nullable(),
  /** Everyone in a family album, its maker first. Empty for any other. */
  members: z.array(relativeSchema.extend({ assetCount: z.int() })),
});
export type AlbumSummary = z.infer<typeof albumSummarySchema>;

/** `assetIds` are in timeline order. */
export const albumSchema = albumSummarySchema.extend({ assetIds: z.array(z.string()) });
export type Album = z.infer<typeof albumSchema>;

/** The newest first. */
export const albumListSchema = z.object({ albums: z.array(albumSummarySchema) });

const assetIdListSchema = z.array(idSchema).max(MAX_ALBUM_ASSETS);

export const newAlbumSchema = z.object({
  title: albumTitleSchema,
  assetIds: assetIdListSchema.default([]),
});
export type NewAlbum = z.infer<typeof newAlbumSchema>;

export const albumChangeSchema = z
  .strictObject({ title: albumTitleSchema, coverAssetId: idSchema })
  .partial();
export type AlbumChange = z.infer<typeof albumChangeSchema>;

export const albumAssetsSchema = z.object({ assetIds: assetIdListSchema.min(1) });
/** An album of another library, or some of it, by the hashes of its files. */
export const albumImportSchema = z.object({
  title: albumTitleSchema,
  contentHashes: z.array(contentHashSchema).min(1).max(MAX_BATCH_SIZE),
});
export type AlbumImport = z.infer<typeof albumImportSchema>;
/** Those that the album had already do not count. */
export const albumAdditionSchema = z.object({ addedCount: z.int() });

/** Everyone but its maker who is to be in the album. */
export const albumMembersSchema = z.object({
  accountIds: z.array(z.string().max(128)).max(MAX_ALBUM_MEMBERS),
});
