import { type DiskState, HearthrollError, MIN_FREE_BYTES } from '@hearthroll/contracts';
import { sortBy } from 'es-toolkit';
import type { Log } from '../log';
import { type Folder, systemCode } from './folder';
import { type Disk, markAhead } from './labels';
import { paths } from './paths';

const FULL_CODES = new Set(['ENOSPC', 'EDQUOT']);
/** The process ran short; the disk is not to blame. */
const PROCESS_CODES = new Set(['EMFILE', 'ENFILE', 'ENOMEM']);
const BEST_FIRST: DiskState[] = ['ok', 'degraded', 'failed'];

const deviceFull = () => new HearthrollError('DEVICE_FULL', 'The home device has no room left.');

/** Two disks written as one. */
export class Mirror {
  readonly #disks: Disk[];
  readonly #log: Log;

  constructor(disks: Disk[], log: Log) {
    this.#disks = disks;
    this.#log = log;
  }

  async states(): Promise<DiskState[]> {
    await this.#onWorking(({ folder }) => folder.assertHas(paths.label));
    return this.#disks.map((disk) => disk.state);
  }

  /**
   * Resolves once the step is done on every working disk, one of them sound. A disk on which
   * the step fails is failed from then on.
   */
  async each(step: (folder: Folder) => Promise<unknown>): Promise<void> {
    await this.#onWorking(async ({ folder }) => {
      // An unmounted disk leaves an empty folder on the boot medium, which must stay empty.
      await folder.assertHas(paths.label);
      await step(folder);
    });
    if (this.#disks.some((disk) => disk.state === 'failed')) await this.#onWorking(markAhead);
    if (!this.#disks.some((disk) => disk.state === 'ok')) {
      throw new HearthrollError('NO_SOUND_DISK', 'Neither disk of the home device is sound.');
    }
  }

  async assertRoomFor(bytes: number): Promise<void> {
    const free: number[] = [];
    await this.each(async (folder) => free.push(await folder.freeBytes()));
    if (Math.min(...free) - bytes < MIN_FREE_BYTES) throw deviceFull();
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
      .filter((disk) => disk.label)
      .map(async (disk) => (await disk.folder.list(path).catch(() => undefined)) ?? []);
    return [...new Set((await Promise.all(lists)).flat())].sort();
  }

  async #onWorking(step: (disk: Disk) => Promise<void>): Promise<void> {
    let refusal: Error | undefined;
    const working = this.#disks.filter((disk) => disk.state !== 'failed');
    const attempts = working.map((disk) =>
      step(disk).catch((error: Error) => {
        const code = 'syscall' in error ? systemCode(error) : undefined;
        if (code === undefined || PROCESS_CODES.has(code)) refusal = error;
        else if (FULL_CODES.has(code)) refusal = deviceFull();
        else this.#fail(disk, error);
      }),
    );
    await Promise.all(attempts);
    if (refusal) throw refusal;
  }

  #fail(disk: Disk, error: unknown): void {
    if (disk.state !== 'failed')
      this.#log.fault('A disk failed', error, { disk: disk.folder.root });
    disk.state = 'failed';
  }
}
