import { randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { chunk, noop, uniq } from 'es-toolkit';
import { type FileSystem, nodeFileSystem } from './file-system';

const OWNER_ONLY_FILE = 0o600;
const OWNER_ONLY_FOLDER = 0o700;
/** On two disks, this leaves a few of Node's threads to everyone else's reads. */
const REMOVALS_AT_ONCE = 6;

export const DRAFT_ENDING = /\.[\da-f-]{36}\.tmp$/;
export const draftOf = (path: string) => `${path}.${randomUUID()}.tmp`;

/** A disk that fills up first writes less than it was given; only the next write says why. */
export async function writeAll(file: FileHandle, bytes: Uint8Array, at: number): Promise<void> {
  for (let done = 0; done < bytes.length;) {
    done += (await file.writev([bytes.subarray(done)], at + done)).bytesWritten;
  }
}

/** Like `Promise.all`, but nothing is still writing when the caller hears of a failure. */
export async function allEnded(writes: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

async function inGroups(size: number, paths: string[], step: (path: string) => Promise<unknown>) {
  for (const few of chunk(paths, size)) await allEnded(few.map(step));
}

export function systemCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException | undefined)?.code;
}

function ifMissing<T, Else>(work: Promise<T>, otherwise: () => Else | Promise<Else>) {
  return work.catch((error: unknown) => {
    if (systemCode(error) !== 'ENOENT') throw error;
    return otherwise();
  });
}

export const unlessMissing = <T>(work: Promise<T>) => ifMissing(work, () => undefined);

/** One disk, or the boot medium: file operations that have reached it by the time they resolve. */
export class Folder {
  readonly root: string;
  readonly #fs: FileSystem;
  #marker: string | undefined;
  /** Settles once every folder that has been made has its own name flushed. */
  #foldersMade = Promise.resolve();
  /** Those whose own names this process has flushed. One that was killed may have made the rest. */
  readonly #lastingFolders = new Set<string>();

  constructor(root: string, fileSystem = nodeFileSystem) {
    this.root = resolve(root);
    this.#fs = fileSystem;
  }

  /**
   * An unmounted disk leaves an empty folder on the boot medium. Without this file, no folder is
   * made there and no file is taken to be removed. Other writes fail there by themselves.
   */
  insistOn(marker: string): void {
    this.#marker = marker;
  }

  async assertHas(path: string): Promise<void> {
    await this.#fs.stat(this.#at(path));
  }

  async space(): Promise<{ usedBytes: number; freeBytes: number }> {
    const { bsize, blocks, bfree, bavail } = await this.#fs.statfs(this.root);
    return { usedBytes: (blocks - bfree) * bsize, freeBytes: bavail * bsize };
  }

  async freeBytes(): Promise<number> {
    return (await this.space()).freeBytes;
  }

  async sizeOf(path: string): Promise<number | undefined> {
    return (await unlessMissing(this.#fs.stat(this.#at(path))))?.size;
  }

  async writtenAtMs(path: string): Promise<number> {
    return (await this.#fs.stat(this.#at(path))).mtimeMs;
  }

  read(path: string): Promise<Buffer | undefined> {
    return unlessMissing(this.#fs.readFile(this.#at(path)));
  }

  entries(path: string) {
    return unlessMissing(this.#fs.readdir(this.#at(path), { withFileTypes: true }));
  }

  async list(path: string): Promise<string[] | undefined> {
    return (await this.entries(path))?.map((entry) => entry.name);
  }

  open(path: string, mode: 'r' | 'w' | 'r+' | number): Promise<FileHandle> {
    const open = () => this.#fs.open(this.#at(path), mode, OWNER_ONLY_FILE);
    return mode === 'w' ? this.#inItsFolder(path, open) : open();
  }

  /** Makes a new file's name last, as flushing the file does for its bytes. */
  async flushName(path: string): Promise<void> {
    let folder = dirname(this.#at(path));
    await this.#flushFolder(folder);
    await this.#foldersMade;
    for (; folder.length > this.root.length; folder = dirname(folder)) {
      if (!this.#lastingFolders.has(folder)) await this.#flushFolderName(folder);
    }
  }

  /** Replaces the file in one step. Without `flush`, a power cut may leave it cut short. */
  async write(path: string, bytes: Uint8Array | string, { flush = true } = {}): Promise<void> {
    const draft = this.#at(draftOf(path));
    const options = { mode: OWNER_ONLY_FILE, flush };
    try {
      await this.#inItsFolder(path, () => this.#fs.writeFile(draft, bytes, options));
      await this.#fs.rename(draft, this.#at(path));
    } catch (error) {
      await this.#fs.unlink(draft).catch(noop);
      throw error;
    }
    if (flush) await this.flushName(path);
  }

  /** Without `flush`, a power cut may undo it. */
  async move(from: string, to: string, { flush = true } = {}): Promise<void> {
    await this.#inItsFolder(to, () => this.#fs.rename(this.#at(from), this.#at(to)));
    if (flush) await this.flushName(to);
  }

  /** In their order, unless told otherwise, so that a crash leaves none without those after it. */
  async remove(paths: string[], { inAnyOrder = false } = {}): Promise<void> {
    const atOnce = inAnyOrder ? REMOVALS_AT_ONCE : 1;
    const targets = paths.map((path) => this.#at(path));
    await inGroups(atOnce, targets, (target) => unlessMissing(this.#fs.unlink(target)));
    await inGroups(atOnce, uniq(targets.map(dirname)), (folder) =>
      ifMissing(this.#flushFolder(folder), () => this.#assertMounted()),
    );
  }

  /** One branch at a time, so that a large library does not hold up everyone else's reads. */
  async removeTree(path: string): Promise<void> {
    for (const branch of [...((await this.list(path).catch(() => [])) ?? []), '']) {
      await this.#fs.rm(join(this.#at(path), branch), { recursive: true, force: true });
    }
    await this.flushName(path);
  }

  removeIfEmpty(path: string): Promise<void> {
    return this.#fs.rmdir(this.#at(path)).catch(noop);
  }

  #at(path: string): string {
    return join(this.root, path);
  }

  async #assertMounted(): Promise<void> {
    if (this.#marker) await this.assertHas(this.#marker);
  }

  async #flushFolder(folder: string): Promise<void> {
    const handle = await this.#fs.open(folder, 'r');
    await handle.sync().finally(() => handle.close());
  }

  async #flushFolderName(folder: string): Promise<void> {
    await this.#flushFolder(dirname(folder));
    this.#lastingFolders.add(folder);
  }

  /** The folder is nearly always there, so it is made only once the step has missed it. */
  #inItsFolder<T>(path: string, step: () => Promise<T>): Promise<T> {
    return ifMissing(step(), () => {
      const made = this.#foldersMade.then(() => this.#makeFolder(dirname(this.#at(path))));
      this.#foldersMade = made.catch(noop);
      return made.then(step);
    });
  }

  async #makeFolder(folder: string): Promise<void> {
    await this.#assertMounted();
    const highest = await this.#fs.mkdir(folder, { recursive: true, mode: OWNER_ONLY_FOLDER });
    for (; highest && folder.length >= highest.length; folder = dirname(folder)) {
      await this.#flushFolderName(folder);
    }
  }
}
