import { randomUUID } from 'node:crypto';
import { Socket } from 'node:net';
import { HearthrollError, SIGN_IN_TIMEOUT_MS, signInEmail } from '@hearthroll/contracts';
import { createLogin } from '@hearthroll/dev/firebase/admin';
import { authEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import {
  hearthroll,
  listenOnLoopback,
  newComputer,
  restoredClient,
  sessionOf,
  signedInComputer,
  startWire,
} from '../../../../../apps/cli/src/__tests__/support';
import { formatAddress } from '../../connection';
import { createSessionStorage } from '../saved-session';
import { signInSecret } from '../sign-in-secret';

const HANDED_OUT = 'wicker-bicycle-thistle';
const CHOSEN = 'crème brûlée on the jetty';
const RECOVERY_CODE = /^([0-9A-Z]{4}-){7}[0-9A-Z]{4}$/m;

let device;
beforeAll(async () => void (device = await startTestDevice()));
afterAll(() => device.stop());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const refused = (work, code, more = {}) => expect(work).rejects.toMatchObject({ code, ...more });
const dropped = () => new HearthrollError('DEVICE_UNREACHABLE', 'The connection dropped.');

async function newMember() {
  const username = `anna.${randomUUID().slice(0, 8)}`;
  const uid = randomUUID();
  await createLogin({ uid, username, password: HANDED_OUT, role: 'member', deviceId: device.id });
  await device.addAccount({ id: uid, username, role: 'member' });
  return username;
}

async function launch(ports) {
  const client = await restoredClient(ports);
  const found = await client.findDevice(formatAddress(device.address));
  const signIn = (username, password, options) => client.signIn(found, username, password, options);
  return { ports, client, signIn, state: () => client.state.getState() };
}

const newPhone = async (authUrl = authEmulatorUrl()) => launch(await newComputer(authUrl));

async function atChoosePassword(authUrl) {
  const [username, phone] = [await newMember(), await newPhone(authUrl)];
  await phone.signIn(username, HANDED_OUT);
  return { username, ...phone };
}

async function enrolled(authUrl) {
  const phone = await atChoosePassword(authUrl);
  await phone.client.choosePassword(CHOSEN);
  return phone;
}

/** Hands each request that makes the key to the next of `handlers`, with the way to send it. */
function interceptKeyRequests({ transport }, ...handlers) {
  const { request } = transport;
  transport.request = (outgoing) => {
    const handler = outgoing.url.endsWith('/sign-in/key') && handlers.shift();
    return handler ? handler(() => request(outgoing)) : request(outgoing);
  };
}

async function wireToFirebase() {
  const wire = await startWire(Number(new URL(authEmulatorUrl()).port));
  return Object.assign(wire, { url: `http://${formatAddress(wire.address)}` });
}

async function ageToken({ secrets }) {
  const storage = createSessionStorage(secrets);
  const saved = await storage.load();
  await storage.save({ ...saved, tokens: { ...saved.tokens, receivedAtMs: 0 } });
  return storage;
}

test('a first sign-in picks a password and saves a recovery code; Firebase sees no password', async () => {
  const username = await newMember();
  const { client, signIn, state, ports } = await newPhone();
  const toFirebase = vi.spyOn(Socket.prototype, 'write');
  const onProgress = vi.fn();
  await signIn(` ${username.toUpperCase()} `, HANDED_OUT, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual(['checkingPassword', 'unlocking']);
  expect(state()).toMatchObject({ step: 'choosePassword', username, device: { id: device.id } });

  await refused(client.choosePassword(HANDED_OUT), 'WEAK_PASSWORD', {
    params: { reason: 'reused' },
  });
  await refused(client.choosePassword('short'), 'WEAK_PASSWORD', { params: { reason: 'length' } });
  await refused(client.choosePassword('password123'), 'WEAK_PASSWORD');
  await client.choosePassword(CHOSEN);
  expect(state().recoveryCode).toMatch(RECOVERY_CODE);

  const written = toFirebase.mock.calls
    .filter((_call, index) => !toFirebase.mock.contexts[index].encrypted)
    .map(([data]) => Buffer.from(data).toString())
    .join('');
  expect(written).toContain(
    await signInSecret(ports.pbkdf2, signInEmail(username, device.id), CHOSEN),
  );
  for (const password of [HANDED_OUT, CHOSEN]) expect(written).not.toContain(password);

  const session = sessionOf(client);
  await client.confirmRecoveryCode();
  expect(state().step).toBe('signedIn');
  expect(sessionOf(client)).toBe(session);

  const second = await newPhone();
  await refused(second.signIn(username, HANDED_OUT), 'WRONG_PASSWORD');
  await second.signIn(username, CHOSEN.normalize('NFD'));
  expect(second.state()).toMatchObject({
    step: 'signedIn',
    session: { account: { username, recoveryCodeSaved: true } },
  });
});

test('a wrong login tells the device nothing, and costs no session', async () => {
  const { username, signIn, ports, client } = await enrolled();
  const request = vi.spyOn(ports.transport, 'request');
  await refused(signIn(username, 'not the password'), 'WRONG_PASSWORD');
  await refused(signIn('nobody', CHOSEN), 'WRONG_PASSWORD');
  await refused(signIn('a@b', ''), 'WRONG_PASSWORD');
  expect(request).not.toHaveBeenCalled();
  expect(await sessionOf(client).media.describe()).toMatchObject({ id: device.id });
});

test('an impostor gets no token or password, even if its address is registered with the right one', async () => {
  const { signIn, ports, state } = await newPhone();
  const email = signInEmail('victim', device.id);
  const { auth } = await newComputer(authEmulatorUrl());
  await createUserWithEmailAndPassword(
    auth,
    email,
    await signInSecret(ports.pbkdf2, email, CHOSEN),
  );

  const request = vi.spyOn(ports.transport, 'request');
  await refused(signIn('victim', CHOSEN), 'DEVICE_MISMATCH');
  expect(request).not.toHaveBeenCalled();
  expect(state()).toEqual({ step: 'signedOut' });
  await expect.poll(() => ports.auth.currentUser).toBeNull();
});

test("finding a device refuses what is not one, or claims another's id", async () => {
  const { client, ports } = await newPhone();
  const web = await listenOnLoopback((socket) => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n'));
  await refused(client.findDevice(formatAddress(web.address)), 'NOT_A_DEVICE');
  const dead = await listenOnLoopback((socket) => socket.destroy());
  await refused(client.findDevice(formatAddress(dead.address)), 'DEVICE_UNREACHABLE');

  const body = JSON.stringify({
    id: 'a'.repeat(52),
    name: 'Attic',
    protocolVersion: 1,
    isSetUp: true,
  });
  vi.spyOn(ports.transport, 'request')
    .mockResolvedValueOnce({ status: 404, headers: {}, body: '<h1>Router</h1>' })
    .mockResolvedValueOnce({ status: 200, headers: {}, body });
  await refused(client.findDevice(formatAddress(device.address)), 'NOT_A_DEVICE');
  await refused(client.findDevice(formatAddress(device.address)), 'DEVICE_MISMATCH');
});

test("gives up at the time limit, and Firebase's late answer signs nobody in", async () => {
  const username = await newMember();
  const { signIn, ports, state } = await newPhone();
  const vetoed = vi.fn();
  let stopHolding;
  const held = new Promise((onHeld) => {
    stopHolding = ports.auth.beforeAuthStateChanged((user) => user && new Promise(onHeld), vetoed);
  });

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const outcome = refused(signIn(username, HANDED_OUT), 'SIGN_IN_TIMEOUT');
  const release = await held;
  await vi.advanceTimersByTimeAsync(SIGN_IN_TIMEOUT_MS);
  await outcome;
  vi.useRealTimers();

  release();
  stopHolding();
  await expect.poll(() => vetoed.mock.calls).toHaveLength(1);
  expect([state(), ports.auth.currentUser]).toEqual([{ step: 'signedOut' }, null]);
  await signIn(username, HANDED_OUT);
  expect(state().step).toBe('choosePassword');
});

test('with Firebase down nobody new signs in, and a saved session carries on', async () => {
  const wire = await wireToFirebase();
  const { ports, username } = await enrolled(wire.url);
  const storage = await ageToken(ports);
  const restart = async () => {
    const next = { ...(await newComputer(wire.url)), secrets: ports.secrets };
    return sessionOf(await restoredClient(next)).media.describe();
  };
  wire.isUp = false;
  wire.cut();

  await refused((await newPhone(wire.url)).signIn(username, CHOSEN), 'SIGN_IN_UNREACHABLE');
  expect(await restart()).toMatchObject({ id: device.id });
  expect((await storage.load()).tokens.receivedAtMs).toBe(0);

  wire.isUp = true;
  await restart();
  await expect.poll(async () => (await storage.load()).tokens.receivedAtMs).toBeGreaterThan(0);
});

test("on a phone Firebase's SDK renews the token, and losing its user loses no key", async () => {
  const ports = { ...(await enrolled()).ports, renewToken: undefined };
  const describe = async () => sessionOf(await restoredClient(ports)).media.describe();
  const storage = await ageToken(ports);
  await describe();
  await expect.poll(async () => (await storage.load()).tokens.receivedAtMs).toBeGreaterThan(0);

  await ageToken(ports);
  await ports.auth.signOut();
  expect(await describe()).toMatchObject({ id: device.id });
});

test('killed before the key was made, the chosen password finishes the job', async () => {
  const { client, ports, username } = await atChoosePassword();
  interceptKeyRequests(ports, () => Promise.reject(dropped()));
  await refused(client.choosePassword(CHOSEN), 'DEVICE_UNREACHABLE');

  const restarted = await launch(ports);
  await restarted.signIn(username, CHOSEN);
  expect(restarted.state().step).toBe('saveRecoveryCode');
});

test('when the answer that made the key is lost, trying again signs in', async () => {
  const { client, ports, state } = await atChoosePassword();
  interceptKeyRequests(ports, (send) => send().then(() => Promise.reject(dropped())));
  await refused(client.choosePassword(CHOSEN), 'DEVICE_UNREACHABLE');
  await client.choosePassword(CHOSEN);
  expect(state().recoveryCode).toMatch(RECOVERY_CODE);
});

test('when a given-up password overtakes a later one, it still opens both locks', async () => {
  const { client, ports, state, signIn, username } = await atChoosePassword();
  let sendLate;
  interceptKeyRequests(
    ports,
    () => Promise.reject(dropped()),
    (send) => {
      sendLate = send;
      throw dropped();
    },
    (send) => sendLate().then(send),
  );
  await refused(client.choosePassword('a thought that never arrived'), 'DEVICE_UNREACHABLE');
  await refused(client.choosePassword(CHOSEN), 'DEVICE_UNREACHABLE');
  await refused(client.choosePassword('second thoughts by the weir'), 'KEY_ALREADY_MADE');
  expect(state()).toEqual({ step: 'signedOut', reason: 'KEY_ALREADY_MADE' });

  await signIn(username, CHOSEN);
  expect(state().step).toBe('saveRecoveryCode');
});

test('after a restart, restore needs no network and an unsaved code is offered again', async () => {
  const ports = await signedInComputer(device);
  const request = vi.spyOn(ports.transport, 'request');
  const client = await restoredClient(ports);
  expect(client.state.getState().step).toBe('signedIn');
  expect(request).not.toHaveBeenCalled();

  const session = sessionOf(client);
  const stop = session.listen();
  await expect.poll(() => client.state.getState().recoveryCode).toMatch(RECOVERY_CODE);
  const { epoch, change } = await session.media.timeline();
  expect(session.live.getState()).toMatchObject({ connection: 'online', mark: { epoch, change } });
  stop();
});

test('signing out removes the key on the device, which signs out any copy with a reason', async () => {
  const { client, ports, state } = await enrolled();
  const copy = await restoredClient(ports);
  await client.signOut();
  expect(state()).toEqual({ step: 'signedOut' });
  expect((await restoredClient(ports)).state.getState()).toEqual({ step: 'signedOut' });

  await refused(sessionOf(copy).media.timeline(), 'PHONE_KEY_INVALID');
  expect(copy.state.getState()).toEqual({ step: 'signedOut', reason: 'PHONE_KEY_INVALID' });
});

test('the command line logs in from a script, and out again', async () => {
  const ports = await newComputer(authEmulatorUrl());
  const address = `https://${formatAddress(device.address)}/`;
  const login = [
    'login',
    '--address',
    address,
    '--username',
    await newMember(),
    '--password-stdin',
  ];
  const run = (args, input) => hearthroll(ports, args, { input });

  expect((await run(['login'])).stderr).toContain(
    'give --address, --username and --password-stdin',
  );
  expect((await run(login, `${HANDED_OUT}\n`)).stderr).toContain('new password on the next line');
  const first = await run(
    [...login, '--recovery-code-saved'],
    `\ufeff${HANDED_OUT}\r\n${CHOSEN}\r\n`,
  );
  expect(first).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(RECOVERY_CODE) });
  expect(await run(login, CHOSEN)).toMatchObject({ exitCode: 0, stdout: '' });
  expect(await run(['list', '--json'])).toMatchObject({ exitCode: 0, stdout: '[]\n' });

  await run(['logout']);
  expect(await run(['list'])).toMatchObject({
    exitCode: 1,
    stderr: 'error: You are not signed in. Run `hearthroll login`.\n',
  });
});
