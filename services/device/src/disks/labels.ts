import { randomUUID } from 'node:crypto';
import { type DiskState, HearthrollError } from '@hearthroll/contracts';
import { attempt, compact, noop } from 'es-toolkit';
import { z } from 'zod';
import { checksumOf } from './checksums';
import type { Folder } from './folder';
import { paths } from './paths';

const FORMAT_VERSION = 1;

const labelSchema = z.object({
  diskId: z.string(),
  deviceId: z.string(),
  formatVersion: z.int(),
  crc32: z.int(),
});
type Label = Omit<z.infer<typeof labelSchema>, 'crc32'>;

const SPARE_LABEL = `${paths.label}.spare`;
/**
 * Names the one disk that has every write. It is on the boot medium, so either disk can be away,
 * and on that disk, for a new board.
 */
const SOLE_DISK_FILE = 'sole-complete-disk';
/** Names the two disks after a rebuild, so that one which was replaced cannot return as current. */
const EQUAL_DISKS_FILE = 'equal-disks';

export interface Disk {
  folder: Folder;
  /** Undefined for a folder that is not this device's disk. */
  diskId: string | undefined;
  state: DiskState;
}

const checksumOfLabel = ({ diskId, deviceId, formatVersion }: Label) =>
  checksumOf([`${diskId} ${deviceId} ${formatVersion}`]);

function parseLabel(bytes: Buffer | null | undefined): Label | undefined {
  const [, label] = attempt(() => labelSchema.parse(JSON.parse(String(bytes))));
  return label && label.crc32 === checksumOfLabel(label) ? label : undefined;
}

/** The spare stands in for a label that is damaged, never for one that is missing. */
export async function readLabel(folder: Folder): Promise<Label | undefined> {
  const read = (path: string) => folder.read(path).catch(() => null);
  const bytes = await read(paths.label);
  if (bytes === undefined) return undefined;
  return parseLabel(bytes) ?? parseLabel(await read(SPARE_LABEL));
}

/** The id of the disk in the folder, if it is one that this server may write to. */
export async function readOwnDiskId(folder: Folder, deviceId: string) {
  const label = await readLabel(folder);
  const isOwn = label?.deviceId === deviceId && label.formatVersion <= FORMAT_VERSION;
  return isOwn ? label.diskId : undefined;
}

export async function writeLabel(folder: Folder, deviceId: string, diskId: string): Promise<void> {
  const label: Label = { diskId, deviceId, formatVersion: FORMAT_VERSION };
  const text = `${JSON.stringify({ ...label, crc32: checksumOfLabel(label) }, null, 2)}\n`;
  for (const path of [SPARE_LABEL, paths.label]) await folder.write(path, text);
}

export async function assertEmpty(folder: Folder): Promise<void> {
  const names = await folder.list('.');
  if (!names) throw new Error(`${folder.root} does not exist. Mount the disk there first.`);
  if (names.every((name) => name === 'lost+found' || name.startsWith(paths.label))) return;
  throw new HearthrollError(
    'DISK_NOT_EMPTY',
    `${folder.root} is not empty. Use an empty disk, or the state folder that belongs to this one.`,
  );
}

/** Claims two empty disks for a new device. A disk that holds anything is left untouched. */
export async function labelNewDisks(folders: Folder[], deviceId: string): Promise<void> {
  for (const folder of folders) await assertEmpty(folder);
  for (const folder of folders) await writeLabel(folder, deviceId, randomUUID());
}

async function readSoleDisk(folder: Folder): Promise<string | undefined> {
  return (await folder.read(SOLE_DISK_FILE))?.toString();
}

/** The disks that have every write. Undefined if none has ever been known to miss one. */
export async function readCompleteDisks(bootMedium: Folder): Promise<string[] | undefined> {
  const note = (await readSoleDisk(bootMedium)) ?? (await bootMedium.read(EQUAL_DISKS_FILE));
  return note?.toString().split(' ');
}

/** Whether the disk itself says that it took writes that the other missed. */
export async function wentOnAlone({ folder, diskId }: Omit<Disk, 'state'>): Promise<boolean> {
  return diskId === ((await readSoleDisk(folder).catch(noop)) ?? '');
}

/** The disk that went on alone, unless both did. */
async function findDiskAhead(folders: Folder[], labels: (Label | undefined)[]) {
  const claims = [];
  for (const [index, folder] of folders.entries()) {
    const diskId = labels[index]?.diskId;
    if (await wentOnAlone({ folder, diskId })) claims.push(diskId);
  }
  return claims.length === 1 ? claims : undefined;
}

/** A folder without this device's label is a failed disk, never an empty one. */
export async function inspectDisks(
  bootMedium: Folder,
  folders: Folder[],
  deviceId: string,
): Promise<Disk[]> {
  const labels = await Promise.all(folders.map(readLabel));
  const found = labels.map((label) => (label?.deviceId === deviceId ? label : undefined));
  const ours = compact(found);
  const complete = (await readCompleteDisks(bootMedium)) ?? (await findDiskAhead(folders, found));
  if (ours.some((label) => label.formatVersion > FORMAT_VERSION)) {
    throw new Error('These disks were written by a newer Hearthroll. Update the server.');
  }
  if (new Set(ours.map((label) => label.diskId)).size < ours.length) {
    throw new Error('Both disk folders hold the same disk. Give each its own.');
  }
  return folders.map((folder, index) => {
    const label = found[index];
    if (!label) return { folder, diskId: undefined, state: 'failed' };
    const { diskId } = label;
    return { folder, diskId, state: complete?.includes(diskId) === false ? 'degraded' : 'ok' };
  });
}

/** From now on, any other disk counts as degraded when it returns. */
export function recordSoleDisk(medium: Folder, diskId: string): Promise<void> {
  return medium.write(SOLE_DISK_FILE, diskId);
}

export async function recordEqualDisks(bootMedium: Folder, disks: Disk[]): Promise<void> {
  await Promise.allSettled(disks.map(({ folder }) => folder.remove([SOLE_DISK_FILE])));
  await bootMedium.write(EQUAL_DISKS_FILE, disks.map((disk) => disk.diskId).join(' '));
  await bootMedium.remove([SOLE_DISK_FILE]);
}

/** For a device that is given other disks, of which its notes say nothing. */
export function forgetSoleDisk(bootMedium: Folder): Promise<void> {
  return bootMedium.remove([SOLE_DISK_FILE, EQUAL_DISKS_FILE]);
}
