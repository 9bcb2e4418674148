import { z } from 'zod';
import { assetSchema, idSchema } from './assets';
import { daySchema, pageQuerySchema } from './timeline';

export const MAX_SEARCH_LENGTH = 200;
/** Of people, and of places. */
export const MAX_SEARCH_CHIPS = 10;

export const searchLanguageSchema = z.enum(['en', 'zh-Hans', 'zh-Hant']);
export type SearchLanguage = z.infer<typeof searchLanguageSchema>;

/** `country/PT`, or `town/` and a GeoNames id. */
const placeIdSchema = z.string().regex(/^(country\/[A-Z]{2}|town\/\d{1,10})$/, 'Not a place id');
const searchTextSchema = z.string().max(MAX_SEARCH_LENGTH);
const lang = searchLanguageSchema.default('en');

/** A parameter that can be given several times. */
const repeatable = (item: z.ZodType<string, string>) =>
  z.union([item, z.array(item).max(MAX_SEARCH_CHIPS)]).optional();

const searchSchema = z.object({
  q: searchTextSchema.default(''),
  /** Everyone of these is in the picture. */
  person: repeatable(idSchema),
  /** It was taken in any of these. */
  place: repeatable(placeIdSchema),
  /** The asker's own date, for words such as "yesterday". */
  today: daySchema.optional(),
});
export type Search = z.infer<typeof searchSchema>;

export const searchQuerySchema = searchSchema.extend(pageQuerySchema.shape);
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const suggestionQuerySchema = searchSchema.extend({ lang });
export type SuggestionQuery = z.infer<typeof suggestionQuerySchema>;

export const suggestionSchema = z.object({
  kind: z.enum(['person', 'place', 'thing', 'album', 'folder', 'type', 'date', 'camera']),
  /** The whole query to search for. It finds at least one asset. */
  text: z.string(),
  /** Such as a town's country. */
  detail: z.string().nullable(),
  cover: assetSchema.nullable(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;
export const suggestionListSchema = z.object({ suggestions: z.array(suggestionSchema) });

export const placeQuerySchema = pageQuerySchema.extend({
  level: z.enum(['country', 'town']).default('town'),
  /** A country's id, for its towns alone. */
  within: placeIdSchema.optional(),
  lang,
});
export type PlaceQuery = z.infer<typeof placeQuerySchema>;

/** Somewhere that the account's own assets were taken. */
export const visitedPlaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A town's country. */
  detail: z.string().nullable(),
  count: z.int(),
  cover: assetSchema.nullable(),
});
export type VisitedPlace = z.infer<typeof visitedPlaceSchema>;

export const placePageSchema = z.object({
  places: z.array(visitedPlaceSchema),
  nextCursor: z.string().nullable(),
});
export type PlacePage = z.infer<typeof placePageSchema>;

export const countryQuerySchema = z.object({ lang });
/** Each country's name, by the English one that ends a `placeName` or is a town's `country`. */
export const countryNamesSchema = z.object({ names: z.record(z.string(), z.string()) });

export const townQuerySchema = z.object({ q: searchTextSchema });

/** A town of the bundled list. */
export const townSchema = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** An IANA name. */
  timeZone: z.string(),
});
export type Town = z.infer<typeof townSchema>;
export const townListSchema = z.object({ towns: z.array(townSchema) });
