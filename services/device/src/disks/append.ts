import type { FileHandle } from 'node:fs/promises';
import { asyncNoop, sumBy } from 'es-toolkit';
import { checksumOf, hasNote, noteOf, writeNote } from './checksums';
import { type Folder, writeAll } from './folder';
import { JOURNAL_RESERVE_BYTES, type Mirror } from './mirror';
import { type Member, noSoundDisk, type Pair } from './pair';
import { openStage, type Way } from './stage';
import { openPastCache } from './uncached';

const BYTES_PER_ROOM_CHECK = 2 * 1024 * 1024;

type Batches = AsyncIterable<Uint8Array[]> | Iterable<Uint8Array[]>;

/** One file, held open on each disk that works now and has all of it up to `start`. */
function openOnEach(pair: Pair, path: string, start: number) {
  const files = new Map<Member, Partial<Record<Way, FileHandle>>>();
  for (const disk of pair.working) {
    if (start === 0) disk.backlog?.inStep.add(path);
    if (disk.backlog?.inStep.has(path) === false) disk.backlog.miss([path]);
    else files.set(disk, {});
  }
  return {
    each: (step: (file: FileHandle, folder: Folder) => Promise<void>, way: Way = 'cached') =>
      pair.write([path], async (disk) => {
        const [{ folder, backlog }, file] = [disk, files.get(disk)];
        if (backlog?.inStep.has(path) === false) return;
        // It has come to count as sound in the middle of the file, as after both disks dropped out.
        if (!file) throw noSoundDisk();
        file.cached ??= await folder.open(path, start === 0 ? 'w' : 'r+');
        await step((file[way] ??= await openPastCache(folder, path, 'O_WRONLY')), folder);
      }),
    close() {
      const handles = [...files.values()].flatMap((file) => Object.values(file));
      return Promise.allSettled(handles.map((handle) => handle.close()));
    },
  };
}

/**
 * Writes batches to both disks from `start` on, and flushes them. A `start` of 0 makes the file
 * anew. Each batch is copied before the next is asked for. Resolves to the new end.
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
    const stage = openStage(start, (bytes, at, way) =>
      files.each((file) => writeAll(file, bytes, at), way),
    );
    const isNoted = hasNote(path);
    let checksum = 0;
    let opened: Promise<void> | undefined;
    try {
      for await (const batch of batches) {
        await (opened ??= files.each(asyncNoop));
        if (isNoted) checksum = checksumOf(batch, checksum);
        for (const bytes of batch) await stage.add(bytes);
      }
      const end = await stage.drain();
      if (end === start) return end;
      await files.each(async (file, folder) => {
        await file.datasync();
        if (start === 0 && !isMovedNext()) await folder.flushName(path);
        if (!isNoted) return;
        await (start === 0 ? writeNote(folder, path, checksum) : folder.remove([noteOf(path)]));
      });
      return end;
    } finally {
      stage.close();
      await files.close();
    }
  });
}

/** Stops a long write of the device's own before it takes the room that is kept for the journal. */
export async function* whileRoomLasts<Piece extends Uint8Array | Uint8Array[]>(
  mirror: Mirror,
  pieces: AsyncIterable<Piece>,
) {
  let untilCheck = 0;
  for await (const piece of pieces) {
    if (untilCheck <= 0) {
      await mirror.assertRoomFor(0, JOURNAL_RESERVE_BYTES);
      untilCheck = BYTES_PER_ROOM_CHECK;
    }
    untilCheck -= sumBy([piece].flat(), (bytes) => bytes.length);
    yield piece;
  }
}
