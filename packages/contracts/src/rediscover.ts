import { z } from 'zod';
import { assetSchema } from './assets';
import { daySchema, pageQuerySchema } from './timeline';

/** That of the oldest photograph. */
const FIRST_YEAR = 1826;

const isLeap = (year: number) => new Date(Date.UTC(year, 1, 29)).getUTCDate() === 29;

export const yearOf = (day: string) => Number(day.slice(0, 4));

/**
 * The days of which today is the anniversary, the latest first. A year with no 29 February
 * remembers that day on the 28th.
 */
export function rememberedDays(today: string): string[] {
  const date = today.slice(5);
  const takesLeapDay = date === (isLeap(yearOf(today)) ? '02-29' : '02-28');
  const days = [];
  for (let year = yearOf(today) - 1; year >= FIRST_YEAR; year--) {
    if (takesLeapDay && isLeap(year)) days.push(`${year}-02-29`);
    if (date !== '02-29') days.push(`${year}-${date}`);
  }
  return days;
}

/** `today` is the asker's own date. */
export const memoryQuerySchema = z.object({ today: daySchema });

export const memoryAssetQuerySchema = memoryQuerySchema.extend({
  ...pageQuerySchema.shape,
  /** Without one, every year's. */
  year: z.coerce.number().int().optional(),
});
export type MemoryAssetQuery = z.infer<typeof memoryAssetQuerySchema>;

/** What was taken on this day of one earlier year. */
export const memorySchema = z.object({ year: z.int(), count: z.int(), cover: assetSchema });
export type Memory = z.infer<typeof memorySchema>;

/** The latest year first. */
export const memoryListSchema = z.object({ memories: z.array(memorySchema) });

export const categorySchema = z.enum(['favourite', 'video', 'raw', 'screenshot']);
export type Category = z.infer<typeof categorySchema>;

const cover = assetSchema.nullable();

/** The ways into a library that nobody has to make. */
export const categoryListSchema = z.object({
  categories: z.array(z.object({ category: categorySchema, count: z.int(), cover })),
  places: z.object({ countryCount: z.int(), townCount: z.int(), cover }),
});
export type CategoryList = z.infer<typeof categoryListSchema>;
