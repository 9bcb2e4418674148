import { createAlbums } from '@hearthroll/client';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { FOLLOWS_LIBRARY, useAccountServices } from '../../services';

export const useAlbums = () => createAlbums(useAccountServices().session);

export function useAlbumList() {
  return useQuery({
    queryKey: ['albums'],
    queryFn: useAlbums().list,
    meta: FOLLOWS_LIBRARY,
    subscribed: useIsFocused(),
    // Out of the device's reach, the tab still shows what it last did.
    gcTime: Infinity,
  });
}
