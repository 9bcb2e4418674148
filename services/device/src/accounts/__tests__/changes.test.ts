import { randomBytes, randomUUID } from 'node:crypto';
import { copyFile, readdir } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import {
  isRecoveryCodeFor,
  MAX_SECRET_GUESSES,
  PHONE_KEY_HEADER,
  phoneIdOf,
  phonePassOf,
  recoveryCodeOf,
  unlockProofOf,
} from '@hearthroll/contracts';
import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import {
  apiFor,
  BLOCK,
  filesUnder,
  outcomeOf,
  pathOf,
  PATIENTLY,
  useHome,
} from '../../__tests__/support';

let aheadMs = 0;
const home = useHome({ now: () => Date.now() + aheadMs });

const showing = (phoneKey) =>
  apiFor(home.device, { ...home.api.headers, [PHONE_KEY_HEADER]: phoneKey });
const tryTo = (proof, secret) =>
  home.api.call('POST', '/sign-in/phone', { json: { proof, secret, phoneName: 'Tablet <b>' } });
const recover = (proof, secret) =>
  apiFor(home.device, {}).call('POST', '/sign-in/recovery', { json: { proof, secret } });
const offer = (id, json) => outcomeOf(home.api.call('PUT', `/account/passwords/${id}`, { json }));
const keep = (id) => outcomeOf(home.api.call('POST', `/account/passwords/${id}/keep`));
const waitingFiles = async () =>
  (await Promise.all([0, 1].map((disk) => readdir(home.pathOn(disk, 'keys')))))
    .flat()
    .filter((name) => name.includes('.new.'));

test('only an unlocked account takes a pass, or can prove that it is unlocked', async () => {
  const away = showing(phonePassOf(home.api.phoneKey));
  expect(await outcomeOf(away.call('GET', '/assets'))).toBe('200');
  await home.device.restart();
  expect(await outcomeOf(recover('phonePass', phonePassOf(home.api.phoneKey)))).toBe('200');
  expect(await outcomeOf(away.call('GET', '/assets'))).toBe('423 DEVICE_LOCKED');
  const [[, salt, secret], nonce] = [home.api.phoneKey.split('.'), randomUUID()];
  const prove = () => away.call('POST', '/sign-in/unlock-proof', { json: { salt, nonce } });
  expect(await outcomeOf(prove())).toBe('423 DEVICE_LOCKED');

  await home.api.get('/account');
  expect(await (await prove()).json()).toEqual({ proof: unlockProofOf(secret, nonce) });
  expect(await outcomeOf(away.call('GET', '/assets'))).toBe('200');
});

test('a phone is listed, and signing it out ends its upload, its download and its pass', async () => {
  // More than the sockets between can hold, so the download is still under way.
  const { assetId } = await home.api.upload(randomBytes(24 * 1024 * 1024));
  const { phoneKey } = await (await tryTo('password', home.api.password)).json();
  const [tablet, id] = [showing(phoneKey), phoneIdOf(phoneKey)];
  const made = await tablet.post('/account/recovery-code/new', { password: home.api.password });
  const { recoveryCode: unconfirmed } = await made.json();
  aheadMs += 10 * 60_000;
  const download = await tablet.call('GET', pathOf(await tablet.get(`/assets/${assetId}`)));
  const bytes = randomBytes(100 * BLOCK);
  const { uploadId } = await tablet.begin(bytes);
  const body = new PassThrough();
  body.write(bytes.subarray(0, 90 * BLOCK));
  const upload = tablet.patch(uploadId, 0, body).then(
    () => 'answered',
    () => 'cut',
  );
  await expect.poll(() => filesUnder(home.pathOn(0, 'incoming')), PATIENTLY).toHaveLength(1);

  const phones = async () => (await home.api.get('/phones')).phones;
  expect(await phones()).toMatchObject([
    { id, name: 'Tablet <b>', isCurrent: false },
    { name: 'Test phone', isCurrent: true },
  ]);
  // No answer waits for a visit to be noted.
  const seenAfterMs = ([phone]) => Date.parse(phone.lastSeenAt) - Date.parse(phone.signedInAt);
  await expect.poll(() => phones().then(seenAfterMs)).toBeGreaterThanOrEqual(aheadMs);

  const member = await home.join('member');
  expect((await member.get('/phones')).phones).toHaveLength(1);
  expect(await outcomeOf(member.call('DELETE', `/phones/${id}`))).toBe('404 NOT_FOUND');

  expect(await outcomeOf(home.api.call('DELETE', `/phones/${id}`))).toBe('204');
  expect(await upload).toBe('cut');
  await expect(download.arrayBuffer()).rejects.toThrow();
  for (const refused of [
    tablet.call('GET', '/assets'),
    showing(phonePassOf(phoneKey)).call('GET', '/assets'),
    recover('phonePass', phonePassOf(phoneKey)),
  ]) {
    expect(await outcomeOf(refused)).toBe('401 PHONE_KEY_INVALID');
  }
  expect(await outcomeOf(recover('recovery', unconfirmed))).toBe('403 WRONG_RECOVERY_CODE');
  expect((await home.api.upload(bytes)).assetId).toBeTruthy();
});

