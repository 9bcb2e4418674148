import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { FEED_COPY_LIMITS, GRANT_HEADER, MIB } from '@hearthroll/contracts';
import { queryOnce } from '@hearthroll/dev/database';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { startTestRelay } from '@hearthroll/dev/testing/relay';
import { tracesOnDevice } from '@hearthroll/dev/testing/traces';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { filesUnder, outcomeOf, pathOf, useHome } from '../../__tests__/support';
import { expectNoPlace } from '../../media/__tests__/places';

const relay = await startTestRelay();
afterAll(() => relay.stop());
const hall = useHome({ relayUrl: relay.url });
const feedCopyLimits = { ...FEED_COPY_LIMITS, fileBytes: MIB, friendBytes: 1.5 * MIB };
const loft = useHome({ relayUrl: relay.url, feedCopyLimits });

const answerTo = async (api, method, path, json) => (await api.call(method, path, { json })).json();
const setRoute = (api, route, routeUrl) => answerTo(api, 'PUT', '/route', { route, routeUrl });
const copies = async (disk = 0) =>
  (await filesUnder(loft.pathOn(disk, 'feed'))).filter((file) => file.endsWith('.age'));

/** Does what two phones and the cloud between them would. */
async function pair(author, reader) {
  const first = await answerTo(author, 'POST', '/friends', { ownName: 'Ada Lovelace' });
  const { pairId, secretHalf } = first;
  const second = await answerTo(reader, 'POST', '/friends', { ownName: 'Ben', secretHalf });
  for (const [to, from, { hello }] of [
    [author, reader, second],
    [reader, author, first],
  ]) {
    const json = { accountId: from.account.id, hello, card: null };
    expect(await outcomeOf(to.call('PUT', `/friends/${pairId}/side`, { json }))).toBe('204');
  }

  async function post(...assets) {
    const id = randomUUID();
    const audience = { friendIds: [pairId], assetIds: assets.map((asset) => asset.id) };
    const grant = (await answerTo(author, 'PUT', `/posts/${id}`, audience)).grants[pairId];
    const received = { id, grant, createdAt: new Date().toISOString() };
    async function look() {
      const { pictures, obstacle } = await answerTo(
        reader,
        'POST',
        `/friends/${pairId}/pictures`,
        received,
      );
      return { obstacle, assets: pictures.map(({ asset }) => asset) };
    }
    return { id, grant, look };
  }
  return { pairId, post };
}

let friends;
beforeAll(async () => {
  for (const { api } of [hall, loft]) await setRoute(api, 'relay');
  friends = await pair(hall.api, loft.api);
});

async function postedToLoft(...assets) {
  const posted = await friends.post(...assets);
  onTestFinished(async () => {
    await hall.api.call('DELETE', `/posts/${posted.id}`);
    await expect.poll(posted.look).toEqual({ obstacle: null, assets: [] });
  });
  return posted;
}

test("copies are sealed, are their reader's alone, and show while the author's device is off", async () => {
  const bytes = Buffer.concat([await makeJpeg(), Buffer.from('lighthouse keeper')]);
  const original = await hall.api.add(bytes, { filename: 'Secret cove.jpg' });
  const { look, grant } = await postedToLoft(original);
  const [copy] = (await look()).assets;
  expect(copy).toMatchObject({ fileName: 'Secret cove.jpg', accountId: hall.api.account.id });
  expect(copy.id).not.toBe(original.id);
  await expect.poll(copies).toHaveLength(3);
  const closeUp = await loft.api.bytes(pathOf(copy, 'full'));
  expect(await sharp(closeUp).metadata()).toMatchObject({ width: 400, height: 300 });

  const secrets = ['lighthouse keeper', 'Secret cove', 'Lovelace', grant];
  expect(await tracesOnDevice(loft.device, secrets)).toEqual({ tables: [], files: [] });
  const sibling = await loft.join('sibling');
  expect(await outcomeOf(sibling.call('GET', pathOf(copy)))).toBe('404 NOT_FOUND');

  const thumbnail = await hall.api.bytes(pathOf(original, 'thumbnail'));
  await hall.device.restart(async () => {
    expect(await look()).toEqual({ obstacle: 'unreachable', assets: [copy] });
    expect(await loft.api.bytes(pathOf(copy))).toEqual(bytes);
    expect(await loft.api.bytes(pathOf(copy, 'thumbnail'))).toEqual(thumbnail);
  });

  // The author's account is locked now, and lost copies are fetched again all the same.
  for (const file of [...(await copies(0)), ...(await copies(1))]) await rm(file);
  await expect.poll(() => loft.api.bytes(pathOf(copy, 'thumbnail'))).toEqual(thumbnail);
});

test("copies follow the author's edit, deletion and restoring of a photo", async () => {
  const original = await hall.api.add(await makeJpeg(), { filename: 'a.jpg' });
  const { look } = await postedToLoft(original);
  const [uncropped] = (await look()).assets;

  const edit = { rotate: 0, crop: { x: 0.5, y: 0, w: 0.5, h: 1 } };
  await hall.api.post(`/assets/${original.id}/edits`, { edit, mode: 'replaceThis' });
  await expect.poll(look).toMatchObject({ assets: [{ width: 200, pictureState: 'ready' }] });
  expect(await outcomeOf(loft.api.call('GET', pathOf(uncropped)))).toBe('404 NOT_FOUND');
  await expect.poll(copies).toHaveLength(3);

  await hall.api.post('/assets/delete', { assetIds: [original.id] });
  await expect.poll(look).toEqual({ obstacle: null, assets: [] });
  await expect.poll(copies).toEqual([]);
  await hall.api.post('/assets/restore', { assetIds: [original.id] });
  await expect.poll(look).toMatchObject({ assets: [{ width: 200 }] });
});

