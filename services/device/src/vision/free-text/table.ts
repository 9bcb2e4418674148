import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MAX_FREE_TEXT_RESULTS } from '@hearthroll/contracts';
import type { PackedVector } from '../vectors';

const BLOCK_ROWS = 4096;
/** This many vectors lie interleaved, so that one read of a word serves them all. */
const LANES = 4;

/** The product of `weights` with every row of a block. */
function multiply(block: Int32Array, weights: Int32Array): Int32Array {
  const products = new Int32Array(BLOCK_ROWS);
  for (let row = 0, from = 0; row < BLOCK_ROWS; from += weights.length) {
    let [a, b, c, d] = [0, 0, 0, 0];
    for (let at = 0; at < weights.length; at++) {
      const word = block[from + at] ?? 0;
      const weight = weights[at] ?? 0;
      a = (a + Math.imul((word << 24) >> 24, weight)) | 0;
      b = (b + Math.imul((word << 16) >> 24, weight)) | 0;
      c = (c + Math.imul((word << 8) >> 24, weight)) | 0;
      d = (d + Math.imul(word >> 24, weight)) | 0;
    }
    for (const product of [a, b, c, d]) products[row++] = product;
  }
  return products;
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
      let row = 0;
      for (const block of blocks) {
        for (const product of multiply(new Int32Array(block.buffer), weights)) {
          const [id, cosine] = [ids[row], scale * (scales[row] ?? 0) * product];
          if (id && cosine >= least) found.push({ id, cosine });
          row++;
        }
        await letOthersRun();
      }
      found.sort((a, b) => b.cosine - a.cosine);
      return found.slice(0, MAX_FREE_TEXT_RESULTS).map(({ id }) => id);
    },
  };
}
