import { readdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { formatAddress } from '@hearthroll/client';
import { WIFI_NETWORKS } from '@hearthroll/dev/stand-ins/board';
import { vi } from 'vitest';
import { OWNER, unboxBeside } from './setup-screen';
import { expect, test } from './support';

const [wifi, newWifi] = WIFI_NETWORKS;

test('each thing that goes wrong says what to do, setup goes on from there, and Wi-Fi is changed later', async ({
  phone,
}) => {
  const { box, field, see, seeStep, choose, submit, openLibrary } = await unboxBeside(phone);
  const [first, second] = [box.diskDir('first'), box.diskDir('second')];
  await writeFile(join(first, 'taxes.txt'), '');
  await writeFile(join(second, 'disk.json'), '{}');
  await rename(second, `${second}-unplugged`);

  await phone.launch();
  await phone.press('Set up a new device');
  await see('No device found');
  phone.placeNearby(box);
  await phone.press('Scan again');
  await choose(box.label.name);
  await submit({ 'Setup code': '0000-0000-0000-0000' });
  await see('Check it against the label');
  await submit({ 'Setup code': box.label.code });
  await submit({ 'Wi-Fi name': wifi.ssid, 'Wi-Fi password': 'not-this-one' });
  await submit(
    { ...OWNER, Password: 'password1234', 'Type it again': 'password1234' },
    'Set up the device',
  );
  await see('too easy to guess');
  await phone.press('Back');
  expect(await field('Wi-Fi name').inputValue()).toBe(wifi.ssid);
  await phone.press('Continue');
  await submit(OWNER, 'Set up the device');
  await see('refused that password');

  phone.link.setFault('dropped');
  await submit({ 'Wi-Fi password': wifi.password });
  await phone.press('Set up the device');
  await see('Join the same Wi-Fi');
  phone.link.setFault(null);
  await phone.press('Try again');
  await see('needs two disks');
  await seeStep('Checking disks: failed');

  await rename(`${second}-unplugged`, second);
  vi.spyOn(box.board.disks, 'list').mockImplementationOnce(async () => {
    box.dropLinks();
    return [];
  });
  await phone.press('Try again');
  await see('move closer');
  await phone.press('Try again');

  await phone.page.getByRole('checkbox', { name: 'Erase Portable SSD, 2 TB' }).click();
  await see('only copy of their photos');
  expect(await phone.page.getByRole('button', { name: 'Erase and continue' }).isDisabled()).toBe(
    true,
  );
  await phone.page.getByRole('checkbox', { name: 'Erase Desktop Drive, 4 TB' }).click();
  expect(await readdir(first)).toEqual(['taxes.txt']);

  await phone.page.route('**/claimDevice', (route) => route.abort(), { times: 1 });
  await phone.press('Erase and continue');
  await see('Check your internet connection');
  await phone.press('Try again');
  await see('Attic is ready');
  expect(await readdir(first)).not.toContain('taxes.txt');

  await openLibrary();
  await phone.setNetwork('none');
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await choose('Change Wi-Fi');
  await choose(box.label.name);
  await submit({ 'Setup code': box.label.code });
  await submit(
    { 'Wi-Fi name': newWifi.ssid, 'Wi-Fi password': newWifi.password },
    'Join this network',
  );
  await see('Attic has joined New Router');
  expect(await box.joinedWifi()).toBe(newWifi.ssid);
});

test('without Bluetooth, a device on a cable is set up by its address', async ({ phone }) => {
  const { box, see, choose, submit } = await unboxBeside(phone);
  await phone.setConditions({ bluetooth: 'off' });
  await phone.launch();
  await phone.press('Set up a new device');
  await see('Turn on Bluetooth');
  await phone.setConditions({ bluetooth: 'denied' });
  await phone.press('Scan again');
  await see('Allow it in your phone’s settings');

  await choose('Enter its address instead');
  await submit({ 'Device address': formatAddress(box.address), 'Setup code': box.label.code });
  await phone.press('Skip Wi-Fi');
  await submit(OWNER, 'Set up the device');
  await phone.press('Continue');
  await see('Save your recovery code');
  expect(await box.board.network.addresses()).toEqual([]);
});
