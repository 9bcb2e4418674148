/** A change of password or recovery code that a crash cut off between two steps, or two disks. */
import { randomUUID } from 'node:crypto';
import { copyFile, rm } from 'node:fs/promises';
import { afterEach, expect, test } from 'vitest';
import { apiFor, outcomeOf } from '../../__tests__/support';
import { useDisks } from '../../health/__tests__/support';

const { disks, home } = useDisks();
afterEach(() => (disks.hooks.before = undefined));

const post = (path, json) => outcomeOf(home.api.call('POST', path, { json }));
const opens = async (proof, secret) =>
  (await post('/sign-in/phone', { proof, secret, phoneName: 'Tablet' })) === '200';
const keep = (recoveryCode) => post('/account/recovery-code/keep', { recoveryCode });

async function offerCode(person = home.api) {
  const made = await person.post('/account/recovery-code/new', { password: person.password });
  return (await made.json()).recoveryCode;
}

async function signAnotherPhoneOut() {
  await opens('password', home.api.password);
  const { id } = (await home.api.get('/phones')).phones.find((phone) => !phone.isCurrent);
  expect(await outcomeOf(home.api.call('DELETE', `/phones/${id}`))).toBe('204');
}

test.each([
  ['the second disk', 'another is offered', [1], () => offerCode()],
  ['both disks', 'a phone is signed out', [0, 1], signAnotherPhoneOut],
])('a code that is half kept on %s works after %s', async (_, __, reached, next) => {
  const secret = await offerCode();
  await home.device.restart(async () => {
    for (const disk of reached) {
      for (const ending of ['id', 'id.crc32']) {
        const named = (stem) => home.pathOn(disk, 'keys', `${stem}.${ending}`);
        await copyFile(named('recovery.new'), named('recovery'));
      }
    }
  });
  await next();

  expect(await keep(secret)).toBe('204');
  const json = { proof: 'recovery', secret };
  await apiFor(home.device, {}).post('/sign-in/recovery', json);
  expect(await opens('recovery', secret)).toBe(true);
});

test('the first recovery code is not handed out once another has taken its place', async () => {
  const member = await home.join('member');
  const json = { recoveryCode: await offerCode(member) };
  disks.hooks.before = (call, path) =>
    call === 'unlink' && path.endsWith('recovery.new.id') && Promise.reject(new Error('Cut off'));
  expect(await outcomeOf(member.call('POST', '/account/recovery-code/keep', { json }))).toMatch(
    /^500/,
  );
  expect(await outcomeOf(member.call('POST', '/account/recovery-code'))).toMatch(
    'RECOVERY_CODE_ALREADY_SAVED',
  );
});

test('a new password whose id reached only a disk that is then lost still signs in', async () => {
  const [route, password] = [`/account/passwords/${randomUUID()}`, 'pelican ribbon thaw 48'];
  await home.api.call('PUT', route, { json: { password } });
  for (const ending of ['id', 'id.crc32']) {
    await rm(home.pathOn(1, 'keys', `password.new.${ending}`));
  }
  disks.set({ conditions: ['unplugged', 'sound'] });

  expect(await opens('password', password)).toBe(true);
  expect(await opens('password', home.api.password)).toBe(false);
});
