import type { Context } from '../context';
import type { Feature } from '../feature';
import { createDictionary } from './dictionary';
import { createIndexer, type IndexerParts } from './indexer';
import { searchRoutes } from './routes';
import { createSearchService } from './service';
import type { SearchIndex } from './types';

export function searchFeature(context: Context, parts: IndexerParts) {
  const dictionary = createDictionary(context);
  const indexer = createIndexer(context, dictionary, parts);
  const search = createSearchService(context, dictionary, indexer);
  const { describe, tasksOf, onTasksChange, close } = indexer;
  return {
    index: { describe, usePeople: dictionary.usePeople, useRanker: search.useRanker },
    routes: (api) => searchRoutes(api, search, parts.places),
    jobs: {},
    tasksOf,
    onTasksChange,
    close,
  } satisfies Feature & { index: SearchIndex };
}
