import type { Resource } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import { clamp, noop, once, sortBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { FileCache } from '../../platform/types';

/** One folder of files, kept within a number of bytes by removing the least recently used. */
export interface Shelf {
  /** The file's URI, where that is known without asking the disk. */
  peek(name: string): string | null;
  /** The file's URI, or null if it is not there. This counts as a use. */
  find(name: string): Promise<string | null>;
  download(name: string, from: Resource, signal: AbortSignal): Promise<string>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
  /** For when the folder has been removed. */
  forgetAll(): void;
}

export function createShelf(cache: FileCache, folder: string, maxBytes: number): Shelf {
  const pathOf = (name: string) => `${folder}/${name}`;
  // A file that cannot be removed now is counted again at the next start.
  const removeFile = (name: string) => cache.remove(pathOf(name)).catch(noop);

  const files = new LRUCache<string, { uri: string | null; byteSize: number }>({
    maxSize: maxBytes,
    sizeCalculation: ({ byteSize }) => clamp(byteSize, 1, maxBytes),
    dispose: (_file, name, reason) => {
      if (reason === 'evict') void removeFile(name);
    },
  });

  /** Counts what earlier runs left, as older than anything that this run has used. */
  async function countLeftovers() {
    const listed = sortBy(await cache.list(folder), ['modifiedMs']);
    const sizes = new Map(listed.map(({ name, byteSize }) => [name, byteSize]));
    const used = new Map([...files.entries()].reverse());
    files.clear();
    for (const [name, byteSize] of sizes) {
      if (!used.has(name)) files.set(name, { uri: null, byteSize });
    }
    for (const [name, { uri, byteSize }] of used) {
      files.set(name, { uri, byteSize: sizes.get(name) ?? byteSize });
    }
  }
  // Listing thousands of files is slow, so it follows the first look-ups and holds none of them up.
  const startCounting = once(() => void countLeftovers().catch(noop));

  return {
    peek: (name) => files.peek(name)?.uri ?? null,

    async find(name) {
      const known = files.get(name)?.uri;
      if (known) return known;
      const uri = await cache.locate(pathOf(name));
      if (uri) files.set(name, { uri, byteSize: files.peek(name)?.byteSize ?? 0 });
      startCounting();
      return uri;
    },

    async download(name, from, signal) {
      const byteSize = await cache.download(from, pathOf(name), signal);
      const uri = await cache.locate(pathOf(name));
      if (!uri) throw new HearthrollError('FILE_MISSING', 'The system emptied the cache.');
      files.set(name, { uri, byteSize });
      return uri;
    },

    names: async () => (await cache.list(folder)).map(({ name }) => name),

    async remove(name) {
      files.delete(name);
      await removeFile(name);
    },

    forgetAll: () => files.clear(),
  };
}
