import { formatAddress } from '@hearthroll/client';
import { functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { WIFI_NETWORKS } from '@hearthroll/dev/stand-ins/board';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { startNewTestDevice } from '@hearthroll/dev/testing/new-device';
import { expect, test, type Phone } from './support';

const [wifi] = WIFI_NETWORKS;

function driving({ page, press }: Phone) {
  return {
    see: (text: string) => page.getByText(text).first().waitFor(),
    choose: (name: string) => page.getByRole('button', { name }).click(),
    async submit(values: Record<string, string>, button = 'Continue') {
      for (const [label, value] of Object.entries(values)) {
        await page.getByLabel(label, { exact: true }).fill(value);
      }
      await press(button);
    },
  };
}

test('a dead device comes back on a new board, from a phone that is signed in or from a new one', async ({
  rig,
  newPhone,
}) => {
  const account = await rig.newAccount('owner');
  const names = async () => (await account.media.listAssets()).assets.map((a) => a.fileName).sort();
  const phone = await newPhone({ account });
  await phone.roll.add([{ fileName: 'before.jpg', content: await makeJpeg() }]);
  await phone.signIn();
  await expect.poll(names).toEqual(['before.jpg']);

  /** The router gives it the old one's address. */
  async function withNewBoard(work) {
    const box = await startNewTestDevice({
      ...rig.device.address,
      functionsUrl: functionsEmulatorUrl(),
    });
    await work(box).finally(box.stop);
  }

  await rig.device.restart(async () => {
    await withNewBoard(async (box) => {
      const { see, choose, submit } = driving(phone);
      phone.placeNearby(box);
      await phone.page.getByRole('tab', { name: 'Settings' }).click();
      await choose('Restore on a new device');
      await choose(box.label.name);
      await submit({ 'Setup code': box.label.code });
      await see('Plug in the old disks');
      await box.plugIn('first', rig.device.diskDirs[0]);
      await box.plugIn('second', rig.device.diskDirs[1]);
      await phone.press('Check the disks again');
      await see('Bring your photos back');
      await phone.press('Restore');
      await submit({ 'Owner’s password': 'not the password' });
      await see('does not open the disks');
      await submit({ 'Owner’s password': account.password });
      await submit({ 'Wi-Fi name': wifi.ssid, 'Wi-Fi password': wifi.password }, 'Restore');
      await see('Living room is back');
      await phone.press('Continue');

      await phone.roll.add([{ fileName: 'after.jpg', content: await makeJpeg() }]);
      await expect.poll(names).toEqual(['after.jpg', 'before.jpg']);
      await phone.kill();
    });

    await withNewBoard(async (box) => {
      const fresh = await newPhone({ account });
      const { see, choose, submit } = driving(fresh);
      await box.plugIn('second', rig.device.diskDirs[1]);
      await fresh.launch();
      await fresh.press('Set up a new device');
      await choose('Enter its address instead');
      await submit({ 'Device address': formatAddress(box.address), 'Setup code': box.label.code });
      await see('One disk is enough');
      await fresh.press('Restore');
      await fresh.press('Use the recovery code instead');
      await submit({ 'Owner’s recovery code': account.recoveryCode.slice(1) });
      await see('32 letters and digits.');
      await submit({ 'Owner’s recovery code': account.recoveryCode });
      await fresh.press('Skip Wi-Fi');
      await see('Your photos are on one disk only');
      await fresh.press('Continue');
      await see(`Welcome back, ${account.username}`);
      await fresh.kill();
    });
  });
});
