import { createAlbums, type Session } from '@hearthroll/client';
import { ridingOutDrops } from '../patience';
import { type AlbumRecord, ALBUMS_FOLDER } from './manifest';
import { createFolderNamer } from './names';

export interface ExportedAlbum {
  record: AlbumRecord;
  /** From the top of the export. */
  folder: string;
}

/** The oldest first, so that of two with one title the same one keeps the plain name. */
export async function readAlbums(session: Session) {
  const client = createAlbums(session);
  const folderFor = createFolderNamer();
  const all: ExportedAlbum[] = [];
  const byAssetId = new Map<string, ExportedAlbum[]>();
  for (const { id } of (await ridingOutDrops(session.media, client.list)).reverse()) {
    const { title, cover, assetIds } = await ridingOutDrops(session.media, () => client.get(id));
    const album: ExportedAlbum = {
      record: { type: 'album', id, title, coverId: cover?.id },
      folder: folderFor(ALBUMS_FOLDER, title),
    };
    all.push(album);
    for (const assetId of assetIds) {
      byAssetId.set(assetId, (byAssetId.get(assetId) ?? []).concat(album));
    }
  }
  return { all, holding: (assetId: string) => byAssetId.get(assetId) ?? [] };
}
