/** Imports a few hundred photos at a time, so that memory holds the details of no more. */
import type { Session } from '@hearthroll/client';
import { chunk, partition, sumBy } from 'es-toolkit';
import pLimit from 'p-limit';
import prettyBytes from 'pretty-bytes';
import type { ShowProgress } from '../progress';
import { applyDetails, type Described } from './apply';
import type { Arrival, Courier, Parcel, Receipt } from './delivery';
import type { DetailReader, Details } from './details';
import { ENTRIES_AT_ONCE, type MediaEntry, pathOf } from './entry';
import { inRounds } from './folder';
import { filesOf, type Photo } from './photo';
import { DELETED, type Report } from './report';

const PHOTOS_AT_ONCE = 500;

const TRASHED = 'It was in the bin of Google Photos.';
const PRUNED = 'It is an earlier version, which the folder no longer keeps.';
const ORPHANED: Receipt = { outcome: 'failed', reason: 'Its original was not imported.' };

interface Setting {
  session: Session;
  courier: Courier;
  reader: DetailReader;
  report: Report;
  options: { dryRun?: boolean; restoreDeleted?: boolean; folder?: string };
  onArrival: (arrival: Arrival) => void;
}

/** Another library still has what was deleted here, so importing it again must not bring that back. */
const isFromLibrary = ({ file, sidecars, isFromTakeout }: Photo) =>
  file.found !== 'named' && (isFromTakeout || sidecars.length > 0);

/** Resolves to the titles of the photos' albums. */
export async function importPhotos(setting: Setting, photos: Photo[], show: ShowProgress) {
  const { courier, reader, report, options } = setting;
  const albumTitles = new Set<string>();
  const totalFiles = sumBy(photos, (photo) => filesOf(photo).length);
  const totalBytes = sumBy(photos.flatMap(filesOf), (file) => file.size);
  const done = { files: 0, bytes: 0 };
  const startMs = Date.now();

  function showProgress(fileCount = 0, byteCount = 0) {
    const bytes = done.bytes + byteCount;
    const speed = prettyBytes((1000 * bytes) / Math.max(1, Date.now() - startMs));
    show(bytes / totalBytes, `${done.files + fileCount} of ${totalFiles} files, ${speed}/s`);
  }

  function pass(file: MediaEntry, reason?: string, isFailure = false) {
    done.files += 1;
    done.bytes += file.size;
    if (reason) report.leaveOut({ path: pathOf(file), reason, isFailure });
  }

  function account({ file, restores }: Parcel, receipt: Receipt) {
    if (receipt.outcome === 'failed') return pass(file, receipt.reason, true);
    if (receipt.outcome === 'deleted') return pass(file, restores ? PRUNED : DELETED);
    report.files[receipt.outcome] += 1;
    pass(file);
  }

  function parcelOf(photo: Photo, { time, uploadedMs }: Details): Parcel {
    return {
      file: photo.file,
      takenMs: time?.kind === 'instant' ? time.epochMs : null,
      savedMs: uploadedMs ?? photo.file.modifiedMs,
      restores: options.restoreDeleted === true || !isFromLibrary(photo),
    };
  }

  async function importBatch(batch: Photo[]): Promise<void> {
    const read = await pLimit(ENTRIES_AT_ONCE).map(batch, async (photo) => {
      const details = await reader.read(photo);
      return { photo, details, parcel: parcelOf(photo, details) };
    });
    const [trashed, wanted] = partition(read, ({ details }) => details.isTrashed === true);
    for (const file of trashed.flatMap(({ photo }) => filesOf(photo))) pass(file, TRASHED);

    const originals = wanted.map(({ parcel }) => parcel);
    const receipts = await courier.deliver(originals, showProgress);
    const arrived: Described[] = [];
    const parts: Parcel[] = [];
    for (const { photo, details, parcel } of wanted) {
      const receipt = receipts.get(photo.file) ?? ORPHANED;
      account(parcel, receipt);
      if ('file' in receipt) arrived.push({ arrival: receipt, details });
      for (const { file, role } of photo.parts) {
        if ('file' in receipt) parts.push({ ...parcel, file, partOf: { original: receipt, role } });
        else account({ ...parcel, file }, receipt.outcome === 'failed' ? ORPHANED : receipt);
      }
    }

    if (!options.dryRun) await applyDetails(setting.session, arrived, report);
    for (const { arrival, details } of arrived) {
      setting.onArrival(arrival);
      for (const title of details.albums) albumTitles.add(title);
    }

    const partReceipts = await courier.deliver(parts, showProgress);
    for (const part of parts) account(part, partReceipts.get(part.file) ?? ORPHANED);
    showProgress();
  }

  // An album may hold only a photo's edit, which must by then be known as a version.
  const rounds = options.folder
    ? inRounds(photos)
    : partition(photos, ({ file }) => reader.albumOf(file) === undefined);
  for (const round of rounds) {
    for (const batch of chunk(round, PHOTOS_AT_ONCE)) await importBatch(batch);
  }
  return [...albumTitles].sort();
}
