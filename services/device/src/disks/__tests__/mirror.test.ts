import { randomBytes } from 'node:crypto';
import { mkdir, readdir, rename, rm, rmdir } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { MIN_FREE_BYTES } from '@hearthroll/contracts';
import { afterEach, expect, test, vi } from 'vitest';
import { BLOCK, outcomeOf, pathOf, PATIENTLY, sha256, useHome } from '../../__tests__/support';
import { Folder } from '../folder';
import { inspectDisks } from '../labels';

const home = useHome();
afterEach(() => vi.restoreAllMocks());

const states = async () => (await home.api.get('/device')).diskStates;

function failNextOpen() {
  const full = Object.assign(new Error('no space'), { code: 'ENOSPC', syscall: 'open' });
  vi.spyOn(Folder.prototype, 'open').mockRejectedValueOnce(full);
}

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
  failNextOpen();

  const second = bytes.subarray(BLOCK, 2 * BLOCK);
  expect(await outcomeOf(home.api.patch(uploadId, BLOCK, second))).toBe('507 DEVICE_FULL');
  expect(await states()).toEqual(['ok', 'ok']);
  expect(await home.api.offsetOf(uploadId)).toBeGreaterThanOrEqual(BLOCK);
  expect(sha256(await home.api.bytes(pathOf(await home.api.add(bytes))))).toBe(sha256(bytes));
  expect(home.log).toEqual([]);
});

test('a failed write is reported at once, also to a sender who has stalled', async () => {
  const bytes = randomBytes(80 * BLOCK);
  const { uploadId } = await home.api.begin(bytes);
  failNextOpen();
  const body = new PassThrough();
  body.write(bytes.subarray(0, 40 * BLOCK));
  expect(await outcomeOf(home.api.patch(uploadId, 0, body))).toBe('507 DEVICE_FULL');
  body.end();
  expect(sha256(await home.api.bytes(pathOf(await home.api.add(bytes))))).toBe(sha256(bytes));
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

test.each([
  ['an upload', () => home.api.add(randomBytes(2 * BLOCK))],
  ['a removal', (uploadId) => home.api.tus('DELETE', `/${uploadId}`)],
])('%s notices an unmounted disk, and leaves its empty folder empty', async (_, write) => {
  const { uploadId } = await home.api.begin(randomBytes(10));
  const remount = await unmount(0);
  await write(uploadId);
  expect(await readdir(home.device.stateDir)).toContain('sole-complete-disk');
  expect(await readdir(home.device.diskDirs[0])).toEqual([]);

  await home.device.restart(async () => {
    await remount();
    const folders = home.device.diskDirs.map((root) => new Folder(root));
    const newBoard = new Folder(`${home.device.stateDir}-new`);
    expect(await inspectDisks(newBoard, folders, home.device.id)).toMatchObject([
      { state: 'degraded' },
      { state: 'ok' },
    ]);
  });
  await expect.poll(() => home.api.get('/disks'), PATIENTLY).toMatchObject({ work: null });
  expect(await states()).toEqual(['ok', 'ok']);
});
