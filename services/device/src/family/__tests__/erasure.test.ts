import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { MAX_BATCH_SIZE, PHONE_KEY_HEADER } from '@hearthroll/contracts';
import { queryOnce } from '@hearthroll/dev/database';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { tracesOnDevice } from '@hearthroll/dev/testing/traces';
import { noop, range, uniq } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { apiFor, BLOCK, outcomeOf, pathOf, PATIENTLY, useHome } from '../../__tests__/support';
import { expectErased, rowsIn, useCloud } from './support';

const PHOTO = await makeJpeg();

const cloud = await useCloud();
const onAbandoned = vi.fn();
const home = useHome({ functionsUrl: cloud.url, onAbandoned });

const query = (text) => queryOnce(home.device.databaseUrl, text);
const erase = (person, password = person.password) =>
  outcomeOf(person.call('POST', '/account/erase', { json: { password } }));

test('a wrong password deletes nothing', async () => {
  const asset = await home.api.add(PHOTO);
  expect(await erase(home.api, 'not-the-password')).toBe('403 WRONG_PASSWORD');
  expect(await home.api.bytes(pathOf(asset))).toEqual(PHOTO);
});

test("a member's data goes without a trace while uploads race it, and nobody else's does", async () => {
  const ben = await home.join('benjamin');
  await ben.add(PHOTO);
  const video = randomBytes(40 * BLOCK);
  const { uploadId } = await ben.begin(video);
  const stalled = new PassThrough();
  stalled.write(video.subarray(0, -1));
  const racing = [ben.patch(uploadId, 0, stalled).catch(noop)];
  const incoming = join(home.device.diskDirs[0], 'accounts', ben.account.id, 'incoming', uploadId);
  await expect.poll(() => existsSync(incoming)).toBe(true);
  const keepUploading = async () => {
    for (;;) await ben.upload(randomBytes(3 * BLOCK));
  };
  racing.push(...range(3).map(() => keepUploading().catch(noop)));

  expect(await erase(ben)).toBe('200');
  expect(await outcomeOf(ben.call('GET', '/assets'))).toBe('401 PHONE_KEY_INVALID');
  await Promise.all(racing);
  await expectErased(home.device, ben.account);
  await cloud.heard(ben.account.id, 'delete');
  expect(await outcomeOf(ben.call('GET', '/sign-in'))).toBe('403 ACCOUNT_UNKNOWN');
  expect(await home.api.bytes(pathOf((await home.api.list())[0]))).toEqual(PHOTO);
});

test('an erasure that was cut short ends after a restart, and Firebase hears when it can', async () => {
  const cy = await home.join('cyprian');
  const { id } = cy.account;
  await cy.add(PHOTO);
  await query(`
    insert into files select gen_random_uuid(), '${id}', n::text::bytea, 1, ''
    from generate_series(1, ${MAX_BATCH_SIZE}) n;
    alter table storage_use add constraint power_cut check (bytes > 0) not valid`);
  cloud.isDown = true;
  expect(await erase(cy)).toBe('200');
  await expect.poll(() => home.log.join()).toContain('power_cut');

  await home.device.restart(() => query('alter table storage_use drop constraint power_cut'));
  await expect.poll(() => cloud.refusals).toBeGreaterThan(0);
  cloud.isDown = false;
  await cloud.heard(id, 'delete');
  await expectErased(home.device, cy.account);
});

test("while a member remains, the owner's deletion keeps their empty account and key", async () => {
  const { account, password } = home.api;
  await home.api.post('/members', { username: 'grandma' });
  const purged = await home.api.add(randomBytes(300));
  for (const step of ['delete', 'purge']) {
    await home.api.post(`/assets/${step}`, { assetIds: [purged.id] });
  }
  expect(await (await home.api.post('/account/erase', { password })).json()).toEqual({});
  expect(await outcomeOf(home.api.call('GET', '/assets'))).toBe('401 PHONE_KEY_INVALID');

  await vi.waitFor(async () => {
    expect(await outcomeOf(home.api.call('GET', '/sign-in'))).toBe('200');
    const { tables, files } = await tracesOnDevice(home.device, [account.id]);
    expect(tables).toEqual(['accounts', 'change_counters', 'tombstones']);
    for (const { path } of files) expect(path).toMatch(/\/(catalog\/|keys\/(password|recovery))/);
    const rows = files.flatMap(rowsIn);
    expect(uniq(rows.map(({ table }) => table))).toEqual(['accounts', 'tombstones']);
    expect(rows.filter(({ put }) => put.hash_key)).toEqual([]);
  }, PATIENTLY);
  expect(cloud.standings[account.id]).toBeUndefined();

  const login = { proof: 'password', secret: password, phoneName: 'Phone' };
  const grant = await (await home.api.post('/sign-in/phone', login)).json();
  expect(grant.account).toMatchObject({ keyId: account.keyId, emptied: true });
  const headers = { ...home.api.headers, [PHONE_KEY_HEADER]: grant.phoneKey };
  Object.assign(home.api, apiFor(home.device, headers));
  expect(await home.api.list()).toEqual([]);
  const again = await home.api.add(PHOTO, { intent: 'backup' });
  expect(await home.api.bytes(pathOf(again))).toEqual(PHOTO);
  expect(await home.api.get('/account')).toMatchObject({ emptied: false });
});

test('a disk that was away during an erasure loses its copy when it returns', async () => {
  const dee = await home.join('deirdre');
  await dee.add(PHOTO);
  const disk = home.device.diskDirs[1];
  await home.device.restart(() => rename(disk, `${disk}-away`));
  expect(await erase(dee)).toBe('200');
  await cloud.heard(dee.account.id, 'delete');
  await home.device.restart(() => rename(`${disk}-away`, disk));
  await expectErased(home.device, dee.account);
  await expect.poll(() => home.api.get('/disks'), PATIENTLY).toMatchObject({ work: null });
  expect(await home.api.bytes(pathOf((await home.api.list())[0]))).toEqual(PHOTO);
});

test('when its last account goes the device is abandoned, and says so again at each start', async () => {
  const [, grandma] = (await home.api.get('/members')).members;
  await home.api.post(`/members/${grandma.id}/remove`);
  expect(onAbandoned).not.toHaveBeenCalled();
  expect(await erase(home.api)).toBe('200');
  await vi.waitFor(() => expect(onAbandoned).toHaveBeenCalled(), PATIENTLY);
  expect(cloud.standings).toMatchObject({
    [home.api.account.id]: 'delete',
    [grandma.id]: 'delete',
  });
  expect(home.device.diskDirs.filter((disk) => existsSync(join(disk, 'accounts')))).toEqual([]);

  const unknown = join(home.device.diskDirs[0], 'accounts', 'never-erased', 'originals');
  await home.device.restart(async () => {
    onAbandoned.mockClear();
    mkdirSync(unknown, { recursive: true });
  });
  expect(onAbandoned).toHaveBeenCalled();
  expect(existsSync(unknown)).toBe(true);
});
