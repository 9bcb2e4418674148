import type { Session } from '@hearthroll/client';
import { QueryClient } from '@tanstack/react-query';
import { isEqual, throttle } from 'es-toolkit';

/** A running backup changes the library many times a second. */
const REFETCH_EVERY_MS = 2000;

/** The `meta` of a query whose answer may change with any change on the device. */
export const FOLLOWS_LIBRARY = { followsLibrary: true };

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

export function refetchFollowers(queries: QueryClient, cancelRefetch = true): Promise<void> {
  return queries.invalidateQueries(
    { predicate: ({ meta }) => meta?.followsLibrary === true },
    { cancelRefetch },
  );
}

export function refetchOnChange(queries: QueryClient, live: Session['live']): () => void {
  const catchUp = throttle(() => void refetchFollowers(queries, false), REFETCH_EVERY_MS);
  const unsubscribe = live.subscribe(({ connection, mark }, before) => {
    if (connection === 'online' && !isEqual(mark, before.mark)) catchUp();
  });
  return () => {
    unsubscribe();
    catchUp.cancel();
  };
}
