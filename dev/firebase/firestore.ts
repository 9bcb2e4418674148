import type { FirebaseApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

/** The app's own Firestore, on the emulator at that address. */
export function emulatedFirestore(app: FirebaseApp, url: string) {
  const { hostname, port } = new URL(url);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, hostname, Number(port));
  return firestore;
}
