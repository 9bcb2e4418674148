import type { SecretStore } from '@hearthroll/client';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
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

async function read(service: string): Promise<string | null> {
  const found = await Keychain.getGenericPassword({ service });
  return found ? found.password : null;
}

async function write(service: string, value: string): Promise<void> {
  // Readable while the phone is locked, which is when most backups run.
  const saved = await Keychain.setGenericPassword('hearthroll', value, {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!saved) throw new Error('The keychain did not take the secret.');
}

/**
 * On iOS the library deletes a secret before it adds the new one. A kill or a full phone between
 * the two would cost the phone key, so a spare stands meanwhile.
 */
const spareOf = (service: string) => `${service}/spare`;

export const secrets: SecretStore = {
  getItem: (service) => withKeychain(async () => (await read(service)) ?? read(spareOf(service))),

  setItem: (service, value) =>
    withKeychain(async () => {
      if (Platform.OS !== 'ios') return write(service, value);
      const earlier = await read(service);
      if (earlier !== null) await write(spareOf(service), earlier);
      await write(service, value);
      await Keychain.resetGenericPassword({ service: spareOf(service) });
    }),

  removeItem: (service) =>
    withKeychain(async () => {
      await Keychain.resetGenericPassword({ service: spareOf(service) });
      await Keychain.resetGenericPassword({ service });
    }),
};
