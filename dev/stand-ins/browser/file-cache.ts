import { errorOfReply } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import type { FileCache } from '@hearthroll/mobile/src/platform/types';
import * as idb from 'idb-keyval';
import { exchange, headersOf } from './exchange';
import { failingAs } from './phone-state';
import { openStore } from './storage';

interface Entry {
  path: string;
  file: File;
}

const entries = openStore('file-cache');
/** The files that this page has made a URI for, by path. */
const located = new Map<string, { uri: string; file: File }>();

const asFolder = (path: string) => path && path.replace(/\/?$/, '/');
const everythingIn = (folder: string) => IDBKeyRange.bound(folder, `${folder}\uffff`);

export function cachedFileAt(uri: string): File {
  const found = [...located.values()].find((entry) => entry.uri === uri);
  if (!found) throw new HearthrollError('FILE_MISSING', 'That file is not in the cache.');
  return found.file;
}

export async function keepInCache(bytes: Blob, path: string, signal?: AbortSignal) {
  const file = new File([bytes], path.slice(path.lastIndexOf('/') + 1), { type: bytes.type });
  await failingAs('PHONE_FULL', signal, () => idb.set(path, { path, file }, entries));
  located.delete(path);
  return file.size;
}

export const cache: FileCache = {
  async download(from, path, signal, onProgress) {
    const reply = await failingAs('DEVICE_UNREACHABLE', signal, () =>
      exchange({
        ...from,
        method: 'GET',
        signal,
        watch(request) {
          request.responseType = 'blob';
          request.onprogress = ({ loaded }) => onProgress?.(loaded);
        },
      }),
    );
    const bytes = reply.response as Blob;
    if (reply.status !== 200) {
      throw errorOfReply({
        status: reply.status,
        headers: headersOf(reply),
        body: await bytes.text(),
      });
    }
    return keepInCache(bytes, path, signal);
  },

  async locate(path) {
    const entry = await idb.get<Entry>(path, entries);
    if (!entry) return null;
    const found = located.get(path) ?? { file: entry.file, uri: URL.createObjectURL(entry.file) };
    located.set(path, found);
    return found.uri;
  },

  async list(path) {
    const folder = asFolder(path);
    const below = await entries('readonly', (store) =>
      idb.promisifyRequest(store.getAll(everythingIn(folder)) as IDBRequest<Entry[]>),
    );
    return below
      .filter((entry) => entry.path === folder + entry.file.name)
      .map(({ file }) => ({ name: file.name, byteSize: file.size, modifiedMs: file.lastModified }));
  },

  async remove(path) {
    const folder = asFolder(path);
    await entries('readwrite', (store) => {
      store.delete(path);
      store.delete(everythingIn(folder));
      return idb.promisifyRequest(store.transaction);
    });
    for (const [locatedPath, { uri }] of located) {
      if (locatedPath !== path && !locatedPath.startsWith(folder)) continue;
      URL.revokeObjectURL(uri);
      located.delete(locatedPath);
    }
  },
};
