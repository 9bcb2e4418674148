import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@hearthroll/contracts';
import { queryOnce } from '@hearthroll/dev/database';
import { tracesOnDevice } from '@hearthroll/dev/testing/traces';
import { decodeJwt } from 'jose';
import { beforeAll, expect, test } from 'vitest';
import { outcomeOf, pathOf, useHome } from '../../__tests__/support';
import { expectErased, useCloud } from './support';

const PHOTO = randomBytes(700);

let daysAhead = 0;
const cloud = await useCloud();
const home = useHome({ functionsUrl: cloud.url, now: () => Date.now() + daysAhead * DAY_MS });
let ben, asset;
beforeAll(async () => {
  ben = await home.join('benjamin');
  asset = await ben.add(PHOTO);
});

const members = async () => (await home.api.get('/members')).members;
const listed = async ({ id }) => (await members()).find((member) => member.id === id);
const act = (action, { id }) => outcomeOf(home.api.call('POST', `/members/${id}/${action}`));
const claimsOf = async (replying) => decodeJwt((await (await replying).json()).ticket);
const add = (username) => home.api.call('POST', '/members', { json: { username } });

test('the owner sees storage use and last backup, and nothing else of a library', async () => {
  const { id } = await ben.add(randomBytes(300));
  expect(await members()).toEqual([
    expect.objectContaining({ role: 'owner', storedBytes: 0, lastBackupAt: null }),
    {
      id: ben.account.id,
      username: 'benjamin',
      role: 'member',
      hasJoined: true,
      storedBytes: 1000,
      lastBackupAt: expect.any(String),
      erasesAt: null,
    },
  ]);
  for (const step of ['delete', 'purge']) await ben.post(`/assets/${step}`, { assetIds: [id] });
  expect((await listed(ben.account)).storedBytes).toBe(PHOTO.length);
});

test("a member can do none of the owner's things, and the owner is no member", async () => {
  expect(await outcomeOf(ben.call('GET', '/members'))).toBe('403 OWNER_ONLY');
  const json = { username: 'friend' };
  expect(await outcomeOf(ben.call('POST', '/members', { json }))).toBe('403 OWNER_ONLY');
  for (const action of ['reset', 'remove', 'restore']) {
    for (const { id } of [ben.account, home.api.account]) {
      expect(await outcomeOf(ben.call('POST', `/members/${id}/${action}`))).toBe('403 OWNER_ONLY');
    }
    expect(await act(action, home.api.account)).toBe('404 NOT_FOUND');
    expect(await act(action, { id: 'nobody-here' })).toBe('404 NOT_FOUND');
  }
  expect(await members()).toHaveLength(2);
});

test('an add can be repeated until its person joins, and taken back at once', async () => {
  const [first, again] = await Promise.all([claimsOf(add(' Grandma ')), claimsOf(add('grandma'))]);
  const grandma = { id: first.accountId, username: 'grandma' };
  expect(again).toMatchObject({ purpose: 'pair', accountId: grandma.id, username: 'grandma' });
  expect(await listed(grandma)).toMatchObject({ hasJoined: false });
  expect(await outcomeOf(add('Benjamin'))).toBe('409 USERNAME_TAKEN');
  expect(await outcomeOf(add('../owner'))).toBe('400 BAD_REQUEST');

  expect(await act('remove', grandma)).toBe('204');
  expect(await listed(grandma)).toBeUndefined();
  await expectErased(home.device, grandma);
  await cloud.heard(grandma.id, 'delete');
});

test('a reset touches no key and signs no phone out', async () => {
  const keys = async () => (await tracesOnDevice(home.device, [`${ben.account.id}/keys`])).files;
  const before = await keys();
  const claims = await claimsOf(home.api.post(`/members/${ben.account.id}/reset`));
  expect(claims).toMatchObject({ purpose: 'pair', accountId: ben.account.id });
  expect(before).not.toEqual([]);
  expect(await keys()).toEqual(before);
  expect(await ben.bytes(pathOf(asset))).toEqual(PHOTO);
});

test('a removed member is refused at once, and has everything back if that is undone in time', async () => {
  await act('remove', ben.account);
  for (const path of ['/assets', '/sign-in']) {
    expect(await outcomeOf(ben.call('GET', path))).toBe('403 ACCOUNT_DISABLED');
  }
  expect(await act('reset', ben.account)).toBe('403 ACCOUNT_DISABLED');
  await cloud.heard(ben.account.id, 'disable');
  const { erasesAt } = await listed(ben.account);
  expect(Math.round((Date.parse(erasesAt) - Date.now()) / DAY_MS)).toBe(30);

  daysAhead = 29;
  await home.device.restart();
  await act('remove', ben.account);
  expect(await listed(ben.account)).toMatchObject({ erasesAt });
  expect(await act('restore', ben.account)).toBe('204');
  expect(await ben.bytes(pathOf(asset))).toEqual(PHOTO);
  await cloud.heard(ben.account.id, 'enable');
});

test('the 30 days start by the later clock, so neither a slow device nor a phone shortens them', async () => {
  for (const phoneDays of [daysAhead - 40, daysAhead + 40]) {
    const phoneTime = new Date(Date.now() + phoneDays * DAY_MS).toISOString();
    await home.api.post(`/members/${ben.account.id}/remove`, { phoneTime });
    const daysLeft = (Date.parse((await listed(ben.account)).erasesAt) - Date.now()) / DAY_MS;
    expect(Math.round(daysLeft)).toBe(Math.max(daysAhead, phoneDays) + 30);
    await act('restore', ben.account);
  }
});

test('the night after 30 days, a removed member is erased', async () => {
  await act('remove', ben.account);
  daysAhead += 30;
  await queryOnce(home.device.databaseUrl, "select graphile_worker.add_job('tidy')");
  await expectErased(home.device, ben.account);
  await cloud.heard(ben.account.id, 'delete');
  expect(await act('restore', ben.account)).toBe('404 NOT_FOUND');
  expect((await claimsOf(add('benjamin'))).accountId).not.toBe(ben.account.id);
});
