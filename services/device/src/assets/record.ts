import { type Asset, type AssetPart, changesPicture } from '@hearthroll/contracts';
import { correctedFields } from '../corrections/ranking';
import type { TakenAt } from '../media';
import { formatTakenAt } from '../media/taken-at';
import type { AccountKey } from '../vault/account-key';
import type { AssetRow } from './queries';

type DateColumns = Pick<AssetRow, 'taken_at' | 'taken_offset_minutes'>;

export function takenAtColumns({ epochMs, offsetMinutes }: TakenAt): DateColumns {
  return { taken_at: new Date(epochMs), taken_offset_minutes: offsetMinutes };
}

export function takenAtIn(row: DateColumns): TakenAt {
  return { epochMs: row.taken_at.getTime(), offsetMinutes: row.taken_offset_minutes };
}

export const takenAtOf = (row: DateColumns): string => formatTakenAt(takenAtIn(row));

/** Opens a row's sealed columns and gives the record that the API speaks of. */
export function toAsset(key: AccountKey, row: AssetRow): Asset {
  let original;
  const parts: AssetPart[] = [];
  for (const { id, role, sealed } of row.parts) {
    const details = key.open('asset_parts', { id, sealed: Buffer.from(sealed, 'base64') });
    if (role === 'original') original = details;
    else parts.push({ id, role, ...details });
  }
  if (!original) throw new Error('An asset has no original');

  const described = key.open('assets', row);
  const { exif, embeddedClip } = described;
  const shown =
    row.version_sealed &&
    key.open('asset_versions', { id: row.current_version_id, sealed: row.version_sealed });
  return {
    id: row.id,
    accountId: row.account_id,
    kind: row.kind,
    ...original,
    takenAt: takenAtOf(row),
    width: row.width,
    height: row.height,
    durationMs: row.duration_ms,
    exif,
    ...correctedFields(described, row.edit),
    folderId: row.folder_id,
    originalVersionId: row.original_version_id,
    currentVersionId: row.current_version_id,
    currentPartId: row.parts.find(({ role, shows }) => shows && role !== 'original')?.id ?? null,
    edit: row.edit,
    uploadState: 'done',
    deletedAt: row.deleted_at?.toISOString() ?? null,
    favourite: row.favourite,
    parts,
    // The clip is neither turned nor cropped, so it waits for Revert to Original.
    hasMotion:
      !changesPicture(row.edit) &&
      (embeddedClip !== null || parts.some(({ role }) => role === 'motion')),
    pictureState: row.picture_state,
    pictureProblem: row.picture_problem,
    thumbHash: shown?.thumbHash ?? null,
  };
}
