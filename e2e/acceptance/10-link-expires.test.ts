import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@hearthroll/contracts';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { readZip } from '@hearthroll/dev/testing/zip';
import { shareForADay } from '../link-screen';
import { expect, testOnDevice } from '../support';

let daysAhead = 0;
const test = testOnDevice({ now: () => Date.now() + Math.round(daysAhead * DAY_MS) });

async function download(page, name) {
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name }).click(),
  ]);
  return { name: saved.suggestedFilename(), bytes: await readFile(await saved.path()) };
}

test('a link for 1 day gives a browser the originals, and then the expired page', async ({
  phone,
}) => {
  daysAhead = 0;
  const content = await makeJpeg();
  const { asset, url, guest, expired } = await shareForADay(phone, {
    fileName: 'lake.jpg',
    content,
  });

  daysAhead = 0.99;
  expect((await guest.reload()).status()).toBe(200);
  const zip = await download(guest, 'Download all');
  expect([zip.name, await readZip(zip.bytes)]).toEqual([
    'Summer.zip',
    [{ name: 'lake.jpg', sha256: asset.contentHash }],
  ]);
  await guest.getByRole('link', { name: 'lake.jpg' }).click();
  expect(await download(guest, 'Download original')).toEqual({ name: 'lake.jpg', bytes: content });

  daysAhead = 1;
  await guest.goto(url);
  await expired.waitFor();
});
