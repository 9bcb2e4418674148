import { type DiskState, MIN_FREE_BYTES } from '@hearthroll/contracts';
import { compact, sortBy } from 'es-toolkit';
import type { Log } from '../log';
import {
  checksumOf,
  hasNote,
  NOTE_ENDING,
  noteOf,
  readNote,
  withNote,
  writeNote,
} from './checksums';
import type { Folder } from './folder';
import type { Disk } from './labels';
import { deviceFull, type Member, noSoundDisk, Pair } from './pair';
import type { Touched } from './turns';

const BEST_FIRST: DiskState[] = ['ok', 'degraded', 'failed'];
/** Past this many, all files are checked instead. */
const MAX_DOUBTS = 10_000;

/** What the device's own work leaves free, so that deletions can still be journalled. */
export const JOURNAL_RESERVE_BYTES = 100 * 1024 * 1024;

export const soundestFirst = (disks: readonly Member[]) =>
  sortBy(disks, [(disk) => BEST_FIRST.indexOf(disk.state)]);

/** Two disks written as one. */
export class Mirror {
  readonly pair: Pair;
  /** The disks that have every write, but whose errors or own reports say not to rely on them. */
  readonly wornDiskIds = new Set<string | undefined>();
  /** What has been doubted and not yet looked at. */
  readonly doubts = { paths: new Set<string>(), isAll: false };
  readonly #doubtListeners: (() => void)[] = [];

  constructor(disks: Disk[], bootMedium: Folder, log: Log) {
    this.pair = new Pair(disks, bootMedium, log);
  }

  stateOf({ state, diskId }: Member): DiskState {
    return state === 'ok' && this.wornDiskIds.has(diskId) ? 'degraded' : state;
  }

  async states(): Promise<DiskState[]> {
    await this.pair.checkLabels();
    const states = this.pair.disks.map((disk) => this.stateOf(disk));
    await this.pair.noted();
    return states;
  }

  /**
   * Resolves once the write is done on every working disk, one of them sound. A disk on which it
   * fails is failed from then on. Every repair waits for it, so the methods below come first.
   */
  each(write: (folder: Folder) => Promise<unknown>): Promise<void> {
    return this.#change(undefined, (disk) => write(disk.folder));
  }

  /** Rejects unless each working disk would still have `reserveBytes` free. */
  async assertRoomFor(bytes: number, reserveBytes = MIN_FREE_BYTES): Promise<void> {
    const { pair } = this;
    const measure = async (disk: Member) => {
      const free = await pair.attempt(disk, () => disk.folder.freeBytes()).catch(() => Infinity);
      return free - bytes < reserveBytes && disk;
    };
    const full = compact(await Promise.all(pair.working.map(measure)));
    // What was measured may be the boot medium, where the disk was mounted.
    if (full.length > 0) await pair.checkLabels();
    pair.assertSound();
    if (full.some((disk) => disk.state !== 'failed')) throw deviceFull();
  }

  /** A phone may forget what it has sent, so a worn disk alone is not given any more. */
  async assertTakesUpload(bytes: number): Promise<void> {
    await this.assertRoomFor(bytes);
    if (!this.pair.disks.some((disk) => this.stateOf(disk) === 'ok')) throw noSoundDisk();
  }

  write(...[path, bytes, options]: Parameters<Folder['write']>): Promise<void> {
    return this.#change([path], async ({ folder }) => {
      await folder.write(path, bytes, options);
      if (hasNote(path)) await writeNote(folder, path, checksumOf([bytes]));
    });
  }

  move(from: string, to: string): Promise<void> {
    return this.#change([from, to], async ({ folder, backlog }) => {
      if (backlog && !backlog.inStep.delete(from)) {
        backlog.miss([to]);
        return folder.remove(withNote(from));
      }
      await folder.move(from, to);
      backlog?.inStep.add(to);
      const checksum = hasNote(from) && hasNote(to) ? await readNote(folder, from) : undefined;
      await folder.remove([from, to].filter(hasNote).map(noteOf));
      if (checksum !== undefined) await writeNote(folder, to, checksum);
    });
  }

  remove(...[targets, options]: Parameters<Folder['remove']>): Promise<void> {
    return this.#change(targets, ({ folder }) => folder.remove(targets.flatMap(withNote), options));
  }

  /** The disks to read from, the soundest first. Every read is authenticated, so any may be tried. */
  readable(): Folder[] {
    return soundestFirst(this.pair.disks).map((disk) => disk.folder);
  }

  /** Each copy of a small file, the soundest disk's first. To go past that one is to doubt it. */
  async *copies(path: string): AsyncGenerator<Buffer> {
    for (const [index, folder] of this.readable().entries()) {
      const bytes = await folder.read(path).catch(() => undefined);
      if (bytes && index > 0) this.doubt(path);
      if (bytes) yield bytes;
    }
  }

  /** The copies of a file that gets replaced, leaving out those that may be outdated. */
  async currentCopies(path: string): Promise<Buffer[]> {
    const reads = this.#current().map((folder) => folder.read(path).catch(() => undefined));
    const found = await Promise.all(reads);
    const copies = compact(found);
    if (copies.some((copy) => found.some((other) => !other?.equals(copy)))) this.doubt(path);
    return copies;
  }

  /** Those of the current copies that no checksum speaks against. */
  async soundCopies(path: string): Promise<Buffer[]> {
    const copies = await this.currentCopies(path);
    const notes = await Promise.all(this.#current().map((folder) => readNote(folder, path)));
    if (notes.every((note) => note === undefined)) return copies;
    return copies.filter((copy) => notes.includes(checksumOf([copy])));
  }

  /** The names that either disk has in a folder, sorted. */
  async list(path: string): Promise<string[]> {
    const lists = this.pair.disks
      .filter((disk) => disk.diskId)
      .map(async (disk) => (await disk.folder.list(path).catch(() => undefined)) ?? []);
    const names = new Set((await Promise.all(lists)).flat());
    return [...names].filter((name) => !NOTE_ENDING.test(name)).sort();
  }

  /** Has a file's copies compared and mended in the background; with no path, every file's. */
  doubt(path?: string): void {
    if (path === undefined || this.doubts.paths.size >= MAX_DOUBTS) this.doubts.isAll = true;
    else this.doubts.paths.add(path);
    for (const listener of this.#doubtListeners) listener();
  }

  onDoubt(listener: () => void): void {
    this.#doubtListeners.push(listener);
  }

  /** The sound disks or, with none, those that had every write when they failed. */
  #current(): Folder[] {
    const { disks, sound } = this.pair;
    const isCurrent = (disk: Member) =>
      sound ? disk.state === 'ok' : disk.diskId && !disk.backlog;
    return disks.filter(isCurrent).map((disk) => disk.folder);
  }

  #change(touched: Touched, step: (disk: Member) => Promise<unknown>): Promise<void> {
    return this.pair.turns.write(touched, async () => {
      // Only a write at the top could succeed in the empty folder that an unmounted disk leaves.
      if (!touched?.every((path) => path.includes('/'))) await this.pair.checkLabels();
      await this.pair.write(touched, step);
    });
  }
}
