import sharp from 'sharp';
import { TILE_PIXELS, TILE_POINTS } from '../projection';
import { sceneAround } from '../scene';

const [WIDTH, HEIGHT] = [350, 176];

async function colourUnderPin(lat, lon, scheme = 'light') {
  const [under, ...others] = sceneAround({ lat, lon }, WIDTH, HEIGHT, scheme)
    .map(({ png, corner }) => ({ png, at: [WIDTH / 2 - corner.left, HEIGHT / 2 - corner.top] }))
    .filter(({ at }) => at.every((points) => points >= 0 && points < TILE_POINTS));
  expect(others).toEqual([]);
  const [left, top] = under.at.map((points) => Math.floor((points * TILE_PIXELS) / TILE_POINTS));
  const pixel = sharp(Buffer.from(under.png, 'base64')).extract({ left, top, width: 1, height: 1 });
  return (await pixel.raw().toBuffer()).toString('hex');
}

const [LAND, WATER] = ['f6f4ec', 'bfdff7'];

test.each([
  ['Madrid', 40.42, -3.7, LAND],
  ['the sea off Lisbon', 38.6, -9.7, WATER],
  ['Lake Erie', 42.1, -81.3, WATER],
  ['Chukotka, on the date line', 67.5, 180, LAND],
  ['the Pacific, on the date line', 10, -180, WATER],
  ['the North Pole', 90, 0, WATER],
  ['the South Pole', -90, 0, LAND],
])('the pin for %s stands where it should', async (_, lat, lon, colour) => {
  expect(await colourUnderPin(lat, lon)).toBe(colour);
});

test('the dark theme has the same tiles in its own colours', async () => {
  expect(await colourUnderPin(40.42, -3.7, 'dark')).toBe('2b3b50');
});
