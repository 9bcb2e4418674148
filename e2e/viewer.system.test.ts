import { Readable } from 'node:stream';
import { convertWithFfmpeg, makePng, makeVideo } from '@hearthroll/dev/testing/media-files';
import { expect, test, type Phone } from './support';
import { backUp, onDevice, open, photo, picturesMade } from './viewer-photos';
import { fingersOn, pictureWidth, tileOf } from './viewer-screen';

/** Every build of Chromium plays this. */
const VP9 = ['-c:v', 'libvpx-vp9', '-deadline', 'realtime', '-pix_fmt', 'yuv420p', '-r', '2'];
const SMALL_VIDEO = { codec: VP9, width: 64, height: 48 };
const MIDDLE = [195, 420];
const LEFTWARD = [
  [340, 420],
  [40, 420],
];
const RIGHTWARD = LEFTWARD.toReversed();
const DOWNWARD = [
  [195, 250],
  [195, 600],
];
const UPWARD = DOWNWARD.toReversed();

/** A signed-in phone whose library has these files, though it has no copy of its own. */
async function storedElsewhere(newPhone, files): Promise<Phone> {
  const phone = await newPhone();
  const { media, files: computer } = phone.account;
  const work = { allowNetwork: false, signal: new AbortController().signal, onProgress() {} };
  async function store({ fileName, content, role, parts = [] }, partOf?: string) {
    const path = await phone.roll.receive(Readable.from([content]));
    const { handle, size, sha256 } = await computer.prepare(path, work);
    const details = { filename: fileName, intent: 'import', role, partOf };
    const { uploadId } = await media.initUpload(sha256, size, details);
    await media.putChunk(uploadId, 0, { handle, offset: 0, length: size }, work);
    for (const part of parts) await store(part, sha256);
  }
  for (const file of files) await store(file);
  await phone.signIn();
  await picturesMade(phone, files.length);
  return phone;
}

test('swipes, zooms to full resolution, hides its bars and closes, all by touch', async ({
  newPhone,
}) => {
  const phone = await backUp(newPhone, [
    photo(3),
    photo(2, { width: 3200, height: 2400 }),
    photo(1),
  ]);
  const fingers = await fingersOn(phone);
  const { screen, figure, title, button, info } = await open(phone, 'IMG_3.jpg');
  const box = async () => {
    const { x, width } = await figure.boundingBox();
    return { x: Math.round(x) + 0, width: Math.round(width) };
  };
  const restsOn = async (time: string) => {
    await title.getByText(time).waitFor();
    await expect.poll(box).toEqual({ x: 0, width: 390 });
  };

  await fingers.drag(RIGHTWARD);
  await restsOn('10:03');
  await fingers.drag(LEFTWARD);
  await restsOn('10:02');
  await expect.poll(() => pictureWidth(figure)).toBe(1920);
  expect(phone.requests.filter(({ path }) => path.endsWith('/full'))).toEqual([]);

  await fingers.tap(MIDDLE, 2);
  await expect.poll(() => pictureWidth(figure)).toBe(3200);
  await expect.poll(box).toEqual({ x: -1405, width: 3200 });
  await fingers.drag(LEFTWARD);
  await expect.poll(async () => (await box()).x).toBeLessThan(-1600);
  await fingers.tap(MIDDLE, 2);
  await restsOn('10:02');

  await fingers.drag(
    [
      [170, 420],
      [40, 420],
    ],
    [
      [220, 420],
      [350, 420],
    ],
  );
  await expect.poll(async () => (await box()).width).toBeGreaterThan(2 * 390);
  await fingers.drag(
    [
      [10, 420],
      [190, 420],
    ],
    [
      [380, 420],
      [200, 420],
    ],
  );
  await restsOn('10:02');

  await fingers.tap(MIDDLE);
  await button('Share').waitFor({ state: 'hidden' });
  await fingers.tap(MIDDLE);
  await button('Next').click();
  await restsOn('10:01');
  expect(await button('Next').count()).toBe(0);
  await button('Previous').click();
  await restsOn('10:02');

  await phone.roll.add([await photo(4), await photo(5)]);
  const paths = () => [...new Set(phone.requests.map(({ path }) => path))];
  await expect.poll(() => paths().filter((path) => path.endsWith('/thumbnail'))).toHaveLength(5);
  await restsOn('10:02');

  await fingers.drag(UPWARD);
  await info.getByText('IMG_2.jpg').waitFor();
  await button('Close').click();
  await restsOn('10:02');
  await fingers.drag(DOWNWARD);
  await screen.waitFor({ state: 'detached' });
});

test('tells what the file says, and shares, saves and favourites the original', async ({
  newPhone,
}) => {
  const file = await photo(1, {
    takenAt: '2023-12-09 20:45:00',
    offset: '-08:00',
    make: 'Canon',
    model: 'Canon EOS R6',
    lens: 'RF35mm F1.8',
    gps: { lat: 47.625, lon: -122.25 },
  });
  const phone = await backUp(newPhone, [file]);
  const { info, button } = await open(phone, file.fileName);

  await button('Info').click();
  for (const fact of [
    'Saturday, December 9, 2023',
    '8:45 PM · UTC−08:00',
    'IMG_1.jpg',
    `400 × 300 · ${Number((file.content.length / 1000).toPrecision(3))} kB`,
    'Canon EOS R6',
    'RF35mm F1.8',
    /^Exposure1\/250\ssApertureƒ\/2.8ISO200Focal length35\smm$/,
    '47.62500° N, 122.25000° W',
    'on your home device and on this phone',
  ]) {
    await info.getByText(fact).waitFor();
  }
  await button('Close').click();

  await button('Favourite').click();
  await expect.poll(() => onDevice(phone)).toMatchObject([{ favourite: true }]);
  await button('Remove favourite').click();
  await expect.poll(() => onDevice(phone)).toMatchObject([{ favourite: false }]);

  const original = [{ name: file.fileName, bytes: file.content }];
  await button('Share').click();
  await expect.poll(phone.sharedFiles).toMatchObject(original);
  await button('More').click();
  await phone.press('Save to phone');
  await phone.page.getByText('Saved to this phone').waitFor();
  expect(await phone.savedFiles()).toEqual(original);
});

