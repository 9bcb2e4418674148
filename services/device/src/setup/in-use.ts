import { listAccountIds } from '../accounts/queries';
import { connect } from '../database/connect';
import type { Database } from '../database/tables';
import { inspectDisks } from '../disks/labels';
import { openFolders } from '../disks/open';
import { createLog } from '../log';
import { prepareDatabase } from '../restore/prepare';
import type { StorageOptions } from '../storage';

/** A device that waits for setup keeps no connection open. */
export function withDatabase<T>(options: StorageOptions, work: (db: Database) => Promise<T>) {
  const { db } = connect(options.databaseUrl, createLog(options.logger));
  return work(db).finally(() => db.destroy());
}

/**
 * Whether anyone has an account here or on this device's disks, whatever the setup record says. It
 * rejects a database that would stop the device later, before setup can erase a disk or replace a
 * sign-in.
 */
export async function isInUse(options: StorageOptions, deviceId: string): Promise<boolean> {
  const { bootMedium, folders } = openFolders(options);
  const disks = await inspectDisks(bootMedium, folders, deviceId);
  return withDatabase(options, async (db) => {
    await prepareDatabase({ db, deviceId, bootMedium, disks, logger: options.logger });
    return (await listAccountIds(db)).length > 0;
  });
}
