import { createHash, randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from './support';

const noisyPng = (edge: number) =>
  sharp(randomBytes(edge * edge * 3), { raw: { width: edge, height: edge, channels: 3 } })
    .png()
    .toBuffer();

test('a file added in the dev panel waits while away from home, then is backed up', async ({
  newPhone,
}) => {
  const phone = await newPhone({ width: 1280, height: 720 });
  const { page, account } = phone;
  await phone.signIn();
  await page.goto(phone.url);
  const app = page.frameLocator('iframe');
  await app.getByText('No photos backed up yet').waitFor();
  // In a window this low the frame is scaled down, and must still be hit where it shows.
  await app.getByRole('tab', { name: 'Settings' }).click();

  const buffer = await noisyPng(200);
  await page.getByRole('switch', { name: 'Away from home' }).check();
  await page.getByLabel('Add your own photos and videos').setInputFiles([
    { name: 'Café #1 <b>.png', mimeType: 'image/png', buffer },
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('milk') },
  ]);
  await page.getByText('Not a photo or a video: notes.txt').waitFor();
  await page.getByRole('heading', { name: 'Camera roll: 1 item' }).waitFor();
  await expect.poll(() => phone.requests.at(-1)).toMatchObject({ status: null });
  expect(phone.link.uploadedBytes()).toBe(0);

  await page.getByRole('switch', { name: 'Away from home' }).uncheck();
  await expect
    .poll(async () => (await account.media.listAssets()).assets)
    .toMatchObject([
      {
        fileName: 'Café #1 <b>.png',
        contentHash: createHash('sha256').update(buffer).digest('hex'),
      },
    ]);
  expect(phone.link.uploadedBytes()).toBe(buffer.length);
});
