import { HearthrollError } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Log } from '../log';
import { Backlog } from './backlog';
import { allEnded, type Folder, systemCode } from './folder';
import {
  type Disk,
  readCompleteDisks,
  readLabel,
  recordEqualDisks,
  recordSoleDisk,
} from './labels';
import { paths } from './paths';
import { type Touched, Turns } from './turns';

const FULL_CODES = new Set(['ENOSPC', 'EDQUOT']);
/** The process ran short, which says nothing about a disk. */
const SHORTAGE_CODES = new Set(['EMFILE', 'ENFILE', 'ENOMEM']);

export const deviceFull = () =>
  new HearthrollError('DEVICE_FULL', 'The home device has no room left.');
export const noSoundDisk = () =>
  new HearthrollError('NO_SOUND_DISK', 'Neither disk of the home device is sound.');

/** A disk for as long as it stays. `degraded` means here that it is behind, and nothing else. */
export interface Member extends Disk {
  /** Only while it lacks writes that the other has. */
  backlog?: Backlog;
  /** It failed a write, rather than go missing. */
  refusesWrites?: boolean;
}

/** Which of the two disks work, and which has every write. */
export class Pair {
  readonly turns = new Turns();
  readonly #disks: Member[];
  readonly #bootMedium: Folder;
  readonly #log: Log;
  readonly #changeListeners: (() => void)[] = [];
  readonly #errorListeners: ((disk: Member) => void)[] = [];
  readonly #oneNoteAtATime = pLimit(1);
  #soleDiskRecorded: Promise<void> | undefined;

  constructor(disks: Disk[], bootMedium: Folder, log: Log) {
    this.#disks = disks.map((disk) => this.#enlist(disk));
    this.#bootMedium = bootMedium;
    this.#log = log;
  }

  get disks(): readonly Member[] {
    return this.#disks;
  }

  get working(): Member[] {
    return this.#disks.filter((disk) => disk.state !== 'failed');
  }

  get sound(): Member | undefined {
    return this.#disks.find((disk) => disk.state === 'ok');
  }

  get allSound(): Member[] {
    return this.#disks.filter((disk) => disk.state === 'ok');
  }

  onChange(listener: () => void): void {
    this.#changeListeners.push(listener);
  }

  /** For each read or write that a disk fails while it is there. */
  onError(listener: (disk: Member) => void): void {
    this.#errorListeners.push(listener);
  }

  assertSound(): Member {
    if (this.sound) return this.sound;
    throw noSoundDisk();
  }

  /** Resolves once the step is done on every working disk, one of them sound. */
  async write(touched: Touched, step: (disk: Member) => Promise<unknown>): Promise<void> {
    await this.#recordAbsence();
    const { working } = this;
    const attempts = working.map((disk) =>
      this.attempt(disk, () => step(disk)).catch((error: unknown) => {
        if (disk.state === 'failed') return;
        if (!disk.backlog) throw error;
        disk.backlog.miss(touched);
      }),
    );
    await allEnded(attempts);
    await this.#recordAbsence();
    // A disk that was taken back meanwhile is sound, but was given no part in this.
    if (!working.some((disk) => disk.state === 'ok')) throw noSoundDisk();
  }

  /**
   * Gives a test of whether a file that is written by now may be added to unread: a disk that is
   * sound now has been so ever since. Otherwise the sound disk may be one with less of it.
   */
  witness(): () => boolean {
    const sound = this.allSound;
    return () => sound.some((disk) => disk.state === 'ok');
  }

  /** Runs a write on one disk, which is failed from then on if a rejection is its fault. */
  async attempt<T>(disk: Member, step: () => Promise<T>): Promise<T> {
    try {
      return await step();
    } catch (error) {
      if (await this.blame(disk, error)) {
        disk.refusesWrites = true;
        this.#fail(disk, error);
      }
      throw FULL_CODES.has(systemCode(error) ?? '') ? deviceFull() : error;
    }
  }

