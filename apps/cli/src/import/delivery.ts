import type { PreparedFile } from '@hearthroll/client';
import type { PartRole } from '@hearthroll/contracts';
import type { MediaEntry } from './entry';

/** One file for the device. */
export interface Parcel {
  file: MediaEntry;
  /** When it was taken, and when it was last saved: for a file that holds no date. */
  takenMs: number | null;
  savedMs: number;
  /** Whether it comes back if it was deleted on the device. */
  restores: boolean;
  partOf?: { original: Arrival; role: PartRole };
}

export interface Arrival extends Omit<PreparedFile, 'handle'> {
  outcome: 'sent' | 'known';
  file: MediaEntry;
  /** Null in a dry run. */
  assetId: string | null;
}

export type Receipt = Arrival | { outcome: 'deleted' } | { outcome: 'failed'; reason: string };

export interface Courier {
  /** Gives a receipt for each parcel's file. `onProgress` is told how far these have come. */
  deliver(
    parcels: Parcel[],
    onProgress: (fileCount: number, byteCount: number) => void,
  ): Promise<Map<MediaEntry, Receipt>>;
}
