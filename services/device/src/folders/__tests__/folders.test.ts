import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { makeDng, makeJpeg } from '@hearthroll/dev/testing/media-files';
import { expect, test } from 'vitest';
import { outcomeOf, pathOf, PATIENTLY, sha256 } from '../../__tests__/support';
import { useUnluckyHome } from '../../restore/__tests__/support';

const home = useUnluckyHome();

const SHOT = {
  width: 64,
  height: 48,
  make: 'Canon',
  model: 'EOS R6',
  takenAt: '2024-05-04 10:11:12',
};
const saves = (count, details = {}) =>
  Promise.all(Array.from({ length: count }, () => makeJpeg({ ...SHOT, ...details })));
const send = (method, path, json?, who = home.api) => outcomeOf(who.call(method, path, { json }));
const newFolder = async (fields = {}) =>
  (await home.api.post('/folders', { name: randomUUID(), ...fields })).json();
const into = (folder, filename = 'IMG_0007.JPG') => ({ folderId: folder.id, filename });
const filesIn = async (folder) => (await home.api.get(`/folders/${folder.id}/assets`)).assets;
const versionsOf = async (asset) => (await home.api.get(`/assets/${asset.id}/versions`)).versions;
const hashesOf = (records) => records.map((record) => record.contentHash);

test('a reused name is a new asset, and only a re-saved file of the same shot is a version', async () => {
  const folder = await newFolder({ keepVersions: 1 });
  const shots = [2021, 2015, 2009].map((year, index) => ({
    ...SHOT,
    takenAt: `${year}-07-01 09:00:00`,
    gps: { lat: 40 + index, lon: 10 },
  }));
  for (const shot of shots) await home.api.add(await makeJpeg(shot), into(folder));
  const before = await filesIn(folder);
  expect(before.map(({ takenAt, lat, parts }) => [takenAt.slice(0, 4), lat, parts])).toEqual([
    ['2021', 40, []],
    ['2015', 41, []],
    ['2009', 42, []],
  ]);

  const resaved = await makeJpeg({ ...shots[1], offset: '+02:00', width: 32 });
  expect(await home.api.add(resaved, into(folder, 'img_0007.jpg'))).toMatchObject({
    id: before[1].id,
    contentHash: sha256(resaved),
    width: 32,
    parts: [{ role: 'earlier', contentHash: before[1].contentHash }],
  });

  const timeless = ['2000-01-01 00:00:07', '1985-06-01 00:00:00', '1986-06-01', undefined].map(
    (takenAt) => ({ ...SHOT, takenAt }),
  );
  for (const other of [{ ...shots[1], model: 'EOS R5' }, ...timeless, ...timeless]) {
    await home.api.add(await makeJpeg(other), { ...into(folder), fileTimeMs: 1e12 });
  }
  expect(await filesIn(folder)).toHaveLength(12);
});

test('the frames of a burst stay apart though they have one name, and each has its own versions', async () => {
  const folder = await newFolder({ keepVersions: 1 });
  async function add(fraction = '') {
    const [file] = await saves(1, { takenAt: SHOT.takenAt + fraction });
    return (await home.api.add(file, into(folder))).id;
  }
  const first = await add('.00');
  expect(await add()).toBe(first);
  const [second, third, unknown] = [await add('.25'), await add('.50'), await add()];
  expect(await add('.250')).toBe(second);

  const earlier = (await filesIn(folder)).map(({ id, parts }) => [id, parts.length]);
  expect(Object.fromEntries(earlier)).toEqual({
    [first]: 1,
    [second]: 1,
    [third]: 0,
    [unknown]: 0,
  });
});

