import { createAlbums } from '@hearthroll/client';
import { albumListSchema } from '@hearthroll/contracts';
import { useAccountServices } from '../../services';
import { useSavedQuery } from '../../services/use-saved-query';

export const useAlbums = () => createAlbums(useAccountServices().session);

export function useAlbumList() {
  return useSavedQuery({
    name: 'albums',
    schema: albumListSchema.shape.albums,
    queryKey: ['albums'],
    queryFn: useAlbums().list,
  });
}
