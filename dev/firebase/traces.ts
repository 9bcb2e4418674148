import { invariant } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import { adminAuth } from './admin';

export function adminStore() {
  // Without it, the SDK would go to Google.
  invariant(process.env.FIRESTORE_EMULATOR_HOST, 'No Firestore emulator is running.');
  return getFirestore(adminAuth().app);
}

/** The users and collections of the emulators that have this word, such as an account's id. */
export async function tracesInFirebase(word: string): Promise<string[]> {
  const places: Record<string, unknown> = { users: (await adminAuth().listUsers()).users };
  for (const collection of await adminStore().listCollections()) {
    places[collection.id] = (await collection.get()).docs.map((doc) => [doc.id, doc.data()]);
  }
  return Object.keys(places).filter((name) => JSON.stringify(places[name]).includes(word));
}
