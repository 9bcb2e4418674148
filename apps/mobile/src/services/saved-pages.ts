/** The first page of the albums and folders that were opened last, for when the device is away. */
import type { KeyValueStore } from '@hearthroll/client';
import { assetPageSchema, MAX_SAVED_PAGES, type Asset } from '@hearthroll/contracts';
import { difference, union } from 'es-toolkit';
import pLimit from 'p-limit';

type Kind = 'album' | 'folder';
export type PageName = `${Kind}/${string}`;

/** The names of the saved pages, the latest first. */
const NAMES_KEY = 'pages/names';
const keyOf = (name: PageName) => `pages/${name}`;
const inTurn = pLimit(1);

const readList = async (storage: KeyValueStore, key: string): Promise<unknown> =>
  JSON.parse((await storage.getMany([key]))[key] ?? '[]');
const readNames = (storage: KeyValueStore) => readList(storage, NAMES_KEY) as Promise<PageName[]>;

/** Rejects if another version of the app saved what no longer fits. */
export async function readSavedPage(storage: KeyValueStore, name: PageName): Promise<Asset[]> {
  return assetPageSchema.shape.assets.parse(await readList(storage, keyOf(name)));
}

export const savePage = (storage: KeyValueStore, name: PageName, assetsJson: string) =>
  inTurn(async () => {
    const names = union([name], await readNames(storage));
    const oldest = names.splice(MAX_SAVED_PAGES);
    if (oldest.length > 0) await storage.removeMany(oldest.map(keyOf));
    await storage.setMany({ [NAMES_KEY]: JSON.stringify(names), [keyOf(name)]: assetsJson });
  });

/** Drops the page of every album, or every folder, that is not among these. */
export const keepOnlyPages = (storage: KeyValueStore, kind: Kind, kept: { id: string }[]) =>
  inTurn(async () => {
    const names = await readNames(storage);
    const gone = names.filter(
      (name) => name.startsWith(kind) && !kept.some(({ id }) => name === `${kind}/${id}`),
    );
    if (gone.length === 0) return;
    await storage.removeMany(gone.map(keyOf));
    await storage.setMany({ [NAMES_KEY]: JSON.stringify(difference(names, gone)) });
  });

export const dropFromPages = (storage: KeyValueStore, deleted: { id: string }[]) =>
  inTurn(async () => {
    const ids = new Set(deleted.map(({ id }) => id));
    for (const key of (await readNames(storage)).map(keyOf)) {
      const page = (await readList(storage, key)) as { id: string }[];
      const left = page.filter(({ id }) => !ids.has(id));
      if (left.length < page.length) await storage.setMany({ [key]: JSON.stringify(left) });
    }
  });
