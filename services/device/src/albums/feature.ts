import { LARGE_PICTURE_PIXELS } from '@hearthroll/contracts';
import type { Context } from '../context';
import type { Feature } from '../feature';
import type { Grants } from '../grants';
import type { MediaProcessor } from '../media';
import { createFamilyAlbums } from './family';
import { createAlbumNews } from './news';
import { createAlbumReader } from './reader';
import { albumRoutes, familyAlbumRoutes } from './routes';
import { createAlbumService } from './service';

interface Parts {
  grants: Grants;
  media: MediaProcessor;
}

export function albumsFeature(context: Context, { grants, media }: Parts) {
  const family = createFamilyAlbums(context, grants);
  const reader = createAlbumReader(context, grants);
  return {
    ...createAlbumNews(context, family),

    routes(api) {
      albumRoutes(api, createAlbumService(context, family), reader);
      familyAlbumRoutes(api, family);
    },

    async findShared(caller, assetId, versionId, rendition) {
      const granted = await reader.findGranted(caller, assetId, versionId);
      if (!granted || rendition === 'filmstrip') return undefined;
      if (rendition !== 'full' && rendition !== 'large') return grants.download(granted, rendition);
      const maxPixels = rendition === 'large' ? LARGE_PICTURE_PIXELS : undefined;
      const bytes = await media.renderFull(grants.read(granted), maxPixels);
      return bytes ? { mimeType: 'image/jpeg', bytes } : undefined;
    },
  } satisfies Feature;
}
