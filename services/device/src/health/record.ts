import { attempt } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Context } from '../context';

const FILE_NAME = 'disk-health.json';

const countsSchema = z.object({ fileCount: z.int(), mendedCount: z.int() });
const errorCountsSchema = z.record(z.string(), z.int());
const recordSchema = z.object({
  sinceMs: z.number(),
  lastCheck: countsSchema.extend({ endedAtMs: z.number() }).nullable(),
  /** The check that is under way, and how far it has come. */
  check: countsSchema.extend({ after: z.string(), errorsBefore: errorCountsSchema }).nullable(),
  /** By disk id. */
  errorCounts: errorCountsSchema,
  /** What was last seen in each of the two places. */
  seen: z.array(z.object({ name: z.string(), serial: z.string().nullable() }).nullable()),
});

export type HealthRecord = ReturnType<typeof createHealthRecord>;

/** What is known of the disks' past. It is on the boot medium, and losing it costs only a check. */
export function createHealthRecord({ bootMedium, log, now }: Context) {
  const inTurn = pLimit(1);
  const data: z.infer<typeof recordSchema> = {
    sinceMs: now(),
    lastCheck: null,
    check: null,
    errorCounts: {},
    seen: [null, null],
  };
  let saved = '';

  const save = () =>
    inTurn(async () => {
      const text = JSON.stringify(data);
      if (text !== saved) await bootMedium.write(FILE_NAME, text);
      saved = text;
    }).catch((error) => log.fault("The disks' record could not be saved", error));

  return {
    data,
    save,
    async load(): Promise<void> {
      saved = String(await bootMedium.read(FILE_NAME).catch(() => ''));
      Object.assign(data, attempt(() => recordSchema.parse(JSON.parse(saved)))[1]);
    },
  };
}
