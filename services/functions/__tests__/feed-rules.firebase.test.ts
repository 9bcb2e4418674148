import { randomUUID } from 'node:crypto';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { feedPaths, MAX_BOX_CHARS, MAX_FRIENDS } from '@hearthroll/contracts';
import { omit, range } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

// The emulator has loaded `firestore.rules`.
const environment = await initializeTestEnvironment({ projectId: 'demo-hearthroll' });
const person = () => {
  const id = randomUUID();
  const claims = { deviceId: 'home', role: 'owner' };
  return { id, store: environment.authenticatedContext(id, claims).firestore() };
};
const put = (documents) =>
  environment.withSecurityRulesDisabled(async (server) => {
    const store = server.firestore();
    for (const [path, fields] of Object.entries(documents)) await setDoc(doc(store, path), fields);
  });

const [ada, ben, stranger, removed] = range(4).map(person);
const signedOut = { id: 'nobody', store: environment.unauthenticatedContext().firestore() };
const [pairId, othersPairId, endedPairId, postId] = range(4).map(() => randomUUID());

const postBy = ({ id }) => ({ authorId: id, createdAt: serverTimestamp(), box: 'sealed' });
const under = (who, pair = pairId) => ({ ...postBy(who), pairId: pair, postId });
const KINDS = {
  post: { fieldsBy: postBy, pathFor: (_, pair = pairId) => feedPaths.post(pair, randomUUID()) },
  comment: {
    fieldsBy: under,
    pathFor: (_, pair = pairId) => feedPaths.comment(pair, postId, randomUUID()),
  },
  like: { fieldsBy: under, pathFor: ({ id }, pair = pairId) => feedPaths.like(pair, postId, id) },
};

beforeAll(() => {
  setLogLevel('silent');
  return put({
    [feedPaths.pair(pairId)]: { members: [ada.id, ben.id], sides: [] },
    [`friendLists/${ada.id}`]: { pairs: { [pairId]: ben.id } },
    [`friendLists/${ben.id}`]: { pairs: { [pairId]: ada.id, [othersPairId]: stranger.id } },
    [`friendLists/${stranger.id}`]: { pairs: { [othersPairId]: ben.id } },
    [feedPaths.post(pairId, postId)]: postBy(ben),
    // As in the moment between a pair's end and the deletion of its feed.
    [feedPaths.post(endedPairId, postId)]: postBy(ada),
  });
});
afterAll(() => environment.cleanup());

describe.each(Object.keys(KINDS))('a %s', (kind) => {
  const { fieldsBy, pathFor } = KINDS[kind];
  const fullBox = 'x'.repeat(MAX_BOX_CHARS[kind]);

  test('is read by both of its pair, and made, changed and deleted by its author alone', async () => {
    const path = pathFor(ada);
    const change = kind === 'like' ? { ...fieldsBy(ada), box: fullBox } : { box: fullBox };
    await assertSucceeds(setDoc(doc(ada.store, path), fieldsBy(ada)));
    for (const { store } of [ada, ben]) {
      await assertSucceeds(getDoc(doc(store, path)));
      await assertSucceeds(getDocs(doc(store, path).parent));
    }
    await assertFails(updateDoc(doc(ben.store, path), change));
    await assertFails(setDoc(doc(ben.store, path), fieldsBy(ben)));
    await assertFails(deleteDoc(doc(ben.store, path)));
    await assertSucceeds(updateDoc(doc(ada.store, path), change));
    await assertSucceeds(deleteDoc(doc(ada.store, path)));
  });

  test('takes no forged author or time, no other field, and no larger box', async () => {
    const ref = doc(ada.store, pathFor(ada));
    const honest = fieldsBy(ada);
    const forgeries = [
      { authorId: ben.id },
      { createdAt: Timestamp.fromMillis(Date.now() + 3_600_000) },
      { text: 'in the clear' },
      { box: `${fullBox}x` },
      { box: { text: 'in the clear' } },
      { pairId: othersPairId },
      { postId: randomUUID() },
    ];
    for (const forged of forgeries) await assertFails(setDoc(ref, { ...honest, ...forged }));
    for (const name of Object.keys(honest)) await assertFails(setDoc(ref, omit(honest, [name])));
    await assertSucceeds(setDoc(ref, { ...honest, box: fullBox }));
    for (const forged of forgeries) await assertFails(updateDoc(ref, forged));
    await assertFails(setDoc(doc(ref.parent, kind === 'like' ? ben.id : 'any-text'), honest));
  });

  test.each([
    ['a stranger', stranger, pairId],
    ['someone signed out', signedOut, pairId],
    ['a removed friend', removed, endedPairId],
  ])('is closed to %s', async (_, who, pair) => {
    const ref = doc(who.store, pathFor(who, pair));
    await assertFails(setDoc(ref, fieldsBy(who, pair)));
    await put({ [ref.path]: fieldsBy(who, pair) });
    await assertFails(getDoc(ref));
    await assertFails(getDocs(ref.parent));
    await assertFails(updateDoc(ref, { box: 'changed' }));
    await assertFails(deleteDoc(ref));
    const everywhere = collectionGroup(who.store, `${kind}s`);
    await assertFails(getDocs(everywhere));
    await assertFails(getDocs(query(everywhere, where('pairId', 'in', [pair]))));
    await assertFails(getDocs(query(everywhere, where('pairId', 'in', [othersPairId, pair]))));
  });
});

