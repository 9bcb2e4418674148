import { z } from 'zod';
import { assetSchema } from './assets';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './limits';

const limitSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE);
const sinceSchema = z.coerce.number().int().min(0);

export const daySchema = z.iso.date().regex(/^(?!0000)/, 'There is no year 0');

/**
 * Where a library stands. `change` grows with every change. A new `epoch` means that the
 * device's index was rebuilt, so a client must check again whatever it had marked done.
 */
export const libraryMarkSchema = z.object({ epoch: z.string(), change: z.int() });
export type LibraryMark = z.infer<typeof libraryMarkSchema>;

/** Enough to lay out the whole grid before any asset is loaded. Newest day first. */
export const timelineSchema = libraryMarkSchema.extend({
  /** `change` is that of the last change to the day, so it tells whether a saved copy is stale. */
  days: z.array(z.object({ day: z.string(), count: z.int(), change: z.int() })),
  /**
   * The count of all days together. It is there if `days` holds only those that changed after
   * `since`, among them the ones that are empty now.
   */
  total: z.int().optional(),
});
export type Timeline = z.infer<typeof timelineSchema>;

export const timelineQuerySchema = z.object({ since: sinceSchema.optional() });

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: limitSchema,
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const assetQuerySchema = pageQuerySchema.extend({
  /** The oldest and newest day to include. */
  from: daySchema.optional(),
  to: daySchema.optional(),
});
export type AssetQuery = z.infer<typeof assetQuerySchema>;

export const assetPageSchema = z.object({
  assets: z.array(assetSchema),
  nextCursor: z.string().nullable(),
});
export type AssetPage = z.infer<typeof assetPageSchema>;

export const deltaQuerySchema = z.object({
  since: sinceSchema,
  limit: limitSchema,
});
export type DeltaQuery = z.infer<typeof deltaQuerySchema>;

/** What changed after `since`, up to `change`. One change is never split across two pages. */
export const deltaSchema = libraryMarkSchema.extend({
  /** Includes those in Recently deleted, with `deletedAt` set. */
  assets: z.array(assetSchema),
  /** Purged, or merged into another asset as a part. */
  removedIds: z.array(z.string()),
  hasMore: z.boolean(),
});
export type Delta = z.infer<typeof deltaSchema>;

export function dayOf(takenAt: string): string {
  return takenAt.slice(0, 10);
}

interface Dated {
  id: string;
  takenAt: string;
}

const descending = <T>(a: T, b: T) => Number(a < b) - Number(a > b);

/** Timeline order: newest local day first, then newest instant, then highest id. */
export function compareTimeline(a: Dated, b: Dated): number {
  return (
    descending(dayOf(a.takenAt), dayOf(b.takenAt)) ||
    descending(Date.parse(a.takenAt), Date.parse(b.takenAt)) ||
    descending(a.id, b.id)
  );
}
