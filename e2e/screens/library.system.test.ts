import { FILMSTRIP_FRAMES } from '@hearthroll/contracts';
import { drawScreenshot } from '@hearthroll/dev/samples/screenshot';
import { range } from 'es-toolkit';
import { expect, test } from '../support';
import { clip, LONG, scene, whenBackedUp } from './samples';
import { TOUR_PHONE_IN_UTC, tourOf } from './tour';

const CAMERA = {
  make: 'Apple',
  model: 'iPhone 15 Pro',
  lens: 'iPhone 15 Pro back triple camera 6.765mm f/1.78',
};
const LLANFAIRPWLL = { lat: 53.2214, lon: -4.2033 };
/** More than a shelf holds. */
const TOWN_COUNT = 12;

test('a library with nothing in it', async ({ newPhone }) => {
  const phone = await newPhone(TOUR_PHONE_IN_UTC);
  const { stop, stopWhileLoading, choose, openTab, leave } = await tourOf(phone);
  await stopWhileLoading('Library', '/timeline', () => phone.signIn());
  await stop('Library', 'empty', 'No photos backed up yet');
  await stopWhileLoading('Search', '/search/suggestions', () => openTab('Search'));
  await stop('Search', 'empty', 'Nothing to search yet');
  await stopWhileLoading('Albums', '/albums', () => openTab('Albums'));
  await stop('Albums', 'empty', 'Create your first album');
  await choose('Favourites');
  await stop('Category', 'empty', 'No favourites yet');
  await leave('Category');
  await stopWhileLoading('Countries', '/places', () => choose('Places'));
  await stop('Countries', 'empty', 'No places yet');
  await leave('Countries');
  await openTab('Settings');
  await stopWhileLoading('RecentlyDeleted', '/assets/deleted', () => choose('Recently deleted'));
  await stop('RecentlyDeleted', 'empty', 'Nothing recently deleted');
});

test('browsing and searching a full library', async ({ newPhone }) => {
  const phone = await newPhone(TOUR_PHONE_IN_UTC);
  await phone.page.clock.setSystemTime('2025-12-09T10:45:00Z');
  const { page, stop, stopAtDialog, button, press, choose, tick, openTab, leave } =
    await tourOf(phone);
  const photos = range(TOWN_COUNT).map(async (number) => ({
    fileName: `IMG_${number}.jpg`,
    content: await scene(2 * number, {
      ...CAMERA,
      takenAt: `${2024 - Math.max(0, number - 3)}-12-09 10:${59 - number}:00`,
      gps: number === 0 ? LLANFAIRPWLL : { lat: 50.8 + 0.3 * number, lon: -1.5 },
    }),
  }));
  await phone.roll.add([
    ...(await Promise.all(photos)),
    {
      fileName: 'Screenshot.png',
      content: await drawScreenshot(),
      libraryTimeMs: Date.UTC(2010, 5),
    },
  ]);
  await phone.signIn();
  const assets = await whenBackedUp(phone);

  await stop('Library', 'full', '4 items');
  // A busy computer can stretch a click until it is no tap.
  await expect
    .poll(async () => {
      if (await button('December 2020').isVisible()) return true;
      await page.getByRole('slider', { name: 'Go to month' }).click({ timeout: 5000 });
    })
    .toBe(true);
  await stopAtDialog('Library', 'Go to month');
  await choose('1 year ago');
  await stop('Memory', 'full', button('IMG_0'));
  await leave('Memory');
  await press('Select');
  await choose('IMG_0');
  await stop('Library', 'selecting', '1 selected');
  await press('More');
  await stopAtDialog('Library', '1 selected');
  await press('Favourite');

  await openTab('Albums');
  await stop('Albums', 'categories', button('Favourites, 1 item'));
  await choose('Screenshots');
  await stop('Category', 'full', '1 item');
  await leave('Category');
  await choose('Places');
  await stop('Countries', 'full', 'See all');
  await choose('See all towns');
  await stop('Places', 'country', `${TOWN_COUNT} items`);
  await choose(`${TOWN_COUNT} items`);
  await stop('Place', 'full', button('IMG_0'));
  await leave('Place', 'Places', 'Countries');

  await openTab('Search');
  await stop('Search', 'full', 'Cameras');
  await page.getByRole('searchbox').fill('llanfair');
  await stop('Search', 'suggestions', page.getByRole('group', { name: 'Suggestions' }));
  await page.getByRole('searchbox').fill('2024');
  await page.keyboard.press('Enter');
  await stop('Search', 'results', '4 results');
  await page.getByRole('searchbox').fill('qqqq');
  await stop('Search', 'no results', 'No results');

  await phone.account.media.delete(assets.slice(0, 5).map(({ id }) => id));
  await openTab('Settings');
  await choose('Recently deleted');
  await tick('checkbox', 'IMG_0');
  await stop('RecentlyDeleted', 'full', '1 selected');
  await press('Delete now');
  await stopAtDialog('RecentlyDeleted', 'for good');

  for (const [now, lastBackup] of [
    ['2025-12-10', 'Yesterday'],
    ['2026-01-01', 'Dec 9, 2025'],
  ]) {
    await phone.kill();
    await page.clock.setSystemTime(now);
    await phone.launch();
    await openTab('Settings');
    await choose(/^In progress/);
    await stop('InProgress', lastBackup, lastBackup);
  }
});

