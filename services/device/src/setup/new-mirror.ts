import { HearthrollError, type SetupDisk } from '@hearthroll/contracts';
import { isEqual } from 'es-toolkit';
import type { Folder } from '../disks/folder';
import { forgetSoleDisk, inspectDisks, labelNewDisks } from '../disks/labels';
import { paths } from '../disks/paths';
import type { Log } from '../log';
import type { DiskTools } from './board';

export interface SetupDisks {
  tools: DiskTools;
  folders: Folder[];
  bootMedium: Folder;
  deviceId: string;
  log: Log;
}

/** Turns the two attached disks into the mirror of a device that is being set up. */
export function createNewMirror({ tools, folders, bootMedium, deviceId, log }: SetupDisks) {
  async function isBuilt(): Promise<boolean> {
    const disks = await inspectDisks(bootMedium, folders, deviceId);
    return disks.every((disk) => disk.state === 'ok');
  }

  async function listPair(): Promise<SetupDisk[]> {
    const disks = await tools.list();
    if (disks.length === folders.length) return disks;
    const code = disks.length < folders.length ? 'DISK_MISSING' : 'TOO_MANY_DISKS';
    throw new HearthrollError(code, `The device needs two disks, and has ${disks.length}.`);
  }

  /** The pair as it is at this moment, if the owner has agreed to lose all that it holds. */
  async function listErasable(confirmed: SetupDisk[], done: string[]): Promise<SetupDisk[]> {
    const left = (await listPair()).filter(({ id }) => !done.includes(id));
    const mayErase = (disk: SetupDisk) =>
      disk.holds === 'nothing' || confirmed.some((agreed) => isEqual(agreed, disk));
    if (left.every(mayErase) && left.length + done.length === folders.length) return left;
    throw new HearthrollError('DISK_CHANGED', 'The disks are not those that were confirmed.');
  }

  function explain(error: unknown): never {
    if (error instanceof HearthrollError) throw error;
    log.fault('A disk could not be prepared', error);
    throw new HearthrollError('DISK_PREPARE_FAILED', 'A disk could not be prepared.');
  }

  return {
    isBuilt,

    /** Removes an earlier owner's copy of the device key, from this device's own disks only. */
    async dropKeyBackup(): Promise<void> {
      const own = (await inspectDisks(bootMedium, folders, deviceId)).filter((disk) => disk.diskId);
      await Promise.allSettled(own.map(({ folder }) => folder.remove([paths.deviceKey])));
    },

    async toErase(): Promise<SetupDisk[]> {
      if (await isBuilt()) return [];
      return (await listPair()).filter((disk) => disk.holds !== 'nothing');
    },

    async build(confirmed: SetupDisk[]): Promise<void> {
      if (await isBuilt()) return;
      const done: string[] = [];
      for (const folder of folders) {
        const [disk] = (await listErasable(confirmed, done)) as [SetupDisk];
        await tools.prepare(disk, folder.root).catch(explain);
        done.push(disk.id);
      }
      await forgetSoleDisk(bootMedium);
      await labelNewDisks(folders, deviceId).catch(explain);
    },
  };
}
