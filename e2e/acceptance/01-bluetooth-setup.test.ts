import { WIFI_NETWORKS } from '@hearthroll/dev/stand-ins/board';
import { vi } from 'vitest';
import { OWNER, unboxBeside } from '../setup-screen';
import { expect, test } from './home';

const [wifi] = WIFI_NETWORKS;

test('after Bluetooth setup the device has joined Wi-Fi and is ready, and the Library is empty', async ({
  phone,
}) => {
  const { box, see, seeStep, choose, submit, openLibrary } = await unboxBeside(phone);
  phone.placeNearby(box);
  const { prepare } = box.board.disks;
  vi.spyOn(box.board.disks, 'prepare').mockImplementationOnce(async (...disk) => {
    await seeStep('Building the mirror: under way');
    await prepare(...disk);
  });

  await phone.launch();
  await phone.press('Set up a new device');
  await see('Strong');
  await choose(box.label.name);
  await submit({ 'Setup code': box.label.code.toLowerCase().replaceAll('-', ' ') });
  await submit({ 'Wi-Fi name': wifi.ssid, 'Wi-Fi password': wifi.password });
  await submit(OWNER, 'Set up the device');
  await see('Attic is ready');
  expect(await box.joinedWifi()).toBe(wifi.ssid);

  await openLibrary();
  await see('No photos backed up yet');
});
