import { createAlbums } from '@hearthroll/client';
import { makeDng, makeJpeg, makePng, makeVideo } from '@hearthroll/dev/testing/media-files';
import { keysIn } from './phone-stores';
import { expect, test, type Phone } from './support';
import { tileOf, viewerOf } from './viewer-screen';

const LISBON = { lat: 38.7139, lon: -9.1394 };
const PORTO = { lat: 41.15, lon: -8.61 };
const WINDSOR = { lat: 42.3175, lon: -83.039 };

const photo = (takenAt, gps?) => makeJpeg({ width: 96, height: 72, takenAt, gps });
const labelsIn = (place) => () =>
  place.getByRole('button').evaluateAll((buttons) => buttons.map((one) => one.ariaLabel));
const shelf = ({ page }: Phone, name) => page.getByRole('group', { name });
const memories = (phone: Phone) => labelsIn(shelf(phone, 'On this day'));
const listed = ({ page }: Phone) => page.getByTestId('asset-grid');
const names = (phone: Phone) => async () =>
  (await labelsIn(listed(phone))()).map((label) => label.split(',')[0]);
const open = (phone: Phone, name) => listed(phone).getByRole('button', { name }).click();
const openTab = ({ page }: Phone, name) => page.getByRole('tab', { name }).click();
const offers = ({ page }: Phone, name) => page.getByRole('button', { name, exact: true }).waitFor();
const savedAnswers = async (phone: Phone) =>
  (await keysIn(phone, 'storage')).flatMap((key) => key.split('/answers/')[1] ?? []);

async function backUp(phone: Phone, now: string, files) {
  await phone.page.clock.setSystemTime(now);
  for (const [fileName, content] of Object.entries(files)) {
    await phone.roll.add([{ fileName, content: await content }]);
  }
  await phone.signIn();
  const states = async () =>
    (await phone.account.media.listAssets()).assets.map((asset) => asset.pictureState);
  await expect.poll(states).toEqual(Object.keys(files).map(() => 'ready'));
}

test('On this day has a card a year, holds still in a selection, and follows deletes and midnight', async ({
  newPhone,
}) => {
  // It is the 10th in UTC already.
  const phone = await newPhone({ timeZone: 'America/Los_Angeles' });
  const { page, press, account } = phone;
  await backUp(phone, '2025-12-09T20:00:00-08:00', {
    'cake.jpg': photo('2024-12-09 15:00:00'),
    'candles.jpg': photo('2024-12-09 16:00:00'),
    'snow.jpg': photo('2020-12-09 10:00:00'),
    'sledge.jpg': photo('2022-12-10 10:00:00'),
    'Bildschirmfoto 2023-12-09 um 10.15.00.png': makePng(),
  });
  const [lastYear, earlier] = ['1 year ago, 2024 · 2 items', '5 years ago, 2020 · 1 item'];
  await expect.poll(memories(phone)).toEqual([lastYear, earlier]);

  await press(lastYear);
  await page.getByText('Monday, December 9, 2024', { exact: true }).waitFor();
  await expect.poll(names(phone)).toEqual(['candles.jpg', 'cake.jpg']);
  await open(phone, 'candles.jpg');
  await viewerOf(phone).button('Delete').click();
  await offers(phone, 'Undo');
  await viewerOf(phone).close();
  await press('Back');
  await expect.poll(memories(phone)).toEqual(['1 year ago, 2024 · 1 item', earlier]);

  await press('Select');
  const { assets } = await account.media.listAssets();
  await account.media.delete(
    assets.filter((one) => /cake|snow/.test(one.fileName)).map(({ id }) => id),
  );
  await tileOf(phone, 'cake.jpg').waitFor({ state: 'detached' });
  expect(await shelf(phone, 'On this day').getByRole('button', { disabled: true }).count()).toBe(2);
  await press('Stop selecting');
  await shelf(phone, 'On this day').waitFor({ state: 'detached' });

  await page.clock.setSystemTime('2025-12-09T23:59:30-08:00');
  await page.clock.fastForward('01:00');
  await expect.poll(memories(phone)).toEqual(['3 years ago, 2022 · 1 item']);
});

test('Albums opens each category and place, and a favourite shows at once', async ({ phone }) => {
  const { page, press } = phone;
  await backUp(phone, '2025-01-01T12:00:00Z', {
    'tram.jpg': photo('2024-06-13 10:00:00', LISBON),
    'castle.jpg': photo('2024-06-12 10:00:00', LISBON),
    'bridge.jpg': photo('2024-06-11 10:00:00', PORTO),
    'river.dng': makeDng({ width: 96, height: 72, takenAt: '2024-06-10 10:00:00', gps: WINDSOR }),
    'song.mp4': makeVideo({ width: 64, height: 48, createdAt: '2024-06-09T10:00:00Z' }),
    '截屏2024-06-08 10.00.00.png': makePng(),
  });
  await openTab(phone, 'Albums');
  for (const [card, name] of [
    ['Videos', 'song.mp4'],
    ['RAW', 'river.dng'],
    ['Screenshots', '截屏2024-06-08 10.00.00.png'],
  ]) {
    await press(`${card}, 1 item`);
    await expect.poll(names(phone)).toEqual([name]);
    await press('Back');
  }

  await offers(phone, 'Favourites, Nothing yet');
  await press('Places, 2 countries · 3 towns');
  await expect
    .poll(labelsIn(shelf(phone, 'Canada')))
    .toEqual(['All photos, 1 item', 'Windsor, 1 item']);
  await press('All photos, 3 items');
  await expect.poll(names(phone)).toEqual(['tram.jpg', 'castle.jpg', 'bridge.jpg']);
  await press('Back');
  await press('Lisbon, 2 items');
  await expect.poll(names(phone)).toEqual(['tram.jpg', 'castle.jpg']);
  await press('Select');
  await open(phone, 'castle.jpg');
  await press('Favourite');
  await offers(phone, 'Select');
  await press('Back');
  await shelf(phone, 'Portugal').waitFor();
  await press('Back');

  await press('Favourites, 1 item');
  await open(phone, 'castle.jpg');
  await viewerOf(phone).button('Remove favourite').click();
  await page.getByText('No favourites yet').waitFor();
});

test('memories and the Albums tab are there out of reach, until the account signs out', async ({
  phone,
}) => {
  const { page, press, account } = phone;
  await backUp(phone, '2025-06-13T12:00:00Z', { 'tram.jpg': photo('2024-06-13 10:00:00', LISBON) });
  const { assets } = await account.media.listAssets();
  await createAlbums(account.session).create('Summer', [assets[0].id]);
  async function seesEverything() {
    await offers(phone, '1 year ago, 2024 · 1 item');
    await openTab(phone, 'Albums');
    await offers(phone, 'Summer, 1 item');
    await offers(phone, 'Places, 1 country · 1 town');
  }
  await seesEverything();
  await expect
    .poll(() => savedAnswers(phone))
    .toEqual(['albums', 'categories', 'folders', 'memories']);

  await phone.kill();
  phone.link.setFault('dropped');
  await phone.launch();
  await seesEverything();

  phone.link.setFault(null);
  await openTab(phone, 'Settings');
  await press('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => savedAnswers(phone)).toEqual([]);
});
