/** Erases and mounts disks. It runs as root, in the helper, and takes nothing on trust. */
import { randomUUID } from 'node:crypto';
import { chmod, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { HearthrollError, type SetupDisk } from '@hearthroll/contracts';
import { compact, isEqual } from 'es-toolkit';
import { execa } from 'execa';
import type { DiskCare } from './care';
import {
  assertIdle,
  type AttachedDisk,
  FILESYSTEM_LABEL,
  findSpareDisks,
  mountsOf,
  readContents,
  readFstabLine,
} from './prepare-survey';
import { readSmart } from './smart';

/** The server waits for a slow disk, and the board starts without a missing one. */
const MOUNT_OPTIONS =
  'nofail,noatime,nodev,nosuid,noexec,x-systemd.device-timeout=30s,x-systemd.before=hearthroll.service';
const BYTES_PER_INODE = 65_536;

const run = execa({ stdin: 'ignore' });

interface Machine {
  /** The only places where a disk may be mounted. */
  mountPoints: readonly string[];
  /** The server's user. */
  owner: string;
  fstabPath: string;
  listDevices(): Promise<AttachedDisk[]>;
  /** Resolves once udev and systemd have caught up with the disks and with fstab. */
  settle(): Promise<void>;
}

type SpareDisk = ReturnType<typeof findSpareDisks>[number];

async function isMounted(mountPoint: string): Promise<boolean> {
  return !(await run({ reject: false })`findmnt --mountpoint ${mountPoint}`).failed;
}

async function describe(disk: SpareDisk): Promise<SetupDisk> {
  if (mountsOf(disk).length === 0) await assertIdle(disk);
  return { id: disk.id, name: disk.name, sizeBytes: disk.size, holds: await readContents(disk) };
}

/** It goes into fstab, so nothing but a UUID will do. */
async function readUuid({ children }: SpareDisk): Promise<string> {
  const { stdout } = await run`blkid --probe -s UUID -o value ${children?.[0]?.path ?? ''}`;
  if (!/^[\da-f-]{36}$/.test(stdout)) throw new Error('The file system has no UUID.');
  return stdout;
}

export function createDiskTools(machine: Machine): DiskCare {
  const { mountPoints, fstabPath } = machine;
  const readFstab = () => readFile(fstabPath, 'utf8');
  const findSpare = async () =>
    findSpareDisks(await machine.listDevices(), await readFstab(), mountPoints);
  const describeIfUsable = (disk: SpareDisk) => describe(disk).catch(() => undefined);

  function assertOwn(mountPoint: string): void {
    if (!mountPoints.includes(mountPoint)) throw new Error('No disk may be mounted there.');
  }

  async function identify(wanted: SetupDisk): Promise<SpareDisk> {
    const disk = (await findSpare()).find(({ id }) => id === wanted.id);
    const now = disk && (await describeIfUsable(disk));
    if (!disk || !now) throw new HearthrollError('DISK_MISSING', 'That disk is gone, or in use.');
    if (!isEqual(now, wanted)) throw new HearthrollError('DISK_CHANGED', 'That disk has changed.');
    return disk;
  }

  async function vacate(disk: SpareDisk, mountPoint: string): Promise<void> {
    for (const mount of mountsOf(disk)) await run`umount ${mount}`;
    await mkdir(mountPoint, { recursive: true });
    if (await isMounted(mountPoint)) await run`umount ${mountPoint}`;
  }

  async function format({ id, path }: SpareDisk, uuid: string): Promise<void> {
    // None of these is forced, so each refuses a disk that has come into use.
    await run`wipefs --all --lock ${path}`;
    const layout = { input: 'label: gpt\ntype=linux\n' };
    await execa(layout)`sfdisk --lock --wipe always --wipe-partitions always ${path}`;
    // sfdisk succeeds even where the kernel has not taken up the table. The lock holds off udev.
    await run`flock ${path} partx --update ${path}`;
    await machine.settle();
    const partition = (await findSpare()).find((disk) => disk.id === id)?.children?.[0];
    if (!partition) throw new HearthrollError('DISK_MISSING', 'The disk was unplugged.');
    await run`mkfs.ext4 -q -m 0 -i ${BYTES_PER_INODE} -L ${FILESYSTEM_LABEL} -U ${uuid} ${partition.path}`;
  }

  async function mountAtEachBoot(uuid: string, mountPoint: string): Promise<void> {
    const lines = (await readFstab()).trimEnd().split('\n');
    const others = lines.filter((line) => readFstabLine(line)?.target !== mountPoint);
    const entry = `UUID=${uuid} ${mountPoint} ext4 ${MOUNT_OPTIONS} 0 2`;
    const draft = `${fstabPath}.hearthroll`;
    await writeFile(draft, [...others, entry, ''].join('\n'), { mode: 0o644, flush: true });
    await rename(draft, fstabPath);
    await run`sync --file-system ${fstabPath}`;
    await machine.settle();
  }

  return {
    list: async () => compact(await Promise.all((await findSpare()).map(describeIfUsable))),

    async examine(mountPoint) {
      assertOwn(mountPoint);
      const disk = (await findSpare()).find((spare) => mountsOf(spare).includes(mountPoint));
      if (!disk) return null;
      const { id, name, serial, size, path } = disk;
      return { id, name, serial, sizeBytes: size, smart: await readSmart(path) };
    },

    async remount(mountPoint) {
      assertOwn(mountPoint);
      if (await isMounted(mountPoint)) return;
      await run({ reject: false })`mount --fstab ${fstabPath} ${mountPoint}`;
    },

    async prepare(wanted, mountPoint, { keep = false } = {}) {
      if (keep && wanted.holds !== 'hearthroll')
        throw new Error('No other disk is mounted as it is.');
      assertOwn(mountPoint);
      await vacate(await identify(wanted), mountPoint);
      // Unmounting can take a while, in which the disk may have been swapped.
      const vacated = await identify(wanted);
      const uuid = keep ? await readUuid(vacated) : randomUUID();
      if (!keep) await format(vacated, uuid);
      await mountAtEachBoot(uuid, mountPoint);
      // systemd may be quicker to mount it, so what counts is what is there afterwards.
      const { stderr } = await run({ reject: false })`mount --fstab ${fstabPath} ${mountPoint}`;
      const disk = (await findSpare()).find(({ id }) => id === wanted.id);
      if (!disk || !mountsOf(disk).includes(mountPoint)) throw new Error(`Not mounted. ${stderr}`);
      // The server's user may have had another number on the old board. The top is changed last.
      const { stdout: owner } = await run`stat --format %U ${mountPoint}`;
      if (owner !== machine.owner) await run`chown -R -P ${`${machine.owner}:`} ${mountPoint}`;
      await chmod(mountPoint, 0o700);
    },
  };
}
