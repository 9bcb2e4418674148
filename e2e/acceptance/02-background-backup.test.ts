import { button, doneTiles, fileOf, makePhotos, stored } from '../backup-screen';
import { expect, test } from './home';

test('a background run backs up three new photos, byte for byte', async ({ phone }) => {
  await phone.signIn();
  await button(phone, 'Nothing here to back up').waitFor();
  const photos = await makePhotos(3);
  await phone.roll.add(photos, { notify: false });
  expect(await stored(phone)).toEqual([]);

  await phone.runInBackground();
  expect(await stored(phone)).toMatchObject(photos.map(fileOf));
  await button(phone, 'All backed up').waitFor();
  await expect.poll(() => doneTiles(phone)).toBe(3);
  await expect.poll(() => phone.activity()).toMatchObject({ progress: null, reminder: null });
});
