import { useSearchableHome } from './home.mocked';
import { randomUUID } from 'node:crypto';
import { queryOnce } from '@hearthroll/dev/database';
import { makeDng, makeJpeg, makePng, makeVideo } from '@hearthroll/dev/testing/media-files';
import { tracesOnDevice } from '@hearthroll/dev/testing/traces';
import fc from 'fast-check';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { outcomeOf, sha256 } from '../../__tests__/support';

const home = useSearchableHome();

const LISBON = { lat: 38.7139, lon: -9.1394 };
const CANON = { make: 'Canon', model: 'Canon EOS R5' };
const shot = (takenAt, options) => ({
  width: 64,
  height: 48,
  takenAt,
  offset: '-08:00',
  ...options,
});

const [SIGN, CLIP, SNACK, DOG, RAW, BORDER, CAT, TEDDY] = [
  'Screenshot_20250308-220000.png',
  'VID_20240615_101112.mp4',
  'IMG_2023.jpg',
  'IMG_0042.JPG',
  '_MG_7001.dng',
  'Café crème.jpg',
  '外婆的生日.jpg',
  'IMG_0043.JPG',
];
const NEWEST_FIRST = [SIGN, CLIP, SNACK, DOG, RAW, BORDER, CAT, TEDDY];
const assets = {};
let dogBytes;

beforeAll(async () => {
  // Still the 9th where it was taken, though the 10th in UTC.
  dogBytes = await makeJpeg(shot('2023-12-09 20:45:00', { gps: LISBON, ...CANON }));
  const files = [
    [
      SIGN,
      makePng(),
      { text: ['BoardingPass', 'FRESHSTRAWBERRIES', 'BUSSTOP', 'scarf', '欢迎光临'] },
    ],
    [CLIP, makeVideo({ width: 64, height: 48 }), { labels: ['bicycle'] }],
    [
      SNACK,
      makeJpeg(shot('2024-02-09 12:00:00', { gps: { lat: 40.782, lon: -73.965 } })),
      { labels: ['hot dog'] },
    ],
    [DOG, dogBytes, { labels: ['dog', 'couch'] }],
    [
      RAW,
      makeDng(shot('2022-06-01 09:00:00', { gps: LISBON, ...CANON, preview: true })),
      { labels: ['dog'] },
    ],
    [
      BORDER,
      makeJpeg(shot('2021-07-01 09:00:00', { gps: { lat: 42.3175, lon: -83.039 } })),
      { labels: ['bear'] },
    ],
    [
      CAT,
      makeJpeg(shot('2020-02-02 09:00:00', { gps: { lat: 39.916, lon: 116.397 } })),
      { labels: ['cat'] },
    ],
    [
      TEDDY,
      makeJpeg(shot('2019-01-05 09:00:00', { gps: { lat: -23.55, lon: -46.633 } })),
      { labels: ['teddy bear'] },
    ],
  ];
  await Promise.all(
    files.map(async ([filename, bytes, sighting]) => {
      assets[filename] = await home.api.add(await bytes, { filename });
      await home.describe(assets[filename], sighting);
    }),
  );
  await home.indexed();
});

