import { createHash, randomBytes } from 'node:crypto';
import { MIB } from '@hearthroll/contracts';
import { makeDng, makeJpeg } from '@hearthroll/dev/testing/media-files';
import { expect, test } from './support';
import { pictureWidth } from './viewer-screen';

const PATIENTLY = { timeout: 60_000 };
const SHOT = { make: 'Canon', model: 'EOS R6', takenAt: '2024-05-04 10:11:12' };
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

test('a camera import outlives the app, and an earlier version is viewed and restored', async ({
  phone,
}) => {
  const { page, press } = phone;
  const sees = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();
  // A version that is saved to the phone is backed up as an asset of its own, outside the folder.
  const stored = async () =>
    (await phone.account.media.listAssets()).assets.filter(({ folderId }) => folderId);
  async function choose(label, files) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(label)]);
    await chooser.setFiles(
      Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' })),
    );
  }
  const straight = Buffer.concat([await makeJpeg(SHOT), randomBytes(3 * MIB)]);
  const retouched = await makeJpeg({ ...SHOT, width: 300 });

  await phone.signIn();
  await page.getByRole('tab', { name: 'Albums' }).click();
  await page.getByRole('button', { name: 'Camera import' }).click();
  await page.getByRole('button', { name: 'New camera folder' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Canon');
  await press('Create folder');

  const cut = phone.cutAfterUploadBytes(2 * MIB);
  await choose('Choose files', { 'IMG_0007.JPG': straight, 'notes.txt': Buffer.from('Lenses') });
  await sees('Left out 1 file that is not a photo or video: notes.txt');
  await cut;
  await phone.launch();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^In progress/ }).click();
  await sees('0 of 1 done');
  await phone.setNetwork('cellular');
  await sees('Waiting for Wi-Fi');
  await phone.setNetwork('wifi');
  await sees('Import finished');
  expect(await stored()).toMatchObject([
    { contentHash: sha256(straight), folderId: expect.any(String) },
  ]);
  expect(phone.requests.findLast(({ method }) => method === 'PATCH').uploadOffset).toBeGreaterThan(
    0,
  );

  await press('Back');
  await page.getByRole('tab', { name: 'Albums' }).click();
  await press('Canon, 1 item');
  await choose('Import files', {
    'IMG_0007.JPG': retouched,
    'IMG_0001.DNG': await makeDng({ ...SHOT, takenAt: '2024-05-01 08:00:00' }),
    'IMG_0002.JPG': Buffer.alloc(0),
  });
  await sees('1 file was not imported');
  await page.getByLabel('2 versions').waitFor();
  await press('Stop');
  await press('Stop import');
  const rawTile = page.getByTestId('asset-grid').getByRole('button', { name: 'IMG_0001.DNG' });
  await expect.poll(() => pictureWidth(rawTile), PATIENTLY).toBeGreaterThan(0);

  await page.getByRole('button', { name: 'IMG_0007.JPG' }).click();
  await press('More');
  await press('Version history');
  await page.getByRole('button', { name: '400×300' }).click();
  await press('More');
  await press('Save to phone');
  await expect
    .poll(async () => (await phone.savedFiles()).map(({ bytes }) => sha256(bytes)), PATIENTLY)
    .toEqual([sha256(straight)]);
  await press('Back');
  expect((await stored())[0].contentHash).toBe(sha256(retouched));
  await page.getByRole('button', { name: /^Restore the version/ }).click();
  await sees('Version restored');
  expect(await stored()).toMatchObject([
    { contentHash: sha256(straight), parts: [{ contentHash: sha256(retouched) }] },
    { kind: 'raw' },
  ]);

  await phone.setNetwork('none');
  await phone.launch();
  await page.getByRole('tab', { name: 'Albums' }).click();
  await press('Canon, 2 items');
  await expect.poll(() => pictureWidth(rawTile), PATIENTLY).toBeGreaterThan(0);
});
