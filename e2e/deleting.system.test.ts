import { expect, test, type Phone } from './support';
import { backUp, onDevice, open, photo } from './viewer-photos';
import { tileOf } from './viewer-screen';

const namesOnDevice = async (phone: Phone) => (await onDevice(phone)).map((a) => a.fileName);

test('deletes with Undo, restores, and what is deleted for good is never backed up again', async ({
  newPhone,
}) => {
  const phone = await backUp(newPhone, [photo(3), photo(2), photo(1)]);
  const { page } = phone;
  const { title, button, close } = await open(phone, 'IMG_3.jpg');

  await button('Delete').click();
  await title.getByText('10:02').waitFor();
  await phone.press('Undo');
  await title.getByText('10:03').waitFor();
  expect(await onDevice(phone)).toHaveLength(3);

  for (const next of ['10:02', '10:01']) {
    await button('Delete').click();
    await title.getByText(next).waitFor();
  }
  await close();
  expect(await tileOf(phone, 'IMG_3.jpg').count()).toBe(0);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  const deleted = (name: string) =>
    page.getByRole('checkbox', { name: new RegExp(`^${name}.*30 days left`) });
  await deleted('IMG_2').click();
  await phone.press('Restore');
  await deleted('IMG_2').waitFor({ state: 'hidden' });
  await deleted('IMG_3').click();
  await phone.press('Delete now');
  await phone.press('Cancel');
  expect((await phone.account.media.listDeleted()).assets).toHaveLength(1);
  await phone.press('Delete now');
  await phone.press('Delete for good');
  await page.getByText('Nothing recently deleted').waitFor();

  await phone.wipeAppData();
  await phone.roll.add([await photo(4)]);
  await phone.signIn();
  await phone.runInBackground();
  await expect.poll(() => namesOnDevice(phone)).toEqual(['IMG_4.jpg', 'IMG_2.jpg', 'IMG_1.jpg']);
  await tileOf(phone, 'IMG_2.jpg').waitFor();
  await tileOf(phone, 'IMG_3.jpg').waitFor({ state: 'detached' });
  expect(phone.roll.items()).toHaveLength(4);
});