test.each(['210', '120', '021', '201'])(
  'versions that are read in the order %s end the same',
  async (order) => {
    await home.query(`
    create function postpone() returns trigger language plpgsql as
    $$ begin new.run_at := now() + interval '1 day'; return new; end $$;
    create trigger postpone before insert on graphile_worker._private_jobs
    for each row when (new.key like 'analyse/%') execute function postpone()`);
    const folder = await newFolder({ keepVersions: 1 });
    const files = await saves(3);
    const unread = [];
    for (const file of files) {
      const { assetId } = await home.api.upload(file, into(folder));
      unread.push(await home.api.get(`/assets/${assetId}`));
    }
    await home.query('drop function postpone cascade');
    const album = await (
      await home.api.post('/albums', { title: order, assetIds: [unread[2].id] })
    ).json();

    for (const index of order) {
      const jobs = [`analyse/${unread[index].currentVersionId}`];
      await home.query(
        'update graphile_worker._private_jobs set run_at = now() where key = $1',
        jobs,
      );
      await home.query(`select pg_notify('jobs:insert', '{"count":1}')`);
      const waiting = () => home.query('select from graphile_worker.jobs where key = $1', jobs);
      await expect.poll(waiting, PATIENTLY).toEqual([]);
    }
    expect(await filesIn(folder)).toMatchObject([
      { id: unread[0].id, currentVersionId: unread[2].currentVersionId },
    ]);
    expect(hashesOf(await versionsOf(unread[0]))).toEqual([files[2], files[1]].map(sha256));
    expect((await home.api.get(`/albums/${album.id}`)).assetIds).toEqual([unread[0].id]);
  },
);

test('pruning spares what a copy uses, and no earlier version bounces back', async () => {
  const [folder, other] = [await newFolder(), await newFolder()];
  const files = await saves(4);
  const stored = [];
  for (const file of files) stored.push(await home.api.upload(file, into(folder)));
  for (const file of files) await home.api.settled(file);
  const [asset] = await filesIn(folder);
  expect(hashesOf(await versionsOf(asset))).toEqual(files.map(sha256).reverse());

  const { assetId: copyId } = await home.api.begin(files[0], into(other));
  expect(await filesIn(other)).toMatchObject([{ id: copyId, contentHash: sha256(files[0]) }]);

  expect(await send('PATCH', `/folders/${folder.id}`, { keepVersions: 1 })).toBe('200');
  const isOnDisks = ({ uploadId }) =>
    [0, 1].map((disk) => existsSync(home.originalOn(disk, uploadId)));
  await expect.poll(() => isOnDisks(stored[1]), PATIENTLY).toEqual([false, false]);
  expect(await home.api.bytes(pathOf((await filesIn(other))[0]))).toEqual(files[0]);

  for (const pruned of files.slice(0, 2)) {
    expect(await outcomeOf(home.api.create(pruned, into(folder)))).toBe('410 DELETED_ON_DEVICE');
  }
  expect(await home.api.begin(files[2], into(folder))).toMatchObject({ assetId: asset.id });
  expect(hashesOf(await filesIn(folder))).toEqual([sha256(files[3])]);
  expect(hashesOf(await versionsOf(asset))).toEqual([files[3], files[2]].map(sha256));
});

test('a history outlives the database; a restored version is the original, and is pruned last', async () => {
  const folder = await newFolder({ keepVersions: 1 });
  const [first] = await saves(1, { gps: { lat: 40, lon: 10 } });
  const [second, third] = await saves(2);
  const asset = await home.api.add(first, into(folder));
  expect(await home.api.add(second, into(folder))).toMatchObject({ id: asset.id, lat: null });

  await home.device.restart(home.loseDatabase);
  const versionId = asset.currentVersionId;
  expect(
    await (await home.api.post(`/assets/${asset.id}/revert`, { versionId })).json(),
  ).toMatchObject({
    contentHash: sha256(first),
    originalVersionId: versionId,
    currentVersionId: versionId,
    lat: 40,
  });
  await home.api.add(third, into(folder));
  expect(hashesOf(await versionsOf(asset))).toEqual([third, first].map(sha256));
});

