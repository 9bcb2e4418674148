import type { MediaStore } from '@hearthroll/client';
import { compareTimeline, MAX_PAGE_SIZE, type Asset } from '@hearthroll/contracts';
import { ridingOutDrops } from './patience';

/** The whole library in timeline order. */
export async function allAssets(media: MediaStore): Promise<Asset[]> {
  // A device that is away from the start is reported at once.
  let { change } = await media.timeline();
  const assets = new Map<string, Asset>();

  let cursor: string | undefined;
  do {
    const page = await ridingOutDrops(media, () =>
      media.listAssets({ cursor, limit: MAX_PAGE_SIZE }),
    );
    for (const asset of page.assets) assets.set(asset.id, asset);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  // A new photo that got its real date meanwhile may have moved past the cursor.
  for (let hasMore = true; hasMore;) {
    const delta = await ridingOutDrops(media, () => media.changes(change));
    for (const asset of delta.assets) assets.set(asset.id, asset);
    for (const id of delta.removedIds) assets.delete(id);
    ({ change, hasMore } = delta);
  }
  return [...assets.values()].filter((asset) => !asset.deletedAt).sort(compareTimeline);
}
