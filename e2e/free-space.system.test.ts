import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@hearthroll/contracts';
import { makeJpeg, makeLivePair } from '@hearthroll/dev/testing/media-files';
import { flipByte } from '../services/device/src/__tests__/support';
import { expect, test } from './support';
import { pictureWidth, tileOf, viewerOf } from './viewer-screen';

const see = ({ page }, words) => page.getByText(words).filter({ visible: true }).first().waitFor();
const openTab = ({ page }, name) => page.getByRole('tab', { name }).click();
const keep = ({ page }, name) => page.getByRole('radio', { name }).click();
const stored = async ({ account }) => (await account.media.listAssets()).assets;
const onPhone = ({ roll }) => roll.items().map(({ fileName }) => fileName);

const photo = async (fileName, ageDays, more) => ({
  fileName,
  content: await makeJpeg(),
  libraryTimeMs: Date.now() - ageDays * DAY_MS,
  ...more,
});

async function openScreen(phone) {
  await openTab(phone, 'Settings');
  await phone.page.getByRole('button', { name: 'Free up space' }).click();
}

const untilStored = (phone, count) =>
  expect
    .poll(async () => (await stored(phone)).map(({ pictureState }) => pictureState))
    .toEqual(Array(count).fill('ready'));

test('frees what is safe on both disks, says what stays and why, and keeps it all in the Library', async ({
  rig,
  phone,
}) => {
  await phone.roll.add([await photo('Rotten.jpg', 50)]);
  await phone.signIn();
  await untilStored(phone, 1);
  const originals = (disk) =>
    join(rig.device.diskDirs[disk], 'accounts', phone.account.id, 'originals');
  const names = await readdir(originals(0), { recursive: true });
  const rotten = (disk) =>
    join(
      originals(disk),
      names.find((name) => name.endsWith('.age')),
    );

  const { still, clip } = await makeLivePair();
  const parts = [{ role: 'motion', fileName: 'Live.mov', content: clip }];
  const [optimised] = await phone.roll.add([
    await photo('Optimised.jpg', 70),
    await photo('Recent.jpg', 2),
    await photo('Binned.jpg', 60),
    await photo('Live.heic', 100, { content: still, parts }),
    await photo('Old.jpg', 400),
  ]);
  await untilStored(phone, 6);
  await see(phone, 'All backed up');
  const binned = (await stored(phone)).find(({ fileName }) => fileName === 'Binned.jpg');
  await phone.account.media.delete([binned.id]);
  await phone.roll.setBehaviour(optimised.localId, 'inCloud');
  await flipByte(rotten(1), 500);

  await openScreen(phone);
  await see(phone, 'What you remove leaves iCloud Photos too');
  await see(phone, 'Recently Deleted for 30 days');
  await see(phone, '4 backed-up photos and videos');
  await keep(phone, 'The last year');
  await see(phone, '1 backed-up photo or video');
  await keep(phone, 'The last 30 days');

  phone.hashed.length = 0;
  const uploadedBytes = phone.link.uploadedBytes();
  await phone.press('Check and remove');
  await see(phone, 'Allow “Hearthroll” to delete 2 items?');
  expect(phone.hashed).toEqual(['Old.jpg', 'Live.heic', 'Live.mov', 'Rotten.jpg']);
  expect(onPhone(phone)).toHaveLength(6);
  await phone.press('Delete');

  await see(phone, '2 items have left this phone');
  await see(phone, '1 not safe on both disks');
  await see(phone, '1 deleted on your home device');
  await see(phone, '1 only in iCloud');
  expect(onPhone(phone)).toEqual(['Recent.jpg', 'Rotten.jpg', 'Binned.jpg', 'Optimised.jpg']);
  await expect.poll(() => readFile(rotten(1), 'hex')).toBe(await readFile(rotten(0), 'hex'));

  await phone.press('Done');
  await openTab(phone, 'Library');
  await expect.poll(() => pictureWidth(tileOf(phone, 'Live.heic'))).toBeGreaterThan(0);
  await see(phone, 'All backed up');
  await phone.launch();
  await see(phone, 'All backed up');
  await tileOf(phone, 'Old.jpg').click();
  await expect.poll(() => pictureWidth(viewerOf(phone).figure)).toBeGreaterThan(0);
  expect(await stored(phone)).toHaveLength(5);
  expect(phone.link.uploadedBytes()).toBe(uploadedBytes);
});

test('removes nothing when it is stopped, refused, cut off or down to one disk', async ({
  rig,
  newPhone,
}) => {
  const phone = await newPhone({ width: 320, height: 640, colorScheme: 'dark' });
  const [slow] = await phone.roll.add([await photo('Slow.jpg', 1), await photo('Other.jpg', 2)]);
  await phone.signIn();
  await see(phone, 'All backed up');
  await openScreen(phone);
  await see(phone, 'Nothing to free up');
  await keep(phone, 'Nothing that is backed up');

  await phone.roll.setBehaviour(slow.localId, 'hanging');
  await phone.press('Check and remove');
  await see(phone, '0 of 2 checked');
  await phone.press('Stop');
  await see(phone, 'You stopped it');
  await phone.roll.setBehaviour(slow.localId, 'normal');

  await phone.press('Start again');
  await phone.press('Check and remove');
  await phone.press('Don’t allow');
  await see(phone, 'You did not allow the removal');
  await see(phone, '2 items were left on this phone');

  await phone.press('Start again');
  await see(phone, '2 backed-up photos and videos');
  await phone.setNetwork('none');
  await phone.press('Check and remove');
  await see(phone, 'It could not finish');

  rig.disks.set({ conditions: ['sound', 'unplugged'] });
  await phone.setNetwork('wifi');
  await phone.press('Start again');
  await see(phone, 'only while both disks of your home device are healthy');
  expect(onPhone(phone)).toEqual(['Slow.jpg', 'Other.jpg']);
});
