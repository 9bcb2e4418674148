import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, rm, stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { DISK_CHECK_DAYS } from '@hearthroll/contracts';
import { freePort } from '@hearthroll/dev/free-port';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { pickBy, range } from 'es-toolkit';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { BLOCK, filesUnder, flipByte, outcomeOf, pathOf } from '../../__tests__/support';
import { bytesAt, itemUrl, share } from '../../links/__tests__/support';
import { useDisks } from './support';

const MONTH_MS = DISK_CHECK_DAYS * 86_400_000;

let aheadMs = 0;
const rig = useDisks({
  linkPort: await freePort(),
  now: () => Date.now() + aheadMs,
});
const { disks, home, until, health, store, contentsOf, untilAlike, untilWhole } = rig;
afterEach(() => (disks.hooks.before = undefined));

const flip = async (path) => flipByte(path, (await stat(path)).size >> 1);
const cut = async (path) => truncate(path, (await stat(path)).size >> 1);
const damaged = async (person = home.api) => (await person.get('/files/damaged')).files;
const check = () => home.api.post('/disks/check').then(untilWhole);

/** The latest that the device has told a phone about its disks. */
function listen() {
  const { host, port } = home.device.address;
  const options = { headers: home.api.headers, rejectUnauthorized: false };
  const socket = new WebSocket(`wss://${host}:${port}/api/v1/events`, options);
  onTestFinished(() => socket.close());
  const news = {};
  socket.on('message', (text) => {
    const { type, payload } = JSON.parse(text);
    if (type === 'disks.changed') Object.assign(news, payload);
  });
  return (expected) => until(() => expect(news).toMatchObject(expected));
}

test.each([
  ['flipped', flip],
  ['cut off', cut],
  ['missing', rm],
])('reading rewrites a %s original, picture or key', async (_, harm) => {
  const photo = await store(Buffer.concat([await makeJpeg(), randomBytes(9)]));
  const thumbnail = await home.api.bytes(pathOf(photo.asset, 'thumbnail'));
  const read = new RegExp(`${photo.id}\\.(age|thumbnail)$|password\\.age$`);
  const harmed = (await filesUnder(home.pathOn(0))).filter((path) => read.test(path));
  expect(harmed).toHaveLength(3);
  const before = await Promise.all(harmed.map((path) => readFile(path, 'hex')));
  for (const path of harmed) await harm(path);

  await photo.expectWhole();
  expect(await home.api.bytes(pathOf(photo.asset, 'thumbnail'))).toEqual(thumbnail);
  const login = { proof: 'password', secret: home.api.password, phoneName: 'Tablet' };
  await home.api.post('/sign-in/phone', login);
  await untilAlike();
  expect(await Promise.all(harmed.map((path) => readFile(path, 'hex')))).toEqual(before);
});

test.each([
  ['flipped', 0, flip],
  ['flipped', 1, flip],
  ['cut off', 0, cut],
  ['cut off', 1, cut],
])('the monthly check mends every file %s on disk %i, with no key', async (_, disk, harm) => {
  const outsideCatalog = async () => pickBy(await contentsOf(disk), (_, p) => !/catalog/.test(p));
  const label = join(home.device.diskDirs[disk], 'disk.json');
  const before = [await outsideCatalog(), await readFile(label, 'utf8')];
  await home.device.restart(async () => {
    for (const path of await filesUnder(home.device.diskDirs[disk])) {
      if (!path.endsWith('.spare')) await harm(path);
    }
    aheadMs += MONTH_MS;
  });
  await untilAlike();
  await until(async () =>
    expect([await outsideCatalog(), await readFile(label, 'utf8')]).toEqual(before),
  );
  await untilWhole();
  const { lastCheck } = await health();
  expect(lastCheck.mendedCount).toBe(lastCheck.fileCount);
});

test('two copies that are bad in different places make one whole file', async () => {
  const file = await store();
  await Promise.all([flipByte(file.on(0), 40), flipByte(file.on(1), 90)]);
  await Promise.all([flipByte(file.on(0), 0.5 * BLOCK), flipByte(file.on(1), 1.5 * BLOCK)]);
  await check();
  expect(await damaged()).toEqual([]);
  await rm(file.on(1));
  await file.expectWhole();
  await check();
});

