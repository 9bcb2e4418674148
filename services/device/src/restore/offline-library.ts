import type { Asset } from '@hearthroll/contracts';
import { groupBy, sortBy } from 'es-toolkit';
import { takenAtOf } from '../assets/record';
import { openCopy } from '../catalog/copy';
import { idOf, type Row } from '../catalog/format';
import { openHistory } from '../catalog/history';
import type { KeyHolder } from '../context';
import { correctedFields } from '../corrections/ranking';
import type { Folder } from '../disks/folder';
import type { SealedRows } from '../vault/sealed-rows';

export interface DiskFile {
  id: string;
  fileName: string;
  contentHash: string;
  byteSize: number;
  row?: { sealed: Buffer; size: number };
}

export interface DiskAsset {
  id: string;
  /** Undefined where the catalog has lost the asset's row, though not its files'. */
  takenAtMs?: number;
  isDeleted?: boolean;
  folderName?: string;
  /** Unseals what a sidecar tells. */
  describe?: () => Pick<Asset, 'takenAt' | 'favourite' | 'pictureState'> &
    ReturnType<typeof correctedFields>;
  /** The original first. */
  files: DiskFile[];
}

const sealedOf = (row: Row) => Buffer.from(String(row.sealed).slice('\\x'.length), 'hex');

/** Keeps of each row only what `read` gives, so that a million assets fit in memory. */
function table<Kept>(read: (row: Row) => Kept) {
  const rows = new Map<string, Kept>();
  return { rows, put: (row: Row) => void rows.set(row.id, read(row)) };
}

/** Replays what one disk's catalog says of an account's files, with no database. */
export async function readLibrary(folder: Folder, { accountId, key }: KeyHolder) {
  const open = <Table extends keyof SealedRows>(name: Table, row: Row) =>
    key.open(name, { id: row.id, sealed: sealedOf(row) });
  const tables = {
    accounts: table(() => true),
    files: table((row) => ({ sealed: sealedOf(row), size: Number(row.byte_size) })),
    assets: table((row) => ({
      takenAtMs: Date.parse(String(row.taken_at)),
      isDeleted: row.deleted_at !== null,
      folderId: String(row.folder_id),
      offsetMinutes: Number(row.taken_offset_minutes),
      favourite: row.favourite === true,
      versionId: String(row.current_version_id),
      sealed: sealedOf(row),
    })),
    asset_versions: table((row) => ({
      edit: row.edit as Asset['edit'],
      pictureState: row.picture_state as Asset['pictureState'],
    })),
    asset_parts: table((row) => {
      const { fileName, contentHash, byteSize } = open('asset_parts', row);
      const file: DiskFile = { id: String(row.file_id), fileName, contentHash, byteSize };
      return { assetId: String(row.asset_id), isCompanion: row.role !== 'original', file };
    }),
    camera_folders: table((row) => open('camera_folders', row).name),
    albums: table((row) => open('albums', row).title),
    album_assets: table((row) => ({
      albumId: String(row.album_id),
      assetId: String(row.asset_id),
    })),
    tombstones: table(() => true),
  };

  const history = await openHistory(await openCopy(folder, accountId));
  for await (const { entries } of history.batches()) {
    for (const entry of entries.filter(({ table }) => Object.hasOwn(tables, table))) {
      const { put, rows } = tables[entry.table as keyof typeof tables];
      if ('put' in entry) put(entry.put);
      else rows.delete(idOf(entry));
    }
  }

  const purgedIds = tables.tombstones.rows;
  const parts = [...tables.asset_parts.rows.values()].filter(
    ({ assetId, file }) => !purgedIds.has(assetId) && !purgedIds.has(file.id),
  );
  for (const { file } of parts) file.row = tables.files.rows.get(file.id);
  const assets = Object.entries(groupBy(parts, (part) => part.assetId)).map(
    ([id, own]): DiskAsset => {
      const files = sortBy(own, ['isCompanion']).map((part) => part.file);
      const row = tables.assets.rows.get(id);
      if (!row) return { id, files };
      const { takenAtMs, isDeleted, offsetMinutes, favourite, sealed } = row;
      const { edit = null, pictureState = 'pending' } =
        tables.asset_versions.rows.get(row.versionId) ?? {};
      const describe = () => ({
        takenAt: takenAtOf({ taken_at: new Date(takenAtMs), taken_offset_minutes: offsetMinutes }),
        favourite,
        pictureState,
        ...correctedFields(key.open('assets', { id, sealed }), edit),
      });
      const folderName = tables.camera_folders.rows.get(row.folderId);
      return { id, takenAtMs, isDeleted, folderName, describe, files };
    },
  );
  const members = groupBy([...tables.album_assets.rows.values()], (member) => member.albumId);
  return {
    /** Oldest first, so that the first photo to bear a name keeps it. */
    assets: sortBy(assets, [(asset) => asset.takenAtMs ?? Infinity, 'id']),
    albums: sortBy([...tables.albums.rows], [([id]) => id]).map(([id, title]) => ({
      title,
      assetIds: (members[id] ?? []).map((member) => member.assetId),
    })),
    purgedIds,
    isDamaged: tables.accounts.rows.size === 0 || (await history.survey()).isDamaged,
  };
}
