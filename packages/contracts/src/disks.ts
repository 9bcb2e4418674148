import { z } from 'zod';
import { assetSchema, idSchema, partRoleSchema } from './assets';
import { diskStateSchema } from './device';
import { setupDiskSchema } from './setup';
import { pageQuerySchema } from './timeline';

export const DISK_CHECK_DAYS = 30;

/** What a disk says of itself. Each kind of disk leaves some of it out. */
export const smartSchema = z.object({
  passed: z.boolean(),
  temperatureC: z.number().nullable(),
  poweredOnHours: z.number().nullable(),
  unreadableSectors: z.number().nullable(),
  replacedSectors: z.number().nullable(),
  lifeUsedPercent: z.number().nullable(),
});
export type Smart = z.infer<typeof smartSchema>;

/** Why a disk is failed (the first two) or degraded. */
export const diskProblemSchema = z.enum([
  'missing',
  'notWriting',
  'behind',
  'failing',
  'worn',
  'errors',
]);
export type DiskProblem = z.infer<typeof diskProblemSchema>;

const spaceSchema = z.object({ usedBytes: z.number(), freeBytes: z.number() });
export type DiskSpace = z.infer<typeof spaceSchema>;

export const diskReportSchema = z.object({
  state: diskStateSchema,
  problem: diskProblemSchema.nullable(),
  /** Its maker and model, and its serial number, as they were last seen. */
  name: z.string().nullable(),
  serial: z.string().nullable(),
  space: spaceSchema.nullable(),
  /** Reads and writes that have failed since the last whole check began. */
  errorCount: z.int(),
  smart: smartSchema.nullable(),
});
export type DiskReport = z.infer<typeof diskReportSchema>;

const diskWorkSchema = z.object({
  kind: z.enum(['mirrorRebuild', 'diskCheck']),
  progress: z.number(),
  remaining: z.int(),
  /** It is tried again by itself. */
  heldUpBy: z.enum(['room', 'fault']).nullable(),
});
export type DiskWork = z.infer<typeof diskWorkSchema>;

export const diskHealthSchema = z.object({
  disks: z.array(diskReportSchema).length(2),
  /** What the mirror holds, and what uploads may still take. Null while no disk works. */
  space: spaceSchema.nullable(),
  isFull: z.boolean(),
  /** A new disk is being erased, which can outlast the request that asked for it. */
  isPreparing: z.boolean(),
  work: diskWorkSchema.nullable(),
  lastCheck: z.object({ endedAt: z.string(), fileCount: z.int(), mendedCount: z.int() }).nullable(),
  nextCheckAt: z.string(),
});
export type DiskHealth = z.infer<typeof diskHealthSchema>;

/** What each of an account's phones is told unasked. */
export const diskNewsSchema = z.object({
  states: z.array(diskStateSchema),
  isFull: z.boolean(),
  damagedCount: z.int(),
  /** It changes when another file is found damaged, so that phones look for what to send again. */
  damageMark: z.string(),
  /** Those whose copy of the account key is bad on both disks. */
  damagedSecrets: z.array(z.enum(['password', 'recovery'])),
});
export type DiskNews = z.infer<typeof diskNewsSchema>;

export const diskNumberSchema = z.coerce.number().pipe(z.literal([1, 2]));

/** Whether a disk can be replaced now, and by which of those that are plugged in. */
export const replacementSchema = z.object({
  /**
   * What the new disk would be filled from. `behind`: the other disk missed changes, which would be
   * lost. `catchingUp`: the other still needs this one. `none`: the other does not work.
   */
  source: z.enum(['complete', 'behind', 'catchingUp', 'none']),
  neededBytes: z.number(),
  offers: z.array(
    z.object({
      disk: setupDiskSchema,
      /** The very disk that is being replaced. */
      isOld: z.boolean(),
      isTooSmall: z.boolean(),
    }),
  ),
});
export type Replacement = z.infer<typeof replacementSchema>;

export const replaceRequestSchema = z.object({
  /** As it was offered. Sending it agrees to its being erased. */
  disk: setupDiskSchema,
  /** Needed where the source is `behind`. */
  acceptsLoss: z.boolean().default(false),
});
export type ReplaceRequest = z.infer<typeof replaceRequestSchema>;

export const damagedFileSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  byteSize: z.number(),
  role: z.enum(['original', 'earlier', ...partRoleSchema.options]),
  asset: assetSchema,
});
export type DamagedFile = z.infer<typeof damagedFileSchema>;

export const damagedQuerySchema = pageQuerySchema.extend({ cursor: idSchema.optional() });
export const damagedPageSchema = z.object({
  files: z.array(damagedFileSchema),
  nextCursor: z.string().nullable(),
});
export type DamagedPage = z.infer<typeof damagedPageSchema>;

/** Versions, counts and codes: no name, id, address, serial number or key. */
export const deviceDiagnosticsSchema = z.object({
  serverVersion: z.string(),
  system: z.record(z.string(), z.union([z.string(), z.number()])),
  health: diskHealthSchema.extend({
    disks: z.array(diskReportSchema.omit({ name: true, serial: true })),
  }),
  jobs: z.array(z.object({ kind: z.string(), lastError: z.string().nullable(), count: z.int() })),
  faults: z.array(
    z.object({ at: z.string(), what: z.string(), code: z.string(), frames: z.array(z.string()) }),
  ),
});
export type DeviceDiagnostics = z.infer<typeof deviceDiagnosticsSchema>;
