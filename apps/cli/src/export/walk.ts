import type { MediaStore } from '@hearthroll/client';
import { type Asset, MAX_PAGE_SIZE, type Timeline } from '@hearthroll/contracts';
import { assetPages, deltasSince } from '../library-reads';

/** Runs of days that fill about one page, the oldest first. */
function spansOf({ days }: Timeline) {
  const spans: { from: string; to: string; count: number }[] = [];
  for (const { day, count } of [...days].reverse()) {
    const last = spans.at(-1);
    if (!last || last.count + count > MAX_PAGE_SIZE) spans.push({ from: day, to: day, count });
    else Object.assign(last, { to: day, count: last.count + count });
  }
  return spans;
}

/** Each asset of the library once, the oldest days first, with one page in memory at a time. */
export async function* walkLibrary(media: MediaStore, timeline: Timeline): AsyncGenerator<Asset> {
  const seenIds = new Set<string>();
  function* unseen(assets: Asset[]) {
    for (const asset of assets) {
      if (asset.deletedAt || seenIds.has(asset.id)) continue;
      seenIds.add(asset.id);
      yield asset;
    }
  }

  for (const { from, to } of spansOf(timeline)) {
    for await (const page of assetPages(media, { from, to })) yield* unseen(page.reverse());
  }

  // A photo whose date changed meanwhile may have moved to a day that was done.
  for await (const delta of deltasSince(media, timeline.change)) yield* unseen(delta.assets);
}
