import { availableParallelism } from 'node:os';
import { clamp, once } from 'es-toolkit';
import { accountRoutes } from './accounts/routes';
import { createAccountService, type NewAccount } from './accounts/service';
import { assetRoutes } from './assets/routes';
import { createAssetService } from './assets/service';
import { requireSignIn } from './auth/hooks';
import { createAuthService } from './auth/service';
import type { TokenVerifier } from './auth/token-verifier';
import { deletionRoutes } from './deletion/routes';
import { createDeletionService } from './deletion/service';
import { downloadRoutes } from './downloads/routes';
import { createDownloadService } from './downloads/service';
import { eventRoutes } from './events/routes';
import { createEventService } from './events/service';
import { createErasure, type ErasureOptions } from './family/erasure';
import { familyRoutes } from './family/routes';
import { createFamilyService } from './family/service';
import { createFeatures } from './features';
import type { CopyOptions } from './feed/copies';
import type { Api } from './http/api';
import { listen } from './http/listener';
import { enqueueSnapshot } from './jobs/queue';
import { startJobs } from './jobs/runner';
import { createMediaProcessor } from './media';
import { createPlaces } from './places/service';
import { createProcessingService } from './processing/service';
import { remoteRoutes } from './remote/routes';
import { createRemoteService, type RemoteOptions } from './remote/service';
import { addNewOwner, type NewOwner } from './setup/new-owner';
import { isOwnersPhone } from './setup/queries';
import { statusRoutes } from './status/routes';
import { allTasks } from './status/tasks';
import { type OnClose, openStorage, type StorageOptions } from './storage';
import { updateRoutes } from './updates/routes';
import { createUpdateService, type UpdateOptions } from './updates/service';
import { createTrial } from './updates/trial';
import { uploadRoutes } from './uploads/routes';
import { createUploadService } from './uploads/service';
import type { VisionOptions } from './vision/types';

/** One core is left for uploads and browsing. */
const BACKGROUND_JOBS = clamp(availableParallelism() - 1, 1, 3);

export interface DeviceOptions
  extends CopyOptions, ErasureOptions, RemoteOptions, StorageOptions, UpdateOptions, VisionOptions {
  host: string;
  /** 0 takes any free port. */
  port: number;
  verifyToken: TokenVerifier;
  /** Straight after setup. Their account is made before the device answers anyone. */
  newOwner?: NewOwner;
  /** In place of tidying every night. */
  crontab?: string;
}

export interface RunningDevice {
  id: string;
  port: number;
  addAccount(account: NewAccount): Promise<void>;
  isOwnersPhone(phoneId: string): Promise<boolean>;
  close(): Promise<void>;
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
  const places = createPlaces();
  onClose(places.close);
  const processing = createProcessingService(context, media, places);
  const remote = createRemoteService(context, tls, options);
  const { activity } = erasure;
  const parts = { options, activity, auth, media, places, processing, remote, uploads };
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
  const jobs = await startJobs(pool, log, BACKGROUND_JOBS, handlers, options.crontab);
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
  function pages(site: Api): void {
    trial.holdRequests(site);
    for (const feature of features.all) feature.pages?.(site);
  }
  const home = await listen({ tls, host: options.host, port: options.port, log, pages }, (api) => {
    trial.holdRequests(api);
    requireSignIn(api, auth);
    erasure.activity.trackRequests(api);
    familyRoutes(api, createFamilyService(context, { accounts, auth, erasure }));
    statusRoutes(api, context, tasks);
    updateRoutes(api, updates);
    accountRoutes(api, accounts, auth);
    remoteRoutes(api, remote);
    uploadRoutes(api, uploads);
    deletionRoutes(api, deletion);
    api.register(async (browsed: Api) => {
      context.traffic.watch(browsed);
      assetRoutes(browsed, createAssetService(context));
      downloadRoutes(
        browsed,
        createDownloadService(context, media, processing, features.all, features.playback),
      );
    });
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
