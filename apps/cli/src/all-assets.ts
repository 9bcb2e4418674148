import type { MediaStore } from '@hearthroll/client';
import { compareTimeline, type Asset } from '@hearthroll/contracts';
import { assetPages, deltasSince } from './library-reads';

/** The whole library in timeline order. */
export async function allAssets(media: MediaStore): Promise<Asset[]> {
  // A device that is away from the start is reported at once.
  const { change } = await media.timeline();
  const assets = new Map<string, Asset>();
  for await (const page of assetPages(media)) {
    for (const asset of page) assets.set(asset.id, asset);
  }

  // A new photo that got its real date meanwhile may have moved past the cursor.
  for await (const delta of deltasSince(media, change)) {
    for (const asset of delta.assets) assets.set(asset.id, asset);
    for (const id of delta.removedIds) assets.delete(id);
  }
  return [...assets.values()].filter((asset) => !asset.deletedAt).sort(compareTimeline);
}
