import { librarySearch } from '@hearthroll/client';
import { makeJpeg, makePng } from '@hearthroll/dev/testing/media-files';
import { expect, type Phone } from './support';

export const LISBON = { lat: 38.7139, lon: -9.1394 };
export const WINDSOR = { lat: 42.3175, lon: -83.039 };

export const photo = async (fileName: string, options) => ({
  fileName,
  content: await makeJpeg({ width: 96, height: 72, takenAt: '2023-12-09 10:00:00', ...options }),
});

export const screenshot = async () => ({
  fileName: 'Screenshot.png',
  content: await makePng({ width: 72, height: 96 }),
});

export async function backUp(phone: Phone, files) {
  await phone.roll.add(await Promise.all(files));
  await phone.signIn();
  const states = async () =>
    (await phone.account.media.listAssets()).assets.map((asset) => asset.pictureState);
  await expect.poll(states).toEqual(files.map(() => 'ready'));
}

/** Opens it once all of the account's photos can be found. */
export async function searchTabOf({ page, account }: Phone) {
  await expect.poll(librarySearch(account.session).countUnindexed).toBe(0);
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
