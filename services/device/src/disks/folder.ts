import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import pLimit from 'p-limit';

const OWNER_ONLY_FILE = 0o600;
const OWNER_ONLY_FOLDER = 0o700;

export function systemCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException | undefined)?.code;
}

async function unlessMissing<T>(work: Promise<T>): Promise<T | undefined> {
  try {
    return await work;
  } catch (error) {
    if (systemCode(error) !== 'ENOENT') throw error;
  }
}

async function flushFolder(path: string): Promise<void> {
  const handle = await fs.open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** One disk, or the boot medium: file operations that have reached it by the time they resolve. */
export class Folder {
  readonly root: string;
  readonly #oneAtATime = pLimit(1);

  constructor(root: string) {
    this.root = resolve(root);
  }

  async assertHas(path: string): Promise<void> {
    await fs.access(join(this.root, path));
  }

  async freeBytes(): Promise<number> {
    const { bavail, bsize } = await fs.statfs(this.root);
    return bavail * bsize;
  }

  read(path: string): Promise<Buffer | undefined> {
    return unlessMissing(fs.readFile(join(this.root, path)));
  }

  list(path: string): Promise<string[] | undefined> {
    return unlessMissing(fs.readdir(join(this.root, path)));
  }

  async open(path: string, mode: 'r' | 'w' | 'r+'): Promise<fs.FileHandle> {
    if (mode === 'w') await this.#makeFolderFor(path);
    return fs.open(join(this.root, path), mode, OWNER_ONLY_FILE);
  }

  /** Makes a new file's name last, as flushing the file does for its bytes. */
  flushName(path: string): Promise<void> {
    return flushFolder(dirname(join(this.root, path)));
  }

  /** Replaces the file in one step. Without `flush`, a power cut may leave it cut short. */
  async write(path: string, bytes: Uint8Array | string, { flush = true } = {}): Promise<void> {
    await this.#makeFolderFor(path);
    const draft = join(this.root, `${path}.${randomUUID()}.tmp`);
    try {
      await fs.writeFile(draft, bytes, { mode: OWNER_ONLY_FILE, flush });
      await fs.rename(draft, join(this.root, path));
    } catch (error) {
      await fs.rm(draft, { force: true });
      throw error;
    }
    if (flush) await this.flushName(path);
  }

  async move(from: string, to: string): Promise<void> {
    await this.#makeFolderFor(to);
    await fs.rename(join(this.root, from), join(this.root, to));
    await this.flushName(to);
  }

  async remove(paths: string[]): Promise<void> {
    const targets = paths.map((path) => join(this.root, path));
    for (const target of targets) await unlessMissing(fs.unlink(target));
    for (const folder of new Set(targets.map(dirname))) await unlessMissing(flushFolder(folder));
  }

  /** In turn, so that nobody finds a folder made whose own name is not yet flushed. */
  #makeFolderFor(path: string): Promise<void> {
    return this.#oneAtATime(async () => {
      let folder = dirname(join(this.root, path));
      const highest = await fs.mkdir(folder, { recursive: true, mode: OWNER_ONLY_FOLDER });
      for (; highest && folder.length >= highest.length; folder = dirname(folder)) {
        await flushFolder(dirname(folder));
      }
    });
  }
}
