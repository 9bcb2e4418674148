import { randomBytes, randomUUID, verify, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { connect as connectTls } from 'node:tls';
import {
  API_PREFIX,
  deviceIdOfPin,
  relayServerName,
  ROUTE_TRIAL_MS,
  tunnelStatement,
} from '@hearthroll/contracts';
import { freePort } from '@hearthroll/dev/free-port';
import { mintEmulatorToken } from '@hearthroll/dev/stand-ins/emulator-token-verifier';
import { startTestRelay, throughRelay } from '@hearthroll/dev/testing/relay';
import { noop } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { apiFor, outcomeOf, pathOf, useHome } from '../../__tests__/support';

const host = '127.0.0.1';
const relay = await startTestRelay();
const tunnelPort = await freePort();

/** Stands before the relay, and records all that goes into it and comes out. */
const recording = [];
let openConnections = 0;
const tap = createServer({ allowHalfOpen: true }, (near) => {
  const far = connect({ ...relay.address, allowHalfOpen: true });
  openConnections++;
  near.on('close', () => openConnections--);
  for (const [from, to] of [
    [near, far],
    [far, near],
  ]) {
    const chunks = [];
    recording.push(chunks);
    from.on('data', (chunk) => chunks.push(chunk)).on('error', () => to.destroy());
    from.pipe(to);
  }
});
await once(tap.listen(0, host), 'listening');
const { port } = tap.address();
const relayUrl = `https://${host}:${port}`;

const home = useHome({ relayUrl, tunnelPort });
afterAll(() => Promise.all([relay.stop(), tap.close()]));
afterEach(() => vi.useRealTimers());

const put = (api, route, routeUrl) => api.call('PUT', '/route', { json: { route, routeUrl } });
const choose = async (route, url, api = home.api) => (await put(api, route, url)).json();
const status = () => home.api.get('/route');
const idOf = ({ fingerprint256 }) => deviceIdOfPin(fingerprint256.replaceAll(':', ''));

function byRelay(headers = home.api.headers) {
  const way = throughRelay(port, home.device.id);
  onTestFinished(way.close);
  return apiFor(way, headers);
}

function byTunnel(headers = home.api.headers) {
  const call = (path, init) => fetch(`http://${host}:${tunnelPort}${API_PREFIX}${path}`, init);
  return apiFor({ call }, { ...headers, connection: 'close' });
}

describe('home only', () => {
  it('dials nothing and opens no port, though a relay is set', async () => {
    expect(await status()).toMatchObject({
      route: 'home',
      state: 'off',
      awayUrl: null,
      developerRelayUrl: relayUrl,
    });
    expect(recording).toEqual([]);
    await expect(byTunnel().get('/hello')).rejects.toThrow('fetch failed');
  });

  it('stays when a member chooses, or the URL is none', async () => {
    expect(await outcomeOf(put(await home.join('mei'), 'relay'))).toBe('403 OWNER_ONLY');
    for (const url of [null, 'my relay', 'ftp://localhost', 'https://a:b@localhost']) {
      expect(await outcomeOf(put(home.api, 'customRelay', url))).toBe('400 ROUTE_URL_INVALID');
    }
    expect((await status()).route).toBe('home');
  });

  it('closes every connection to the relay once it is chosen again', async () => {
    await choose('relay');
    const phone = connectTls({
      host,
      port,
      servername: relayServerName(home.device.id),
      rejectUnauthorized: false,
    });
    await once(phone.on('error', noop).resume(), 'secureConnect');
    await choose('home');
    await expect.poll(() => openConnections).toBe(0);
  });
});

describe('a relay', () => {
  it("leads to the device's own certificate, and to its events", async () => {
    expect(await choose('relay')).toMatchObject({
      state: 'ready',
      awayUrl: relayUrl,
      browser: { state: 'noAuthority', url: null },
    });
    const events = new WebSocket(`wss://${host}:${port}${API_PREFIX}/events`, {
      servername: relayServerName(home.device.id),
      rejectUnauthorized: false,
      headers: home.api.headers,
    });
    const [[{ socket }]] = await Promise.all([once(events, 'upgrade'), once(events, 'open')]);
    expect(idOf(socket.getPeerCertificate())).toBe(home.device.id);
    await Promise.all([once(events, 'message'), home.api.upload(randomBytes(100))]);
    events.terminate();
  });

  it('carries no token, name or picture that it could read', async () => {
    await choose('relay');
    const away = byRelay();
    const raw = { width: 600, height: 600, channels: 3 };
    const photo = await sharp(randomBytes(600 * 600 * 3), { raw })
      .jpeg()
      .toBuffer();
    const filename = 'grandmother-birthday.jpg';
    const asset = await away.add(photo, { filename });
    expect(JSON.stringify(await away.list())).toContain(filename);
    expect((await away.bytes(pathOf(asset))).equals(photo)).toBe(true);
    const thumbnail = await away.bytes(pathOf(asset, 'thumbnail'));
    expect(await away.get('/device')).toMatchObject({ name: 'Living room', localAddress: null });

    const carried = Buffer.concat(recording.flat());
    expect(carried.length).toBeGreaterThan(2 * photo.length);
    expect(carried.includes(home.device.id)).toBe(true);
    const { token, phoneKey } = home.api;
    const pictures = [photo, thumbnail].map((bytes) => bytes.subarray(-64, -32));
    const secrets = [token, phoneKey, filename, btoa(filename), 'Living room', API_PREFIX];
    expect([...secrets, ...pictures].filter((secret) => carried.includes(secret))).toEqual([]);
  });

  it('is linked again after its own restart, and after that of the device', async () => {
    await choose('relay');
    for (const restart of [
      () => relay.restart(() => expect.poll(status).toMatchObject({ state: 'failed' })),
      () => home.device.restart(),
    ]) {
      await restart();
      await expect.poll(status).toMatchObject({ state: 'ready', reason: null });
      expect((await byRelay().get('/device')).id).toBe(home.device.id);
    }
  });

  it("of one's own is taken as pasted, and says why it fails", async () => {
    const other = createServer((socket) => socket.resume().end('HTTP/1.1 400 Bad Request\r\n\r\n'));
    await once(other.listen(0, host), 'listening');
    const otherUrl = `${host}:${other.address().port}`;
    expect((await choose('customRelay', otherUrl)).reason).toBe('notARelay');
    await once(other.close(), 'close');
    expect((await choose('customRelay', otherUrl)).reason).toBe('unreachable');
    expect((await choose('customRelay', `localhost:${port}`)).reason).toBe('wrongName');
    expect(await choose('customRelay', ` “HTTPS://${host}:${port}/?x” `)).toMatchObject({
      state: 'ready',
      routeUrl: relayUrl,
    });
  });
});

describe('a tunnel', () => {
  const url = 'https://photos.example';

  it('says when its port is taken, and has the port only while chosen', async () => {
    const other = createServer();
    await once(other.listen(tunnelPort, host), 'listening');
    expect(await choose('tunnel', url)).toMatchObject({ state: 'failed', reason: 'portInUse' });
    await once(other.close(), 'close');
    expect(await choose('tunnel', url)).toMatchObject({ state: 'ready', tunnelPort });
    expect((await byTunnel().get('/device')).localAddress).toBeNull();
    await choose('relay');
    await expect(byTunnel().get('/hello')).rejects.toThrow('fetch failed');
  });

  it('is vouched for by the device key', async () => {
    const nonce = randomUUID();
    const path = `/route/proof?nonce=${nonce}`;
    expect(await outcomeOf(home.api.call('GET', path))).toBe('404 NOT_FOUND');
    await choose('tunnel', url);
    const proof = await byTunnel({}).get(path);
    const certificate = new X509Certificate(Buffer.from(proof.certificate, 'base64'));
    const key = { key: certificate.publicKey, dsaEncoding: 'ieee-p1363' };
    const signature = Buffer.from(proof.signature, 'base64');
    expect(idOf(certificate)).toBe(home.device.id);
    expect(verify('sha256', Buffer.from(tunnelStatement(url, nonce)), key, signature)).toBe(true);
  });

  it('chosen from away is kept only if it is chosen again through itself', async () => {
    await choose('relay');
    const timers = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => timers.mockRestore());
    expect(await choose('tunnel', url, byRelay())).toMatchObject({
      route: 'tunnel',
      isTrial: true,
    });
    const [endTrial] = timers.mock.calls.find(([, ms]) => ms === ROUTE_TRIAL_MS);
    endTrial();
    await expect.poll(status).toMatchObject({ route: 'relay', state: 'ready' });

    await choose('tunnel', url, byRelay());
    await choose('tunnel', url, byTunnel());
    await home.device.restart();
    expect(await status()).toMatchObject({ route: 'tunnel', routeUrl: url });
  });
});

it.each([
  ['relay', byRelay],
  ['tunnel', byTunnel],
])(
  'an expired token is good at home, and not by %s whatever its headers say',
  async (route, by) => {
    await choose(route, 'photos.example');
    const token = mintEmulatorToken({ uid: home.api.account.id, deviceId: home.device.id });
    const headers = {
      ...home.api.headers,
      authorization: `Bearer ${token}`,
      'x-forwarded-for': host,
    };
    expect(await outcomeOf(by(headers).call('GET', '/device'))).toBe('200');
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 2 * 3_600_000 });
    expect(await outcomeOf(by(headers).call('GET', '/device'))).toBe('401 TOKEN_EXPIRED');
    expect(await outcomeOf(apiFor(home.device, headers).call('GET', '/device'))).toBe('200');
  },
);
