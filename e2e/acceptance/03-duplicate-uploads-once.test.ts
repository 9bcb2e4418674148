import { button, doneTiles, makePhotos, stored } from '../backup-screen';
import { expect, test } from './home';

test('a photo that is imported twice, and again later, is uploaded once', async ({ phone }) => {
  const [photo] = await makePhotos(1);
  await phone.roll.add([photo, { ...photo, fileName: 'Copy.jpg' }]);
  await phone.signIn();
  await button(phone, 'All backed up').waitFor();
  await phone.roll.add([{ ...photo, fileName: 'Later copy.jpg' }]);
  await expect.poll(() => phone.hashed).toHaveLength(3);
  await phone.runInBackground();

  await button(phone, 'All backed up').waitFor();
  await expect.poll(() => doneTiles(phone)).toBe(1);
  expect(await stored(phone)).toHaveLength(1);
  expect(phone.link.uploadedBytes()).toBe(photo.content.length);
});
