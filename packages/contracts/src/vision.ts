import { z } from 'zod';

/** The most pictures that one description finds. */
export const MAX_FREE_TEXT_RESULTS = 1000;

const freeTextFailureSchema = z.enum(['noSpace', 'downloadFailed', 'unusable']);
export type FreeTextFailure = z.infer<typeof freeTextFailureSchema>;

/** For the whole device. It is `unavailable` where the settings name no source for its model. */
const freeTextStatusSchema = z.object({
  state: z.enum(['unavailable', 'off', 'preparing', 'on', 'failed']),
  failure: freeTextFailureSchema.nullable(),
  /** Whether switching it on would download the model. */
  needsDownload: z.boolean(),
});
export type FreeTextStatus = z.infer<typeof freeTextStatusSchema>;

export const visionStatusSchema = z.object({
  /** False on a device whose settings have turned the models off. */
  hasModels: z.boolean(),
  /** For the caller's account. */
  faceRecognition: z.boolean(),
  freeText: freeTextStatusSchema,
});
export type VisionStatus = z.infer<typeof visionStatusSchema>;

export const visionSwitchSchema = z.object({ enabled: z.boolean() });
