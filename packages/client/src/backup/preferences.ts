import { attempt } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { KeyValueStore } from '../ports';
import type { BackupSettings } from './types';

const KEY = 'backup/preferences';

/** The settings that decide which items belong in the queue. */
const scopeSchema = z.object({
  includeVideos: z.boolean().default(true),
  albumIds: z.array(z.string()).nullable().default(null),
});
export type Scope = z.infer<typeof scopeSchema>;

const valuesSchema = z.object({
  settings: scopeSchema
    .extend({
      enabled: z.boolean().default(true),
      wifiOnly: z.boolean().default(true),
      keepAwake: z.boolean().nullable().default(null),
    })
    .prefault({}),
  /** From a change of scope until a whole scan, the queue may hold what is no longer wanted. */
  scopeChanged: z.boolean().default(false),
  /** The device's epoch when the done jobs were last known to be on it. */
  checkedEpoch: z.string().nullable().default(null),
});
type Values = z.infer<typeof valuesSchema>;

export function scopeOf({ includeVideos, albumIds }: BackupSettings): Scope {
  return { includeVideos, albumIds };
}

/** All that the engine saves beside its jobs. */
export function createPreferences(storage: KeyValueStore, startsOff = false) {
  const defaults = valuesSchema.parse({ settings: { enabled: !startsOff } });
  const oneAtATime = pLimit(1);
  let values: Values | undefined;

  async function read(): Promise<Values> {
    const text = (await storage.getMany([KEY]))[KEY] ?? '';
    const [, saved] = attempt(() => valuesSchema.parse(JSON.parse(text)));
    return saved ?? defaults;
  }

  return {
    get: () => values ?? defaults,

    load: () => oneAtATime(async () => (values ??= await read())),

    /** A change takes effect once it is saved, so a restart never undoes what was shown. */
    update: (change: (current: Values) => Partial<Values>) =>
      oneAtATime(async () => {
        values ??= await read();
        const next = { ...values, ...change(values) };
        await storage.setMany({ [KEY]: JSON.stringify(next) });
        values = next;
      }),
  };
}
