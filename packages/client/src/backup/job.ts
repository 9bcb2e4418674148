import type { FileAccess, LocalItem, PreparedFile } from '../ports';
import type { UploadJob } from './types';

const LARGE_VIDEO_BYTES = 32 * 1024 * 1024;

export interface StagedPart extends PreparedFile {
  ref: string;
}

interface StoredPart {
  ref: string;
  sha256: string;
  size: number;
  assetId: string;
  /** False if the device had it already. */
  sent: boolean;
}

/** An upload job, with what the engine needs to pick it up again. */
export interface Job extends UploadJob {
  queuedAtMs: number;
  /** The part under way, kept so that it is not hashed again after a pause or a restart. */
  staged: StagedPart | null;
  /** The parts of an unfinished job that the device already holds. */
  stored: readonly StoredPart[];
}

const NONE = [] as const;

export function newJob(
  item: LocalItem,
  queuedAtMs: number,
  contentHash: string | null = null,
): Job {
  return {
    localId: item.localId,
    kind: item.kind,
    fileName: item.fileName,
    byteSize: item.byteSize,
    libraryTimeMs: item.libraryTimeMs,
    modifiedMs: item.modifiedMs,
    durationMs: item.durationMs,
    assetId: null,
    contentHash,
    bytesSent: 0,
    total: item.byteSize ?? 0,
    state: 'queued',
    attempts: 0,
    outcome: null,
    doneAtMs: null,
    fault: null,
    retryAtMs: null,
    queuedAtMs,
    staged: null,
    stored: NONE,
    partHashes: NONE,
  };
}

/** Large videos queue apart from everything else, so that they never hold a photo up. */
export type Lane = 'photos' | 'largeVideos';

export function laneOf({ kind, byteSize }: LocalItem): Lane {
  return kind === 'video' && (byteSize ?? Infinity) > LARGE_VIDEO_BYTES ? 'largeVideos' : 'photos';
}

/** A copy that cannot be removed is left to the system, which clears its caches. */
export async function discardCopy(
  files: Pick<FileAccess, 'discard'>,
  copy: PreparedFile | null,
): Promise<void> {
  if (copy) await files.discard(copy.handle).catch(() => undefined);
}
