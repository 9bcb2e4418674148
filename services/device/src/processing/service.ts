import { type DeviceTask, hasErrorCode } from '@hearthroll/contracts';
import { chunk } from 'es-toolkit';
import { correctType } from '../assets/intake';
import { findAsset } from '../assets/queries';
import { takenAtColumns } from '../assets/record';
import { updateAsset, updateVersion } from '../assets/writes';
import type { Context, KeyHolder } from '../context';
import { correctedTakenAt } from '../corrections/ranking';
import type { Database } from '../database/tables';
import { findVersionFile } from '../files/queries';
import { openStoredFile, picturePaths } from '../files/stored-file';
import { joinVersions } from '../folders/versions';
import { enqueueAnalyses, type Jobs } from '../jobs/queue';
import type { MediaProcessor, MediaReport, MediaSource } from '../media';
import type { Places } from '../places/service';
import { pairUp } from './pairing';
import { countPendingVersions, findPendingVersions } from './queries';

const RESUMED_AT_ONCE = 2000;

export type ProcessingService = ReturnType<typeof createProcessingService>;

type Report = MediaReport & { placeName: string | null };

interface Subject {
  assetId: string;
  versionId: string;
  fileId: string;
}

/** Reads each new file for its details, and makes its thumbnail and preview. */
export function createProcessingService(context: Context, media: MediaProcessor, places: Places) {
  const { db, mirror, vault, catalog, log, now } = context;
  /** By account: how many files were finished since it last had none waiting. */
  const finishedCounts = new Map<string, number>();

  /** Resolves to the files whose pictures are not needed after all. */
  async function record(tx: Database, holder: KeyHolder, subject: Subject, report: Report) {
    const { assetId, versionId } = subject;
    const { kind, takenAt, exif, lat, lon, placeName, embeddedClip, pictures } = report;
    const asset = await findAsset(tx, holder.accountId, assetId);
    if (!asset) return [subject.fileId];

    await updateVersion(tx, versionId, {
      width: report.width,
      height: report.height,
      duration_ms: report.durationMs,
      picture_state: pictures ? 'ready' : 'failed',
      picture_problem: report.problem,
      sealed:
        pictures && holder.key.seal('asset_versions', versionId, { thumbHash: pictures.thumbHash }),
    });
    await correctType(tx, holder, subject, report.mimeType);
    if (versionId !== asset.original_version_id) {
      await updateAsset(tx, assetId);
      return [];
    }
    const { hints, corrections } = holder.key.open('assets', asset);
    const details = {
      hints,
      corrections,
      dating: report.dating,
      exif,
      lat,
      lon,
      placeName,
      embeddedClip,
      pairing: report.pairing,
      isScreenshot: report.isScreenshot,
    };
    const sealed = holder.key.seal('assets', assetId, details);
    await updateAsset(tx, assetId, {
      kind,
      ...takenAtColumns(correctedTakenAt(details) ?? takenAt),
      sealed,
    });
    const keptId = await joinVersions(tx, holder, asset, report);
    return pairUp(tx, holder, keptId, report.pairing, new Date(now()));
  }

  /** Resolves to undefined if the version has gone meanwhile. */
  async function makePictures(holder: KeyHolder, versionId: string) {
    const row = await findVersionFile(db, holder.accountId, versionId);
    const asset = row && (await findAsset(db, holder.accountId, row.asset_id));
    if (!row || !asset) return undefined;
    const file = openStoredFile(context, holder, row);
    // A photo is read once, and would only push thumbnails out of the system's cache.
    const read: MediaSource['read'] = (start, end) =>
      file.read(start, end, { isCached: asset.kind === 'video' });
    const { hints } = holder.key.open('assets', asset);
    const report = await media.analyse({ size: file.size, read }, hints);
    if (report.pictures) await file.writePictures(report.pictures);
    return { report, subject: { assetId: asset.id, versionId, fileId: row.id } };
  }

  /** A file that both sound disks have lost will never have a picture; nobody should wait for it. */
  async function giveUpIfLost(accountId: string, versionId: string, error: unknown) {
    const disksAreSound = (await mirror.states()).every((state) => state === 'ok');
    if (!hasErrorCode(error, 'FILE_DAMAGED') || !disksAreSound) throw error;
    await catalog.commit(accountId, async (tx) => {
      const row = await findVersionFile(tx, accountId, versionId);
      await updateVersion(tx, versionId, { picture_state: 'failed', picture_problem: 'DAMAGED' });
      if (row) await updateAsset(tx, row.asset_id);
    });
    return undefined;
  }

  async function resume(accountId: string): Promise<void> {
    const ids = (await findPendingVersions(db, accountId)).map(({ id }) => id);
    for (const some of chunk(ids, RESUMED_AT_ONCE)) await enqueueAnalyses(db, accountId, some);
  }

  vault.onUnlock((accountId) => {
    resume(accountId).catch((error) => log.fault('Waiting work was not resumed', error));
  });

  return {
    makePictures,

    /** For a locked account it does nothing: unlocking queues whatever is still pending. */
    analyse: async ({ accountId, versionId }: Jobs['analyse']): Promise<void> => {
      await context.traffic.waitForRequests();
      const key = vault.keyOf(accountId);
      if (!key) return;
      const holder = { accountId, key };
      const made = await makePictures(holder, versionId).catch((error: unknown) =>
        giveUpIfLost(accountId, versionId, error),
      );
      if (!made) return;
      const report = { ...made.report, placeName: await places.nameAt(made.report) };
      const unneeded = await catalog.commit(accountId, (tx) =>
        record(tx, holder, made.subject, report),
      );
      if (unneeded.length > 0)
        await mirror.remove(unneeded.flatMap((id) => picturePaths(accountId, id)));
      const waiting = await countPendingVersions(db, accountId, 1);
      finishedCounts.set(accountId, waiting ? (finishedCounts.get(accountId) ?? 0) + 1 : 0);
    },

    async tasksOf({ accountId }: { accountId: string }): Promise<DeviceTask[]> {
      const remaining = await countPendingVersions(db, accountId);
      if (remaining === 0) return [];
      const finished = finishedCounts.get(accountId) ?? 0;
      const progress = Math.floor((100 * finished) / (finished + remaining));
      return [{ id: 'thumbnail', kind: 'thumbnail', state: 'running', progress, remaining }];
    },
  };
}