test('a RAW that joins its JPEG passes on its album and folder, and each folder keeps its pair', async () => {
  const shot = { ...SHOT, takenAt: '2022-02-03 04:05:06' };
  const [jpeg, raw] = [await makeJpeg(shot), await makeDng(shot)];
  const [folder, other] = [await newFolder(), await newFolder()];
  const lone = await home.api.add(raw, into(folder, 'IMG_1.DNG'));
  const album = await (
    await home.api.post('/albums', { title: 'RAW', assetIds: [lone.id] })
  ).json();

  const pair = await home.api.add(jpeg, { filename: 'IMG_1.JPG' });
  const paired = {
    contentHash: sha256(jpeg),
    parts: [{ role: 'alternate', contentHash: sha256(raw) }],
  };
  expect(await home.api.get(`/albums/${album.id}`)).toMatchObject({ assetIds: [pair.id] });

  await home.api.upload(raw, into(other, 'IMG_1.DNG'));
  await home.api.upload(jpeg, into(other, 'IMG_1.JPG'));
  await expect.poll(() => filesIn(other), PATIENTLY).toMatchObject([paired]);
  expect(await filesIn(folder)).toMatchObject([{ id: pair.id, ...paired }]);

  await home.api.upload(await makeJpeg(shot), into(folder, 'IMG_1.JPG'));
  const parts = [{ role: 'alternate' }, { role: 'earlier' }];
  await expect.poll(() => filesIn(folder), PATIENTLY).toMatchObject([{ id: pair.id, parts }]);

  const resavedRaw = await home.api.add(await makeDng(shot), into(folder, 'IMG_1.DNG'));
  expect(resavedRaw).toMatchObject({ kind: 'raw', folderId: folder.id, parts: [] });
  expect((await home.api.get(`/assets/${pair.id}`)).parts[0]).toMatchObject(paired.parts[0]);
});

test('a deleted folder leaves its files in the library, also one that was on its way', async () => {
  const folder = await newFolder();
  const [first, second, late] = await saves(3);
  await home.api.add(first, into(folder));
  const asset = await home.api.add(second, into(folder));
  const { uploadId } = await home.api.begin(late, into(folder));

  expect(await send('DELETE', `/folders/${folder.id}`)).toBe('204');
  await home.api.patch(uploadId, 0, late);
  expect(await home.api.settled(late)).toMatchObject({ folderId: null, parts: [] });
  expect(await home.api.settled(second)).toMatchObject({ id: asset.id, folderId: null });
  expect(await versionsOf(asset)).toHaveLength(2);
});

test('refusals change nothing', async () => {
  const [folder, other] = [await newFolder({ name: ' Cafe\u0301 R6 ' }), await newFolder()];
  expect(folder).toMatchObject({ name: 'Café R6', keepVersions: 10, assetCount: 0, cover: null });
  const stranger = await home.join('ben');
  const before = await home.api.get('/folders');
  const at = `/folders/${folder.id}`;

  for (const [outcome, ...request] of [
    ['409 FOLDER_NAME_TAKEN', 'POST', '/folders', { name: 'CAFÉ  Ｒ６' }],
    [
      '409 FOLDER_NAME_TAKEN',
      'PATCH',
      `/folders/${other.id}`,
      { name: 'café r6', keepVersions: 2 },
    ],
    ['400 BAD_REQUEST', 'POST', '/folders', { name: ' ' }],
    ...[0, 1.5, 101].map((keepVersions) => ['400 BAD_REQUEST', 'PATCH', at, { keepVersions }]),
    ['404 NOT_FOUND', 'GET', at, undefined, stranger],
    ['404 NOT_FOUND', 'GET', `${at}/assets`, undefined, stranger],
    ['404 NOT_FOUND', 'PATCH', at, { keepVersions: 1 }, stranger],
    ['404 NOT_FOUND', 'DELETE', at, undefined, stranger],
  ]) {
    expect(await send(...request), `${request[0]} ${request[1]}`).toBe(outcome);
  }
  expect(await outcomeOf(stranger.create(await makeJpeg(), into(folder)))).toBe(
    '404 FOLDER_MISSING',
  );
  expect(await home.api.get('/folders')).toEqual(before);
});