test('viewing, correcting and editing', async ({ newPhone }) => {
  const phone = await newPhone(TOUR_PHONE_IN_UTC);
  const { page, stop, stopAtDialog, stopWhileLoading, button, press, choose, tick, fill, leave } =
    await tourOf(phone);
  const content = await scene(12, { ...CAMERA, takenAt: '2024-09-25 10:00:00', gps: LLANFAIRPWLL });
  const parts = [{ role: 'motion', fileName: 'Live.mp4', content: await clip() }];
  const sameDay = { libraryTimeMs: Date.UTC(2024, 8, 25, 9) };
  await phone.roll.add([
    { ...sameDay, fileName: LONG.file, content, parts },
    { ...sameDay, fileName: 'Clip.mp4', content: await clip() },
    { ...sameDay, fileName: 'Broken.jpg', content: content.subarray(0, 4) },
  ]);
  await phone.signIn();
  await whenBackedUp(phone);
  await button('All backed up').waitFor();

  await press('Select');
  for (const name of [LONG.file, 'Clip.mp4']) await choose(name);
  await press('More');
  await page.getByRole('dialog', { name: '2 selected' }).waitFor();
  await press('Change date and time');
  await stop('Correct', 'dates', 'Shift all');
  await leave('Correct');
  await press('Stop selecting');

  await choose(LONG.file);
  await press('More');
  await stopAtDialog('Viewer', 'More', 'Write a caption');
  await fill({ Caption: LONG.text });
  await stop('Correct', 'caption', 'Only you see a caption');
  await press('Back');
  await stopAtDialog('Correct', 'Discard');
  await press('Save');
  await press('Info');
  await stop('Viewer', 'info', page.getByRole('img', { name: /^Map/ }));
  await press('Change location');
  await stop('Correct', 'location', 'Remove location');
  await fill({ Town: 'Llan' });
  await stop('Correct', 'towns', button(/^Llan/));
  await choose(/^Llan/);
  await stop('Correct', 'town', 'Remove the recorded location');
  await press('Back');
  await press('Discard');
  await press('Close');
  await stop('Viewer', 'photo', button('Play Live Photo'));

  await stopWhileLoading('Edit', '/assets/*/versions', () => press('Edit'));
  await tick('radio', 'Square');
  await stop('Edit', 'crop', '360 × 360');
  await press('Save');
  await stopAtDialog('Edit', 'Save changes', /^Replace this copy/);
  await press('Edit');
  await stop('Edit', 'edited', 'Revert to Original');
  await press('Cancel');
  await leave('Viewer');

  await choose('Broken.jpg');
  await stop('Viewer', 'no picture', 'No picture to show');
  await leave('Viewer');
  await choose('Clip.mp4');
  await stop('Viewer', 'video', page.locator('video'));
  await press('Edit');
  await press('Start later');
  const frames = page.getByTestId('screen-Edit').locator('img');
  await stop('Edit', 'trim', frames.nth(FILMSTRIP_FRAMES - 1));
});
