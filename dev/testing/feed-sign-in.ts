/** Runs in Node, and bundled in a browser. */
import { createFeedStore } from '@hearthroll/client/firestore';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { emulatedFirestore } from '../firebase/firestore';

export interface EmulatorLogin {
  projectId: string;
  authUrl: string;
  firestoreUrl: string;
  customToken: string;
}

export async function signInToFeed(login: EmulatorLogin) {
  const app = initializeApp(
    { projectId: login.projectId, apiKey: 'emulator' },
    crypto.randomUUID(),
  );
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, login.authUrl, { disableWarnings: true });
  await signInWithCustomToken(auth, login.customToken);
  return { auth, store: createFeedStore(emulatedFirestore(app, login.firestoreUrl)) };
}
