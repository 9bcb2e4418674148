import { formatAddress } from '@hearthroll/client';
import { API_PREFIX, SIGN_IN_TIMEOUT_MS } from '@hearthroll/contracts';
import { mintEmulatorToken } from '@hearthroll/dev/stand-ins/emulator-token-verifier';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { keysIn } from './phone-stores';
import { expect, test, type Phone } from './support';

const field = ({ page }: Phone, label: string) => page.getByLabel(label, { exact: true });
const alert = ({ page }: Phone, hasText: string) => page.getByRole('alert').filter({ hasText });
const tab = ({ page }: Phone, name: string) => page.getByRole('tab', { name });
const welcome = ({ page }: Phone) => page.getByText('Connect to an existing device');

async function choosePassword(phone: Phone, password: string) {
  await field(phone, 'New password').fill(password);
  await field(phone, 'Type it again').fill(password);
  await phone.press('Save password');
}

async function readRecoveryCode(phone: Phone): Promise<string> {
  await phone.press('Copy code');
  const shown = (await phone.page.getByText(/^[0-9A-Z]{4}$/).allTextContents()).join('-');
  expect((await phone.activity()).copiedText).toBe(shown);
  return shown;
}

async function signOut(phone: Phone) {
  await tab(phone, 'Settings').click();
  await phone.press('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await welcome(phone).waitFor();
}

test('a first sign-in ends with an own password and a recovery code that works', async ({
  phone,
  rig,
}) => {
  const login = await rig.inviteMember();
  const password = 'otter lantern quilt é 7';
  await phone.submitSignIn(login);

  await choosePassword(phone, 'password1234');
  await alert(phone, 'too easy to guess').waitFor();
  await choosePassword(phone, login.password);
  await alert(phone, 'not the one that you were given').waitFor();
  await choosePassword(phone, password);
  const secret = await readRecoveryCode(phone);

  await phone.launch();
  expect(await readRecoveryCode(phone)).toBe(secret);
  await phone.page.getByRole('checkbox', { name: 'I have saved my recovery code' }).check();
  await phone.press('Open my library');
  await phone.page.getByText('No photos backed up yet').first().waitFor();

  const token = mintEmulatorToken({ uid: login.uid, deviceId: rig.device.id });
  const recovery = await rig.device.call('/sign-in/phone', {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ proof: 'recovery', secret, phoneName: 'New phone' }),
  });
  expect(await recovery.json()).toMatchObject({ account: { recoveryCodeSaved: true } });

  await signOut(phone);
  await phone.submitSignIn(login);
  await alert(phone, 'Wrong username or password').waitFor();
  await field(phone, 'Password').fill(password);
  await phone.press('Sign in');
  await tab(phone, 'Library').waitFor();
});

test('a bad address is explained, and a pasted one is understood', async ({ phone, rig }) => {
  await phone.launch();
  await welcome(phone).click();
  await field(phone, 'Device address').fill('the living room');
  await phone.press('Continue');
  await alert(phone, 'That is not an address').waitFor();
  expect(phone.requests).toEqual([]);

  phone.link.setFault('dropped');
  await field(phone, 'Device address').fill(` https://${formatAddress(rig.device.address)}/ `);
  await phone.press('Continue');
  await alert(phone, 'Device unreachable').waitFor();

  phone.link.setFault(null);
  await field(phone, 'Device address').press('Enter');
  await phone.page.getByText('Living room').waitFor();
});

test('the screens take the phone’s language, and follow it into dark mode', async ({
  newPhone,
}) => {
  const phone = await newPhone({ locale: 'zh-TW' });
  const { page } = phone;
  const colours = () =>
    page.locator('body *').evaluateAll((elements) =>
      elements.map((element) => {
        const { color, backgroundColor, fill, stopColor } = getComputedStyle(element);
        return [color, backgroundColor, fill, stopColor].join();
      }),
    );
  const launch = async () => {
    await phone.launch();
    await page.getByRole('button', { name: '連線到現有裝置' }).waitFor();
    return colours();
  };

  const light = await launch();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(colours).not.toEqual(light);
  expect(await colours()).toEqual(await launch());
});

test('a wrong password never reaches the device, and a slow sign-in ends at 15 s', async ({
  phone,
}) => {
  const { page, account } = phone;
  await page.clock.install();
  await phone.submitSignIn({ username: account.username, password: 'not my password' });
  await alert(phone, 'Wrong username or password').waitFor();
  expect(phone.requests.map(({ path }) => path)).toEqual([`${API_PREFIX}/hello`]);

  await field(phone, 'Password').fill(account.password);
  await page.route(/accounts:signInWithPassword/, () => {});
  await page.clock.pauseAt(Date.now() + 60_000);
  await phone.press('Sign in');
  const progress = page.getByText('Checking your password…');
  await progress.waitFor();
  await page.clock.runFor(SIGN_IN_TIMEOUT_MS - 1);
  expect(await progress.isVisible()).toBe(true);
  await page.clock.runFor(1);
  await alert(phone, 'Signing in took too long').waitFor();

  await page.clock.resume();
  await page.unrouteAll();
  await phone.press('Sign in');
  await page.getByText('Save your recovery code').or(tab(phone, 'Library')).waitFor();
});

test('a phone stays signed in over a restart, and keeps nothing after signing out', async ({
  phone,
}) => {
  await phone.roll.add([{ fileName: 'IMG_0001.jpg', content: await makeJpeg() }]);
  await phone.signIn();
  await expect.poll(async () => (await phone.account.media.listAssets()).assets).toHaveLength(1);
  // With the phone's own copy gone, the tile has to come from the device.
  await phone.roll.remove(phone.roll.items().map(({ localId }) => localId));
  await expect.poll(() => keysIn(phone, 'file-cache')).not.toEqual([]);

  await phone.setNetwork('none');
  await phone.launch();
  await tab(phone, 'Settings').click();
  await phone.page.getByText('Offline', { exact: true }).waitFor();
  await phone.setNetwork('wifi');
  await phone.page.getByText('Connected', { exact: true }).waitFor();
  expect(await keysIn(phone, 'storage')).not.toEqual([]);

  await signOut(phone);
  for (const store of ['storage', 'keychain', 'file-cache'] as const) {
    await expect.poll(() => keysIn(phone, store)).toEqual([]);
  }
  await expect
    .poll(() => phone.requests.find(({ path }) => path.endsWith('/phones/current')))
    .toMatchObject({ method: 'DELETE', status: 204 });

  await phone.launch();
  await welcome(phone).waitFor();
});
