import { DAY_MS } from '@hearthroll/contracts';
import { compact, range, sumBy } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  MAX_HELD_ASSETS,
  MAX_SAVED_ASSETS,
  RETRY_REFRESH_MS,
  SAVE_AHEAD_QUIET_MS,
  SAVED_AHEAD_ASSETS,
} from '../limits';
import { at, createWorld, itemsOf, loadAll, NOON_MS, settle, spread } from './world';

let world: ReturnType<typeof createWorld>;
beforeEach(() => {
  vi.useFakeTimers();
  world = createWorld();
});
afterEach(() => void vi.useRealTimers());

const isShard = ([key]: [string, string]) => key.startsWith('library/days/');

describe('loading', () => {
  test('lays out every day before any asset is read, then reads only the days asked for', async () => {
    const assets = world.media.seed(spread(1000, 10));
    const listAssets = vi.spyOn(world.media, 'listAssets');
    const library = await world.open();
    expect(library.state.getState()).toMatchObject({ phase: 'ready', count: 1000 });
    expect(library.state.getState().days[1]).toEqual({ day: '2024-06-14', count: 10, start: 10 });
    expect(listAssets).not.toHaveBeenCalled();

    await library.load(905, 924);
    expect(listAssets.mock.calls).toMatchObject([[{ from: '2024-03-15', to: '2024-03-17' }]]);
    expect(compact(itemsOf(library)).map(({ asset }) => asset)).toEqual(assets.slice(900, 930));
    expect(library.indexOf(library.itemAt(910)?.key ?? '')).toBe(910);
    expect([library.itemAt(-1), library.itemAt(1000)]).toEqual([undefined, undefined]);
  });

  test('shows the first page of a very large day before the rest, and saves it in small rows', async () => {
    world.media.seed(spread(10_000, 10_000));
    const library = await world.open();
    const seen: [boolean, boolean, number][] = [];
    library.state.subscribe(({ count }) =>
      seen.push([Boolean(library.itemAt(0)), Boolean(library.itemAt(9999)), count]),
    );
    await settle(library.load(0, 20));
    expect(seen[0]).toEqual([true, false, 10_000]);
    expect(seen.at(-1)).toEqual([true, true, 10_000]);
    expect(Math.max(...world.writes.map(([, row]) => row.length))).toBeLessThan(100_000);

    world.writes.length = 0;
    await world.media.setFavourite([library.itemAt(5000)?.asset?.id ?? ''], true);
    await settle(library.refresh());
    expect(world.writes.filter(isShard)).toHaveLength(1);
  });

  test('holds and saves a bounded part of a library that is scrolled from end to end', async () => {
    world.media.seed(spread(MAX_SAVED_ASSETS + 2000, 250));
    const library = await world.open();
    for (const first of range(0, library.state.getState().count, 500)) {
      await library.load(first, first + 499);
      expect(library.itemAt(first + 499)).toBeDefined();
    }
    await library.close();
    expect(compact(itemsOf(library))).toHaveLength(MAX_HELD_ASSETS);
    const shards = [...world.rows].filter(isShard);
    expect(sumBy(shards, ([, row]) => JSON.parse(row).length)).toBe(MAX_SAVED_ASSETS);
    expect(world.rows.has('library/days/2024-06-15/0')).toBe(true);
  });
});

describe('catching up', () => {
  test('a library that nobody looks at, as in a background run, never calls the device', async () => {
    const timeline = vi.spyOn(world.media, 'timeline');
    world.start();
    await vi.runAllTimersAsync();
    world.setJob('a', { state: 'done', contentHash: 'hash-a', outcome: 'sent' });
    await vi.runAllTimersAsync();
    expect(timeline).not.toHaveBeenCalled();
  });

  test('a burst of live events costs a few calls, and reads no day again', async () => {
    world.media.seed(spread(20, 10));
    const library = await world.open();
    await loadAll(library);
    const timeline = vi.spyOn(world.media, 'timeline');
    const listAssets = vi.spyOn(world.media, 'listAssets');

    for (const position of range(200)) {
      world.media.seed([{ takenAt: at(NOON_MS + (position % 2) * DAY_MS) }]);
      void library.refresh();
      await vi.advanceTimersByTimeAsync(10);
    }
    await settle(library.refresh());
    expect(compact(itemsOf(library))).toHaveLength(220);
    expect(timeline.mock.calls.length).toBeLessThanOrEqual(6);
    expect(listAssets).not.toHaveBeenCalled();
  });

  test('far behind, it reads the changed days on screen again without ever blanking them', async () => {
    const [newest] = world.media.seed(spread(20, 10));
    const library = await world.open();
    await library.load(0, 5);
    const places: number[] = [];
    library.state.subscribe(() => places.push(library.indexOf(newest?.id ?? '')));

    for (const position of range(1500)) world.media.seed([{ takenAt: at(position * DAY_MS) }]);
    world.media.seed([{ takenAt: at(NOON_MS + 1000) }]);
    const changes = vi.spyOn(world.media, 'changes');
    await settle(library.refresh());
    expect(places).toEqual([1]);
    expect(library.state.getState().count).toBe(1521);
    expect(changes).not.toHaveBeenCalled();
  });

  test('passes every change on, and says when it cannot', async () => {
    const [deleted] = world.media.seed(spread(2, 2));
    await (await world.open()).close();
    await world.media.delete([deleted.id]);

    const onDeltas = vi.fn(async () => {});
    const library = world.start(world.media, { onDeltas });
    await settle(library.refresh());
    world.media.startNewEpoch();
    await settle(library.refresh());
    expect(onDeltas.mock.calls).toMatchObject([[[{ assets: [{ id: deleted.id }] }]], [null]]);
  });

  test('a new epoch drops the saved copy', async () => {
    world.media.seed(spread(20, 10));
    const library = await world.open();
    await loadAll(library);
    await library.close();
    world.rows.set('backup/settings', '{}');

    world.media.startNewEpoch();
    await (await world.open()).close();
    expect([...world.rows].filter(isShard)).toEqual([]);
    expect(world.rows.has('backup/settings')).toBe(true);
  });
});

