import type { FileHandle } from 'node:fs/promises';
import { sumBy } from 'es-toolkit';
import type { Folder } from './folder';
import { JOURNAL_RESERVE_BYTES, type Mirror } from './mirror';

const PIECES_PER_ROOM_CHECK = 32;

type Batches = AsyncIterable<Buffer[]> | Iterable<Buffer[]>;

const lengthOf = (buffers: Buffer[]) => sumBy(buffers, (buffer) => buffer.length);

/** A disk that fills up first writes less than it was given; only the next write says why. */
async function writeAll(file: FileHandle, buffers: Buffer[], position: number): Promise<void> {
  const { bytesWritten } = await file.writev(buffers, position);
  if (bytesWritten === lengthOf(buffers)) return;
  await writeAll(file, [Buffer.concat(buffers).subarray(bytesWritten)], position + bytesWritten);
}

/**
 * Writes batches to both disks from `start` on, and flushes them. A `start` of 0 makes the file
 * anew. One batch is written while the next is being made. Resolves to the new end.
 */
export async function appendToMirror(
  mirror: Mirror,
  path: string,
  start: number,
  batches: Batches,
): Promise<number> {
  const files = new Map<Folder, FileHandle>();
  const fileOn = async (folder: Folder) => {
    const file = files.get(folder) ?? (await folder.open(path, start === 0 ? 'w' : 'r+'));
    files.set(folder, file);
    return file;
  };

  let end = start;
  let writing = Promise.resolve();
  try {
    for await (const batch of batches) {
      await writing;
      const position = end;
      end += lengthOf(batch);
      writing = mirror.each(async (folder) => writeAll(await fileOn(folder), batch, position));
      // Awaited in the next turn; until then its failure must not count as unhandled.
      writing.catch(() => {});
    }
    await writing;
    if (end > start) {
      await mirror.each(async (folder) => {
        await (await fileOn(folder)).datasync();
        if (start === 0) await folder.flushName(path);
      });
    }
    return end;
  } finally {
    await Promise.allSettled([writing]);
    await Promise.allSettled([...files.values()].map((file) => file.close()));
  }
}

/** Stops a long write of the device's own before it takes the room that is kept for the journal. */
export async function* whileRoomLasts<Piece>(mirror: Mirror, pieces: AsyncIterable<Piece>) {
  let count = 0;
  for await (const piece of pieces) {
    if (count++ % PIECES_PER_ROOM_CHECK === 0) await mirror.assertRoomFor(0, JOURNAL_RESERVE_BYTES);
    yield piece;
  }
}
