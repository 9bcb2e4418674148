import { randomBytes, randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import * as limits from '@hearthroll/contracts';
import { DAY_MS } from '@hearthroll/contracts';
import { queryOnce } from '@hearthroll/dev/database';
import { expect, onTestFinished, test } from 'vitest';
import { nodeFileSystem } from '../disks/file-system';
import { writeAll } from '../disks/folder';
import { decryptRange } from '../files/chunks';
import { FileKey, PAYLOAD_KEY } from '../vault/file-key';
import { encryptRun, storedLength } from '../vault/payload';
import { BLOCK, filesUnder, outcomeOf, useHome } from './support';

const VIDEO_BYTES = 50e9;

let freeBytes = 2e12;
let daysAhead = 0;
const home = useHome({
  now: () => Date.now() + daysAhead * DAY_MS,
  fileSystem: {
    ...nodeFileSystem,
    statfs: async () => ({ bsize: 1, blocks: 4e12, bfree: freeBytes, bavail: freeBytes }),
  },
});
const query = (...statement) => queryOnce(home.device.databaseUrl, ...statement);
const someIds = (length) => Array.from({ length }, () => randomUUID());

async function refusalOf(replying) {
  const { code, message } = await (await replying).json();
  return `${code}: ${message}`;
}

test('a 50 GB video is taken, and an offset that is right only modulo 2^32 is not', async () => {
  const start = randomBytes(2 * BLOCK);
  const { uploadId } = await home.api.begin(start, {}, VIDEO_BYTES);
  expect(await outcomeOf(home.api.patch(uploadId, 0, start))).toBe('204');
  expect(await refusalOf(home.api.patch(uploadId, 2 ** 32 + start.length, start))).toBe(
    'OFFSET_MISMATCH: The upload stands at byte 131072.',
  );
  await home.device.restart();
  const { headers } = await home.api.tus('HEAD', `/${uploadId}`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'upload-length': '50000000000',
    'upload-offset': '131072',
  });
});

test('the chunks of a 50 GB file are found again at 2^31, at 2^32 and at its end', async () => {
  const key = new FileKey(randomBytes(16), randomBytes(16), 200);
  const sparse = await open(join(home.device.stateDir, 'sparse'), 'w+');
  onTestFinished(() => sparse.close());
  for (const edge of [2 ** 31, 2 ** 32, VIDEO_BYTES - (VIDEO_BYTES % BLOCK)]) {
    const [start, end] = [edge - BLOCK, Math.min(edge + BLOCK, VIDEO_BYTES)];
    const plain = randomBytes(end - start);
    const room = new Uint8Array(storedLength(plain.length));
    room.set(plain);
    const run = { firstIndex: start / BLOCK, fileSize: VIDEO_BYTES, room, length: plain.length };
    const stored = encryptRun(key[PAYLOAD_KEY], run);
    await writeAll(sparse, stored, key.positionOfChunk(run.firstIndex));
    const read = await buffer(decryptRange(sparse, key, VIDEO_BYTES, start + 7, end));
    expect(read.equals(plain.subarray(7))).toBe(true);
  }
  expect((await sparse.stat()).size).toBeGreaterThan(VIDEO_BYTES);
});

test('a file is taken up to the limit, and only while it leaves the reserve free', async () => {
  const declare = (size) => home.api.create(randomBytes(9), {}, size);
  expect(await outcomeOf(declare(limits.MAX_FILE_BYTES))).toBe('201');
  expect(await refusalOf(declare(limits.MAX_FILE_BYTES + 1))).toBe(
    'FILE_TOO_LARGE: A file can have at most 256 GiB.',
  );
  freeBytes = VIDEO_BYTES + limits.MIN_FREE_BYTES;
  onTestFinished(() => void (freeBytes = 2e12));
  await expect.poll(() => outcomeOf(declare(VIDEO_BYTES + 1))).toBe('507 DEVICE_FULL');
  expect(await outcomeOf(declare(VIDEO_BYTES))).toBe('201');
});

