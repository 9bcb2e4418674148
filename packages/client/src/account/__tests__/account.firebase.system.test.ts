import { randomBytes } from 'node:crypto';
import { formatAddress, HearthrollError, recoveryCodeOf, signInEmail } from '@hearthroll/contracts';
import { createLogin } from '@hearthroll/dev/firebase/admin';
import { authEmulatorUrl, functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { deleteUser, updatePassword } from 'firebase/auth';
import { beforeAll, expect, test, vi } from 'vitest';
import {
  hearthroll,
  newComputer,
  restoredClient,
  sessionOf,
} from '../../../../../apps/cli/src/__tests__/support';
import {
  apiFor,
  filesUnder,
  outcomeOf,
  PATIENTLY,
  useHome,
} from '../../../../../services/device/src/__tests__/support';
import { listPhones, signOutPhone } from '..';
import { createFamily } from '../../family';
import { createSessionStorage, signInSecret } from '../../session';

// A busy machine must not run these tests out of time, and they sign in dozens of times.
vi.mock('@hearthroll/contracts', async (importOriginal) => ({
  ...(await importOriginal()),
  SIGN_IN_TIMEOUT_MS: 100_000,
  SIGN_IN_HASH_ROUNDS: 1000,
}));

const home = useHome();
/** One member, whom the tests follow in turn. */
const anna = { keychain: new Map(), password: '', recoveryCode: '', id: '' };
const ownersKeychain = new Map();
let found;

const refused = (work, code) => expect(work).rejects.toMatchObject({ code });
const newPassword = () => `heron quilt ${randomBytes(6).toString('hex')}`;

/** Starts the app, with nothing but what that keychain holds. */
async function launch(keychain = new Map()) {
  const ports = await newComputer(authEmulatorUrl(), functionsEmulatorUrl());
  ports.secrets = {
    getItem: async (name) => keychain.get(name) ?? null,
    setItem: async (name, value) => void keychain.set(name, value),
    removeItem: async (name) => void keychain.delete(name),
  };
  const client = await restoredClient({ ...ports, renewToken: undefined });
  return { ports, client, keychain, state: () => client.state.getState() };
}

async function signedIn(username, password, keychain?) {
  const phone = await launch(keychain);
  await phone.client.signIn(found, username, password);
  return { ...phone, session: sessionOf(phone.client) };
}

async function family() {
  if (ownersKeychain.size > 0) return createFamily(...(await afterAnHour(ownersKeychain)));
  const { ports, session } = await signedIn('owner', home.api.password, ownersKeychain);
  return createFamily(ports, session);
}

/** Starts a phone that has no Firebase user and is due a token, and waits until it has both. */
async function afterAnHour(keychain) {
  const storage = createSessionStorage((await launch(keychain)).ports.secrets);
  const saved = await storage.load();
  await storage.save({ ...saved, tokens: { ...saved.tokens, receivedAtMs: 0 } });
  const { ports, client } = await launch(keychain);
  await sessionOf(client).media.describe();
  await expect
    .poll(async () => (await storage.load()).tokens.receivedAtMs, PATIENTLY)
    .toBeGreaterThan(0);
  return [ports, sessionOf(client)];
}

/** Loses the first request that matches, or only its answer. */
function lose({ transport }, what: 'request' | 'answer', pattern: RegExp) {
  const { request } = transport;
  const lost = { keychain: undefined };
  transport.request = async (outgoing) => {
    if (!pattern.test(`${outgoing.method} ${outgoing.url}`)) return request(outgoing);
    transport.request = request;
    if (what === 'answer') await request(outgoing);
    lost.keychain = new Map(anna.keychain);
    throw new HearthrollError('UNEXPECTED_REPLY', 'The connection broke.');
  };
  return lost;
}

const namesSeenBy = async (session) =>
  (await session.media.listAssets()).assets.map(({ fileName }) => fileName);
const keyFiles = () => filesUnder(`${home.device.diskDirs[0]}/accounts/${anna.id}/keys`);

beforeAll(async () => {
  const { account, password } = home.api;
  await createLogin({ ...account, uid: account.id, password, deviceId: home.device.id });
  found = { id: home.device.id, name: 'Living room', address: home.device.address };
});

test('a pairing code serves one phone, which can try it again after an interruption', async () => {
  const { code } = await (await family()).add('anna');
  const interrupted = await launch(anna.keychain);
  await refused(
    interrupted.client.signInByPairingCode('AAAA-BBBB-CCCC-DDD'),
    'PAIRING_CODE_INVALID',
  );
  lose(interrupted.ports, 'request', /\/sign-in$/);
  await refused(interrupted.client.signInByPairingCode(code), 'UNEXPECTED_REPLY');
  await refused((await launch()).client.signInByPairingCode(code), 'PAIRING_CODE_INVALID');

  const { client, state, ports } = await launch(anna.keychain);
  await client.signInByPairingCode(` ${code.toLowerCase().replaceAll('-', ' ')}\n`);
  expect(state()).toMatchObject({
    step: 'choosePassword',
    username: 'anna',
    device: { id: found.id },
  });
  await client.choosePassword((anna.password = newPassword()));
  anna.recoveryCode = state().recoveryCode;
  await client.confirmRecoveryCode();
  expect([...anna.keychain.keys()]).toEqual(['session']);

  const { account, tokens, phoneKey } = await createSessionStorage(ports.secrets).load();
  anna.id = account.id;
  const headers = { authorization: `Bearer ${tokens.newest}`, 'hearthroll-phone-key': phoneKey };
  await apiFor(home.device, headers).upload(randomBytes(100), { filename: 'picnic.mp4' });
});

test.each([
  ['before the device has it', 'request', /^PUT/, 'old'],
  ['before Firebase has it', 'answer', /^PUT/, 'new'],
  ['before the old one is dropped', 'request', /keep$/, 'new'],
  ['at the very end', 'answer', /keep$/, 'new'],
])('a change of password that is killed %s settles by itself', async (_, what, pattern, holds) => {
  const passwords = { old: anna.password, new: newPassword() };
  const { client, ports } = await launch(anna.keychain);
  const lost = lose(ports, what, pattern);
  await expect(client.changePassword(passwords.new)).rejects.toThrow();

  await launch((anna.keychain = lost.keychain));
  await expect.poll(() => [...anna.keychain.keys()], PATIENTLY).toEqual(['session']);
  expect((await keyFiles()).join()).not.toContain('.new.');
  anna.password = passwords[holds];
  expect(await namesSeenBy((await signedIn('anna', anna.password)).session)).toEqual([
    'picnic.mp4',
  ]);
  await refused(signedIn('anna', passwords[holds === 'old' ? 'new' : 'old']), 'WRONG_PASSWORD');
});

test('if that phone never comes back, signing in elsewhere finishes the change', async () => {
  const [old, password] = [anna.password, newPassword()];
  const { client, ports } = await launch(anna.keychain);
  lose(ports, 'request', /keep$/);
  await refused(client.changePassword(password, old), 'PASSWORD_CHANGE_PENDING');
  await signedIn('anna', (anna.password = password));
  expect((await keyFiles()).join()).not.toContain('.new.');
  await client.changePassword(password, old);
});

test('an owner who resets a password gets nothing, and the old phone gets everything back', async () => {
  const { code } = await (await family()).reset(anna.id);
  await refused(signedIn('anna', anna.password), 'WRONG_PASSWORD');
  const filesBefore = await keyFiles();

  const snoop = await launch();
  await snoop.client.signInByPairingCode(code);
  expect(snoop.state().step).toBe('openLibrary');
  await refused(snoop.client.openLibrary(home.api.recoveryCode), 'WRONG_RECOVERY_CODE');
  const user = snoop.ports.auth.currentUser;
  const asAnna = { authorization: `Bearer ${await user.getIdToken()}` };
  const password = newPassword();
  const tries = [
    apiFor(home.device, asAnna).call('GET', '/assets'),
    apiFor(home.device, { ...home.api.headers, ...asAnna }).call('GET', '/assets'),
    apiFor(home.device, asAnna).call('POST', '/account/erase', { json: { password } }),
    apiFor(home.device, asAnna).call('POST', '/sign-in/key', {
      json: { password, phoneName: 'x' },
    }),
  ];
  expect(await Promise.all(tries.map(outcomeOf))).toEqual([
    '401 PHONE_KEY_MISSING',
    '401 PHONE_KEY_INVALID',
    '401 PHONE_KEY_MISSING',
    '409 KEY_ALREADY_MADE',
  ]);

  await updatePassword(
    user,
    await signInSecret(snoop.ports.pbkdf2, signInEmail('anna', found.id), password),
  );
  const again = await launch();
  await again.client.signIn(found, 'anna', password);
  expect(again.state().step).toBe('openLibrary');
  await deleteUser(again.ports.auth.currentUser);
  expect(await keyFiles()).toEqual(filesBefore);

  const [ports, session] = await afterAnHour(anna.keychain);
  expect(ports.auth.currentUser.uid).toBe(anna.id);
  expect(await namesSeenBy(session)).toEqual(['picnic.mp4']);
  await (await launch(anna.keychain)).client.changePassword((anna.password = newPassword()));
  expect((await signedIn('anna', anna.password)).state().step).toBe('signedIn');
});

test('after a reset the recovery code opens the library, also from the command line', async () => {
  const { code } = await (await family()).reset(anna.id);
  const { ports } = await launch();
  const input = [code, anna.recoveryCode, (anna.password = newPassword())].join('\r\n');
  const login = await hearthroll(ports, ['login', '--pairing-code', '--password-stdin'], { input });
  expect(login).toMatchObject({ exitCode: 0, stdout: '' });
  expect((await hearthroll(ports, ['list'])).stdout).toContain('picnic.mp4');

  const storage = createSessionStorage(ports.secrets);
  const saved = await storage.load();
  await storage.save({
    ...saved,
    refreshToken: 'revoked',
    tokens: { ...saved.tokens, receivedAtMs: 0 },
  });
  await hearthroll(ports, ['list']);
  await expect.poll(async () => (await storage.load()).refreshToken, PATIENTLY).not.toBe('revoked');
});

test('a removed member is refused at once, and their phone works again when they are back', async () => {
  const [owner, { client, state }] = [await family(), await launch(anna.keychain)];
  await namesSeenBy(sessionOf(client));
  await owner.remove(anna.id);
  await refused(namesSeenBy(sessionOf(client)), 'ACCOUNT_DISABLED');
  await refused(
    (await launch()).client.signInByRecoveryCode(found, anna.recoveryCode),
    'ACCOUNT_DISABLED',
  );
  await owner.restore(anna.id);
  expect(await namesSeenBy(state().session)).toEqual(['picnic.mp4']);
});

test('the recovery code alone signs the owner in, who then owes a password, even after a kill', async () => {
  const first = await launch();
  const request = vi.spyOn(first.ports.transport, 'request');
  const elsewhere = recoveryCodeOf(randomBytes(16), 'a'.repeat(52));
  await refused(first.client.signInByRecoveryCode(found, elsewhere), 'WRONG_RECOVERY_CODE');
  expect(request).not.toHaveBeenCalled();
  await first.client.signInByRecoveryCode(found, home.api.recoveryCode);

  const { client, state } = await launch(first.keychain);
  expect(state()).toMatchObject({ step: 'choosePassword', username: 'owner', isRecovery: true });
  await refused(client.choosePassword('password1234'), 'WEAK_PASSWORD');
  const password = newPassword();
  await client.choosePassword(password);
  expect([state().step, (await launch(first.keychain)).state().step]).toEqual([
    'signedIn',
    'signedIn',
  ]);

  const { ports } = await launch();
  const login = ['login', '--address', formatAddress(found.address), '--password-stdin'];
  await hearthroll(ports, [...login, '--username', 'owner'], { input: password });
  expect(await hearthroll(ports, ['list'])).toMatchObject({ exitCode: 0 });
  const [newest] = await listPhones(sessionOf(client));
  await signOutPhone(sessionOf(client), newest.id);
  await signOutPhone(sessionOf(client), newest.id);
  expect(await hearthroll(ports, ['list'])).toMatchObject({ exitCode: 1, stdout: '' });

  const input = `${home.api.recoveryCode}\n${newPassword()}\n`;
  expect(await hearthroll(ports, [...login, '--forgot-password'], { input })).toMatchObject({
    exitCode: 0,
  });
});