  /** Counts the error against the disk, if it is the disk's own and the disk is still there. */
  async blame(disk: Member, error: unknown): Promise<boolean> {
    const code = (error as NodeJS.ErrnoException | undefined)?.syscall && systemCode(error);
    if (!code || SHORTAGE_CODES.has(code)) return false;
    await this.#checkLabel(disk);
    if (disk.state === 'failed' || code === 'ENOENT' || FULL_CODES.has(code)) return false;
    for (const listener of this.#errorListeners) listener(disk);
    return true;
  }

  /** Fails each disk that is no longer in its folder. */
  async checkLabels(): Promise<void> {
    await Promise.all(this.working.map((disk) => this.#checkLabel(disk)));
  }

  /** Gives a disk no more writes. */
  retire(disk: Member): void {
    disk.state = 'failed';
    this.#announce();
  }

  /** Takes the disk that is now in a failed one's folder, be it the same or a new one. */
  async admit(failed: Member, diskId: string): Promise<void> {
    const complete = await this.#oneNoteAtATime(readCompleteDisks, this.#bootMedium);
    const isBehind = this.sound ?? failed.backlog ?? complete?.includes(diskId) === false;
    const disk = this.#enlist({
      folder: failed.folder,
      diskId,
      state: isBehind ? 'degraded' : 'ok',
    });
    this.#disks[this.#disks.indexOf(failed)] = disk;
    this.#announce();
  }

  /** Makes sure that any other disk is known to be behind, also after a restart. */
  async markSole(): Promise<void> {
    await this.#recordAbsence();
  }

  /** For a disk that has caught up, or that must serve as it is because the other is lost. */
  async promote(disk: Member): Promise<void> {
    if (disk.state !== 'degraded') return;
    disk.state = 'ok';
    disk.backlog = undefined;
    this.#soleDiskRecorded = undefined;
    const recorded =
      this.#recordAbsence() ??
      this.#oneNoteAtATime(recordEqualDisks, this.#bootMedium, [...this.#disks]);
    await recorded.finally(() => this.#announce());
  }

  /** Resolves once a restart would find each disk as sound as it is now. */
  noted(): Promise<void> {
    return this.#oneNoteAtATime(noop);
  }

  #enlist(disk: Disk): Member {
    disk.folder.insistOn(paths.label);
    if (disk.state !== 'degraded') return { ...disk };
    const backlog = new Backlog();
    for (const touched of this.turns.underWay()) backlog.miss(touched);
    return { ...disk, backlog };
  }

  /** Throws unless a disk is sound, and gives nothing to wait for while both are. */
  #recordAbsence(): Promise<void> | undefined {
    const { folder, diskId = '' } = this.assertSound();
    const other = this.#disks.find((disk) => disk.state !== 'ok');
    if (!other) return undefined;
    other.backlog ??= new Backlog();
    return (this.#soleDiskRecorded ??= this.#oneNoteAtATime(async () => {
      await recordSoleDisk(this.#bootMedium, diskId);
      if ((await readLabel(folder))?.diskId !== diskId) return;
      await recordSoleDisk(folder, diskId).catch((error) =>
        this.#log.fault('A disk could not note that it is ahead', error),
      );
    }).catch((error: unknown) => {
      this.#soleDiskRecorded = undefined;
      throw error;
    }));
  }

  async #checkLabel(disk: Member): Promise<void> {
    if ((await readLabel(disk.folder))?.diskId === disk.diskId) return;
    this.#fail(disk, new HearthrollError('DISK_MISSING', 'Its label cannot be read.'));
  }

  #fail(disk: Member, error: unknown): void {
    if (disk.state === 'failed') return;
    this.#log.fault('A disk failed', error, { disk: disk.folder.root });
    this.retire(disk);
  }

  #announce(): void {
    for (const listener of this.#changeListeners) listener();
  }
}
