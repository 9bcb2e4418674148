import {
  compareTimeline,
  dayOf,
  DEFAULT_PAGE_SIZE,
  EMPTY_EXIF,
  HearthrollError,
  type Asset,
  type AssetPage,
  type AssetQuery,
  type Delta,
  type PageQuery,
  type Timeline,
} from '@hearthroll/contracts';

type Position = Pick<Asset, 'id' | 'takenAt' | 'deletedAt'>;
type Order = (a: Position, b: Position) => number;

const noSuchAsset = () => new HearthrollError('NOT_FOUND', 'There is no such asset.');

const latestDeletionFirst: Order = (a, b) =>
  Date.parse(b.deletedAt ?? '') - Date.parse(a.deletedAt ?? '') || compareTimeline(a, b);

function pageOf(assets: Asset[], order: Order, query: Partial<PageQuery>): AssetPage {
  const { cursor, limit = DEFAULT_PAGE_SIZE } = query;
  const after = cursor ? (JSON.parse(cursor) as Position) : undefined;
  const rest = assets.filter((asset) => !after || order(after, asset) < 0).sort(order);
  return {
    assets: rest.slice(0, limit),
    nextCursor:
      rest.length > limit ? JSON.stringify(rest[limit - 1], ['id', 'takenAt', 'deletedAt']) : null,
  };
}

/** The in-memory store's assets, with the change numbers that timelines and deltas need. */
export function createMemoryCatalog() {
  /** A purged asset keeps its row, without the asset. */
  const rows = new Map<string, { asset: Asset | null; change: number }>();
  const dayChanges = new Map<string, number>();
  const assetIdByHash = new Map<string, string>();
  let serial = 0;
  let change = 0;
  let epoch = newId();

  function newId(): string {
    return `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`;
  }

  const all = () => [...rows.values()].flatMap(({ asset }) => asset ?? []);
  const visible = () => all().filter((asset) => !asset.deletedAt);
  const find = (assetIds: string[]) => assetIds.flatMap((id) => rows.get(id)?.asset ?? []);

  function record(assets: Asset[], fate: 'kept' | 'purged' = 'kept'): void {
    if (assets.length > 0) change += 1;
    for (const asset of assets) {
      const before = rows.get(asset.id)?.asset;
      if (before) dayChanges.set(dayOf(before.takenAt), change);
      dayChanges.set(dayOf(asset.takenAt), change);
      rows.set(asset.id, { asset: fate === 'kept' ? asset : null, change });
      for (const file of [asset, ...asset.parts]) assetIdByHash.set(file.contentHash, asset.id);
    }
  }

  return {
    newId,
    find,
    record,

    draft(fields: Partial<Asset>): Asset {
      const id = newId();
      const versionId = newId();
      return {
        id,
        accountId: 'memory',
        kind: 'photo',
        contentHash: String(serial).padStart(64, '0'),
        fileName: `IMG_${serial}.jpg`,
        mimeType: 'image/jpeg',
        byteSize: 1,
        takenAt: new Date().toISOString(),
        width: null,
        height: null,
        durationMs: null,
        exif: EMPTY_EXIF,
        lat: null,
        lon: null,
        placeName: null,
        fileHasLocation: false,
        caption: null,
        uncorrected: {},
        folderId: null,
        originalVersionId: versionId,
        currentVersionId: versionId,
        currentPartId: null,
        edit: null,
        uploadState: 'done',
        deletedAt: null,
        favourite: false,
        parts: [],
        hasMotion: false,
        pictureState: 'ready',
        pictureProblem: null,
        thumbHash: null,
        ...fields,
      };
    },

    get(assetId: string): Asset {
      const [asset] = find([assetId]);
      if (!asset) throw noSuchAsset();
      return asset;
    },

    /** A selection is refused only when none of it is left. */
    getAll(assetIds: string[]): Asset[] {
      const assets = find(assetIds);
      if (assets.length === 0 && assetIds.length > 0) throw noSuchAsset();
      return assets;
    },

    /** The asset that holds a file, `purged` for its tombstone, or nothing if it is new. */
    holderOf(contentHash: string): Asset | 'purged' | undefined {
      const id = assetIdByHash.get(contentHash);
      return id === undefined ? undefined : (find([id])[0] ?? 'purged');
    },

    list({ from = '0000', to = '9999', ...page }: Partial<AssetQuery> = {}): AssetPage {
      const inRange = ({ takenAt }: Asset) => dayOf(takenAt) >= from && dayOf(takenAt) <= to;
      return pageOf(visible().filter(inRange), compareTimeline, page);
    },

    listDeleted(page: Partial<PageQuery> = {}): AssetPage {
      const deleted = all().filter((asset) => asset.deletedAt);
      return pageOf(deleted, latestDeletionFirst, page);
    },

    timeline(): Timeline {
      const counts = new Map<string, number>();
      for (const { takenAt } of visible()) {
        counts.set(dayOf(takenAt), (counts.get(dayOf(takenAt)) ?? 0) + 1);
      }
      const days = [...counts]
        .map(([day, count]) => ({ day, count, change: dayChanges.get(day) ?? 0 }))
        .sort((a, b) => (a.day < b.day ? 1 : -1));
      return { epoch, change, days };
    },

    changes(since: number): Delta {
      const changed = [...rows]
        .map(([id, row]) => ({ id, ...row }))
        .filter((row) => row.change > since)
        .sort((a, b) => a.change - b.change);
      const upTo = changed[DEFAULT_PAGE_SIZE - 1]?.change ?? change;
      const page = changed.filter((row) => row.change <= upTo);
      return {
        epoch,
        change: upTo,
        assets: page.flatMap(({ asset }) => asset ?? []),
        removedIds: page.filter(({ asset }) => !asset).map(({ id }) => id),
        hasMore: page.length < changed.length,
      };
    },

    startNewEpoch(): void {
      epoch = newId();
    },
  };
}
