import { createAlbums } from '@hearthroll/client';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { keysIn } from './phone-stores';
import { expect, test } from './support';
import { pictureWidth } from './viewer-screen';

const PATIENTLY = { timeout: 60_000 };

const button = ({ page }, name) => page.getByRole('button', { name });
const tiles = ({ page }) =>
  page.getByTestId('asset-grid').getByRole('button', { name: /Backed up$/ });
const openTab = ({ page }, name) => page.getByRole('tab', { name }).click();
const sees = ({ page }, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
const answer = ({ page }, question, name) =>
  page.getByRole('dialog', { name: question }).getByRole('button', { name, exact: true }).click();
const savedPages = async (phone) =>
  (await keysIn(phone, 'storage')).filter((key) =>
    key.includes(`accounts/${phone.account.id}/pages/album/`),
  );

async function signInWith(phone, files) {
  await phone.roll.add(Object.entries(files).map(([fileName, content]) => ({ fileName, content })));
  await phone.signIn();
  const ready = async () =>
    (await phone.account.media.listAssets()).assets.filter(
      (asset) => asset.pictureState === 'ready',
    );
  await expect.poll(ready, PATIENTLY).toHaveLength(Object.keys(files).length);
  return ready();
}
const photoOn = (day) => makeJpeg({ takenAt: `2024-06-${day} 10:00:00` });

test('an album is made, filled in three ways, browsed offline, renamed and deleted', async ({
  phone,
}) => {
  const { page, press } = phone;
  const [c, b, a] = await signInWith(phone, {
    'a.jpg': await photoOn(11),
    'b.jpg': await photoOn(12),
    'c.jpg': await photoOn(13),
  });
  const albums = createAlbums(phone.account.session);
  const stored = async () => albums.get((await albums.list())[0].id);

  await openTab(phone, 'Albums');
  await sees(phone, 'Create your first album');
  await press('New album');
  await press('Create album');
  await sees(phone, 'Type a title of 1 to 80 characters.');
  await page.getByLabel('Title').fill('Lake <b>');
  await press('Back');
  await answer(phone, 'Discard your changes?', 'Cancel');
  await press('Create album');
  await press('Add photos');
  await button(phone, 'a.jpg').click();
  await press('Add');
  await sees(phone, '1 item added to “Lake <b>”');
  await press('Back');

  await openTab(phone, 'Library');
  await button(phone, 'b.jpg').click();
  await press('More');
  await press('Add to album');
  await press('Lake <b>, 1 item');
  await button(phone, 'More').waitFor();
  await press('Back');
  await press('Select');
  for (const name of ['b.jpg', 'c.jpg']) await button(phone, name).click();
  await press('More');
  await press('Add to album');
  await press('Lake <b>, 2 items');

  await openTab(phone, 'Albums');
  await press('Lake <b>, 3 items');
  await tiles(phone).nth(1).click();
  await press('More');
  await press('Use as album cover');
  await expect.poll(stored, PATIENTLY).toMatchObject({ cover: { id: b.id } });
  await press('More');
  await press('Remove from album');
  await expect.poll(stored, PATIENTLY).toMatchObject({ assetIds: [c.id, a.id] });
  await press('Undo');
  await press('Back');
  await sees(phone, '3 items');

  await expect.poll(() => tiles(phone).count(), PATIENTLY).toBe(3);
  await expect.poll(() => savedPages(phone), PATIENTLY).toHaveLength(1);
  await phone.setNetwork('none');
  await phone.launch();
  await openTab(phone, 'Albums');
  await press('Lake <b>, 3 items');
  await expect.poll(() => tiles(phone).count(), PATIENTLY).toBe(3);
  await expect.poll(() => pictureWidth(tiles(phone).first()), PATIENTLY).toBeGreaterThan(0);
  const unreachable = page.getByTestId('asset-grid').getByText('Device unreachable');
  await unreachable.waitFor();
  await phone.setNetwork('wifi');
  await unreachable.waitFor({ state: 'hidden' });

  await press('Album options');
  await press('Rename album');
  await page.getByLabel('Title').fill('Summer');
  await phone.setNetwork('none');
  await press('Save');
  await page.getByRole('alert').getByText('Device unreachable').waitFor();
  await phone.setNetwork('wifi');
  await expect
    .poll(
      () => phone.requests.findLast(({ path }) => path.includes('/timeline'))?.status,
      PATIENTLY,
    )
    .toBe(200);
  await press('Save');
  await press('Album options');
  await press('Delete album');
  await answer(phone, 'Delete “Summer”?', 'Delete album');
  await sees(phone, 'Create your first album');
  expect((await phone.account.media.listAssets()).assets).toHaveLength(3);
  await expect.poll(() => savedPages(phone), PATIENTLY).toEqual([]);
});

test('two people fill a family album, and one leaves with their photo', async ({ newPhone }) => {
  const [anna, ben] = [await newPhone(), await newPhone()];
  const cake = await photoOn(12);
  const clip = await makeVideo({
    width: 64,
    height: 48,
    codec: ['-c:v', 'libvpx-vp9', '-pix_fmt', 'yuv420p'],
  });
  const [hers] = await Promise.all([
    signInWith(anna, { 'cake.jpg': cake, 'song.mp4': clip, 'private.jpg': await photoOn(14) }),
    signInWith(ben, { 'candles.jpg': await photoOn(13) }),
  ]);
  const sharedIds = hers.filter((asset) => asset.fileName !== 'private.jpg').map(({ id }) => id);
  await createAlbums(anna.account.session).create('Birthday', sharedIds);
  await openTab(ben, 'Albums');

  await openTab(anna, 'Albums');
  await anna.press('Birthday, 2 items');
  await anna.press('Family');
  await anna.page.getByRole('checkbox', { name: ben.account.username, exact: true }).click();
  await anna.press('Save');

  await ben.press(`Birthday, 2 items · From ${anna.account.username}`);
  await ben.press('Add photos');
  await button(ben, 'candles.jpg').click();
  await ben.press('Add');
  await sees(anna, '3 items · Shared');
  await expect.poll(() => tiles(anna).count(), PATIENTLY).toBe(3);

  await button(ben, 'cake.jpg').click();
  await ben.press('More');
  await ben.press('Save to phone');
  await expect.poll(ben.savedFiles, PATIENTLY).toEqual([{ name: 'cake.jpg', bytes: cake }]);
  expect(await button(ben, /^(Delete|Edit|Favourite)$/).count()).toBe(0);
  await ben.press('Back');
  await button(ben, 'song.mp4').click();
  await ben.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await ben.press('Back');

  expect(await savedPages(ben)).toHaveLength(1);
  await ben.press('Album options');
  await ben.press('Leave album');
  await answer(ben, 'Leave “Birthday”?', 'Leave album');
  await sees(ben, 'Create your first album');
  await expect.poll(() => savedPages(ben), PATIENTLY).toEqual([]);
  await expect.poll(() => tiles(anna).count(), PATIENTLY).toBe(2);
});
