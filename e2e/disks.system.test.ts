import { randomBytes } from 'node:crypto';
import { readdir, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { UPLOAD_CHUNK_BYTES } from '@hearthroll/contracts';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { expect, test } from './support';
import { pictureWidth, tileOf, viewerOf } from './viewer-screen';

const see = ({ page }, words) => page.getByText(words).filter({ visible: true }).first().waitFor();
const openRow = ({ page }, name) => page.getByRole('button', { name }).click();
const openTab = ({ page }, name) => page.getByRole('tab', { name }).click();
const stored = async ({ account }) => (await account.media.listAssets()).assets;

async function originalsOn(disk, account) {
  const folder = join(disk, 'accounts', account.id, 'originals');
  const names = await readdir(folder, { recursive: true });
  return names.filter((name) => name.endsWith('.age')).map((name) => join(folder, name));
}

test('disks that fill during an upload pause it; browsing and deleting work, and it resumes', async ({
  rig,
  phone,
}) => {
  await phone.roll.add([{ fileName: 'Old.jpg', content: await makeJpeg() }]);
  await phone.signIn();
  await expect.poll(() => stored(phone)).toMatchObject([{ pictureState: 'ready' }]);

  const held = phone.link.holdAfter(UPLOAD_CHUNK_BYTES / 2);
  const content = Buffer.concat([await makeVideo(), randomBytes(UPLOAD_CHUNK_BYTES)]);
  await phone.roll.add([{ fileName: 'New.mp4', content }]);
  const release = await held;
  rig.disks.set({ isFull: true });
  release();
  await see(phone, 'The home device is full');

  const viewer = viewerOf(phone);
  await tileOf(phone, 'Old.jpg').click();
  await expect.poll(() => pictureWidth(viewer.figure)).toBeGreaterThan(0);
  await viewer.button('Delete').click();
  await expect.poll(() => stored(phone)).toEqual([]);
  await viewer.close();
  await openTab(phone, 'Settings');
  await openRow(phone, 'Disk health');
  await see(phone, 'The disks are full');
  await phone.press('Recently deleted');
  await phone.page
    .getByLabel(/^Old\.jpg/)
    .filter({ visible: true })
    .click();
  await phone.press('Delete now');
  await phone.press('Delete for good');
  await expect.poll(() => originalsOn(rig.device.diskDirs[0], phone.account)).toEqual([]);

  rig.disks.set({ isFull: false });
  await expect
    .poll(() => stored(phone), { timeout: 130_000 })
    .toMatchObject([{ fileName: 'New.mp4', byteSize: content.length }]);
});

test('the owner replaces a failed disk, and their phone sends again what both have lost', async ({
  rig,
  newPhone,
}) => {
  const phone = await newPhone({ account: await rig.newAccount('owner') });
  const { page, account } = phone;
  const fileName = 'Grandma’s ninetieth birthday, the cake before the candles.jpg';
  const content = await makeJpeg();
  await phone.roll.add([{ fileName, content }]);
  await phone.signIn();
  await expect.poll(() => stored(phone)).toMatchObject([{ pictureState: 'ready' }]);
  const before = await stored(phone);
  const member = await newPhone({ account: await rig.newAccount('member') });
  await member.signIn();

  rig.disks.set({ conditions: ['sound', 'unplugged'] });
  await see(member, 'Disk 2 is not working');
  await see(member, 'keep the photos on your phone');
  await member.kill();
  await see(phone, 'Disk 2 is not working');
  await phone.press('See the disks');
  await see(phone, 'The device cannot find this disk');
  await phone.press('Replace disk 1');
  await see(phone, 'Disk 1 cannot be replaced yet');
  await phone.press('Back');
  await phone.press('Replace disk 2');
  await see(phone, 'Looking for a new disk');

  const [original] = await originalsOn(rig.device.diskDirs[0], account);
  await truncate(original, 300);
  const resending = phone.link.holdAfter(1);
  let goOn;
  const paused = new Promise((resolve) => (goOn = resolve));
  rig.disks.hooks.before = (call, path) => call === 'open' && path.endsWith('.preview') && paused;
  rig.disks.set({ hasSpare: true });
  await page.getByRole('radio', { name: /Desktop Drive XL/ }).click();
  await phone.press('Use this disk');
  await phone.press('Erase');
  await see(phone, 'Disk 2 is catching up');
  await phone.press('Done');
  await phone.press('Back');
  await openTab(phone, 'Settings');
  await openRow(phone, 'In progress');
  await see(phone, 'Rebuilding the mirror');
  await phone.press('Back');

  goOn();
  await openRow(phone, 'Disk health');
  await see(phone, 'Both disks are healthy');
  await phone.press('See which');
  await see(phone, fileName);
  (await resending)();
  await see(phone, 'No damaged files');
  expect(await stored(phone)).toEqual(before);
  expect(phone.link.uploadedBytes()).toBe(2 * content.length);

  await phone.press('Back');
  await phone.press('Check the disks now');
  await see(phone, /files read, 0 mended/);
  await phone.press('Back');
  await openRow(phone, 'Export diagnostics');
  await phone.press('Share the report');
  const { sharedText } = await phone.activity();
  expect(JSON.parse(sharedText).device.faults).toContainEqual(
    expect.objectContaining({ what: 'A disk failed' }),
  );
  for (const secret of ['Grandma', account.username, account.id, rig.device.id, '127.0.0.1']) {
    expect(sharedText).not.toContain(secret);
  }
});
