import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { MAX_SECRET_GUESSES, PHONE_KEY_HEADER } from '@hearthroll/contracts';
import { mintEmulatorToken } from '@hearthroll/dev/stand-ins/emulator-token-verifier';
import { expect, test } from 'vitest';
import { apiFor, flipByte, outcomeOf, useHome } from '../../__tests__/support';

const home = useHome();

function visitor(uid) {
  const authorization = `Bearer ${mintEmulatorToken({ uid, deviceId: home.device.id })}`;
  const api = apiFor(home.device, { authorization });
  const send = (step, json) =>
    api.call('POST', `/sign-in/${step}`, { json: { ...json, phoneName: 'Tablet' } });
  const tryTo = (proof, secret) => send('phone', { proof, secret });
  async function signIn(proof, secret) {
    const { phoneKey } = await (await tryTo(proof, secret)).json();
    return apiFor(home.device, { authorization, [PHONE_KEY_HEADER]: phoneKey });
  }
  return { ...api, send, tryTo, signIn };
}

test('a key is made once, and only for a strong password', async () => {
  await home.device.addAccount({ id: 'new', username: 'Newcomer', role: 'member' });
  const { get, send, tryTo, signIn } = visitor('new');
  const make = (password) => outcomeOf(send('key', { password }));
  expect(await get('/sign-in')).toEqual({ hasKey: false });
  expect(await outcomeOf(tryTo('password', 'anything'))).toBe('409 KEY_NOT_MADE');
  expect(await make('x7!kq')).toBe('400 BAD_REQUEST');
  expect(await make('password1234')).toBe('422 WEAK_PASSWORD');
  expect(await outcomeOf(send('password-check', { password: 'newcomer2027' }))).toBe(
    '422 WEAK_PASSWORD',
  );

  const password = 'café maple rocket tide';
  const both = await Promise.all([
    make(password.normalize('NFD')),
    make(password.normalize('NFD')),
  ]);
  expect(both.sort()).toEqual(['200', '409 KEY_ALREADY_MADE']);
  const phone = await signIn('password', password.normalize('NFC'));
  expect(await phone.get('/account')).toMatchObject({
    username: 'newcomer',
    faceRecognition: false,
  });
});

test('the password and the recovery code, however it is typed, each open the library', async () => {
  await home.api.upload(randomBytes(100), { filename: 'picnic.mp4' });
  await home.device.restart(() => flipByte(home.pathOn(0, 'keys', 'password.age'), 200));
  const owner = visitor(home.api.account.id);
  const typed = ` ${home.api.recoveryCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')}\n`;
  for (const [proof, secret] of [
    ['password', home.api.password],
    ['recovery', typed],
  ]) {
    const phone = await owner.signIn(proof, secret);
    expect(await phone.list()).toMatchObject([{ fileName: 'picnic.mp4' }]);
  }
});

test('signing out removes that phone’s wrap from both disks, and no other', async () => {
  const wraps = () => Promise.all([0, 1].map((disk) => readdir(home.pathOn(disk, 'keys'))));
  const before = await wraps();
  const phone = await visitor(home.api.account.id).signIn('password', home.api.password);
  expect((await wraps()).flat()).toHaveLength(before.flat().length + 4);

  expect(await outcomeOf(phone.call('DELETE', '/phones/current'))).toBe('204');
  expect(await outcomeOf(phone.call('GET', '/assets'))).toBe('401 PHONE_KEY_INVALID');
  expect(await wraps()).toEqual(before);
  expect(await outcomeOf(home.api.call('GET', '/assets'))).toBe('200');
});

test('the device gives the same recovery code until it is saved, and then forgets it', async () => {
  const { recoveryCode } = await (await home.api.post('/account/recovery-code')).json();
  expect(recoveryCode).toBe(home.api.recoveryCode);
  await home.api.call('PATCH', '/account', { json: { recoveryCodeSaved: true } });
  expect(await home.api.get('/account')).toMatchObject({ recoveryCodeSaved: true });
  const again = home.api.call('POST', '/account/recovery-code');
  expect(await outcomeOf(again)).toBe('409 RECOVERY_CODE_ALREADY_SAVED');
});

test('guessing is cut off, also when the guesses come at once, and signed-in phones go on', async () => {
  const { tryTo } = visitor(home.api.account.id);
  const outcomes = await Promise.all(
    Array.from({ length: 8 }, (_, n) => outcomeOf(tryTo('password', `guess ${n}`))),
  );
  expect(outcomes.filter((outcome) => outcome === '403 WRONG_PASSWORD')).toHaveLength(
    MAX_SECRET_GUESSES,
  );
  const refused = await tryTo('password', home.api.password);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await outcomeOf(home.api.call('GET', '/assets'))).toBe('200');
});

test('a Firebase user who has no account here is told so', async () => {
  expect(await outcomeOf(visitor('stranger').call('GET', '/sign-in'))).toBe('403 ACCOUNT_UNKNOWN');
});
