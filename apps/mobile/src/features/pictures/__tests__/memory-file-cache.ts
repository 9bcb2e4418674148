import { HearthrollError } from '@hearthroll/contracts';

/** A cache folder in memory, whose downloads can be held, failed and cancelled. */
export function createMemoryFileCache() {
  const files = new Map();
  const held = [];
  let clock = 0;

  const cache = {
    files,
    /** Every URL that a download was started for. */
    requested: [],
    holding: false,
    byteSize: 1000,
    refuses: (url) => !url,
    /** Lets the oldest held download finish. */
    releaseOne: () => held.shift()(),

    async download({ url }, path, signal, onProgress) {
      const cancelled = new HearthrollError('CANCELLED', 'Cancelled');
      if (signal?.aborted) throw cancelled;
      cache.requested.push(url);
      if (cache.refuses(url)) throw new HearthrollError('DEVICE_UNREACHABLE', 'No answer');
      onProgress?.(cache.byteSize / 2);
      if (cache.holding) {
        await new Promise((resolve, reject) => {
          held.push(resolve);
          signal?.addEventListener('abort', () => reject(cancelled));
        });
      }
      files.set(path, { url, byteSize: cache.byteSize, modifiedMs: ++clock });
      return cache.byteSize;
    },
    locate: async (path) => (files.has(path) ? `file:///${path}` : null),
    list: async (folder) =>
      [...files]
        .filter(([path]) => path.startsWith(`${folder}/`))
        .map(([path, file]) => ({ ...file, name: path.slice(folder.length + 1) })),
    async remove(target) {
      for (const path of files.keys()) {
        if (path === target || path.startsWith(`${target}/`)) files.delete(path);
      }
    },
  };
  return cache;
}
