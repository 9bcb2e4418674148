import { backUp, photo, screenshot, WINDSOR } from '../search-screen';
import { tileOf, viewerOf } from '../viewer-screen';
import { expect, test } from './home';

test('the info panel has camera fields and a pin on bundled tiles, and a screenshot has no map', async ({
  phone,
}) => {
  await backUp(phone, [
    photo('river.jpg', { gps: WINDSOR, make: 'Canon', model: 'Canon EOS R5' }),
    screenshot(),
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
