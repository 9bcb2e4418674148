import { randomUUID } from 'node:crypto';
import {
  type AlbumChange,
  albumFull,
  type AlbumImport,
  HearthrollError,
  MAX_ALBUM_ASSETS,
  MAX_ALBUMS,
  type NewAlbum,
} from '@hearthroll/contracts';
import type { Caller, Context } from '../context';
import type { Database } from '../database/tables';
import { findFilesWithProgress } from '../files/queries';
import { findImportedAlbumId, findMarkedFileIds, insertMarks } from '../imports/queries';
import { notFound } from '../not-found';
import { dropAlbumRow, type FamilyAlbums } from './family';
import { countEntries, countOwnAlbums, findHoldingRows, namesStranger } from './queries';
import { type AlbumView, assertMaker, viewAlbum, viewOwnAlbum } from './view';
import { addEntries, insertAlbum, removeEntries, updateAlbum } from './writes';

export type AlbumService = ReturnType<typeof createAlbumService>;

/** An asset that another phone has just deleted for good is passed over. Anyone else's is refused. */
async function addOwn(tx: Database, { accountId }: Caller, rowId: string, assetIds: string[]) {
  if (await namesStranger(tx, accountId, assetIds)) notFound('asset');
  return addEntries(tx, accountId, rowId, assetIds);
}

function titleColumns(caller: Caller, { id, key, places }: AlbumView, title: string) {
  const offered = places.find((place) => place.id === id)?.offering;
  return {
    sealed: caller.key.seal('albums', id, { title }),
    offering: key && offered ? key.seal(id, { ...key.open(id, offered), title }) : null,
  };
}

export function createAlbumService({ db, catalog, now }: Context, family: FamilyAlbums) {
  async function createEmpty(tx: Database, caller: Caller, title: string, importKey?: Buffer) {
    if ((await countOwnAlbums(tx, caller.accountId)) >= MAX_ALBUMS) {
      throw new HearthrollError('TOO_MANY_ALBUMS', `You can have ${MAX_ALBUMS} albums.`, {
        max: MAX_ALBUMS,
      });
    }
    const id = randomUUID();
    await insertAlbum(tx, {
      id,
      account_id: caller.accountId,
      created_at: new Date(now()),
      import_key: importKey,
      sealed: caller.key.seal('albums', id, { title }),
    });
    return id;
  }

  async function add(tx: Database, caller: Caller, id: string, assetIds: string[]) {
    const album = await viewAlbum(tx, caller, id);
    await family.ensureOwnRow(tx, caller, album);
    const addedCount = await addOwn(tx, caller, album.ownRowId, assetIds);
    if ((await countEntries(tx, album.rowIds)) > MAX_ALBUM_ASSETS) throw albumFull();
    return addedCount;
  }

  return {
    /** Resolves to its id. */
    create: (caller: Caller, { title, assetIds }: NewAlbum) =>
      catalog.commit(caller.accountId, async (tx) => {
        const id = await createEmpty(tx, caller, title);
        await addOwn(tx, caller, id, assetIds);
        return id;
      }),

    /** It never adds to an album that the user made, which others may be able to see. */
    import: (caller: Caller, { title, contentHashes }: AlbumImport) =>
      catalog.commit(caller.accountId, async (tx) => {
        const { accountId, key } = caller;
        const titleKey = key.keyedHash('import', title);
        const hashKeys = contentHashes.map((hash) => key.keyedHash('content', hash));
        const stored = await findFilesWithProgress(tx, accountId, hashKeys);
        const before = await findMarkedFileIds(
          tx,
          titleKey,
          stored.map((file) => file.id),
        );
        const fresh = stored.filter((file) => !before.has(file.id));
        if (fresh.length === 0) return;
        const id =
          (await findImportedAlbumId(tx, accountId, titleKey)) ??
          (await createEmpty(tx, caller, title, titleKey));
        await add(
          tx,
          caller,
          id,
          fresh.map((file) => file.asset_id),
        );
        await insertMarks(
          tx,
          fresh.map((file) => ({ account_id: accountId, step_key: titleKey, file_id: file.id })),
        );
      }),

    change: (caller: Caller, id: string, { title, coverAssetId }: AlbumChange) =>
      catalog.commit(caller.accountId, async (tx) => {
        const album = await viewOwnAlbum(tx, caller, id);
        if (
          coverAssetId &&
          (await findHoldingRows(tx, album.rowIds, [coverAssetId])).length === 0
        ) {
          notFound('asset in this album');
        }
        await updateAlbum(tx, id, {
          cover_asset_id: coverAssetId,
          ...(title && titleColumns(caller, album, title)),
        });
      }),

    async delete(caller: Caller, id: string): Promise<void> {
      await catalog.commit(caller.accountId, async (tx) => {
        await viewOwnAlbum(tx, caller, id);
        await dropAlbumRow(tx, caller.accountId, id);
      });
      await family.clearLeftovers();
    },

    /** Resolves to how many were new to the album. */
    add: (caller: Caller, id: string, assetIds: string[]) =>
      catalog.commit(caller.accountId, (tx) => add(tx, caller, id, assetIds)),

    /** Anyone may take their own assets out, and the album's maker everyone's. */
    async remove(caller: Caller, id: string, assetIds: string[]): Promise<void> {
      const album = await viewAlbum(db, caller, id);
      const rows = await findHoldingRows(db, album.rowIds, assetIds);
      if (rows.some((row) => row.id !== album.ownRowId)) assertMaker(album, caller);
      for (const row of rows) {
        await catalog.commit(row.account_id, (tx) => removeEntries(tx, row.id, assetIds));
      }
      // An earlier try may have taken them out, and then failed to write the journal.
      const people = new Set([album.makerId, ...album.places.map((place) => place.member_id)]);
      for (const accountId of people) await catalog.settle(accountId);
    },
  };
}
