import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { assetsOf, editorOf, viewing } from './editing-screen';
import { expect, test } from './support';

test('an edit replaces all copies, its revert is undone, and one out of reach is refused', async ({
  phone,
}) => {
  const { page } = phone;
  const viewer = await viewing(phone, { fileName: 'IMG_1.jpg', content: await makeJpeg() });
  const editor = await editorOf(phone);
  await viewer.button('Edit').click();
  await page.getByRole('radio', { name: 'Square' }).click();
  await editor.save('Save as Copy');

  await viewer.button('Edit').click();
  await page.getByRole('radio', { name: '16:9' }).click();
  await editor.save('Replace all copies');
  expect(await assetsOf(phone)).toMatchObject([{ height: 225 }, { height: 225 }]);
  await viewer.button('More').click();
  await phone.press('Revert to Original');
  await phone.press('Undo');
  await expect.poll(() => assetsOf(phone)).toMatchObject([{ height: 225 }, { height: 225 }]);

  const before = await assetsOf(phone);
  await viewer.button('Edit').click();
  await phone.press('Rotate right');
  await phone.setNetwork('none');
  await editor.chooseSave('Replace this copy');
  await editor.says('Device unreachable');
  await editor.says('225 × 400');
  await phone.press('Cancel');
  await phone.press('Discard');
  await editor.closed();
  expect(await assetsOf(phone)).toEqual(before);
});
