import { createFamily, createClient } from '@hearthroll/client';
import { formatAddress } from '@hearthroll/contracts';
import { createLogin } from '@hearthroll/dev/firebase/admin';
import { authEmulatorUrl, functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { newComputer, sessionOf } from '../apps/cli/src/__tests__/support';
import { expect, test, type Phone } from './support';

const field = ({ page }: Phone, label: string) => page.getByLabel(label, { exact: true });
const alert = ({ page }: Phone, hasText: string) => page.getByRole('alert').filter({ hasText });
const tab = ({ page }: Phone, name: string) => page.getByRole('tab', { name });
const row = ({ page }: Phone, name: string) => page.getByRole('button', { name });

async function savePassword(phone: Phone, password: string) {
  for (const label of ['New password', 'Type it again']) await field(phone, label).fill(password);
  await phone.press('Save password');
}

async function saveRecoveryCode(phone: Phone, button: string): Promise<string> {
  await phone.press('Copy code');
  const { copiedText } = await phone.activity();
  await phone.page.getByRole('checkbox', { name: 'I have saved my recovery code' }).check();
  await phone.press(button);
  return copiedText;
}

async function enterRecoveryCode(phone: Phone, code: string) {
  await field(phone, 'Recovery code').fill(code);
  await phone.press('Open my library');
}

async function startAfresh(phone: Phone) {
  await phone.wipeAppData();
  await phone.launch();
  await phone.press('Connect to an existing device');
}

async function pair(phone: Phone, code: string) {
  await startAfresh(phone);
  await row(phone, 'Use a pairing code').click();
  await field(phone, 'Pairing code').fill(code.toLowerCase());
  await phone.press('Continue');
}

test('a member joins by pairing code, and after a reset gets their photos back by recovery code', async ({
  phone,
  rig,
}) => {
  const { account, password } = await rig.device.signUp('owner', 'owner');
  await createLogin({ ...account, uid: account.id, password, deviceId: rig.device.id });
  const ports = await newComputer(authEmulatorUrl(), functionsEmulatorUrl());
  const owner = createClient(ports);
  await owner.signIn(await owner.findDevice(formatAddress(rig.device.address)), 'owner', password);
  const family = createFamily(ports, sessionOf(owner));

  await phone.roll.add([{ fileName: 'IMG_0001.jpg', content: await makeJpeg() }]);
  await pair(phone, (await family.add('mei')).code);
  await savePassword(phone, 'otter lantern quilt 7');
  const recoveryCode = await saveRecoveryCode(phone, 'Open my library');
  const mei = async () => (await family.list()).find(({ username }) => username === 'mei');
  await expect.poll(async () => (await mei()).lastBackupAt).toBeTruthy();
  await phone.kill();
  await phone.roll.remove(phone.roll.items().map(({ localId }) => localId));

  await pair(phone, (await family.reset((await mei()).id)).code);
  await enterRecoveryCode(phone, phone.account.recoveryCode);
  await alert(phone, 'does not open your library').waitFor();
  await enterRecoveryCode(phone, recoveryCode);
  await phone.page.getByText('Choose a new password').waitFor();
  await phone.launch();
  await savePassword(phone, 'badger window plum 12');
  await phone.page.getByRole('button', { name: /IMG_0001\.jpg/ }).waitFor();
});

test('a person changes their password and code, signs another phone out, and recovers', async ({
  phone,
  rig,
}) => {
  const { page, account } = phone;
  await phone.signIn();
  await tab(phone, 'Settings').click();

  await row(phone, 'Change password').click();
  await field(phone, 'Current password').fill('not my password');
  await savePassword(phone, 'otter lantern quilt 7');
  await alert(phone, 'That is not your password').waitFor();
  await phone.press('Forgot password?');
  await phone.press('Save password');
  await page.getByText('Password changed').waitFor();

  await row(phone, 'New recovery code').click();
  await field(phone, 'Password').fill('otter lantern quilt 7');
  await phone.press('Make a new code');
  const recoveryCode = await saveRecoveryCode(phone, 'Replace my old code');

  await row(phone, 'Signed-in phones').click();
  await phone.press('Sign out Test phone');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('No other phone or computer is signed in.').waitFor();
  await expect(account.media.listAssets()).rejects.toMatchObject({ code: 'PHONE_KEY_INVALID' });

  await startAfresh(phone);
  await field(phone, 'Device address').fill(formatAddress(rig.device.address));
  await phone.press('Continue');
  await phone.press('Forgot password?');
  await enterRecoveryCode(phone, 'A'.repeat(32));
  await alert(phone, 'mistyped').waitFor();
  await enterRecoveryCode(phone, account.recoveryCode);
  await alert(phone, 'If you have made a newer one').waitFor();
  await enterRecoveryCode(phone, recoveryCode);
  await savePassword(phone, 'badger window plum 12');
  await tab(phone, 'Library').waitFor();
});
