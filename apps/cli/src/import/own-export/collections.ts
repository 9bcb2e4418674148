import { createAlbums, createFolders, type Session } from '@hearthroll/client';
import { isSameFolderName } from '@hearthroll/contracts';
import { difference, intersection, uniq } from 'es-toolkit';
import type { AlbumRecord, FolderRecord } from '../../export/manifest';
import { made, type Steps } from './steps';

/**
 * By a record's id: the id of its camera folder, or of the one with that name. One is made if the
 * library has never had it, so a folder that was deleted has no entry.
 */
export async function restoreFolders(
  { session, steps }: { session: Session; steps: Steps },
  records: FolderRecord[],
  isNew: (record: FolderRecord) => boolean,
) {
  const client = createFolders(session);
  const existing = await client.list();
  const ids = new Map<string, string>();
  for (const record of records) {
    const { id, name, keepVersions } = record;
    const unrelated = await steps.due(existing, (each) => made(id, each.id));
    const folder =
      existing.find((each) => each.id === id) ??
      difference(existing, unrelated)[0] ??
      existing.find((each) => isSameFolderName(each.name, name)) ??
      (isNew(record) ? await client.create(name, keepVersions) : undefined);
    if (!folder) continue;
    ids.set(id, folder.id);
    await steps.note([made(id), made(id, folder.id)]);
  }
  return ids;
}

/**
 * Gives a function that makes an album, or adds to the one of an earlier run. One that merely has
 * the title is never added to, since others may be able to see it.
 */
export async function createAlbumRestorer(session: Session, records: AlbumRecord[]) {
  const client = createAlbums(session);
  const existing = (await client.list()).reverse();
  const exportedIds = new Set(records.map(({ id }) => id));
  const free = new Set(existing.filter(({ id, members }) => !exportedIds.has(id) && !members[0]));

  async function findEarlier(title: string, assetIds: string[]) {
    for (const album of [...free].filter((each) => each.title === title)) {
      if (album.assetCount === 0 || assetIds.length === 0) return album;
      if (intersection((await client.get(album.id)).assetIds, assetIds).length > 0) return album;
    }
    return undefined;
  }

  /** Of the album's `assetIds`, it adds only `dueIds`: the user may have taken the others out. */
  return async (
    { id, title, coverId }: AlbumRecord,
    { assetIds, dueIds, mayBeEmpty }: { assetIds: string[]; dueIds: string[]; mayBeEmpty: boolean },
  ): Promise<void> => {
    const found = existing.find((album) => album.id === id) ?? (await findEarlier(title, assetIds));
    if (found) {
      free.delete(found);
      if (dueIds.length > 0) await client.add(found.id, uniq(dueIds));
      return;
    }
    if (dueIds.length === 0 && !mayBeEmpty) return;
    const made = await client.create(title, uniq(dueIds));
    if (coverId && dueIds.includes(coverId) && coverId !== made.cover?.id) {
      await client.change(made.id, { coverAssetId: coverId });
    }
  };
}
