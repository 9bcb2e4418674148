import { QueryClient } from '@tanstack/react-query';

/**
 * The home device needs no internet, and what cannot reach it is refused at once rather than
 * held back, so nothing here waits to be online or retries behind a spinner.
 */
export function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}
