import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { WIFI_NETWORKS } from '@hearthroll/dev/stand-ins/board';
import { startNewTestDevice } from '@hearthroll/dev/testing/new-device';
import { remove } from 'es-toolkit';
import { testOnDevice } from '../support';
import { setPhoneLanguages } from './in-page';
import { LONG } from './samples';
import { TOUR_PHONE, tourOf } from './tour';

const test = testOnDevice({ name: LONG.device });
const PASSWORD = 'violet-anchor-meadow-7';
const [wifi, newWifi] = WIFI_NETWORKS;
const SET_UP = { en: 'Set up a new device', 'zh-CN': '设置新设备', 'zh-TW': '設定新裝置' };

test('setting up a new device', async ({ newPhone, onTestFinished }) => {
  const phone = await newPhone(TOUR_PHONE);
  const { page, stop, press, choose, tick, openTab, fill } = await tourOf(phone);
  const box = await startNewTestDevice({ functionsUrl: functionsEmulatorUrl() });
  onTestFinished(box.stop);
  await writeFile(join(box.diskDir('first'), 'taxes.txt'), '');

  await stop('Welcome', 'new', 'Set up a new device');
  await phone.setConditions({ bluetooth: 'denied' });
  await press('Set up a new device');
  await stop('Setup', 'no Bluetooth', 'Bluetooth is not allowed');
  phone.placeNearby(box);
  await phone.setConditions({ bluetooth: 'on' });
  await press('Scan again');
  await stop('Setup', 'found', 'Tap to connect');
  await choose(box.label.name);
  await press('Continue');
  await stop('Setup', 'code', 'A setup code has');
  await fill({ 'Setup code': box.label.code });
  await press('Continue');
  await stop('Setup', 'network', 'Connect it to Wi-Fi');
  await fill({ 'Wi-Fi name': wifi.ssid, 'Wi-Fi password': wifi.password });
  await press('Continue');
  await fill({
    'Device name': LONG.device,
    Username: LONG.username,
    Password: PASSWORD,
    'Type it again': PASSWORD,
  });
  await stop('Setup', 'owner', 'Make it yours');
  await press('Set up the device');
  await stop('Setup', 'erase', 'A disk is not empty');
  await tick('checkbox', 'Erase');
  await page.route('**/claimDevice', (route) => route.abort(), { times: 1 });
  await press('Erase and continue');
  await stop('Setup', 'failed', 'Check your internet connection');
  await press('Try again');
  await stop('Setup', 'ready', 'is ready');
  await press('Continue');
  await stop('RecoveryCode', 'new', 'Save your recovery code');
  await tick('checkbox', 'I have saved');
  await press('Continue');
  await stop('ConnectionRoute', 'first run', 'Home only');
  await press('Open my library');

  await openTab('Settings');
  await choose('Change Wi-Fi');
  await choose(box.label.name);
  await fill({ 'Setup code': box.label.code });
  await press('Continue');
  await fill({ 'Wi-Fi name': newWifi.ssid, 'Wi-Fi password': wifi.password });
  await press('Join this network');
  await stop('ChangeWifi', 'refused', 'refused that password');
  await fill({ 'Wi-Fi password': newWifi.password });
  await press('Join this network');
  await stop('ChangeWifi', 'joined', 'has joined');
  await press('Done');
  await press('Delete my data');
  await stop('DeleteData', 'last owner', 'Your library is erased');
  await phone.kill();
});

test('connecting to a device', async ({ rig, newPhone }) => {
  const phone = await newPhone(TOUR_PHONE);
  const { page, inspect, stop, button, press, choose, fill, leave } = await tourOf(phone);
  const { id, address } = rig.device;

  await phone.setConditions({
    announced: [{ id, name: LONG.device, address }],
    localNetworkDenied: true,
  });
  await press('Connect to an existing device');
  await stop('Connect', 'denied', 'Local Network access is off');
  await leave('Connect');
  await phone.setConditions({ localNetworkDenied: false });
  await press('Connect to an existing device');
  await stop('Connect', 'found', LONG.device);
  await choose(LONG.device);
  await fill({ Username: LONG.username, Password: 'not the password' });
  await press('Sign in');
  await stop('Connect', 'refused', 'Wrong username or password');
  await press('Forgot password?');
  await stop('ForgotPassword', 'new', 'Enter your recovery code');

  // The app cannot start without the phone's languages.
  async function crash() {
    await page.evaluate(setPhoneLanguages, null);
    await page.getByTestId('screen-Welcome').waitFor({ state: 'detached' });
  }
  async function startAgainIn(language: string) {
    await page.evaluate(setPhoneLanguages, [language]);
    await page.getByRole('button').click();
    await button(SET_UP[language]).waitFor();
  }
  await crash();
  await page.getByText('Hearthroll ran into a problem').waitFor();
  await inspect('Crash', (language) => startAgainIn(language).then(crash));
  await startAgainIn('en');
  remove(phone.problems, (problem) => problem.includes('navigator.languages'));
});

test('a member is added, joins, is reset and is removed', async ({ rig, newPhone }) => {
  const account = await rig.newAccount('owner');
  const [phone, theirs] = [
    await newPhone({ ...TOUR_PHONE, account }),
    await newPhone({ ...TOUR_PHONE, account }),
  ];
  const { page, stop, stopAtDialog, stopWhileLoading, press, choose, openTab, fill, leave } =
    await tourOf(phone);
  const member = await tourOf(theirs);
  async function handOverCode() {
    const code = await page.getByText(/^(\w{4}-){3}\w{4}$/).textContent();
    await leave('MemberCode');
    await member.press('Connect to an existing device');
    await member.choose('Use a pairing code');
    await member.fill({ 'Pairing code': code });
  }

  await phone.signIn();
  await openTab('Settings');
  await stopWhileLoading('Family', '/members', () => choose('Family accounts'));
  await press('Add a member');
  await press('Add and get code');
  await stop('AddMember', 'invalid', 'Use up to 32');
  await fill({ 'Their username': LONG.username });
  await press('Add and get code');
  await stop('MemberCode', 'new', 'Give this code');
  await handOverCode();
  await member.stop('PairingCode', 'typed', 'Join your family');
  await member.press('Continue');
  await member.stop('ChoosePassword', 'new', 'Choose your own password');
  await member.fill({ 'New password': PASSWORD, 'Type it again': PASSWORD });
  await member.press('Save password');
  await member.tick('checkbox', 'I have saved');
  await member.press('Open my library');
  await member.openTab('Settings');
  await member.stop('Settings', 'member', 'Healthy');
  await theirs.wipeAppData();

  await leave('Family');
  await choose('Family accounts');
  await choose(/^wilhelmina(?!.*not joined)/s);
  await stop('Member', 'joined', 'Reset password');
  await press('Reset password');
  await stopAtDialog('Member', 'Reset', 'Reset');
  await theirs.launch();
  await handOverCode();
  await member.press('Continue');
  await member.stop('OpenLibrary', 'new', 'You are signed in again');
  await theirs.kill();

  await press('Remove member');
  await stopAtDialog('Member', 'Remove', 'Remove');
  await stop('Member', 'removed', 'Undo removal');
  await leave('Member');
  await stop('Family', 'full', 'Kept until');
  await leave('Family');
  await press('Delete my data');
  await stop('DeleteData', 'new', 'Your library is erased');
  await fill({ 'Your password': PASSWORD });
  await press('Delete my data');
  await stopAtDialog('DeleteData', 'Delete everything');
});
