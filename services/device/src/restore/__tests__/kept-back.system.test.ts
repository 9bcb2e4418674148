import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { freePort } from '@hearthroll/dev/free-port';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { expect, test } from 'vitest';
import { bytesAt, itemUrl, share, shownBy } from '../../links/__tests__/support';
import { expectNoPlace } from '../../media/__tests__/places';
import { useUnluckyHome } from './support';

const home = useUnluckyHome({ linkPort: await freePort() });

const add = async () => home.api.add(await makeJpeg({ gps: { lat: 38.7, lon: -9.1 } }));
const reread = ({ id }) => home.api.get(`/assets/${id}`);

async function removeLocation({ id }) {
  const json = { edit: { withoutLocation: true }, mode: 'replaceThis' };
  return (await home.api.post(`/assets/${id}/edits`, json)).json();
}

test("a photo leaves its links if a rebuild has lost its version's row", async () => {
  const [photo, other] = [await removeLocation(await add()), await add()];
  const link = await share(home.api, [photo, other]);
  await home.snapshot();

  const isKept = ({ put }) => put?.id !== photo.currentVersionId;
  await home.device.restart(async () => {
    await home.loseDatabase();
    for (const disk of [0, 1]) {
      await home.rewriteCatalog(disk, (line) => ({
        ...line,
        entries: line.entries?.filter(isKept),
      }));
    }
  });
  await home.idle();
  expect(await reread(photo)).toMatchObject({ currentVersionId: photo.originalVersionId });
  expect(await shownBy(link)).toEqual([other.id]);
});

test('a location stays removed through a merge with a disk that changed the photo later', async () => {
  const photo = await add();
  const link = await share(home.api, [photo]);
  const plugIn = [];
  await home.idle();
  await home.device.restart(async () => {
    plugIn[1] = await home.shelve(1);
    await home.pull(1);
  });
  await removeLocation(photo);

  await home.device.restart(async () => {
    plugIn[0] = await home.shelve(0);
    await Promise.all([home.pull(0), plugIn[1](), home.loseDatabase()]);
    await rm(join(home.device.stateDir, 'sole-complete-disk'), { force: true });
  });
  await home.api.post('/assets/favourite', { assetIds: [photo.id], favourite: true });

  await home.device.restart(plugIn[0]);
  await home.idle();
  const merged = await reread(photo);
  expect(merged).toMatchObject({ favourite: true, lat: null });
  await expectNoPlace(await bytesAt(itemUrl(link, merged)));
});
