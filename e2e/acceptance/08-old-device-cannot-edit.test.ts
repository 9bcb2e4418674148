import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { editorOf, viewing } from '../editing-screen';
import { expect, test } from './home';

test('Edit asks for an update where the device has an old server version', async ({ phone }) => {
  const { page } = phone;
  const viewer = await viewing(phone, { fileName: 'IMG_1.jpg', content: await makeJpeg() });
  const editor = await editorOf(phone);
  const json = {
    ...(await phone.account.media.describe()),
    serverVersion: '0.0.1',
    editingSupported: false,
  };
  await page.route('**/api/v1/device', (route) => route.fulfill({ json }));
  await viewer.button('Edit').click();
  await editor.says('Update your device to edit');
  expect(await editor.handle('Crop area').count()).toBe(0);
  await phone.press('Cancel');
});
