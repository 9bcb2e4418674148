/**
 * A camera folder's version history. A re-saved file becomes its asset's original, and the file
 * before it an earlier version. Each function runs inside `catalog.commit`.
 */
import { isNotNil, maxBy, omit, uniq } from 'es-toolkit';
import { replaceAssets } from '../assets/intake';
import { findAsset } from '../assets/queries';
import { takenAtColumns } from '../assets/record';
import { updateAsset } from '../assets/writes';
import type { KeyHolder } from '../context';
import { correctedTakenAt } from '../corrections/ranking';
import type { Database } from '../database/tables';
import { dropVersions } from '../edits/drop-versions';
import { showArrival } from '../edits/show-arrival';
import { enqueueAnalysis } from '../jobs/queue';
import type { MediaReport, Shot } from '../media';
import { notFound } from '../not-found';
import * as history from './history';

async function makeOriginal(
  tx: Database,
  { accountId, key }: KeyHolder,
  assetId: string,
  file: history.Arrival,
) {
  const { kind, takenAt, details: own } = key.open('folder_files', file);
  const asset = (await findAsset(tx, accountId, assetId)) ?? notFound('asset');
  const details = { ...own, corrections: key.open('assets', asset).corrections };
  await history.setOriginalPart(tx, assetId, file.part_id);
  await updateAsset(tx, assetId, {
    original_version_id: file.id,
    kind,
    ...takenAtColumns(correctedTakenAt(details) ?? takenAt),
    sealed: key.seal('assets', assetId, details),
  });
}

/** For a version that is being restored. It does nothing unless that is an earlier file. */
export async function adoptAsOriginal(
  tx: Database,
  holder: KeyHolder,
  assetId: string,
  versionId: string,
): Promise<void> {
  const file = await history.findArrival(tx, assetId, versionId);
  if (file?.role !== 'earlier') return;
  await makeOriginal(tx, holder, assetId, file);
  await history.renewTurn(tx, versionId);
}

/** In a burst, a file that has lost its millisecond could be any of the frames, so it is none. */
function ofOneFrame<Frame extends Pick<Shot, 'millisecond'>>(frames: Frame[], shot: Shot): Frame[] {
  const isBurst = uniq(frames.map((frame) => frame.millisecond).filter(isNotNil)).length > 1;
  if (!isBurst) return frames;
  return frames.filter(
    ({ millisecond }) => millisecond !== null && millisecond === shot.millisecond,
  );
}

/**
 * Makes one asset of all in a folder that have the same name and shot. The first to arrive lives
 * on and the last to arrive shows, whichever was read first. A later one that keeps something back
 * stays apart. Resolves to the asset that holds this one's file from now on.
 */
export async function joinVersions(
  tx: Database,
  holder: KeyHolder,
  { id: assetId, folder_id: folderId }: { id: string; folder_id: string | null },
  { shot, kind, takenAt }: Pick<MediaReport, 'shot' | 'kind' | 'takenAt'>,
): Promise<string> {
  if (!folderId || !shot) return assetId;
  const { accountId, key } = holder;
  const asset = (await findAsset(tx, accountId, assetId)) ?? notFound('asset');
  const versionId = asset.original_version_id;
  const shotKey = key.keyedHash('pairing', `${folderId}/${shot.key}`);
  const details = omit(key.open('assets', asset), ['corrections']);
  const sealed = key.seal('folder_files', versionId, { kind, takenAt, details });
  const hasArrived = await history.describeFile(tx, versionId, {
    shot_key: shotKey,
    millisecond: shot.millisecond,
    sealed,
  });
  if (!hasArrived || asset.deleted_at) return assetId;

  const [first, ...others] = ofOneFrame(await history.findAssetsOfShot(tx, shotKey), shot);
  const later = others.filter((each) => !each.shows_less);
  if (!first || later.length === 0) return assetId;
  const last = maxBy([first, ...later], (each) => each.last_turn);

  for (const { id } of later) {
    const unread = await history.moveHistory(tx, id, first.id);
    for (const unreadId of unread) await enqueueAnalysis(tx, accountId, unreadId);
  }
  await replaceAssets(tx, holder, later, first.id);
  const shown = await history.findArrival(tx, first.id, last.original_version_id);
  await makeOriginal(tx, holder, first.id, shown ?? notFound('version'));
  await showArrival(tx, first.id, last.current_version_id);
  await dropVersions(tx, accountId, await history.findSurplus(tx, folderId, [first.id]));
  return later.some(({ id }) => id === assetId) ? first.id : assetId;
}
