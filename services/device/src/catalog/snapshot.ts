import { chunk, difference } from 'es-toolkit';
import { findAccount } from '../accounts/queries';
import type { Database } from '../database/tables';
import { appendToMirror, whileRoomLasts } from '../disks/append';
import type { Folder } from '../disks/folder';
import type { Mirror } from '../disks/mirror';
import { paths } from '../disks/paths';
import { assertLevel, assertNoRowsLost, readHeads } from './check';
import { firstOf, openCopy } from './copy';
import { everyRow } from './every-row';
import {
  catalogName,
  changeInName,
  encodeLine,
  encodePage,
  keyOf,
  type Line,
  namesOfKind,
} from './format';
import type { Journal } from './journal';
import { listCounters } from './queries';

/** As many as one bad block can cost. */
const ROWS_PER_PAGE = 20;

type Heading = Omit<Line<'snapshot'>, 'page' | 'isLast' | 'entries'>;

async function* snapshotLines(tx: Database, accountId: string, heading: Heading) {
  let page = 0;
  let account: string[] = [];
  const encode = (entries: string[], isLast = false) =>
    encodePage({ ...heading, page: page++, isLast }, entries);
  for await (const { table, entries } of everyRow(tx, accountId)) {
    if (table === 'accounts') account = entries;
    yield chunk(entries, ROWS_PER_PAGE).map((rows) => encode(rows));
  }
  // Nothing can be restored without the account's own row, so it stands at both ends.
  yield [encode(account, true)];
}

/**
 * A disk that is away may be used on its own. To merge it later takes knowing which rows changed
 * here, and when, so that much of the journals is kept.
 */
async function keepTrail(mirror: Mirror, accountId: string, replaced: string[]) {
  const copy = await openCopy(mirror.readable()[0] as Folder, accountId);
  for (const name of namesOfKind(replaced, 'journal')) {
    const lines = [];
    for await (const { at, entries } of copy.lines('journal', [name])) {
      lines.push(encodeLine({ at, keys: entries.map(keyOf) }));
    }
    const path = paths.catalog(accountId, catalogName(changeInName(name), 'trail'));
    if (lines.length > 0) await appendToMirror(mirror, path, 0, [lines]);
  }
  const asOf = (await firstOf(copy.lines('snapshot', copy.snapshotNames)))?.asOf ?? 0;
  return { asOf, names: namesOfKind(replaced, 'trail') };
}

/** Writes all of an account's rows, then drops the files that this replaces. Writes go on meanwhile. */
export async function writeSnapshot(
  db: Database,
  mirror: Mirror,
  accountId: string,
  journal: Journal,
): Promise<void> {
  const pathOf = (name: string) => paths.catalog(accountId, name);
  const replaced = await journal.cut();
  // A disk that has come back may know more, of this account or of one that was made on it.
  const known = (await listCounters(db)).map((counter) => counter.account_id);
  const accountIds = [accountId, ...difference(await mirror.list(paths.accounts), known)];
  await assertLevel(db, journal.epoch, await readHeads(mirror.pair.disks, accountIds));

  const needsTrail =
    (await mirror.states()).includes('failed') && (await findAccount(db, accountId));
  const trail = needsTrail ? await keepTrail(mirror, accountId, replaced) : undefined;
  const name = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const counters = await listCounters(tx);
      const { change = 0, restored } = counters.find((row) => row.account_id === accountId) ?? {};
      const stamp = journal.stamp();
      await assertNoRowsLost(tx, accountId);
      const asOf = trail?.asOf ?? stamp.at;
      const lines = snapshotLines(tx, accountId, {
        ...stamp,
        change,
        past: restored?.past ?? {},
        asOf,
      });
      await appendToMirror(mirror, pathOf('draft'), 0, whileRoomLasts(mirror, lines));
      return catalogName(change, 'snapshot');
    })
    .catch(async (error: unknown) => {
      await mirror.remove([pathOf('draft')]);
      throw error;
    });
  await mirror.move(pathOf('draft'), pathOf(name));
  await mirror.remove(difference(replaced, [name, ...(trail?.names ?? [])]).map(pathOf));
}
