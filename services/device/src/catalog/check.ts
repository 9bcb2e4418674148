/** Whether the database is fit to work from. One that is not must never be written over the catalog. */
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Disk } from '../disks/labels';
import { paths } from '../disks/paths';
import { type Head, openCopy } from './copy';
import { covers, furthestOf } from './format';
import { listCounters } from './queries';

/** PostgreSQL's codes for bad data, a bad index and a lost file. */
const CORRUPTION_CODES = ['XX001', 'XX002', '58P01'];
/** A table, column, function or schema that is missing, a table in the way, and an internal fault. */
const BROKEN_SCHEMA_CODES = ['42P01', '42703', '42883', '3F000', '42P07', 'XX000'];

export class UnfitDatabaseError extends Error {
  readonly code = 'DATABASE_UNFIT';
}

function hasCode(error: unknown, codes: string[]): boolean {
  if (!(error instanceof Error)) return false;
  return ('code' in error && codes.includes(String(error.code))) || hasCode(error.cause, codes);
}

export const callsForRebuild = (error: unknown) =>
  error instanceof UnfitDatabaseError || hasCode(error, CORRUPTION_CODES);

/** For the few plain statements of a start, in which nothing else explains such an error. */
export const callsForRebuildAtStart = (error: unknown) =>
  callsForRebuild(error) || hasCode(error, BROKEN_SCHEMA_CODES);

export interface DiskHead extends Head {
  accountId: string;
  diskId: string;
  /** The disk is not known to have missed any write. */
  isCurrent: boolean;
}

/** One for each account of which one of the device's disks has a catalog or a key. */
export async function readHeads(disks: readonly Disk[], only?: string[]): Promise<DiskHead[]> {
  const heads = [];
  for (const { folder, diskId, state } of disks) {
    if (!diskId) continue;
    for (const accountId of only ?? (await folder.list(paths.accounts).catch(() => [])) ?? []) {
      const head = await (await openCopy(folder, accountId)).head();
      const wrap = paths.passphraseWrap(accountId, 'password');
      if (head.schemaVersion === 0 && !(await folder.sizeOf(wrap).catch(() => 0))) continue;
      heads.push({ ...head, accountId, diskId, isCurrent: state === 'ok' });
    }
  }
  return heads;
}

/** Rejects if a disk knows anything that the database does not. */
export async function assertLevel(db: Database, epoch: string, heads: DiskHead[]): Promise<void> {
  const counters = await listCounters(db);
  for (const { accountId, diskId, claims } of heads) {
    const counter = counters.find((row) => row.account_id === accountId);
    const { past, seen } = counter?.restored ?? {};
    if (counter && covers(furthestOf({ [epoch]: counter.change }, past, seen?.[diskId]), claims)) {
      continue;
    }
    throw new UnfitDatabaseError('The database is behind the catalog on the disks');
  }
}

/**
 * Rows can vanish with no error, as on a page that was zeroed. Rejects if the account has fewer
 * whole assets than its timeline counts, looking no further than `atMost`.
 */
export async function assertNoRowsLost(
  db: Database,
  accountId: string,
  atMost: number | null = null,
): Promise<void> {
  const { rows } = await sql`
    select from device
    where (exists (select from accounts where id = ${accountId})
        or exists (select from tombstones where id = ${accountId}))
      and (
        select least(coalesce(sum(count), 0), ${atMost}) from timeline_days
        where account_id = ${accountId}
      ) <= (
        select count(*) from (
          select from assets
          join asset_versions version on version.id = current_version_id
          join asset_parts part on part.asset_id = assets.id and role = 'original'
          join files on files.id = part.file_id
          where assets.account_id = ${accountId} and deleted_at is null
          limit ${atMost}
        ) whole
      )`.execute(db);
  if (rows.length === 0) throw new UnfitDatabaseError('The database has lost rows');
}

/** Rejects if the outbox would journal the loss of an asset that nobody purged or erased. */
export async function assertOutboxIsSound(db: Database): Promise<void> {
  const { rows } = await sql`
    select from catalog_outbox join accounts on accounts.id = account_id
    where entry ->> 'table' = 'assets' and entry ->> 'remove' is not null and erasing is null
      and not exists (select from tombstones where id = entry ->> 'remove')
    limit 1`.execute(db);
  if (rows.length > 0)
    throw new UnfitDatabaseError('Assets were deleted from the database by hand');
}
