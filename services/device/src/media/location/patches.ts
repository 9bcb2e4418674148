import { sortedLastIndex } from 'es-toolkit/compat';
import type { MediaSource } from '../types';

/** A stretch of a file that gives way to `bytes`, and after them to zeros. */
export interface Patch {
  start: number;
  end: number;
  bytes?: Uint8Array;
}

/** `piece` is the file's bytes from `at` on. */
export function applyPatch(piece: Buffer, { start, end, bytes }: Patch, at = 0): void {
  const stretch = piece.subarray(Math.max(0, start - at), end - at).fill(0);
  const skipped = Math.max(0, at - start);
  if (bytes) stretch.set(bytes.subarray(skipped, skipped + stretch.length));
}

/** The patches are in order, and do not overlap. */
export function patched(source: MediaSource, patches: Patch[]): MediaSource {
  const [starts, ends] = [patches.map(({ start }) => start), patches.map(({ end }) => end)];
  return {
    size: source.size,
    async *read(start, end) {
      let at = start;
      for await (const piece of source.read(start, end)) {
        const last = at + piece.length - 1;
        const touching = patches.slice(sortedLastIndex(ends, at), sortedLastIndex(starts, last));
        const changed = touching.length > 0 ? Buffer.from(piece) : piece;
        for (const patch of touching) applyPatch(changed, patch, at);
        at += piece.length;
        yield changed;
      }
    },
  };
}
