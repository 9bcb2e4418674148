import type { FilePicker } from '@hearthroll/client';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import * as idb from 'idb-keyval';
import { failingAs } from './phone-state';
import { openStore } from './storage';

export const PICKED_PREFIX = 'picked:';
const HASH_BLOCK_BYTES = 4 * 1024 * 1024;

/** Stands in for the system's long-term access: a picked file outlasts a reload. */
const granted = openStore('picked-files');

export async function pickedFile(ref: string): Promise<File> {
  const file = await idb.get<File>(ref, granted);
  if (!file) throw new Error('The file is no longer open to the app.');
  return file;
}

function chooseFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export const picker: FilePicker = {
  async pick() {
    const entries = (await chooseFiles()).map((file): [string, File] => [
      PICKED_PREFIX + crypto.randomUUID(),
      file,
    ]);
    await idb.setMany(entries, granted);
    return entries.map(([ref, file]) => ({ ref, fileName: file.name, byteSize: file.size }));
  },

  prepare: (ref, options) =>
    failingAs('FILE_MISSING', options.signal, async () => {
      const file = await pickedFile(ref);
      const hash = sha256.create();
      for (let offset = 0; offset < file.size; offset += HASH_BLOCK_BYTES) {
        options.signal.throwIfAborted();
        options.onProgress('hashing', offset / file.size);
        const block = file.slice(offset, offset + HASH_BLOCK_BYTES);
        hash.update(new Uint8Array(await block.arrayBuffer()));
      }
      return { handle: ref, size: file.size, sha256: bytesToHex(hash.digest()) };
    }),

  release: (refs) => idb.delMany(refs, granted),
};
