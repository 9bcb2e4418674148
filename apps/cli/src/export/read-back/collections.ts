import { createAlbums, createFolders, type Session } from '@hearthroll/client';
import { isSameFolderName } from '@hearthroll/contracts';
import { uniq } from 'es-toolkit';
import type { AlbumRecord, FolderRecord } from '../manifest';

/** By a record's id: the id of the camera folder of that name, which is made if there is none. */
export async function restoreFolders(session: Session, records: FolderRecord[]) {
  const client = createFolders(session);
  const existing = await client.list();
  const ids = new Map<string, string>();
  for (const { id, name, keepVersions } of records) {
    const folder = existing.find((each) => isSameFolderName(each.name, name));
    ids.set(id, (folder ?? (await client.create(name, keepVersions))).id);
  }
  return ids;
}

/**
 * Gives a function that makes an album, or adds to the one of an earlier run: the oldest of its
 * title that no other has taken. A family album that merely has the title is never added to.
 */
export async function createAlbumRestorer(session: Session, records: AlbumRecord[]) {
  const client = createAlbums(session);
  const existing = (await client.list()).reverse();
  const exportedIds = new Set(records.map(({ id }) => id));
  const free = new Set(existing.filter(({ id, members }) => !exportedIds.has(id) && !members[0]));

  return async ({ id, title, coverId }: AlbumRecord, assetIds: string[]): Promise<void> => {
    const found =
      existing.find((album) => album.id === id) ?? [...free].find((album) => album.title === title);
    if (found) {
      free.delete(found);
      if (assetIds.length > 0) await client.add(found.id, uniq(assetIds));
      return;
    }
    const made = await client.create(title, uniq(assetIds));
    if (coverId && coverId !== made.cover?.id) {
      await client.change(made.id, { coverAssetId: coverId });
    }
  };
}