test('plays video, Live Photos and GIFs from the device, and explains what it cannot show', async ({
  newPhone,
}) => {
  const clip = {
    role: 'motion',
    fileName: 'IMG_1.mp4',
    content: await makeVideo({ ...SMALL_VIDEO, seconds: 120 }),
  };
  const live = { ...(await photo(1)), parts: [clip] };
  const broken = {
    fileName: 'broken.jpg',
    content: Buffer.concat([live.content.subarray(0, 4), Buffer.alloc(4000, 7)]),
  };
  const gif = await convertWithFfmpeg(await makePng(), ['-vf', 'loop=9:1,hue=b=n-5'], 'gif');
  const phone = await storedElsewhere(newPhone, [
    live,
    broken,
    {
      fileName: 'party.mp4',
      content: await makeVideo({ ...SMALL_VIDEO, seconds: 300 }),
    },
    {
      fileName: 'camcorder.avi',
      content: await makeVideo({ extension: 'avi', codec: ['-c:v', 'mjpeg'] }),
    },
    { fileName: 'wave.gif', content: gif },
  ]);
  const { screen, figure, button, close } = await open(phone, 'party.mp4');
  const video = screen.locator('video');
  const position = () => video.evaluate(({ currentTime }) => currentTime);

  await expect.poll(position).toBeGreaterThan(0);
  const { x, y, width, height } = await video.boundingBox();
  const seekBarY = y + height - 22;
  await phone.page.mouse.move(x + width * 0.2, seekBarY, { steps: 3 });
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width * 0.75, seekBarY, { steps: 5 });
  await phone.page.mouse.up();
  await expect.poll(position).toBeGreaterThan(200);
  await close();

  await open(phone, 'camcorder.avi');
  await figure.locator('video[src*="playback"]').waitFor();
  await expect.poll(position).toBeGreaterThan(0);
  await expect.poll(() => pictureWidth(figure)).toBe(400);
  await close();

  await open(phone, 'wave.gif');
  const shownBytes = () =>
    figure
      .locator('img')
      .last()
      .evaluate(async ({ src }) => (await (await fetch(src)).blob()).size);
  await expect.poll(shownBytes).toBe(gif.length);
  await close();

  await open(phone, 'broken.jpg');
  await figure.getByText(/damaged or incomplete.*still save or share it/).waitFor();
  await button('Share').click();
  await expect
    .poll(phone.sharedFiles)
    .toMatchObject([{ name: 'broken.jpg', bytes: broken.content }]);
  await close();

  await open(phone, live.fileName);
  await button('Play Live Photo').click();
  await expect.poll(position).toBeGreaterThan(0);
  await video.evaluate((element) => (element.currentTime = element.duration - 0.3));
  await video.waitFor({ state: 'detached' });
  await button('More').click();
  await phone.press('Save to phone');
  await expect
    .poll(async () => (await phone.savedFiles()).map(({ bytes }) => bytes))
    .toEqual([live.content, clip.content]);
  await button('Info').click();
  await button('Save IMG_1.mp4 to phone').click();
  await expect
    .poll(async () => (await phone.savedFiles()).filter(({ bytes }) => bytes.equals(clip.content)))
    .toHaveLength(2);
});

test('offline, shows what it has kept and what is only on the phone, and refuses changes', async ({
  newPhone,
}) => {
  const phone = await storedElsewhere(newPhone, [await photo(1)]);
  const { figure, title, button, screen, close } = await open(phone, 'IMG_1.jpg');
  await expect.poll(() => pictureWidth(figure)).toBe(400);

  await phone.setNetwork('none');
  const waiting = await photo(2, { width: 640 });
  await phone.roll.add([waiting]);
  await phone.launch();
  await expect.poll(() => pictureWidth(tileOf(phone, 'IMG_1.jpg'))).toBeGreaterThan(0);
  await open(phone, 'IMG_1.jpg');
  await expect.poll(() => pictureWidth(figure)).toBe(400);
  await title.getByText('Device unreachable').waitFor();

  for (const name of ['Delete', 'Favourite']) {
    await button(name).click();
    await phone.page.getByRole('alert').getByText('Device unreachable').waitFor();
  }
  await button('Favourite').waitFor();
  await close();

  await open(phone, 'IMG_2.jpg');
  await screen.getByText('Waiting to back up').first().waitFor();
  await expect.poll(() => pictureWidth(figure)).toBeGreaterThan(0);
  expect(await button('Delete').count()).toBe(0);
  await button('Share').click();
  await expect
    .poll(phone.sharedFiles)
    .toMatchObject([{ name: 'IMG_2.jpg', bytes: waiting.content }]);

  await phone.setNetwork('wifi');
  await button('Delete').waitFor();
  await title.getByText('10:02').waitFor();
  expect(await onDevice(phone)).toMatchObject([
    { fileName: 'IMG_2.jpg' },
    { fileName: 'IMG_1.jpg', favourite: false },
  ]);
});
