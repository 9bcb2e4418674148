import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { shareForADay } from './link-screen';
import { expect, test } from './support';

test('a link is handed to the share sheet, counts its views, and ends when it is revoked', async ({
  phone,
}) => {
  const { page } = phone;
  const file = { fileName: 'lake.jpg', content: await makeJpeg() };
  const { url, guest, expired } = await shareForADay(phone, file);
  await page.getByRole('dialog').getByRole('button', { name: 'Share', exact: true }).click();
  await expect.poll(phone.activity).toMatchObject({ sharedText: url });
  await page.getByText('1 view', { exact: true }).waitFor();

  async function revoke() {
    await phone.press('Revoke');
    await phone.press('Revoke link');
  }
  await phone.setNetwork('none');
  await revoke();
  await page.getByText('This link may still work').waitFor();
  expect((await guest.reload()).status()).toBe(200);

  await phone.setNetwork('wifi');
  await page.getByText('2 views', { exact: true }).waitFor();
  await revoke();
  await page.getByText('Revoked', { exact: true }).waitFor();
  await guest.reload();
  await expired.waitFor();
});
