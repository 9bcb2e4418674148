import type { HomeDevice } from '@hearthroll/contracts';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccountServices } from '../../services';
import { useDiskNews } from '../disks/use-disks';

const RECHECK_MS = 30_000;

/** What the device says of itself, kept fresh while the screen is in view. */
export function useHomeDevice(): UseQueryResult<HomeDevice> {
  const { session } = useAccountServices();
  const isOffline = useStore(session.live, (live) => live.connection === 'offline');
  return useQuery({
    queryKey: ['home-device', useDiskNews()?.states],
    placeholderData: keepPreviousData,
    queryFn: () => session.media.describe(),
    enabled: useIsFocused() && !isOffline,
    refetchInterval: RECHECK_MS,
  });
}
