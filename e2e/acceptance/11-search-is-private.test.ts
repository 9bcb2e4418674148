import { backUp, LISBON, photo, searchTabOf, WINDSOR } from '../search-screen';
import { expect, test } from './home';

test('two members search one device, and each finds only their own photos', async ({
  newPhone,
}) => {
  const [anna, ben] = [await newPhone(), await newPhone()];
  await backUp(anna, [photo('tram.jpg', { gps: LISBON }), photo('river.jpg', { gps: WINDSOR })]);
  await backUp(ben, [photo('castle.jpg', { gps: LISBON })]);
  const [annas, bens] = [await searchTabOf(anna), await searchTabOf(ben)];

  await expect.poll(bens.places).toEqual(['See all places', 'Lisbon, 1 item, Portugal']);
  // The stand-in models see a dog in every picture.
  await bens.field.fill('dog');
  await expect.poll(bens.results).toEqual(['castle.jpg']);
  await bens.field.fill('windsor');
  await bens.heading('No results').waitFor();
  expect(await bens.suggestions()).toEqual([]);
  await bens.field.fill('lisbon 2023');
  await expect.poll(bens.results).toEqual(['castle.jpg']);

  await annas.field.fill('castle');
  await annas.heading('No results').waitFor();
  expect(await annas.suggestions()).toEqual([]);
  await annas.field.fill('lisbon 2023');
  await expect.poll(annas.results).toEqual(['tram.jpg']);
  await annas.field.fill('dog');
  await expect.poll(annas.results).toEqual(['river.jpg', 'tram.jpg']);
});
