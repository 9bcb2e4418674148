import type { Phone } from './support';

/** The keys in the preview's storage, keychain or file cache. */
export const keysIn = ({ page }: Phone, store: 'storage' | 'keychain' | 'file-cache') =>
  page.evaluate(async (store) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const { name } = (await indexedDB.databases()).find((each) => each.name.startsWith(store));
    const database = await resultOf(indexedDB.open(name));
    return resultOf(database.transaction(store).objectStore(store).getAllKeys());
  }, store);
