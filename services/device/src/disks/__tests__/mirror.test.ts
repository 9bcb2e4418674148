import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, rmdir } from 'node:fs/promises';
import { MIN_FREE_BYTES } from '@hearthroll/contracts';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { afterEach, expect, test, vi } from 'vitest';
import {
  BLOCK,
  filesUnder,
  outcomeOf,
  pathOf,
  PATIENTLY,
  sha256,
  useHome,
} from '../../__tests__/support';
import { Folder } from '../folder';

const home = useHome();
afterEach(() => vi.restoreAllMocks());

const states = async () => (await home.api.get('/device')).diskStates;

/** Leaves an empty folder, as a disk that is not mounted does. */
async function unmount(disk) {
  const root = home.device.diskDirs[disk];
  await rename(root, `${root}.away`);
  await mkdir(root);
  return () => rmdir(root).then(() => rename(`${root}.away`, root));
}

test('with too little room an upload is refused, and taken once there is some', async () => {
  const bytes = randomBytes(2000);
  const free = vi.spyOn(Folder.prototype, 'freeBytes').mockResolvedValue(MIN_FREE_BYTES + 1999);
  expect(await outcomeOf(home.api.create(bytes))).toBe('507 DEVICE_FULL');
  free.mockRestore();
  expect((await home.api.add(bytes)).byteSize).toBe(2000);
});

test('a disk that fills during a write is not a failed one, and the upload goes on', async () => {
  const bytes = randomBytes(4 * BLOCK);
  const { uploadId } = await home.api.begin(bytes);
  await home.api.patch(uploadId, 0, bytes.subarray(0, BLOCK));
  const full = Object.assign(new Error('no space'), { code: 'ENOSPC', syscall: 'open' });
  vi.spyOn(Folder.prototype, 'open').mockRejectedValueOnce(full);

  const second = bytes.subarray(BLOCK, 2 * BLOCK);
  expect(await outcomeOf(home.api.patch(uploadId, BLOCK, second))).toBe('507 DEVICE_FULL');
  expect(await states()).toEqual(['ok', 'ok']);
  expect(await home.api.offsetOf(uploadId)).toBeGreaterThanOrEqual(BLOCK);
  expect(sha256(await home.api.bytes(pathOf(await home.api.add(bytes))))).toBe(sha256(bytes));
  expect(home.log).toEqual([]);
});

test('pictures wait rather than take the last room, so that deleting still frees some', async () => {
  const photo = await makeJpeg();
  const old = await home.api.upload(randomBytes(2000));
  const { uploadId } = await home.api.begin(photo);
  const free = vi.spyOn(Folder.prototype, 'freeBytes').mockResolvedValue(1000);
  free.mockResolvedValueOnce(Infinity).mockResolvedValueOnce(Infinity);
  await home.api.patch(uploadId, 0, photo);
  await vi.waitFor(() => expect(home.log.join()).toContain('DEVICE_FULL'), PATIENTLY);
  expect(await filesUnder(home.pathOn(0, 'derived'))).toEqual([]);

  for (const action of ['delete', 'purge'])
    await home.api.post(`/assets/${action}`, { assetIds: [old.assetId] });
  await vi.waitFor(
    () => expect(existsSync(home.originalOn(0, old.uploadId))).toBe(false),
    PATIENTLY,
  );
  free.mockRestore();
  expect(await home.api.settled(photo)).toMatchObject({ pictureState: 'ready' });
});

test('an unfinished file that has gone costs its upload, and not the disks', async () => {
  const bytes = randomBytes(2 * BLOCK);
  const { uploadId } = await home.api.begin(bytes);
  await home.api.patch(uploadId, 0, bytes.subarray(0, BLOCK));
  await Promise.all([0, 1].map((disk) => rm(home.pathOn(disk, 'incoming', uploadId))));
  await expect(home.api.upload(bytes)).rejects.toThrow();
  expect(await states()).toEqual(['ok', 'ok']);
  expect(sha256(await home.api.bytes(pathOf(await home.api.add(bytes))))).toBe(sha256(bytes));
});

test('a device without its key leaves used disks alone', async () => {
  const { stateDir } = home.device;
  await expect(home.device.restart(() => rename(stateDir, `${stateDir}.away`))).rejects.toThrow(
    /is not empty/,
  );
  await home.device.restart(() => rename(`${stateDir}.away`, stateDir));
  expect(await states()).toEqual(['ok', 'ok']);
});

test('work goes on with one disk, the other returns degraded, and uploads need a sound one', async () => {
  const remountFirst = await unmount(0);
  const bytes = randomBytes(2 * BLOCK);
  const asset = await home.api.add(bytes);
  expect(await states()).toEqual(['failed', 'ok']);
  expect(await readdir(home.device.diskDirs[0])).toEqual([]);

  await home.device.restart(remountFirst);
  expect(await states()).toEqual(['degraded', 'ok']);
  expect(sha256(await home.api.bytes(pathOf(asset)))).toBe(sha256(bytes));

  let remountSecond;
  await home.device.restart(async () => (remountSecond = await unmount(1)));
  expect(await outcomeOf(home.api.create(randomBytes(10)))).toBe('503 NO_SOUND_DISK');
  expect(await states()).toEqual(['degraded', 'failed']);
  expect(await home.api.list()).toContainEqual(asset);

  await home.device.restart(remountSecond);
  expect(await states()).toEqual(['degraded', 'ok']);
});
