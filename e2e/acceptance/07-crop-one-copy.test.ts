import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { difference } from '../../services/device/src/media/__tests__/editing';
import { assetsOf, editorOf, sharedFile, viewing } from '../editing-screen';
import { pictureWidth } from '../viewer-screen';
import { expect, test } from './home';

test('Replace this copy crops one of two copies as shown, and Revert restores the original', async ({
  newPhone,
}) => {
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
});
