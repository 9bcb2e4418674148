import {
  type Asset,
  type AssetQuery,
  type Delta,
  type DeltaQuery,
  followTimeline,
  type Timeline,
} from '@hearthroll/contracts';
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
  /** By key, so that they go when it does. */
  const timelines = new WeakMap<Caller['key'], () => Promise<Timeline>>();

  async function readTimeline(accountId: string, since?: number): Promise<Timeline> {
    const { total, ...found } = await queries.timelineDays(db, accountId, since);
    return { epoch: catalog.epoch, ...found, ...(since !== undefined && { total }) };
  }

  return {
    list: (caller: Caller, query: AssetQuery) => listAssets(db, caller, query),
    listDeleted: (caller: Caller, query: AssetQuery) => listDeletedAssets(db, caller, query),

    async get({ accountId, key }: Caller, assetId: string): Promise<Asset> {
      return toAsset(key, (await queries.findAsset(db, accountId, assetId)) ?? notFound('asset'));
    },

    timeline({ accountId, key }: Caller, since?: number): Promise<Timeline> {
      if (since !== undefined) return readTimeline(accountId, since);
      const whole = timelines.get(key) ?? followTimeline((last) => readTimeline(accountId, last));
      timelines.set(key, whole);
      return whole();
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
