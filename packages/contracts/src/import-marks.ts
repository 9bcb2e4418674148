import { z } from 'zod';
import { contentHashSchema } from './assets';
import { MAX_BATCH_SIZE } from './limits';

const stepSchema = z.string().min(1).max(64);

/** Says that an import has taken some step. One for a stored file lasts as long as that file. */
const importMarkSchema = z.object({ contentHash: contentHashSchema.optional(), step: stepSchema });
export type ImportMark = z.infer<typeof importMarkSchema>;

export const importMarksSchema = z.object({ marks: z.array(importMarkSchema).max(MAX_BATCH_SIZE) });
