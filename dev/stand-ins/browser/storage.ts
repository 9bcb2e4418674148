import type { KeyValueStore, SecretStore } from '@hearthroll/client';
import * as idb from 'idb-keyval';
import type { StorageWrites } from '../../preview/protocol';
import { phoneState } from './phone-state';

/** An IndexedDB store that belongs to this install of the app. */
export function openStore(name: string): idb.UseStore {
  return idb.createStore(`${name}-${phoneState.getState().installId}`, name);
}

const values = openStore('storage');
const keychain = openStore('keychain');
let writes: StorageWrites = {};

/** The writes since the last call. */
export function takeStorageWrites(): StorageWrites {
  const taken = writes;
  writes = {};
  return taken;
}

export const storage: KeyValueStore = {
  async getMany(keys) {
    const found = await idb.getMany<string | undefined>(keys, values);
    return Object.fromEntries(keys.map((key, index) => [key, found[index] ?? null]));
  },
  setMany(entries) {
    for (const [key, value] of Object.entries(entries)) {
      const { count = 0, longestChars = 0 } = writes[key] ?? {};
      writes[key] = { count: count + 1, longestChars: Math.max(longestChars, value.length) };
    }
    return idb.setMany(Object.entries(entries), values);
  },
  removeMany: (keys) => idb.delMany(keys, values),
  getAllKeys: () => idb.keys<string>(values),
};

export const secrets: SecretStore = {
  getItem: async (name) => (await idb.get<string>(name, keychain)) ?? null,
  setItem: (name, value) => idb.set(name, value, keychain),
  removeItem: (name) => idb.del(name, keychain),
};
