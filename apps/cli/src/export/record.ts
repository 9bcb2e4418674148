import type { MediaStore } from '@hearthroll/client';
import { type Asset, partPath, renditionPath } from '@hearthroll/contracts';
import { pick, sortBy } from 'es-toolkit';
import { ridingOutDrops } from '../patience';
import type { RemoteFile } from './download';
import type { AssetRecord, FileRecord } from './manifest';
import { placeOf } from './sidecar';

export type AssetFile = RemoteFile & Pick<FileRecord, 'role'>;

export function filesOf(asset: Asset): AssetFile[] {
  const original = {
    ...asset,
    role: 'original' as const,
    path: renditionPath(asset.id, asset.originalVersionId, 'file'),
  };
  const parts = asset.parts.map((part) => ({
    ...part,
    path: partPath(asset.id, part.id),
  }));
  return [original, ...parts].map((file) => ({
    ...pick(file, ['fileName', 'contentHash', 'byteSize', 'role', 'path']),
    takenAt: asset.takenAt,
  }));
}

/** Asks the device only about an asset that has more than one version. */
export async function recordOf(
  media: MediaStore,
  asset: Asset,
  saved: FileRecord[],
  albumIds: string[],
): Promise<AssetRecord> {
  const hasVersions = asset.parts.some(({ role }) => role === 'edit' || role === 'earlier');
  const { versions = [] } = hasVersions
    ? await ridingOutDrops(media, () => media.listVersions(asset.id))
    : {};
  const uploaded = versions.filter(({ edit }) => !edit).reverse();
  const turnOf = (file: FileRecord) =>
    uploaded.findIndex(({ contentHash }) => contentHash === file.contentHash);
  const files = sortBy(saved, [turnOf]).map((file): FileRecord =>
    file.role === 'edit' && turnOf(file) < 0 ? { ...file, role: 'rendered' } : file,
  );
  const current = versions.find(({ id }) => id === asset.currentVersionId);
  const base = versions.find(({ id }) => id === current?.baseVersionId) ?? current;
  return {
    type: 'asset',
    id: asset.id,
    files,
    shows: files.find(({ contentHash }) => contentHash === base?.contentHash)?.name,
    edit: asset.edit ?? undefined,
    takenAt: asset.takenAt,
    isUnread: asset.pictureState === 'pending' || undefined,
    place: placeOf(asset),
    uncorrected: asset.uncorrected,
    caption: asset.caption ?? undefined,
    favourite: asset.favourite,
    folderId: asset.folderId ?? undefined,
    albumIds,
  };
}
