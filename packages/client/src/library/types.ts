import type { Asset, Delta, UploadState } from '@hearthroll/contracts';
import type { BackupEngine, UploadJob } from '../backup/types';
import type { MediaStore } from '../media-store/types';
import type { Observable } from '../observable';
import type { KeyValueStore } from '../ports';

/** One tile: a photo on the device, on this phone, or on both. */
export interface TimelineItem {
  /** Stays the same while the item is on screen, also when its upload finishes. */
  key: string;
  takenAt: string;
  uploadState: UploadState;
  asset: Asset | null;
  local: UploadJob | null;
}

export interface TimelineDay {
  day: string;
  count: number;
  /** The position of its first item in the whole timeline. */
  start: number;
}

export interface LibraryState {
  /** `unavailable`: there is no saved timeline, and the device did not answer. */
  phase: 'loading' | 'ready' | 'unavailable';
  days: TimelineDay[];
  count: number;
  /** Grows whenever `itemAt` may answer differently. */
  revision: number;
  /** The last call to the device failed, so what is not loaded will not come for now. */
  outOfReach: boolean;
}

export interface LibraryOptions {
  media: MediaStore;
  backup: Pick<BackupEngine, 'jobs' | 'onJobsChanged'>;
  /** Belongs to one account. The library's keys start with `library/`. */
  storage: KeyValueStore;
  /**
   * For other copies of assets: gets every change before the library counts it as seen, or null
   * where it caught up without them. It must not reject.
   */
  onDeltas?: (deltas: Delta[] | null) => Promise<void>;
}

/** Phone and device photos as one list, newest first, loaded only where someone looks. */
export interface Library {
  state: Observable<LibraryState>;
  /** Undefined until that part of the timeline is loaded. */
  itemAt(index: number): TimelineItem | undefined;
  /** Where a loaded item now stands; -1 once it has gone. */
  indexOf(key: string): number;
  /** A day's count without what is on this phone alone. The day need not be loaded. */
  countOnDevice(day: string): number;
  /**
   * Loads the items from `first` to `last`: from the saved copy, else from the device. It never
   * rejects. The last few ranges asked for stay loaded; earlier ones may be given up.
   */
  load(first: number, last: number): Promise<void>;
  /** Catches up with the device. It never rejects; calls that overlap share the work. */
  refresh(): Promise<void>;
  close(): Promise<void>;
}
