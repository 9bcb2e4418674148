/** How a stored file enters the library. Each function runs inside `catalog.commit`. */
import { randomUUID } from 'node:crypto';
import { type AssetKind, type DateHints, EMPTY_EXIF, type PartRole } from '@hearthroll/contracts';
import { pick } from 'es-toolkit';
import { passAlbumsOn } from '../albums/writes';
import type { KeyHolder } from '../context';
import { passCorrectionsOn } from '../corrections/rows';
import type { Database } from '../database/tables';
import { showArrival } from '../edits/show-arrival';
import { findPartFiles } from '../files/queries';
import { noteArrival } from '../folders/history';
import { findFolder, moveIntoFolder } from '../folders/queries';
import { enqueueAnalysis } from '../jobs/queue';
import { guessTakenAt } from '../media';
import type { SealedRows } from '../vault/sealed-rows';
import { findLoneHolders } from './queries';
import { takenAtColumns } from './record';
import {
  insertPart,
  insertVersion,
  insertWithOriginal,
  removeAssets,
  resealPart,
  updateAsset,
} from './writes';

type FileDetails = SealedRows['asset_parts'];

interface Placement {
  assetId: string;
  fileId: string;
  now: Date;
}

function newVersion(accountId: string, { assetId, fileId, now }: Placement) {
  return {
    id: randomUUID(),
    account_id: accountId,
    asset_id: assetId,
    file_id: fileId,
    created_at: now,
  };
}

function newPart(
  { accountId, key }: KeyHolder,
  { assetId, fileId, role }: Placement & { role: 'original' | PartRole },
  details: FileDetails,
) {
  const id = randomUUID();
  const sealed = key.seal('asset_parts', id, details);
  return { id, account_id: accountId, asset_id: assetId, file_id: fileId, role, sealed };
}

/**
 * Its date is the sender's best guess until the file has been read. If its folder was deleted
 * during the upload, it is kept without one.
 */
export async function addAsset(
  tx: Database,
  holder: KeyHolder,
  arrival: Omit<Placement, 'assetId'> & {
    kind: AssetKind;
    hints: DateHints & { folderId?: string };
  },
  details: FileDetails,
): Promise<string> {
  const assetId = randomUUID();
  const place = { ...arrival, assetId, role: 'original' } as const;
  const version = newVersion(holder.accountId, place);
  const hints = pick(arrival.hints, ['filename', 'timeZone', 'libraryTimeMs', 'fileTimeMs']);
  const unread = { hints, exif: EMPTY_EXIF, lat: null, lon: null, embeddedClip: null };
  const { folderId } = arrival.hints;
  const folder = folderId ? await findFolder(tx, holder.accountId, folderId) : undefined;
  const asset = {
    id: assetId,
    account_id: holder.accountId,
    folder_id: folder?.id,
    kind: arrival.kind,
    ...takenAtColumns(guessTakenAt(hints, arrival.now.getTime())),
    original_version_id: version.id,
    current_version_id: version.id,
    sealed: holder.key.seal('assets', assetId, unread),
  };
  await insertWithOriginal(tx, asset, newPart(holder, place, details), version);
  await enqueueAnalysis(tx, holder.accountId, version.id);
  if (folder) await noteArrival(tx, assetId);
  return assetId;
}

/**
 * Removes assets that have become one with `heirId`, which gets their albums, corrections and
 * favourite mark.
 */
export async function replaceAssets(
  tx: Database,
  holder: KeyHolder,
  assets: { id: string; favourite: boolean; sealed: Buffer }[],
  heirId: string,
): Promise<void> {
  const ids = assets.map((asset) => asset.id);
  if (ids.length > 0) {
    await passAlbumsOn(tx, ids, heirId);
    await passCorrectionsOn(tx, holder, assets, heirId);
    await removeAssets(tx, holder.accountId, ids);
  }
  await updateAsset(tx, heirId, assets.some((asset) => asset.favourite) ? { favourite: true } : {});
}

/**
 * Gives an asset a further file. An edit becomes its newest version. A clip or RAW that had
 * a tile of its own loses it, and passes its albums, folder and favourite mark on.
 */
export async function addPart(
  tx: Database,
  holder: KeyHolder,
  place: Placement & { role: PartRole },
  details: FileDetails,
): Promise<void> {
  const { accountId } = holder;
  const { assetId, fileId } = place;
  if (!(await insertPart(tx, newPart(holder, place, details)))) return;

  if (place.role === 'edit') {
    const version = newVersion(accountId, place);
    await insertVersion(tx, version);
    await enqueueAnalysis(tx, accountId, version.id);
    return showArrival(tx, assetId, version.id);
  }
  const lone = await findLoneHolders(tx, fileId, assetId);
  const folderId = lone.find((asset) => asset.folder_id)?.folder_id;
  const absorbed = lone.filter((asset) => !asset.folder_id || asset.folder_id === folderId);
  await replaceAssets(tx, holder, absorbed, assetId);

  const moved = folderId && (await moveIntoFolder(tx, assetId, folderId));
  if (!moved) return;
  await noteArrival(tx, assetId);
  // The folder learns which shot it is by reading it again.
  await enqueueAnalysis(tx, accountId, moved.original_version_id);
}

/** Some RAW files pass for TIFF until they have been read whole. */
export async function correctType(
  tx: Database,
  holder: KeyHolder,
  { assetId, fileId }: Omit<Placement, 'now'>,
  mimeType: string,
): Promise<void> {
  const part = (await findPartFiles(tx, holder, assetId)).find(({ id }) => id === fileId);
  if (!part || part.details.mimeType === mimeType) return;
  await resealPart(
    tx,
    part.part_id,
    holder.key.seal('asset_parts', part.part_id, { ...part.details, mimeType }),
  );
}
