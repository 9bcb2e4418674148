import type { ErrorCode, UploadIntent } from '@hearthroll/contracts';
import type { RouteState } from '../connection/types';
import type { MediaStore } from '../media-store/types';
import type { Observable } from '../observable';
import type { FileAccess, KeyValueStore, LocalItem, LocalSource } from '../ports';

export interface BackupSettings {
  enabled: boolean;
  wifiOnly: boolean;
  includeVideos: boolean;
  /** The phone albums to back up; null for everything. */
  albumIds: string[] | null;
  /** Whether the app keeps the screen on while it sends; null until the person has said. */
  keepAwake: boolean | null;
}

export type NetworkKind = 'wifi' | 'cellular' | 'none';

/** How much of the phone's library the system lets the app read. */
export interface SourceAccess {
  level: 'unasked' | 'full' | 'limited' | 'denied';
  /** False where the system would blank a file's coordinates, so that it is not the original. */
  keepsLocation: boolean;
}

export interface JobFault {
  code: ErrorCode;
  message: string;
}

/** One local item with all its parts. A change makes a new object. */
export interface UploadJob extends LocalItem {
  /** Null until done, and for a photo that backup skips because it was deleted on the device. */
  assetId: string | null;
  /** The original's hash, once it is known. */
  contentHash: string | null;
  /** The hashes of a finished job's further parts. */
  partHashes: readonly string[];
  bytesSent: number;
  total: number;
  state: 'queued' | 'sending' | 'paused' | 'done' | 'failed';
  attempts: number;
  /** How a finished job ended. */
  outcome: 'sent' | 'duplicate' | 'deleted' | null;
  doneAtMs: number | null;
  /** Why the last attempt failed, while the job waits for another or has run out of them. */
  fault: JobFault | null;
  retryAtMs: number | null;
}

/** What stops the whole run. None of these spends an attempt. */
export type PauseReason =
  | 'turnedOff'
  | 'noNetwork'
  | 'waitingForWifi'
  | 'unreachable'
  | 'awayFromHome'
  | 'deviceLocked'
  | 'accountDisabled'
  | 'deviceFull'
  | 'noSoundDisk'
  | 'signedOut'
  | 'phoneFull'
  | 'photoAccess'
  | 'locationAccess';

export interface ActiveUpload {
  job: UploadJob;
  step: 'downloading' | 'hashing' | 'sending';
  fraction: number;
}

export interface BackupStatus {
  settings: BackupSettings;
  /** `starting` lasts until the first scan has ended, so nothing claims to be complete before. */
  activity: 'starting' | 'scanning' | 'sending' | 'paused' | 'idle';
  pauseReason: PauseReason | null;
  /** The route is home only, and only that stops backup. Also true while nothing is waiting. */
  isAwayFromHome: boolean;
  access: SourceAccess;
  /** Why the last scan broke off. While it is set, the counts may be too low. */
  scanFault: JobFault | null;
  doneCount: number;
  /** Everything that is not done, `faulted` included. */
  remainingCount: number;
  /** Of the items whose size is known. */
  remainingBytes: number;
  /** The remaining items whose size is not known yet. */
  unsizedCount: number;
  /** Items finished since the queue was last empty, for a bar that starts at nothing. */
  roundDoneCount: number;
  bytesPerSecond: number | null;
  secondsLeft: number | null;
  active: ActiveUpload[];
  /** Jobs with a fault: those that wait to be retried, and those that have failed. */
  faulted: UploadJob[];
  /** Jobs that wait for iCloud to hand over their original. They are not among `faulted`. */
  inCloudCount: number;
  lastDoneAtMs: number | null;
  /** Since when the longest-waiting item has been queued. */
  waitingSinceMs: number | null;
}

export interface BackupOptions {
  media: MediaStore;
  /** `media` sends the bytes. */
  files: Omit<FileAccess, 'sendRange'>;
  /** Without one, the queue holds what `add` has given it. */
  source?: LocalSource;
  /** Belongs to one account. The engine's keys start with `backup/`. */
  storage: KeyValueStore;
  intent: UploadIntent;
  /** With no settings saved, backup is off until its person turns it on. */
  startsOff?: boolean;
  timeZone(): string;
  /** The camera folder that an item goes into. */
  folderOf?(localId: string): string | undefined;
}

/** For an engine with no source. Both resolve once the queue is saved. */
export interface ManualQueue {
  /** An item that is in the queue already starts again. */
  add(items: LocalItem[]): Promise<void>;
  remove(localIds: string[]): Promise<void>;
}

export interface BackupEngine {
  status: Observable<BackupStatus>;
  jobs(): ReadonlyMap<string, UploadJob>;
  /** Tells, in batches, which jobs were added, removed or moved to another state. */
  onJobsChanged(listener: (localIds: string[]) => void): () => void;

  /**
   * Looks for new items and sends what is due. Resolves when nothing more can be done for now,
   * or once `signal` ends the run (out of background time). Calls that overlap share one run,
   * which goes on for as long as one of them, or `start`, still wants it. It never rejects.
   */
  run(signal?: AbortSignal): Promise<void>;
  /** Runs now, and again whenever a retry falls due or a pause lifts, until `stop`. */
  start(): void;
  /** Halts what is in flight and saves the queue. */
  stop(): Promise<void>;

  /**
   * A backup sends nothing until it has been told the network; an import need not be told.
   * Each call also makes a paused run try again at once.
   */
  setNetwork(network: NetworkKind): void;
  /** Names the pause while the device is out of reach, and ends it once a way is found. */
  setRoute(route: RouteState): void;
  /** Access is taken to be full until this says otherwise. */
  setAccess(access: SourceAccess): void;
  /** A change of the device's epoch makes the engine check again what it had marked done. */
  setEpoch(epoch: string): void;
  updateSettings(change: Partial<BackupSettings>): Promise<void>;
  /** Tries one faulted job again now, or all of them. */
  retry(localId?: string): void;
  /** Starts those of the jobs afresh that are done, since they turned out not to be. */
  sendAgain(localIds: string[]): void;
  /** Drops the jobs of items that have left the phone, which a scan with limited access cannot. */
  forget(localIds: string[]): Promise<void>;
}
