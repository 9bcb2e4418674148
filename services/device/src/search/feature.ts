import type { Context } from '../context';
import type { Feature } from '../feature';
import { createDictionary, type Dictionary } from './dictionary';
import { createIndexer, type Indexer, type IndexerParts } from './indexer';
import { searchRoutes } from './routes';
import { createSearchService } from './service';
import type { SearchIndex } from './types';

/** For browsing by what the index has counted in a library. */
export type FacetCounts = Pick<Indexer, 'catchUp'> & Pick<Dictionary, 'facetsOf'>;

export function searchFeature(context: Context, parts: IndexerParts) {
  const dictionary = createDictionary(context);
  const indexer = createIndexer(context, dictionary, parts);
  const search = createSearchService(context, dictionary, indexer);
  const { describe, tasksOf, onTasksChange, close } = indexer;
  return {
    index: { describe, usePeople: dictionary.usePeople, useRanker: search.useRanker },
    counts: {
      catchUp: (accountId) => indexer.catchUp(accountId),
      facetsOf: (holder) => dictionary.facetsOf(holder),
    },
    routes: (api) => searchRoutes(api, search, parts.places),
    jobs: {},
    tasksOf,
    onTasksChange,
    close,
  } satisfies Feature & { index: SearchIndex; counts: FacetCounts };
}
