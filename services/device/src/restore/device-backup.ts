/** Keeps the settings that a new board would find on the disks level with the boot medium's. */
import { isEqual } from 'es-toolkit';
import pLimit from 'p-limit';
import { findOwner } from '../accounts/queries';
import type { Context } from '../context';
import { openDeviceBackup } from '../vault/from-disk';

export function keepDeviceBackup({ db, mirror, vault, profile, log }: Context) {
  const oneAtATime = pLimit(1);

  /** A setting holds also while no disk can take it. */
  const inTurn = (step: () => Promise<void>) =>
    oneAtATime(step).catch((error) =>
      log.fault("The disks' copy of the device's settings is behind", error),
    );

  async function write(): Promise<void> {
    const ownerKeyId = (await findOwner(db))?.keyId;
    if (ownerKeyId) await vault.backUpDeviceKey(ownerKeyId, profile.get());
  }

  /** For after a crash or a failed write. Only the owner's key shows what the disks hold. */
  async function writeIfBehind(): Promise<void> {
    const key = vault.keyOf((await findOwner(db))?.id ?? '');
    if (!key) return;
    for (const { folder } of mirror.pair.allSound) {
      const backup = await openDeviceBackup(folder, key);
      if (backup && !isEqual(backup.choices, profile.get())) return write();
    }
  }

  const catchUp = () => inTurn(writeIfBehind);
  profile.onChange(() => inTurn(write));
  vault.onUnlock(() => void catchUp());
  return { catchUp, settled: () => oneAtATime(() => undefined) };
}
