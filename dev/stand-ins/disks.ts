/** Two disks that can be worn, broken, unplugged, filled and replaced. Under them are real folders. */
import { mkdir, rm, type FileHandle } from 'node:fs/promises';
import type { SetupDisk, Smart } from '@hearthroll/contracts';
import { nodeFileSystem as real, type DiskCare, type FileSystem } from '@hearthroll/device';
import { SOUND_DISKS, type DiskSwitches } from './disk-switches';

/** As the dev stack and the tests name them. */
const FOLDER_NAMES = ['disk-a', 'disk-b'];
const DISK_BYTES = 2_000_398_934_016;
/** Less than uploads and previews need, and enough for the journal. */
const LEFT_WHEN_FULL_BYTES = 50 * 1024 * 1024;

const HEALTHY: Smart = {
  passed: true,
  temperatureC: 34,
  poweredOnHours: 9120,
  unreadableSectors: 0,
  replacedSectors: 0,
  lifeUsedPercent: null,
};
const WORN: Smart = { ...HEALTHY, temperatureC: 47, unreadableSectors: 8, replacedSectors: 312 };

const drive = (name: string, serial: string, sizeBytes = DISK_BYTES) => ({
  id: serial,
  name,
  sizeBytes,
});

export function createStandInDisks() {
  let switches = SOUND_DISKS;
  let spares = 0;
  const drives = [drive('Portable SSD', 'PS2-40718A'), drive('Desktop Drive', 'DD2-88215C')];
  const nextSpare = () => drive('Desktop Drive XL', `DD4-5530${spares}F`, 2 * DISK_BYTES);
  const hooks = {
    /** Runs before each call on a disk, which it can hold up or fail. */
    before: undefined as ((call: string, path: string) => unknown) | undefined,
  };

  const indexOf = (path: string) =>
    FOLDER_NAMES.findIndex((name) => path.split('/').includes(name));
  const conditionOf = (path: string) => switches.conditions[indexOf(path)];

  async function pass(syscall: string, path: string, { writes = false, isOpen = false } = {}) {
    const condition = conditionOf(path);
    if (condition) await hooks.before?.(syscall, path);
    const refuse = (code: string) => Object.assign(new Error(code), { code, syscall });
    if (condition === 'unplugged') throw refuse(isOpen ? 'EIO' : 'ENOENT');
    if (condition === 'broken' && writes) throw refuse('EIO');
  }

  function guard<Rest extends unknown[], Result>(
    call: (path: string, ...rest: Rest) => Promise<Result>,
    name: keyof FileSystem,
    writes = false,
  ) {
    return async (path: string, ...rest: Rest) => {
      await pass(name, path, { writes });
      return call(path, ...rest);
    };
  }

  const guardHandle = (handle: FileHandle, path: string) =>
    new Proxy(handle, {
      get(target, name: string) {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        const call = member.bind(target) as (...args: unknown[]) => unknown;
        if (!['read', 'writev', 'datasync', 'sync'].includes(name)) return call;
        return async (...args: unknown[]) => {
          await pass(name, path, { writes: name !== 'read', isOpen: true });
          return call(...args);
        };
      },
    });

  const fileSystem: FileSystem = {
    readFile: guard(real.readFile, 'readFile'),
    readdir: guard(real.readdir, 'readdir'),
    stat: guard(real.stat, 'stat'),
    writeFile: guard(real.writeFile, 'writeFile', true),
    mkdir: guard(real.mkdir, 'mkdir', true),
    rename: guard(real.rename, 'rename', true),
    unlink: guard(real.unlink, 'unlink', true),
    rmdir: guard(real.rmdir, 'rmdir', true),
    rm: guard(real.rm, 'rm', true),
    async open(path, flags, mode) {
      await pass('open', path, { writes: flags === 'w' || flags === 'r+' });
      return guardHandle(await real.open(path, flags, mode), path);
    },
    async statfs(path) {
      const { bsize, blocks, bfree, bavail } = await real.statfs(path);
      const left = switches.isFull && conditionOf(path) ? LEFT_WHEN_FULL_BYTES / bsize : Infinity;
      return { bsize, blocks, bfree: Math.min(bfree, left), bavail: Math.min(bavail, left) };
    },
  };

  const diskCare: DiskCare = {
    async list() {
      const attached = drives.filter((_, index) => switches.conditions[index] !== 'unplugged');
      const spare: SetupDisk[] = switches.hasSpare ? [{ ...nextSpare(), holds: 'nothing' }] : [];
      return [...attached.map((disk): SetupDisk => ({ ...disk, holds: 'hearthroll' })), ...spare];
    },
    async examine(mountPoint) {
      const [disk, condition] = [drives[indexOf(mountPoint)], conditionOf(mountPoint)];
      if (!disk || condition === 'unplugged') return null;
      return { ...disk, serial: disk.id, smart: condition === 'sound' ? HEALTHY : WORN };
    },
    async prepare({ id }, mountPoint, { keep = false } = {}) {
      if (keep) return;
      const index = indexOf(mountPoint);
      if (id === nextSpare().id) {
        drives[index] = nextSpare();
        spares++;
        const conditions = switches.conditions.with(index, 'sound');
        switches = { ...switches, conditions, hasSpare: false };
      }
      await pass('mkfs', mountPoint, { writes: true });
      await rm(mountPoint, { recursive: true, force: true });
      await mkdir(mountPoint);
    },
    async remount() {},
  };

  return {
    /** For the device's entry point. */
    options: { fileSystem, diskCare },
    hooks,
    set: (change: Partial<DiskSwitches>) => (switches = { ...switches, ...change }),
  };
}
