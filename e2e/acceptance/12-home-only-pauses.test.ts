import { openRouteScreen, openTab, says, takePhoto, text } from '../route-screen';
import { expect, test } from './home';

const BANNER = 'Away from home – backup waits';

test('home only, away from home: backup pauses under a banner, and goes on at home', async ({
  phone,
}) => {
  await phone.signIn();
  await openRouteScreen(phone);
  await says(phone, 'Home only');
  await says(phone, 'Only the device’s owner can change the route.');
  expect(await phone.page.getByRole('radio').count()).toBe(0);
  await phone.press('Back');
  await openTab(phone, 'Library');

  await phone.setConditions({ awayFromHome: true });
  await phone.page.getByText(BANNER, { exact: true }).waitFor();
  await takePhoto(phone);
  await says(phone, 'Waiting until you are home');
  expect(await text(phone, BANNER).count()).toBe(1);
  expect(phone.link.uploadedBytes()).toBe(0);

  await phone.setNetwork('cellular');
  await says(phone, 'Waiting for Wi-Fi');
  await expect.poll(() => text(phone, BANNER).count()).toBe(0);
  await phone.setNetwork('wifi');
  await says(phone, BANNER);

  await phone.setConditions({ awayFromHome: false });
  await says(phone, 'All backed up');
  await expect.poll(() => text(phone, BANNER).count()).toBe(0);
  expect((await phone.account.media.listAssets()).assets).toHaveLength(1);
});
