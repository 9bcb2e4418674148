import { stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  folderOf,
  restoredClient,
  sessionOf,
  sha256,
  signedInComputer,
  startWire,
} from '../../__tests__/support';
import { nodePbkdf2 } from '../ports';
import { createSecretFiles } from '../secrets';
import { createNodeTransport } from '../transport';

const transport = createNodeTransport();
let device;
beforeAll(async () => void (device = await startTestDevice()));
afterAll(() => transport.close().then(() => device.stop()));

test('requests share connections', async () => {
  const wire = await startWire(device.address.port);
  const url = `${await transport.connect(wire.address, device.pin)}/api/v1/hello`;
  for (let call = 0; call < 10; call += 1) {
    expect((await transport.request({ method: 'GET', url, headers: {} })).status).toBe(200);
  }
  expect(wire.connectionCount).toBeLessThanOrEqual(2);
});

test('another certificate gets a handshake and nothing more', async () => {
  const wire = await startWire(device.address.port);
  const url = await transport.connect(wire.address, sha256('another certificate'));
  const headers = { authorization: 'x'.repeat(10_000) };

  const request = transport.request({ method: 'GET', url, headers });
  await expect(request).rejects.toMatchObject({ code: 'DEVICE_MISMATCH' });
  await new Promise((onClose) => transport.openSocket({ url, headers }, { onClose }));
  expect(wire.connectionCount).toBe(2);
  expect(wire.sentBytes).toBeLessThan(headers.authorization.length);
});

test("a file that shrinks or goes is the file's fault, not the network's", async () => {
  const ports = await signedInComputer(device);
  const { media } = sessionOf(await restoredClient(ports));
  const path = join(await folderOf({ 'a.jpg': Buffer.alloc(2_000_000, 1) }), 'a.jpg');
  const options = { signal: new AbortController().signal, onProgress() {} };
  const file = await ports.files.prepare(path, options);
  const upload = await media.initUpload(file.sha256, file.size, {
    filename: 'a.jpg',
    intent: 'import',
  });
  const put = (handle) =>
    media.putChunk(upload.uploadId, 0, { handle, offset: 0, length: file.size }, options);

  await expect(put(`${path}.gone`)).rejects.toMatchObject({ code: 'FILE_MISSING' });
  await truncate(path, 1_000_000);
  await expect(put(path)).rejects.toMatchObject({ code: 'FILE_UNREADABLE' });
});

test('only its owner can read a secret', async () => {
  const configDir = join(await folderOf(), 'config');
  await createSecretFiles(configDir).setItem('session', 'key');
  expect((await stat(configDir)).mode & 0o777).toBe(0o700);
  expect((await stat(join(configDir, 'session.secret'))).mode & 0o777).toBe(0o600);
});

test('the slow hash is PBKDF2-HMAC-SHA-256', async () => {
  expect(await nodePbkdf2('passwd', 'salt', 1)).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});
