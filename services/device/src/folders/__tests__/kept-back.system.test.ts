import { freePort } from '@hearthroll/dev/free-port';
import { makeDng, makeJpeg, makeLivePair } from '@hearthroll/dev/testing/media-files';
import { expect, test } from 'vitest';
import { sha256, useHome } from '../../__tests__/support';
import { bytesAt, itemUrl, share, shownBy } from '../../links/__tests__/support';

const home = useHome({ linkPort: await freePort() });

const SHOT = { width: 64, height: 48, make: 'Canon', model: 'R6', takenAt: '2024-05-04 10:11:12' };
const gps = { lat: 38.7, lon: -9.1 };

/** Edits and shares the asset. Resolves to a check that the link still gives just that. */
async function shareEdited({ id }, edit) {
  const reply = await home.api.post(`/assets/${id}/edits`, { edit, mode: 'replaceThis' });
  const edited = await reply.json();
  const link = await share(home.api, [edited]);
  const given = await bytesAt(itemUrl(link, edited));
  return async () => {
    expect(await shownBy(link)).toEqual([id]);
    expect(await bytesAt(itemUrl(link, edited))).toEqual(given);
  };
}

test.each([
  ['a removed location', { withoutLocation: true }],
  ['a crop', { crop: { x: 0, y: 0, w: 0.5, h: 1 } }],
])('%s holds when an earlier save is restored and a later one arrives', async (name, edit) => {
  const folder = await (await home.api.post('/folders', { name })).json();
  const save = async () =>
    home.api.add(await makeJpeg({ ...SHOT, gps }), { folderId: folder.id, filename: 'a.jpg' });
  const first = await save();
  await home.api.post('/assets/delete', { assetIds: [first.id] });
  const expectSameLink = await shareEdited(await save(), edit);
  await home.api.post('/assets/restore', { assetIds: [first.id] });

  expect(await save()).toMatchObject({ id: first.id });
  await expectSameLink();
});

test('a RAW whose removal changed no byte does not give way to a JPEG with a location', async () => {
  const raw = await home.api.add(await makeDng(SHOT), { filename: 'b.dng' });
  const expectSameLink = await shareEdited(raw, { withoutLocation: true });
  expect(await home.api.get(`/assets/${raw.id}`)).toMatchObject({ parts: [] });

  await home.api.add(await makeJpeg({ ...SHOT, gps }), { filename: 'b.jpg' });
  await expectSameLink();
});

test('nor does a Live clip, whether the device or the phone pairs it', async () => {
  const { still, clip } = await makeLivePair();
  const lone = await home.api.add(clip, { filename: 'c.mov' });
  const expectSameLink = await shareEdited(lone, { withoutLocation: true });
  expect(await home.api.get(`/assets/${lone.id}`)).toMatchObject({ parts: [] });

  await home.api.add(still, { filename: 'c.heic' });
  await expectSameLink();
  await home.api.upload(clip, { partOf: sha256(still), role: 'motion', filename: 'c.mov' });
  await expectSameLink();
});
