import { onTestFinished } from 'vitest';
import { expect, type Phone } from './support';

/** Backs a file up into the album Summer, and gives a guest's browser a link to it for 1 day. */
export async function shareForADay(phone: Phone, file) {
  const { page, account } = phone;
  await phone.roll.add([file]);
  await phone.signIn();
  const backedUp = async () => (await account.media.listAssets()).assets[0];
  await expect.poll(backedUp).toMatchObject({ pictureState: 'ready' });
  const asset = await backedUp();
  await account.session.call('POST', '/albums', { title: 'Summer', assetIds: [asset.id] });

  await page.getByRole('tab', { name: 'Albums' }).click();
  await page.getByRole('button', { name: /^Summer/ }).click();
  await phone.press('Share link');
  await page.getByText('Opens only on your home network').waitFor();
  await page.getByRole('radio', { name: '1 day' }).click();
  await phone.press('Create link');
  await phone.press('Copy link');
  const url = (await phone.activity()).copiedText;

  const guest = await page.context().browser().newPage();
  onTestFinished(() => guest.close());
  await guest.goto(url);
  const expired = guest.getByRole('heading', { name: 'This link has expired' });
  return { asset, url, guest, expired };
}
