import { functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { WIFI_NETWORKS } from '@hearthroll/dev/stand-ins/board';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { installOver } from '@hearthroll/dev/testing/launcher';
import { startNewTestDevice } from '@hearthroll/dev/testing/new-device';
import { startTestRelay } from '@hearthroll/dev/testing/relay';
import { onTestFinished, vi } from 'vitest';
import { expect, test } from '../support';
import type { Rig } from '../support/rig';
import { LONG } from './samples';
import { addressOf, createGate, TOUR_PHONE, tourOf } from './tour';

const [wifi] = WIFI_NETWORKS;

/** Each of these walks takes its device down, so each has its own. */
async function openSettingsAsOwner(rig: Rig, newPhone: Rig['newPhone']) {
  const device = await startTestDevice({ name: LONG.device, functionsUrl: functionsEmulatorUrl() });
  onTestFinished(device.stop);
  const phone = await newPhone({ ...TOUR_PHONE, account: await rig.newAccount('owner', device) });
  const tour = await tourOf(phone);
  await phone.signIn();
  await tour.openTab('Settings');
  await tour.button('No update source is set').waitFor();
  return { device, phone, ...tour };
}

test('an update', async ({ rig, newPhone }) => {
  const { device, phone, page, stop, press, choose, openTab } = await openSettingsAsOwner(
    rig,
    newPhone,
  );
  await phone.kill();
  const { source, release, launch } = await installOver(device);
  await release('1.10.0', { notes: LONG.text });

  // The app learns of the end only by asking, so for it the update lasts until it may ask again.
  let mayAsk = true;
  await page.route(addressOf('/update'), (route) => {
    const isStart = route.request().method() === 'POST';
    if (isStart) mayAsk = false;
    return isStart || mayAsk ? route.fallback() : route.abort();
  });

  async function update() {
    await expect.poll(() => device.call('/hello').then((reply) => reply.json())).toBeDefined();
    await phone.launch();
    await openTab('Settings');
    await choose('Device update');
    await stop('DeviceUpdate', 'available', 'Update now');
    await press('Update now');
    await stop('DeviceUpdate', 'under way', 'Keep the device plugged in');
    mayAsk = true;
    await stop('DeviceUpdate', 'done', 'The device was updated');
    await phone.kill();
  }

  await device.restart(async () => {
    const launcher = launch();
    await update().finally(() => Promise.all([launcher.stop(), source.stop()]));
  });
});

test('a restart while away from home', async ({ rig, newPhone }) => {
  const relay = await startTestRelay();
  onTestFinished(relay.stop);
  const { device, phone, stop, stopAtDialog, press, choose, tick, openTab, fill, leave } =
    await openSettingsAsOwner(rig, newPhone);
  await choose('Connection route');
  await tick('radio', 'Custom relay URL');
  await fill({ 'Relay address': relay.url });
  await press('Save and test');
  await phone.page.getByText('Test passed').waitFor();
  await phone.setConditions({ awayFromHome: true });
  await stop('ConnectionRoute', 'away', 'Connected through the relay');
  await leave('ConnectionRoute');
  await openTab('Library');
  await device.restart();
  await stop('Library', 'locked', 'Your device has restarted');
  await press('Confirm the restart');
  await stopAtDialog('Library', 'Is the device still in safe hands');
});

test('restoring on a new device', async ({ rig, newPhone }) => {
  const { device, phone, stop, press, choose, fill } = await openSettingsAsOwner(rig, newPhone);

  async function restoreOn(box: Awaited<ReturnType<typeof startNewTestDevice>>) {
    phone.placeNearby(box);
    await choose('Restore on a new device');
    await choose(box.label.name);
    await fill({ 'Setup code': box.label.code });
    await press('Continue');
    await stop('RestoreDevice', 'no disks', 'Plug in the old disks');
    await box.plugIn('second', device.diskDirs[1]);
    await press('Check the disks again');
    await stop('RestoreDevice', 'one disk', 'One disk is enough');
    await press('Restore');
    await fill({ 'Owner’s password': 'not the password' });
    await press('Continue');
    await stop('RestoreDevice', 'refused', 'does not open the disks');
    await press('Use the recovery code instead');
    await fill({ 'Owner’s recovery code': phone.account.recoveryCode });
    await stop('RestoreDevice', 'recovery code', 'Use the password instead');
    await press('Continue');

    const { network } = box.board;
    const joining = createGate();
    vi.spyOn(network, 'joinWifi').mockImplementationOnce(async (details) => {
      await joining.passed;
      return network.joinWifi(details);
    });
    await fill({ 'Wi-Fi name': wifi.ssid, 'Wi-Fi password': wifi.password });
    await press('Restore');
    await stop('RestoreDevice', 'under way', 'Keep this app open').finally(joining.open);
    await stop('RestoreDevice', 'done', 'Your photos are on one disk only');
    await phone.kill();
  }

  await device.restart(async () => {
    const box = await startNewTestDevice({ functionsUrl: functionsEmulatorUrl() });
    await restoreOn(box).finally(box.stop);
  });
});
