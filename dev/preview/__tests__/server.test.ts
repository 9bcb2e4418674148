import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TUS_CONTENT_TYPE, TUS_VERSION } from '@hearthroll/contracts';
import { request } from 'undici';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { TEST_LOGINS } from '../../logins';
import { mintEmulatorToken } from '../../stand-ins/emulator-token-verifier';
import { startTestDevice } from '../../testing/device';
import { builtPages } from '../build';
import { urlWithHeaders } from '../protocol';
import { startPreview } from '../server';
import { openCameraRoll } from '../server/camera-roll';

const device = await startTestDevice();
const ada = await device.signUp('ada');
afterAll(() => device.stop());

let preview;
let rollDir;
beforeEach(async () => {
  rollDir = await mkdtemp(path.join(tmpdir(), 'hearthroll-roll-'));
  preview = await startPreview({
    port: 0,
    rollDir,
    deviceAddress: device.address,
    pages: builtPages(rollDir),
  });
  return () => preview.close().then(() => rm(rollDir, { recursive: true }));
});

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const forwarded = (apiPath, { host = device.address.host, pin = device.pin } = {}) =>
  `${preview.url}/forward/${host}/${device.address.port}/${pin}/api/v1${apiPath}`;
const fromPage = (url, options = {}) =>
  request(url, { ...options, headers: { origin: preview.url, ...options.headers } });
const askPhone = async (apiPath, options) =>
  (await fromPage(`${preview.url}/phone-api${apiPath}`, options)).body.json();

async function upload(body) {
  const headers = { ...ada.headers, 'tus-resumable': TUS_VERSION };
  const metadata = `sha256 ${btoa(sha256(body))},filename ${btoa('clip.mp4')}`;
  const created = await fromPage(forwarded('/uploads'), {
    method: 'POST',
    headers: { ...headers, 'upload-length': String(body.length), 'upload-metadata': metadata },
  });
  return fromPage(forwarded(`/uploads/${(await created.body.json()).uploadId}`), {
    method: 'PATCH',
    headers: { ...headers, 'upload-offset': '0', 'content-type': TUS_CONTENT_TYPE },
    body,
  });
}

test('the forwarder reaches only the pinned device, by its loopback address', async () => {
  expect(await (await fromPage(forwarded('/hello'))).body.json()).toMatchObject({ id: device.id });
  await expect(fromPage(forwarded('/hello', { pin: '0'.repeat(64) }))).rejects.toThrow();
  // Another spelling of the test device's own address, which is not on the list.
  await expect(fromPage(forwarded('/hello', { host: '127.1' }))).rejects.toThrow();
});

test.each([
  ['another site', { origin: 'http://elsewhere.invalid' }],
  ['a picture on another site', { 'sec-fetch-site': 'cross-site' }],
  ['another name for this computer', { host: 'rebound.invalid', origin: 'http://rebound.invalid' }],
])('%s gets neither the device nor the camera roll', async (_, headers) => {
  for (const url of [forwarded('/hello'), `${preview.url}/phone-api/roll`]) {
    expect((await request(url, { headers })).statusCode).toBe(403);
  }
});

test('a WebSocket carries its headers in the query, and is cut on leaving home', async () => {
  const url = urlWithHeaders({ url: forwarded('/events'), headers: ada.headers });
  await expect(
    once(new WebSocket(url, { origin: 'http://elsewhere.invalid' }), 'open'),
  ).rejects.toThrow();

  const socket = new WebSocket(url, { origin: preview.url });
  const [message] = await once(socket, 'message');
  expect(JSON.parse(message).type).toMatch(/\.changed$/);
  preview.state.setState({ awayFromHome: true });
  await once(socket, 'close');
});

test('an upload can be cut at an exact byte', async () => {
  const held = preview.link.holdAfter(300_001);
  const refused = expect(upload(randomBytes(1_000_000))).rejects.toThrow();
  const release = await held;
  preview.state.setState({ wifi: false, mobileData: false });
  release();
  await refused;
  expect(preview.link.uploadedBytes()).toBe(300_001);
});

test('the link can answer as a proxy would', async () => {
  const html = { 'content-type': 'text/html' };
  preview.link.limitBodies(1000);
  expect(await upload(randomBytes(1001))).toMatchObject({ statusCode: 413, headers: html });
  preview.link.setFault('badGateway');
  expect(await fromPage(forwarded('/hello'))).toMatchObject({ statusCode: 502, headers: html });
});

test('the camera roll pages newest first, hashes its files and outlasts a restart', async () => {
  const content = randomBytes(500_000);
  await preview.roll.addSynthetic(600, { newestMs: Date.UTC(2024, 0) });
  const [{ localId }] = await preview.roll.add([{ fileName: 'new.mov', content }]);

  const first = await askPhone('/roll');
  const second = await askPhone(`/roll?cursor=${first.nextCursor}`);
  expect(first.items[0]).toMatchObject({ localId, kind: 'video', byteSize: content.length });
  expect(new Set([...first.items, ...second.items].map((item) => item.localId)).size).toBe(601);
  expect(second.nextCursor).toBeNull();
  expect(await askPhone(`/roll/${localId}/parts/0/hash`, { method: 'POST' })).toEqual({
    size: content.length,
    sha256: sha256(content),
  });
  expect((await openCameraRoll(rollDir, () => {})).items()).toEqual(preview.roll.items());
});

test.each(Object.values(TEST_LOGINS))(
  'the device takes the password of $username',
  async ({ uid, username, role, password }) => {
    await device.addAccount({ id: uid, username, role });
    const token = mintEmulatorToken({ uid, deviceId: device.id });
    const reply = await fromPage(forwarded('/sign-in/password-check'), {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ password }),
    });
    expect(reply.statusCode).toBe(204);
  },
);
