import { deviceUpdates } from '@hearthroll/client';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccountServices } from '../../services';

export const UPDATE_QUERY_KEY = ['device-update'];
/** The event socket closes for the restart, so the end of an update has to be asked for. */
const ASK_EVERY_MS = 1500;

/** Where the device's update stands. `progress` holds through the restart, when nothing answers. */
export function useUpdate() {
  const { session } = useAccountServices();
  const isOffline = useStore(session.live, (live) => live.connection === 'offline');
  const heard = useStore(
    session.live,
    (live) => live.tasks.find(({ kind }) => kind === 'update')?.progress,
  );

  const {
    data: status,
    error,
    refetch,
  } = useQuery({
    queryKey: UPDATE_QUERY_KEY,
    async queryFn() {
      const answer = await deviceUpdates(session).status();
      if (isOffline) session.reconnect();
      return answer;
    },
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.data?.progress ?? heard) !== undefined && ASK_EVERY_MS,
  });

  const told = status?.progress ?? null;
  // An answer that nothing is under way outranks what the socket said before it closed.
  const progress = told === null ? ((error && heard) ?? null) : Math.max(told, heard ?? 0);
  return { status, error, refetch, progress };
}
