import { createAlbums } from '@hearthroll/client';
import { albumListSchema } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { useAccountServices } from '../../services';
import { useSavedQuery } from '../../services/use-saved-query';

export const useAlbums = () => createAlbums(useAccountServices().session);

export function useAlbumList() {
  const { pages } = useAccountServices();
  const { list } = useAlbums();
  return useSavedQuery({
    name: 'albums',
    schema: albumListSchema.shape.albums,
    queryKey: ['albums'],
    async queryFn() {
      const albums = await list();
      pages.keepOnly('album', albums).catch(noop);
      return albums;
    },
  });
}
