import { HearthrollError } from '@hearthroll/contracts';
import { isEqual, maxBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { listAccountIds } from '../accounts/queries';
import {
  assertLevel,
  assertNoRowsLost,
  assertOutboxIsSound,
  callsForRebuildAtStart,
  type DiskHead,
  readHeads,
  UnfitDatabaseError,
} from '../catalog/check';
import type { Head } from '../catalog/copy';
import { cataloguedAccounts } from '../catalog/queries';
import { CATALOGUED_TABLES } from '../catalog/tables';
import { migrate } from '../database/connect';
import { SCHEMA_VERSION } from '../database/migrations';
import type { Database } from '../database/tables';
import type { Folder } from '../disks/folder';
import { type Disk, recordSoleDisk } from '../disks/labels';
import { withoutPlaintext } from '../log';
import { claimDatabase, findClaim } from './queries';

/** On the boot medium. It names an epoch, so it is spent once the database has been rebuilt. */
const UNFIT_FILE = 'unfit-database';
/** A start looks at no more. Each snapshot looks at them all. */
const ASSETS_SAMPLED = 100;

interface Storage {
  db: Database;
  deviceId: string;
  bootMedium: Folder;
  disks: Disk[];
  logger: Logger;
}

export const noteUnfit = (bootMedium: Folder, epoch: string) => bootMedium.write(UNFIT_FILE, epoch);

export function assertNotNewer(heads: Head[]): void {
  if (heads.every((head) => head.schemaVersion <= SCHEMA_VERSION)) return;
  throw new HearthrollError(
    'DISKS_TOO_NEW',
    'These disks were written by a newer Hearthroll. Update the server.',
  );
}

function asReason(error: unknown): { reason: unknown } {
  if (callsForRebuildAtStart(error)) return { reason: error };
  throw error;
}

async function examine({ db, deviceId, bootMedium }: Storage, heads: DiskHead[]) {
  const claim = await findClaim(db).catch((error: unknown) => void asReason(error));
  if (claim && claim.id !== deviceId) {
    throw new Error('The database belongs to another device. Give this one its own.');
  }
  const migrated = await migrate(db);
  const accountIds = await cataloguedAccounts(db);
  if (!claim && heads.length + accountIds.length === 0) {
    return { migrated, epoch: await claimDatabase(db, deviceId) };
  }
  if (!claim || claim.epoch === (await bootMedium.read(UNFIT_FILE))?.toString()) {
    throw new UnfitDatabaseError('The database is empty, or was found to be corrupt');
  }
  await assertLevel(db, claim.epoch, heads);
  await assertOutboxIsSound(db);
  const probes = CATALOGUED_TABLES.map((table) => `exists (select from ${table})`);
  await sql.raw(`select ${probes.join()}`).execute(db);
  for (const accountId of accountIds) await assertNoRowsLost(db, accountId, ASSETS_SAMPLED);
  return { migrated, epoch: claim.epoch };
}

/** While the disk that has every change is away, even a corrupt database knows more than the rest. */
async function assertNothingIsLost({ db, disks }: Storage): Promise<void> {
  if (disks.some((disk) => disk.state === 'ok')) return;
  const accountIds = await listAccountIds(db).catch((error: unknown) => void asReason(error));
  if (!accountIds?.length) return;
  throw new Error(
    'The database has to be rebuilt, but the disk that has every change is missing. Plug it in ' +
      'or, if it is lost for good, give the server an empty database.',
  );
}

/** A new board has no note of which disk is behind, and the other's keys are the ones in force. */
async function rankDisks({ bootMedium, disks }: Storage, heads: DiskHead[]): Promise<void> {
  const [first, second] = disks.map((disk) =>
    Object.fromEntries(
      heads.filter((head) => head.diskId === disk.diskId).map((h) => [h.accountId, h.claims]),
    ),
  );
  const latest = maxBy(heads, (head) => head.at);
  if (!latest || disks.some((disk) => disk.state !== 'ok') || isEqual(first, second)) return;
  await recordSoleDisk(bootMedium, latest.diskId);
  for (const disk of disks) if (disk.diskId !== latest.diskId) disk.state = 'degraded';
}

/** Migrates the database, or rebuilds it from the disks if it is empty, behind or corrupt. */
export async function prepareDatabase(storage: Storage) {
  const heads = await readHeads(storage.disks);
  assertNotNewer(heads);
  const found = await examine(storage, heads).catch(asReason);
  if (!('reason' in found)) return { ...found, heads };

  await assertNothingIsLost(storage);
  const { code } = withoutPlaintext(found.reason);
  storage.logger.warn({ code }, 'The database is being rebuilt from the disks');
  await rankDisks(storage, heads);
  const { rebuildDatabase } = await import('./rebuild');
  return { migrated: false, epoch: await rebuildDatabase({ ...storage, heads }), heads };
}
