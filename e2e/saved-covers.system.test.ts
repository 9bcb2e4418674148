import { createAlbums } from '@hearthroll/client';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { keysIn } from './phone-stores';
import { expect, test } from './support';
import { pictureWidth } from './viewer-screen';

const button = ({ page }, name) => page.getByRole('button', { name });
const openTab = ({ page }, name) => page.getByRole('tab', { name }).click();

/** Each photo is the only one in an album, and so its cover. */
async function signInWithAlbums(phone, ...titles) {
  for (const title of titles) {
    const content = await makeJpeg({ takenAt: '2024-06-11 10:00:00' });
    await phone.roll.add([{ fileName: `${title}.jpg`, content }]);
  }
  await phone.signIn();
  const ready = async () =>
    (await phone.account.media.listAssets()).assets.filter((each) => each.pictureState === 'ready');
  await expect.poll(ready).toHaveLength(titles.length);
  const [assets, { create }] = [await ready(), createAlbums(phone.account.session)];
  const idOf = (title) => assets.find(({ fileName }) => fileName === `${title}.jpg`).id;
  return Promise.all(titles.map((title) => create(title, [idOf(title)])));
}

async function expectCovers(phone, shown, bare = []) {
  await openTab(phone, 'Albums');
  for (const title of shown) {
    await expect.poll(() => pictureWidth(button(phone, `${title},`))).toBeGreaterThan(0);
  }
  for (const title of bare) {
    await button(phone, `${title},`).waitFor();
    await expect.poll(() => button(phone, `${title},`).locator('img').count()).toBe(0);
  }
}

test('offline, no cover shows a photo that was deleted or withdrawn', async ({ newPhone }) => {
  const [anna, ben] = [await newPhone(), await newPhone()];
  const [[, deleted], [withdrawn]] = await Promise.all([
    signInWithAlbums(anna, 'Lake', 'Party'),
    signInWithAlbums(ben, 'Hike'),
  ]);
  await createAlbums(ben.account.session).setMembers(withdrawn.id, [anna.account.id]);
  const cached = async () => (await keysIn(anna, 'file-cache')).join();
  await expectCovers(anna, ['Lake', 'Party', 'Hike']);
  expect(await cached()).toContain(withdrawn.cover.currentVersionId);

  await openTab(anna, 'Library');
  await button(anna, 'Party.jpg').waitFor();
  await anna.account.media.delete([deleted.cover.id]);
  await ben.account.media.delete([withdrawn.cover.id]);
  await button(anna, 'Party.jpg').waitFor({ state: 'detached' });
  await expect.poll(cached).not.toContain(withdrawn.cover.currentVersionId);

  await anna.setNetwork('none');
  await expectCovers(anna, ['Lake'], ['Party', 'Hike']);
  await anna.launch();
  await expectCovers(anna, ['Lake'], ['Party', 'Hike']);
});