describe('out of reach', () => {
  test('opens the newest photos that nobody looked at, and the old ones that someone did', async () => {
    const assets = world.media.seed(spread(SAVED_AHEAD_ASSETS + 1000, 100));
    const first = await world.open();
    await first.load(assets.length - 1, assets.length - 1);
    await vi.advanceTimersByTimeAsync(SAVE_AHEAD_QUIET_MS);
    await first.close();

    world.media.timeOut({ afterMs: 15_000 });
    const library = world.start();
    for (const index of [0, SAVED_AHEAD_ASSETS - 1, assets.length - 1]) {
      await library.load(index, index);
      expect(library.itemAt(index)?.asset).toEqual(assets[index]);
    }
    await settle(library.load(SAVED_AHEAD_ASSETS, SAVED_AHEAD_ASSETS));
    expect(library.itemAt(SAVED_AHEAD_ASSETS)).toBeUndefined();
    expect(library.state.getState()).toMatchObject({ phase: 'ready', outOfReach: true });

    world.media.recover();
    await vi.advanceTimersByTimeAsync(RETRY_REFRESH_MS);
    expect(library.itemAt(SAVED_AHEAD_ASSETS)?.asset).toEqual(assets[SAVED_AHEAD_ASSETS]);
    expect(library.state.getState().outOfReach).toBe(false);
  });

  test('an old saved day loses a photo that was deleted elsewhere', async () => {
    const assets = world.media.seed(spread(SAVED_AHEAD_ASSETS + 1000, 500));
    const last = assets.length - 1;
    const first = await world.open();
    await first.load(last, last);
    await first.close();
    await world.media.delete([assets[last].id]);
    const second = await world.open();
    await vi.advanceTimersByTimeAsync(SAVE_AHEAD_QUIET_MS);
    await second.close();

    world.media.timeOut();
    const library = world.start();
    await settle(library.load(last - 1, last - 1));
    expect(itemsOf(library).at(-1)?.asset).toEqual(assets[last - 1]);
  });

  test("with nothing saved it is unavailable, and still shows the phone's photos", async () => {
    world.media.timeOut();
    world.setJob('a');
    const library = await world.open();
    expect(library.state.getState()).toMatchObject({ phase: 'unavailable', count: 1 });
  });
});

describe('storage', () => {
  test.each(['library/head', 'library/years/2024', 'library/days/2024-06-15/0'])(
    'a damaged %s is read from the device and saved again',
    async (key) => {
      const assets = world.media.seed(spread(5, 5));
      for (const damage of ['[{"id":', '[{"id":1}]', null]) {
        const library = await world.open();
        expect((await loadAll(library)).map((item) => item?.asset)).toEqual(assets);
        await library.close();
        if (damage) world.rows.set(key, damage);
      }
      world.media.timeOut();
      expect(compact(await loadAll(await world.open()))).toHaveLength(5);
    },
  );

  test('a full phone stops nothing, and the copy is saved once there is room', async () => {
    world.media.seed(spread(5, 5));
    const setMany = vi.spyOn(world.storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));
    const library = await world.open();
    expect(compact(await loadAll(library))).toHaveLength(5);

    setMany.mockRestore();
    await settle(library.refresh());
    await library.close();
    world.media.timeOut();
    expect(compact(await loadAll(await world.open()))).toHaveLength(5);
  });

  test('a full phone does not download ahead what it cannot keep', async () => {
    world.media.seed(spread(3000, 100));
    vi.spyOn(world.storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));
    const listAssets = vi.spyOn(world.media, 'listAssets');
    await world.open();
    await vi.advanceTimersByTimeAsync(SAVE_AHEAD_QUIET_MS);
    expect(listAssets).toHaveBeenCalledTimes(1);
  });

  test('an answer that comes after closing writes nothing, so signing out leaves nothing', async () => {
    world.media.seed(spread(5, 5));
    const library = await world.open();
    const late = Promise.all([library.load(0, 4), library.refresh()]);
    await library.close();
    world.rows.clear();
    await settle(late);
    await vi.runAllTimersAsync();
    expect(world.rows.size).toBe(0);
  });
});
