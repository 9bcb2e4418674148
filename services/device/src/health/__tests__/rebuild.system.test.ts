import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PHONE_KEY_HEADER, phoneIdOf } from '@hearthroll/contracts';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { range } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { apiFor, BLOCK, filesUnder, flipByte, outcomeOf } from '../../__tests__/support';
import { inspectDisks } from '../../disks/labels';
import { openFolders } from '../../disks/open';
import { inOrder, useDisks } from './support';

const rig = useDisks();
const { disks, home, until, health, states, look, setDisk, store, holdAt, untilWhole } = rig;
afterEach(() => (disks.hooks.before = undefined));

const shelf = () => join(home.device.stateDir, '../replaced-disk');
const isRepair = (call, path) => call === 'open' && path.includes('/repair.');
const purge = async ({ id }) => {
  for (const step of ['delete', 'purge'])
    await home.api.post(`/assets/${step}`, { assetIds: [id] });
};
const signIn = (secret) =>
  home.api.call('POST', '/sign-in/phone', { json: { proof: 'password', secret, phoneName: 'P' } });
const replace = (number, json, person = home.api) =>
  outcomeOf(person.call('POST', `/disks/${number}/replacement`, { json }));

test.each([0, 1])('an upload outlasts disk %i being pulled and put back', async (disk) => {
  const bytes = randomBytes(60 * BLOCK);
  const { uploadId } = await home.api.begin(bytes);
  const send = (from, to) =>
    outcomeOf(home.api.patch(uploadId, from * BLOCK, bytes.subarray(from * BLOCK, to * BLOCK)));
  let writes = 0;
  disks.hooks.before = (call) => call === 'writev' && ++writes === 2 && setDisk(disk, 'unplugged');
  expect(await send(0, 40)).toBe('204');
  expect(await states()).toEqual(inOrder(disk, 'failed', 'ok'));
  expect((await health()).disks[disk]).toMatchObject({ problem: 'missing', errorCount: 0 });

  const copying = holdAt(isRepair);
  setDisk(disk, 'sound');
  await look();
  await copying.reached;
  expect(await states()).toEqual(inOrder(disk, 'degraded', 'ok'));
  expect((await home.api.get('/tasks')).tasks).toContainEqual(
    expect.objectContaining({ kind: 'mirrorRebuild', state: 'running' }),
  );
  expect(await send(40, 50)).toBe('204');
  const file = await store(bytes);
  copying.release();

  await untilWhole();
  expect((await health()).lastCheck.mendedCount).toBe(0);
  await file.expectWhole();
});

test.each([0, 1])('a stale disk %i revives no photo, phone, upload or password', async (disk) => {
  const photo = await store(await makeJpeg({ width: 300 + disk }));
  const { phoneKey } = await (await signIn(home.api.password)).json();
  const phone = apiFor(home.device, { ...home.api.headers, [PHONE_KEY_HEADER]: phoneKey });
  const video = randomBytes(2 * BLOCK);
  const { uploadId } = await home.api.begin(video);
  await home.api.patch(uploadId, 0, video.subarray(0, BLOCK));

  setDisk(disk, 'unplugged');
  await purge(photo.asset);
  await phone.call('DELETE', '/phones/current');
  await home.api.tus('DELETE', `/${uploadId}`);
  const [id, old, password] = [randomUUID(), home.api.password, `pelican ribbon thaw 4${disk}`];
  await home.api.call('PUT', `/account/passwords/${id}`, { json: { password } });
  await home.api.post(`/account/passwords/${id}/keep`);
  home.api.password = password;
  const wrap = await readFile(home.pathOn(1 - disk, 'keys', 'password.age'));

  async function expectNoneRevived() {
    expect((await signIn(old)).ok).toBe(false);
    expect(await outcomeOf(phone.call('GET', '/assets'))).toBe('401 PHONE_KEY_INVALID');
    expect(await home.api.lookUp(photo.bytes)).toMatchObject({ state: 'deleted' });
  }
  await home.device.restart(async () =>
    disks.set({ conditions: inOrder(disk, 'sound', 'unplugged') }),
  );
  expect(await states()).toEqual(inOrder(disk, 'degraded', 'failed'));
  await expectNoneRevived();

  setDisk(1 - disk, 'sound');
  await look();
  await untilWhole();
  await expectNoneRevived();
  const gone = new RegExp([photo.id, uploadId, phoneIdOf(phoneKey)].join('|'));
  expect(Object.keys(await rig.contentsOf(disk)).join()).not.toMatch(gone);
  expect(await readFile(home.pathOn(disk, 'keys', 'password.age'))).toEqual(wrap);
  expect((await signIn(password)).ok).toBe(true);
});

