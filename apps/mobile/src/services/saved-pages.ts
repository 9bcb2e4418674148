import { createAlbums, createFolders, type KeyValueStore, type Session } from '@hearthroll/client';
import { assetPageSchema, MAX_SAVED_PAGES, type Asset, type Delta } from '@hearthroll/contracts';
import { attempt, difference, isEqual, noop, pick, union } from 'es-toolkit';
import pLimit from 'p-limit';

const SOURCES = { album: createAlbums, folder: createFolders };
type Kind = keyof typeof SOURCES;
export type PageName = `${Kind}/${string}`;

/** The names of the saved pages, the latest first. */
const NAMES_KEY = 'pages/names';
const keyOf = (name: PageName) => `pages/${name}`;

/** By id, what each changed asset has become: one asset, or none. */
export function successorsIn(deltas: Delta[]): Map<string, Asset[]> {
  const successors = new Map<string, Asset[]>();
  for (const { assets, removedIds } of deltas) {
    for (const asset of assets) successors.set(asset.id, asset.deletedAt ? [] : [asset]);
    for (const id of removedIds) successors.set(id, []);
  }
  return successors;
}

const idsOf = (asset: Asset) => pick(asset, ['id', 'accountId', 'currentVersionId']);

export type SavedPages = ReturnType<typeof createSavedPages>;

/** The first page of the albums and folders that were opened last, for when the device is away. */
export function createSavedPages(storage: KeyValueStore, session: Pick<Session, 'call'>) {
  const inTurn = pLimit(1);
  /** Of the pages read so far, so that a running backup's changes have none read again. */
  const assetIds = new Map<PageName, ReturnType<typeof idsOf>[]>();

  async function readList<Item>(key: string): Promise<Item[]> {
    const text = (await storage.getMany([key]))[key] ?? '';
    return attempt(() => JSON.parse(text) as Item[])[1] ?? [];
  }
  const readNames = () => readList<PageName>(NAMES_KEY);

  async function save(name: PageName, assetsJson: string): Promise<void> {
    const names = union([name], await readNames());
    const oldest = names.splice(MAX_SAVED_PAGES);
    if (oldest.length > 0) await storage.removeMany(oldest.map(keyOf));
    assetIds.delete(name);
    await storage.setMany({ [NAMES_KEY]: JSON.stringify(names), [keyOf(name)]: assetsJson });
  }

  async function drop(isGone: (name: PageName) => boolean): Promise<PageName[]> {
    const names = await readNames();
    const gone = names.filter(isGone);
    if (gone.length === 0) return [];
    await storage.removeMany(gone.map(keyOf));
    await storage.setMany({ [NAMES_KEY]: JSON.stringify(difference(names, gone)) });
    return gone;
  }

  async function idsOn(name: PageName) {
    const ids = assetIds.get(name) ?? (await readList<Asset>(keyOf(name))).map(idsOf);
    assetIds.set(name, ids);
    return ids;
  }

  async function revise(name: PageName, change: (page: Asset[]) => Asset[]): Promise<void> {
    const before = await readList<Asset>(keyOf(name));
    const page = change(before);
    if (isEqual(page, before)) return;
    assetIds.delete(name);
    await storage.setMany({ [keyOf(name)]: JSON.stringify(page) });
  }

  async function apply(deltas: Delta[]): Promise<void> {
    const successors = successorsIn(deltas);
    for (const name of successors.size > 0 ? await readNames() : []) {
      if ((await idsOn(name)).every(({ id }) => !successors.has(id))) continue;
      await revise(name, (page) => page.flatMap((asset) => successors.get(asset.id) ?? asset));
    }
  }

  /** A turn for each, so that no change passes a page by, or waits for more than one. */
  async function fetchAgain(names: PageName[]): Promise<void> {
    for (const name of names.reverse()) {
      const [kind, id] = name.split('/') as [Kind, string];
      await inTurn(async () => {
        const { assets } = await SOURCES[kind](session).listAssets(id);
        await save(name, JSON.stringify(assets));
      }).catch(noop);
    }
  }

  return {
    /** Rejects if another version of the app saved what no longer fits. */
    read: async (name: PageName) => assetPageSchema.shape.assets.parse(await readList(keyOf(name))),
    save: (name: PageName, assetsJson: string) => inTurn(save, name, assetsJson),

    /** Drops the page of every album, or every folder, that is not among these. */
    keepOnly: (kind: Kind, kept: { id: string }[]) =>
      inTurn(
        drop,
        (name) => name.startsWith(kind) && !kept.some(({ id }) => name === `${kind}/${id}`),
      ),

    inAlbums: () =>
      inTurn(async () => {
        const names = (await readNames()).filter((name) => name.startsWith('album'));
        return (await Promise.all(names.map(idsOn))).flat();
      }),

    dropAssets: (isGone: (asset: Asset) => boolean) =>
      inTurn(async () => {
        for (const name of await readNames()) {
          await revise(name, (page) => page.filter((asset) => !isGone(asset)));
        }
      }),

    /** Follows the library, whoever changed it. Without its deltas, no page can be trusted. */
    follow: (deltas: Delta[] | null) =>
      inTurn(async () => {
        if (deltas) await apply(deltas);
        else void fetchAgain(await drop(() => true));
      }).catch(noop),
  };
}
