import { readFile } from 'node:fs/promises';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { readZip } from '@hearthroll/dev/testing/zip';
import { onTestFinished, vi } from 'vitest';
import { expect, test } from './support';

const DAY_MS = 86_400_000;

async function download(page, name) {
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name }).click(),
  ]);
  return { name: saved.suggestedFilename(), bytes: await readFile(await saved.path()) };
}

test('a link made in the app gives a browser the originals until it expires or is revoked', async ({
  phone,
}) => {
  const { page, account } = phone;
  const content = await makeJpeg();
  await phone.roll.add([{ fileName: 'lake.jpg', content }]);
  await phone.signIn();
  const backedUp = async () => (await account.media.listAssets()).assets[0];
  await expect.poll(backedUp).toMatchObject({ pictureState: 'ready' });
  const { id, contentHash } = await backedUp();
  await account.session.call('POST', '/albums', { title: 'Summer', assetIds: [id] });

  await page.getByRole('tab', { name: 'Albums' }).click();
  await page.getByRole('button', { name: /^Summer/ }).click();
  await phone.press('Share link');
  await page.getByText('Opens only on your home network').waitFor();
  async function newLink() {
    await page.getByRole('radio', { name: '1 day' }).click();
    await phone.press('Create link');
    await phone.press('Copy link');
    return (await phone.activity()).copiedText;
  }
  const url = await newLink();
  await page.getByRole('dialog').getByRole('button', { name: 'Share', exact: true }).click();
  await expect.poll(phone.activity).toMatchObject({ sharedText: url });

  const guest = await page.context().browser().newPage();
  const expired = guest.getByRole('heading', { name: 'This link has expired' });
  await guest.goto(url);
  const zip = await download(guest, 'Download all');
  expect([zip.name, await readZip(zip.bytes)]).toEqual([
    'Summer.zip',
    [{ name: 'lake.jpg', sha256: contentHash }],
  ]);
  await guest.getByRole('link', { name: 'lake.jpg' }).click();
  expect(await download(guest, 'Download original')).toEqual({ name: 'lake.jpg', bytes: content });
  await page.getByText('1 view', { exact: true }).waitFor();

  async function revoke() {
    await phone.press('Revoke');
    await phone.press('Revoke link');
  }
  await phone.setNetwork('none');
  await revoke();
  await page.getByText('This link may still work').waitFor();
  expect((await guest.reload()).status()).toBe(200);

  await phone.setNetwork('wifi');
  await page.getByText('2 views', { exact: true }).waitFor();
  await revoke();
  await page.getByText('Revoked', { exact: true }).waitFor();
  await guest.reload();
  await expired.waitFor();

  await guest.goto(await newLink());
  const realNow = Date.now;
  const clock = vi.spyOn(Date, 'now').mockImplementation(() => realNow() + 0.99 * DAY_MS);
  onTestFinished(() => clock.mockRestore());
  expect((await guest.reload()).status()).toBe(200);
  clock.mockImplementation(() => realNow() + DAY_MS);
  await guest.reload();
  await expired.waitFor();
});
