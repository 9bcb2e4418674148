import type { KeyValueStore } from '@hearthroll/client';

export const storageOver = (saved: Map<string, string>): KeyValueStore => ({
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, saved.get(key) ?? null])),
  setMany: async (entries) => Object.entries(entries).forEach((entry) => saved.set(...entry)),
  removeMany: async (keys) => keys.forEach((key) => saved.delete(key)),
  getAllKeys: async () => [...saved.keys()],
});
