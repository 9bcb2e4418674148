import { createFolders } from '@hearthroll/client';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { FOLLOWS_LIBRARY, useAccountServices } from '../../services';

export const useFolders = () => createFolders(useAccountServices().session);

export function useFolderList() {
  return useQuery({
    queryKey: ['folders'],
    queryFn: useFolders().list,
    meta: FOLLOWS_LIBRARY,
    subscribed: useIsFocused(),
    gcTime: Infinity,
  });
}
