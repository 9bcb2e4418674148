import type { ColumnType } from 'kysely';
import type { Reach } from '../catalog/format';

/** What the restore that began this epoch found of one account. */
export interface Restored {
  /** How far the earlier epochs were read with nothing missing. */
  past: Reach;
  /** By disk id: how far that disk's catalog went, whatever was missing on the way. */
  seen: Record<string, Reach>;
}

export interface RestoreColumns {
  restored: ColumnType<Restored | null, string | undefined>;
  /** What the rest of a restore waits for. An unreadable account is left as it is on the disks. */
  after_restore: 'start' | 'unlock' | 'unreadable' | null;
}
