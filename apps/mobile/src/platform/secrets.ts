import type { SecretStore } from '@hearthroll/client';
import pLimit from 'p-limit';
import * as Keychain from 'react-native-keychain';
import { callNative } from './faults';
import { installNotes } from './storage';

const OWNS_KEYCHAIN = 'owns-keychain';

const inTurn = pLimit(1);

/** iOS keeps the keychain when an app is deleted, but deleting it must sign the phone out. */
async function forgetEarlierInstall(): Promise<void> {
  if (await installNotes.getItem(OWNS_KEYCHAIN)) return;
  for (const service of await Keychain.getAllGenericPasswordServices()) {
    await Keychain.resetGenericPassword({ service });
  }
  await installNotes.setItem(OWNS_KEYCHAIN, 'yes');
}

const withKeychain = <Result>(work: () => Promise<Result>) =>
  callNative('INTERNAL', () => inTurn(() => forgetEarlierInstall().then(work)));

export const secrets: SecretStore = {
  getItem: (service) =>
    withKeychain(async () => {
      const found = await Keychain.getGenericPassword({ service });
      return found ? found.password : null;
    }),

  setItem: (service, value) =>
    withKeychain(async () => {
      // Readable while the phone is locked, which is when most backups run.
      const saved = await Keychain.setGenericPassword('hearthroll', value, {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keychain did not take the secret.');
    }),

  removeItem: (service) =>
    withKeychain(async () => {
      await Keychain.resetGenericPassword({ service });
    }),
};
