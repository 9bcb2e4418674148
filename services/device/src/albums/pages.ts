import type { AssetPage, PageQuery } from '@hearthroll/contracts';
import { listAssets } from '../assets/pages';
import type { Context, KeyHolder } from '../context';
import { findAssetIds, isAmong, isInAlbum } from './queries';

/** What follows `cursor` in an album, as the library stood at `change`. */
interface Rest {
  albumId: string;
  change: number;
  cursor?: string;
  assetIds: string[];
}

/**
 * Pages of an album that is not shared. To find one takes sorting the whole album, so the first
 * page's order serves the next ones too, for as long as the library does not change.
 */
export function createAlbumPages({ db, catalog }: Context) {
  const rests = new WeakMap<KeyHolder['key'], Rest>();

  return async (holder: KeyHolder, albumId: string, query: PageQuery): Promise<AssetPage> => {
    const { accountId, key } = holder;
    const changeNow = async () => (await catalog.markOf(accountId)).change;
    const rest: Rest | undefined = query.cursor
      ? rests.get(key)
      : { albumId, change: await changeNow(), assetIds: await findAssetIds(db, [albumId]) };
    rests.delete(key);

    if (rest?.albumId === albumId && rest.cursor === query.cursor) {
      const only = isAmong(rest.assetIds.slice(0, query.limit + 1));
      const page = await listAssets(db, holder, { ...query, only });
      if ((await changeNow()) === rest.change) {
        const assetIds = rest.assetIds.slice(query.limit);
        if (page.nextCursor) rests.set(key, { ...rest, cursor: page.nextCursor, assetIds });
        return page;
      }
    }
    return listAssets(db, holder, { ...query, only: isInAlbum(albumId) });
  };
}
