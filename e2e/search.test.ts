import { librarySearch } from '@hearthroll/client';
import { makeJpeg, makePng } from '@hearthroll/dev/testing/media-files';
import { groupPhoto } from '@hearthroll/dev/testing/portraits';
import { createModels } from '@hearthroll/device';
import { testOnDevice } from './own-device';
import { expect, type Phone } from './support';
import { tileOf, viewerOf } from './viewer-screen';

const test = testOnDevice({ createModels });

const LISBON = { lat: 38.7139, lon: -9.1394 };
const WINDSOR = { lat: 42.3175, lon: -83.039 };

const photo = async (fileName: string, options) => ({
  fileName,
  content: await makeJpeg({ width: 96, height: 72, takenAt: '2023-12-09 10:00:00', ...options }),
});

async function backUp(phone: Phone, files) {
  await phone.roll.add(await Promise.all(files));
  await phone.signIn();
  const states = async () =>
    (await phone.account.media.listAssets()).assets.map((asset) => asset.pictureState);
  await expect.poll(states).toEqual(files.map(() => 'ready'));
}

async function searchTabOf({ page }: Phone) {
  await page.getByRole('tab', { name: 'Search' }).click();
  const labelsIn = (place) => () =>
    place.getByRole('button').evaluateAll((buttons) => buttons.map((one) => one.ariaLabel));
  const tiles = labelsIn(page.getByTestId('asset-grid'));
  return {
    field: page.getByRole('searchbox', { name: 'Search your library' }),
    results: async () => (await tiles()).map((label) => label.split(',')[0]).sort(),
    suggestions: labelsIn(page.getByRole('group', { name: 'Suggestions' })),
    places: labelsIn(page.getByRole('group', { name: 'Places' })),
    heading: (name: string) => page.getByRole('heading', { name, exact: true }),
  };
}

test('two members search one device, and each finds only their own photos', async ({
  newPhone,
}) => {
  const [anna, ben] = [await newPhone(), await newPhone()];
  await Promise.all([
    backUp(anna, [
      photo('tram.jpg', { gps: LISBON }),
      photo('river.jpg', {
        gps: WINDSOR,
        make: 'Canon',
        model: 'Canon EOS R5',
        takenAt: '2021-07-01 10:00:00',
      }),
      { fileName: 'Screenshot.png', content: await makePng({ width: 72, height: 96 }) },
    ]),
    backUp(ben, [
      photo('castle.jpg', { gps: LISBON }),
      { fileName: 'IMG_1.jpg', content: await groupPhoto(3).resize(480).toBuffer() },
    ]),
  ]);
  for (const { account } of [anna, ben]) {
    await expect.poll(librarySearch(account.session).countUnindexed, { timeout: 200_000 }).toBe(0);
  }

  const bens = await searchTabOf(ben);
  await expect.poll(bens.places).toEqual(['See all places', 'Lisbon, Portugal, 1 item']);
  await bens.field.fill('lisbon 2023');
  await expect.poll(bens.results).toEqual(['castle.jpg']);
  await bens.field.fill('person');
  await expect.poll(bens.results).toEqual(['IMG_1.jpg']);
  await bens.field.fill('windsor');
  await bens.heading('No results').waitFor();
  expect(await bens.suggestions()).toEqual([]);

  const annas = await searchTabOf(anna);
  await annas.field.fill('person');
  await annas.heading('No results').waitFor();
  expect(await annas.suggestions()).toEqual([]);
  await annas.field.fill('lisbon 2023');
  await expect.poll(annas.results).toEqual(['tram.jpg']);
  await annas.field.fill('canon wi');
  await anna.press('canon Windsor, Canada');
  await expect.poll(annas.results).toEqual(['river.jpg']);

  await anna.press('Clear search');
  await anna.page.getByRole('button', { name: 'canon Windsor', exact: true }).waitFor();
  await anna.press('See all places');
  await anna.page.getByRole('checkbox', { name: 'Canada' }).click();
  await anna.press('Canada, 1 item');
  await expect.poll(annas.results).toEqual(['river.jpg']);
  await anna.page.getByRole('checkbox', { name: 'Lisbon' }).click();
  await expect.poll(annas.results).toEqual(['river.jpg', 'tram.jpg']);
});

test('the info panel has camera fields and a pin on bundled tiles, and a screenshot has no map', async ({
  phone,
}) => {
  await backUp(phone, [
    photo('river.jpg', { gps: WINDSOR, make: 'Canon', model: 'Canon EOS R5' }),
    { fileName: 'Screenshot.png', content: await makePng({ width: 72, height: 96 }) },
  ]);
  const viewer = viewerOf(phone);
  const map = viewer.info.getByRole('img', { name: /^Map/ });

  await tileOf(phone, 'river.jpg').click();
  await viewer.button('Info').click();
  for (const text of ['Canon EOS R5', '1/250 s', 'Windsor, Ontario, Canada']) {
    await viewer.info.getByText(text).waitFor();
  }
  await map.getByTestId('map-pin').waitFor();
  expect(await map.getAttribute('aria-label')).toBe('Map with a pin on Windsor, Ontario, Canada');
  for (const town of ['Windsor', 'Cleveland']) await map.getByText(town).waitFor();
  const tiles = () =>
    map
      .locator('img')
      .evaluateAll((images) => [
        ...new Set(images.map((image) => `${image.src.slice(0, 5)}${image.naturalWidth}`)),
      ]);
  await expect.poll(tiles).toEqual(['data:512']);
  await viewer.button('Close').click();
  await viewer.close();

  await tileOf(phone, 'Screenshot.png').click();
  await viewer.button('Info').click();
  await viewer.info.getByText('Screenshot.png').waitFor();
  expect(await map.count()).toBe(0);
});
