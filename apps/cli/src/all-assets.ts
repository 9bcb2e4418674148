import type { MediaStore } from '@hearthroll/client';
import { MAX_PAGE_SIZE, type Asset } from '@hearthroll/contracts';
import { ridingOutDrops } from './patience';

/** The whole library in timeline order, read a page at a time. */
export async function* allAssets(media: MediaStore): AsyncGenerator<Asset> {
  let cursor: string | undefined;
  const nextPage = () => media.listAssets({ cursor, limit: MAX_PAGE_SIZE });
  do {
    // A device that is away from the start is reported at once.
    const page = await (cursor ? ridingOutDrops(media, nextPage) : nextPage());
    yield* page.assets;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
