import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { createNodeFiles, createNodeTransport } from '@hearthroll/cli';
import { DAY_MS, formatAddress, MIB, PHONE_KEY_HEADER } from '@hearthroll/contracts';
import { freePort } from '@hearthroll/dev/free-port';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { startTestRelay } from '@hearthroll/dev/testing/relay';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  folderOf,
  hearthroll,
  listenOnLoopback,
  newComputer,
  restoredClient,
  sessionOf,
  sha256,
  startWire,
} from '../../../../../apps/cli/src/__tests__/support';
import { createStorage, never } from '../../backup/__tests__/phone';
import { createBackupEngine } from '../../backup/engine';
import { createSessionStorage } from '../../session/saved-session';
import { findDevice, reachDevice } from '../find-device';
import { makeCertificate, startTunnelProxy } from './tunnel-proxy';

// Here home is left by cutting its wire. One that is only slow must not lose to the route.
vi.mock('@hearthroll/contracts', async (importOriginal) => ({
  ...(await importOriginal()),
  HOME_PROBE_TIMEOUT_MS: 100_000,
}));

const PASSED = { fault: null, isUndone: false };

let relay, device, owner, trusted, tunnelPort;
beforeAll(async () => {
  relay = await startTestRelay();
  tunnelPort = await freePort();
  device = await startTestDevice({ relayUrl: relay.url, tunnelPort });
  [owner, trusted] = await Promise.all([device.signUp('ada', 'owner'), makeCertificate()]);
});
afterAll(async () => {
  await device.stop();
  await relay.stop();
});

const deadEnd = async () => (await listenOnLoopback((socket) => socket.destroy())).address;
const secretsIn = ({ seen }) => seen.filter((each) => each.authorization ?? each[PHONE_KEY_HEADER]);

/** The owner's phone at home, with Firebase out of reach. */
async function newPhone({ discovery, receivedAtMs = Date.now() } = {}) {
  const wifi = await startWire(device.address.port);
  const transport = createNodeTransport({ ca: trusted.cert });
  onTestFinished(() => transport.close());
  const computer = await newComputer(`http://${formatAddress(await deadEnd())}`);
  const ports = { ...computer, transport, discovery, files: createNodeFiles(transport) };
  const storage = createSessionStorage(ports.secrets);
  await storage.save({
    device: { id: device.id, name: 'Test device', address: wifi.address },
    account: owner.account,
    phoneKey: owner.phoneKey,
    tokens: { newest: owner.token, accepted: owner.token, receivedAtMs },
  });
  const session = sessionOf(await restoredClient(ports));
  return {
    ...session,
    ports,
    wifi,
    now: session.routes.state.getState,
    savedDevice: async () => (await storage.load()).device,
    leaveHome() {
      wifi.isUp = false;
      wifi.cut();
    },
  };
}

async function backUp({ media, ports }, bytes, files = ports.files) {
  const localId = join(await folderOf({ 'clip.mp4': bytes }), 'clip.mp4');
  const item = { localId, kind: 'video', fileName: 'clip.mp4', byteSize: bytes.length };
  const items = [{ ...item, libraryTimeMs: null, modifiedMs: 1, durationMs: null }];
  const engine = createBackupEngine({
    ...{ media, files, storage: createStorage(), intent: 'backup', timeZone: () => 'UTC' },
    source: { list: async () => ({ items, nextCursor: null }) },
  });
  engine.setNetwork('wifi');
  await engine.run().finally(() => engine.stop());
  const job = engine.jobs().get(localId);
  expect(job).toMatchObject({ state: 'done', attempts: 0 });
  expect((await media.getAsset(job.assetId)).contentHash).toBe(sha256(bytes));
}

