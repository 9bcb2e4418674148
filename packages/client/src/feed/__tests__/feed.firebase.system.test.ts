import { randomBytes, randomUUID } from 'node:crypto';
import {
  feedPaths,
  HearthrollError,
  MAX_COMMENT_CHARS,
  MAX_POST_CHARS,
  MAX_SECRET_GUESSES,
} from '@hearthroll/contracts';
import { createCleanup } from '@hearthroll/dev/cleanup';
import { queryOnce } from '@hearthroll/dev/database';
import { functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { adminStore } from '@hearthroll/dev/firebase/traces';
import { launchChromium } from '@hearthroll/dev/preview/chromium';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { inviteFriend, openFeedPhone, pairFriends } from '@hearthroll/dev/testing/feed';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { startTestRelay } from '@hearthroll/dev/testing/relay';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { apiFor, filesUnder } from '../../../../../services/device/src/__tests__/support';
import { callCloud } from '../../cloud';
import { countNews, outgoingPosts } from '../views';

const cleanup = createCleanup();
const kept = (thing, stop = 'stop') => (cleanup.add(() => thing[stop]()), thing);
const browser = kept(await launchChromium(), 'close');
const refusal = (code) => expect.objectContaining({ code });
const stateOf = (person) => person.feed.state.getState();
const sees = (person, text) => person.until(({ posts }) => posts.find((p) => p.text === text));
const standing = (person, id) => stateOf(person).friends.find((f) => f.id === id)?.state;

async function open(device, login, options) {
  const phone = kept(await openFeedPhone(device, login, { browser, ...options }), 'close');
  const again = (more) => open(device, login, more);
  return {
    ...phone,
    again,
    device,
    login,
    id: login.account.id,
    api: apiFor(device, login.headers),
  };
}
const join = async (device, name, role) => open(device, await device.signUp(name, role));

async function postPhoto(person, friendIds, text) {
  const { id } = await person.api.add(await makeJpeg(), { filename: 'Secret cove.jpg' });
  await person.feed.post({ text, friendIds, assetIds: [id] });
  return id;
}
const copiesOf = ({ device, id }) =>
  filesUnder(`${device.diskDirs[1]}/accounts/${id}/feed`).then((files) =>
    files.filter((file) => file.endsWith('.age')),
  );

/** One photo's thumbnail, preview and original. Each gets its row once its file is whole. */
async function untilPhotoIsCopied(person) {
  const { device, id } = person;
  const rows = () =>
    queryOnce(device.databaseUrl, 'select id from received_files where account_id = $1', [id]);
  await expect.poll(rows).toHaveLength(3);
  await expect.poll(() => copiesOf(person)).toHaveLength(3);
}

/** Every document of Firestore that has to do with these pairs or people. */
async function dump(...ids) {
  const names = ['pairs', 'friendLists', 'posts', 'comments', 'likes'];
  const groups = await Promise.all(names.map((name) => adminStore().collectionGroup(name).get()));
  return groups
    .flatMap(({ docs }) => docs.map((doc) => JSON.stringify([doc.ref.path, doc.data()])))
    .filter((text) => ids.some((id) => text.includes(id)));
}

// Ada and Cy share one home, and Ben has another. These steps run in order.
let ada, ben, cy, withBen, withCy;

beforeAll(async () => {
  const relay = kept(await startTestRelay());
  const options = { relayUrl: relay.url, functionsUrl: functionsEmulatorUrl() };
  const [hall, loft] = [kept(await startTestDevice(options)), kept(await startTestDevice(options))];
  ada = await join(hall, 'ada', 'owner');
  ben = await join(loft, 'ben', 'owner');
  cy = await join(hall, 'cy');
  for (const { session } of [ada, ben]) await session.routes.choose({ route: 'relay' });
});
afterAll(cleanup.run);

test("a code pairs once, while the inviter's phone is off", async () => {
  const { id, code } = await inviteFriend(ada, ' Ada  Lovelace ');
  await expect(ada.feed.friends.accept(code, 'Me')).rejects.toEqual(refusal('FRIEND_CODE_OWN'));
  await ada.close();

  withBen = await ben.feed.friends.accept(code, 'Benjamin');
  await ben.feed.post({ text: 'Welcome aboard', friendIds: [id], assetIds: [] });
  await expect(cy.feed.friends.accept(code, 'Cy')).rejects.toEqual(refusal('FRIEND_CODE_INVALID'));
  expect(stateOf(cy).friends).toEqual([]);
  expect((await dump(id)).join()).not.toMatch(new RegExp(Object.values(code).join('|')));

  ada = await ada.again();
  await sees(ada, 'Welcome aboard');
  expect(stateOf(ada).friends).toMatchObject([
    { id, state: 'paired', displayName: 'Benjamin', peerDeviceId: ben.device.id },
  ]);
  expect(stateOf(ben).friends).toMatchObject([{ displayName: 'Ada Lovelace' }]);
  expect(countNews(stateOf(ada))).toBe(1);
  ada.feed.markPostsSeen();
  expect(countNews(stateOf(ada))).toBe(0);
});

test('codes that are spare, expired, cancelled or guessed pair nobody', async () => {
  const dee = await join(ben.device, 'dee');
  const accept = (who, code) => who.feed.friends.accept(code, 'Someone');
  const { id, code } = await inviteFriend(ada, 'Ada Lovelace');
  await expect(accept(ben, code)).rejects.toEqual(refusal('ALREADY_FRIENDS'));
  const halfRight = { ...code, cloudHalf: randomBytes(10).toString('hex') };
  await expect(accept(dee, halfRight)).rejects.toEqual(refusal('FRIEND_CODE_INVALID'));
  await adminStore().doc(feedPaths.pair(id)).update({ expiresAt: new Date() });
  await expect(accept(dee, code)).rejects.toEqual(refusal('FRIEND_CODE_INVALID'));

  await ada.feed.friends.remove(id);
  await expect.poll(() => dump(id)).toEqual([]);
  for (let tries = 2; tries < MAX_SECRET_GUESSES; tries++) {
    await expect(accept(dee, code)).rejects.toEqual(refusal('FRIEND_CODE_INVALID'));
  }
  await expect(accept(dee, code)).rejects.toEqual(refusal('TOO_MANY_GUESSES'));
});

test("whoever has only the cloud's half of a code gets no key", async () => {
  const { id: pairId, code } = await inviteFriend(ada, 'Ada Lovelace');
  const [{ hello }] = (await adminStore().doc(feedPaths.pair(pairId)).get()).get('sides');
  await callCloud(cy, 'acceptFriend', { pairId, cloudHalf: code.cloudHalf, hello });
  await expect.poll(() => dump(pairId)).toEqual([]);
  await expect.poll(() => standing(ada, pairId)).toBeUndefined();
});

test('a post to two friends shows once, and each has their own conversation', async () => {
  withCy = await pairFriends(ada, cy, ['Ada Lovelace', 'Cyrus']);
  const assetId = await postPhoto(ada, [withBen, withCy], 'At the seaside');
  const [own, bens, cys] = await Promise.all([ada, ben, cy].map((p) => sees(p, 'At the seaside')));
  await ada.until(({ posts, outbox }) => posts[0].friendIds.length === 2 && outbox.length === 0);
  expect(stateOf(ada).posts).toHaveLength(2);
  const stops = [ada.feed.watchReactions(stateOf(ada).posts[0]), cy.feed.watchReactions(cys)];

  const reactionsOf = (person) => stateOf(person).reactions[own.key];
  await ben.feed.comment(bens, withBen, ' Lovely light ');
  await ben.feed.setLiked(bens, true);
  await cy.feed.setLiked(cys, true);
  // So far they are only handed over, and a later write from another phone could land first.
  await expect.poll(() => reactionsOf(ada)).toMatchObject({ comments: [{}], likes: [{}, {}] });
  await cy.feed.setLiked(cys, false);
  await ada.feed.comment(own, withCy, 'Wish you were here');
  await expect
    .poll(() => reactionsOf(ada))
    .toMatchObject({
      comments: [
        { text: 'Lovely light', friendId: withBen, isOwn: false },
        { text: 'Wish you were here', friendId: withCy, isOwn: true },
      ],
      likes: [{ friendId: withBen, isOwn: false }],
    });
  await expect
    .poll(() => reactionsOf(cy))
    .toMatchObject({ comments: [{ text: 'Wish you were here' }], likes: [] });
  await expect.poll(() => countNews(stateOf(ada))).toBe(1);

  await ada.feed.deleteComment(reactionsOf(ada).comments[1]);
  await expect.poll(() => reactionsOf(cy).comments).toEqual([]);
  stops.forEach((stop) => stop());

  const sent = vi.spyOn(ben.session, 'call');
  await ben.feed.loadPictures(bens);
  const { grant } = sent.mock.calls.find(([, route]) => route.endsWith('/pictures'))[2];
  const [{ pairKey }] = (await ben.api.get('/friends')).friends;
  const secrets = ['seaside', 'Lovely', 'Benjamin', 'Lovelace', 'Secret cove', assetId];
  const stored = (await dump(withBen, withCy)).join();
  const boxes = stored.match(/[\w+/=]{100,}/g).map((box) => Buffer.from(box, 'base64'));
  expect(stored).toContain('/likes/');
  for (const secret of [...secrets, grant, pairKey, '127.0.0.1']) {
    expect(stored + boxes.join()).not.toContain(secret);
  }
  await expect.poll(() => [...ben.saved.values()].join()).toContain('At the seaside');
  expect([...ben.saved.values()].join()).not.toMatch(new RegExp(`${grant}|${pairKey}`));
});

test('a document that was forged or moved is skipped, and the longest texts fit', async () => {
  const post = await sees(ben, 'At the seaside');
  const box = (await adminStore().doc(feedPaths.post(withBen, post.id)).get()).get('box');
  const plant = (path, fields) =>
    adminStore()
      .doc(path)
      .set({ authorId: ada.id, createdAt: new Date(), ...fields });
  for (const fields of [{ box }, { box: 'not even base 64' }, { box: 7, createdAt: 'never' }]) {
    await plant(feedPaths.post(withBen, randomUUID()), fields);
  }
  const place = { pairId: withBen, postId: post.id, box };
  await plant(feedPaths.comment(withBen, post.id, randomUUID()), place);
  await plant(feedPaths.like(withBen, post.id, ada.id), place);

  // No character takes more room in a box than a control character does.
  const [longPost, longComment] = [MAX_POST_CHARS, MAX_COMMENT_CHARS].map((n) => '\x01'.repeat(n));
  await ada.feed.post({ text: longPost, friendIds: [withBen], assetIds: [] });
  await ada.feed.comment(post, withBen, longComment);
  await expect(ada.feed.comment(post, withBen, `${longComment}!`)).rejects.toThrow('At most 500');

  const newPhone = await ben.again();
  await sees(newPhone, 'Welcome aboard');
  const texts = () => stateOf(newPhone).posts.map(({ text }) => text);
  await expect.poll(texts).toEqual([longPost, 'At the seaside', 'Welcome aboard']);
  const stop = newPhone.feed.watchReactions(post);
  await expect
    .poll(() => stateOf(newPhone).reactions[post.key])
    .toMatchObject({
      comments: [{ text: 'Lovely light' }, { text: longComment }],
      likes: [{ isOwn: true }],
    });
  stop();
  await newPhone.close();
});

test('only its author deletes a post, which takes its comments, likes and copies', async () => {
  const post = await sees(ada, 'At the seaside');
  await untilPhotoIsCopied(ben);
  expect(await copiesOf(cy)).toEqual([]);
  const before = await dump(post.id);
  await callCloud(ben, 'deletePost', { postId: post.id, pairIds: post.friendIds });
  expect(await dump(post.id)).toEqual(before);

  await ada.feed.deletePost(post);
  expect(await dump(post.id)).toEqual([]);
  await expect.poll(() => copiesOf(ben)).toEqual([]);
  await ben.until(({ posts }) => posts.every(({ id }) => id !== post.id));

  // A write that has landed stays in the outbox for a moment, if no listener shows it.
  await expect.poll(() => [ada, ben].flatMap((person) => stateOf(person).outbox)).toEqual([]);
  const refused = new Promise((resolve) => ben.feed.onRefused(resolve));
  await ben.feed.comment(post, withBen, 'Too late');
  expect(await refused).toEqual(refusal('FEED_REFUSED'));
  expect(stateOf(ben).outbox).toEqual([]);
});

test('out of reach the saved feed shows, and a refused write never lands', async () => {
  const post = await sees(ada, 'Welcome aboard');
  const before = await dump(withBen);
  async function expectRefusals({ feed }) {
    const unreachable = refusal('DEVICE_UNREACHABLE');
    const draft = { text: 'No', friendIds: [withBen], assetIds: [] };
    await expect(feed.post(draft)).rejects.toEqual(unreachable);
    await expect(feed.comment(post, withBen, 'No')).rejects.toEqual(unreachable);
    await expect(feed.setLiked(post, true)).rejects.toEqual(unreachable);
    expect(feed.state.getState().outbox).toEqual([]);
  }
  const hasPair = () => Promise.reject(new HearthrollError('DEVICE_UNREACHABLE', 'No internet'));
  const indoors = await ada.again({ through: (store) => ({ ...store, hasPair }) });
  await sees(indoors, 'Welcome aboard');
  await expectRefusals(indoors);
  await indoors.close();

  let away;
  await ada.device.restart(async () => {
    away = await ada.again({ saved: indoors.saved });
    await away.until(({ source, isOutOfReach }) => source === 'saved' && isOutOfReach);
    await sees(away, 'Welcome aboard');
    await expectRefusals(away);
  });
  for (const { session } of [away, ada, cy]) session.reconnect();
  for (const phone of [away, ada, cy])
    await phone.until((s) => s.source === 'live' && !s.isOutOfReach);
  await away.close();
  expect(await dump(withBen)).toEqual(before);
});

test.each([
  ['before it left', () => undefined],
  ['before its answer came', (store, writes) => store.write(writes)],
])('a post lands once if the app is killed %s', async (text, deliver) => {
  let delivered;
  const write = (store) => (writes) => (
    (delivered = deliver(store, writes)),
    new Promise(() => {})
  );
  const deaf = { watchPosts: () => () => {} };
  const doomed = await cy.again({
    through: (store) => ({ ...store, ...deaf, write: write(store) }),
  });
  await doomed.feed.post({ text, friendIds: [withCy], assetIds: [] });
  expect(stateOf(doomed).outbox).toMatchObject([{ text, delivery: 'sending' }]);
  await delivered;
  await doomed.close();

  const relaunched = await cy.again({ saved: doomed.saved });
  await sees(relaunched, text);
  await relaunched.until(({ outbox }) => outbox.length === 0);
  await sees(ada, text);
  expect(stateOf(ada).posts.filter((post) => post.text === text)).toHaveLength(1);
  await relaunched.close();
});

test('a post that the server refused waits with its pictures, also after a restart', async () => {
  const write = () => Promise.reject(new HearthrollError('FEED_REFUSED', 'Refused'));
  const first = await cy.again({ through: (store) => ({ ...store, write }) });
  const id = await postPhoto(first, [withCy], 'Turned away');
  await expect.poll(() => [...first.saved.values()].join()).toContain('"refused"');
  await first.close();

  const relaunched = await cy.again({ saved: first.saved });
  await relaunched.until(({ source }) => source === 'live');
  const [post] = outgoingPosts(stateOf(relaunched).outbox, cy.id);
  await relaunched.feed.loadPictures(post);
  expect(stateOf(relaunched).pictures[post.key].assets).toMatchObject([{ id }]);
  expect([post.delivery, await dump(post.id)]).toEqual(['refused', []]);
  await relaunched.close();
});

test("a friend's device follows a change of route, with none of the author's phones", async () => {
  await postPhoto(ada, [withBen], 'On the move');
  const post = await sees(ben, 'On the move');
  // A copy that the end of the old route cuts off is fetched again only minutes later.
  await untilPhotoIsCopied(ben);
  const obstacle = () =>
    ben.feed.loadPictures(post).then(() => stateOf(ben).pictures[post.key].obstacle);
  for (const [route, expected] of Object.entries({ home: 'theirRoute', relay: null })) {
    await ada.api.call('PUT', '/route', { json: { route } });
    await expect.poll(obstacle).toBe(expected);
  }
});

test('removing a friend clears the feed, the keys and the copies on both sides', async () => {
  await postPhoto(ben, [withBen], 'From the loft');
  for (const person of [ada, ben]) await untilPhotoIsCopied(person);

  await ben.feed.friends.remove(withBen);
  await expect.poll(() => dump(withBen)).toEqual([]);
  for (const person of [ada, ben]) {
    await expect.poll(() => standing(person, withBen)).toBe('removed');
    expect(await copiesOf(person)).toEqual([]);
    expect(stateOf(person).posts.flatMap(({ friendIds }) => friendIds)).not.toContain(withBen);
  }
  expect((await ben.api.get('/friends')).friends).toMatchObject([{ pairKey: null }]);

  withBen = await pairFriends(ben, ada, ['Benjamin', 'Ada']);
  expect(stateOf(ben).friends).toMatchObject([{ id: withBen, state: 'paired' }]);
});

test('Delete my data takes posts, comments, likes and pairs, also where the account stays', async () => {
  for (const [person, friend, pairId] of [
    [cy, ada, withCy],
    [ada, ben, withBen],
  ]) {
    // With a member left, the owner's empty account stays.
    await ada.device.signUp(`stays${pairId.slice(0, 8)}`);
    await friend.feed.post({ text: pairId, friendIds: [pairId], assetIds: [] });
    const post = await sees(person, pairId);
    await person.feed.setLiked(post, true);
    for (const n of range(2)) await person.feed.comment(post, pairId, `Goodbye ${n}`);
    await expect.poll(() => dump(post.id)).toHaveLength(4);

    await person.api.post('/account/erase', { password: person.login.password });
    await expect.poll(() => dump(pairId, person.id)).toEqual([]);
    await expect.poll(() => standing(friend, pairId)).toBe('removed');
    await expect.poll(() => [...friend.saved.values()].join()).not.toContain('Goodbye');
  }
});
