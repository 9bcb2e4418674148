import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { FILMSTRIP_FRAMES } from '@hearthroll/contracts';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { makeSteadyVideo } from '@hearthroll/dev/testing/steady-video';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import {
  filesUnder,
  holdLocks,
  outcomeOf,
  pathOf,
  PATIENTLY,
  sha256,
  useHome,
} from '../../__tests__/support';
import { expectTrimOf } from '../../media/__tests__/editing';
import { madeFileId } from '../../restore/made-files';

const waitMs = vi.hoisted(() => vi.fn(() => 200_000));
vi.mock('@hearthroll/contracts', async (actual) => ({
  ...(await actual()),
  get SLOW_WORK_WAIT_MS() {
    return waitMs();
  },
}));

const home = useHome();
const HALF = { x: 0, y: 0, w: 0.5, h: 1 };

const send = ({ id }, edit, mode = 'replaceThis', more = {}) =>
  home.api.call('POST', `/assets/${id}/edits`, { json: { edit, mode, ...more } });
const save = async (...request) => (await send(...request)).json();
const revert = async ({ id }, json) => (await home.api.post(`/assets/${id}/revert`, json)).json();
const reread = ({ id }) => home.api.get(`/assets/${id}`);
const storedCount = async () => (await filesUnder(home.pathOn(1, 'originals'))).length;
const untilDone = (ask) =>
  vi.waitFor(async () => {
    const reply = await ask();
    expect(reply.status).toBe(200);
    return reply.json();
  }, PATIENTLY);

test('each edit starts from the original, and only the latest stays on the disks', async () => {
  const bytes = await makeJpeg();
  const photo = await home.api.add(bytes, { filename: 'Ünï "1".JPG' });
  const first = await save(photo, { crop: HALF });
  expect(first).toMatchObject({
    width: 200,
    height: 300,
    pictureState: 'ready',
    contentHash: sha256(bytes),
  });

  const second = await save(photo, { rotate: 90, crop: HALF });
  expect(second).toMatchObject({ width: 150, height: 400, takenAt: photo.takenAt });
  expect(second.parts).toMatchObject([
    { id: second.currentPartId, fileName: 'Ünï "1"-edited.JPG' },
  ]);
  expect(sha256(await home.api.bytes(pathOf(second)))).toBe(second.parts[0].contentHash);
  expect(await outcomeOf(home.api.call('GET', pathOf(first)))).toBe('404 NOT_FOUND');

  const same = await save(photo, { rotate: 90, crop: HALF });
  await expect.poll(storedCount, PATIENTLY).toBe(2);
  expect((await sharp(await home.api.bytes(pathOf(same, 'thumbnail'))).metadata()).width).toBe(150);

  expect(await revert(photo)).toEqual(photo);
  await expect.poll(storedCount, PATIENTLY).toBe(1);
  expect(await home.api.bytes(pathOf(photo))).toEqual(bytes);
});

test("a phone's edit is the base, and backing up again undoes nothing, on a copy either", async () => {
  const [still, clip, filtered] = [
    await makeJpeg(),
    await makeVideo(),
    await makeJpeg({ width: 200 }),
  ];
  const part = (role, filename) => ({ partOf: sha256(still), role, filename, intent: 'backup' });
  await home.api.add(still, { filename: 'IMG_1.jpg' });
  const live = await home.api.add(clip, part('motion', 'IMG_1.mp4'));
  const copy = await save(live, { rotate: 90 }, 'copy');
  const onPhone = await home.api.add(filtered, part('edit', 'FullSizeRender.jpg'));
  expect(onPhone.id).toBe(live.id);

  const cropped = await save(live, { crop: HALF });
  expect(cropped).toMatchObject({ width: 100, hasMotion: false });
  await home.api.upload(still, { filename: 'IMG_1.jpg', intent: 'backup' });
  await home.api.upload(clip, part('motion', 'IMG_1.mp4'));
  await home.api.upload(filtered, part('edit', 'FullSizeRender.jpg'));
  expect([await reread(live), await reread(copy)]).toEqual([cropped, copy]);

  expect(await save(live, { rotate: 0 })).toEqual(onPhone);
  expect(await revert(copy)).toMatchObject({ width: 400, hasMotion: true });
  expect(await revert(live)).toMatchObject({ width: 400, currentPartId: null });
  expect(await revert(live, { versionId: onPhone.currentVersionId })).toEqual(onPhone);
});