test("a friend's copy loses the location that its author removes", async () => {
  const gps = { lat: 38.7, lon: -9.1 };
  const photo = await hall.api.add(await makeJpeg({ gps }), { filename: 'a.jpg' });
  const { look } = await postedToLoft(photo);
  const [located] = (await look()).assets;

  await hall.api.post('/assets/location', { assetIds: [photo.id], withoutLocation: true });
  await expect.poll(look).not.toMatchObject({ assets: [{ id: located.id }] });
  await expectNoPlace(await loft.api.bytes(pathOf((await look()).assets[0])));
  expect(await outcomeOf(loft.api.call('GET', pathOf(located)))).toBe('404 NOT_FOUND');
});

test('the night clears a deleted post and a stray file, with no phone', async () => {
  const { id, look } = await postedToLoft(await hall.api.add(randomBytes(100)));
  await look();
  await expect.poll(copies).toHaveLength(1);
  await writeFile(loft.pathOn(0, 'feed', `${randomUUID()}.age`), 'left by a crash');
  await hall.api.call('DELETE', `/posts/${id}`);
  await queryOnce(loft.device.databaseUrl, "select graphile_worker.add_job('tidy')");
  await expect.poll(copies).toEqual([]);
});

test('a friend has only so much of the disks, and the rest streams through', async () => {
  const posted = [];
  for (const size of [MIB, 2 * MIB, MIB]) {
    const bytes = randomBytes(size);
    const { look } = await postedToLoft(await hall.api.add(bytes));
    posted.push({ bytes, look, copy: (await look()).assets[0] });
    await expect.poll(async () => (await copies()).length).toBeGreaterThan(0);
  }
  const [oldest, tooLarge, newest] = posted;
  const headers = { range: 'bytes=100000-199999' };
  const part = await loft.api.call('GET', pathOf(tooLarge.copy), { headers });
  expect(tooLarge.bytes.subarray(100_000, 200_000).equals(await part.bytes())).toBe(true);

  const keptOnes = () =>
    Promise.all(
      [oldest, tooLarge, newest].map(({ copy }) => outcomeOf(loft.api.call('GET', pathOf(copy)))),
    );
  await vi.waitFor(
    async () => {
      await setRoute(loft.api, 'home');
      const outcomes = await keptOnes().finally(() => setRoute(loft.api, 'relay'));
      await newest.look();
      expect(outcomes).toEqual(['503 FRIEND_UNREACHABLE', '503 FRIEND_UNREACHABLE', '200']);
    },
    { timeout: 60_000, interval: 1000 },
  );
  expect(await copies()).toHaveLength(1);
});

test("a video that a phone cannot play comes as the author's playable copy", async () => {
  const video = await makeVideo({
    width: 64,
    height: 48,
    extension: 'avi',
    codec: ['-c:v', 'mjpeg'],
  });
  const { look } = await postedToLoft(await hall.api.add(video, { filename: 'old.avi' }));
  const [copy] = (await look()).assets;
  const playback = async () => (await loft.api.bytes(pathOf(copy, 'playback'))).toString('latin1');
  await expect.poll(playback).toContain('avc1');
});

test("a grant gives its own post's assets, and only until its friend is removed", async () => {
  const housemate = await hall.join('housemate');
  const [shared, kept] = [
    await hall.api.add(randomBytes(100)),
    await hall.api.add(randomBytes(100)),
  ];
  const { pairId, post } = await pair(hall.api, housemate);
  const { grant, look } = await post(shared);
  const asPeer = (asset) =>
    outcomeOf(hall.device.call(`/peer${pathOf(asset)}`, { headers: { [GRANT_HEADER]: grant } }));
  const postAs = (api, { id }) =>
    outcomeOf(
      api.call('PUT', `/posts/${randomUUID()}`, { json: { friendIds: [pairId], assetIds: [id] } }),
    );
  const [seen] = (await look()).assets;
  expect(await outcomeOf(housemate.call('GET', pathOf(seen)))).toBe('200');
  expect([await asPeer(shared), await asPeer(kept)]).toEqual(['200', '404 NOT_FOUND']);
  expect(await postAs(housemate, kept)).toBe('404 NOT_FOUND');

  await hall.api.post(`/friends/${pairId}/remove`);
  expect(await asPeer(shared)).toBe('404 NOT_FOUND');
  expect(await outcomeOf(housemate.call('GET', pathOf(seen)))).toBe('404 NOT_FOUND');
  expect(await postAs(hall.api, kept)).toBe('409 FRIEND_REMOVED');
});

test('a friend cannot point the device at its own machine', async () => {
  const nearby = createServer((socket) => socket.destroy());
  await once(nearby.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => nearby.close());
  const onConnection = vi.fn();
  nearby.on('connection', onConnection);

  await setRoute(hall.api, 'tunnel', `https://127.0.0.1:${nearby.address().port}`);
  const { post } = await pair(hall.api, await loft.join('cousin'));
  const { look } = await post(await hall.api.add(randomBytes(100)));
  expect(await look()).toEqual({ obstacle: 'unreachable', assets: [] });
  expect(onConnection).not.toHaveBeenCalled();

  await setRoute(loft.api, 'home');
  expect(await look()).toEqual({ obstacle: 'ownRoute', assets: [] });
});

test("two people on one Home only device see each other's pictures", async () => {
  await setRoute(loft.api, 'home');
  const [lodger, bytes] = [await loft.join('lodger'), randomBytes(100)];
  const { post } = await pair(loft.api, lodger);
  const { look } = await post(await loft.api.add(bytes));
  const { obstacle, assets } = await look();
  expect([obstacle, await lodger.bytes(pathOf(assets[0]))]).toEqual([null, bytes]);
});
