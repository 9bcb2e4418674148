import { range } from 'es-toolkit';
import { cornerOf, indexAt } from '../layout';
import { createViewport } from '../viewport';
import { itemOn, itemsBy, listedLibrary } from './listed-library';

const ITEMS = itemsBy({ '2024-06-15': 300, '2024-05-15': 300, '2024-04-15': 300 });

jest.useFakeTimers();

function scrolledTo(y: number) {
  const library = listedLibrary(ITEMS);
  const viewport = createViewport(library, { width: 338, height: 600 });
  const stop = viewport.follow();
  viewport.scrolled(y);
  const layout = () => viewport.state.getState().layout;
  const offset = viewport.offset.getState;
  return {
    library,
    viewport,
    stop,
    offset,
    keyAt: (x: number, depth: number) =>
      library.itemAt(indexAt(layout(), { x, y: offset() + depth }) ?? -1)?.key ?? '',
    depthOf: (key: string) => cornerOf(layout(), library.indexOf(key)).y - offset(),
  };
}

test('photos that arrive above, one by one, leave the first tile at its height', () => {
  const { library, keyAt, depthOf } = scrolledTo(5000);
  const key = keyAt(30, 1);
  const depth = depthOf(key);
  const items = [...ITEMS];
  for (const position of range(20)) {
    items.unshift(itemOn(position < 10 ? '2024-06-15' : '2024-07-01', `new-${position}`));
    library.show(items);
    expect(depthOf(key)).toBeCloseTo(depth);
  }
});

test('at the very top, new photos come into view', () => {
  const { library, offset } = scrolledTo(0);
  library.show([itemOn('2024-07-01', 'new'), ...ITEMS]);
  expect(offset()).toBe(0);
});

test('the place holds when a notice appears, and across changes made while out of sight', () => {
  const { library, viewport, stop, keyAt } = scrolledTo(15_000);
  const key = keyAt(30, 300);
  viewport.reshape({ headerHeight: 333 });
  stop();
  library.show(ITEMS.slice(300));
  viewport.follow();
  expect(keyAt(30, 300)).toBe(key);
});

test('the grid does not chase a photo that moves to another day', () => {
  const { library, keyAt, offset } = scrolledTo(5000);
  const key = keyAt(30, 1);
  library.show([...ITEMS.filter((item) => item.key !== key), itemOn('2020-01-01', key)]);
  expect(offset()).toBe(5000);
});

test('when all on screen is deleted, the next day takes its place', () => {
  const { library, keyAt } = scrolledTo(15_000);
  library.show(ITEMS.filter(({ key }) => !key.startsWith('2024-05')));
  expect(keyAt(30, 1)).toBe('2024-04-15/0');
});

test('a pinch keeps the tile between the fingers at their height', () => {
  const { viewport, keyAt, depthOf } = scrolledTo(15_000);
  const key = keyAt(170, 400);
  const middle = depthOf(key) + 50;
  viewport.reshape({ wantedTileSize: 55 }, { x: 170, y: 400 });
  expect(viewport.state.getState().layout.columns).toBe(5);
  expect(depthOf(key) + 30).toBeCloseTo(middle);
});

test('draws only the screen at launch, and beyond it from the first scroll', () => {
  const [atLaunch, scrolled] = [0, 2].map((y) => scrolledTo(y).viewport.state.getState().tiles);
  expect([atLaunch.length, scrolled.length]).toEqual([18, 30]);
});

test('scrubbing loads only where it ends', () => {
  const { library, viewport } = scrolledTo(0);
  library.load.mockClear();
  viewport.setScrubbing(true);
  for (const y of range(0, 28_000, 500)) viewport.scrollTo(y);
  viewport.setScrubbing(false);
  expect(library.load).toHaveBeenCalledTimes(1);
  expect(library.load.mock.calls[0][0]).toBeGreaterThan(600);
});
