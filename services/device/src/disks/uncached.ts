/** Reads that come from the disk itself, and not from what the system remembers having written. */
import { constants } from 'node:fs';
import { memoize } from 'es-toolkit';
import pLimit from 'p-limit';
import { type Folder, systemCode } from './folder';

declare const WebAssembly: { Memory: new (pages: { initial: number }) => { buffer: ArrayBuffer } };

/** Such a read must begin and end on a sector, in the file and in memory. */
const SECTOR_BYTES = 4096;
/** Of 64 KiB each. */
const SCRATCH_PAGES = 32;

/** WebAssembly's is the only memory that Node aligns. */
const newScratch = () => ({
  bytes: Buffer.from(new WebAssembly.Memory({ initial: SCRATCH_PAGES }).buffer),
  inTurn: pLimit(1),
});
const scratchFor = memoize<(diskRoot: string) => ReturnType<typeof newScratch>>(newScratch);

/** One read takes a little under 2 MiB at most. */
export async function openUncached(folder: Folder, path: string) {
  const { bytes, inTurn } = scratchFor(folder.root);
  const file = await folder.open(path, constants.O_RDONLY | constants.O_DIRECT).catch((error) => {
    // A folder in memory, or on some FUSE file systems, can be read in no other way.
    if (systemCode(error) === 'EINVAL') return folder.open(path, 'r');
    throw error;
  });
  return {
    close: () => file.close(),
    read: (into: Buffer, offset: number, length: number, at: number) =>
      inTurn(async () => {
        const lead = at % SECTOR_BYTES;
        const span = Math.ceil((lead + length) / SECTOR_BYTES) * SECTOR_BYTES;
        const { bytesRead } = await file.read(bytes, 0, span, at - lead);
        const wanted = bytes.subarray(lead, Math.min(bytesRead, lead + length));
        return { bytesRead: wanted.copy(into, offset) };
      }),
  };
}
