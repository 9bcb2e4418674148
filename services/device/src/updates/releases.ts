/** What the launcher and the server agree on. An installed launcher outlives many servers. */
import type { UpdateOutcome } from '@hearthroll/contracts';
import type { Folder } from '../disks/folder';

/** In STATE_DIR. It holds a folder for each version that an update brought. */
export const RELEASES = 'releases';
/** Where the built server lies in a release, as in a checkout. */
export const SERVER_FOLDER = 'services/device/dist';
const RECORD_FILE = 'update.json';

/** The launcher's argument to the server. */
export type LaunchMode = '--launched' | '--on-trial';
export type ToLauncher = { type: 'up' } | { type: 'switch'; version: string };

/** Only the launcher writes it. */
export interface UpdateRecord {
  /** The last version that passed its trial. */
  kept?: string;
  /** A copy of the database may exist, and this is what a start has to do with it. */
  copy?: 'restore' | 'drop';
  outcome?: UpdateOutcome;
}

export async function readRecord(bootMedium: Folder): Promise<UpdateRecord> {
  return JSON.parse((await bootMedium.read(RECORD_FILE))?.toString() ?? '{}') as UpdateRecord;
}

export const writeRecord = (bootMedium: Folder, record: UpdateRecord) =>
  bootMedium.write(RECORD_FILE, JSON.stringify(record));

export const isNewer = (version: string, than: string) =>
  version.localeCompare(than, 'en', { numeric: true }) > 0;
