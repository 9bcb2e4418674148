import { rm } from 'node:fs/promises';
import { installOver } from '@hearthroll/dev/testing/launcher';
import { expect, test } from './support';

const NOTES = 'Previews are made sooner.\n\nNames such as <b>Tom & Jo</b> stay as they were typed.';

const see = (phone, words) =>
  phone.page.getByText(words).filter({ visible: true }).last().waitFor();
const open = (phone, name) => phone.page.getByRole('button', { name }).last().click();

async function openSettings(phone) {
  await phone.signIn();
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  return phone;
}

test('the owner updates the device after a rollback, while a member looks on', async ({
  rig,
  newPhone,
}) => {
  const owner = await openSettings(await newPhone({ account: await rig.newAccount('owner') }));
  const member = await openSettings(await newPhone());
  await open(owner, /^Device update/);
  await see(owner, /has no address to get updates from/);

  const { source, release, launch } = await installOver(rig.device);
  await release('1.1.0', { notes: NOTES, edits: { 'main.ts': () => 'process.exit(1)' } });

  async function updateTwice() {
    await expect.poll(() => rig.device.call('/hello').then((reply) => reply.json())).toBeDefined();
    await owner.press('Back');
    await see(owner, 'Version 1.1.0 is available');
    await open(owner, /^Device update/);
    await see(owner, '<b>Tom & Jo</b>');

    await open(member, /^Device update/);
    await see(member, /Only the device’s owner/);
    expect(await member.page.getByRole('button', { name: 'Update now' }).count()).toBe(0);
    await member.press('Back');
    await open(member, /^In progress/);
    await see(member, 'Nothing to do right now');

    await owner.press('Update now');
    await Promise.all([see(owner, 'Restarting…'), see(member, 'Updating the device')]);
    await see(owner, /so it was rolled back\. The device runs version 1\.0\.0/);

    await release('1.1.1', { notes: NOTES });
    await owner.press('Check again');
    await see(owner, 'Version 1.1.1 is available');
    await owner.press('Update now');
    await see(owner, 'Restarting…');
    await see(owner, 'The device was updated to version 1.1.1.');
    await see(owner, /no newer version/);

    await rm(source.manifestFile);
    await owner.press('Check again');
    await see(owner, /cannot reach its update source/);
  }

  await rig.device.restart(async () => {
    const launcher = launch();
    await updateTwice().finally(() => Promise.all([launcher.stop(), source.stop()]));
  });
});