test('a returning disk mends the other, and keeps an original that no row names', async () => {
  const [flipped, lost] = [await store(), await store()];
  const unnamed = home.originalOn(1, randomUUID());
  await mkdir(dirname(unnamed), { recursive: true });
  await writeFile(unnamed, 'written while it was on its own');
  const before = await Promise.all([flipped, lost].map((file) => readFile(file.on(1))));
  setDisk(1, 'unplugged');
  await store();
  await Promise.all([flipByte(flipped.on(0), BLOCK), rm(lost.on(0))]);
  await expect(lost.expectWhole()).rejects.toThrow();
  await until(async () => expect((await home.api.get('/files/damaged')).files).toHaveLength(1));

  setDisk(1, 'sound');
  await look();
  await untilWhole();
  const after = await Promise.all([flipped, lost].map((file) => readFile(file.on(0))));
  expect(Buffer.concat(after).equals(Buffer.concat(before))).toBe(true);
  expect(existsSync(unnamed)).toBe(true);
  expect((await home.api.get('/files/damaged')).files).toEqual([]);
});

test('disks that keep dropping out during uploads and purges end up alike', async () => {
  let isFlapping = true;
  const kept = [];
  const working = range(3).map(async () => {
    while (isFlapping) {
      const bytes = randomBytes(3 * BLOCK);
      const { uploadId } = await home.api.begin(bytes);
      expect(await outcomeOf(home.api.patch(uploadId, 0, bytes.subarray(0, BLOCK)))).toBe('204');
      kept.push(await store(bytes));
      if (kept.length % 3 === 0) await purge(kept.shift().asset);
    }
  });
  const bothAreSound = () => until(async () => expect(await states()).toEqual(['ok', 'ok']));
  for (const disk of [0, 1, 1, 0]) {
    setDisk(disk, 'unplugged');
    await store();
    setDisk(disk, 'sound');
    await look();
    await bothAreSound();
  }
  isFlapping = false;
  await Promise.all(working);
  await untilWhole();
  expect((await health()).lastCheck.mendedCount).toBe(0);
  for (const file of kept) await file.expectWhole();
});

test('with no sound disk uploads stop and reading goes on', async () => {
  const file = await store();
  const offer = () => outcomeOf(home.api.create(randomBytes(10)));
  disks.set({ conditions: ['worn', 'sound'] });
  expect((await look()).disks[0]).toMatchObject({ state: 'degraded', problem: 'worn' });
  await store();
  await rig.untilAlike();

  setDisk(1, 'broken');
  await home.api.post('/assets/favourite', { assetIds: [file.asset.id], favourite: true });
  expect((await look()).disks[1]).toMatchObject({ state: 'failed', problem: 'notWriting' });
  expect(await offer()).toBe('503 NO_SOUND_DISK');

  setDisk(0, 'broken');
  await home.api.call('POST', '/assets/delete', { json: { assetIds: [file.asset.id] } });
  expect(await states()).toEqual(['failed', 'failed']);
  await file.expectWhole();

  disks.set({ conditions: ['sound', 'sound'] });
  await look();
  await untilWhole();
});

test('only the owner replaces a disk, and never by or before the one that is needed', async () => {
  setDisk(0, 'unplugged');
  const [kept, spare] = await (disks.set({ hasSpare: true }), disks.options.diskCare.list());
  const member = await home.join('member');
  for (const route of ['look', 'check']) {
    expect(await outcomeOf(member.call('POST', `/disks/${route}`))).toBe('403 OWNER_ONLY');
  }
  expect(await outcomeOf(member.call('GET', '/disks/1/replacement'))).toBe('403 OWNER_ONLY');
  expect(await replace(1, { disk: spare }, member)).toBe('403 OWNER_ONLY');

  expect((await home.api.get('/disks/1/replacement')).offers).toMatchObject([{ disk: spare }]);
  expect(await replace(1, { disk: kept })).toBe('409 DISK_CHANGED');
  expect(await replace(1, { disk: { ...spare, holds: 'data' } })).toBe('409 DISK_CHANGED');
  expect(await replace(2, { disk: spare, acceptsLoss: true })).toBe('409 DISK_STILL_NEEDED');
  expect(await replace(3, { disk: spare })).toBe('400 BAD_REQUEST');
});

