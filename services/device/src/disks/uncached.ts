/** Reads and writes that go to the disk itself, and not to the system's cache of it. */
import { constants } from 'node:fs';
import { memoize } from 'es-toolkit';
import pLimit from 'p-limit';
import { type Folder, systemCode } from './folder';

declare const WebAssembly: { Memory: new (pages: { initial: number }) => { buffer: ArrayBuffer } };

/**
 * The largest page of any board. Each read and write begins and ends on one: ZFS refuses any other,
 * and no page is then written both through the cache and past it.
 */
export const PAGE_BYTES = 64 * 1024;
const SCRATCH_BYTES = 2 * 1024 * 1024;
const WASM_PAGE_BYTES = 64 * 1024;

/** WebAssembly's is the only memory that Node aligns. */
export const alignedMemory = (length: number) =>
  Buffer.from(new WebAssembly.Memory({ initial: length / WASM_PAGE_BYTES }).buffer);

export function openPastCache(folder: Folder, path: string, access: 'O_RDONLY' | 'O_WRONLY') {
  return folder.open(path, constants[access] | constants.O_DIRECT).catch((error) => {
    // A folder in memory, or on some FUSE file systems, can be reached in no other way.
    if (systemCode(error) === 'EINVAL') return folder.open(path, constants[access]);
    throw error;
  });
}

const newScratch = () => ({ bytes: alignedMemory(SCRATCH_BYTES), inTurn: pLimit(1) });
const scratchFor = memoize<(diskRoot: string) => ReturnType<typeof newScratch>>(newScratch);

/** One read takes a little under 2 MiB at most. */
export async function openUncached(folder: Folder, path: string) {
  const { bytes, inTurn } = scratchFor(folder.root);
  const file = await openPastCache(folder, path, 'O_RDONLY');
  return {
    close: () => file.close(),
    read: (into: Buffer, offset: number, length: number, at: number) =>
      inTurn(async () => {
        const lead = at % PAGE_BYTES;
        const span = Math.ceil((lead + length) / PAGE_BYTES) * PAGE_BYTES;
        const { bytesRead } = await file.read(bytes, 0, span, at - lead);
        const wanted = bytes.subarray(lead, Math.min(bytesRead, lead + length));
        return { bytesRead: wanted.copy(into, offset) };
      }),
  };
}
