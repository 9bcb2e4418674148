import type { LibraryMark } from '@hearthroll/contracts';
import { memoize } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Database } from '../database/tables';
import type { Disk } from '../disks/labels';
import type { Mirror } from '../disks/mirror';
import { assertLevel, readHeads } from './check';
import { createJournal, type Outset } from './journal';
import { cataloguedAccounts, lastChange, takeChangeNumber } from './queries';
import { writeSnapshot } from './snapshot';

export type Catalog = ReturnType<typeof createCatalog>;

/** The assets that the transaction changed are those whose `change` is this one. */
type LastStep = (tx: Database, accountId: string, change: number) => Promise<void>;

/** The way to change an account's rows, so that the disks alone could rebuild the database. */
export function createCatalog(db: Database, mirror: Mirror, outset: Outset) {
  const journalOf = memoize((accountId: string) => createJournal(db, mirror, accountId, outset));
  const oneSnapshotAtATime = pLimit(1);
  const listeners: ((accountId: string) => void)[] = [];
  const lastSteps: LastStep[] = [];

  return {
    /** Runs `work` as one change, and resolves once that is in the journal on the disks. */
    async commit<T>(accountId: string, work: (tx: Database) => Promise<T>): Promise<T> {
      const [change, result] = await db.transaction().execute(async (tx) => {
        const number = await takeChangeNumber(tx, accountId);
        journalOf(accountId).assertIsNew(number);
        const value = await work(tx);
        for (const step of lastSteps) await step(tx, accountId, number);
        return [number, value] as const;
      });
      try {
        await journalOf(accountId).flush(change);
      } finally {
        for (const listener of listeners) listener(accountId);
      }
      return result;
    },

    /** Call between reading a row and vouching for it: its commit may not be journalled yet. */
    settle: (accountId: string) => journalOf(accountId).flush(),

    snapshot: (accountId: string) =>
      oneSnapshotAtATime(() => writeSnapshot(db, mirror, accountId, journalOf(accountId))),

    /** Rejects if the disk knows anything that the database does not, which calls for a rebuild. */
    assertLevelWith: async (disk: Disk) => assertLevel(db, outset.epoch, await readHeads([disk])),

    epoch: outset.epoch,

    async markOf(accountId: string, asSeenBy = db): Promise<LibraryMark> {
      return { epoch: outset.epoch, change: await lastChange(asSeenBy, accountId) };
    },

    /** For what must follow from any change, in the same transaction. */
    beforeEveryCommit: (step: LastStep) => void lastSteps.push(step),

    accountIds: () => cataloguedAccounts(db),
    onChange: (listener: (accountId: string) => void) => void listeners.push(listener),
  };
}