test('a trim starts at the nearest keyframe, shows as a task, and is made once', async () => {
  const bytes = await makeSteadyVideo({ seconds: 5 });
  const video = await home.api.add(bytes);
  expect(await untilDone(() => home.api.call('GET', pathOf(video, 'keyframes')))).toEqual({
    keyframesMs: [0, 1000, 2000, 3000, 4000],
  });
  const strip = await sharp(await home.api.bytes(pathOf(video, 'filmstrip'))).metadata();
  expect(strip.width / strip.height).toBe(FILMSTRIP_FRAMES);

  const ask = () =>
    send(video, { trimStartMs: 1900, trimEndMs: 4500 }, 'copy', { requestId: 'once' });
  const saving = await holdLocks(home.device.databaseUrl, 'lock table files in share mode');
  waitMs.mockReturnValueOnce(1);
  expect(await outcomeOf(ask())).toBe('202');
  const kinds = async () => (await home.api.get('/tasks')).tasks.map(({ kind }) => kind);
  expect(await kinds()).toContain('edit');
  await saving.release();
  const copy = await untilDone(ask);
  expect(copy).toMatchObject({ durationMs: 2500, edit: { trimStartMs: 2000, trimEndMs: 4500 } });
  await expectTrimOf(bytes, await home.api.bytes(pathOf(copy)), 2000, 4500);
  expect(await kinds()).not.toContain('edit');

  await home.device.restart(async () => {
    await mkdir(home.pathOn(0, 'incoming'), { recursive: true });
    await writeFile(home.pathOn(0, 'incoming', madeFileId()), 'cut short by a power cut');
  });
  expect(await untilDone(ask)).toEqual(copy);
  expect((await home.api.get(`/assets/${video.id}/versions`)).copyCount).toBe(2);
  expect(await filesUnder(home.pathOn(0, 'incoming'))).toEqual([]);
});

test('what is impossible gets a clear error and changes nothing', async () => {
  const photo = await home.api.add(await makeJpeg(), { filename: 'a.jpg' });
  const video = await home.api.add(await makeVideo({ seconds: 3 }));
  const junk = await home.api.add(randomBytes(999).fill(7, 0, 500), { filename: 'junk.jpg' });
  const deleted = await home.api.add(await makeJpeg(), { filename: 'b.jpg' });
  await home.api.post('/assets/delete', { assetIds: [deleted.id] });
  const before = await home.api.list();

  for (const [asset, edit, outcome] of [
    [photo, { crop: { ...HALF, x: 0.6 } }, '400 CROP_INVALID'],
    [photo, { crop: { ...HALF, y: -0.1 } }, '400 CROP_INVALID'],
    [photo, { crop: { ...HALF, w: 0.0001 } }, '400 CROP_INVALID'],
    [photo, { crop: { x: 0.5, y: 0.5, w: -0.2, h: -0.2 } }, '400 CROP_INVALID'],
    [photo, { crop: { x: 10, y: 10, w: 200, h: 100 } }, '400 CROP_INVALID'],
    [photo, { rotate: 45 }, '400 BAD_REQUEST'],
    [photo, { rotation: 90 }, '400 BAD_REQUEST'],
    [photo, { trimStartMs: 0, trimEndMs: 1000 }, '400 TRIM_INVALID'],
    [video, { trimStartMs: -1, trimEndMs: 2000 }, '400 TRIM_INVALID'],
    [video, { trimStartMs: 2000, trimEndMs: 1000 }, '400 TRIM_INVALID'],
    [video, { trimStartMs: 1000, trimEndMs: 1999 }, '400 TRIM_INVALID'],
    [video, { trimEndMs: 3001 }, '400 TRIM_INVALID'],
    [video, { rotate: 90 }, '400 CROP_INVALID'],
    [junk, { rotate: 90 }, '422 NOT_EDITABLE'],
    [deleted, { rotate: 90 }, '404 NOT_FOUND'],
  ]) {
    expect(await outcomeOf(send(asset, edit, 'copy')), JSON.stringify(edit)).toBe(outcome);
  }
  const foreignVersion = { json: { versionId: video.currentVersionId } };
  expect(await outcomeOf(home.api.call('POST', `/assets/${photo.id}/revert`, foreignVersion))).toBe(
    '404 NOT_FOUND',
  );

  const other = await home.join('other');
  for (const [method, path, json] of [
    ['POST', `/assets/${photo.id}/edits`, { edit: { rotate: 90 }, mode: 'copy' }],
    ['POST', `/assets/${photo.id}/revert`, {}],
    ['GET', `/assets/${photo.id}/versions`],
    ['GET', pathOf(video, 'filmstrip')],
  ]) {
    expect(await outcomeOf(other.call(method, path, { json }))).toBe('404 NOT_FOUND');
  }
  expect(await home.api.list()).toEqual(before);
});

test('an edit that was saved to a phone and backed up from there outlasts a revert', async () => {
  const photo = await home.api.add(await makeJpeg());
  const bytes = await home.api.bytes(pathOf(await save(photo, { crop: HALF })));
  const saved = await home.api.add(bytes, { intent: 'backup' });
  expect((await home.api.add(bytes, { intent: 'backup' })).id).toBe(saved.id);

  await revert(photo);
  expect(await reread(saved)).toMatchObject({ contentHash: sha256(bytes), width: 200 });
  expect(sha256(await home.api.bytes(pathOf(saved)))).toBe(sha256(bytes));
});
