/** Finds the disks that setup may have. Nothing here writes to one. */
import { createHash } from 'node:crypto';
import { constants, open, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { SetupDisk } from '@hearthroll/contracts';
import { compact, range } from 'es-toolkit';
import { execa } from 'execa';
import { z } from 'zod';

export const FILESYSTEM_LABEL = 'hearthroll';
const SAMPLE_BYTES = 1024 * 1024;
const SAMPLE_COUNT = 16;
/** Memory, and the cards and flash that a board starts from even when its system lies elsewhere. */
const NEVER_A_DATA_DISK = /^\/dev\/(mmcblk|mtdblock|z?ram)/;

const text = z.string().trim().nullable();
const columnsSchema = z.object({
  path: z.string(),
  type: z.string(),
  size: z.number(),
  ro: z.boolean(),
  mountpoints: z.array(z.string().nullable()),
  vendor: text,
  model: text,
  serial: text,
  wwn: text,
  uuid: text,
  label: text,
  partuuid: text,
  partlabel: text,
});
type BlockDevice = z.infer<typeof columnsSchema> & { children?: BlockDevice[] };
const blockDeviceSchema: z.ZodType<BlockDevice> = columnsSchema.extend({
  children: z.array(z.lazy(() => blockDeviceSchema)).optional(),
});

/** The kernel numbers each attachment of a disk, so another in the same socket has another number. */
export type AttachedDisk = BlockDevice & { attachment: string };

/** All of the machine's, or only those at `paths`. */
export async function listBlockDevices(...paths: string[]): Promise<AttachedDisk[]> {
  const output = Object.keys(columnsSchema.shape).join();
  const { stdout } = await execa`lsblk --json --tree --bytes --output ${output} ${paths}`;
  const listing = z.object({ blockdevices: z.array(blockDeviceSchema) }).parse(JSON.parse(stdout));
  return Promise.all(
    listing.blockdevices.map(async (disk) => {
      const counter = `/sys/block/${basename(disk.path)}/diskseq`;
      return { ...disk, attachment: await readFile(counter, 'utf8').catch(() => disk.path) };
    }),
  );
}

const layersOf = (device: BlockDevice): BlockDevice[] => [
  device,
  ...(device.children ?? []).flatMap(layersOf),
];

export const mountsOf = (disk: BlockDevice) =>
  compact(layersOf(disk).flatMap((layer) => layer.mountpoints));

export function readFstabLine(line: string) {
  const [source = '', target = ''] = line.trim().split(/\s+/);
  return source.startsWith('#') ? undefined : { source: source.replaceAll('"', ''), target };
}

/**
 * Leaves out every disk that the system has a use for: one with anything mounted, swapped to,
 * stacked on it (LVM, LUKS, RAID) or named in fstab. A mount at one of `ownMounts` is no such use.
 */
export function findSpareDisks(all: AttachedDisk[], fstab: string, ownMounts: readonly string[]) {
  const reserved = compact(fstab.split('\n').map(readFstabLine))
    .filter(({ target }) => !ownMounts.includes(target))
    .map(({ source }) =>
      source.replace(/^\/dev\/disk\/by-(\w+)\//, (_, tag: string) => `${tag.toUpperCase()}=`),
    );
  const isReserved = ({ path, uuid, label, partuuid, partlabel }: BlockDevice) =>
    [path, `UUID=${uuid}`, `LABEL=${label}`, `PARTUUID=${partuuid}`, `PARTLABEL=${partlabel}`].some(
      (name) => reserved.includes(name),
    );
  const isSpare = (disk: BlockDevice) =>
    disk.type === 'disk' &&
    !disk.ro &&
    disk.size > SAMPLE_BYTES &&
    !NEVER_A_DATA_DISK.test(disk.path) &&
    mountsOf(disk).every((mount) => ownMounts.includes(mount)) &&
    layersOf(disk).every(
      (layer) => (layer === disk || layer.type === 'part') && !isReserved(layer),
    );

  const marksOf = (disk: BlockDevice) => [disk.wwn, disk.serial, disk.model, disk.size].join();
  return all.filter(isSpare).map((disk) => {
    // Cheap USB cases give no serial number, or the same one for every disk.
    const isUnique = disk.serial && all.every((o) => o === disk || marksOf(o) !== marksOf(disk));
    const marks = isUnique ? marksOf(disk) : `${marksOf(disk)},${disk.attachment}`;
    const maker = disk.vendor === 'ATA' ? null : disk.vendor;
    return {
      ...disk,
      id: createHash('sha256').update(marks).digest('hex').slice(0, 16),
      name: compact([maker, disk.model]).join(' ') || basename(disk.path),
    };
  });
}

/** The kernel refuses this while anything holds the disk, also in ways that lsblk does not show. */
export async function assertIdle({ path }: BlockDevice): Promise<void> {
  await (await open(path, constants.O_RDONLY | constants.O_EXCL)).close();
}

/** An encrypted disk may have no signature at all, so only zeros from end to end count as blank. */
async function isBlank({ path, size }: BlockDevice): Promise<boolean> {
  const zeros = Buffer.alloc(SAMPLE_BYTES);
  const handle = await open(path);
  try {
    for (const index of range(SAMPLE_COUNT)) {
      const position = Math.floor((index * (size - SAMPLE_BYTES)) / (SAMPLE_COUNT - 1));
      const { buffer } = await handle.read({ buffer: Buffer.alloc(SAMPLE_BYTES, 1), position });
      if (!buffer.equals(zeros)) return false;
    }
    return true;
  } finally {
    await handle.close();
  }
}

export async function readContents(disk: BlockDevice): Promise<SetupDisk['holds']> {
  const [first, ...others] = disk.children ?? [];
  if (!first) return (await isBlank(disk)) ? 'nothing' : 'data';
  const probe = await execa({ reject: false })`blkid --probe -s LABEL -o value ${first.path}`;
  return probe.stdout === FILESYSTEM_LABEL && others.length === 0 ? 'hearthroll' : 'data';
}
