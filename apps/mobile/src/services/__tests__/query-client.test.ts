import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { createQueryClient, refetchOnReturn } from '../query-client';

test('what failed while the device was away is asked for again when it returns', async () => {
  const queries = createQueryClient();
  const live = createStore(() => ({ connection: 'offline' }));
  refetchOnReturn(queries, live);
  const queryFn = jest.fn().mockRejectedValueOnce(new Error('away')).mockResolvedValue('answer');
  const screen = new QueryObserver(queries, { queryKey: ['any'], queryFn, gcTime: Infinity });
  const leave = screen.subscribe(() => {});
  await waitFor(() => expect(screen.getCurrentResult().isError).toBe(true));

  live.setState({ connection: 'online' });
  await waitFor(() => expect(screen.getCurrentResult().data).toBe('answer'));
  leave();
});
