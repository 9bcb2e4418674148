import { randomBytes } from 'node:crypto';
import { launchChromium } from '@hearthroll/dev/preview/chromium';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { PATIENTLY, useHome } from '../services/device/src/__tests__/support';
import { share } from '../services/device/src/links/__tests__/support';
import { watchForProblems } from './support/page-problems';
import { fingersOn } from './viewer-screen';

const TITLE = `<script>alert("x")</script> & 'Oma'`;
const MARKUP_NAME = '"><img src=x onerror=alert(1)>.jpg';

const home = useHome();
let browser, assets;

beforeAll(async () => {
  browser = await launchChromium();
  const small = { width: 64, height: 48 };
  const tape = await makeVideo({
    ...small,
    extension: 'avi',
    seconds: 30,
    codec: ['-c:v', 'mjpeg'],
  });
  await home.api.upload(await makeJpeg({ takenAt: '2020-01-01 10:00:00' }), {
    filename: MARKUP_NAME,
  });
  await home.api.upload(tape, { filename: 'tape.avi', libraryTimeMs: Date.UTC(2020, 1) });
  await home.api.upload(randomBytes(99), {
    filename: 'broken.jpg',
    libraryTimeMs: Date.UTC(2020, 2),
  });
  for (const index of range(60)) {
    await home.api.upload(await makeJpeg(small), {
      filename: `p${index}.jpg`,
      libraryTimeMs: Date.UTC(2021, 0, 1 + index),
    });
  }
  await vi.waitFor(async () => {
    assets = await home.api.list();
    expect(assets.map((asset) => asset.pictureState)).not.toContain('pending');
  }, PATIENTLY);
});
afterAll(() => browser?.close());

async function visit(options) {
  const link = await share(home.api, assets, { title: TITLE });
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    ...options,
  });
  const problems = watchForProblems(context);
  const page = await context.newPage();
  context.on('request', (request) => {
    if (new URL(request.url()).origin !== new URL(link.url).origin) problems.push(request.url());
  });
  onTestFinished(async () => {
    await context.close();
    expect(problems).toEqual([]);
  });
  return { link, page };
}

/** The viewer takes keys and swipes once it has opened. */
async function open(page, name) {
  await page.getByRole('link', { name }).click();
  await page.locator('[role=dialog]:focus').waitFor();
}

const expectPlace = (page, place) => page.getByText(`${place} / 63`, { exact: true }).waitFor();

test('a guest moves through the album by swipes, keys and buttons, and plays a camcorder file', async () => {
  const { link, page } = await visit();
  await page.goto(link.url);
  expect([await page.title(), await page.getByRole('heading').innerText()]).toEqual([TITLE, TITLE]);
  await page.getByText('62 photos and 1 video').waitFor();

  await open(page, MARKUP_NAME);
  const viewer = page.getByRole('dialog');
  await viewer.getByText(MARKUP_NAME).waitFor();
  await expect
    .poll(() => viewer.getByAltText(MARKUP_NAME).evaluate((img) => img.naturalWidth))
    .toBe(400);

  await (
    await fingersOn({ page })
  ).drag([
    [340, 400],
    [30, 400],
  ]);
  await expectPlace(page, 2);
  const video = viewer.locator('video[src$=playback]');
  const position = () => video.evaluate((player) => (player.seeking ? 0 : player.currentTime));
  await expect.poll(position).toBeGreaterThan(0);
  expect(await video.evaluate((player) => [player.videoWidth, player.duration])).toEqual([64, 30]);
  await video.evaluate((player) => (player.currentTime = 25));
  await expect.poll(position).toBeGreaterThan(25);

  await page.keyboard.press('ArrowRight');
  await expectPlace(page, 3);
  await viewer.getByText('There is no preview of this file').waitFor();
  expect(await video.count()).toBe(0);
  await viewer.getByRole('button', { name: 'Next' }).click();
  await expectPlace(page, 4);

  await page.goBack();
  await viewer.waitFor({ state: 'detached' });
  await page.locator('.tile:focus[data-name="p0.jpg"]').waitFor();
});

test('the rest of the album comes after a lost connection, and the page says when the link ends', async () => {
  const { link, page } = await visit();
  await page.route(/cursor=/, (route) => route.abort());
  await page.goto(link.url);
  await open(page, 'p56.jpg');
  await page.keyboard.press('ArrowRight');
  await page.getByText('This did not load').waitFor();
  await page.unrouteAll();
  await page.keyboard.press('ArrowRight');
  await page.getByRole('dialog').getByAltText('p58.jpg').waitFor();
  await expectPlace(page, 62);
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await page.locator('.tile').count()).toBe(63);

  await home.api.call('DELETE', `/links/${link.id}`);
  await page.getByRole('link', { name: 'p20.jpg' }).click();
  await page.getByRole('heading', { name: 'This link has expired' }).waitFor();
});

test("the page speaks the browser's language, and works without its script", async () => {
  const { link, page } = await visit({ locale: 'zh-TW', javaScriptEnabled: false });
  await page.goto(link.url);
  await page.getByRole('link', { name: '顯示更多' }).click();
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'p59.jpg' }).click(),
  ]);
  expect(saved.suggestedFilename()).toBe('p59.jpg');
});
