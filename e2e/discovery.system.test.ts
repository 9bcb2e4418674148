import { expect, test } from './support';

test('a phone finds the device once it is allowed to and at home, and signs in', async ({
  rig,
  phone,
}) => {
  const { page } = phone;
  const { id, address } = rig.device;
  const row = page.getByRole('button', { name: /Living room/ });
  await phone.launch();
  await phone.setConditions({
    announced: [{ id, name: 'Living room', address }],
    localNetworkDenied: true,
  });
  await phone.press('Connect to an existing device');
  await page.getByText('Local Network access is off').waitFor();

  await phone.press('Back');
  await phone.setConditions({ localNetworkDenied: false, awayFromHome: true });
  await phone.press('Connect to an existing device');
  await page.getByText('No device answered').waitFor();
  expect(await row.count()).toBe(0);

  await phone.setConditions({ awayFromHome: false });
  await phone.press('Scan again');
  await row.click();
  await page.getByLabel('Username').fill(phone.account.username);
  await page.getByLabel('Password', { exact: true }).fill(phone.account.password);
  await phone.press('Sign in');
  const codeSaved = page.getByRole('checkbox', { name: 'I have saved my recovery code' });
  await codeSaved.or(page.getByRole('tab', { name: 'Library' })).waitFor();
});
