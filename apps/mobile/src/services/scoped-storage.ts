import type { KeyValueStore } from '@hearthroll/client';
import { mapKeys } from 'es-toolkit';

export interface ScopedStorage extends KeyValueStore {
  /** From then on it saves nothing. */
  close(): void;
}

/** The part of a store whose keys start with `prefix`, as a store of its own. */
export function scopedStorage(storage: KeyValueStore, prefix: string): ScopedStorage {
  const outer = (key: string) => prefix + key;
  const inner = (key: string) => key.slice(prefix.length);
  let isClosed = false;
  return {
    getMany: async (keys) =>
      mapKeys(await storage.getMany(keys.map(outer)), (_, key) => inner(key)),
    async setMany(entries) {
      if (!isClosed) await storage.setMany(mapKeys(entries, (_, key) => outer(key)));
    },
    removeMany: (keys) => storage.removeMany(keys.map(outer)),
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(inner),
    close() {
      isClosed = true;
    },
  };
}
