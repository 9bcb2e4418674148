import { randomBytes } from 'node:crypto';
import { appendFile, mkdir, readFile, rename, stat, truncate } from 'node:fs/promises';
import { dirname } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { MAX_FILE_BYTES } from '@hearthroll/contracts';
import fc from 'fast-check';
import { DefaultHttpStack, Upload } from 'tus-js-client';
import { describe, expect, test, vi } from 'vitest';
import {
  BLOCK,
  filesUnder,
  flipByte,
  outcomeOf,
  pathOf,
  PATIENTLY,
  sha256,
  useHome,
} from '../../__tests__/support';

const home = useHome();

async function expectStored(bytes) {
  const { assetId } = await home.api.lookUp(bytes);
  const asset = await home.api.get(`/assets/${assetId}`);
  expect(asset).toMatchObject({ contentHash: sha256(bytes), byteSize: bytes.length });
  expect(sha256(await home.api.bytes(pathOf(asset)))).toBe(sha256(bytes));
}

async function halfSent(blocks = 4) {
  const bytes = randomBytes(2 * blocks * BLOCK + 17);
  const { uploadId } = await home.api.begin(bytes);
  await home.api.patch(uploadId, 0, bytes.subarray(0, blocks * BLOCK));
  return { bytes, uploadId, on: (disk) => home.pathOn(disk, 'incoming', uploadId) };
}

test('a file of any size, cut into requests anywhere, comes back whole from two equal copies', async () => {
  const size = fc
    .tuple(fc.constantFrom(0, 1, 2, 32, 33, 65), fc.constantFrom(-1, 0, 1, 4321))
    .map(([blocks, rest]) => Math.max(16, blocks * BLOCK + rest));
  await fc.assert(
    fc.asyncProperty(size, fc.integer({ min: BLOCK, max: 40 * BLOCK }), async (length, step) => {
      const bytes = randomBytes(length);
      const { uploadId } = await home.api.begin(bytes);
      for (let offset = 0; offset < length;) {
        const reply = await home.api.patch(uploadId, offset, bytes.subarray(offset, offset + step));
        const end = offset + step >= length ? length : offset + step - (step % BLOCK);
        expect((offset = Number(reply.headers.get('upload-offset')))).toBe(end);
      }
      await expectStored(bytes);
      const [a, b] = await Promise.all(
        [0, 1].map((disk) => readFile(home.originalOn(disk, uploadId))),
      );
      expect(a.equals(b)).toBe(true);
    }),
    {
      seed: 7,
      numRuns: 16,
      examples: [
        [1, BLOCK],
        [BLOCK, BLOCK],
      ],
    },
  );
});

test('a duplicate is answered before any byte is sent, whatever its name', async () => {
  const bytes = randomBytes(1000);
  const { assetId } = await home.api.upload(bytes);
  const again = await home.api.begin(bytes, {
    filename: 'copy.mp4',
    sha256: sha256(bytes).toUpperCase(),
  });
  expect(again).toMatchObject({ offset: 1000, assetId });
});

test('senders who race with the same bytes make one asset', async () => {
  const bytes = randomBytes(3 * BLOCK);
  await Promise.allSettled(Array.from({ length: 6 }, () => home.api.upload(bytes)));
  const assets = (await home.api.list()).filter((asset) => asset.contentHash === sha256(bytes));
  expect(assets).toHaveLength(1);
  await expectStored(bytes);
});

describe('a refusal', () => {
  const bytes = randomBytes(2 * BLOCK + 5);
  const sendAfter = (metadata, size, offset, body) => async () => {
    const { uploadId } = await home.api.begin(bytes, metadata, size);
    const reply = await home.api.patch(uploadId, offset, body());
    await home.api.tus('DELETE', `/${uploadId}`);
    return reply;
  };
  const create = (metadata, size) => () => home.api.create(bytes, metadata, size);

  test.each([
    [
      'a wrong hash',
      '422 HASH_MISMATCH',
      sendAfter({ sha256: sha256('other') }, bytes.length, 0, () => bytes),
    ],
    [
      'a wrong offset',
      '409 OFFSET_MISMATCH',
      sendAfter({}, bytes.length, BLOCK, () => bytes.subarray(BLOCK)),
    ],
    ['a negative offset', '400 BAD_REQUEST', sendAfter({}, bytes.length, -1, () => bytes)],
    ['more than was declared', '400 SIZE_EXCEEDED', sendAfter({}, BLOCK, 0, () => bytes)],
    [
      'a stream of more than was declared',
      '400 SIZE_EXCEEDED',
      sendAfter({}, bytes.length, 0, () => Readable.from([bytes, bytes])),
    ],
    [
      'less than a block',
      '400 CHUNK_TOO_SMALL',
      sendAfter({}, bytes.length, 0, () => bytes.subarray(0, 9)),
    ],
    ['no hash', '400 BAD_REQUEST', create({ sha256: '' })],
    ['no name', '400 BAD_REQUEST', create({ filename: '' })],
    ['a size that is no number', '400 BAD_REQUEST', create({}, '1e3')],
    ['an empty file', '400 EMPTY_FILE', create({}, 0)],
    ['a file over the limit', '413 FILE_TOO_LARGE', create({}, MAX_FILE_BYTES + 1)],
    ['a part of nothing', '404 NOT_FOUND', create({ partOf: sha256('none'), role: 'motion' })],
    [
      'another version of tus',
      '412 TUS_VERSION_UNSUPPORTED',
      () => home.api.call('POST', '/uploads'),
    ],
  ])('of %s is %s, and leaves nothing', async (_, outcome, send) => {
    const before = (await home.api.list()).length;
    expect(await outcomeOf(send())).toBe(outcome);
    expect(await home.api.list()).toHaveLength(before);
    expect(await filesUnder(home.pathOn(0, 'incoming'))).toEqual([]);
  });

  test('meets a known hash with another size', async () => {
    const known = randomBytes(100);
    await home.api.upload(known);
    expect(await outcomeOf(home.api.create(known, {}, 101))).toBe('422 HASH_MISMATCH');
  });
});

