import type { SecretStore } from '@hearthroll/client';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { secrets } from './secrets';

// Firebase's React Native build exports this, but its default typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: SecretStore): Persistence;
}

export function createAuth(options: FirebaseOptions): Auth {
  return initializeAuth(initializeApp(options), {
    persistence: getReactNativePersistence(secrets),
  });
}
