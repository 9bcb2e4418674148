import type { Asset, AssetQuery, Delta, DeltaQuery } from '@hearthroll/contracts';
import type { Caller, Context } from '../context';
import type { Database } from '../database/tables';
import { notFound } from '../not-found';
import { listAssets, listDeletedAssets } from './pages';
import * as queries from './queries';
import { toAsset } from './record';
import { setFavourite } from './writes';

export type AssetService = ReturnType<typeof createAssetService>;

/**
 * Commits a change to a selection. Another phone may have removed some of it, so it is refused
 * only when none of the assets is the caller's.
 */
export function changeAssets(
  { catalog }: Context,
  { accountId }: Caller,
  assetIds: string[],
  change: (tx: Database) => Promise<unknown>,
): Promise<unknown> {
  return catalog.commit(accountId, async (tx) => {
    if ((await queries.countOwnAssets(tx, accountId, assetIds)) === 0) notFound('asset');
    await change(tx);
  });
}

export function createAssetService(context: Context) {
  const { db, catalog } = context;

  return {
    list: (caller: Caller, query: AssetQuery) => listAssets(db, caller, query),
    listDeleted: (caller: Caller, query: AssetQuery) => listDeletedAssets(db, caller, query),

    async get({ accountId, key }: Caller, assetId: string): Promise<Asset> {
      return toAsset(key, (await queries.findAsset(db, accountId, assetId)) ?? notFound('asset'));
    },

    /** As JSON. To parse thousands of days and write them again would take longer than to find them. */
    async timeline({ accountId }: Caller, since?: number): Promise<string> {
      const { days, ...rest } = await queries.timelineDays(db, accountId, since);
      return `${JSON.stringify({ epoch: catalog.epoch, ...rest }).slice(0, -1)},"days":[${days}]}`;
    },

    async changes({ accountId, key }: Caller, { since, limit }: DeltaQuery): Promise<Delta> {
      const { epoch, change: latest } = await catalog.markOf(accountId);
      const change = Math.min(
        latest,
        (await queries.nthChange(db, accountId, since, limit)) ?? latest,
      );
      const rows = await queries.changedAssets(db, accountId, since, change);
      return {
        epoch,
        change,
        assets: rows.map((row) => toAsset(key, row)),
        removedIds: await queries.removedAssetIds(db, accountId, since, change),
        hasMore: change < latest,
      };
    },

    setFavourite: (caller: Caller, assetIds: string[], favourite: boolean) =>
      changeAssets(context, caller, assetIds, (tx) =>
        setFavourite(tx, caller.accountId, assetIds, favourite),
      ),
  };
}
