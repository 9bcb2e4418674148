import { DEFAULT_PAGE_SIZE, type Asset } from '@hearthroll/contracts';
import { skipToken, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccountServices } from '../../services';
import type { PageName } from '../../services/saved-pages';

/**
 * Gives the query's assets, and saves their first page. That stands in only once the device has
 * failed to answer, since it may hold photos that have gone.
 */
export function useSavedPage(
  name: PageName | undefined,
  { data, isError }: { data: Asset[] | undefined; isError: boolean },
): Asset[] | undefined {
  const { session, pages } = useAccountServices();
  const isOffline = useStore(session.live, ({ connection }) => connection === 'offline');

  // As text, so that a later page's arrival writes nothing.
  const json = useMemo(
    () => name && data && JSON.stringify(data.slice(0, DEFAULT_PAGE_SIZE)),
    [name, data],
  );
  useEffect(() => {
    if (name && json) pages.save(name, json).catch(noop);
  }, [pages, name, json]);

  const { data: saved } = useQuery({
    queryKey: ['saved-page', name],
    queryFn: name ? () => pages.read(name) : skipToken,
    enabled: !data && (isOffline || isError),
    gcTime: 0,
  });
  return data ?? saved;
}
