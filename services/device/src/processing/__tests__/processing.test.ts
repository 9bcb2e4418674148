import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { assetSchema } from '@hearthroll/contracts';
import { queryOnce } from '@hearthroll/dev/database';
import {
  makeDng,
  makeJpeg,
  makeLivePair,
  makeMotionJpeg,
} from '@hearthroll/dev/testing/media-files';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { outcomeOf, pathOf, PATIENTLY, sha256, useHome } from '../../__tests__/support';

const home = useHome();

const sizeOf = async (path) => {
  const { width, height } = await sharp(await home.api.bytes(path)).metadata();
  return [width, height];
};

async function tilesOf(...files) {
  for (const file of files) await home.api.settled(file);
  const hashes = files.map(sha256);
  return (await home.api.list()).filter((asset) => hashes.includes(asset.contentHash));
}

test('a photo gets its details and pictures, whatever its name claims', async () => {
  const shot = { takenAt: '2023-12-09 20:45:00', offset: '-08:00', make: 'Canon', model: 'EOS R6' };
  const bytes = await makeJpeg({
    ...shot,
    width: 2400,
    height: 1600,
    orientation: 6,
    gps: { lat: 47.5, lon: -122.25 },
  });
  const asset = assetSchema.strict().parse(await home.api.add(bytes, { filename: 'wrong.mov' }));
  expect(asset).toMatchObject({
    kind: 'photo',
    mimeType: 'image/jpeg',
    takenAt: '2023-12-09T20:45:00-08:00',
    width: 1600,
    height: 2400,
    exif: { make: 'Canon', model: 'EOS R6' },
    lat: 47.5,
    lon: -122.25,
    pictureState: 'ready',
    thumbHash: expect.any(String),
  });
  expect(await sizeOf(pathOf(asset, 'thumbnail'))).toEqual([250, 375]);
  expect(await sizeOf(pathOf(asset, 'preview'))).toEqual([1440, 2160]);
  expect(await sizeOf(pathOf(asset, 'full'))).toEqual([1600, 2400]);
});

test('pictures that both disks have lost are made again when asked for', async () => {
  const asset = await home.api.add(await makeJpeg());
  await Promise.all([0, 1].map((disk) => rm(home.pathOn(disk, 'derived'), { recursive: true })));
  expect(await sizeOf(pathOf(asset, 'preview'))).toEqual([400, 300]);
});

test('a file that cannot be decoded is kept, with the reason', async () => {
  const bytes = randomBytes(5000).fill(7, 0, 16);
  const asset = await home.api.add(bytes, { filename: 'broken.jpg' });
  expect(asset).toMatchObject({
    pictureState: 'failed',
    pictureProblem: 'UNKNOWN_FORMAT',
    width: null,
  });
  expect(await outcomeOf(home.api.call('GET', pathOf(asset, 'thumbnail')))).toBe('404 NO_PICTURE');
  expect(await home.api.bytes(pathOf(asset))).toEqual(bytes);
});

test.each([
  ['the still first', ({ still, clip }) => home.api.add(still).then(() => home.api.add(clip))],
  ['the clip first', ({ still, clip }) => home.api.add(clip).then(() => home.api.add(still))],
  [
    'both at once',
    ({ still, clip }) => Promise.all([home.api.upload(still), home.api.upload(clip)]),
  ],
])('a Live Photo is one tile when sent %s', async (_, send) => {
  const { still, clip } = await makeLivePair();
  await send({ still, clip });
  const tiles = await tilesOf(still, clip);
  expect(tiles).toMatchObject([{ kind: 'photo', hasMotion: true, parts: [{ role: 'motion' }] }]);
  const [{ id, parts }] = tiles;
  expect(sha256(await home.api.bytes(pathOf(tiles[0])))).toBe(sha256(still));
  expect(sha256(await home.api.bytes(`/assets/${id}/parts/${parts[0].id}/file`))).toBe(
    sha256(clip),
  );
  expect(await home.api.begin(clip)).toMatchObject({ assetId: id });
});

test('a motion photo is kept whole, and its clip can be played', async () => {
  const { file, clip } = await makeMotionJpeg();
  const asset = await home.api.add(file);
  expect(asset).toMatchObject({ hasMotion: true, parts: [] });
  expect(sha256(await home.api.bytes(pathOf(asset)))).toBe(sha256(file));
  expect(sha256(await home.api.bytes(`/assets/${asset.id}/motion`))).toBe(sha256(clip));
});

test('a RAW joins the JPEG of the same shot, and not one that only shares its name', async () => {
  const shot = { takenAt: '2022-05-01 10:00:00', make: 'Nikon', model: 'Z 6' };
  const [raw, jpeg, namesake] = await Promise.all([
    makeDng(shot),
    makeJpeg(shot),
    makeJpeg({ ...shot, takenAt: '2019-01-01 10:00:00' }),
  ]);
  const { id } = await home.api.add(raw, { filename: 'DSC_0007.DNG' });
  await home.api.post('/assets/favourite', { assetIds: [id], favourite: true });
  await home.api.add(namesake, { filename: 'DSC_0007.JPG' });
  await home.api.add(jpeg, { filename: 'DSC_0007.JPG' });
  expect(await tilesOf(raw, jpeg, namesake)).toMatchObject([
    {
      contentHash: sha256(jpeg),
      favourite: true,
      parts: [{ role: 'alternate', fileName: 'DSC_0007.DNG' }],
    },
    { contentHash: sha256(namesake), parts: [] },
  ]);
});

test("a phone's edit shows, over an original that stays", async () => {
  const [original, edit] = await Promise.all([
    makeJpeg({ takenAt: '2021-06-01 09:00:00' }),
    makeJpeg({ width: 300 }),
  ]);
  await home.api.upload(original);
  await home.api.upload(edit, { partOf: sha256(original), role: 'edit' });
  const [asset, ...others] = await tilesOf(original, edit);
  expect(others).toEqual([]);
  expect(asset).toMatchObject({ takenAt: '2021-06-01T09:00:00+00:00', width: 300 });
  expect(await sizeOf(pathOf(asset, 'preview'))).toEqual([300, 300]);
  expect(sha256(await home.api.bytes(pathOf(asset, 'file', asset.originalVersionId)))).toBe(
    sha256(original),
  );
});

test("after a restart, an account's work waits until one of its phones calls", async () => {
  const query = (statement) => queryOnce(home.device.databaseUrl, statement);
  const files = await Promise.all(Array.from({ length: 8 }, () => makeJpeg()));
  const assets = await Promise.all(files.map((file) => home.api.add(file)));
  const versionIds = assets.map((asset) => `'${asset.currentVersionId}'`).join();
  await home.device.restart(() =>
    query(`
      with undone as (update asset_versions set picture_state = 'pending' where id in (${versionIds}) returning *)
      select graphile_worker.add_job('analyse', json_build_object('accountId', account_id, 'versionId', id)) from undone`),
  );
  await vi.waitFor(
    async () => expect(await query('select from graphile_worker.jobs')).toEqual([]),
    PATIENTLY,
  );
  expect(await query("select from asset_versions where picture_state = 'pending'")).toHaveLength(8);

  expect((await home.api.get('/tasks')).tasks[0]).toMatchObject({
    kind: 'thumbnail',
    state: 'running',
  });
  expect((await tilesOf(...files)).map((asset) => asset.pictureState)).toEqual(
    files.map(() => 'ready'),
  );
  await expect.poll(async () => (await home.api.get('/tasks')).tasks).toEqual([]);
  expect(home.log).toEqual([]);
});
