/** Long reads of the library, which ride out a brief drop of the network. */
import type { MediaStore } from '@hearthroll/client';
import { type AssetQuery, MAX_PAGE_SIZE } from '@hearthroll/contracts';
import { ridingOutDrops } from './patience';

export async function* assetPages(media: MediaStore, days?: Pick<AssetQuery, 'from' | 'to'>) {
  let cursor: string | undefined;
  do {
    const query = { ...days, cursor, limit: MAX_PAGE_SIZE };
    const page = await ridingOutDrops(media, () => media.listAssets(query));
    yield page.assets;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function* deltasSince(media: MediaStore, change: number) {
  for (let hasMore = true; hasMore;) {
    const delta = await ridingOutDrops(media, () => media.changes(change));
    yield delta;
    ({ change, hasMore } = delta);
  }
}
