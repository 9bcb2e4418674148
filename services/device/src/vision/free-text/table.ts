import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MAX_FREE_TEXT_RESULTS } from '@hearthroll/contracts';
import type { PackedVector } from '../vectors';

const BLOCK_ROWS = 4096;
const THREADS = 1;

/** One account's picture vectors, side by side in memory. Every one is compared with a query. */
export function createVectorTable() {
  const rows = new Map<string, number>();
  const ids: string[] = [];
  const blocks: Int8Array[] = [];

  return {
    put(id: string, { steps }: PackedVector): void {
      const row = rows.get(id) ?? ids.push(id) - 1;
      rows.set(id, row);
      const { length } = steps;
      const block = (blocks[Math.floor(row / BLOCK_ROWS)] ??= new Int8Array(BLOCK_ROWS * length));
      block.set(steps, (row % BLOCK_ROWS) * length);
    },

    /** The ids whose cosine with the query is at least `least`, the best first. */
    async rank({ steps }: PackedVector, least: number): Promise<string[]> {
      const { exactSearch, MetricKind } = await import('usearch');
      // The library reads an array from the start of its buffer, whatever its offset.
      const query = steps.slice();
      const found: { id: string; cosine: number }[] = [];
      for (const [index, block] of blocks.entries()) {
        const { keys, distances } = exactSearch(
          block,
          query,
          query.length,
          MAX_FREE_TEXT_RESULTS,
          MetricKind.Cos,
          THREADS,
        );
        distances.forEach((distance, at) => {
          const cosine = 1 - distance;
          const id = cosine >= least && ids[index * BLOCK_ROWS + Number(keys[at])];
          if (id) found.push({ id, cosine });
        });
        await letOthersRun();
      }
      found.sort((a, b) => b.cosine - a.cosine);
      return found.slice(0, MAX_FREE_TEXT_RESULTS).map(({ id }) => id);
    },
  };
}
