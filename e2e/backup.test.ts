import { createHash, randomBytes } from 'node:crypto';
import { UPLOAD_CHUNK_BYTES } from '@hearthroll/contracts';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { expect, test } from './support';

const VIDEO_BYTES = 3 * UPLOAD_CHUNK_BYTES;

const fileOf = ({ fileName, content }) => ({
  fileName,
  byteSize: content.length,
  contentHash: createHash('sha256').update(content).digest('hex'),
});

/** Newest first, as the phone and the timeline list them. */
const makePhotos = (count) =>
  Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      fileName: `IMG_${index + 1}.jpg`,
      content: await makeJpeg(),
      libraryTimeMs: Date.UTC(2025, 4, 1, 12, -index),
    })),
  );

async function addLongVideo(phone) {
  const content = Buffer.concat([await makeVideo(), randomBytes(VIDEO_BYTES)], VIDEO_BYTES);
  const video = { fileName: 'VID_1.mp4', content };
  await phone.roll.add([video]);
  return video;
}

const stored = async (phone) => (await phone.account.media.listAssets()).assets;
const button = (phone, name) => phone.page.getByRole('button', { name, exact: true });
const text = (phone, words) => phone.page.getByText(words).filter({ visible: true });
const doneTiles = (phone) => button(phone, /, Backed up$/).count();
const chunksOf = (phone) => phone.requests.filter(({ uploadOffset }) => uploadOffset !== null);

async function expectToResume(phone, video) {
  const chunksBefore = chunksOf(phone).length;
  const bytesBefore = phone.link.uploadedBytes();
  await phone.setNetwork('wifi');
  await expect.poll(() => stored(phone)).toMatchObject([fileOf(video)]);

  const { uploadOffset } = chunksOf(phone)[chunksBefore];
  expect(uploadOffset).toBeGreaterThanOrEqual(UPLOAD_CHUNK_BYTES);
  expect(phone.link.uploadedBytes() - bytesBefore).toBe(VIDEO_BYTES - uploadOffset);
  expect(phone.hashed).toEqual([video.fileName]);
}

test('a background run backs up three new photos, byte for byte', async ({ phone }) => {
  await phone.signIn();
  await button(phone, 'Nothing on this phone to back up').waitFor();
  const photos = await makePhotos(3);
  await phone.roll.add(photos, { notify: false });
  expect(await stored(phone)).toEqual([]);

  await phone.runInBackground();
  expect(await stored(phone)).toMatchObject(photos.map(fileOf));
  await button(phone, 'All backed up').waitFor();
  await expect.poll(() => doneTiles(phone)).toBe(3);
  await expect.poll(() => phone.activity()).toMatchObject({ progress: null, reminder: null });
});

test('the same photo goes up once: added twice, added again, or after a reinstall', async ({
  phone,
}) => {
  const [photo] = await makePhotos(1);
  await phone.roll.add([photo, { ...photo, fileName: 'Copy.jpg' }]);
  await phone.signIn();
  await button(phone, 'All backed up').waitFor();
  await phone.roll.add([{ ...photo, fileName: 'Later copy.jpg' }]);
  await expect.poll(() => phone.hashed).toHaveLength(3);

  await phone.wipeAppData();
  await phone.roll.changeLocalIds();
  await phone.signIn();
  await button(phone, 'All backed up').waitFor();
  await expect.poll(() => doneTiles(phone)).toBe(1);
  expect(await stored(phone)).toHaveLength(1);
  expect(phone.link.uploadedBytes()).toBe(photo.content.length);
});

test('an upload cut off halfway resumes from its offset, in a restarted app too', async ({
  phone,
}) => {
  await phone.signIn();
  const [, video] = await Promise.all([
    phone.cutAfterUploadBytes(VIDEO_BYTES / 2),
    addLongVideo(phone),
  ]);
  await button(phone, '1 left · No connection').waitFor();
  await phone.launch();
  await button(phone, '1 left · No connection').waitFor();
  expect(await stored(phone)).toEqual([]);

  await expectToResume(phone, video);
  await button(phone, 'All backed up').waitFor();
});

test('a video stops on mobile data, and goes on from there on Wi-Fi', async ({ phone }) => {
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
