import { randomUUID } from 'node:crypto';
import { type DiskState, HearthrollError } from '@hearthroll/contracts';
import { z } from 'zod';
import type { Folder } from './folder';
import { paths } from './paths';

const FORMAT_VERSION = 1;

const labelSchema = z.object({
  diskId: z.string(),
  deviceId: z.string(),
  formatVersion: z.int(),
});
type Label = z.infer<typeof labelSchema>;

/** Names the one disk that has every write. It is on the boot medium, so either disk can be away. */
const SOLE_DISK_FILE = 'sole-complete-disk';

export interface Disk {
  folder: Folder;
  /** Undefined for a folder that is not this device's disk. */
  diskId: string | undefined;
  state: DiskState;
}

async function readLabel(folder: Folder): Promise<Label | undefined> {
  try {
    return labelSchema.parse(JSON.parse(String(await folder.read(paths.label))));
  } catch {
    return undefined;
  }
}

/** Claims two empty disks for a new device. A disk that holds anything is left untouched. */
export async function labelNewDisks(folders: Folder[], deviceId: string): Promise<void> {
  for (const folder of folders) {
    const names = await folder.list('.');
    if (!names) throw new Error(`${folder.root} does not exist. Mount the disk there first.`);
    if (names.some((name) => name !== 'lost+found' && !name.startsWith(paths.label))) {
      throw new HearthrollError(
        'DISK_NOT_EMPTY',
        `${folder.root} is not empty, and this device is new. ` +
          'Use empty disks, or the state folder that belongs to these.',
      );
    }
  }
  for (const folder of folders) {
    const label: Label = { diskId: randomUUID(), deviceId, formatVersion: FORMAT_VERSION };
    await folder.write(paths.label, `${JSON.stringify(label, null, 2)}\n`);
  }
}

/** A folder without this device's label is a failed disk, never an empty one. */
export async function inspectDisks(
  bootMedium: Folder,
  folders: Folder[],
  deviceId: string,
): Promise<Disk[]> {
  const soleDiskId = (await bootMedium.read(SOLE_DISK_FILE))?.toString();
  const found = await Promise.all(folders.map(readLabel));
  const ours = found.filter((label) => label !== undefined).filter((l) => l.deviceId === deviceId);
  if (ours.some((label) => label.formatVersion > FORMAT_VERSION)) {
    throw new Error('These disks were written by a newer Hearthroll. Update the server.');
  }
  if (new Set(ours.map((label) => label.diskId)).size < ours.length) {
    throw new Error('Both disk folders hold the same disk. Give each its own.');
  }
  return folders.map((folder, index) => {
    const label = found[index];
    if (label?.deviceId !== deviceId) return { folder, diskId: undefined, state: 'failed' };
    const { diskId } = label;
    return { folder, diskId, state: (soleDiskId ?? diskId) === diskId ? 'ok' : 'degraded' };
  });
}

/** From now on, any other disk counts as degraded when it returns. */
export function recordSoleDisk(bootMedium: Folder, diskId: string): Promise<void> {
  return bootMedium.write(SOLE_DISK_FILE, diskId);
}

/** For a new mirror, whose disks start out equal. */
export function forgetSoleDisk(bootMedium: Folder): Promise<void> {
  return bootMedium.remove([SOLE_DISK_FILE]);
}
