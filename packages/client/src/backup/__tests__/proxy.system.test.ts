import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { kindOfName } from '@hearthroll/contracts';
import { LOOPBACK } from '@hearthroll/dev/loopback';
import { createNodeFiles } from '@hearthroll/cli';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg, makeLivePair } from '@hearthroll/dev/testing/media-files';
import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import {
  folderOf,
  restoredClient,
  sessionOf,
  signedInComputer,
} from '../../../../../apps/cli/src/__tests__/support';
import { createBackupEngine } from '../engine';
import { createStorage, fault, sha256 } from './phone';

const MB = 1_000_000;
const PATIENCE = { timeout: 90_000 };

let device;
beforeAll(async () => void (device = await startTestDevice()));
afterAll(() => device.stop());

/** Plain HTTP, which is how a client talks to a proxy that ends TLS itself. */
async function request({ url, ...init }) {
  const reply = await fetch(url, { ...init, duplex: 'half' }).catch(() =>
    Promise.reject(fault('DEVICE_UNREACHABLE')),
  );
  return {
    status: reply.status,
    headers: Object.fromEntries(reply.headers),
    body: await reply.text(),
  };
}

/** An engine with these files, which reaches the real device only through a buffering proxy. */
async function behindProxy(contents) {
  const ports = await signedInComputer(device);
  const deviceUrl = await ports.transport.connect(device.address, device.pin);
  /** `verdict` gives an HTTP status to refuse with, `reset`, or nothing to let a request by. */
  const proxy = { verdict: async () => {}, chunks: [] };

  const server = createServer(async (incoming, response) => {
    const {
      method,
      url,
      headers: { host, connection, ...headers },
    } = incoming;
    const chunk = {
      offset: Number(headers['upload-offset']),
      length: Number(headers['content-length']),
    };
    const verdict = await proxy.verdict(chunk);
    if (verdict === 'reset') return incoming.socket.resetAndDestroy();
    if (verdict) {
      incoming.resume();
      return response
        .writeHead(verdict, { 'content-type': 'text/html' })
        .end(`<h1>${verdict}</h1>`);
    }
    if (method === 'PATCH') proxy.chunks.push(chunk);
    const body = await buffer(incoming);
    const reply = await ports.transport.request({ method, url: deviceUrl + url, headers, body });
    response.writeHead(reply.status, reply.headers).end(reply.body);
  });
  // Only a verdict drops a connection.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, LOOPBACK), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const transport = { request, connect: async () => `http://${LOOPBACK}:${server.address().port}` };
  const files = createNodeFiles(transport);
  const client = await restoredClient({ ...ports, transport, files });
  const { media } = sessionOf(client);
  const folder = await folderOf(contents);
  const items = Object.entries(contents).map(([fileName, bytes], index) => ({
    localId: join(folder, fileName),
    kind: kindOfName(fileName),
    fileName,
    byteSize: bytes.length,
    libraryTimeMs: Date.UTC(2025, 2, 8, 14) - index * 1000,
    modifiedMs: 1,
    durationMs: null,
  }));
  const source = { list: async () => ({ items, nextCursor: null }) };

  function install(intent = 'backup') {
    const options = { media, files, source, storage: createStorage(), intent };
    const engine = createBackupEngine({ ...options, timeZone: () => 'Asia/Taipei' });
    engine.setNetwork('wifi');
    onTestFinished(() => engine.stop());
    return engine;
  }
  const assets = async () => (await media.listAssets()).assets;
  return { proxy, client, media, files, items, install, assets };
}

it.each([
  { limit: 100 * MB, refusal: 413, size: 101 * MB },
  { limit: MB, refusal: 413, size: 35 * MB },
  { limit: MB, refusal: 'reset', size: 35 * MB },
])(
  'gets a video and 20 photos past a $refusal for bodies over $limit',
  async ({ limit, refusal, size }) => {
    const contents = { 'video.mp4': randomBytes(size) };
    for (let index = 0; index < 20; index++) contents[`${index}.jpg`] = await makeJpeg();
    const { proxy, install, assets } = await behindProxy(contents);
    const engine = install();
    const photosDone = new Promise((resolve) =>
      engine.status.subscribe(({ doneCount }) => doneCount >= 20 && resolve()),
    );
    // The video's later chunks wait for the photos, so this ends only if they do not wait for it.
    proxy.verdict = ({ offset, length }) => (length > limit ? refusal : offset > 0 && photosDone);
    await engine.run();

    const originals = Object.values(contents);
    expect(engine.status.getState()).toMatchObject({ doneCount: 21, remainingCount: 0 });
    expect((await assets()).map(({ contentHash }) => contentHash).sort()).toEqual(
      originals.map(sha256).sort(),
    );
    expect(sumBy(proxy.chunks, ({ length }) => length)).toBe(
      sumBy(originals, ({ length }) => length),
    );
  },
);

it.each([502, 'reset'])(
  'stays signed in through a start that meets only %s, then goes on',
  async (verdict) => {
    const { proxy, client, install, assets } = await behindProxy({ 'a.jpg': await makeJpeg() });
    proxy.verdict = () => verdict;
    const engine = install();
    engine.start();
    await expect.poll(() => engine.status.getState().pauseReason, PATIENCE).toBe('unreachable');
    expect(client.state.getState()).toHaveProperty('session');

    proxy.verdict = () => {};
    await expect.poll(() => engine.status.getState().doneCount, PATIENCE).toBe(1);
    expect([...engine.jobs().values()]).toMatchObject([{ attempts: 0 }]);
    expect(await assets()).toMatchObject([
      { takenAt: expect.stringMatching(/^2025-03-08T22:00.*\+08:00$/) },
    ]);
  },
);

it('agrees with the real device on parts, rechecks and deleted photos', async () => {
  const { still, clip } = await makeLivePair();
  const { proxy, media, files, items, install, assets } = await behindProxy({
    'a.heic': still,
    'a.mov': clip,
  });
  const parts = items.map(({ localId: ref, fileName }, index) => ({
    ref,
    fileName,
    role: index ? 'motion' : 'original',
  }));
  files.listParts = async () => parts;
  items.pop();
  const engine = install();
  await engine.run();
  const [asset] = await assets();
  expect(asset.parts).toMatchObject([{ role: 'motion', contentHash: sha256(clip) }]);

  const [job] = engine.jobs().values();
  engine.setEpoch('after a restore');
  await engine.run();
  expect(engine.jobs().get(job.localId)).toBe(job);

  await media.delete([asset.id]);
  await media.purge([asset.id]);
  await install().run();
  expect(await assets()).toEqual([]);
  expect(proxy.chunks).toHaveLength(2);

  await install('import').run();
  expect(await assets()).toMatchObject([
    { contentHash: sha256(still), parts: [{ role: 'motion' }] },
  ]);
});
