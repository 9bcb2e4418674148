import {
  type Album,
  type AlbumSummary,
  type AssetPage,
  ignoring,
  type PageQuery,
} from '@hearthroll/contracts';
import { compact, keyBy, sumBy } from 'es-toolkit';
import { findAssets } from '../assets/queries';
import { toAsset } from '../assets/record';
import type { Context, KeyHolder } from '../context';
import type { GrantedItem, Grants } from '../grants';
import { AlbumKey } from '../vault/album-key';
import { createAlbumPages } from './pages';
import { findWayTo, type Place } from './places';
import { countShown, findAssetIds, findCovers } from './queries';
import { toSharedAsset } from './shared-asset';
import { type AlbumView, viewAlbum, viewAlbums } from './view';

export type AlbumReader = ReturnType<typeof createAlbumReader>;

const assetOf = ({ item, grant }: GrantedItem) => toSharedAsset(item, grant.accountId);

/** Reads albums. What is another person's comes through their grant, so they may be locked. */
export function createAlbumReader(context: Context, grants: Grants) {
  const { db } = context;
  const pageOf = createAlbumPages(context);

  async function openGrants(key: AlbumKey, places: Pick<Place, 'id' | 'offering'>[]) {
    const tokens = places.flatMap(({ id, offering }) =>
      offering ? key.open(id, offering).token : [],
    );
    return compact(await Promise.all(tokens.map((token) => grants.open(token))));
  }

  async function findOwn({ accountId, key }: KeyHolder, ids: string[]) {
    const rows = await findAssets(db, accountId, ids);
    return new Map(rows.map((row) => [row.id, toAsset(key, row)]));
  }

  /** Undefined unless the asset is in a family album that the holder is in too. */
  async function findGranted(holder: KeyHolder, assetId: string, versionId?: string) {
    const way = await findWayTo(db, holder.accountId, assetId);
    if (!way) return undefined;
    const key = await AlbumKey.unwrap(holder.key, way.wrapped_key);
    return grants
      .find(await openGrants(key, [way]), assetId, versionId)
      .catch(ignoring('NOT_FOUND'));
  }

  async function coversOf(holder: KeyHolder, albums: AlbumView[]) {
    const covers = await findCovers(
      db,
      albums.map(({ id, coverAssetId, rowIds }) => ({ id, chosen: coverAssetId, row_ids: rowIds })),
    );
    const assetIds = covers.map((cover) => cover.asset_id);
    const assets = await findOwn(holder, assetIds);
    for (const id of assetIds) {
      const granted = !assets.has(id) && (await findGranted(holder, id));
      if (granted) assets.set(id, assetOf(granted));
    }
    const byAlbum = keyBy(covers, (cover) => cover.id);
    return ({ id }: AlbumView) => assets.get(byAlbum[id]?.asset_id ?? '') ?? null;
  }

  async function summariser(holder: KeyHolder, albums: AlbumView[]) {
    const rowIds = albums.flatMap((album) => album.rowIds);
    const [counts, coverOf] = await Promise.all([countShown(db, rowIds), coversOf(holder, albums)]);
    const countOf = (rowId: string) => counts.get(rowId) ?? 0;
    return (album: AlbumView): AlbumSummary => ({
      id: album.id,
      accountId: album.makerId,
      title: album.title,
      createdAt: album.createdAt.toISOString(),
      assetCount: sumBy(album.rowIds, countOf),
      cover: coverOf(album),
      members: (album.places.length > 1 ? album.places : []).map(({ id, member_id, username }) => ({
        id: member_id,
        username,
        assetCount: countOf(id),
      })),
    });
  }

  return {
    findGranted,

    async list(holder: KeyHolder): Promise<AlbumSummary[]> {
      const albums = await viewAlbums(db, holder);
      return albums.map(await summariser(holder, albums));
    },

    async get(holder: KeyHolder, id: string): Promise<Album> {
      const album = await viewAlbum(db, holder, id);
      const [summarise, assetIds] = await Promise.all([
        summariser(holder, [album]),
        findAssetIds(db, album.rowIds),
      ]);
      return { ...summarise(album), assetIds };
    },

    async listAssets(holder: KeyHolder, id: string, query: PageQuery): Promise<AssetPage> {
      const { key, places } = await viewAlbum(db, holder, id);
      if (!key) return pageOf(holder, id, query);

      const { items, nextCursor } = await grants.list(await openGrants(key, places), query);
      const own = await findOwn(
        holder,
        items.map(({ item }) => item.id),
      );
      const assets = items.map((granted) => own.get(granted.item.id) ?? assetOf(granted));
      return { assets, nextCursor };
    },
  };
}
