import { availableParallelism } from 'node:os';
import { clamp, once } from 'es-toolkit';
import type { Logger } from 'pino';
import { accountRoutes } from './accounts/routes';
import { createAccountService, type NewAccount } from './accounts/service';
import { assetRoutes } from './assets/routes';
import { createAssetService } from './assets/service';
import { requireSignIn } from './auth/hooks';
import { createAuthService } from './auth/service';
import type { TokenVerifier } from './auth/token-verifier';
import { createCatalog } from './catalog/catalog';
import { checkDatabase } from './catalog/check';
import type { Context } from './context';
import { connect, migrate } from './database/connect';
import { deletionRoutes } from './deletion/routes';
import { createDeletionService } from './deletion/service';
import { Folder } from './disks/folder';
import { inspectDisks, labelNewDisks } from './disks/labels';
import { Mirror } from './disks/mirror';
import { downloadRoutes } from './downloads/routes';
import { createDownloadService } from './downloads/service';
import { eventRoutes } from './events/routes';
import { createEventService } from './events/service';
import { createErasure, type ErasureOptions } from './family/erasure';
import { familyRoutes } from './family/routes';
import { createFamilyService } from './family/service';
import { createFeatures } from './features';
import { listen } from './http/listener';
import { enqueueSnapshot } from './jobs/queue';
import { startJobs } from './jobs/runner';
import { createLog } from './log';
import { createMediaProcessor } from './media';
import { createProcessingService } from './processing/service';
import { loadProfile } from './profile';
import { remoteRoutes } from './remote/routes';
import { createRemoteService, type RemoteOptions } from './remote/service';
import { addNewOwner, type NewOwner } from './setup/new-owner';
import { isOwnersPhone } from './setup/queries';
import { statusRoutes } from './status/routes';
import { allTasks } from './status/tasks';
import { updateRoutes } from './updates/routes';
import { createUpdateService, type UpdateOptions } from './updates/service';
import { createTrial } from './updates/trial';
import { uploadRoutes } from './uploads/routes';
import { createUploadService } from './uploads/service';
import { loadDeviceKey } from './vault/device-key';
import { createVault, type VaultOptions } from './vault/vault';

/** One core is left for uploads and browsing. */
const BACKGROUND_JOBS = clamp(availableParallelism() - 1, 1, 3);

export interface DeviceOptions extends ErasureOptions, RemoteOptions, UpdateOptions, VaultOptions {
  databaseUrl: string;
  /** On the boot medium. It holds the device key. */
  stateDir: string;
  diskDirs: readonly [string, string];
  /** Until the owner gives it another. */
  name: string;
  host: string;
  /** 0 takes any free port. */
  port: number;
  verifyToken: TokenVerifier;
  logger: Logger;
  /** Straight after setup. Their account is made before the device answers anyone. */
  newOwner?: NewOwner;
}

export interface RunningDevice {
  id: string;
  port: number;
  addAccount(account: NewAccount): Promise<void>;
  isOwnersPhone(phoneId: string): Promise<boolean>;
  close(): Promise<void>;
}

type OnClose = (step: () => Promise<unknown>) => void;

async function openStorage(options: DeviceOptions, onClose: OnClose) {
  const log = createLog(options.logger);
  const { db, pool } = connect(options.databaseUrl, log);
  onClose(() => db.destroy());
  const migrated = await migrate(db);

  const bootMedium = new Folder(options.stateDir);
  const folders = options.diskDirs.map((root) => new Folder(root));
  const deviceKey = await loadDeviceKey(bootMedium, (id) => labelNewDisks(folders, id));
  const { deviceId } = deviceKey;
  const profile = await loadProfile(bootMedium, options.name);
  const mirror = new Mirror(await inspectDisks(bootMedium, folders, deviceId), bootMedium, log);

  const catalog = createCatalog(db, mirror, await checkDatabase(db, mirror, deviceId));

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
    log,
    now: options.now,
  };
  return { context, pool, migrated, tls: deviceKey.tls };
}

