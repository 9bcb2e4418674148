import { range } from 'es-toolkit';
import { i18n } from '../../../i18n';
import { dayHeading } from '../labels';
import { cornerOf, indexAt, indexNear, lastAbove, layOut, tileSizeFor, windowOf } from '../layout';
import { heightAtRail, railFractionAt, railStops, yearMarks } from '../rail';
import { edgeSpeed } from '../sweeper';
import { columnChoices, columnsFor, steppedTileSize, USUAL_TILE_SIZE } from '../zoom';
import { daysBy } from './listed-library';

const layoutOf = (counts: Record<string, number>, columns = 3) =>
  layOut(daysBy(counts), { width: 338, columns, fontScale: 1, headerHeight: 50 });

describe('the layout', () => {
  const COUNTS = {
    '2024-06-15': 1,
    '2024-06-14': 2,
    '2024-06-09': 7,
    '2024-06-01': 1,
    '2024-05-31': 1,
  };

  test('sets small days side by side, but never across a month or after a large day', () => {
    const { days, months } = windowOf(layoutOf(COUNTS), 0, 9999);
    expect(days.map(({ x, y, width }) => [x, y, width])).toEqual([
      [20, 96, 100],
      [120, 96, 200],
      [20, 240, 300],
      [20, 584, 300],
      [20, 774, 300],
    ]);
    expect(months.map(({ month }) => month)).toEqual(['2024-06', '2024-05']);
  });

  test.each([2, 3, 5])('places each tile once, and finds it again, in %i columns', (columns) => {
    const layout = layoutOf(COUNTS, columns);
    const { tiles } = windowOf(layout, 0, layout.height);
    expect(tiles.map(({ index }) => index)).toEqual(range(12));
    for (const { index, x, y } of tiles) {
      expect(cornerOf(layout, index)).toEqual({ x, y });
      expect(indexAt(layout, { x: x + 5, y: y + 5 })).toBe(index);
    }
  });

  test('a heading or an empty cell is no tile, though it has a nearest one', () => {
    const layout = layoutOf(COUNTS);
    const points = [
      { x: 30, y: 250 },
      { x: 300, y: 500 },
    ];
    expect(points.map((point) => indexAt(layout, point))).toEqual([undefined, undefined]);
    expect(points.map((point) => indexNear(layout, point))).toEqual([3, 9]);
  });

  test('a window into a day of 100,000 holds only its own rows', () => {
    const { tiles } = windowOf(layoutOf({ '2024-06-15': 100_000 }), 1_000_140, 1_000_340);
    expect(tiles.map(({ index }) => index)).toEqual(range(30_000, 30_006));
  });
});

describe('zooming', () => {
  test.each([320, 360, 390, 430])('a phone %i wide starts with three columns', (width) => {
    expect(columnsFor(width, USUAL_TILE_SIZE)).toBe(3);
  });

  test('stops before a tile is too small to tap', () => {
    expect(columnChoices(320)).toEqual([2, 3, 4, 5]);
    expect(steppedTileSize({ width: 320, columns: 5 }, 'smaller')).toBeUndefined();
    expect(steppedTileSize({ width: 390, columns: 5 }, 'smaller')).toBe(tileSizeFor(390, 7));
    expect(steppedTileSize({ width: 390, columns: 2 }, 'larger')).toBeUndefined();
  });
});

describe("the scrubber's rail", () => {
  const layout = layoutOf({ '2024-01-01': 9000, '2023-12-01': 1, '2022-01-01': 9000 });
  const stops = railStops(layout);

  test('leaves room for a month of one photo between two of thousands', () => {
    const monthAt = (fraction: number) =>
      layout.months[lastAbove(layout.months, heightAtRail(layout, stops, fraction))].month;
    expect([0, 0.43, 0.57, 1].map(monthAt)).toEqual(['2024-01', '2023-12', '2023-12', '2022-01']);
  });

  test('puts the thumb back where it was let go', () => {
    for (const fraction of [0, 0.2, 0.5, 0.99]) {
      const y = heightAtRail(layout, stops, fraction);
      expect(railFractionAt(layout, stops, y)).toBeCloseTo(fraction);
    }
  });

  test('leaves out a year that has no room', () => {
    expect(yearMarks(stops, 0.2).map(({ year }) => year)).toEqual(['2024', '2023']);
  });
});

test('a drag scrolls only near an edge, and faster the nearer it is', () => {
  const [top, middle, near, beyond] = [10, 300, 560, 900].map((y) => edgeSpeed(y, 600));
  expect([Math.sign(top), middle, Math.sign(near)]).toEqual([-1, 0, 1]);
  expect(beyond).toBeGreaterThan(near);
});

test("a day's heading shortens to fit", () => {
  const now = new Date(2024, 5, 15, 9);
  const headings = [200, 70, 40].map((room) => dayHeading('2023-12-09', room, i18n.t, now));
  expect(headings).toEqual(['Sat, Dec 9', 'Dec 9', '9']);
  expect(dayHeading('2024-06-15', 200, i18n.t, now)).toBe('Today');
});
