import pLimit from 'p-limit';
import type { Database } from '../database/tables';
import { appendToMirror } from '../disks/append';
import type { Mirror } from '../disks/mirror';
import { paths } from '../disks/paths';
import { catalogName, encodeLine } from './format';
import { clearOutbox, unjournalled } from './queries';

const MAX_JOURNAL_FILE_BYTES = 4 * 1024 * 1024;

export type Journal = ReturnType<typeof createJournal>;

/** The one writer of an account's journal. It moves the outbox's transactions to both disks. */
export function createJournal(db: Database, mirror: Mirror, accountId: string) {
  const inTurn = pLimit(1);
  let written = 0;
  let open: { path: string; end: number } | undefined;

  async function drain(): Promise<void> {
    const lines = await unjournalled(db, accountId, written);
    const [first] = lines;
    const last = lines.at(-1);
    if (!first || !last) return;
    const { path, end: start } = open ?? {
      path: paths.catalog(accountId, catalogName(first.change, 'journal')),
      end: 0,
    };
    // A failed write may leave a torn line, after which nothing may follow in the same file.
    open = undefined;
    const end = await appendToMirror(mirror, path, start, [lines.map(encodeLine)]);
    await clearOutbox(db, accountId, written, last.change);
    written = last.change;
    if (end < MAX_JOURNAL_FILE_BYTES) open = { path, end };
  }

  return {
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
