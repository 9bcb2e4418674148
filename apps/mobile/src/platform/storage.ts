import type { KeyValueStore } from '@hearthroll/client';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';
import { callNative } from './faults';

/** Before Android 12, SQLite takes 999 arguments in one statement. */
const MAX_KEYS_AT_ONCE = 500;

const database = createAsyncStorage('hearthroll');

/** What the adapters note about this installation. A sign-out leaves it; an uninstall does not. */
export const installNotes = createAsyncStorage('install');

export const storage: KeyValueStore = {
  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const some of chunk(keys, MAX_KEYS_AT_ONCE)) {
      const found = await callNative('INTERNAL', () => database.getMany(some));
      for (const key of some) values[key] = found[key] ?? null;
    }
    return values;
  },

  setMany: (entries) => callNative('INTERNAL', () => database.setMany(entries)),

  async removeMany(keys) {
    for (const some of chunk(keys, MAX_KEYS_AT_ONCE)) {
      await callNative('INTERNAL', () => database.removeMany(some));
    }
  },

  getAllKeys: () => callNative('INTERNAL', () => database.getAllKeys()),
};
