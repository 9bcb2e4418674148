import { range } from 'es-toolkit';
import { CACHE_LIMIT_BYTES, createPictureCache, MAX_DOWNLOADS } from '../picture-cache';
import { createMemoryFileCache } from './memory-file-cache';

const media = {
  get: async (_assetId, versionId, rendition) => ({
    url: `${rendition}:${versionId}`,
    headers: {},
  }),
};
const thumbnail = (id) => ({ assetId: 'asset', versionId: String(id), rendition: 'thumbnail' });
const preview = (id) => ({ ...thumbnail(id), rendition: 'preview' });
const settle = () => jest.advanceTimersByTimeAsync(0);

let cache;
let pictures;

const start = (accountId = 'ana') => (pictures = createPictureCache({ cache, media, accountId }));
const watch = (picture, urgency = 'tile') => pictures.watch(picture, urgency, () => {});
const stored = () => [...cache.files.values()].map(({ url }) => url).sort();

async function view(...list) {
  for (const picture of list) {
    const stop = watch(picture);
    await settle();
    stop();
    await settle();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  cache = createMemoryFileCache();
  start();
});
afterEach(() => jest.useRealTimers());

describe('downloading', () => {
  it('fetches a picture once for everyone who watches it, and tells them', async () => {
    cache.holding = true;
    const seen = [];
    watch(thumbnail('a'));
    pictures.watch(thumbnail('a'), 'tile', () => seen.push(pictures.stepOf(thumbnail('a'))));
    await settle();
    cache.releaseOne();
    await settle();

    expect(seen).toEqual(['downloading', 'downloaded']);
    expect(cache.requested).toEqual(['thumbnail:a']);
    expect(pictures.uriOf(thumbnail('a'))).toBe('file:///accounts/ana/thumbnail/a.picture');
  });

  it('tells a screenful of tiles together', async () => {
    const tiles = range(200).map(thumbnail);
    const arrivedWhenTold = new Set();
    for (const tile of tiles) {
      pictures.watch(tile, 'tile', () => arrivedWhenTold.add(tiles.filter(pictures.uriOf).length));
    }
    await settle();
    expect([...arrivedWhenTold]).toEqual([200]);
  });

  it('runs a few at a time, and takes the open photo before its neighbours and tiles', async () => {
    cache.holding = true;
    range(20).forEach((id) => watch(thumbnail(id)));
    watch(preview('next'), 'beside');
    watch(preview('shown'), 'open');
    await settle();
    expect(cache.requested).toHaveLength(MAX_DOWNLOADS);

    range(3).forEach(() => cache.releaseOne());
    await settle();
    expect(cache.requested.slice(MAX_DOWNLOADS)).toEqual([
      'preview:shown',
      'preview:next',
      `thumbnail:${MAX_DOWNLOADS}`,
    ]);
  });

  it('never asks for tiles that were scrolled away while they waited', async () => {
    cache.holding = true;
    const stops = range(500).map((id) => watch(thumbnail(id)));
    await settle();
    stops.forEach((stop) => stop());
    watch(thumbnail('landed'));
    cache.holding = false;
    range(MAX_DOWNLOADS).forEach(() => cache.releaseOne());
    await settle();

    expect(cache.requested.slice(MAX_DOWNLOADS)).toEqual(['thumbnail:landed']);
  });

  it('cuts off a preview that was swiped away, but not one that was swiped to', async () => {
    cache.holding = true;
    const stops = [watch(preview('left'), 'open'), watch(preview('reached'), 'beside')];
    await settle();
    stops.forEach((stop) => stop());
    watch(preview('reached'), 'open');
    await settle();
    range(2).forEach(() => cache.releaseOne());
    await settle();

    expect(cache.requested).toHaveLength(2);
    expect(stored()).toEqual(['preview:reached']);
  });

  it('keeps a version id from naming a file elsewhere', async () => {
    await view(thumbnail('../../ben/x'));
    expect([...cache.files.keys()][0].split('/')).toHaveLength(4);
  });
});

describe('without the device', () => {
  it('shows what an earlier run kept, without waiting for the folder to be listed', async () => {
    await view(thumbnail('a'));
    cache.refuses = () => true;
    cache.list = () => new Promise(() => {});
    start();
    await view(thumbnail('a'));

    expect(pictures.uriOf(thumbnail('a'))).not.toBeNull();
    expect(cache.requested).toHaveLength(1);
  });

  it('fetches what failed as soon as it is told that the device is back', async () => {
    cache.refuses = () => true;
    watch(thumbnail('a'));
    await settle();
    expect(pictures.stepOf(thumbnail('a'))).toBe('failed');

    cache.refuses = () => false;
    pictures.retry();
    pictures.retry();
    await settle();
    expect(pictures.stepOf(thumbnail('a'))).toBe('downloaded');
    expect(cache.requested).toHaveLength(2);
  });

  it('tries again by itself, ever less often, and only while someone watches', async () => {
    cache.refuses = () => true;
    const stop = watch(thumbnail('a'));
    await jest.advanceTimersByTimeAsync(30_000);
    expect(cache.requested).toHaveLength(5);

    stop();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(cache.requested).toHaveLength(5);
  });

  it('fetches a file again that the system has removed', async () => {
    watch(thumbnail('a'));
    await settle();
    cache.files.clear();
    await pictures.replace(thumbnail('a'));
    expect(pictures.uriOf(thumbnail('a'))).toBeNull();

    await jest.runOnlyPendingTimersAsync();
    expect(stored()).toEqual(['thumbnail:a']);
  });
});

describe('the bound', () => {
  const THREE_FIT = Math.floor(CACHE_LIMIT_BYTES.thumbnail / 3);

  it('removes the least recently used file', async () => {
    cache.byteSize = THREE_FIT;
    await view(...['a', 'b', 'c', 'a', 'd'].map(thumbnail));
    expect(stored()).toEqual(['thumbnail:a', 'thumbnail:c', 'thumbnail:d']);
  });

  it('counts what earlier runs left', async () => {
    cache.byteSize = THREE_FIT;
    await view(...['a', 'b', 'c'].map(thumbnail));
    start();
    await view(...['a', 'd'].map(thumbnail));
    expect(stored()).toEqual(['thumbnail:a', 'thumbnail:c', 'thumbnail:d']);
  });

  it('lets no number of previews push a thumbnail out', async () => {
    await view(thumbnail('a'));
    cache.byteSize = CACHE_LIMIT_BYTES.preview / 2;
    await view(...range(10).map(preview));
    expect(stored()).toEqual(['preview:8', 'preview:9', 'thumbnail:a']);
  });

  it('shows a file larger than the bound, and removes it for the next', async () => {
    cache.byteSize = CACHE_LIMIT_BYTES.preview * 2;
    await view(preview('a'), preview('b'));
    expect(pictures.uriOf(preview('b'))).not.toBeNull();
    expect(stored()).toEqual(['preview:b']);
  });
});

it("clears one account's files, downloads under way included, and leaves another's", async () => {
  start('ben');
  await view(thumbnail('bens'));
  start('ana');
  await view(thumbnail('a'), preview('a'));
  cache.holding = true;
  range(10).forEach((id) => watch(thumbnail(id)));
  await settle();

  await pictures.clear();
  range(MAX_DOWNLOADS).forEach(() => cache.releaseOne());
  await jest.advanceTimersByTimeAsync(600_000);

  expect(stored()).toEqual(['thumbnail:bens']);
  expect(pictures.uriOf(thumbnail('a'))).toBeNull();
});
