import { useSearchableHome } from '../../search/__tests__/home.mocked';
import { DAY_MS, EMPTY_EXIF, rememberedDays } from '@hearthroll/contracts';
import { makeDng, makeJpeg, makePng, makeVideo } from '@hearthroll/dev/testing/media-files';
import { range } from 'es-toolkit';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { holdLocks, outcomeOf } from '../../__tests__/support';
import { isScreenshot } from '../../search/screenshots';

const home = useSearchableHome();

const TODAY = '2025-12-09';
const LISBON = { lat: 38.7139, lon: -9.1394 };
const PORTO = { lat: 41.15, lon: -8.61 };
const CANON = { make: 'Canon', model: 'Canon EOS R5' };
const shot = (takenAt, more) => ({ width: 64, height: 48, takenAt, offset: '-08:00', ...more });
const assets = {};

beforeAll(async () => {
  const files = {
    // Still the 9th where it was taken, though the 10th in UTC; and the other way round.
    'evening.jpg': makeJpeg(shot('2023-12-09 20:45:00', { gps: LISBON })),
    'eve.jpg': makeJpeg(shot('2023-12-08 20:45:00', { gps: PORTO })),
    'morning.jpg': makeJpeg(shot('2023-12-09 08:00:00')),
    'song.mp4': makeVideo({ width: 64, height: 48, localTime: '2023-12-09T22:00:00-0800' }),
    'old.jpg': makeJpeg(shot('1998-12-09 12:00:00')),
    'today.jpg': makeJpeg(shot(`${TODAY} 07:00:00`)),
    'Screenshot_20221209-101500.png': makePng(),
    'IMG_0007.JPG': makeJpeg(shot('2023-12-09 12:00:00', { comment: 'Screenshot' })),
    'IMG_20211209_101500.jpg': Buffer.from('No picture at all'),
    'leap.jpg': makeJpeg(shot('2020-02-29 12:00:00')),
    'lone.dng': makeDng(shot('2020-02-28 12:00:00')),
    'pair.jpg': makeJpeg(shot('2019-05-05 12:00:00', CANON)),
    'pair.dng': makeDng(shot('2019-05-05 12:00:00', CANON)),
  };
  await Promise.all(
    Object.entries(files).map(async ([filename, bytes]) => {
      assets[filename] = await home.api.add(await bytes, { filename });
    }),
  );
  await home.indexed();
});

const memories = async (today = TODAY, api = home.api) =>
  (await api.get(`/memories?today=${today}`)).memories.map(
    ({ year, count, cover }) => `${year} ${count} ${cover.fileName}`,
  );
const categories = async (api = home.api) =>
  (await api.get('/categories')).categories.map(
    ({ category, count, cover }) => `${category} ${count} ${cover?.fileName ?? '-'}`,
  );
const favour = (name, favourite) =>
  home.api.post('/assets/favourite', { assetIds: [assets[name].id], favourite });

/** File names, through pages of one. */
async function namesAt(route, query = {}, api = home.api) {
  const page = await api.get(`${route}?${new URLSearchParams({ ...query, limit: 1 })}`);
  const rest = page.nextCursor
    ? await namesAt(route, { ...query, cursor: page.nextCursor }, api)
    : [];
  return [...page.assets.map(({ fileName }) => fileName), ...rest];
}

test('memories are earlier years of the local day, without screenshots or broken files', async () => {
  expect(await memories()).toEqual(['2023 3 evening.jpg', '1998 1 old.jpg']);
  const of2023 = ['song.mp4', 'evening.jpg', 'morning.jpg'];
  expect(await namesAt('/memories/assets', { today: TODAY, year: 2023 })).toEqual(of2023);
  expect(await namesAt('/memories/assets', { today: TODAY })).toEqual([...of2023, 'old.jpg']);
  expect(await namesAt('/memories/assets', { today: TODAY, year: 2025 })).toEqual([]);
  expect(await memories('2025-12-10')).toEqual([]);
});

test('29 February is remembered on the 28th in a year that lacks it', async () => {
  expect(await memories('2025-02-28')).toEqual(['2020 2 leap.jpg']);
  expect(await memories('2025-03-01')).toEqual([]);
  expect(await memories('2024-02-28')).toEqual(['2020 1 lone.dng']);
  expect(await memories('2024-02-29')).toEqual(['2020 1 leap.jpg']);
});

test.each([2027, 2028, 2100])('%i remembers each earlier day exactly once', (year) => {
  const daysOf = (from, to) =>
    range(Date.UTC(from, 0), Date.UTC(to, 0), DAY_MS).map((ms) =>
      new Date(ms).toISOString().slice(0, 10),
    );
  const remembered = daysOf(year, year + 1).flatMap(rememberedDays);
  expect(remembered.sort().join()).toBe(daysOf(1826, year).join());
});

