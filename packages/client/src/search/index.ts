import {
  assetPageSchema,
  countryNamesSchema,
  type DeviceTask,
  placePageSchema,
  type PlaceQuery,
  type SearchLanguage,
  type SearchQuery,
  suggestionListSchema,
  type SuggestionQuery,
  taskListSchema,
  townListSchema,
} from '@hearthroll/contracts';
import { type Caller, callsOf } from '../connection/calls';

/** How many assets cannot yet be found by everything that is in them. */
export function countUnindexed(tasks: DeviceTask[]): number {
  const indexing = tasks.filter(
    ({ kind, state }) => state === 'running' && (kind === 'index' || kind === 'faces'),
  );
  return Math.max(0, ...indexing.map((task) => task.remaining));
}

/** Search in the account's own library, all of it on the home device. */
export function librarySearch(session: Caller) {
  const { read } = callsOf(session);
  return {
    assets: (query: Partial<SearchQuery>) => read(assetPageSchema, '/search', query),
    suggestions: async (query: Partial<SuggestionQuery>) =>
      (await read(suggestionListSchema, '/search/suggestions', query)).suggestions,
    places: (query: Partial<PlaceQuery>) => read(placePageSchema, '/places', query),
    /** Any town of the bundled list, whether or not a photo was taken there. */
    towns: async (q: string) => (await read(townListSchema, '/towns', { q })).towns,
    countries: (lang: SearchLanguage) => read(countryNamesSchema, '/countries', { lang }),
    countUnindexed: async () => countUnindexed((await read(taskListSchema, '/tasks')).tasks),
  };
}
