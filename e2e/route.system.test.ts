import { startTestRelay } from '@hearthroll/dev/testing/relay';
import { onTestFinished } from 'vitest';
import { openRouteScreen, openTab, says, takePhoto } from './route-screen';
import { expect, test } from './support';

test('the owner tests routes until one passes, backs up by it, and confirms a restart', async ({
  rig,
  newPhone,
}) => {
  const relay = await startTestRelay();
  onTestFinished(() => relay.stop());
  const phone = await newPhone({ account: await rig.newAccount('owner') });
  const { page } = phone;
  async function tryRoute(name: RegExp, label: string, url: string) {
    await page.getByRole('radio', { name }).click();
    await page.getByLabel(label).fill(url);
    await phone.press('Save and test');
  }

  await phone.signIn();
  await openRouteScreen(phone);
  await says(phone, 'Connected at home');
  await says(phone, 'No developer relay is set on this device.');

  await tryRoute(/Tunnel URL/, 'Tunnel address', 'my tunnel');
  await says(phone, 'not a web address');
  // Only the device's own certificate answers there, and no authority vouches for it.
  await tryRoute(/Tunnel URL/, 'Tunnel address', `127.0.0.1:${rig.device.address.port}`);
  await says(phone, 'Test failed');
  await says(phone, 'This phone got no secure answer there.');

  await relay.restart(async () => {
    await tryRoute(/Custom relay URL/, 'Relay address', ` ${relay.url}/ `);
    await says(phone, 'The device cannot reach the relay.');
  });
  await phone.press('Test this route');
  await says(phone, 'Test passed');

  await phone.setConditions({ awayFromHome: true });
  await says(phone, 'Connected through the relay');
  await phone.press('Back');
  await openTab(phone, 'Library');
  await rig.device.restart();
  await takePhoto(phone);
  await says(phone, 'Confirm the device’s restart');
  expect(phone.link.uploadedBytes()).toBe(0);

  await phone.press('Confirm the restart');
  await phone.press('Unlock');
  await says(phone, 'All backed up');
  expect((await phone.account.media.listAssets()).assets).toHaveLength(1);
});
