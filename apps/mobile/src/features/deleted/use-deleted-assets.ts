import type { Asset, AssetPage } from '@hearthroll/contracts';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { useAccountServices } from '../../services';

/** A running backup changes the library many times a second. */
const REFETCH_EVERY_MS = 2000;

const assetsOf = ({ pages }: InfiniteData<AssetPage>) => pages.flatMap(({ assets }) => assets);

/** Recently deleted, a page at a time, kept in step with the device. */
export function useDeletedAssets() {
  const { media, live } = useAccountServices().session;
  const query = useInfiniteQuery({
    queryKey: ['deleted'],
    queryFn: ({ pageParam }) => media.listDeleted({ cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: assetsOf,
    gcTime: 0,
  });
  const { refetch, fetchNextPage } = query;

  useEffect(() => {
    const catchUp = throttle(() => void refetch({ cancelRefetch: false }), REFETCH_EVERY_MS);
    const unsubscribe = live.subscribe(({ connection, mark }, before) => {
      const isNews = before.connection !== connection || before.mark?.change !== mark?.change;
      if (connection === 'online' && isNews) catchUp();
    });
    return () => {
      unsubscribe();
      catchUp.cancel();
    };
  }, [live, refetch]);

  async function loadAll(): Promise<Asset[]> {
    let loaded: Pick<typeof query, 'data' | 'hasNextPage'> = query;
    while (loaded.hasNextPage) loaded = await fetchNextPage({ throwOnError: true });
    return loaded.data ?? [];
  }

  return { query, loadAll };
}
