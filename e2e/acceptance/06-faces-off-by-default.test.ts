import { pictureOf } from '@hearthroll/dev/stand-ins/models';
import { backUp, searchTabOf } from '../search-screen';
import { expect, test } from './home';

test('a new account has face recognition off, and no People chip until it is on', async ({
  phone,
}) => {
  const { page } = phone;
  const people = page.getByRole('group', { name: 'People' });
  const faceSwitch = page.getByRole('switch', { name: 'Face recognition' });
  await backUp(
    phone,
    ['a.png', 'b.png'].map(async (fileName) => ({ fileName, content: await pictureOf('ada') })),
  );

  const search = await searchTabOf(phone);
  await search.field.fill('dog');
  await search.field.press('Enter');
  await expect.poll(search.results).toEqual(['a.png', 'b.png']);
  await phone.press('Clear search');
  await page.getByRole('group', { name: 'Recent' }).waitFor();
  expect(await people.count()).toBe(0);
  await page.getByRole('tab', { name: 'Settings' }).click();
  expect(await faceSwitch.isChecked()).toBe(false);

  await faceSwitch.click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await people.getByRole('checkbox').waitFor();
});
