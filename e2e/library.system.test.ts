import { Readable } from 'node:stream';
import { DAY_MS, dayOf, rememberedDays } from '@hearthroll/contracts';
import { makeJpeg, makePng, makeVideo } from '@hearthroll/dev/testing/media-files';
import { range } from 'es-toolkit';
import { expect, test, type Phone } from './support';
import { fingersOn, pictureWidth, tileOf } from './viewer-screen';

const NEWEST_MS = Date.parse('2024-06-15T18:00:00Z');

const grid = ({ page }: Phone) => page.getByTestId('photo-grid');
const tiles = (phone: Phone) => grid(phone).getByRole('button', { name: /\.(jpg|png|mp4), / });
const labels = (phone: Phone) =>
  tiles(phone).evaluateAll((all) => all.map((tile) => tile.ariaLabel));
const synthetic = (phone: Phone, number: number) => tileOf(phone, `synthetic-${number}.jpg`);
const says = ({ page }: Phone, words: string) => page.getByText(words, { exact: true }).waitFor();

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Four photos a day that stay on the phone, as backup waits for Wi-Fi. */
async function openWaitingPhotos(phone: Phone, count: number) {
  await phone.roll.addSynthetic(count, { newestMs: NEWEST_MS, stepMs: DAY_MS / 4 });
  await phone.setNetwork('cellular');
  await phone.signIn();
  await says(phone, `${count} left`);
}

test('photos sit under the day where they were taken, on any phone, and arrive live', async ({
  newPhone,
}) => {
  const american = await newPhone({ timeZone: 'America/Los_Angeles' });
  const video = await makeVideo({ createdAt: '2023-12-10T04:47:00Z' });
  const photo = await makeJpeg({ takenAt: '2023-12-09 20:45:00', offset: '-08:00' });
  await american.roll.add([
    { fileName: 'clip.mp4', content: video, libraryTimeMs: Date.parse('2023-12-10T04:47:00Z') },
    { fileName: 'evening.jpg', content: photo },
  ]);
  await american.signIn();

  const chinese = await newPhone({ account: american.account, timeZone: 'Asia/Shanghai' });
  await chinese.roll.add([
    { fileName: 'IMG-20200914-WA0003.jpg', content: await makeJpeg() },
    {
      fileName: 'screen.png',
      content: await makePng(),
      libraryTimeMs: Date.parse('2025-03-08T22:00:00+08:00'),
    },
  ]);
  await chinese.signIn();

  for (const phone of [american, chinese]) {
    await expect
      .poll(() => labels(phone))
      .toEqual(
        [
          /^screen.png, Saturday, March 8, 2025, 10:00\sPM, Backed up$/,
          /^clip.mp4, Video 0:01, Saturday, December 9, 2023, 8:47\sPM, Backed up$/,
          /^evening.jpg, Saturday, December 9, 2023, 8:45\sPM, Backed up$/,
          /^IMG-20200914-WA0003.jpg, Monday, September 14, 2020, .*, Backed up$/,
        ].map((label) => expect.stringMatching(label)),
      );
    const headings = grid(phone).getByRole('heading').filter({ hasNotText: 'On this day' });
    expect(await headings.allTextContents()).toEqual([
      ...['March 2025', 'Sat, Mar 8'],
      ...['December 2023', 'Sat, Dec 9'],
      ...['September 2020', 'Mon, Sep 14'],
    ]);
  }
});

test('after a reinstall each of 200 photos has one tile, and none is sent again', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.roll.addSynthetic(200, { newestMs: NEWEST_MS, stepMs: 60_000 });
  await phone.signIn();
  await page.getByText('All backed up').waitFor({ timeout: 180_000 });
  const sentBytes = phone.link.uploadedBytes();

  await phone.wipeAppData();
  await phone.roll.changeLocalIds();
  await phone.setNetwork('cellular');
  await phone.signIn();
  for (let step = 0; step < 3; step++) await phone.press('Smaller tiles');
  await page.setViewportSize({ width: 390, height: 1800 });

  const states = async () => (await labels(phone)).map((label) => label.split(', ').at(-1));
  await expect.poll(states).toEqual(Array(200).fill('Waiting to back up'));
  await phone.setNetwork('wifi');
  await expect.poll(states).toEqual(Array(200).fill('Backed up'));
  expect(new Set(await labels(phone)).size).toBe(200);
  expect(phone.link.uploadedBytes()).toBe(sentBytes);
});

