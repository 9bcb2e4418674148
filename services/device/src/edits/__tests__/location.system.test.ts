import { rm } from 'node:fs/promises';
import { freePort } from '@hearthroll/dev/free-port';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { readZip } from '@hearthroll/dev/testing/zip';
import { expect, test } from 'vitest';
import { outcomeOf, pathOf, sha256, useHome } from '../../__tests__/support';
import { bytesAt, itemUrl, share } from '../../links/__tests__/support';
import { expectNoPlace } from '../../media/__tests__/places';

const home = useHome({ linkPort: await freePort() });
const gps = { lat: 38.7, lon: -9.1 };
const HALF = { x: 0, y: 0, w: 0.5, h: 1 };

const post = async (path, json) => (await home.api.post(path, json)).json();
const hide = (assets, withoutLocation = true) =>
  post('/assets/location', { assetIds: assets.map(({ id }) => id), withoutLocation });
const save = ({ id }, edit, mode = 'replaceThis') => post(`/assets/${id}/edits`, { edit, mode });
const reread = ({ id }) => home.api.get(`/assets/${id}`);
const fileOf = async (asset) => home.api.bytes(pathOf(await reread(asset)));

test('a link gives no location after a crop or a revert, until it is brought back', async () => {
  const bytes = await makeJpeg({ gps });
  const photo = await home.api.add(bytes, { filename: 'a.jpg' });
  const clip = { partOf: sha256(bytes), role: 'motion', filename: 'a.mp4' };
  await home.api.add(await makeVideo({ gps }), clip);
  const link = await share(home.api, [photo]);
  const given = async () => bytesAt(itemUrl(link, await reread(photo)));

  expect(await hide([photo])).toEqual({ failed: [] });
  expect(await reread(photo)).toMatchObject({ lat: null, hasMotion: true, takenAt: photo.takenAt });
  const hidden = await given();
  await expectNoPlace(hidden);
  await expect(bytesAt(itemUrl(link, photo))).rejects.toThrow('404');
  expect(await readZip(await bytesAt(`${link.url}/album.zip`))).toMatchObject([
    { sha256: sha256(hidden) },
  ]);
  expect(await home.api.bytes(pathOf(photo))).toEqual(bytes);

  for (const edit of [{ rotate: 90 }, { crop: HALF }]) {
    expect((await save(photo, edit)).edit).toMatchObject({ ...edit, withoutLocation: true });
    await expectNoPlace(await given());
  }
  await post(`/assets/${photo.id}/revert`);
  expect(await given()).toEqual(hidden);

  await hide([photo], false);
  expect(await reread(photo)).toMatchObject({ ...gps, edit: null });
  expect(await given()).toEqual(bytes);
});

test('a photo without its location shows as before, also if its pictures were lost', async () => {
  for (const isLost of [false, true]) {
    const photo = await home.api.add(await makeJpeg({ gps, orientation: 6 }));
    const preview = await home.api.bytes(pathOf(photo, 'preview'));
    for (const disk of isLost ? [0, 1] : []) {
      await rm(home.pathOn(disk, 'derived'), { recursive: true });
    }
    const hidden = await save(photo, { withoutLocation: true });
    expect(hidden.currentVersionId).not.toBe(photo.currentVersionId);
    expect(hidden).toMatchObject({ width: 300, height: 400, thumbHash: photo.thumbHash });
    expect(await home.api.bytes(pathOf(hidden, 'preview'))).toEqual(preview);
  }
});

test('each copy keeps its own choice, and a crop that races the removal undoes nothing', async () => {
  const photo = await home.api.add(await makeJpeg({ gps }));
  const copy = await save(photo, {}, 'copy');
  await Promise.all([save(photo, { crop: HALF }, 'replaceAll'), hide([copy])]);
  expect((await reread(copy)).edit).toEqual({ rotate: 0, crop: HALF, withoutLocation: true });

  expect((await save(photo, { rotate: 90 }, 'replaceAll')).edit).toEqual({ rotate: 90 });
  expect((await reread(copy)).edit).toEqual({ rotate: 90, withoutLocation: true });
  await expectNoPlace(await fileOf(await save(copy, {}, 'copy')));
});

test("a phone's later edit does not bring a location, even to a photo that had none", async () => {
  const bytes = await makeJpeg();
  const photo = await home.api.add(bytes);
  await hide([photo]);
  const edit = { partOf: sha256(bytes), role: 'edit', filename: 'FullSizeRender.jpg' };
  await home.api.add(await makeJpeg({ gps, width: 200 }), edit);
  expect(await fileOf(photo)).toEqual(bytes);

  const newest = async () => (await home.api.get(`/assets/${photo.id}/versions`)).versions[0];
  await expect.poll(newest).toMatchObject({ width: 200 });
  const shown = await post(`/assets/${photo.id}/revert`, { versionId: (await newest()).id });
  expect(shown.width).toBe(200);
  await expectNoPlace(await fileOf(photo));
  expect(await home.api.bytes(pathOf(photo))).toEqual(bytes);
});

test('a selection goes on past what cannot be done, and a trim keeps the location out', async () => {
  const codec = ['-preset', 'ultrafast', '-g', '25'];
  const video = await home.api.add(await makeVideo({ gps, seconds: 3, codec }));
  const other = await home.api.add(await makeVideo({ gps, extension: 'mkv' }));
  const deleted = await home.api.add(await makeJpeg({ gps }));
  await home.api.post('/assets/delete', { assetIds: [deleted.id] });
  expect((await hide([other, deleted, video])).failed).toEqual([
    { assetId: other.id, code: 'LOCATION_NOT_REMOVABLE' },
    { assetId: deleted.id, code: 'NOT_FOUND' },
  ]);
  const json = { edit: { withoutLocation: true }, mode: 'copy' };
  expect(await outcomeOf(home.api.call('POST', `/assets/${other.id}/edits`, { json }))).toBe(
    '422 LOCATION_NOT_REMOVABLE',
  );
  expect(await reread(other)).toEqual(other);

  await expectNoPlace(await fileOf(video));
  expect(await save(video, { trimStartMs: 1000 })).toMatchObject({ durationMs: 2000 });
  await expectNoPlace(await fileOf(video));
});
