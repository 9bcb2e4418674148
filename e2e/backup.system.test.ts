import {
  addLongVideo,
  button,
  chunksOf,
  expectToResume,
  fileOf,
  makePhotos,
  stored,
  VIDEO_BYTES,
} from './backup-screen';
import { expect, test } from './support';

const text = (phone, words) => phone.page.getByText(words).filter({ visible: true });

test('a video stops on mobile data, and goes on from there on Wi-Fi, in a restarted app too', async ({
  phone,
}) => {
  await phone.signIn();
  const [letGo, video] = await Promise.all([
    phone.link.holdAfter(VIDEO_BYTES / 2),
    addLongVideo(phone),
  ]);
  await phone.press('Backing up · 1 left');
  await phone.page.getByRole('progressbar', { name: video.fileName }).waitFor();

  await phone.setNetwork('cellular');
  letGo();
  await text(phone, /^Waiting for Wi-Fi$/).waitFor();
  await phone.runInBackground();
  expect(chunksOf(phone)).toHaveLength(2);
  expect(await text(phone, 'Needs attention').count()).toBe(0);

  await phone.setNetwork('none');
  await phone.launch();
  await button(phone, '1 left · No connection').waitFor();
  await expectToResume(phone, video);
});

test('two files that cannot be read hold up no others, and are named with Retry', async ({
  phone,
}) => {
  const photos = await makePhotos(10);
  photos[2].behaviour = 'missing';
  photos[4].behaviour = 'hanging';
  const items = await phone.roll.add(photos);
  await phone.page.clock.install();
  await phone.signIn();
  await button(phone, 'Backing up · 2 left').waitFor();
  await phone.page.clock.runFor(60_000);
  await phone.press('2 left · 2 need attention');

  await text(phone, 'its file is missing').waitFor();
  await text(phone, 'Reading this file took too long').waitFor();
  expect(await stored(phone)).toHaveLength(8);
  expect(await phone.page.getByText('All backed up').count()).toBe(0);

  for (const { localId, fileName } of [items[2], items[4]]) {
    await phone.roll.setBehaviour(localId, 'normal');
    await phone.press(`Retry ${fileName}`);
  }
  await expect.poll(() => stored(phone)).toMatchObject(photos.map(fileOf));
  await phone.press('Back');
  await button(phone, 'All backed up').waitFor();
});

test('nothing is sent until photos, and then their locations, may be read', async ({ phone }) => {
  await phone.roll.add(await makePhotos(1));
  await phone.setAccess('denied');
  await phone.signIn();
  await text(phone, 'Allow photo access to back up').waitFor();

  await phone.setAccess('full', { keepsLocation: false });
  await text(phone, 'Allow access to photo locations').waitFor();
  await phone.runInBackground();
  expect(phone.hashed).toEqual([]);

  await phone.press('Allow access');
  await phone.press('Allow full access');
  await button(phone, 'All backed up').waitFor();
  expect(await stored(phone)).toHaveLength(1);
});