test('a rebuild that is cut off goes on where it was, with every account locked', async () => {
  await cp(home.device.diskDirs[0], shelf(), { recursive: true });
  await mkdir(home.pathOn(1, 'letters'));
  await writeFile(home.pathOn(1, 'letters', 'one'), 'of a kind that nothing here knows');
  const [{ disk }] = (await home.api.get('/disks/1/replacement')).offers;
  let copied = 0;
  const halfWay = holdAt(
    (call, path) => call === 'sync' && /originals\/..$/.test(path) && ++copied > 6,
  );
  expect(await replace(1, { disk })).toBe('200');
  await halfWay.reached;
  const [first] = await filesUnder(home.pathOn(0, 'originals'));
  const { ino } = await stat(first);
  setDisk(0, 'unplugged');
  halfWay.release();

  await home.device.restart(async () => {
    expect(existsSync(home.pathOn(0, 'letters'))).toBe(false);
    setDisk(0, 'sound');
  });
  const note = join(home.device.stateDir, 'sole-complete-disk');
  await until(() => expect(existsSync(note)).toBe(false));
  await rig.untilAlike();
  expect((await stat(first)).ino).toBe(ino);
  expect(existsSync(home.pathOn(0, 'letters', 'one'))).toBe(true);
  await untilWhole();
  expect((await health()).disks[0].name).toBe(disk.name);
});

test('a disk that was replaced returns as a stale one, and is taken back unerased', async () => {
  const [root] = home.device.diskDirs;
  setDisk(0, 'unplugged');
  await rm(root, { recursive: true });
  await rename(shelf(), root);
  const { bootMedium, folders } = openFolders(home.device);
  const [atStart] = await inspectDisks(bootMedium, folders, home.device.id);
  expect(atStart.state).toBe('degraded');

  const onlyHere = randomUUID();
  await mkdir(dirname(home.originalOn(0, onlyHere)), { recursive: true });
  await writeFile(home.originalOn(0, onlyHere), 'a photo that the other disk never had');
  const { diskCare } = disks.options;
  const disk = {
    id: (await health()).disks[0].serial,
    name: 'Old',
    sizeBytes: 4e12,
    holds: 'hearthroll',
  };
  vi.spyOn(diskCare, 'list').mockResolvedValueOnce([disk]).mockResolvedValueOnce([disk]);
  const prepare = vi.spyOn(diskCare, 'prepare').mockRejectedValueOnce(new Error('Not mounted.'));
  expect(await replace(1, { disk })).toMatch('DISK_PREPARE_FAILED');
  expect(prepare.mock.calls).toEqual([[disk, root, { keep: true }]]);

  prepare.mockImplementationOnce(async () => setDisk(0, 'sound'));
  expect(await replace(1, { disk })).toBe('200');
  await untilWhole();
  expect(existsSync(home.originalOn(1, onlyHere))).toBe(true);
});

test('if the only complete disk is lost, the owner can go on from the stale one', async () => {
  const [early, deleted] = [await store(), await store()];
  setDisk(0, 'unplugged');
  const late = await store(undefined, { filename: 'late.mp4' });
  await purge(deleted.asset);
  disks.set({ conditions: ['sound', 'unplugged'], hasSpare: true });
  expect((await look()).disks).toMatchObject([{ problem: 'behind' }, { problem: 'missing' }]);

  const { source, offers } = await home.api.get('/disks/2/replacement');
  expect(source).toBe('behind');
  expect(await replace(2, { disk: offers[0].disk })).toBe('409 DISK_STILL_NEEDED');
  expect(await replace(2, { disk: offers[0].disk, acceptsLoss: true })).toBe('200');
  await untilWhole();
  expect(existsSync(deleted.on(0))).toBe(false);
  expect((await home.api.get('/files/damaged')).files).toMatchObject([{ fileName: 'late.mp4' }]);
  await home.api.upload(late.bytes, { intent: 'backup' });
  await Promise.all([early.expectWhole(), late.expectWhole()]);
});

test("a disk that missed the owner's Delete my data keeps no phone's key and no upload", async () => {
  const video = randomBytes(2 * BLOCK);
  await home.api.patch((await home.api.begin(video)).uploadId, 0, video.subarray(0, BLOCK));
  setDisk(1, 'unplugged');
  await home.api.post('/account/erase', { password: home.api.password });
  await until(async () => expect(await outcomeOf(home.api.call('GET', '/sign-in'))).toBe('200'));

  await home.device.restart(async () => setDisk(1, 'sound'));
  await rig.untilAlike();
  const left = await filesUnder(home.pathOn(1));
  expect(left.filter((path) => !/catalog|keys\/(password|recovery)/.test(path))).toEqual([]);
});
