import { orderBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWindows, FEED_PAGE_SIZE } from '../windows';

/** Listeners over a list of posts, which answer one at a time. */
function openWorld(pairCount) {
  const world = { posts: [], listeners: new Set(), reads: 0, shown: [], hasMore: false };
  const behind = new Set();
  let clockMs = 0;

  function watchPosts(pairId, limit, watcher) {
    const listener = { pairId, limit, watcher };
    for (const set of [world.listeners, behind]) set.add(listener);
    return () => [world.listeners, behind].forEach((set) => set.delete(listener));
  }
  const windows = createWindows({
    store: () => ({ watchPosts }),
    onPage() {},
    onChange: (shown, hasMore) => Object.assign(world, { shown, hasMore }),
  });
  const changed = () => world.listeners.forEach((listener) => behind.add(listener));
  windows.follow(range(pairCount));

  return Object.assign(world, {
    more: windows.showMore,
    post(...pairIds) {
      const id = ++clockMs;
      for (const pairId of pairIds) {
        world.posts.push({ id, pairId, authorId: 'a', path: `${pairId}/${id}`, createdAtMs: id });
      }
      changed();
    },
    remove(nth) {
      const doomed = world.posts.at(-1 - nth);
      world.posts = world.posts.filter(({ id }) => id !== doomed?.id);
      changed();
    },
    answer() {
      for (const listener of behind) {
        behind.delete(listener);
        const { pairId, limit, watcher } = listener;
        const documents = world.posts
          .filter((post) => post.pairId === pairId)
          .slice(-limit)
          .reverse();
        world.reads += documents.length;
        watcher({ documents, isFull: documents.length === limit });
      }
    },
  });
}

test('the timeline is always the newest posts with no gap, and pages to the very first', () => {
  const post = fc.subarray([0, 1, 2], { minLength: 1 }).map((pairIds) => ['post', ...pairIds]);
  const step = fc.oneof(post, fc.tuple(fc.constant('remove'), fc.nat(20)), fc.constant(['more']));
  const many = (each) => fc.array(each, { maxLength: 60, size: 'max' });
  const property = fc.property(many(post), many(step), (earlier, steps) => {
    const world = openWorld(3);
    const all = () => orderBy(world.posts, ['createdAtMs', 'path'], ['desc', 'asc']);
    for (const [, ...pairIds] of earlier) world.post(...pairIds);
    for (const [action, ...values] of [['answer'], ...steps]) {
      const before = world.shown;
      world[action](...values);
      world.answer();
      expect(world.shown).toEqual(all().slice(0, world.shown.length));
      expect(world.shown.length).toBeGreaterThanOrEqual(Math.min(FEED_PAGE_SIZE, all().length));
      expect(before.filter((p) => world.posts.includes(p) && !world.shown.includes(p))).toEqual([]);
    }
    for (let pages = 0; world.hasMore && pages < 20; pages++) {
      world.more();
      world.answer();
    }
    expect(world).toMatchObject({ shown: all(), hasMore: false });
  });
  fc.assert(property, { seed: 7, numRuns: 40 });
});

test.each([
  ['friends take turns', (n) => [n % 30]],
  ['one friend posts everything', () => [0]],
  ['each post goes to all', () => range(30)],
])('opening costs the same for few posts as for many when %s', (_, pairsOf) => {
  const [few, many] = [300, 3000].map((count) => {
    const world = openWorld(30);
    for (const n of range(count)) world.post(...pairsOf(n));
    world.answer();
    return { reads: world.reads, listeners: world.listeners.size };
  });
  expect(many).toEqual({ reads: few.reads, listeners: 30 });
});
