import { randomBytes } from 'node:crypto';
import { compareTimeline, timelineSchema, assetPageSchema } from '@hearthroll/contracts';
import { beforeAll, expect, test } from 'vitest';
import { outcomeOf, useHome } from '../../__tests__/support';

const home = useHome();

const TAKEN = [
  '2024-03-02T00:30:00+09:00',
  '2024-03-01T20:00:00-08:00',
  '2024-03-01T12:00:00+00:00',
  '2024-03-01T12:00:00+00:00',
  '2024-03-01T12:00:00+00:00',
  '2024-02-29T23:59:59+05:45',
  '1998-07-04T10:00:00-04:00',
];

beforeAll(() =>
  Promise.all(
    TAKEN.map((at) =>
      home.api.add(randomBytes(64), { libraryTimeMs: Date.parse(at), timeZone: at.slice(19) }),
    ),
  ),
);

async function everyPage(query) {
  const assets = [];
  for (let cursor = ''; cursor !== null;) {
    const page = assetPageSchema.parse(await home.api.get(`/assets?${query}&cursor=${cursor}`));
    assets.push(...page.assets);
    cursor = page.nextCursor;
  }
  return assets;
}

test.each([1, 2, 7])(
  'pages of %i give every asset once, under the day where it was taken',
  async (limit) => {
    const assets = await everyPage(`limit=${limit}`);
    expect(assets.map((asset) => asset.takenAt)).toEqual(TAKEN);
    expect(assets).toEqual((await home.api.list()).sort(compareTimeline));
  },
);

test('a range of days can be paged by itself', async () => {
  const assets = await everyPage('from=2024-02-29&to=2024-03-01&limit=2');
  expect(assets.map((asset) => asset.takenAt)).toEqual(TAKEN.slice(1, 6));
});

test.each(['limit=0', 'limit=1001', 'cursor=abc', 'from=2024-02-30', 'to=0000-01-01'])(
  'the query %s is refused',
  async (query) => {
    expect(await outcomeOf(home.api.call('GET', `/assets?${query}`))).toBe('400 BAD_REQUEST');
  },
);

test('days keep their counts, and tell which of them changed', async () => {
  const before = timelineSchema.parse(await home.api.get('/timeline'));
  expect(before.days.map(({ day, count }) => `${day} ${count}`)).toEqual([
    '2024-03-02 1',
    '2024-03-01 4',
    '2024-02-29 1',
    '1998-07-04 1',
  ]);
  const ids = (await home.api.list()).map(({ id }) => id);
  await home.api.post('/assets/delete', { assetIds: ids.slice(0, 2) });
  await home.api.post('/assets/favourite', { assetIds: ids.slice(6), favourite: true });
  expect((await home.api.get('/timeline')).days).toEqual([
    { day: '2024-03-01', count: 3, change: before.change + 1 },
    before.days[2],
    { day: '1998-07-04', count: 1, change: before.change + 2 },
  ]);
  expect(await home.api.get(`/timeline?since=${before.change}`)).toEqual({
    epoch: before.epoch,
    change: before.change + 2,
    total: 5,
    days: [
      { day: '2024-03-02', count: 0, change: before.change + 1 },
      { day: '2024-03-01', count: 3, change: before.change + 1 },
      { day: '1998-07-04', count: 1, change: before.change + 2 },
    ],
  });
});

test('deltas bring a copy up to date, and never split one change', async () => {
  const copy = new Map((await home.api.list()).map((asset) => [asset.id, asset]));
  const ids = [...copy.keys()];
  let delta = await home.api.get('/timeline');
  await home.api.post('/assets/favourite', { assetIds: ids.slice(1, 4), favourite: true });
  await home.api.post('/assets/delete', { assetIds: [ids[0]] });
  await home.api.post('/assets/purge', { assetIds: [ids[0]] });
  await home.api.add(randomBytes(64));

  const sizes = [];
  do {
    delta = await home.api.get(`/changes?since=${delta.change}&limit=1`);
    for (const asset of delta.assets) copy.set(asset.id, asset);
    for (const id of delta.removedIds) copy.delete(id);
    sizes.push(delta.assets.length + delta.removedIds.length);
  } while (delta.hasMore);
  expect(sizes).toEqual([3, 1, 1]);
  expect([...copy.values()].sort(compareTimeline)).toEqual(await home.api.list());
});
