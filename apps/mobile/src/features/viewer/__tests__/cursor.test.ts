import { range } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createCursor } from '../cursor';

/** A timeline of keys, of which only what has been asked for is loaded. */
function open(firstKeys: Iterable<string>, key: string) {
  let keys = [...firstKeys];
  const loaded = new Set([key]);
  const state = createStore(() => ({ count: keys.length }));
  const library = {
    state,
    itemAt: (index) => (loaded.has(keys[index]) ? { key: keys[index] } : undefined),
    indexOf: (wanted) => (loaded.has(wanted) ? keys.indexOf(wanted) : -1),
    async load(first, last) {
      await Promise.resolve();
      const before = loaded.size;
      keys.slice(first, last + 1).forEach((each) => loaded.add(each));
      if (loaded.size > before) state.setState({});
    },
  };
  const cursor = createCursor(library, key);
  cursor.follow();
  return {
    cursor,
    loaded,
    async become(next: string) {
      keys = [...next];
      state.setState({ count: keys.length });
      await Promise.resolve();
    },
    place() {
      const { item, slot, index } = cursor.state.getState();
      return { key: item?.key, slot, index };
    },
  };
}

it('holds the open photo, on the same slot, while others arrive and leave', async () => {
  const { become, place } = open('abc', 'b');
  await become('xyabc');
  expect(place()).toEqual({ key: 'b', slot: 0, index: 3 });
  await become('bc');
  expect(place()).toEqual({ key: 'b', slot: 0, index: 0 });
});

it('shows the next photo after a delete, or the one before at the end', async () => {
  const { become, place } = open('abc', 'b');
  await become('ac');
  expect(place().key).toBe('c');
  await become('xyac');
  expect(place().key).toBe('c');
  await become('xya');
  expect(place().key).toBe('a');
});

it('goes back to a photo that returns, unless the person has moved on', async () => {
  const { cursor, become, place } = open('abcd', 'b');
  await become('acd');
  await become('abcd');
  expect(place().key).toBe('b');

  await become('acd');
  cursor.turnTo(1);
  await become('abcd');
  expect(place()).toEqual({ key: 'd', slot: 1, index: 3 });
});

it('has nothing left to show once the last photo is gone', async () => {
  const { cursor, become } = open('a', 'a');
  await become('');
  expect(cursor.state.getState()).toMatchObject({ count: 0, item: undefined, nearby: [] });
});

it('loads only around its place, and fills a page that was reached before it had loaded', async () => {
  const { cursor, loaded, place } = open(range(100_000).map(String), '50000');
  cursor.turnTo(1);
  expect(place().key).toBeUndefined();

  await Promise.resolve();
  expect(place()).toEqual({ key: '50001', slot: 1, index: 50_001 });
  expect(loaded.size).toBeLessThan(50);
});
