import { randomUUID } from 'node:crypto';
import type { DiskState } from '@hearthroll/contracts';
import { z } from 'zod';
import type { Folder } from './folder';
import { paths } from './paths';

const FORMAT_VERSION = 1;

const labelSchema = z.object({
  diskId: z.string(),
  deviceId: z.string(),
  formatVersion: z.int(),
  /** This disk took writes that the other one missed. */
  aheadOfPeer: z.boolean(),
});
type Label = z.infer<typeof labelSchema>;

export interface Disk {
  folder: Folder;
  label: Label | undefined;
  state: DiskState;
}

function writeLabel(folder: Folder, label: Label): Promise<void> {
  return folder.write(paths.label, `${JSON.stringify(label, null, 2)}\n`);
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
      throw new Error(
        `${folder.root} is not empty, and this device has no key yet. ` +
          'Use empty disks, or the state folder that belongs to these.',
      );
    }
  }
  for (const folder of folders) {
    const diskId = randomUUID();
    await writeLabel(folder, {
      diskId,
      deviceId,
      formatVersion: FORMAT_VERSION,
      aheadOfPeer: false,
    });
  }
}

/** A folder without this device's label is a failed disk, never an empty one. */
export async function inspectDisks(folders: Folder[], deviceId: string): Promise<Disk[]> {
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
    if (label?.deviceId !== deviceId) return { folder, label: undefined, state: 'failed' };
    const behind = ours.some((peer) => peer !== label && peer.aheadOfPeer);
    return { folder, label, state: behind ? 'degraded' : 'ok' };
  });
}

/** Notes on a disk that it works alone, so that the other counts as degraded when it returns. */
export async function markAhead(disk: Disk): Promise<void> {
  if (!disk.label || disk.label.aheadOfPeer) return;
  const label = { ...disk.label, aheadOfPeer: true };
  await writeLabel(disk.folder, label);
  disk.label = label;
}