async function assemble(options: DeviceOptions, onClose: OnClose) {
  const { context, pool, migrated, tls } = await openStorage(options, onClose);
  const { db, catalog, log } = context;
  const trial = createTrial(options.launcher);
  await trial.holdStep(async () => {
    for (const accountId of await catalog.accountIds()) {
      // With no sound disk the device still starts, to say so and to serve what it can read.
      await catalog.settle(accountId).catch((error) => log.fault('The journal is behind', error));
    }
  });

  const media = createMediaProcessor({ concurrency: BACKGROUND_JOBS, now: options.now });
  const auth = createAuthService(context, options.verifyToken);
  const accounts = createAccountService(context, auth);
  const uploads = createUploadService(context);
  const deletion = createDeletionService(context);
  const erasure = createErasure(context, { auth, uploads }, options);
  const processing = createProcessingService(context, media);
  const remote = createRemoteService(context, tls, options);
  const { activity } = erasure;
  const parts = { options, activity, auth, media, processing, remote, uploads };
  const features = createFeatures(context, parts);

  const handlers = trial.holdJobs({
    ...features.jobs,
    ...erasure.jobs,
    analyse: (job) => erasure.activity.track(job.accountId, processing.analyse(job)),
    erase: deletion.erase,
    snapshot: ({ accountId }) => catalog.snapshot(accountId),
    async tidy() {
      await erasure.beginOverdue();
      await uploads.clearAbandoned();
      for (const feature of features.all) await feature.tidy?.();
      for (const accountId of await catalog.accountIds()) {
        await deletion.purgeExpired(accountId);
        await enqueueSnapshot(db, accountId);
      }
    },
  });
  const jobs = await startJobs(pool, log, BACKGROUND_JOBS, handlers);
  // Closing the decoders cuts short the jobs that the queue waits for.
  onClose(() =>
    Promise.all([
      jobs.stop(),
      media.close(),
      ...features.all.map(async (feature) => feature.close?.()),
    ]),
  );
  onClose(trial.close);
  if (options.newOwner) await addNewOwner(accounts, options.newOwner);
  await trial.holdStep(() => erasure.catchUp());
  for (const feature of features.all) await trial.holdStep(async () => feature.start?.());
  for (const accountId of migrated ? await catalog.accountIds() : []) {
    await enqueueSnapshot(db, accountId);
  }

  const updates = createUpdateService(context, options);
  onClose(updates.close);
  const tasks = allTasks([
    { tasksOf: async () => updates.tasks(), onTasksChange: updates.onChange },
    processing,
    ...features.all,
  ]);
  const home = await listen({ tls, host: options.host, port: options.port, log }, (api) => {
    trial.holdRequests(api);
    requireSignIn(api, auth);
    erasure.activity.trackRequests(api);
    familyRoutes(api, createFamilyService(context, { accounts, auth, erasure }));
    statusRoutes(api, context, tasks);
    updateRoutes(api, updates);
    accountRoutes(api, accounts, auth);
    remoteRoutes(api, remote);
    uploadRoutes(api, uploads);
    assetRoutes(api, createAssetService(context));
    deletionRoutes(api, deletion);
    downloadRoutes(api, createDownloadService(context, media, processing));
    for (const feature of features.all) feature.routes?.(api);
    eventRoutes(api, createEventService(context, auth, tasks));
  });
  onClose(() => home.close());
  onClose(remote.close);
  await remote.start(home);
  trial.reportUp();

  return {
    id: context.deviceId,
    port: home.port,
    isOwnersPhone: (phoneId: string) => isOwnersPhone(db, phoneId),
    addAccount: (account: NewAccount) => accounts.add(account),
  };
}

export async function startDevice(options: DeviceOptions): Promise<RunningDevice> {
  const closingSteps: Parameters<OnClose>[0][] = [];
  const close = once(async () => {
    for (const step of closingSteps) await step();
  });
  try {
    return { ...(await assemble(options, (step) => closingSteps.unshift(step))), close };
  } catch (error) {
    await close();
    throw error;
  }
}
