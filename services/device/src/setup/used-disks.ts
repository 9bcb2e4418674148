import { HearthrollError, type OwnerSecret } from '@hearthroll/contracts';
import { compact, maxBy, orderBy, uniq } from 'es-toolkit';
import { createGuessLimit } from '../accounts/guesses';
import { readHeads } from '../catalog/check';
import { type Disk, inspectDisks, readLabel } from '../disks/labels';
import { paths } from '../disks/paths';
import { choicesSchema } from '../profile';
import { listDiskAccounts } from '../restore/accounts';
import { assertNotNewer } from '../restore/prepare';
import { openAccountKey, openDeviceBackup } from '../vault/from-disk';
import type { unwrap } from '../workers/passphrase';
import type { SetupDisks } from './new-mirror';

export type OldDevice = Awaited<ReturnType<ReturnType<typeof createUsedDisks>['open']>>;

const nothingToRestore = () =>
  new HearthrollError('NOTHING_TO_RESTORE', 'The disks hold no device that can be restored.');

/** Finds the device that the attached disks belonged to. It writes nothing to them. */
export function createUsedDisks(
  { tools, folders, bootMedium, log }: SetupDisks,
  runUnwrap: typeof unwrap,
) {
  const guess = createGuessLimit();
  const list = async () => (await tools.list()).filter((disk) => disk.holds === 'hearthroll');

  async function mount(): Promise<void> {
    const disks = await list();
    if (disks.length > folders.length) {
      throw new HearthrollError('TOO_MANY_DISKS', `A device has two disks, not ${disks.length}.`);
    }
    for (const [index, { root }] of folders.entries()) {
      const disk = disks[index];
      if (!disk) return;
      await tools
        .prepare(disk, root, { keep: true })
        .catch((error) => log.fault('A used disk could not be mounted', error));
    }
  }

  /** Those of one device, the one with the latest change first. */
  async function disksOf(deviceId: string): Promise<Disk[]> {
    const disks = (await inspectDisks(bootMedium, folders, deviceId)).filter((disk) => disk.diskId);
    const heads = await readHeads(disks);
    assertNotNewer(heads);
    const latest = maxBy(heads, (head) => head.at)?.diskId;
    return orderBy(disks, [(d) => d.state === 'ok', (d) => d.diskId === latest], ['desc']);
  }

  /** The two disks may be of different devices. The secret then chooses. */
  async function findOwners() {
    const labels = compact(await Promise.all(folders.map(readLabel)));
    const owners = [];
    for (const deviceId of uniq(labels.map((label) => label.deviceId))) {
      const disks = await disksOf(deviceId);
      const backups = disks.map(({ folder }) => folder.sizeOf(paths.deviceKey).catch(() => 0));
      if (!(await Promise.all(backups)).some(Boolean)) continue;
      for (const { folder } of disks) {
        for (const { id, username, role } of await listDiskAccounts(folder)) {
          if (role === 'owner' && username) owners.push({ id, username, folder, disks, deviceId });
        }
      }
    }
    return owners;
  }

  return {
    list: async () => (await list()).slice(0, folders.length),

    async open(secret: OwnerSecret) {
      await mount();
      const owners = await findOwners();
      if (owners.length === 0) throw nothingToRestore();
      const { key, username, disks, deviceId } = await guess('owner', secret.proof, async () => {
        for (const owner of owners) {
          const key = await openAccountKey(owner.folder, owner.id, secret, runUnwrap);
          if (key) return { ...owner, key };
        }
      });
      for (const { folder } of disks) {
        const backup = await openDeviceBackup(folder, key);
        if (backup?.deviceKey.deviceId !== deviceId) continue;
        const choices = choicesSchema.parse(backup.choices);
        return { deviceKey: backup.deviceKey, choices, username, diskCount: disks.length };
      }
      throw nothingToRestore();
    },
  };
}
