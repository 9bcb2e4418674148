import { createFolders } from '@hearthroll/client';
import { folderListSchema } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { useAccountServices } from '../../services';
import { useSavedQuery } from '../../services/use-saved-query';

export const useFolders = () => createFolders(useAccountServices().session);

export function useFolderList() {
  const { pages } = useAccountServices();
  const { list } = useFolders();
  return useSavedQuery({
    name: 'folders',
    schema: folderListSchema.shape.folders,
    queryKey: ['folders'],
    async queryFn() {
      const folders = await list();
      pages.keepOnly('folder', folders).catch(noop);
      return folders;
    },
  });
}