test('a change of password needs the right old one and a strong new one', async () => {
  const password = 'pelican ribbon thaw 48';
  expect(await offer(randomUUID(), { password, currentPassword: 'no' })).toBe('403 WRONG_PASSWORD');
  expect(await offer(randomUUID(), { password, currentPassword: '' })).toBe('400 BAD_REQUEST');
  expect(await offer(randomUUID(), { password: 'password1234' })).toBe('422 WEAK_PASSWORD');
  expect(await keep(randomUUID())).toBe('409 CHANGE_REPLACED');
  expect(await waitingFiles()).toEqual([]);
});

test('a password that a power cut left half kept outlives the next change', async () => {
  const [first, second] = [randomUUID(), randomUUID()];
  expect(await offer(first, { password: 'pelican ribbon thaw 48' })).toBe('204');
  await home.device.restart(() =>
    copyFile(home.pathOn(0, 'keys', 'password.new.id'), home.pathOn(0, 'keys', 'password.id')),
  );
  expect(await offer(second, { password: home.api.password })).toBe('204');
  expect(await outcomeOf(tryTo('password', 'pelican ribbon thaw 48'))).toBe('200');

  expect(await keep(first)).toBe('204');
  expect(await home.api.get(`/account/passwords/${second}`)).toEqual({ status: 'waiting' });
  expect([await keep(second), await keep(second)]).toEqual(['204', '204']);
  expect(await waitingFiles()).toEqual([]);
  expect(await outcomeOf(tryTo('password', 'pelican ribbon thaw 48'))).toBe('403 WRONG_PASSWORD');
});

test('the old recovery code works until the new one is kept', async () => {
  const { password, recoveryCode: old, account } = home.api;
  const make = (json) => home.api.call('POST', '/account/recovery-code/new', { json });
  expect(await outcomeOf(make({ password: 'not it' }))).toBe('403 WRONG_PASSWORD');
  const { recoveryCode } = await (await make({ password })).json();
  expect(await outcomeOf(recover('recovery', old))).toBe('200');
  expect(await outcomeOf(tryTo('recovery', old))).toBe('200');

  await home.api.post('/account/recovery-code/keep', { recoveryCode });
  home.api.recoveryCode = recoveryCode;
  expect(await outcomeOf(recover('recovery', old))).toBe('403 WRONG_RECOVERY_CODE');
  expect(await outcomeOf(tryTo('recovery', old))).toBe('403 WRONG_RECOVERY_CODE');
  expect(await outcomeOf(tryTo('recovery', recoveryCode))).toBe('200');
  const { ticket } = await (await recover('recovery', recoveryCode)).json();
  expect(decodeJwt(ticket)).toMatchObject({ purpose: 'recover', accountId: account.id });
});

test('a recovery code fits its device alone, and not with any character changed', () => {
  const code = home.api.recoveryCode;
  expect(isRecoveryCodeFor(code, home.device.id)).toBe(true);
  expect(isRecoveryCodeFor(code, 'a'.repeat(52))).toBe(false);
  for (const { 0: character, index } of code.matchAll(/\w/g)) {
    const mistyped = code.slice(0, index) + (character === '7' ? '8' : '7') + code.slice(index + 1);
    expect(isRecoveryCodeFor(mistyped, home.device.id)).toBe(false);
  }
});

test('guessing at recovery is cut off, and shuts out no right code or phone', async () => {
  await home.device.restart();
  const guess = () =>
    outcomeOf(recover('recovery', recoveryCodeOf(randomBytes(16), home.device.id)));
  const outcomes = await Promise.all(Array.from({ length: MAX_SECRET_GUESSES + 1 }, guess));
  expect(outcomes.sort()).toEqual([
    ...Array(MAX_SECRET_GUESSES).fill('403 WRONG_RECOVERY_CODE'),
    '429 TOO_MANY_GUESSES',
  ]);
  expect(await outcomeOf(recover('phonePass', phonePassOf(home.api.phoneKey)))).toBe('200');
  expect(await outcomeOf(recover('recovery', home.api.recoveryCode))).toBe('200');
});
