import type { Session } from '@hearthroll/client';
import { QueryClient } from '@tanstack/react-query';

/**
 * The home device needs no internet, and what cannot reach it is refused at once rather than
 * held back, so nothing here waits to be online or retries behind a spinner.
 */
export function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** When the device is back in reach, whatever is on screen is asked for again. */
export function refetchOnReturn(queries: QueryClient, live: Session['live']): () => void {
  return live.subscribe(({ connection }, before) => {
    if (connection !== 'online' || before.connection !== 'offline') return;
    void queries.refetchQueries({ type: 'active', stale: true });
  });
}
