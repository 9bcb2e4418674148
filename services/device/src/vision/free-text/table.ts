import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MAX_FREE_TEXT_RESULTS } from '@hearthroll/contracts';
import type { PackedVector } from '../vectors';

const BLOCK_ROWS = 4096;
/** This many vectors lie interleaved, so that one read of a word serves them all. */
const LANES = 4;

/** Writes the products of `weights` with the four rows that begin at `row`. This is the hot loop. */
function multiply(block: Int32Array, row: number, weights: Int32Array, products: Int32Array): void {
  const from = (row >> 2) * weights.length;
  let a = 0,
    b = 0,
    c = 0,
    d = 0;
  for (let at = 0; at < weights.length; at++) {
    const word = block[(from + at) | 0] ?? 0;
    const weight = weights[at] ?? 0;
    a = (a + Math.imul((word << 24) >> 24, weight)) | 0;
    b = (b + Math.imul((word << 16) >> 24, weight)) | 0;
    c = (c + Math.imul((word << 8) >> 24, weight)) | 0;
    d = (d + Math.imul(word >> 24, weight)) | 0;
  }
  products[row] = a;
  products[row + 1] = b;
  products[row + 2] = c;
  products[row + 3] = d;
}

/** One account's picture vectors, side by side in memory. Every one is compared with a query. */
export function createVectorTable() {
  const rows = new Map<string, number>();
  const ids: string[] = [];
  const scales: number[] = [];
  const blocks: Int8Array[] = [];

  return {
    put(id: string, { scale, steps }: PackedVector): void {
      const row = rows.get(id) ?? ids.push(id) - 1;
      rows.set(id, row);
      scales[row] = scale;
      const { length } = steps;
      const block = (blocks[Math.floor(row / BLOCK_ROWS)] ??= new Int8Array(BLOCK_ROWS * length));
      const lane = row % LANES;
      const start = ((row % BLOCK_ROWS) - lane) * length + lane;
      for (let at = 0; at < length; at++) block[start + LANES * at] = steps[at] ?? 0;
    },

    /** The ids whose cosine with the query is at least `least`, the best first. */
    async rank({ scale, steps }: PackedVector, least: number): Promise<string[]> {
      const weights = Int32Array.from(steps);
      const found: { id: string; cosine: number }[] = [];
      const products = new Int32Array(BLOCK_ROWS);
      function search(block: Int32Array, first: number): void {
        const count = Math.min(BLOCK_ROWS, ids.length - first);
        for (let row = 0; row < count; row++) {
          if (row % LANES === 0) multiply(block, row, weights, products);
          const cosine = scale * (scales[first + row] ?? 0) * (products[row] ?? 0);
          if (cosine >= least) found.push({ id: ids[first + row] ?? '', cosine });
        }
      }
      for (const [index, block] of blocks.entries()) {
        search(new Int32Array(block.buffer), index * BLOCK_ROWS);
        await letOthersRun();
      }
      found.sort((a, b) => b.cosine - a.cosine);
      return found.slice(0, MAX_FREE_TEXT_RESULTS).map(({ id }) => id);
    },
  };
}
