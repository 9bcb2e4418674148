import type { Asset, AssetPage } from '@hearthroll/contracts';
import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { FOLLOWS_LIBRARY } from '../../services';
import type { PageName } from '../../services/saved-pages';
import { createSelection } from '../library/selection';
import { useAssetList } from './use-asset-list';
import { useSavedPage } from './use-saved-page';

export type PagedAssets = ReturnType<typeof usePagedAssets>;

interface Options {
  enabled?: boolean;
  /** Keeps the first page on this phone, to be shown with the device out of reach. */
  savedAs?: PageName;
}

const NONE: Asset[] = [];

const assetsOf = ({ pages }: InfiniteData<AssetPage>) =>
  uniqBy(
    pages.flatMap(({ assets }) => assets),
    ({ id }) => id,
  );

/** Any list of assets that the device gives a page at a time, kept in step with it. */
export function usePagedAssets(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<AssetPage>,
  { enabled = true, savedAs }: Options = {},
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: assetsOf,
    gcTime: 0,
    meta: FOLLOWS_LIBRARY,
    enabled,
  });
  const assets = useSavedPage(savedAs, query) ?? NONE;
  const { fetchNextPage } = query;
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError;
  const loadMore = useCallback(() => {
    if (canLoadMore) void fetchNextPage({ cancelRefetch: false });
  }, [canLoadMore, fetchNextPage]);
  const { list, view } = useAssetList(assets, loadMore);
  const selection = useMemo(() => createSelection(list), [list]);

  async function loadAll(): Promise<Asset[]> {
    let loaded: Pick<typeof query, 'data' | 'hasNextPage'> = query;
    while (loaded.hasNextPage) loaded = await fetchNextPage({ throwOnError: true });
    return loaded.data ?? [];
  }

  return { query, assets, list, selection, view, loadMore, loadAll };
}
