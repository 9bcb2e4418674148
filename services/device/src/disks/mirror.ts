import { type DiskState, HearthrollError, MIN_FREE_BYTES } from '@hearthroll/contracts';
import { asyncNoop, sortBy } from 'es-toolkit';
import type { Log } from '../log';
import { type Folder, systemCode } from './folder';
import { type Disk, recordSoleDisk } from './labels';
import { paths } from './paths';

const FULL_CODES = new Set(['ENOSPC', 'EDQUOT']);
/** The process ran short, or one file is missing: the disk is not to blame. */
const BLAMELESS_CODES = new Set(['EMFILE', 'ENFILE', 'ENOMEM', 'ENOENT']);
const BEST_FIRST: DiskState[] = ['ok', 'degraded', 'failed'];

/** What the device's own work leaves free, so that deletions can still be journalled. */
export const JOURNAL_RESERVE_BYTES = 100 * 1024 * 1024;

const deviceFull = () => new HearthrollError('DEVICE_FULL', 'The home device has no room left.');

/** Two disks written as one. */
export class Mirror {
  readonly #disks: Disk[];
  readonly #bootMedium: Folder;
  readonly #log: Log;
  #isSoleDiskRecorded = false;

  constructor(disks: Disk[], bootMedium: Folder, log: Log) {
    this.#disks = disks;
    this.#bootMedium = bootMedium;
    this.#log = log;
  }

  async states(): Promise<DiskState[]> {
    await this.#onWorking(asyncNoop);
    return this.#disks.map((disk) => disk.state);
  }

  /**
   * Resolves once the write is done on every working disk, one of them sound. A disk on which
   * it fails is failed from then on.
   */
  async each(write: (folder: Folder) => Promise<unknown>): Promise<void> {
    this.#soundDiskId();
    await this.#onWorking(write);
    const diskId = this.#soundDiskId();
    if (!this.#isSoleDiskRecorded && this.#disks.some((disk) => disk.state === 'failed')) {
      await recordSoleDisk(this.#bootMedium, diskId);
      this.#isSoleDiskRecorded = true;
    }
  }

  /** Rejects unless each working disk would still have `reserveBytes` free. */
  async assertRoomFor(bytes: number, reserveBytes = MIN_FREE_BYTES): Promise<void> {
    const free: number[] = [];
    await this.#onWorking(async (folder) => free.push(await folder.freeBytes()));
    this.#soundDiskId();
    if (Math.min(...free) - bytes < reserveBytes) throw deviceFull();
  }

  write(...args: Parameters<Folder['write']>): Promise<void> {
    return this.each((folder) => folder.write(...args));
  }

  move(from: string, to: string): Promise<void> {
    return this.each((folder) => folder.move(from, to));
  }

  remove(targets: string[]): Promise<void> {
    return this.each((folder) => folder.remove(targets));
  }

  /** The disks to read from, the soundest first. Every read is authenticated, so any may be tried. */
  readable(): Folder[] {
    return sortBy(this.#disks, [(disk) => BEST_FIRST.indexOf(disk.state)]).map((d) => d.folder);
  }

  /** Each copy of a small file, the soundest disk's first. */
  async *copies(path: string): AsyncGenerator<Buffer> {
    for (const folder of this.readable()) {
      const bytes = await folder.read(path).catch(() => undefined);
      if (bytes) yield bytes;
    }
  }

  /** The copies of a file that gets replaced, leaving out those that may be outdated. */
  async currentCopies(path: string): Promise<Buffer[]> {
    const best = BEST_FIRST.find((state) => this.#disks.some((disk) => disk.state === state));
    const reads = this.#disks
      .filter((disk) => disk.state === best)
      .map((disk) => disk.folder.read(path).catch(() => undefined));
    return (await Promise.all(reads)).filter((bytes) => bytes !== undefined);
  }

  /** The names that either disk has in a folder, sorted. */
  async list(path: string): Promise<string[]> {
    const lists = this.#disks
      .filter((disk) => disk.diskId)
      .map(async (disk) => (await disk.folder.list(path).catch(() => undefined)) ?? []);
    return [...new Set((await Promise.all(lists)).flat())].sort();
  }

  #soundDiskId(): string {
    const diskId = this.#disks.find((disk) => disk.state === 'ok')?.diskId;
    if (diskId) return diskId;
    throw new HearthrollError('NO_SOUND_DISK', 'Neither disk of the home device is sound.');
  }

  async #onWorking(step: (folder: Folder) => Promise<unknown>): Promise<void> {
    const working = this.#disks.filter((disk) => disk.state !== 'failed');
    const attempts = working.map((disk) => this.#attempt(disk, step));
    // Nothing may still be writing when the caller hears of a failure.
    await Promise.allSettled(attempts);
    await Promise.all(attempts);
  }

  async #attempt(disk: Disk, step: (folder: Folder) => Promise<unknown>): Promise<void> {
    try {
      // An unmounted disk leaves an empty folder on the boot medium, which must stay empty.
      await disk.folder.assertHas(paths.label);
    } catch (error) {
      return this.#fail(disk, error);
    }
    await step(disk.folder).catch((error: Error) => {
      const code = 'syscall' in error ? systemCode(error) : undefined;
      if (code === undefined || BLAMELESS_CODES.has(code)) throw error;
      if (FULL_CODES.has(code)) throw deviceFull();
      this.#fail(disk, error);
    });
  }

  #fail(disk: Disk, error: unknown): void {
    if (disk.state !== 'failed')
      this.#log.fault('A disk failed', error, { disk: disk.folder.root });
    disk.state = 'failed';
  }
}