test('the scrubber reaches a far month without loading those between', async ({ newPhone }) => {
  const phone = await newPhone({ height: 640 });
  const { page, roll } = phone;
  const { media, files } = phone.account;
  const work = { allowNetwork: false, signal: new AbortController().signal, onProgress() {} };
  for (const number of range(36)) {
    const path = await roll.receive(Readable.from([await makeJpeg()]));
    const { handle, size, sha256 } = await files.prepare(path, work);
    const { uploadId } = await media.initUpload(sha256, size, {
      filename: `${number}.jpg`,
      intent: 'import',
      libraryTimeMs: NEWEST_MS - number * 61 * DAY_MS,
    });
    await media.putChunk(uploadId, 0, { handle, offset: 0, length: size }, work);
  }

  await phone.signIn();
  const scrubber = page.getByRole('slider', { name: 'Go to month' });
  const [x, y] = await middleOf(scrubber);
  await page.mouse.move(x, y);
  await page.mouse.down();
  for (const next of [y + 10, 638, 639]) await page.mouse.move(x, next);
  await page.mouse.up();
  await expect.poll(() => pictureWidth(tileOf(phone, '35.jpg'))).toBeGreaterThan(0);

  const { assets } = await media.listAssets({ from: '2021-01-01', to: '2021-12-31' });
  // On its anniversary a photo is fetched for On this day.
  const memories = rememberedDays(dayOf(new Date().toISOString()));
  const between = assets.filter(({ takenAt }) => !memories.includes(dayOf(takenAt)));
  const fetched = () =>
    between.filter(({ id }) => phone.requests.some(({ path }) => path.includes(id)));
  expect(fetched()).toEqual([]);

  await scrubber.click();
  await phone.press('June 2021');
  await expect.poll(() => scrubber.getAttribute('aria-valuetext')).toBe('June 2021');
  await expect.poll(fetched).not.toEqual([]);
});

test('selects by holding, dragging, tapping and by day, and scrolls at the edge', async ({
  newPhone,
}) => {
  const phone = await newPhone({ hasTouch: true });
  const { page } = phone;
  await openWaitingPhotos(phone, 40);
  const fingers = await fingersOn(phone);
  const at = (number: number) => middleOf(synthetic(phone, number));

  await fingers.press(await at(0));
  await says(phone, '1 selected');
  await fingers.lift();
  await fingers.tap(await at(3));
  await says(phone, '2 selected');

  await fingers.press(await at(4));
  await fingers.slide([await at(4), await at(6)]);
  await says(phone, '5 selected');
  await fingers.slide([await at(6), await at(5)]);
  await fingers.lift();
  await says(phone, '4 selected');

  await page.getByRole('checkbox', { name: 'All of Saturday, June 15, 2024' }).click();
  await says(phone, '6 selected');

  expect(await synthetic(phone, 39).count()).toBe(0);
  await fingers.press(await at(6));
  await says(phone, '7 selected');
  // A browser keeps for its own scrolling any drag that does not begin sideways.
  await fingers.slide([await at(6), await at(5)]);
  await fingers.slide([await at(5), [300, 800]]);
  await says(phone, '40 selected');
  await fingers.lift();

  await phone.press('Stop selecting');
  await page.getByRole('tab', { name: 'Library' }).click();
  await synthetic(phone, 0).waitFor();
});

test('keeps its place through new photos, the viewer and a pinch', async ({ newPhone }) => {
  const phone = await newPhone({ hasTouch: true });
  await openWaitingPhotos(phone, 400);
  await grid(phone).evaluate((view) => (view.scrollTop = 5500));
  const watched = synthetic(phone, 81);
  const [x, y] = await middleOf(watched);
  const drift = async () => Math.abs((await middleOf(watched))[1] - y);

  await phone.roll.addSynthetic(9, { newestMs: NEWEST_MS + 40 * DAY_MS, stepMs: DAY_MS });
  await says(phone, '409 left');
  await watched.click();
  await phone.press('Back');
  const isUncovered = (tile, [x, y]) => tile.contains(tile.ownerDocument.elementFromPoint(x, y));
  await expect.poll(() => watched.evaluate(isUncovered, [x, y])).toBe(true);
  await expect.poll(drift).toBeLessThan(2);

  const fingers = await fingersOn(phone);
  await fingers.drag(
    [
      [x - 150, y],
      [x - 70, y],
    ],
    [
      [x + 150, y],
      [x + 70, y],
    ],
  );
  await expect.poll(async () => (await watched.boundingBox()).width).toBeLessThan(90);
  await expect.poll(drift).toBeLessThan(2);

  await phone.launch();
  await expect.poll(async () => (await tiles(phone).first().boundingBox()).width).toBeLessThan(90);
});

test('opens with the device out of reach, shows what it saved, and catches up by itself', async ({
  phone,
}) => {
  const [kept] = await phone.roll.add([{ fileName: 'kept.jpg', content: await makeJpeg() }]);
  await phone.signIn();
  await says(phone, 'All backed up');
  await phone.roll.remove([kept.localId]);
  const showsThumbnail = () =>
    expect.poll(() => pictureWidth(tileOf(phone, 'kept.jpg'))).toBe(Math.round((250 * 4) / 3));
  await showsThumbnail();

  for (const fault of ['badGateway', 'dropped'] as const) {
    await phone.kill();
    phone.link.setFault(fault);
    await phone.roll.add([{ fileName: `${fault}.jpg`, content: await makeJpeg() }]);
    await phone.launch();
    await showsThumbnail();
    const notice = phone.page.getByText('Showing what is saved on this phone');
    const label = () => tileOf(phone, `${fault}.jpg`).getAttribute('aria-label');
    await notice.waitFor();
    await expect.poll(label).toMatch(/Waiting to back up$/);

    phone.link.setFault(null);
    await expect.poll(label).toMatch(/Backed up$/);
    await notice.waitFor({ state: 'detached' });
  }
  expect(await tiles(phone).count()).toBe(3);
});
