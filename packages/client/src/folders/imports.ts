import { kindOfName } from '@hearthroll/contracts';
import { countBy, groupBy, noop, partition, sumBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import {
  createBackupEngine,
  type ActiveUpload,
  type BackupOptions,
  type UploadJob,
} from '../backup';
import type { Observable } from '../observable';
import type { FileAccess, LocalItem } from '../ports';

export interface PickedFile {
  /** Opens the file, after a restart too, until it is released. */
  ref: string;
  fileName: string;
  byteSize: number | null;
}

/**
 * Files outside the phone's photo library: in its storage, or on a card. They are read in place,
 * and the client's `files.sendRange` takes their handles too.
 */
export interface FilePicker extends Pick<FileAccess, 'prepare'> {
  /** Shows the system's picker. It gives none if the person closes that. */
  pick(): Promise<PickedFile[]>;
  release(refs: string[]): Promise<void>;
}

/** The files that were picked for one folder. It stays until it is dismissed. */
export interface FolderImport {
  folderId: string;
  count: number;
  sentCount: number;
  /** The device had their bytes already. */
  duplicateCount: number;
  /** Earlier versions that the folder no longer keeps. */
  prunedCount: number;
  remainingCount: number;
  fraction: number;
  faulted: UploadJob[];
}

export type CameraImports = ReturnType<typeof createCameraImports>;

interface ImportOptions extends Pick<BackupOptions, 'media' | 'storage' | 'timeZone'> {
  picker: FilePicker;
}

// One file can be on its way to two folders, so a job's id is its folder's id and then its ref.
const folderOf = (localId: string) => localId.slice(0, localId.indexOf(' '));
const refOf = (localId: string) => localId.slice(localId.indexOf(' ') + 1);

/** A Mac leaves a `._` file of its own beside each file on a card. */
const isMedia = ({ fileName }: PickedFile) =>
  kindOfName(fileName) !== undefined && !fileName.startsWith('._');

function summarise(folderId: string, jobs: UploadJob[], active: ActiveUpload[]): FolderImport {
  const bytesSent = (job: UploadJob) => {
    const upload = active.find((each) => each.job.localId === job.localId);
    return upload?.step === 'sending' ? upload.fraction * job.total : job.bytesSent;
  };
  const counts: Partial<Record<string, number>> = countBy(
    jobs,
    (job) => job.outcome ?? 'remaining',
  );
  return {
    folderId,
    count: jobs.length,
    sentCount: counts.sent ?? 0,
    duplicateCount: counts.duplicate ?? 0,
    prunedCount: counts.deleted ?? 0,
    remainingCount: counts.remaining ?? 0,
    fraction: sumBy(jobs, bytesSent) / (sumBy(jobs, (job) => job.total) || 1),
    faulted: jobs.filter((job) => job.fault),
  };
}

/** Sends picked files to camera folders, on a backup engine of its own. `storage` is its alone. */
export function createCameraImports({ picker, ...options }: ImportOptions) {
  const files: BackupOptions['files'] = {
    listParts: async (localId) => [
      {
        ref: refOf(localId),
        role: 'original',
        fileName: engine.jobs().get(localId)?.fileName ?? '',
      },
    ],
    prepare: (...args) => picker.prepare(...args),
    async discard() {},
  };
  const engine = createBackupEngine({ ...options, files, intent: 'import', folderOf });
  engine.setNetwork('none');

  const jobsByFolder = () => groupBy([...engine.jobs().values()], (job) => folderOf(job.localId));
  const state = createStore<FolderImport[]>(() => []);
  engine.status.subscribe(({ active }) => {
    const imports = Object.entries(jobsByFolder()).map(([id, jobs]) => summarise(id, jobs, active));
    state.setState(imports, true);
  });

  /** Android keeps only so many files open to an app, so each is given back as soon as it can be. */
  async function release(localIds: string[]): Promise<void> {
    const waiting = [...engine.jobs().values()].filter((job) => job.state !== 'done');
    const needed = new Set(waiting.map((job) => refOf(job.localId)));
    const refs = localIds.map(refOf).filter((ref) => !needed.has(ref));
    if (refs.length > 0) await picker.release(refs).catch(noop);
  }
  engine.onJobsChanged((localIds) => void release(localIds));

  const jobsOf = (folderId: string) => jobsByFolder()[folderId] ?? [];
  const dismiss = (folderId: string) => engine.remove(jobsOf(folderId).map((job) => job.localId));

  return {
    engine,
    state: state as Observable<FolderImport[]>,

    /** Resolves to those that it left out, as they are neither photos nor videos. */
    async add(folderId: string, picked: PickedFile[]): Promise<PickedFile[]> {
      const [media, others] = partition(picked, isMedia);
      const idOf = ({ ref }: PickedFile) => `${folderId} ${ref}`;
      // A picker tells no file time. This one is never sent as such, and keeps picks in their order.
      const modifiedMs = -Date.now();
      const items = media.map((file): LocalItem => ({
        localId: idOf(file),
        kind: kindOfName(file.fileName) === 'video' ? 'video' : 'photo',
        fileName: file.fileName,
        byteSize: file.byteSize,
        libraryTimeMs: null,
        modifiedMs,
        durationMs: null,
      }));
      const earlier = jobsOf(folderId);
      await engine.add(items);
      if (earlier.every((job) => job.state === 'done')) {
        const unchanged = earlier.filter((job) => engine.jobs().get(job.localId) === job);
        await engine.remove(unchanged.map((job) => job.localId));
      }
      await release(others.map(idOf));
      return others;
    },

    /** Stops a folder's import, or forgets one that has ended. What has arrived stays. */
    dismiss,

    /** For a sign-out. */
    async close(): Promise<void> {
      await engine.stop();
      await engine.remove([...engine.jobs().keys()]);
    },
  };
}
