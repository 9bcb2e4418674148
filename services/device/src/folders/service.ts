import { randomUUID } from 'node:crypto';
import {
  type AssetPage,
  type CameraFolder,
  type FolderChange,
  HearthrollError,
  isSameFolderName,
  MAX_FOLDERS,
  type NewFolder,
  type PageQuery,
} from '@hearthroll/contracts';
import { compact, keyBy } from 'es-toolkit';
import { listAssets } from '../assets/pages';
import { findAssets } from '../assets/queries';
import { toAsset } from '../assets/record';
import type { Caller, Context } from '../context';
import type { Database } from '../database/tables';
import { dropVersions } from '../edits/drop-versions';
import { notFound } from '../not-found';
import { findSurplus } from './history';
import * as queries from './queries';

export type FolderService = ReturnType<typeof createFolderService>;

async function assertExists(db: Database, { accountId }: Caller, id: string): Promise<void> {
  if (!(await queries.findFolder(db, accountId, id))) notFound('folder');
}

async function assertRoomFor(tx: Database, { accountId, key }: Caller, id: string, name: string) {
  const others = (await queries.findFolders(tx, accountId)).filter((folder) => folder.id !== id);
  if (others.some((folder) => isSameFolderName(key.open('camera_folders', folder).name, name))) {
    throw new HearthrollError('FOLDER_NAME_TAKEN', 'You already have a folder with that name.');
  }
  if (others.length >= MAX_FOLDERS) {
    throw new HearthrollError('TOO_MANY_FOLDERS', `You can have ${MAX_FOLDERS} camera folders.`, {
      max: MAX_FOLDERS,
    });
  }
}

export function createFolderService({ db, catalog }: Context) {
  async function list({ accountId, key }: Caller, onlyId?: string): Promise<CameraFolder[]> {
    const rows = await queries.findWholeFolders(db, accountId, onlyId);
    const coverIds = compact(rows.map((row) => row.cover_id));
    const covers = keyBy(await findAssets(db, accountId, coverIds), (asset) => asset.id);
    const folders = rows.map((row) => {
      const cover = covers[row.cover_id ?? ''];
      return {
        id: row.id,
        accountId,
        name: key.open('camera_folders', row).name,
        keepVersions: row.keep_versions,
        assetCount: row.count,
        cover: cover ? toAsset(key, cover) : null,
      };
    });
    const { compare } = new Intl.Collator('en', { numeric: true });
    return folders.sort((a, b) => compare(a.name, b.name));
  }

  const get = async (caller: Caller, id: string) =>
    (await list(caller, id))[0] ?? notFound('folder');

  return {
    list: (caller: Caller) => list(caller),
    get,

    async create(caller: Caller, { name, keepVersions }: NewFolder): Promise<CameraFolder> {
      const id = randomUUID();
      await catalog.commit(caller.accountId, async (tx) => {
        await assertRoomFor(tx, caller, id, name);
        await queries.insertFolder(tx, {
          id,
          account_id: caller.accountId,
          keep_versions: keepVersions,
          sealed: caller.key.seal('camera_folders', id, { name }),
        });
      });
      return get(caller, id);
    },

    /** A lower `keepVersions` prunes at once. */
    async change(caller: Caller, id: string, { name, keepVersions }: FolderChange) {
      await catalog.commit(caller.accountId, async (tx) => {
        await assertExists(tx, caller, id);
        if (name) await assertRoomFor(tx, caller, id, name);
        await queries.updateFolder(tx, id, {
          keep_versions: keepVersions,
          sealed: name ? caller.key.seal('camera_folders', id, { name }) : undefined,
        });
        if (keepVersions) await dropVersions(tx, caller.accountId, await findSurplus(tx, id));
      });
      return get(caller, id);
    },

    /** Its assets stay in the library, with their versions. */
    async delete(caller: Caller, id: string): Promise<void> {
      await assertExists(db, caller, id);
      while (!(await catalog.commit(caller.accountId, (tx) => queries.dissolveFolder(tx, id))));
    },

    async listAssets(caller: Caller, id: string, query: PageQuery): Promise<AssetPage> {
      await assertExists(db, caller, id);
      return listAssets(db, caller, { ...query, only: queries.isInFolder(id) });
    },
  };
}
