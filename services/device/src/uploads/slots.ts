import pLimit, { type LimitFunction } from 'p-limit';
import type { IncomingFile } from './incoming-file';

export interface Slot {
  /** Kept between requests, with its running hash. */
  file: IncomingFile | undefined;
  /** Whether another request waits for this upload. */
  isWanted(): boolean;
}

/** Gives each upload one writer at a time. */
export function createSlots() {
  const slots = new Map<string, { slot: Slot; inTurn: LimitFunction; users: number }>();

  function entryFor(name: string) {
    const inTurn = pLimit(1);
    const slot: Slot = { file: undefined, isWanted: () => inTurn.pendingCount > 0 };
    const entry = { slot, inTurn, users: 0 };
    slots.set(name, entry);
    return entry;
  }

  return async function withSlot<T>(
    accountId: string,
    uploadId: string,
    work: (slot: Slot) => Promise<T>,
  ): Promise<T> {
    const name = `${accountId}/${uploadId}`;
    const entry = slots.get(name) ?? entryFor(name);
    entry.users++;
    try {
      return await entry.inTurn(work, entry.slot);
    } finally {
      if (--entry.users === 0 && !entry.slot.file) slots.delete(name);
    }
  };
}
