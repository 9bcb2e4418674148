import type { FileHandle } from 'node:fs/promises';
import { noop } from 'es-toolkit';
import { checksumOf, hasNote, noteOf, writeNote } from './checksums';
import { type Folder, lengthOf, writeAll } from './folder';
import { JOURNAL_RESERVE_BYTES, type Mirror } from './mirror';
import type { Member, Pair } from './pair';

const PIECES_PER_ROOM_CHECK = 32;
/** So that the disks work while more is still coming, and little is left for the last flush. */
const EARLY_FLUSH_BYTES = 4 * 1024 * 1024;

type Batches = AsyncIterable<Uint8Array[]> | Iterable<Uint8Array[]>;

/** One file, held open on each disk that works now and has all of it up to `start`. */
function openOnEach(pair: Pair, path: string, start: number) {
  const files = new Map<Member, FileHandle | undefined>();
  for (const disk of pair.working) {
    files.set(disk, undefined);
    if (start === 0) disk.backlog?.inStep.add(path);
    else if (!disk.backlog?.inStep.has(path)) disk.backlog?.miss([path]);
  }
  return {
    each: (step: (file: FileHandle, folder: Folder) => Promise<void>) =>
      pair.write([path], async (disk) => {
        if (!files.has(disk) || disk.backlog?.inStep.has(path) === false) return;
        const file = files.get(disk) ?? (await disk.folder.open(path, start === 0 ? 'w' : 'r+'));
        files.set(disk, file);
        await step(file, disk.folder);
      }),
    close: () => Promise.allSettled([...files.values()].map(async (file) => file?.close())),
  };
}

/**
 * Writes batches to both disks from `start` on, and flushes them. A `start` of 0 makes the file
 * anew. Each batch is written before the next is asked for. Resolves to the new end.
 *
 * A new file's name is flushed too, unless the file `isMovedNext`, as moving does that.
 */
export function appendToMirror(
  { pair }: Mirror,
  path: string,
  start: number,
  batches: Batches,
  isMovedNext = () => false,
): Promise<number> {
  return pair.turns.write([path], async () => {
    const files = openOnEach(pair, path, start);
    const isNoted = hasNote(path);
    let end = start;
    let checksum = 0;
    let flushing = Promise.resolve();
    let nextFlushAt = start + EARLY_FLUSH_BYTES;
    try {
      for await (const batch of batches) {
        const position = end;
        if (position >= nextFlushAt) {
          nextFlushAt = Infinity;
          flushing = files.each((file) => file.datasync());
          // A failure is thrown at the end: the last flush would not report it again.
          flushing.then(() => (nextFlushAt = position + EARLY_FLUSH_BYTES), noop);
        }
        end += lengthOf(batch);
        if (isNoted) checksum = checksumOf(batch, checksum);
        await files.each((file) => writeAll(file, batch, position));
      }
      await flushing;
      if (end === start) return end;
      await files.each(async (file, folder) => {
        await file.datasync();
        if (start === 0 && !isMovedNext()) await folder.flushName(path);
        if (!isNoted) return;
        await (start === 0 ? writeNote(folder, path, checksum) : folder.remove([noteOf(path)]));
      });
      return end;
    } finally {
      await flushing.catch(noop);
      await files.close();
    }
  });
}

/** Stops a long write of the device's own before it takes the room that is kept for the journal. */
export async function* whileRoomLasts<Piece>(mirror: Mirror, pieces: AsyncIterable<Piece>) {
  let count = 0;
  for await (const piece of pieces) {
    if (count++ % PIECES_PER_ROOM_CHECK === 0) await mirror.assertRoomFor(0, JOURNAL_RESERVE_BYTES);
    yield piece;
  }
}
