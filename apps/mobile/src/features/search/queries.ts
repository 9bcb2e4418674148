import { countUnindexed, librarySearch } from '@hearthroll/client';
import type { PlaceQuery, Search } from '@hearthroll/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShownLanguage } from '../../i18n/use-shown-language';
import { FOLLOWS_LIBRARY, useAccountServices } from '../../services';
import { today } from '../../utils/today';
import { usePagedAssets } from '../grid';

const useLibrarySearch = () => librarySearch(useAccountServices().session);

export function useResults(search: Search, options: { enabled: boolean }) {
  const { assets } = useLibrarySearch();
  return usePagedAssets(
    ['search', 'assets', search],
    (cursor) => assets({ ...search, today: today(), cursor }),
    options,
  );
}

export function useSuggestions(search: Search, { enabled = true } = {}) {
  const { suggestions } = useLibrarySearch();
  const lang = useShownLanguage();
  return useQuery({
    queryKey: ['search', 'suggestions', search, lang] as const,
    queryFn: () => suggestions({ ...search, today: today(), lang }),
    // The last ones stay while the next letter's are fetched, but not those of an empty field.
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[2].q ? last : undefined),
    meta: FOLLOWS_LIBRARY,
    subscribed: useIsFocused(),
    enabled,
  });
}

export function usePlaces(query: Partial<PlaceQuery>) {
  const { places } = useLibrarySearch();
  const lang = useShownLanguage();
  return useInfiniteQuery({
    queryKey: ['search', 'places', query, lang],
    queryFn: ({ pageParam }) => places({ ...query, lang, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.places),
    meta: FOLLOWS_LIBRARY,
    subscribed: useIsFocused(),
  });
}

/** Indexing changes what a search finds without changing the library, so its end is watched for. */
export function useRefetchOnceIndexed(): void {
  const { live } = useAccountServices().session;
  const queries = useQueryClient();
  useEffect(
    () =>
      live.subscribe(({ tasks }, before) => {
        if (countUnindexed(tasks) > 0 || countUnindexed(before.tasks) === 0) return;
        void queries.invalidateQueries({ queryKey: ['search'] });
      }),
    [live, queries],
  );
}

export function useUnindexedCount(): number {
  useRefetchOnceIndexed();
  return useStore(useAccountServices().session.live, ({ tasks }) => countUnindexed(tasks));
}
