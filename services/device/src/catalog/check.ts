import type { Database } from '../database/tables';
import type { Mirror } from '../disks/mirror';
import { paths } from '../disks/paths';
import { isCatalogName, type JournalLine, soundLines } from './format';
import { claimDatabase, lastChange } from './queries';

async function lastChangeOnDisks(mirror: Mirror, accountId: string): Promise<number> {
  const names = (await mirror.list(paths.catalog(accountId))).filter(isCatalogName);
  let last = Number.parseInt(names.at(-1) ?? '0', 10);
  const journal = names.findLast((name) => name.endsWith('.journal'));
  if (!journal) return last;
  for await (const copy of mirror.copies(paths.catalog(accountId, journal))) {
    for (const line of soundLines<JournalLine>(copy)) last = Math.max(last, line.change);
  }
  return last;
}

/**
 * Resolves to the database's epoch. Rejects if the database is another device's, or knows less
 * than the disks do: working from it would write over their catalog.
 */
export async function checkDatabase(db: Database, mirror: Mirror, deviceId: string) {
  for (const accountId of await mirror.list(paths.accounts)) {
    if ((await lastChangeOnDisks(mirror, accountId)) > (await lastChange(db, accountId))) {
      throw new Error(
        'The database is behind the catalog on the disks, which were left untouched. ' +
          'Set DATABASE_URL to the database that belongs to them.',
      );
    }
  }
  const device = await claimDatabase(db, deviceId);
  if (device.id !== deviceId) {
    throw new Error('The database belongs to another device. Give this one its own.');
  }
  return device.epoch;
}
