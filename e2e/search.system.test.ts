import { backUp, LISBON, photo, screenshot, searchTabOf, WINDSOR } from './search-screen';
import { expect, test } from './support';

test('a suggestion completes a search, which is remembered, and chips choose places', async ({
  phone,
}) => {
  await backUp(phone, [
    photo('tram.jpg', { gps: LISBON }),
    photo('river.jpg', { gps: WINDSOR, make: 'Canon', model: 'Canon EOS R5' }),
    screenshot(),
  ]);
  const search = await searchTabOf(phone);
  await search.field.fill('canon wi');
  await phone.press('canon Windsor, Canada');
  await expect.poll(search.results).toEqual(['river.jpg']);

  await phone.press('Clear search');
  await phone.page.getByRole('button', { name: 'canon Windsor', exact: true }).waitFor();
  await phone.press('See all places');
  await phone.page.getByRole('checkbox', { name: 'Canada' }).click();
  await phone.press('Canada, 1 item');
  await expect.poll(search.results).toEqual(['river.jpg']);
  await phone.page.getByRole('checkbox', { name: 'Lisbon' }).click();
  await expect.poll(search.results).toEqual(['river.jpg', 'tram.jpg']);
});
