import { z } from 'zod';

/** Three numbers. It names a folder on the device, so it can hold nothing else. */
export const versionSchema = z.string().regex(/^(0|[1-9]\d{0,8})(\.(0|[1-9]\d{0,8})){2}$/);

/** The progress, out of 100, at which each step of an update begins. */
export const UPDATE_STEP_STARTS = { downloading: 0, unpacking: 75, restarting: 90 } as const;

/** What stands between this device and a newer release. */
const updateObstacleSchema = z.enum(['platform', 'node', 'launcher', 'databaseRole']);
export type UpdateObstacle = z.infer<typeof updateObstacleSchema>;

const updateFailureSchema = z.enum([
  'noSpace',
  'downloadFailed',
  'tampered',
  'unpackFailed',
  'copyFailed',
  'crashed',
  'timedOut',
  'interrupted',
]);
export type UpdateFailure = z.infer<typeof updateFailureSchema>;

const updateOutcomeSchema = z.object({
  version: versionSchema,
  /** Null for a success. */
  failure: updateFailureSchema.nullable(),
  atMs: z.number(),
});
export type UpdateOutcome = z.infer<typeof updateOutcomeSchema>;

export const updateStatusSchema = z.object({
  /** The one that runs. */
  version: z.string(),
  check: z.enum(['noSource', 'unreachable', 'untrusted', 'upToDate', 'available']),
  /** What the source offers, unless that is older than what runs. */
  release: z
    .object({ version: versionSchema, notes: z.string(), byteSize: z.int().nullable() })
    .nullable(),
  obstacle: updateObstacleSchema.nullable(),
  /** Null unless an update is under way. */
  progress: z.number().nullable(),
  /** How the last update ended, for as long as that is news. */
  outcome: updateOutcomeSchema.nullable(),
});
export type UpdateStatus = z.infer<typeof updateStatusSchema>;

/** Names the version, so that the owner gets the one that they read about. */
export const updateRequestSchema = z.object({ version: versionSchema });