describe('words', () => {
  test.each([
    [
      [DOG, RAW],
      'dog',
      'Dogs',
      'puppies',
      '狗',
      'lisbon',
      'LISBOA',
      '里斯本',
      'portugal',
      '葡萄牙',
      'canon',
      'eos r5',
    ],
    [[DOG, RAW], 'photos of my dog in Lisbon', '里斯本的狗', 'ｄｏｇ', "dog's"],
    [
      [DOG],
      'dog lisbon 2023',
      'sofa',
      'IMG_0042',
      'img_0042.jpg',
      '0042',
      'dec 2023',
      '2023-12',
      '十二月',
    ],
    [
      [DOG],
      '9 december 2023',
      '2023-12-09',
      'December 9th, 2023',
      '9/12/2023',
      '12/9/2023',
      '20231209',
      '2023年12月9日',
    ],
    [
      [SNACK],
      'hot dog',
      'hot-dogs',
      '热狗',
      'food',
      'new york',
      'york',
      'manhattan',
      'usa',
      'IMG_2023',
    ],
    [[SNACK, CAT], 'february', '二月', '2月'],
    [[BORDER], 'bear', '熊', 'windsor', 'ontario', 'canada', 'cafe creme', 'CAFÉ'.normalize('NFD')],
    [[TEDDY], 'teddy bears', '泰迪熊', 'sao paulo', 'São Paulo summer'],
    [[CAT], 'kitten', '貓', '北京', '生日', '外婆 北京猫'],
    [[DOG, RAW, CAT], 'pets'],
    [[DOG, RAW, BORDER, CAT], 'animal'],
    [[CLIP], 'videos june', 'bike', 'vehicles'],
    [[RAW], 'canon raw'],
    [
      [SIGN],
      'screenshots',
      'boarding pass',
      'strawberry',
      'fresh strawberries',
      'bus stop',
      '欢迎',
    ],
    [
      [],
      'dog canada',
      'detroit',
      '2023-12-10',
      '31 february',
      'car',
      'bus',
      '日生',
      '',
      ' %_\\ ',
      'constructor',
    ],
  ])('%j are found by %s, and the like', async (expected, ...queries) => {
    for (const query of queries) expect.soft(await home.find(query), query).toEqual(expected);
  });

  test("yesterday is the asker's own", async () => {
    expect(await home.find({ q: 'yesterday', today: '2023-12-10' })).toEqual([DOG]);
    expect(await home.find({ q: 'dog last year', today: '2023-01-01' })).toEqual([RAW]);
  });

  test('pages follow one another in timeline order', async () => {
    expect(await home.find({ q: 'photos', limit: 2 })).toEqual(
      NEWEST_FIRST.filter((name) => name !== CLIP),
    );
  });

  test('any text gets an answer, and what is past a limit a refusal', async () => {
    const texts = fc.string({ unit: 'binary', maxLength: 60 });
    const answers = (q) =>
      Promise.all([home.find(q), home.suggest(q)]).then((lists) => lists.every(Array.isArray));
    const examples = [['\0'], ['a '.repeat(100)], ['ﷺ'.repeat(200)]];
    await fc.assert(fc.asyncProperty(texts, answers), { seed: 6, numRuns: 25, examples });
    for (const query of [`q=${'a'.repeat(201)}`, 'q=dog&cursor=x', 'place=lisbon']) {
      expect(await outcomeOf(home.api.call('GET', `/search?${query}`))).toBe('400 BAD_REQUEST');
    }
  });
});

test('each suggestion finishes what was typed and finds something', async () => {
  expect(await home.suggest('Dog lis')).toEqual(['Dog Lisbon']);
  expect(await home.suggest('cat lis')).toEqual([]);
  expect(await home.suggest('zeb')).toEqual([]);
  expect(await home.suggest('pup')).toEqual(['Puppy']);
  expect(await home.suggest('里斯')).toEqual(['里斯本']);
  expect(await home.suggest({ lang: 'zh-Hant' })).toEqual(expect.arrayContaining(['貓', '影片']));
  for (const typed of ['', 'c', 'dog 2', 'new y', 'hot d', 'canon j']) {
    const texts = await home.suggest(typed);
    expect(texts, typed).not.toEqual([]);
    for (const text of texts) expect(await home.find(text), text).not.toEqual([]);
  }
});