describe('through the relay', () => {
  test('an upload carries on from its offset on leaving home and on coming back', async () => {
    const phone = await newPhone();
    expect(await phone.routes.choose({ route: 'relay' })).toEqual(PASSED);
    const { sendRange } = phone.ports.files;
    const tries = [];
    phone.ports.files.sendRange = (range, ...rest) => {
      const count = tries.push([phone.now().way, range.offset / MIB]);
      if (count === 2) phone.leaveHome();
      if (count !== 4) return sendRange(range, ...rest);
      phone.wifi.isUp = true;
      phone.reconnect();
      // The mobile network is gone, and takes this chunk with it.
      return never();
    };

    await backUp(phone, randomBytes(17 * MIB));
    expect(tries.join(' ')).toBe('home,0 home,8 relay,8 relay,16 home,16');
  });

  test('another phone learns the choice, and has it after a launch away from home', async () => {
    const [first, second] = [await newPhone(), await newPhone()];
    await first.routes.choose({ route: 'relay' });
    const stop = second.listen();
    await expect.poll(second.savedDevice).toMatchObject({ away: { url: relay.url } });
    stop();

    second.leaveHome();
    const session = sessionOf(await restoredClient(second.ports));
    onTestFinished(session.listen());
    await expect.poll(() => session.live.getState().connection).toBe('online');
    expect(session.routes.state.getState().way).toBe('relay');
  });

  test('a device that nobody is signed in to yet is reached by its id', async () => {
    const { routes, ports } = await newPhone();
    await routes.choose({ route: 'relay' });
    const known = { id: device.id, name: 'Hall', route: 'relay', routeUrl: relay.url };
    const from = (address) =>
      reachDevice(ports, { ...known, localAddress: formatAddress(address) });
    expect((await from(device.address)).isAway).toBe(false);
    expect((await from(await deadEnd())).isAway).toBe(true);
  });

  test('the command line unlocks a restarted device only when told to', async () => {
    const phone = await newPhone();
    await phone.routes.choose({ route: 'relay' });
    phone.leaveHome();
    await device.restart();

    const list = (...flags) => hearthroll(phone.ports, ['list', ...flags]);
    await expect.poll(list).toMatchObject({ stderr: expect.stringContaining('--confirm-restart') });
    expect((await list()).exitCode).toBe(1);
    expect((await list('--confirm-restart')).exitCode).toBe(0);
    expect((await list()).exitCode).toBe(0);
  });
});

describe('through a tunnel', () => {
  async function awayByTunnel() {
    const [phone, tunnel] = [await newPhone(), await startTunnelProxy(trusted, tunnelPort)];
    // A pasted `http://` makes no plain connection.
    const routeUrl = ` http://${formatAddress(tunnel.address)}/ `;
    expect(await phone.routes.choose({ route: 'tunnel', routeUrl })).toEqual(PASSED);
    phone.leaveHome();
    await phone.media.timeline();
    expect(phone.now().way).toBe('tunnel');
    return { phone, tunnel };
  }

  test('a device that restarts under a working link gets no key until the person confirms', async () => {
    const { phone, tunnel } = await awayByTunnel();
    const keysSeen = () => tunnel.seen.filter((each) => each[PHONE_KEY_HEADER] === owner.phoneKey);
    const connection = () => phone.live.getState().connection;
    onTestFinished(phone.listen());
    await backUp(phone, randomBytes(MIB));
    await expect.poll(connection).toBe('online');

    await device.restart();
    await expect.poll(phone.now).toMatchObject({ way: 'tunnel', isLocked: true });
    await expect.poll(() => phone.media.timeline().catch(({ code }) => code)).toBe('DEVICE_LOCKED');
    expect(keysSeen()).toEqual([]);

    await phone.routes.confirmRestart();
    await expect.poll(connection).toBe('online');
    expect([phone.now().isLocked, keysSeen().length]).toEqual([false, 1]);
  });

  test('a redirect is not followed', async () => {
    const { phone, tunnel } = await awayByTunnel();
    const elsewhere = await startTunnelProxy(trusted, tunnelPort);
    tunnel.redirectTo = elsewhere.url;
    await expect(phone.media.timeline()).rejects.toMatchObject({ code: 'UNEXPECTED_REPLY' });
    expect(elsewhere.seen).toEqual([]);
  });

  test('the test tells a certificate that nobody vouches for from a wrong port', async () => {
    const { routes } = await newPhone();
    const faultOf = async ({ url }) =>
      (await routes.choose({ route: 'tunnel', routeUrl: url })).fault;
    const unknown = await startTunnelProxy(await makeCertificate(), tunnelPort);
    expect([await faultOf(unknown), unknown.seen]).toEqual(['noAnswer', []]);
    const astray = await startTunnelProxy(trusted, (await deadEnd()).port);
    expect([await faultOf(astray), secretsIn(astray)]).toEqual(['notForwarded', []]);
  });

  test("only the owner's own URL finds the device, not another in front of it", async () => {
    const { routes, ports } = await newPhone();
    const named = async () =>
      `localhost:${(await startTunnelProxy(trusted, tunnelPort)).address.port}`;
    const [own, other] = [await named(), await named()];
    await routes.choose({ route: 'tunnel', routeUrl: own });

    // With no home address, so that nothing at the tunnel's can ever pass for home.
    expect(await findDevice(ports.transport, own)).toEqual({
      id: device.id,
      name: 'localhost',
      away: { kind: 'tunnel', url: `https://${own}` },
      isAway: true,
    });
    await expect(findDevice(ports.transport, other)).rejects.toMatchObject({
      code: 'DEVICE_MISMATCH',
    });
  });

  test('from away, a working route is taken over and one that would lock the owner out is not', async () => {
    const { phone } = await awayByTunnel();
    expect((await phone.routes.choose({ route: 'home' })).fault).toBe('notAtHome');
    const mistyped = { route: 'tunnel', routeUrl: formatAddress(await deadEnd()) };
    for (let tries = 0; tries < 2; tries += 1) {
      expect(await phone.routes.choose(mistyped)).toEqual({ fault: 'noAnswer', isUndone: true });
    }
    expect((await phone.routes.status()).isTrial).toBe(true);

    expect(await phone.routes.choose({ route: 'relay' })).toEqual(PASSED);
    expect(phone.now().way).toBe('relay');

    const broken = { route: 'customRelay', routeUrl: formatAddress(await deadEnd()) };
    expect(await phone.routes.choose(broken)).toMatchObject({ isUndone: true });
    const atHome = await newPhone();
    await atHome.routes.status();
    expect((await atHome.savedDevice()).away).toBeUndefined();

    // A restart ends the trial sooner than its timer would.
    await device.restart();
    await vi.waitFor(() => phone.routes.confirmRestart(), { timeout: 90_000 });
    expect(await phone.routes.status()).toMatchObject({ route: 'relay', state: 'ready' });
  });
});

