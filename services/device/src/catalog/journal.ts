import pLimit from 'p-limit';
import { SCHEMA_VERSION } from '../database/migrations';
import type { Database } from '../database/tables';
import { appendToMirror } from '../disks/append';
import type { Mirror } from '../disks/mirror';
import { paths } from '../disks/paths';
import { type DiskHead, UnfitDatabaseError } from './check';
import { catalogName, encodeLine } from './format';
import { clearOutbox, unjournalled } from './queries';

const MAX_JOURNAL_FILE_BYTES = 4 * 1024 * 1024;

export type Journal = ReturnType<typeof createJournal>;

/** Where the catalog stood when the server started. */
export interface Outset {
  epoch: string;
  heads: DiskHead[];
  now: () => number;
}

/** The one writer of an account's journal. It moves the outbox's transactions to both disks. */
export function createJournal(db: Database, mirror: Mirror, accountId: string, outset: Outset) {
  const { epoch, now } = outset;
  const heads = outset.heads.filter((head) => head.accountId === accountId);
  const inTurn = pLimit(1);
  const writtenBefore = Math.max(0, ...heads.map((head) => head.claims[epoch] ?? 0));
  let written = 0;
  let at = Math.max(0, ...heads.map((head) => head.at));
  let open: { path: string; end: number; mayGoOn: () => boolean } | undefined;

  const stamp = () => ({
    schemaVersion: SCHEMA_VERSION,
    epoch,
    at: (at = Math.max(now(), at + 1)),
  });

  /** A crash may have left `change` itself on one disk, and not on the other. */
  function lineBefore(change: number): number {
    const ends = heads.filter((head) => head.isCurrent).map((head) => head.claims[epoch] ?? 0);
    const earlier = ends.filter((end) => end < change);
    return earlier.length > 0 || ends.length === 0 ? Math.max(0, ...earlier) : change - 1;
  }

  async function drain(): Promise<void> {
    const changes = await unjournalled(db, accountId, written);
    const [first] = changes;
    const last = changes.at(-1);
    if (!first || !last) return;
    if (!open?.mayGoOn()) open = undefined;
    const { path, end: start } = open ?? {
      path: paths.catalog(accountId, catalogName(first.change, 'journal')),
      end: 0,
    };
    const lines = changes.map((change, index) => {
      const after = changes[index - 1]?.change ?? (written || lineBefore(first.change));
      return encodeLine({ ...stamp(), after, ...change });
    });
    // A failed write may leave a torn line, after which nothing may follow in the same file.
    open = undefined;
    const end = await appendToMirror(mirror, path, start, [lines]);
    const mayGoOn = mirror.pair.witness();
    await clearOutbox(db, accountId, written, last.change);
    written = last.change;
    if (end < MAX_JOURNAL_FILE_BYTES) open = { path, end, mayGoOn };
  }

  return {
    epoch,
    stamp,

    /** A database that has gone back in time gives out numbers that the journal has already. */
    assertIsNew(change: number): void {
      if (change > Math.max(written, writtenBefore)) return;
      throw new UnfitDatabaseError('The database has gone back to an earlier state');
    },

    /** Whoever waits while a write is under way is served together by the next one. */
    flush: (upTo = Infinity) =>
      inTurn(async () => {
        if (written < upTo) await drain();
      }),

    /** Starts a new file for what comes next, and names the catalog's files so far. */
    cut: () =>
      inTurn(async () => {
        await drain();
        open = undefined;
        return mirror.list(paths.catalog(accountId));
      }),
  };
}
