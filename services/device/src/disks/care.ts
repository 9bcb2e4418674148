import { setupDiskSchema, smartSchema } from '@hearthroll/contracts';
import { z } from 'zod';
import type { DiskTools } from '../setup/board';

export const examinationSchema = setupDiskSchema.omit({ holds: true }).extend({
  serial: z.string().nullable(),
  /** Null where the disk, or its USB case, does not tell. */
  smart: smartSchema.nullable(),
});
type Examination = z.infer<typeof examinationSchema>;

/** The board's disk tools, as a device that is in use needs them. */
export interface DiskCare extends DiskTools {
  /** The disk that is mounted there, if one is. */
  examine(mountPoint: string): Promise<Examination | null>;
  /** Mounts the disk that belongs there, if it has been plugged in again. */
  remount(mountPoint: string): Promise<void>;
}
