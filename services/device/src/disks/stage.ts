/**
 * Gathers a file's bytes into long writes that can go past the system's cache. Finding room there
 * for two copies of every photo takes time, and pushes the thumbnails out.
 */
import { once, range } from 'es-toolkit';
import { alignedMemory, PAGE_BYTES } from './uncached';

const STAGE_BYTES = 4 * 1024 * 1024;
const ALIGNED_STAGES = 8;
/** Less is not worth opening the file a second time. */
const MIN_UNCACHED_BYTES = 4 * PAGE_BYTES;

const spareStages = once(() => {
  const memory = alignedMemory(ALIGNED_STAGES * STAGE_BYTES);
  return range(0, memory.length, STAGE_BYTES).map((at) => memory.subarray(at, at + STAGE_BYTES));
});

export type Way = 'cached' | 'uncached';

/** For the bytes of one file, from `start` on. Once nothing is being written, it must be closed. */
export function openStage(
  start: number,
  write: (bytes: Uint8Array, at: number, way: Way) => Promise<void>,
) {
  // A writer that finds none left uses the cache, so senders that stall can hold up nobody.
  const aligned = spareStages().pop();
  const stage = aligned ?? Buffer.allocUnsafe(STAGE_BYTES);
  let [written, end] = [start, start];

  async function writeUpTo(edge: number, way: Way): Promise<void> {
    const from = written % STAGE_BYTES;
    if (edge > written) await write(stage.subarray(from, from + edge - written), written, way);
    written = edge;
  }

  /** Writes what has been gathered, and resolves to the file's end. */
  async function drain(): Promise<number> {
    const firstEdge = Math.ceil(written / PAGE_BYTES) * PAGE_BYTES;
    const lastEdge = end - (end % PAGE_BYTES);
    if (aligned && lastEdge - firstEdge >= MIN_UNCACHED_BYTES) {
      await writeUpTo(firstEdge, 'cached');
      await writeUpTo(lastEdge, 'uncached');
    }
    await writeUpTo(end, 'cached');
    return end;
  }

  return {
    async add(bytes: Uint8Array): Promise<void> {
      for (let at = 0; at < bytes.length;) {
        const part = bytes.subarray(at, at + STAGE_BYTES - (end % STAGE_BYTES));
        stage.set(part, end % STAGE_BYTES);
        at += part.length;
        end += part.length;
        if (end % STAGE_BYTES === 0) await drain();
      }
    },
    drain,
    close: () => void (aligned && spareStages().push(aligned)),
  };
}
