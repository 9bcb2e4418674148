import type { Context, KeyHolder } from '../context';
import type { Feature } from '../feature';
import { type CountedFacet, createDictionary } from './dictionary';
import { createIndexer, type IndexerParts } from './indexer';
import { searchRoutes } from './routes';
import { createSearchService } from './service';
import type { SearchIndex } from './types';

/** What the index has counted in a library, once it has caught up with the latest changes. */
export type CountFacets = (holder: KeyHolder) => Promise<CountedFacet[]>;

export function searchFeature(context: Context, parts: IndexerParts) {
  const dictionary = createDictionary(context);
  const indexer = createIndexer(context, dictionary, parts);
  const search = createSearchService(context, dictionary, indexer);
  const { describe, tasksOf, onTasksChange, close } = indexer;
  return {
    index: { describe, usePeople: dictionary.usePeople, useRanker: search.useRanker },
    countFacets: async (holder: KeyHolder) => {
      await indexer.catchUp(holder.accountId);
      return dictionary.facetsOf(holder);
    },
    routes: (api) => searchRoutes(api, search, parts.places),
    jobs: {},
    tasksOf,
    onTasksChange,
    close,
  } satisfies Feature & { index: SearchIndex; countFacets: CountFacets };
}