describe('resuming', () => {
  test('a request that fell silent gives way to the next, and its whole blocks count', async () => {
    const bytes = randomBytes(80 * BLOCK);
    const { uploadId } = await home.api.begin(bytes);
    const body = new PassThrough();
    const stalled = home.api.patch(uploadId, 0, body).catch(() => 'cut');
    body.write(bytes.subarray(0, 40 * BLOCK + 100));
    await vi.waitFor(() => stat(home.pathOn(0, 'incoming', uploadId)), PATIENTLY);

    expect(await home.api.begin(bytes)).toEqual({ uploadId, offset: 40 * BLOCK, assetId: null });
    expect(await stalled).toBe('cut');
    await home.api.upload(bytes);
    await expectStored(bytes);
  });

  test('after a restart it goes on from the same byte, under a new file key', async () => {
    const { bytes, uploadId, on } = await halfSent();
    const before = await readFile(on(0));
    await home.device.restart(async () => {
      await appendFile(on(0), randomBytes(999));
      await flipByte(on(0), BLOCK + 500);
    });
    expect(await home.api.offsetOf(uploadId)).toBe(4 * BLOCK);
    const after = await readFile(on(0));
    expect(after.length).toBe(before.length);
    expect(after.includes(before.subarray(1000, 1032))).toBe(false);
    await home.api.upload(bytes);
    await expectStored(bytes);
  });

  test('torn copies are taken up to their last whole block', async () => {
    const { bytes, uploadId, on } = await halfSent();
    await home.device.restart(() =>
      Promise.all([truncate(on(0), 50), truncate(on(1), 2.5 * BLOCK)]),
    );
    expect(await home.api.offsetOf(uploadId)).toBe(2 * BLOCK);
    await home.api.upload(bytes);
    await expectStored(bytes);
  });

  test('bytes that a crash left among the originals, uncommitted, are not asked for again', async () => {
    const { bytes, uploadId, on } = await halfSent();
    await home.device.restart(async () => {
      for (const disk of [0, 1]) {
        await mkdir(dirname(home.originalOn(disk, uploadId)), { recursive: true });
        await rename(on(disk), home.originalOn(disk, uploadId));
      }
    });
    expect(await home.api.offsetOf(uploadId)).toBe(4 * BLOCK);
    await home.api.upload(bytes);
    await expectStored(bytes);
  });

  test('a sender who missed the last answer learns of the asset', async () => {
    const { uploadId, assetId } = await home.api.upload(randomBytes(500));
    const { headers } = await home.api.tus('HEAD', `/${uploadId}`);
    expect(Object.fromEntries(headers)).toMatchObject({
      'upload-offset': '500',
      'upload-length': '500',
      'hearthroll-asset-id': assetId,
    });
  });
});

test('every answer has the headers that tus requires', async () => {
  const { uploadId } = await halfSent();
  const answers = [
    [204, await home.api.call('OPTIONS', '/uploads')],
    [401, await home.device.call(`/uploads/${uploadId}`, { method: 'HEAD' })],
    [412, await home.api.call('HEAD', `/uploads/${uploadId}`)],
    [200, await home.api.tus('HEAD', `/${uploadId}`)],
    [415, await home.api.tus('PATCH', `/${uploadId}`, { 'upload-offset': '0' }, { json: {} })],
    [204, await home.api.tus('DELETE', `/${uploadId}`)],
    [404, await home.api.tus('HEAD', `/${uploadId}`)],
  ];
  for (const [status, reply] of answers) {
    expect({ status: reply.status, ...Object.fromEntries(reply.headers) }).toMatchObject({
      status,
      'tus-resumable': '1.0.0',
      'tus-version': '1.0.0',
      'cache-control': 'no-store',
    });
    expect(reply.headers.get('upload-offset')).toBe(status === 200 ? String(4 * BLOCK) : null);
  }
});

test('the stock tus client completes an upload, resumes one, and takes a duplicate', async () => {
  const bytes = randomBytes(1_000_000);
  const { host, port } = home.device.address;
  const patchedAt = [];
  const run = (options) =>
    new Promise((resolve, reject) => {
      const upload = new Upload(bytes, {
        endpoint: `https://${host}:${port}/api/v1/uploads`,
        httpStack: new DefaultHttpStack({ rejectUnauthorized: false }),
        headers: home.api.headers,
        metadata: { filename: 'größer, schöner.mp4', sha256: sha256(bytes) },
        chunkSize: 300_000,
        onBeforeRequest: (request) => patchedAt.push(request.getHeader('Upload-Offset')),
        onChunkComplete: () => options.stopEarly && upload.abort().then(() => resolve(upload.url)),
        onSuccess: () => resolve(upload.url),
        onError: reject,
        ...options,
      });
      upload.start();
    });

  const uploadUrl = await run({ stopEarly: true });
  patchedAt.length = 0;
  const { headers } = await home.api.tus('HEAD', uploadUrl.slice(uploadUrl.lastIndexOf('/')));
  expect(headers.get('upload-metadata')).toContain(`sha256 ${btoa(sha256(bytes))}`);
  await run({ uploadUrl, overridePatchMethod: true });
  expect(Number(patchedAt.find(Boolean))).toBe(4 * BLOCK);
  await expectStored(bytes);
  expect(await run({})).toBe(uploadUrl);
});
