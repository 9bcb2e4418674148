import { libraryPeople, librarySearch } from '@hearthroll/client';
import { groupPhoto } from '@hearthroll/dev/testing/portraits';
import { serveTinySiglip } from '@hearthroll/dev/testing/tiny-siglip';
import { createModels } from '@hearthroll/device';
import { noop } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, vi } from 'vitest';
import { expect, testOnDevice } from './support';

const WHILE_MODELS_RUN = { timeout: 200_000 };
const onDownload = vi.fn();
const source = await serveTinySiglip(onDownload);
afterAll(() => source.stop());

const test = testOnDevice({ createModels, freeTextSource: { url: source.url } });

test('people are found, named, corrected, merged, hidden and deleted, by the real models', async ({
  rig,
  newPhone,
}) => {
  const phone = await newPhone({ account: await rig.newAccount('owner') });
  const { page, press } = phone;
  const open = (name) => page.getByRole('tab', { name }).click();
  const see = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();
  const choose = (name) => page.getByRole('button', { name }).first().click();
  const faceSwitch = page.getByRole('switch', { name: 'Face recognition' });
  const chips = page.getByRole('group', { name: 'People' }).getByRole('checkbox');
  const tiles = page.getByTestId('asset-grid').getByRole('button', { name: /Backed up$/ });
  const search = async (words) => {
    await page.getByRole('searchbox').fill(words);
    await page.keyboard.press('Enter');
  };
  const untilFound = (q, count) =>
    expect
      .poll(
        async () => (await librarySearch(phone.account.session).assets({ q })).assets,
        WHILE_MODELS_RUN,
      )
      .toHaveLength(count);

  const meadow = sharp({ create: { width: 80, height: 60, channels: 3, background: 'green' } });
  await phone.roll.add([
    { fileName: 'a.jpg', content: await groupPhoto(3).resize(900).toBuffer() },
    { fileName: 'b.jpg', content: await groupPhoto(3).resize(1000).flop().toBuffer() },
    { fileName: 'c.png', content: await meadow.png().toBuffer() },
  ]);
  await phone.signIn();
  await open('Search');
  await untilFound('person', 2);
  await search('person');
  await expect.poll(() => tiles.count()).toBe(2);
  await search('');

  await open('Settings');
  await faceSwitch.click();
  await open('Search');
  await expect.poll(() => chips.count(), WHILE_MODELS_RUN).toBe(3);
  await press('See all people');
  const unnamed = page.getByRole('button', { name: 'No name yet, 2 photos' });
  await expect.poll(() => unnamed.count(), WHILE_MODELS_RUN).toBe(3);
  await unnamed.first().click();
  await press('Name');
  await press('Save');
  await see('Give a name of up to 60 characters.');
  await page.getByRole('textbox', { name: 'Name' }).fill('Zoë');
  await press('Save');
  await page.getByRole('heading', { name: 'Zoë' }).waitFor();
  await expect.poll(() => tiles.count()).toBe(2);

  await press('Review');
  await page.getByRole('checkbox', { name: 'Face 1' }).click();
  await press('Move 1 face');
  await press('Someone new');
  await see('1 face moved');
  await expect.poll(() => page.getByRole('checkbox', { name: 'Face' }).count()).toBe(1);
  await press('Back');
  await expect.poll(() => tiles.count()).toBe(1);

  await press('Merge');
  await choose('No name yet, 1 photo');
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();
  await expect.poll(() => tiles.count()).toBe(2);
  await press('Back');
  await unnamed.first().click();
  await press('Hide');
  await see('Hidden from Search');
  await press('Back');
  await expect.poll(() => unnamed.count()).toBe(1);
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await unnamed.waitFor();
  await press('Back');

  await expect.poll(() => chips.count()).toBe(2);
  await search('zoe');
  await expect.poll(() => tiles.count()).toBe(2);
  await search('');
  await page.getByRole('checkbox', { name: 'Zoë, 2 photos' }).click();
  await expect.poll(() => tiles.count()).toBe(2);

  await open('Settings');
  let finishDownload = noop;
  onDownload.mockImplementation(
    (name) => name.includes('text_model') && new Promise((resolve) => (finishDownload = resolve)),
  );
  await page.getByRole('switch', { name: 'Search by description' }).click();
  await press('Download');
  await page.getByRole('progressbar', { name: 'Getting the search model' }).waitFor();
  await expect.poll(() => finishDownload).not.toBe(noop);
  finishDownload();

  await faceSwitch.click();
  await press('Turn off');
  await see('Faces and people deleted');
  expect((await libraryPeople(phone.account.session).list()).people).toEqual([]);
  await see('birthday cake on the beach');
  await open('Search');
  await page.getByRole('group', { name: 'Recent' }).waitFor();
  expect(await chips.or(page.getByText('Zoë')).count()).toBe(0);
  await expect.poll(librarySearch(phone.account.session).countUnindexed, WHILE_MODELS_RUN).toBe(0);
  await search('a green field');
  await expect.poll(() => tiles.count()).toBe(1);
});
