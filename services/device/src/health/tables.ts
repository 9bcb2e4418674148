import type { Generated } from 'kysely';
import type { Owned } from '../database/owned';

export interface HealthTables {
  /** Files with no whole copy. One is confirmed once its key has failed to piece it together. */
  damaged_files: Owned & { is_tried: Generated<boolean>; confirmed_at: Date | null };
}
