import { z } from 'zod';
import { contentHashSchema, idSchema } from './assets';
import { MAX_BATCH_SIZE } from './limits';
import { INVISIBLE } from './titles';

export const MAX_CAPTION_CHARS = 4000;
export const EARLIEST_YEAR = 1826;
export const LATEST_YEAR = 2200;

const LINE_BREAKS = /\r\n?|[\p{Zl}\p{Zp}]/gu;
const CONTROLS = /[^\P{Cc}\n]/gu;

/** It may have several lines. An empty one is no caption. */
export const captionSchema = z
  .string()
  .normalize('NFC')
  .overwrite((text) =>
    text.replace(LINE_BREAKS, '\n').replace(CONTROLS, ' ').replace(INVISIBLE, ''),
  )
  .trim()
  .max(MAX_CAPTION_CHARS);

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const correctableSchema = z.enum(['takenAt', 'place', 'caption']);
export type Correctable = z.infer<typeof correctableSchema>;

/** New values for one asset. What is left out stays as it is. */
export const correctionSchema = z.strictObject({
  assetId: idSchema,
  /** Of any of its files. It finds a Live clip or RAW that has meanwhile joined another asset. */
  contentHash: contentHashSchema.optional(),
  /**
   * `2019-07-14T15:00:00+01:00` is an instant and its offset. With `Z` it is an instant whose
   * offset is not known, and with neither it is what a clock showed there.
   */
  takenAt: z.iso.datetime({ offset: true, local: true }).optional(),
  /** An IANA name or `-08:00`, for a `takenAt` that has no offset. */
  timeZone: z.string().max(64).optional(),
  /** Null for nowhere. */
  place: pointSchema.nullish(),
  caption: captionSchema.optional(),
  favourite: z.boolean().optional(),
  /** A sidecar's values that win over the file's own where they clearly differ, as corrected ones do. */
  overrules: z
    .array(correctableSchema.exclude(['caption']))
    .max(2)
    .optional(),
  /** Takes back the user's own corrections of these. */
  reset: z.array(correctableSchema).max(correctableSchema.options.length).optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

/**
 * `user` wins over everything. `sidecar` gives way to the user and, but for `overrules`, to the
 * file's own capture time and coordinates. It never takes back an earlier sidecar's value, and
 * marks a favourite only once.
 */
export const correctionSourceSchema = z.enum(['user', 'sidecar']);
export type CorrectionSource = z.infer<typeof correctionSourceSchema>;

/** Sending it again changes nothing more. */
export const correctionRequestSchema = z.object({
  source: correctionSourceSchema,
  corrections: z.array(correctionSchema).min(1).max(MAX_BATCH_SIZE),
});
export type CorrectionRequest = z.infer<typeof correctionRequestSchema>;

/** The index of each correction whose asset was not found. All others were made. */
export const correctionReplySchema = z.object({ missing: z.array(z.int()) });
export type CorrectionReply = z.infer<typeof correctionReplySchema>;
