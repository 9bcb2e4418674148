import { useQuery, useQueryClient } from '@tanstack/react-query';
import { compact, noop, uniqBy } from 'es-toolkit';
import { useAccountServices } from '../../services';

const KEY = 'search/recent';
const MAX_KEPT = 6;

export type RecentSearches = ReturnType<typeof useRecentSearches>;

/** Kept on this phone alone, until the account signs out. */
export function useRecentSearches() {
  const { storage } = useAccountServices();
  const queries = useQueryClient();
  const { data: texts = [] } = useQuery({
    queryKey: [KEY],
    queryFn: async () => compact(((await storage.getMany([KEY]))[KEY] ?? '').split('\n')),
    staleTime: Infinity,
  });

  function keep(kept: string[]): void {
    queries.setQueryData([KEY], kept);
    storage.setMany({ [KEY]: kept.join('\n') }).catch(noop);
  }

  return {
    texts,
    add: (text: string) =>
      keep(uniqBy(compact([text, ...texts]), (one) => one.toLowerCase()).slice(0, MAX_KEPT)),
    clear: () => keep([]),
  };
}
