/** Needs root: each disk is a small ext4 file system in a file that the test makes. */
import { randomBytes } from 'node:crypto';
import { rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { MIB, MIN_FREE_BYTES } from '@hearthroll/contracts';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { execa } from 'execa';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiFor, filesUnder, outcomeOf, pathOf, PATIENTLY, sha256 } from '../../__tests__/support';
import { startDevice } from '../../device';

const mounts = [];
let device, api;

beforeAll(async () => {
  device = await startTestDevice({ logger: pino({ enabled: false }) }, async (options) => {
    for (const [index, dir] of options.diskDirs.entries()) {
      await execa`mkfs.ext4 -q -m 0 ${`${dir}.img`} ${`${580 + 20 * index}M`}`;
      await execa`mount -o loop ${`${dir}.img`} ${dir}`;
      mounts.push(dir);
    }
    return startDevice(options);
  });
  api = apiFor(device, (await device.signUp('owner', 'owner')).headers);
});

afterAll(async () => {
  for (const dir of mounts) await execa`umount --lazy ${dir}`;
  await device?.stop();
});

const freeOn = (dir) => statfs(dir).then(({ bavail, bsize }) => bavail * bsize);
const offer = (bytes) => outcomeOf(api.create(bytes));
const expectStored = async (bytes) =>
  expect(sha256(await api.bytes(pathOf(await api.add(bytes))))).toBe(sha256(bytes));

test('uploads stop short of filling the smaller disk, and go on once something is deleted', async () => {
  const photo = await api.add(await makeJpeg());
  const videos = [];
  let next;
  while ((await offer((next = randomBytes(8 * MIB)))) === '201') videos.push(await api.add(next));

  expect(videos.length).toBeGreaterThan(1);
  expect(await offer(next)).toBe('507 DEVICE_FULL');
  expect(await freeOn(mounts[0])).toBeGreaterThan(MIN_FREE_BYTES - MIB);
  expect(await api.get('/disks')).toMatchObject({ isFull: true });
  expect((await api.bytes(pathOf(photo, 'thumbnail'))).length).toBeGreaterThan(0);

  const assetIds = videos.map(({ id }) => id);
  for (const step of ['delete', 'purge']) await api.post(`/assets/${step}`, { assetIds });
  await expect.poll(() => offer(next), PATIENTLY).toBe('201');
  await expectStored(next);
});

test.each([0, 1])('an upload outlasts disk %i running out of its very last block', async (disk) => {
  const bytes = randomBytes(6 * MIB);
  const { uploadId } = await api.begin(bytes);
  const body = new PassThrough();
  body.write(bytes.subarray(0, 3 * MIB));
  const sending = outcomeOf(api.patch(uploadId, 0, body));
  await expect
    .poll(async () => (await filesUnder(mounts[disk])).join(), PATIENTLY)
    .toContain(uploadId);

  const filler = join(mounts[disk], 'filler');
  await execa({ reject: false })`fallocate --length 1G ${filler}`;
  expect(await freeOn(mounts[disk])).toBeLessThan(MIB);
  body.end(bytes.subarray(3 * MIB));
  expect(await sending).toBe('507 DEVICE_FULL');
  expect((await api.get('/device')).diskStates).toEqual(['ok', 'ok']);
  expect(await api.lookUp(bytes)).toBeUndefined();
  for (const asset of await api.list()) {
    expect(sha256(await api.bytes(pathOf(asset)))).toBe(asset.contentHash);
  }

  await rm(filler);
  await expect.poll(() => offer(bytes), PATIENTLY).toBe('201');
  await expectStored(bytes);
});
