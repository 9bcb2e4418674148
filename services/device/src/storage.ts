import { once } from 'es-toolkit';
import type { Logger } from 'pino';
import { listAccountIds } from './accounts/queries';
import { createCatalog } from './catalog/catalog';
import { callsForRebuild } from './catalog/check';
import type { Context } from './context';
import { connect } from './database/connect';
import { inspectDisks, labelNewDisks } from './disks/labels';
import { Mirror } from './disks/mirror';
import { type DiskOptions, openFolders } from './disks/open';
import { createLog, type Log } from './log';
import { loadProfile } from './profile';
import { noteUnfit, prepareDatabase } from './restore/prepare';
import { createTraffic } from './traffic';
import { loadDeviceKey } from './vault/device-key';
import { createVault, type VaultOptions } from './vault/vault';

export interface StorageOptions extends DiskOptions, VaultOptions {
  databaseUrl: string;
  /** Until the owner gives it another. */
  name: string;
  logger: Logger;
  /** Called once the database turns out to be corrupt or behind. The next start rebuilds it. */
  onDatabaseUnfit?: () => void;
}

export type OnClose = (step: () => Promise<unknown>) => void;

/** Opens the disks and a database that is level with them. Only a new device's disks are written. */
export async function openStorage(options: StorageOptions, onClose: OnClose) {
  const { logger, now } = options;
  const plainLog = createLog(logger);
  const { db, pool } = connect(options.databaseUrl, plainLog);
  onClose(() => db.destroy());
  // A database that is out of reach stops the start before any disk is claimed.
  await db.connection().execute(async () => {});

  const { bootMedium, folders } = openFolders(options);
  const deviceKey = await loadDeviceKey(bootMedium, (id) => labelNewDisks(folders, id));
  const { deviceId } = deviceKey;
  const profile = await loadProfile(bootMedium, options.name);
  const disks = await inspectDisks(bootMedium, folders, deviceId);
  const { migrated, ...outset } = await prepareDatabase({
    db,
    deviceId,
    bootMedium,
    disks,
    logger,
  });
  // Every phone would be told that it is signed out, and would forget its key.
  if (!disks.some((disk) => disk.diskId) && (await listAccountIds(db)).length === 0) {
    throw new Error('The database is empty, and neither disk is there. Plug in the disks.');
  }

  const reportUnfit = once(() => {
    noteUnfit(bootMedium, outset.epoch).then(options.onDatabaseUnfit, (error) =>
      plainLog.fault('The database could not be marked for a rebuild', error),
    );
  });
  /** Every request and job reports its faults here, so this is where corruption comes to light. */
  const log: Log = {
    ...plainLog,
    fault(what, error, ids) {
      plainLog.fault(what, error, ids);
      if (callsForRebuild(error)) reportUnfit();
    },
  };

  const mirror = new Mirror(disks, bootMedium, log);
  const catalog = createCatalog(db, mirror, { ...outset, now });
  const vault = createVault(mirror, deviceKey, options);
  onClose(vault.close);
  const context: Context = {
    deviceId,
    profile,
    bootMedium,
    db,
    mirror,
    vault,
    catalog,
    traffic: createTraffic(),
    log,
    now,
  };
  return { context, pool, migrated, tls: deviceKey.tls };
}
