/** Keeps all the decoders together within what the machine can spare. */
import { totalmem } from 'node:os';
import { orderBy, sumBy } from 'es-toolkit';
import { MEMORY_LIMIT_BYTES } from './job';

const machineBytes = Math.min(totalmem(), process.constrainedMemory() || Infinity);
const BUDGET_BYTES = Math.max(MEMORY_LIMIT_BYTES, machineBytes / 2);

/** In the order in which they give way. Only one at a time may be `insisting`. */
const STANDINGS = ['resting', 'working', 'insisting'] as const;
export type Standing = (typeof STANDINGS)[number];

interface Use {
  bytes: number;
  standing: Standing;
  giveWay: () => void;
}

const uses = new Map<object, Use>();

/** Past the budget, workers give way until the rest fit. The foremost always goes on. */
export function noteMemory(worker: object, use: Use): void {
  uses.set(worker, use);
  const all = [...uses].map(([holder, each]) => ({
    ...each,
    holder,
    rank: STANDINGS.indexOf(each.standing),
  }));
  let excess = sumBy(all, ({ bytes }) => bytes) - BUDGET_BYTES;
  const [, ...others] = orderBy(all, ['rank', 'bytes'], ['desc', 'desc']);
  for (const { holder, bytes, giveWay } of orderBy(others, ['rank', 'bytes'], ['asc', 'desc'])) {
    if (excess <= 0) return;
    excess -= bytes;
    uses.delete(holder);
    giveWay();
  }
}

export const forgetMemory = (worker: object) => void uses.delete(worker);
