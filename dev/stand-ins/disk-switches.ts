import { z } from 'zod';

export const diskSwitchesSchema = z.object({
  /** A worn disk says so when asked. A broken one can be read, but fails every write. */
  conditions: z.array(z.enum(['sound', 'worn', 'broken', 'unplugged'])).length(2),
  isFull: z.boolean(),
  /** Whether a blank third disk is plugged in. */
  hasSpare: z.boolean(),
});
export type DiskSwitches = z.infer<typeof diskSwitchesSchema>;

export const SOUND_DISKS: DiskSwitches = {
  conditions: ['sound', 'sound'],
  isFull: false,
  hasSpare: false,
};
