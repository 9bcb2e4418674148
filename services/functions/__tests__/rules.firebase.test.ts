import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const PATHS = [
  'devices/home',
  'members/ada',
  'members/ben',
  'pairs/ada-cy',
  'codes/123456',
  'guesses/abc',
  'spentTickets/abc',
  'other/ada/below/one',
];
const STORED = { deviceId: 'home', uid: 'ada', role: 'member' };

// The emulator has loaded `firestore.rules`, and other tests are using them.
const environment = await initializeTestEnvironment({ projectId: 'demo-hearthroll' });
const asServer = (work) =>
  environment.withSecurityRulesDisabled((server) => work(server.firestore()));

beforeAll(async () => {
  setLogLevel('silent');
  await asServer((store) => Promise.all(PATHS.map((path) => setDoc(doc(store, path), STORED))));
});
afterAll(() => environment.cleanup());

describe.each([
  ['someone signed out', environment.unauthenticatedContext()],
  ['the owner', environment.authenticatedContext('ada', { deviceId: 'home', role: 'owner' })],
  ['a member', environment.authenticatedContext('ben', { deviceId: 'home', role: 'member' })],
])('%s', (_, person) => {
  const store = person.firestore();

  test.each(PATHS)('cannot make, change or delete %s', async (path) => {
    await assertFails(setDoc(doc(store, `${path}-new`), STORED));
    await assertFails(updateDoc(doc(store, path), { role: 'owner' }));
    await assertFails(deleteDoc(doc(store, path)));
    await asServer(async (server) =>
      expect((await getDoc(doc(server, path))).data()).toEqual(STORED),
    );
  });

  test('cannot read or list codes', async () => {
    await assertFails(getDoc(doc(store, 'codes/123456')));
    await assertFails(getDocs(collection(store, 'codes')));
  });
});
