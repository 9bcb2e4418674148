/** Makes the database anew from the catalogs on the disks, which it only reads. It needs no key. */
import { difference, groupBy, noop, sortBy, without } from 'es-toolkit';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { findOwner } from '../accounts/queries';
import type { DiskHead } from '../catalog/check';
import { firstOf, openCopy } from '../catalog/copy';
import { covers, furthestOf } from '../catalog/format';
import { type History, openHistory } from '../catalog/history';
import { listCounters } from '../catalog/queries';
import { migrate } from '../database/connect';
import { SCHEMA_VERSION } from '../database/migrations';
import type { Database } from '../database/tables';
import { type Disk, readLabel } from '../disks/labels';
import { beginLoad, type Load } from './load';
import { mend } from './mend';
import { weigh } from './merge';
import { claimDatabase } from './queries';
import type { Restored } from './tables';
import { upgraded } from './upgrade';

interface Rebuild {
  db: Database;
  deviceId: string;
  disks: Disk[];
  heads: DiskHead[];
  logger: Logger;
}

/** Each disk's story of one account, the one that ends latest last. */
async function readSides(disks: Disk[], accountId: string, heads: DiskHead[]) {
  const folderOf = (head: DiskHead) => (disks.find((d) => d.diskId === head.diskId) as Disk).folder;
  const found = await Promise.all(
    sortBy(heads, ['at']).map(async (head) => ({
      ...head,
      copy: await openCopy(folderOf(head), accountId),
    })),
  );
  const copies = found.map(({ copy }) => copy);
  return Promise.all(
    found.map(async (side) => ({
      ...side,
      history: await openHistory(side.copy, without(copies, side.copy)),
    })),
  );
}

/** A catalog's reader skips what it cannot read, and a snapshot would make that loss a lasting one. */
const diskDroppedOut = () =>
  new Error('A disk stopped answering during the rebuild. See to its cable, and start again.');

/** The history, rejecting if it comes to give fewer batches than it has been seen to hold. */
const heldTo = (history: History, batchCount: number): History => ({
  ...history,
  async *batches() {
    let missing = batchCount;
    for await (const batch of history.batches()) {
      missing -= 1;
      yield batch;
    }
    if (missing > 0) throw diskDroppedOut();
  },
});

/** One history if it has all that the other has, and otherwise both. */
async function chooseAmong(sides: Awaited<ReturnType<typeof readSides>>) {
  const claims = furthestOf(...sides.map((side) => side.claims));
  const wholes = [];
  const histories = [];
  for (const side of sides.toReversed()) {
    const { whole, isDamaged, batchCount } = await side.history.survey();
    const history = heldTo(side.history, batchCount);
    if (!isDamaged && covers(whole, claims))
      return { histories: [history], past: whole, isWhole: true };
    wholes.push(whole);
    histories.unshift(history);
  }
  const past = furthestOf(...wholes);
  return { histories, past, isWhole: covers(past, claims) };
}

async function replay(
  { db, disks, logger }: Rebuild,
  { tx, load }: { tx: Database; load: Load },
  [accountId, heads]: [string, DiskHead[]],
): Promise<void> {
  const sides = await readSides(disks, accountId, heads);
  const { histories, past, isWhole } = await chooseAmong(sides);
  if (!isWhole) logger.warn({ accountId }, 'No disk has a sound copy of the whole catalog');

  async function batchesOf(history: History) {
    const { schemaVersion = SCHEMA_VERSION } = (await firstOf(history.batches())) ?? {};
    const batches = history.batches();
    return schemaVersion < SCHEMA_VERSION ? upgraded(db, accountId, batches) : batches;
  }
  const wonBy = histories.length > 1 ? await weigh(tx, histories) : undefined;
  for (const [side, history] of histories.entries()) {
    const batches = await batchesOf(history);
    for await (const { entries } of wonBy?.(side, batches) ?? batches) await load.add(entries);
  }
  await load.flush();

  const seen = Object.fromEntries(sides.map(({ diskId, claims }) => [diskId, claims]));
  await tx
    .insertInto('change_counters')
    .values({
      account_id: accountId,
      // Past every name as well, so that no new file takes the place of an old one.
      change: 1 + Math.max(...sides.flatMap((s) => [s.copy.lastNamed, ...Object.values(s.claims)])),
      restored: JSON.stringify({ past, seen } satisfies Restored),
      after_restore: 'start',
    })
    .execute();
}

async function tableNames(tx: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public'`.execute(tx);
  return rows.map(({ name }) => name);
}

/** The tombstones stay, if they can be read: the disk that has them may be away. */
async function emptyDatabase(tx: Database): Promise<void> {
  const before = await tableNames(tx);
  await sql`
    create temp table old_tombstones (tombstone json) on commit drop;
    do $$ begin
      insert into old_tombstones select to_json(tombstones) from tombstones;
    exception when others then null;
    end $$;
    drop schema if exists graphile_worker, public cascade;
    create schema public`.execute(tx);
  await migrate(tx, { inTransaction: true });
  const foreign = difference(before, await tableNames(tx));
  if (foreign.length === 0) return;
  throw new Error(
    `The database has to be rebuilt, but its table ${foreign[0]} is not Hearthroll's. ` +
      'Set DATABASE_URL to an empty database.',
  );
}

async function reportUnreadable(tx: Database, logger: Logger): Promise<void> {
  const lost = (await listCounters(tx)).filter((row) => row.after_restore === 'unreadable');
  if (lost.length === 0) return;
  const advice =
    `No disk has a readable catalog of the account ${lost.map((row) => row.account_id).join(', ')}. ` +
    'Its files were left untouched, and `hearthroll recover` gets its originals back.';
  if (!(await findOwner(tx))) throw new Error(advice);
  logger.error(advice);
}

/** All of it is one transaction, so a failure changes nothing. Resolves to the new epoch. */
export function rebuildDatabase(rebuild: Rebuild): Promise<string> {
  // The migrator takes a connection, but none of Kysely's own transactions.
  return rebuild.db.connection().execute(async (tx) => {
    await sql`begin; set local jit = off; set local work_mem = '32MB'`.execute(tx);
    let load: Load | undefined;
    try {
      await emptyDatabase(tx);
      load = await beginLoad(tx);
      for (const account of Object.entries(groupBy(rebuild.heads, (head) => head.accountId))) {
        await replay(rebuild, { tx, load }, account);
      }
      for (const { folder, diskId } of rebuild.disks) {
        if (diskId && (await readLabel(folder))?.diskId !== diskId) throw diskDroppedOut();
      }
      await sql`
        insert into tombstones
        select kept.* from old_tombstones, json_populate_record(null::tombstones, tombstone) kept
        on conflict do nothing`.execute(tx);
      await mend(tx, load);
      await load.finish();
      await reportUnreadable(tx, rebuild.logger);
      const epoch = await claimDatabase(tx, rebuild.deviceId);
      await sql`commit`.execute(tx);
      return epoch;
    } catch (error) {
      // No write that is under way may outlast the transaction.
      await load?.flush().catch(noop);
      await sql`rollback`.execute(tx);
      throw error;
    }
  });
}
