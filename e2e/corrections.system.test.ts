import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { assetsOf, viewing } from './editing-screen';
import { setPhoneLanguages } from './screens/in-page';
import { expect, test, type Phone } from './support';
import { tileOf } from './viewer-screen';

const LISBON = { lat: 38.7139, lon: -9.1394 };

const photo = (takenAt, gps?) =>
  makeJpeg({ width: 96, height: 72, takenAt, offset: '+01:00', gps });
const field = ({ page }: Phone, label) => page.getByLabel(label, { exact: true });
const says = ({ page }: Phone, text) =>
  page.getByText(text).filter({ visible: true }).last().waitFor();
const choose = ({ page }: Phone, name) => page.getByRole('button', { name }).first().click();
const told = ({ page }: Phone, hasText) => page.getByRole('alert').filter({ hasText }).waitFor();

async function chooseTown(phone: Phone, name) {
  await field(phone, 'Town').fill(name);
  await choose(phone, name);
}

test('one photo gets a caption, a date and a town, and loses and regains its location', async ({
  phone,
}) => {
  const { page, press } = phone;
  const content = await photo('2024-06-13 10:00:07', LISBON);
  const { screen, info, button, close } = await viewing(phone, { fileName: 'tram.jpg', content });
  let shared;
  async function sharesOriginal() {
    await button('Close').click();
    await button('Share').click();
    const handedOver = async () => (await phone.activity()).shared[0]?.url;
    await expect.poll(handedOver).not.toBe(shared);
    shared = await handedOver();
    await button('Info').click();
    return content.equals((await phone.sharedFiles())[0].bytes);
  }

  await button('Info').click();
  await press('Write a caption');
  await field(phone, 'Caption').fill('Grandma’s <b>birthday</b>');
  await press('Back');
  await press('Cancel');
  await press('Save');
  await info.getByText('Grandma’s <b>birthday</b>').waitFor();

  await press('Change date and time');
  await field(phone, 'Date').fill('1700-07-14');
  await says(phone, 'between the years 1826 and 2200');
  await field(phone, 'Date').fill('1985-07-14');
  await field(phone, 'Time').fill('23:30');
  await choose(phone, 'Time zone');
  await chooseTown(phone, 'Chicago');
  await press('Save');
  await info.getByText('Sunday, July 14, 1985').waitFor();
  await info.getByText(/11:30\sPM · UTC−05:00 · Changed/).waitFor();

  await press('Change location');
  await field(phone, 'Town').fill('Qqqq');
  await says(phone, 'No town has that name');
  await chooseTown(phone, 'Chicago');
  await page.getByRole('switch', { name: 'Remove the recorded location', checked: true }).click();
  await press('Save');
  await info.getByRole('img', { name: /Chicago/ }).waitFor();
  await info.getByText('still hold the location that the camera recorded').waitFor();
  expect(await sharesOriginal()).toBe(true);

  await press('Change location');
  await press('Remove location');
  await info.getByText('Files that you share have no location.').waitFor();
  expect(await sharesOriginal()).toBe(false);

  await press('Change location');
  await choose(phone, /Restore original location.*Lisbon/);
  await info.getByRole('img', { name: /Lisbon/ }).waitFor();
  expect(await sharesOriginal()).toBe(true);

  await press('Change date and time');
  await choose(phone, /Restore original date.*Jun 13, 2024/);
  await info.getByText('Thursday, June 13, 2024').waitFor();
  await button('Close').click();
  await screen.getByText('Grandma’s <b>birthday</b>').first().waitFor();
  await close();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('grandma');
  await page.keyboard.press('Enter');
  await page.getByTestId('asset-grid').getByRole('button', { name: 'tram.jpg' }).waitFor();
});

test('in Chinese, Info and the town picker name countries in Chinese', async ({ phone }) => {
  const content = await photo('2024-06-13 10:00:07', LISBON);
  const { info, button } = await viewing(phone, { fileName: 'tram.jpg', content });
  await button('Info').click();
  await info.getByText('Lisbon, Portugal').waitFor();

  await phone.page.evaluate(setPhoneLanguages, ['zh-CN']);
  await says(phone, 'Lisbon, 葡萄牙');
  await phone.press('更改位置');
  await field(phone, '城镇').fill('Windsor 英国');
  await choose(phone, /^Windsor.*英国/);
  await says(phone, 'England, 英国');
  expect(phone.requests.filter(({ path }) => path.includes('/countries'))).toHaveLength(1);
});

test('a selection is shifted, placed and captioned, and each can be undone', async ({ phone }) => {
  const { page, press } = phone;
  await phone.roll.add([
    { fileName: 'a.jpg', content: await photo('2024-06-13 22:00:00', LISBON) },
    { fileName: 'b.jpg', content: await photo('2024-06-13 23:45:10') },
    { fileName: 'c.jpg', content: await photo('2024-06-14 09:00:00') },
  ]);
  await phone.signIn();
  const each = (name) => async () => (await assetsOf(phone)).map((asset) => asset[name]);
  await expect.poll(each('pictureState')).toEqual(['ready', 'ready', 'ready']);
  const before = await assetsOf(phone);
  async function forBoth(action) {
    await press('Select');
    for (const name of ['b.jpg', 'a.jpg']) await tileOf(phone, name).click();
    await press('More');
    await press(action);
  }
  async function undo() {
    await press('Undo');
    await expect.poll(() => assetsOf(phone)).toEqual(before);
  }
  const tileOn = (name, day) => tileOf(phone, name).and(page.getByLabel(day)).waitFor();
  await tileOn('a.jpg', 'June 13, 2024');
  await tileOn('b.jpg', 'June 13, 2024');

  await forBoth('Change date and time');
  await field(phone, 'Date').fill('2024-06-15');
  await field(phone, 'Time').fill('22:30');
  await says(phone, 'All of them move 2 days 30 min later.');
  await press('Save');
  await tileOn('b.jpg', 'June 16, 2024');
  expect(await each('takenAt')()).toEqual([
    '2024-06-16T00:15:10+01:00',
    '2024-06-15T22:30:00+01:00',
    '2024-06-14T09:00:00+01:00',
  ]);
  await undo();

  await forBoth('Change location');
  await chooseTown(phone, 'Kyoto');
  await press('Save');
  await told(phone, 'Location changed for 2 items');
  expect(await each('placeName')()).toEqual([null, 'Kyoto, Japan', 'Kyoto, Japan']);
  expect(await each('fileHasLocation')()).toEqual([false, false, false]);
  await undo();

  await forBoth('Write a caption');
  await field(phone, 'Caption').fill('Fireworks');
  await phone.setNetwork('none');
  await press('Save');
  await told(phone, /reach/);
  await phone.setNetwork('wifi');
  await page.getByText(/reach/).first().waitFor({ state: 'hidden' });
  await press('Save');
  await told(phone, 'Caption saved for 2 items');
  expect(await each('caption')()).toEqual([null, 'Fireworks', 'Fireworks']);
  await undo();
});