const get = (path) => home.api.call('GET', path);
const post = (path, json) => home.api.call('POST', path, { json });
const letters = (length) => 'a'.repeat(length);
const lookUp = (count, more) =>
  post('/files/lookup', { contentHashes: Array(count).fill(letters(64)), ...more });

test.each([
  ['MAX_PAGE_SIZE', '200', (count) => get(`/assets?limit=${count}`)],
  ['MAX_BATCH_SIZE', '200', lookUp],
  ['MAX_SEARCH_LENGTH', '200', (count) => get(`/search?q=${letters(count)}`)],
  ['MAX_FILE_NAME_CHARS', '201', (count) => home.api.create('a', { filename: letters(count) })],
  ['MAX_ALBUM_TITLE_CHARS', '200', (count) => post('/albums', { title: letters(count) })],
  ['MAX_FOLDER_NAME_CHARS', '200', (count) => post('/folders', { name: letters(count) })],
  [
    'MAX_ALBUM_ASSETS',
    '404 NOT_FOUND',
    (count) => post('/albums', { title: 'All', assetIds: someIds(count) }),
  ],
])('a request at %s is read, and one past it is told the number', async (name, outcome, ask) => {
  expect(await outcomeOf(ask(limits[name]))).toBe(outcome);
  expect(await refusalOf(ask(limits[name] + 1))).toMatch(
    RegExp(`^BAD_REQUEST.*\\b${limits[name]}\\b`),
  );
});

test('a body at its limit is read, and one byte more is refused', async () => {
  const bare = JSON.stringify({ contentHashes: [letters(64)], pad: '' }).length;
  const send = (bytes) => outcomeOf(lookUp(1, { pad: letters(bytes - bare) }));
  expect(await send(limits.MAX_JSON_BODY_BYTES)).toBe('200');
  expect(await send(limits.MAX_JSON_BODY_BYTES + 1)).toBe('413 BODY_TOO_LARGE');
});

test('with too many unfinished uploads, only a new one of that account is refused', async () => {
  const api = await home.join('hoarder');
  const first = await api.begin(randomBytes(9));
  await query(
    `insert into uploads (id, account_id, hash_key, byte_size, sealed, touched_at)
     select gen_random_uuid(), account_id, sha256(int4send(n)), byte_size, sealed, touched_at
     from uploads, generate_series(3, $2::int) as n where id = $1`,
    [first.uploadId, limits.MAX_UNFINISHED_UPLOADS],
  );
  onTestFinished(() => query('delete from uploads where account_id = $1', [api.account.id]));
  const [last, extra] = [randomBytes(9), randomBytes(9)];
  await api.begin(last);
  expect(await refusalOf(api.create(extra))).toMatch(/^TOO_MANY_UPLOADS.* 1000 uploads/);
  expect(await outcomeOf(home.api.create(extra))).toBe('201');
  await api.upload(last);
  expect(await outcomeOf(api.create(extra))).toBe('201');
});

test('an abandoned upload leaves the database and both disks, and a slow one stays', async () => {
  const [left, slow] = [randomBytes(3 * BLOCK), randomBytes(3 * BLOCK)];
  const [leftId, slowId] = await Promise.all(
    [left, slow].map(async (bytes) => {
      const { uploadId } = await home.api.begin(bytes);
      await home.api.patch(uploadId, 0, bytes.subarray(0, BLOCK));
      return uploadId;
    }),
  );
  async function copiesOf(id) {
    const paths = await Promise.all(home.device.diskDirs.map(filesUnder));
    return paths.flat().filter((path) => path.includes(id));
  }
  expect(await copiesOf(leftId)).toHaveLength(2);

  daysAhead = 2;
  await home.api.patch(slowId, BLOCK, slow.subarray(BLOCK, 2 * BLOCK));
  daysAhead = limits.ABANDONED_UPLOAD_DAYS + 1;
  await query("select graphile_worker.add_job('tidy')");

  await expect.poll(() => query('select id from uploads')).toEqual([{ id: slowId }]);
  expect(await copiesOf(leftId)).toEqual([]);
  expect(await home.api.offsetOf(slowId)).toBe(2 * BLOCK);
  expect(await home.api.begin(left)).toMatchObject({ offset: 0 });
});
