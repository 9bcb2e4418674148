import { createAlbums } from '@hearthroll/client';
import { albumListSchema } from '@hearthroll/contracts';
import { useAccountServices } from '../../services';
import { useSavedQuery } from '../../services/use-saved-query';
import { listAlbums } from './relatives-pictures';

export const useAlbums = () => createAlbums(useAccountServices().session);

export function useAlbumList() {
  const services = useAccountServices();
  return useSavedQuery({
    name: 'albums',
    schema: albumListSchema.shape.albums,
    queryKey: ['albums'],
    queryFn: () => listAlbums(services),
  });
}
