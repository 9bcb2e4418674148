import { randomBytes, randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { PHONE_KEY_HEADER, phoneIdOf } from '@hearthroll/contracts';
import { expect, test, vi } from 'vitest';
import { apiFor, outcomeOf, pathOf, sha256 } from '../../__tests__/support';
import { useUnluckyHome } from './support';

const onDatabaseUnfit = vi.fn();
const home = useUnluckyHome({ onDatabaseUnfit });

const add = (filename, bytes = randomBytes(100)) => home.api.add(bytes, { filename });
const made = async (path, json) => (await home.api.post(path, json)).json();
const names = async () => (await home.api.list()).map((asset) => asset.fileName).sort();
const titles = async () => (await home.api.get('/albums')).albums.map(({ title }) => title).sort();
const rename = ({ id }, title) => home.api.call('PATCH', `/albums/${id}`, { json: { title } });

async function purge(...assets) {
  const assetIds = assets.map(({ id }) => id);
  await home.api.post('/assets/delete', { assetIds });
  await home.api.post('/assets/purge', { assetIds });
}

async function addPhone() {
  const { password: secret, headers } = home.api;
  const { phoneKey } = await made('/sign-in/phone', {
    proof: 'password',
    secret,
    phoneName: 'Old',
  });
  const phone = apiFor(home.device, { ...headers, [PHONE_KEY_HEADER]: phoneKey });
  return {
    signOut: () => home.api.call('DELETE', `/phones/${phoneIdOf(phoneKey)}`),
    outcome: () => outcomeOf(phone.call('GET', '/account')),
  };
}

/** As on a new board, which knows nothing of either disk. */
async function forgetAll() {
  await home.loseDatabase();
  await rm(join(home.device.stateDir, 'sole-complete-disk'), { force: true });
}

test('a stale disk revives no photo, phone or album, even with the database lost', async () => {
  const [photo, phone] = [await add('gone'), await addPhone()];
  const album = await made('/albums', { title: 'Gone', assetIds: [photo.id] });
  let plugIn;
  await home.device.restart(async () => {
    plugIn = await home.shelve(0);
    await home.pull(0);
  });
  await purge(photo);
  await phone.signOut();
  await home.api.call('DELETE', `/albums/${album.id}`);
  await home.snapshot();

  await home.device.restart(() => plugIn().then(forgetAll));
  await home.idle();
  expect([await names(), await titles()]).toEqual([[], []]);
  expect(await phone.outcome()).toBe('401 PHONE_KEY_INVALID');
});

test.each(['at a start', 'while the device runs'])(
  'disks that diverged merge when they meet %s, and the later row wins',
  async (meeting) => {
    const [kept, goneOnA, goneOnB] = [await add('kept'), await add('a'), await add('b')];
    const [phoneA, phoneB] = [await addPhone(), await addPhone()];
    const albumOf = (title, asset = kept) => made('/albums', { title, assetIds: [asset.id] });
    const [both, onlyA] = [await albumOf('both'), await albumOf('only A')];
    const [droppedOnA, droppedOnB] = [await albumOf('dropped A'), await albumOf('dropped B')];
    const link = await made(`/albums/${both.id}/links`, { days: 7 });
    const twice = randomBytes(100);
    const plugIn = [];

    await home.device.restart(async () => {
      plugIn[1] = await home.shelve(1);
      await home.pull(1);
    });
    await albumOf('new on A', await add('new on A'));
    await add('twice', twice);
    await purge(goneOnA);
    await phoneA.signOut();
    await home.api.post('/assets/favourite', { assetIds: [kept.id], favourite: true });
    await Promise.all([rename(both, 'earlier'), rename(onlyA, 'renamed on A')]);
    await home.api.call('DELETE', `/albums/${droppedOnA.id}`);
    await home.snapshot();

    await home.device.restart(async () => {
      plugIn[0] = await home.shelve(0);
      await Promise.all([home.pull(0), plugIn[1](), forgetAll()]);
    });
    expect(await names()).toEqual(['a', 'b', 'kept']);
    await add('new on B');
    await add('twice', twice);
    await purge(goneOnB);
    await phoneB.signOut();
    await rename(both, 'later');
    await home.api.call('DELETE', `/albums/${droppedOnB.id}`);
    await home.api.call('DELETE', `/links/${link.id}`);
    await home.snapshot();

    if (meeting === 'at a start') await home.device.restart(plugIn[0]);
    else {
      await plugIn[0]();
      await expect.poll(() => onDatabaseUnfit.mock.calls).toHaveLength(1);
      await home.device.restart();
    }
    await home.idle();

    expect(await names()).toEqual(['kept', 'new on A', 'new on B', 'twice']);
    expect(await titles()).toEqual(['later', 'new on A', 'renamed on A']);
    expect(await home.api.get(`/assets/${kept.id}`)).toMatchObject({ favourite: true });
    expect(await home.query('select from grants')).toEqual([]);
    for (const phone of [phoneA, phoneB])
      expect(await phone.outcome()).toBe('401 PHONE_KEY_INVALID');
    const library = await home.api.list();
    for (const asset of library) {
      expect(sha256(await home.api.bytes(pathOf(asset)))).toBe(asset.contentHash);
    }

    await purge(...library);
    for (const { id } of (await home.api.get('/albums')).albums) {
      await home.api.call('DELETE', `/albums/${id}`);
    }
  },
);

test('a merge keeps what was done with photos that were sent again, and the later password', async () => {
  const files = { filed: randomBytes(100), onBoth: randomBytes(100), plain: randomBytes(100) };
  const addAll = () => Promise.all(Object.entries(files).map(([name, bytes]) => add(name, bytes)));
  const [route, password] = [`/account/passwords/${randomUUID()}`, 'pelican ribbon thaw 41'];
  const signsIn = async (secret) => {
    const json = { proof: 'password', secret, phoneName: 'New' };
    return (await home.api.call('POST', '/sign-in/phone', { json })).ok;
  };
  const plugIn = [];
  await home.idle();
  await home.device.restart(async () => {
    plugIn[1] = await home.shelve(1);
    await home.pull(1);
  });
  const assetIds = (await addAll()).slice(0, 2).map(({ id }) => id);
  const album = await made('/albums', { title: 'Summer', assetIds });
  await home.api.call('PUT', route, { json: { password } });
  await home.api.post(`${route}/keep`);

  await home.device.restart(async () => {
    plugIn[0] = await home.shelve(0);
    await Promise.all([home.pull(0), plugIn[1](), forgetAll()]);
  });
  const [, liked] = await addAll();
  await home.api.post('/assets/favourite', { assetIds: [liked.id], favourite: true });

  await home.device.restart(plugIn[0]);
  await home.idle();
  expect(await names()).toEqual(['filed', 'onBoth', 'onBoth', 'plain']);
  const { assets } = await home.api.get(`/albums/${album.id}/assets`);
  expect(assets.map(({ id }) => id).sort()).toEqual(assetIds.sort());
  expect(await home.api.get(`/assets/${liked.id}`)).toMatchObject({ favourite: true });
  for (const asset of await home.api.list()) {
    expect(await home.api.bytes(pathOf(asset))).toEqual(files[asset.fileName]);
  }
  expect([await signsIn(password), await signsIn(home.api.password)]).toEqual([true, false]);
});
