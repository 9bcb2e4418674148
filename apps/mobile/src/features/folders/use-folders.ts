import { createFolders } from '@hearthroll/client';
import { folderListSchema } from '@hearthroll/contracts';
import { useAccountServices } from '../../services';
import { useSavedQuery } from '../../services/use-saved-query';

export const useFolders = () => createFolders(useAccountServices().session);

export function useFolderList() {
  return useSavedQuery({
    name: 'folders',
    schema: folderListSchema.shape.folders,
    queryKey: ['folders'],
    queryFn: useFolders().list,
  });
}