test.each(['comment', 'like'])('a %s needs its post, and is found across pairs', async (kind) => {
  const { fieldsBy, pathFor } = KINDS[kind];
  const write = (pair) => setDoc(doc(ben.store, pathFor(ben, pair)), fieldsBy(ben, pair));
  await assertFails(write(othersPairId));
  await write(pairId);
  const inBoth = where('pairId', 'in', [pairId, othersPairId]);
  const { docs } = await getDocs(query(collectionGroup(ben.store, `${kind}s`), inBoth));
  expect(docs.map((found) => found.get('authorId'))).toContain(ben.id);
});

test('one batch takes a post to the most friends that there can be, or to none', async () => {
  const host = person();
  const pairIds = range(MAX_FRIENDS).map(() => randomUUID());
  const pairs = Object.fromEntries(pairIds.map((id) => [id, 'friend']));
  await put({ [`friendLists/${host.id}`]: { pairs } });
  function postTo(ids) {
    const batch = writeBatch(host.store);
    for (const id of ids) batch.set(doc(host.store, feedPaths.post(id, postId)), postBy(host));
    return batch.commit();
  }
  await assertFails(postTo([...pairIds.slice(1), pairId]));
  await assertSucceeds(postTo(pairIds));
});

test('a pair is read by its two members, and written by nobody', async () => {
  const path = feedPaths.pair(pairId);
  const pairsOf = ({ store }, { id }) =>
    getDocs(query(collection(store, 'pairs'), where('members', 'array-contains', id)));
  for (const who of [ada, ben]) expect((await pairsOf(who, who)).size).toBe(1);
  for (const who of [stranger, removed, signedOut]) {
    await assertFails(getDoc(doc(who.store, path)));
    await assertFails(pairsOf(who, ada));
  }
  for (const { id, store } of [ada, stranger]) {
    await assertFails(getDocs(collection(store, 'pairs')));
    await assertFails(setDoc(doc(store, 'pairs', randomUUID()), { members: [id, ben.id] }));
    await assertFails(updateDoc(doc(store, path), { members: [id] }));
    await assertFails(deleteDoc(doc(store, path)));
    await assertFails(setDoc(doc(store, feedPaths.feed(pairId)), { box: 'sealed' }));
    await assertFails(getDoc(doc(store, 'friendLists', id)));
    await assertFails(setDoc(doc(store, 'friendLists', id), { pairs: { [pairId]: ben.id } }));
    await assertFails(deleteDoc(doc(store, 'friendLists', id)));
  }
});
