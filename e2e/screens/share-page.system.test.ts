import { launchChromium } from '@hearthroll/dev/preview/chromium';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { useHome } from '../../services/device/src/__tests__/support';
import { share } from '../../services/device/src/links/__tests__/support';
import { watchForProblems } from '../support/page-problems';
import { enlargeRem } from './in-page';
import { inspectorOf, SMALL_PHONE } from './inspector';
import { clip, LONG, scene, WHILE_THE_DEVICE_WORKS } from './samples';

const home = useHome();

test('the share page', async () => {
  const { api } = home;
  const upload = (bytes: Buffer, filename: string) =>
    api.upload(bytes, { filename, libraryTimeMs: Date.parse('2024-11-28T10:45Z') });
  await upload(await clip(), 'Clip.mp4');
  await upload(Buffer.from('Not a picture'), 'Broken.jpg');
  for (const number of range(5)) {
    await upload(await scene(3 * number), `${number}_${LONG.file}`);
  }
  const states = async () => (await api.list()).map(({ pictureState }) => pictureState);
  await expect.poll(states, WHILE_THE_DEVICE_WORKS).not.toContain('pending');
  const full = await share(api, await api.list(), { title: LONG.album });
  const empty = await share(api, []);

  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const context = await browser.newContext({ viewport: SMALL_PHONE, reducedMotion: 'reduce' });
  const problems = watchForProblems(context);
  const page = await context.newPage();

  async function visit(name: string, url: string, fileName?: string) {
    async function speak(language: string) {
      await page.setExtraHTTPHeaders({ 'accept-language': language });
      await page.goto(url);
      if (!fileName) return;
      await page.getByRole('link', { name: fileName }).first().click();
      await page.locator('[role=dialog]:focus').waitFor();
    }
    await page.emulateMedia({ colorScheme: 'light' });
    await speak('en');
    const subject = { ground: 'html', axe: { context: 'html' }, enlarge: enlargeRem, speak };
    await inspectorOf(page, subject)(`SharePage-${name}`);
  }

  await visit('full', full.url);
  await visit('photo', full.url, LONG.file);
  await visit('video', full.url, 'Clip.mp4');
  await visit('no-picture', full.url, 'Broken.jpg');
  await visit('empty', empty.url);
  await api.call('DELETE', `/links/${empty.id}`);
  await visit('expired', empty.url);
  expect(problems).toEqual([]);
});
