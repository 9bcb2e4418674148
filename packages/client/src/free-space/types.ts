import type { BackupEngine, JobFault } from '../backup/types';
import type { FileAccess, LocalItem, LocalSource, PreparedFile, PrepareOptions } from '../ports';
import type { Session } from '../session/types';

/** How an item stands in the phone's library at this moment. */
export interface LocalStanding extends Pick<LocalItem, 'localId' | 'modifiedMs'> {
  /** False where the system lets no app remove it, as with photos synced from a computer. */
  isRemovable: boolean;
  /** Removing it would take along files that `listParts` does not give, such as a burst's shots. */
  hasUnlistedFiles: boolean;
}

export interface FreeableLibrary extends LocalSource {
  /** Reads the library's index alone. Items that are gone are left out. */
  inspect(localIds: string[]): Promise<LocalStanding[]>;
  /** Hashes a part where it lies, so it works on a full phone. It never downloads from iCloud. */
  measure(
    ref: string,
    options: Omit<PrepareOptions, 'allowNetwork'>,
  ): Promise<Omit<PreparedFile, 'handle'>>;
}

export interface FreeSpacePorts {
  session: Pick<Session, 'call'>;
  backup: Pick<BackupEngine, 'jobs' | 'forget' | 'sendAgain'>;
  files: Pick<FileAccess, 'listParts'>;
  photos: FreeableLibrary;
  /** Resolves once the person is there to answer a prompt. */
  untilInFront(signal: AbortSignal): Promise<void>;
  /** Shows the system's prompt, which removes the items. False if the person declines. */
  askToRemove(localIds: string[]): Promise<boolean>;
}

export type StayReason =
  | 'unsent'
  | 'changed'
  | 'partMissing'
  | 'deleted'
  | 'unsound'
  | 'noPicture'
  | 'inCloud'
  | 'unreadable'
  | 'unlistedFiles'
  | 'protected';

/** Something that stays on the phone. */
export interface Stayer {
  item: LocalItem;
  reason: StayReason;
}

/** An item against which nothing speaks that can be known without reading it. */
export interface Candidate {
  item: LocalItem;
  /** What backup sent of it, the original first. */
  contentHashes: string[];
  /** Of all its parts. */
  byteSize: number;
}

export interface Survey {
  /** The oldest first. */
  candidates: Candidate[];
  stayers: Stayer[];
}

export interface FreeingProgress {
  step: 'checking' | 'asking';
  checkedCount: number;
  /** Of all the bytes that the phone and the device have to read. */
  fraction: number;
  freedBytes: number;
}

export interface FreeingResult {
  ending: 'finished' | 'stopped' | 'declined' | 'failed';
  fault: JobFault | null;
  freedCount: number;
  freedBytes: number;
  stayers: Stayer[];
  /** Candidates that stay only because the run ended early. */
  unreachedCount: number;
}
