import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccountServices } from './context';
import { refetchFollowers } from './query-client';

/** For after a change of one's own: resolves once the library and every list show it. */
export function useRefresh(): () => Promise<void> {
  const { library } = useAccountServices();
  const queries = useQueryClient();
  return useCallback(async () => {
    await Promise.all([library.refresh(), refetchFollowers(queries)]);
  }, [library, queries]);
}