describe('at home', () => {
  test('a changed address is found again, and an impostor that announces the id gets nothing', async () => {
    const impostor = await startTunnelProxy(trusted, tunnelPort);
    const addresses = [impostor.address];
    const scan = async (onFound) =>
      addresses.forEach((address) => onFound({ id: device.id, address }));
    const phone = await newPhone({ discovery: { scan } });
    phone.leaveHome();
    await expect(phone.media.timeline()).rejects.toMatchObject({ code: 'DEVICE_UNREACHABLE' });

    addresses.push(device.address);
    phone.reconnect();
    await phone.media.timeline();
    await expect.poll(phone.savedDevice).toMatchObject({ address: device.address });
    expect(impostor.seen).toEqual([]);
  });

  test('another certificate at the home address or the relay is sent no request', async () => {
    const { ports } = await newPhone();
    const impostor = await startTunnelProxy(trusted, tunnelPort);
    const storage = createSessionStorage(ports.secrets);
    const away = { kind: 'relay', url: impostor.url };
    const misled = { id: device.id, name: 'Hall', address: impostor.address, away };
    await storage.save({ ...(await storage.load()), device: misled });

    const { media, routes } = sessionOf(await restoredClient(ports));
    await expect(media.timeline()).rejects.toMatchObject({ code: 'DEVICE_MISMATCH' });
    await expect(routes.confirmRestart()).rejects.toMatchObject({ code: 'DEVICE_MISMATCH' });
    expect(impostor.seen).toEqual([]);
  });

  test('backup goes on with Firebase stopped and the token expired, which the relay refuses', async () => {
    await (await newPhone()).routes.choose({ route: 'relay' });
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + DAY_MS, shouldAdvanceTime: true });
    onTestFinished(() => void vi.useRealTimers());
    await device.restart();

    const phone = await newPhone({ receivedAtMs: Date.now() - DAY_MS });
    await backUp(phone, randomBytes(MIB));

    await expect.poll(phone.routes.test).toEqual(PASSED);
    phone.leaveHome();
    await expect(phone.media.timeline()).rejects.toMatchObject({ code: 'TOKEN_EXPIRED' });
  });
});
