import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { difference } from '../services/device/src/media/__tests__/editing';
import { assetsOf, editorOf, sharedFile, viewing } from './editing-screen';
import { expect, test } from './support';
import { pictureWidth } from './viewer-screen';

test('one of two copies is cropped as the editor shows it, and reverted', async ({ newPhone }) => {
  const phone = await newPhone({ hasTouch: true });
  const { page, account } = phone;
  const content = await makeJpeg({
    width: 600,
    height: 800,
    orientation: 7,
    colour: [30, 90, 160],
  });
  const viewer = await viewing(phone, { fileName: 'IMG_1.jpg', content });
  const editor = await editorOf(phone);
  const [photo] = await assetsOf(phone);

  await viewer.button('Edit').click();
  await page.getByRole('radio', { name: 'Square' }).click();
  await editor.says('600 × 600');
  await editor.drag('Bottom right corner', -40, -20);
  await editor.save('Save as Copy');
  const copy = (await assetsOf(phone)).find(({ id }) => id !== photo.id);
  expect(copy).toMatchObject({ contentHash: photo.contentHash, width: copy.height });
  expect(copy.width).toBeLessThan(560);

  await viewer.button('Edit').click();
  await phone.press('Rotate right');
  await editor.says('600 × 800');
  const whole = await editor.handle('Crop area').boundingBox();
  await editor.drag('Top left corner', whole.width / 4, whole.height / 4);
  await editor.drag('Right edge', -whole.width / 10);
  await editor.drag('Crop area', 0, -whole.height / 8);
  const shown = await editor.handle('Crop area').screenshot();
  await editor.save('Replace this copy');

  const cropped = await account.media.getAsset(photo.id);
  const about = (fraction) => expect.closeTo(fraction, 1.7);
  expect(cropped.edit).toEqual({
    rotate: 90,
    crop: { x: about(0.25), y: about(0.125), w: about(0.65), h: about(0.75) },
  });
  await expect.poll(() => pictureWidth(viewer.figure)).toBe(cropped.width);
  // The frame and its grid lie over the picture on the screen.
  expect(await difference(shown, (await sharedFile(phone)).bytes)).toBeLessThan(5);
  expect(await account.media.getAsset(copy.id)).toEqual(copy);

  await viewer.button('Edit').click();
  await editor.says(`${cropped.width} × ${cropped.height}`);
  await phone.press('Revert to Original');
  await editor.closed();
  await expect.poll(() => pictureWidth(viewer.figure)).toBe(800);
  expect(await assetsOf(phone)).toEqual(expect.arrayContaining([photo, copy]));

  await viewer.button('Edit').click();
  await page.getByRole('radio', { name: '16:9' }).click();
  await editor.save('Replace all copies');
  expect(await assetsOf(phone)).toMatchObject([{ height: 450 }, { height: 450 }]);
  await viewer.button('More').click();
  await phone.press('Revert to Original');
  await phone.press('Undo');
  await expect.poll(() => assetsOf(phone)).toMatchObject([{ height: 450 }, { height: 450 }]);
});

test('an old device asks for its update, and one out of reach refuses the edit', async ({
  phone,
}) => {
  const { page } = phone;
  const viewer = await viewing(phone, { fileName: 'IMG_1.jpg', content: await makeJpeg() });
  const editor = await editorOf(phone);
  const before = await assetsOf(phone);

  const json = {
    ...(await phone.account.media.describe()),
    serverVersion: '0.0.1',
    editingSupported: false,
  };
  await page.route('**/api/v1/device', (route) => route.fulfill({ json }));
  await viewer.button('Edit').click();
  await editor.says('Update your device to edit');
  await phone.press('Cancel');
  await page.unroute('**/api/v1/device');

  await viewer.button('Edit').click();
  await phone.press('Rotate right');
  await phone.setNetwork('none');
  await editor.chooseSave('Replace this copy');
  await editor.says('Device unreachable');
  await editor.says('300 × 400');
  await phone.press('Cancel');
  await phone.press('Discard');
  await editor.closed();
  expect(await assetsOf(phone)).toEqual(before);
});