test.each([
  ['flipped', flip],
  ['missing', rm],
])('a file %s on both disks is named, and is whole once it is sent again', async (how, harm) => {
  const hears = listen();
  const photo = await store(Buffer.concat([await makeJpeg(), randomBytes(9)]), {
    filename: 'Cake.jpg',
  });
  const { id: assetId } = photo.asset;
  const link = await share(home.api, [photo.asset], { title: 'Party' });
  await Promise.all([0, 1].map((disk) => harm(photo.on(disk))));
  await check();

  expect(await damaged()).toMatchObject([{ fileName: 'Cake.jpg', asset: { id: assetId } }]);
  expect(await damaged(await home.join(how))).toEqual([]);
  await hears({ damagedCount: 1, damageMark: expect.stringMatching(/./) });
  expect(await home.api.lookUp(photo.bytes)).toBeUndefined();

  const { uploadId } = await home.api.begin(photo.bytes, { intent: 'backup' });
  const other = randomBytes(photo.bytes.length);
  expect(await outcomeOf(home.api.patch(uploadId, 0, other))).toBe('422 HASH_MISMATCH');
  expect(await home.api.upload(photo.bytes, { intent: 'backup' })).toMatchObject({ assetId });

  await photo.expectWhole();
  await untilAlike();
  expect(await bytesAt(itemUrl(link, photo.asset))).toEqual(photo.bytes);
  expect((await home.api.get(`/albums/${link.albumId}/assets`)).assets).toEqual([photo.asset]);
  expect(await filesUnder(home.pathOn(0, 'incoming'))).toEqual([]);
  await hears({ damagedCount: 0 });
});

test('a password whose key file is bad on both disks is named, and a new one mends it', async () => {
  const hears = listen();
  await Promise.all([0, 1].map((disk) => flip(home.pathOn(disk, 'keys', 'password.age'))));
  await check();
  await hears({ damagedSecrets: ['password'] });
  const route = `/account/passwords/${randomUUID()}`;
  await home.api.call('PUT', route, { json: { password: home.api.password } });
  await home.api.post(`${route}/keep`);
  await health();
  await hears({ damagedSecrets: [] });
});

test('a disk that fails to read is degraded, until a whole check finds no fault', async () => {
  const files = await Promise.all(range(3).map(() => store()));
  const unreadable = new Set(files.map((file) => file.on(0)));
  disks.hooks.before = (syscall, path) => {
    if (syscall !== 'read' || !unreadable.has(path)) return;
    throw Object.assign(new Error('EIO'), { code: 'EIO', syscall });
  };
  for (const file of files) await file.expectWhole();
  const worn = { state: 'degraded', problem: 'errors', errorCount: 3 };
  await until(async () => expect((await health()).disks).toMatchObject([worn, { state: 'ok' }]));
  unreadable.clear();
  await check();
});

test('on full disks pictures wait and say why, deleting works, and room brings them', async () => {
  const [old, photo] = [await store(), await makeJpeg({ width: 333 })];
  disks.hooks.before = (call) => call === 'datasync' && disks.set({ isFull: true });
  await home.api.upload(photo);
  await until(() => expect(home.log.join()).toContain('DEVICE_FULL'));
  expect(await home.api.lookUp(photo)).toMatchObject({ heldUpBy: 'DEVICE_FULL' });
  expect(await health()).toMatchObject({ isFull: true, space: { freeBytes: 0 } });

  const assetIds = [old.asset.id];
  for (const step of ['delete', 'purge']) await home.api.post(`/assets/${step}`, { assetIds });
  await until(() => expect(stat(old.on(0))).rejects.toThrow('ENOENT'));
  disks.hooks.before = undefined;
  disks.set({ isFull: false });
  expect(await health()).toMatchObject({ isFull: false });
  expect(await home.api.settled(photo)).toMatchObject({ pictureState: 'ready' });
});

test('diagnostics tell of faults, and of nobody and nothing private', async () => {
  const report = await home.api.get('/diagnostics');
  expect(report.faults).toContainEqual(
    expect.objectContaining({ what: 'A copy could not be read', code: 'EIO' }),
  );
  const { disks: seen } = await health();
  const names = ['owner', 'Cake', 'Party', 'Living room', seen[0].serial, home.device.id];
  const text = JSON.stringify(report);
  for (const name of names) expect(text).not.toContain(name);
  expect(text).not.toMatch(/\/|127\.0\.0\.1|[\da-f]{8}-[\da-f]{4}/);
});