test('memories and counts follow a delete, a restore and a corrected date', async () => {
  const assetIds = [assets['old.jpg'].id, assets['song.mp4'].id];
  await home.api.post('/assets/delete', { assetIds });
  expect(await memories()).toEqual(['2023 2 evening.jpg']);
  await expect.poll(categories).toContain('video 0 -');
  await home.api.post('/assets/restore', { assetIds });

  const date = (takenAt) =>
    home.api.post('/assets/corrections', {
      source: 'user',
      corrections: [{ assetId: assetIds[0], takenAt }],
    });
  await date('1997-07-01T12:00:00+01:00');
  await home.indexed();
  expect(await memories()).toEqual(['2023 3 evening.jpg']);
  expect(await memories('2025-07-01')).toEqual(['1997 1 old.jpg']);
  await date(assets['old.jpg'].takenAt);
  await home.indexed();
});

test('categories have counts, covers and pages, and places are counted', async () => {
  expect(await categories()).toEqual([
    'favourite 0 -',
    'video 1 song.mp4',
    'raw 2 lone.dng',
    'screenshot 2 IMG_0007.JPG',
  ]);
  expect(await namesAt('/categories/raw/assets')).toEqual(['lone.dng', 'pair.jpg']);
  expect(await namesAt('/categories/screenshot/assets')).toEqual([
    'IMG_0007.JPG',
    'Screenshot_20221209-101500.png',
  ]);
  expect((await home.api.get('/categories')).places).toMatchObject({
    countryCount: 1,
    townCount: 2,
    cover: { placeName: expect.stringContaining('Portugal') },
  });
});

test('a favourite shows at once, and becomes the cover, while the index is held up', async () => {
  await holdLocks(home.device.databaseUrl, 'lock table search_entries in share mode');

  await favour('morning.jpg', true);
  expect(await namesAt('/categories/favourite/assets')).toEqual(['morning.jpg']);
  expect(await categories()).toContain('favourite 1 morning.jpg');
  expect(await memories()).toContain('2023 3 morning.jpg');
  await favour('morning.jpg', false);
  expect(await namesAt('/categories/favourite/assets')).toEqual([]);
});

test('another account sees none of it', async () => {
  await favour('eve.jpg', true);
  onTestFinished(() => favour('eve.jpg', false));
  const other = await home.join('member');
  await other.add(await makeJpeg(shot('2023-12-09 09:00:00')), { filename: 'own.jpg' });
  await home.indexed(other);

  expect(await memories(TODAY, other)).toEqual(['2023 1 own.jpg']);
  expect(await namesAt('/memories/assets', { today: TODAY }, other)).toEqual(['own.jpg']);
  const list = await other.get('/categories');
  expect(list.places).toEqual({ countryCount: 0, townCount: 0, cover: null });
  for (const { category, ...rest } of list.categories) {
    expect(rest).toEqual({ count: 0, cover: null });
    expect(await namesAt(`/categories/${category}/assets`, {}, other)).toEqual([]);
  }
});

test.each([
  '/memories',
  '/memories?today=2025-02-29',
  `/memories/assets?today=${TODAY}&year=last`,
  '/categories/selfies/assets',
  '/categories/video/assets?cursor=nonsense',
])('%s is refused', async (path) => {
  expect(await outcomeOf(home.api.call('GET', path))).toBe('400 BAD_REQUEST');
});

test('a screenshot is known by its name, however that was spelt on its way', () => {
  const named = (fileName, more) =>
    isScreenshot({ kind: 'photo', exif: EMPTY_EXIF, fileName, ...more });
  const names = [
    'Screenshot_2024-07-08-21-41-05-123_com.app.jpg',
    'Screen Shot 2014-04-15 at 21.45.17.png',
    'IMG_0042.PNG',
    'IMG_0042(1).png',
    'Bildschirmfoto 2024-07-08 um 21.41.05.png',
    'Capture d’écran 2024-07-08 à 21.41.05.png',
    'Capture d_ecran_20240708.png',
    'Captura_de_pantalla_20240708.jpg',
    'Ekran Görüntüsü (3).png',
    'Снимок экрана 2024-07-08.png',
    'スクリーンショット_20240708.png',
    '스크린샷 2024-07-08.png',
    '屏幕截图_20240708.jpg',
    '螢幕擷取畫面 (2).png',
  ].flatMap((name) => [name, name.normalize('NFD'), name.toUpperCase()]);
  expect(names.filter((name) => !named(name))).toEqual([]);

  expect(['IMG_0042.JPG', 'sunscreen.png', 'Capture 12.jpg'].filter((name) => named(name))).toEqual(
    [],
  );
  expect(named('Screenshot.mp4', { kind: 'video' })).toBe(false);
  expect(named('green screen shot.jpg', { exif: { fNumber: 2.8 } })).toBe(false);
});