test('places are named, counted and can be chosen as chips', async () => {
  expect([assets[BORDER].placeName, assets[SIGN].placeName]).toEqual([
    'Windsor, Ontario, Canada',
    null,
  ]);
  const [lisbon, ...others] = await home.places();
  expect(lisbon).toMatchObject({
    name: 'Lisbon',
    detail: 'Portugal',
    count: 2,
    cover: { placeName: 'Lisbon, Portugal' },
  });
  expect(others.map(({ name }) => name)).toEqual([
    'Beijing',
    'New York City',
    'São Paulo',
    'Windsor',
  ]);
  expect(await home.places({ level: 'country', lang: 'zh-Hans', limit: 1 })).toMatchObject([
    { name: '葡萄牙', count: 2 },
  ]);
  expect(await home.places({ within: 'country/CA' })).toMatchObject([{ name: 'Windsor' }]);

  expect(await home.find({ place: lisbon.id, q: 'raw' })).toEqual([RAW]);
  expect(
    await home.find([
      ['place', lisbon.id],
      ['place', 'country/CA'],
    ]),
  ).toEqual([DOG, RAW, BORDER]);
  expect((await home.api.get('/towns?q=lisbo')).towns[0]).toMatchObject({
    id: lisbon.id,
    country: 'Portugal',
  });
});

test('people are found by name and by chip', async () => {
  const id = randomUUID();
  home.index().usePeople({
    named: async ({ accountId }) =>
      accountId === home.api.account.id ? [{ id, name: 'Zoë An' }] : [],
    holding: async () => [DOG, CAT].map((name) => ({ id, assetId: assets[name].id })),
  });
  for (const name of [DOG, CAT]) await home.describe(assets[name], {});
  await home.indexed();
  expect(await home.find('zoe')).toEqual([DOG, CAT]);
  expect(await home.find({ person: id, q: 'kitten' })).toEqual([CAT]);
  expect(
    await home.find([
      ['person', id],
      ['person', randomUUID()],
    ]),
  ).toEqual([]);
  expect(await home.suggest('dog zo')).toEqual(['dog Zoë An']);
});

test('free text comes after exact matches, best first, within the places and dates named', async () => {
  const asked = new Set();
  onTestFinished(() => home.index().useRanker(async () => []));
  home.index().useRanker(async (_, description) => {
    asked.add(description);
    return [TEDDY, RAW, SNACK].map((name) => assets[name].id);
  });
  expect(await home.find({ q: 'dog', limit: 1 })).toEqual([DOG, RAW, TEDDY, SNACK]);
  expect(await home.find('Birthday cake on the beach in Lisbon 2022')).toEqual([RAW]);
  expect(await home.find('lisbon')).toEqual([DOG, RAW]);
  expect(await home.find('IMG_0042')).toEqual([DOG]);
  expect([...asked]).toEqual(['dog', 'birthday cake on the beach']);
});

test("another account finds, counts and is offered nothing of this one's", async () => {
  const other = await home.join('sister');
  await other.add(await makeJpeg(shot('2018-03-03 09:00:00', { gps: LISBON })), {
    filename: 'hers.jpg',
  });
  await home.indexed(other);
  const [lisbon] = await home.places();

  expect(await home.find('lisbon', other)).toEqual(['hers.jpg']);
  expect(await home.find({ place: lisbon.id }, other)).toEqual(['hers.jpg']);
  for (const query of ['dog', 'IMG_0042', { place: 'country/CA' }])
    expect(await home.find(query, other)).toEqual([]);
  expect(await home.suggest('', other)).toEqual(['2018']);
  expect(await home.suggest('ca', other)).toEqual([]);
  expect(await home.places({}, other)).toMatchObject([
    { count: 1, cover: { fileName: 'hers.jpg' } },
  ]);
  expect(lisbon.count).toBe(2);
  const shared = 'select term from search_facets group by term having count(*) > 1';
  expect(await queryOnce(home.device.databaseUrl, shared)).toEqual([]);
});

test('no word can be read in the database, on the disks or in the log', async () => {
  const words = ['Lisbon', 'Portugal', 'Windsor', 'teddy', 'Boarding', 'STRAWBERRIES', 'Canon']
    .flatMap((word) => [word, word.toLowerCase()])
    .flatMap((word) => [word, Buffer.from(word).toString('hex')]);
  expect((await tracesOnDevice(home.device, [assets[DOG].id])).tables).toContain('search_entries');
  expect(await tracesOnDevice(home.device, words)).toEqual({ tables: [], files: [] });
  expect(words.filter((word) => home.log.join().includes(word))).toEqual([]);
});

