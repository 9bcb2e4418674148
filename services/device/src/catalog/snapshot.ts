import { SCHEMA_VERSION } from '../database/migrations';
import type { Database } from '../database/tables';
import { appendToMirror, whileRoomLasts } from '../disks/append';
import type { Mirror } from '../disks/mirror';
import { paths } from '../disks/paths';
import { catalogName, encodeLine } from './format';
import type { Journal } from './journal';
import { everyRow, lastChange } from './queries';

async function* snapshotLines(tx: Database, accountId: string, change: number) {
  yield [encodeLine({ schemaVersion: SCHEMA_VERSION, change })];
  let entryCount = 0;
  for await (const entries of everyRow(tx, accountId)) {
    entryCount += entries.length;
    yield [encodeLine({ entries })];
  }
  yield [encodeLine({ entryCount })];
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
  const name = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const change = await lastChange(tx, accountId);
      const lines = whileRoomLasts(mirror, snapshotLines(tx, accountId, change));
      await appendToMirror(mirror, pathOf('draft'), 0, lines);
      return catalogName(change, 'snapshot');
    })
    .catch(async (error: unknown) => {
      await mirror.remove([pathOf('draft')]);
      throw error;
    });
  await mirror.move(pathOf('draft'), pathOf(name));
  await mirror.remove(replaced.filter((old) => old !== name).map(pathOf));
}
