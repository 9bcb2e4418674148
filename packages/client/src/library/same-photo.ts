import { MINUTE_MS, type Asset, type AssetPart } from '@hearthroll/contracts';
import type { UploadJob } from '../backup/types';

/** A file that states no zone may be read in any, and zones lie a quarter of an hour apart. */
const ZONE_STEP_MS = 15 * MINUTE_MS;
const ZONE_SPAN_MS = 26 * 60 * MINUTE_MS;
const CLOCK_SLACK_MS = 2000;

type StoredFile = Pick<AssetPart, 'contentHash' | 'fileName' | 'byteSize'>;

export function filesOf(asset: Asset): StoredFile[] {
  return [asset, ...asset.parts];
}

export function nameKey(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase();
}

/** The file of this asset that a phone photo is: by hash, or until then by name, size and time. */
export function matchingFile(job: UploadJob, asset: Asset): StoredFile | undefined {
  return filesOf(asset).find((file) =>
    job.contentHash === null
      ? looksAlike(job, file, asset.uncorrected.takenAt ?? asset.takenAt)
      : file.contentHash === job.contentHash,
  );
}

function looksAlike(job: UploadJob, file: StoredFile, takenAt: string): boolean {
  if (job.byteSize !== null && job.byteSize !== file.byteSize) return false;
  if (nameKey(job.fileName) !== nameKey(file.fileName)) return false;
  if (job.libraryTimeMs === null) return job.byteSize !== null;

  const apartMs = Math.abs(job.libraryTimeMs - Date.parse(takenAt));
  if (apartMs > ZONE_SPAN_MS) return false;
  return job.byteSize !== null || (apartMs + CLOCK_SLACK_MS) % ZONE_STEP_MS <= 2 * CLOCK_SLACK_MS;
}

/** When the phone says that it was taken, in the phone's own zone, written as the device would. */
export function takenAtOf(job: UploadJob): string {
  const timeMs = [job.libraryTimeMs, job.modifiedMs].find(isWritable) ?? 0;
  const offsetMinutes = -Math.round(new Date(timeMs).getTimezoneOffset());
  const wallClock = new Date(timeMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

/** Some apps save microseconds where milliseconds belong, which lands beyond the year 9999. */
function isWritable(timeMs: number | null): boolean {
  const year = new Date(timeMs ?? NaN).getFullYear();
  return year >= 1000 && year <= 9999;
}