describe('the index follows', () => {
  test('an album and its new name', async () => {
    const body = { title: 'Lisbon 2023', assetIds: [assets[CAT].id] };
    const album = await (await home.api.post('/albums', body)).json();
    await home.indexed();
    expect(await home.find('lisbon 2023')).toEqual([DOG, CAT]);

    await home.api.call('PATCH', `/albums/${album.id}`, { json: { title: 'Été à Noël' } });
    expect(await home.find('lisbon 2023')).toEqual([DOG]);
    expect(await home.find('noel cat')).toEqual([CAT]);
    expect(await home.suggest('ete')).toEqual(['Été à Noël']);
  });

  test('a photo that leaves an album, and one that comes into a camera folder', async () => {
    const assetIds = [assets[SNACK].id];
    const album = await (await home.api.post('/albums', { title: 'Picnic', assetIds })).json();
    await home.indexed();
    await home.api.post(`/albums/${album.id}/assets/remove`, { assetIds });
    const folder = await (await home.api.post('/folders', { name: 'Fuji card' })).json();
    await home.api.add(await makeJpeg(), {
      filename: 'DSCF1.JPG',
      folderId: folder.id,
      intent: 'import',
    });
    await home.indexed();
    expect([await home.find('picnic'), await home.suggest('picn')]).toEqual([[], []]);
    expect(await home.find('fuji')).toEqual(['DSCF1.JPG']);
  });

  test('a favourite, a deletion and a return from Recently deleted', async () => {
    const assetIds = [assets[CAT].id, assets[DOG].id];
    await home.api.post('/assets/favourite', { assetIds, favourite: true });
    await home.indexed();
    expect(await home.find('favourites')).toEqual([DOG, CAT]);

    await home.api.post('/assets/delete', { assetIds });
    expect(await home.find('pets')).toEqual([RAW]);
    await home.indexed();
    for (const typed of ['beij', 'ete', 'kitt', 'fav'])
      expect(await home.suggest(typed)).toEqual([]);
    expect(await home.places({ within: 'country/PT' })).toMatchObject([
      { count: 1, cover: { fileName: RAW } },
    ]);

    await home.api.post('/assets/restore', { assetIds });
    await home.indexed();
    expect(await home.find('pets')).toEqual([DOG, RAW, CAT]);
  });

  test('an edit: what was cropped away no longer finds the photo', async () => {
    await home.api.add(await makeJpeg(), {
      filename: 'IMG_E0042.JPG',
      role: 'edit',
      partOf: sha256(dogBytes),
    });
    const edited = await home.api.get(`/assets/${assets[DOG].id}`);
    await home.describe(edited, { labels: ['dog'] });
    await home.describe(edited, { text: ['Rex'] });
    await home.indexed();
    expect(await home.find('edited dog rex')).toEqual([DOG]);
    expect(await home.find('sofa')).toEqual([]);
  });

  test.each([
    [
      'a date that changed while the device was off',
      "update assets set taken_at = taken_at - interval '30 years' where kind = 'raw'",
    ],
    ['the loss of the index', 'truncate search_cursors, search_entries, search_facets'],
    [
      'a new epoch',
      'update search_cursors set epoch = gen_random_uuid(); update search_facets set count = 9',
    ],
  ])('%s', async (_, statement) => {
    await home.device.restart(() => queryOnce(home.device.databaseUrl, statement));
    await home.indexed();
    expect(await home.find('dog lisbon 1992')).toEqual([RAW]);
    expect(await home.find('2022')).toEqual([]);
    expect(await home.places({ limit: 1 })).toMatchObject([{ name: 'Lisbon', count: 2 }]);
  });

  test('a purge, which leaves nothing of the asset in it', async () => {
    const { id, currentVersionId } = assets[SIGN];
    for (const step of ['delete', 'purge'])
      await home.api.post(`/assets/${step}`, { assetIds: [id] });
    const tables = async () =>
      (await tracesOnDevice(home.device, [id, currentVersionId])).tables.join();
    await expect.poll(tables).not.toContain('search');
  });
});
