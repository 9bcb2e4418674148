import { listAccountIds } from '../accounts/queries';
import { checkDatabase } from '../catalog/check';
import { connect, migrate } from '../database/connect';
import type { DeviceOptions } from '../device';
import { Folder } from '../disks/folder';
import { inspectDisks } from '../disks/labels';
import { Mirror } from '../disks/mirror';
import type { Log } from '../log';

/**
 * Whether anyone has an account here, whatever the setup record says. It rejects a database that
 * would stop the device later, before setup can erase a disk or replace a sign-in.
 */
export async function isInUse(
  options: DeviceOptions,
  deviceId: string,
  log: Log,
): Promise<boolean> {
  const bootMedium = new Folder(options.stateDir);
  const folders = options.diskDirs.map((root) => new Folder(root));
  const mirror = new Mirror(await inspectDisks(bootMedium, folders, deviceId), bootMedium, log);
  const { db } = connect(options.databaseUrl, log);
  try {
    await migrate(db);
    await checkDatabase(db, mirror, deviceId);
    return (await listAccountIds(db)).length > 0;
  } finally {
    await db.destroy();
  }
}
