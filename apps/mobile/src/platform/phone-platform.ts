// Keys and nonces come from `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { createFeedStore } from '@hearthroll/client/firestore';
import { noop } from 'es-toolkit';
import type { FirebaseOptions } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { Platform as System } from 'react-native';
import { NativeHearthroll } from '../../specs/NativeHearthroll';
import { createAuth } from './auth';
import { background } from './background';
import { ClockPicker } from './ClockPicker';
import { discovery } from './discovery';
import { callNative } from './faults';
import { files } from './file-access';
import { cache } from './file-cache';
import { picker } from './file-picker';
import { locale } from './locale';
import { network } from './network';
import { notifier } from './notifier';
import { photos } from './photo-library';
import { radio } from './radio';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { storage } from './storage';
import { sweepLeftovers } from './sweep';
import { TileMap } from './TileMap';
import { transport } from './transport';
import type { Platform } from './types';
import { VideoPlayer } from './VideoPlayer';

function phoneName(): string {
  if (System.OS === 'android') return System.constants.Model;
  return System.OS === 'ios' && System.isPad ? 'iPad' : 'iPhone';
}

export function createPhonePlatform(firebase: FirebaseOptions): Platform {
  // What cannot be removed now goes at the next launch.
  sweepLeftovers().catch(noop);
  const auth = createAuth(firebase);
  return {
    auth,
    functions: getFunctions(auth.app),
    openFeedStore: () => createFeedStore(getFirestore(auth.app)),
    pbkdf2: (password, salt, rounds) =>
      callNative('INTERNAL', () => NativeHearthroll.pbkdf2(password, salt, rounds)),
    phoneName: phoneName(),
    listLibraries: async () => (await import('./libraries')).libraries,
    background,
    cache,
    discovery,
    files,
    locale,
    network,
    notifier,
    photos,
    picker,
    radio,
    secrets,
    sharing,
    storage,
    transport,
    ClockPicker,
    TileMap,
    VideoPlayer,
  };
}
