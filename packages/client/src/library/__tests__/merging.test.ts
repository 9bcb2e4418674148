import { DAY_MS, HOUR_MS } from '@hearthroll/contracts';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import type { Library } from '../types';
import { at, createWorld, itemsOf, loadAll, NOON_MS, settle, spread } from './world';

const FILE = { contentHash: 'hash-a', fileName: 'a.jpg', byteSize: 100 };
const ASSET = { ...FILE, takenAt: at(NOON_MS) };
const SENDING = { state: 'sending', contentHash: 'hash-a' } as const;
const DONE = { state: 'done', contentHash: 'hash-a', assetId: 'any', outcome: 'sent' } as const;

let world: ReturnType<typeof createWorld>;
beforeEach(() => {
  vi.useFakeTimers();
  world = createWorld();
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

/** Every list of keys that the library shows from now on. */
function recordKeys(library: Library): Set<string> {
  const keys = () => String(itemsOf(library).map((item) => item?.key));
  const seen = new Set([keys()]);
  library.state.subscribe(() => seen.add(keys()));
  return seen;
}

describe('an upload', () => {
  test.each(['job first', 'asset first', 'asset before the news of its hash'])(
    'is one tile with one key throughout: %s',
    async (order) => {
      world.setJob('a', { byteSize: null, libraryTimeMs: null });
      const library = await world.open();
      expect(await loadAll(library)).toMatchObject([{ uploadState: 'pending', asset: null }]);
      const seen = recordKeys(library);

      world.changeJob('a', SENDING);
      if (order !== 'asset before the news of its hash') world.announce();
      const [asset] = world.media.seed([ASSET]);
      if (order !== 'job first') await settle(library.refresh());
      expect(library.itemAt(0)?.uploadState).not.toBe('done');
      world.setJob('a', DONE);
      await vi.advanceTimersByTimeAsync(1000);

      expect(itemsOf(library)).toMatchObject([{ uploadState: 'done', asset, local: DONE }]);
      expect(seen.size).toBe(1);
    },
  );

  test('that the device dates years back is followed there', async () => {
    world.media.seed(spread(1000, 1));
    world.setJob('a', SENDING);
    const library = await world.open();
    await library.load(0, 10);
    const key = itemsOf(library).find((item) => item?.local)?.key ?? '';

    world.media.seed([{ ...FILE, takenAt: at(NOON_MS - 900 * DAY_MS + 1000) }]);
    world.setJob('a', DONE);
    await settle(library.refresh());
    expect(library.indexOf(key)).toBe(900);
    expect(library.state.getState().count).toBe(1001);
  });

  test('made in the background still shows when the app next opens offline', async () => {
    await (await world.open()).close();
    world.media.seed([ASSET]);
    world.setJob('a', DONE);
    world.media.timeOut();
    const library = await world.open();
    expect(await loadAll(library)).toMatchObject([{ uploadState: 'done', asset: null }]);

    const seen = recordKeys(library);
    world.media.recover();
    await settle(library.refresh());
    expect(library.itemAt(0)?.asset).toMatchObject(FILE);
    expect(seen.size).toBe(1);
  });

  test('of a file that is part of another asset gets no tile of its own', async () => {
    const part = { ...FILE, id: 'part', role: 'alternate', mimeType: 'image/dng' } as const;
    world.media.seed([{ takenAt: at(NOON_MS), parts: [part] }]);
    world.setJob('a', SENDING);
    expect(await loadAll(await world.open())).toMatchObject([{ asset: { parts: [part] } }]);
  });
});

describe('before its hash is known', () => {
  test.each([
    ['the same name, size and time', {}, 1],
    ['a name in other capitals', { fileName: 'A.JPG' }, 1],
    ['a time read in another zone', { libraryTimeMs: NOON_MS + 13 * HOUR_MS }, 1],
    ['no time', { libraryTimeMs: null, modifiedMs: NOON_MS + 99 * DAY_MS }, 1],
    ['no size', { byteSize: null, libraryTimeMs: NOON_MS + 5.5 * HOUR_MS - 600 }, 1],
    ['no size and another minute', { byteSize: null, libraryTimeMs: NOON_MS + 60_000 }, 2],
    ['only the name', { byteSize: null, libraryTimeMs: null }, 2],
    ['another size', { byteSize: 101 }, 2],
    ['another year', { libraryTimeMs: NOON_MS - 365 * DAY_MS }, 2],
  ])('a phone photo with %s', async (_, job, tiles) => {
    world.media.seed([ASSET]);
    world.setJob('a', job);
    expect(await loadAll(await world.open())).toHaveLength(tiles);
  });

  test('a likeness is not called done, and ends if the hashes differ', async () => {
    const [asset] = world.media.seed([ASSET]);
    const library = await world.open();
    await loadAll(library);
    world.setJob('a');
    expect(itemsOf(library)).toMatchObject([{ key: asset?.id, uploadState: 'pending' }]);

    world.setJob('a', { state: 'sending', contentHash: 'another' });
    expect(itemsOf(library)).toMatchObject([
      { asset: null, uploadState: 'uploading' },
      { key: asset?.id, local: null, uploadState: 'done' },
    ]);
  });
});

describe('a photo deleted on the device', () => {
  test('stays away after a restart, and when the phone marks its copy as changed', async () => {
    const [asset] = world.media.seed([ASSET]);
    world.setJob('a', DONE);
    const first = await world.open();
    await loadAll(first);
    await world.media.delete([asset?.id ?? '']);
    await settle(first.refresh());
    expect(itemsOf(first)).toEqual([]);
    await first.close();

    world.media.timeOut();
    const library = await world.open();
    world.setJob('a', { state: 'queued', contentHash: null, modifiedMs: NOON_MS + 1 });
    expect(itemsOf(library)).toEqual([]);
  });

  test('loses its tile as soon as a reinstalled app learns of it', async () => {
    world.setJob('a');
    const library = await world.open();
    world.setJob('a', { ...DONE, assetId: null, outcome: 'deleted' });
    expect(itemsOf(library)).toEqual([]);
  });
});

test('a finished job that backup queues again after a restore shows as pending', async () => {
  world.setJob('a', { ...DONE, doneAtMs: 0 });
  const library = await world.open();
  expect(itemsOf(library)).toEqual([]);
  world.setJob('a', { state: 'queued' });
  expect(itemsOf(library)).toMatchObject([{ uploadState: 'pending' }]);
});

test("a phone photo sits under the day on the phone's own clock", async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  world.setJob('evening', { libraryTimeMs: Date.parse('2023-12-10T04:47:00Z') });
  world.setJob('microseconds', { libraryTimeMs: NOON_MS * 1000 });
  expect(itemsOf(await world.open()).map((item) => item?.takenAt)).toEqual([
    '2024-06-15T05:00:00.000-07:00',
    '2023-12-09T20:47:00.000-08:00',
  ]);
});

test("a large queue arrives in slices, and one job's change leaves every other item as it was", async () => {
  const library = await world.open();
  for (const position of range(20_000)) {
    world.changeJob(`p${position}`, { libraryTimeMs: NOON_MS - position * HOUR_MS });
  }
  world.announce();
  expect(library.state.getState().count).toBeLessThan(20_000);
  await vi.advanceTimersByTimeAsync(100);
  const { days } = library.state.getState();
  const before = itemsOf(library);

  world.setJob('p777', { state: 'failed' });
  expect(library.state.getState().days).toBe(days);
  expect(itemsOf(library).filter((item, index) => item !== before[index])).toMatchObject([
    { key: before[777]?.key, uploadState: 'failed' },
  ]);
});
