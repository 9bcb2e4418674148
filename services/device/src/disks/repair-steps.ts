/** What a repair can do to the copies of one file. */
import { noop } from 'es-toolkit';
import { checksumOf, readNote, withNote } from './checksums';
import { draftOf, writeAll } from './folder';
import { kindOf } from './kinds';
import { JOURNAL_RESERVE_BYTES } from './mirror';
import { deviceFull, type Member, noSoundDisk, type Pair } from './pair';
import { paths } from './paths';
import type { RepairTurn } from './turns';

const BLOCK_BYTES = 1024 * 1024;
/** Enough of an age file to hold the random part of its header. */
const BEGINNING_BYTES = 256;
/** Keys are no larger. Such files are mended on full disks too, and are always read. */
export const SMALL_BYTES = 16 * 1024;

export interface Copy {
  disk: Member;
  isCurrent: boolean;
  /** Undefined where there is no copy; NaN where the disk cannot say. */
  size: number | undefined;
  note: number | undefined;
  /** Undefined unless it has been read to its end. */
  checksum?: number;
}

export interface Job {
  pair: Pair;
  path: string;
  turn: RepairTurn;
  copies: Copy[];
  signal: AbortSignal;
}

export async function find(pair: Pair, disk: Member, path: string): Promise<Copy> {
  const isCurrent = disk.state === 'ok';
  const size = await disk.folder.sizeOf(path).catch(async (error: unknown) => {
    await pair.blame(disk, error);
    return NaN;
  });
  const note = kindOf(path) === 'other' ? await readNote(disk.folder, path) : undefined;
  return { disk, isCurrent, size, note };
}

/** As much of the copy as can be read. Its checksum is set if that is all of it. */
async function* blocksOf({ pair, path, turn, signal }: Job, copy: Copy): AsyncGenerator<Buffer> {
  const size = copy.size ?? NaN;
  copy.checksum = undefined;
  if (Number.isNaN(size)) return;
  const buffer = Buffer.allocUnsafe(Math.min(size, BLOCK_BYTES));
  let checksum = 0;
  let file;
  try {
    file = await copy.disk.folder.open(path, 'r');
    for (let at = 0; at < size;) {
      signal.throwIfAborted();
      turn.signal.throwIfAborted();
      const { bytesRead } = await file.read(buffer, 0, buffer.length, at);
      if (bytesRead === 0) return;
      const block = buffer.subarray(0, bytesRead);
      checksum = checksumOf([block], checksum);
      at += bytesRead;
      yield block;
    }
    copy.checksum = checksum;
  } catch (error) {
    if (!(await pair.blame(copy.disk, error))) throw error;
  } finally {
    await file?.close().catch(noop);
  }
}

export async function measure(job: Job, copy: Copy): Promise<void> {
  for (const blocks = blocksOf(job, copy); !(await blocks.next()).done;);
}

async function readBeginning({ disk }: Copy, path: string): Promise<Buffer> {
  const file = await disk.folder.open(path, 'r');
  const bytes = Buffer.alloc(BEGINNING_BYTES);
  await file.read(bytes, 0, bytes.length, 0).finally(() => file.close());
  return bytes;
}

/** An original gets a new header each time that it is written, so this tells one write from another. */
export async function beginAlike({ path, copies }: Job): Promise<boolean> {
  const reads = copies.map((copy) => readBeginning(copy, path).catch(() => undefined));
  const [first, ...others] = await Promise.all(reads);
  return first !== undefined && others.every((other) => other?.equals(first));
}

/** A disk that has been unmounted seems to have no files, which must decide nothing. */
export async function land(
  { pair, turn, copies }: Job,
  { disk }: Copy,
  step: () => Promise<unknown>,
) {
  await pair.checkLabels();
  if (copies.some((copy) => copy.disk.state === 'failed')) throw noSoundDisk();
  await turn.land(() => pair.attempt(disk, step));
}

export async function removeFrom(job: Job, targets: Copy[]): Promise<void> {
  for (const copy of targets) {
    await land(job, copy, () => copy.disk.folder.remove(withNote(job.path)));
  }
}

/** The target's copy is replaced in one step, and only by the very bytes that were judged. */
export async function copyOver(job: Job, source: Copy, target: Copy): Promise<void> {
  const { pair, path, turn } = job;
  const { folder } = target.disk;
  const { size = 0, checksum: judged } = source;
  // Outside the account's folder, which an erasure may be clearing.
  const draft = draftOf('repair');
  await pair.attempt(target.disk, async () => {
    await folder.assertHas(paths.label);
    if (size > SMALL_BYTES && (await folder.freeBytes()) - size < JOURNAL_RESERVE_BYTES) {
      throw deviceFull();
    }
    const file = await folder.open(draft, 'w');
    try {
      let at = 0;
      for await (const block of blocksOf(job, source)) {
        await writeAll(file, block, at);
        at += block.length;
      }
      if (judged !== undefined && source.checksum !== judged) {
        throw new Error('A copy read differently the second time');
      }
      if (kindOf(path) !== 'picture') await file.datasync();
      await turn.land(() => folder.move(draft, path, { flush: false }));
      target.checksum = source.checksum;
    } catch (error) {
      await folder.remove([draft]).catch(noop);
      throw error;
    } finally {
      await file.close().catch(noop);
    }
  });
}
