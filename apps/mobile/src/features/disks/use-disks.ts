import { deviceDisks } from '@hearthroll/client';
import type { DiskHealth } from '@hearthroll/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { assertReachable, useAccountServices } from '../../services';

const HEALTH_KEY = ['disk-health'];
const WHILE_WORKING_MS = 1500;
const WHILE_IDLE_MS = 5000;

type Disks = ReturnType<typeof deviceDisks>;

/** What the device last said of its disks, unasked. */
export function useDiskNews() {
  return useStore(useAccountServices().session.live, (live) => live.disks);
}

/** Kept fresh while the screen is in view. */
export function useDiskHealth() {
  const { session } = useAccountServices();
  return useQuery({
    queryKey: HEALTH_KEY,
    queryFn: deviceDisks(session).health,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.work || state.data?.isPreparing ? WHILE_WORKING_MS : WHILE_IDLE_MS,
  });
}

/** One of the owner's requests, each of which is answered by how the disks then stand. */
export function useDiskRequest<Input = void>(
  send: (disks: Disks, input: Input) => Promise<DiskHealth>,
) {
  const { session } = useAccountServices();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: async (input: Input) => {
      assertReachable(session);
      return send(deviceDisks(session), input);
    },
    async onSuccess(health) {
      await queries.cancelQueries({ queryKey: HEALTH_KEY });
      queries.setQueryData(HEALTH_KEY, health);
    },
  });
}
