import type { Asset, AssetPart } from '@hearthroll/contracts';
import { DateTime, FixedOffsetZone } from 'luxon';
import type { AccountKey } from '../vault/account-key';
import type { AssetRow } from './queries';

export function takenAtOf(row: Pick<AssetRow, 'taken_at' | 'taken_offset_minutes'>): string {
  const zone = FixedOffsetZone.instance(row.taken_offset_minutes);
  const local = DateTime.fromJSDate(row.taken_at, { zone }) as DateTime<true>;
  // `Z` would say that the place's offset is not known.
  return local.toISO({ suppressMilliseconds: true }).replace('Z', '+00:00');
}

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

  const { exif, lat, lon, placeName = null, embeddedClip } = key.open('assets', row);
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
    lat,
    lon,
    placeName,
    caption: null,
    uncorrected: {},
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
    hasMotion: !row.edit && (embeddedClip !== null || parts.some(({ role }) => role === 'motion')),
    pictureState: row.picture_state,
    pictureProblem: row.picture_problem,
    thumbHash: shown?.thumbHash ?? null,
  };
}
