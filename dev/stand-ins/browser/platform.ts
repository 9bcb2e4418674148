import { createFeedStore } from '@hearthroll/client/firestore';
import type { Platform } from '@hearthroll/mobile/src/platform/types';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { emulatedFirestore } from '../../firebase/firestore';
import { discovery } from './discovery';
import { files } from './file-access';
import { cache } from './file-cache';
import { picker } from './file-picker';
import { askPhone, phoneState } from './phone-state';
import { photos } from './photo-library';
import { radio } from './radio';
import { secrets, storage } from './storage';
import { background, locale, network, notifier, sharing } from './system';
import { transport } from './transport';
import { ClockPicker } from './ClockPicker';
import { VideoPlayer } from './VideoPlayer';

async function pbkdf2(password: string, salt: string, iterations: number): Promise<string> {
  const { subtle } = crypto;
  const key = await subtle.importKey('raw', utf8ToBytes(password), 'PBKDF2', false, ['deriveBits']);
  const recipe = { name: 'PBKDF2', hash: 'SHA-256', salt: utf8ToBytes(salt), iterations };
  return bytesToHex(new Uint8Array(await subtle.deriveBits(recipe, key, 256)));
}

const { installId, projectId, authEmulatorUrl, functionsUrl } = phoneState.getState();
const auth = initializeAuth(initializeApp({ projectId, apiKey: 'emulator' }, installId), {
  persistence: indexedDBLocalPersistence,
});
connectAuthEmulator(auth, authEmulatorUrl, { disableWarnings: true });

export const browserPlatform: Platform = {
  auth,
  functions: getFunctions(auth.app, functionsUrl),
  openFeedStore: () =>
    createFeedStore(emulatedFirestore(auth.app, phoneState.getState().firestoreEmulatorUrl)),
  transport,
  discovery,
  files,
  secrets,
  pbkdf2,
  phoneName: 'Browser preview',
  storage,
  photos,
  network,
  cache,
  background,
  notifier,
  sharing,
  picker,
  radio,
  locale,
  listLibraries: () => askPhone('/libraries', 'INTERNAL'),
  ClockPicker,
  VideoPlayer,
};
