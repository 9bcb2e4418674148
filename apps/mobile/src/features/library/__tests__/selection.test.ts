import { createSelection } from '../selection';
import { itemOn, itemsBy, listedLibrary } from './listed-library';

const ITEMS = itemsBy({ '2024-06-15': 4, '2024-06-14': 4, '2024-06-13': 4 });

function setUp() {
  const library = listedLibrary(ITEMS);
  const selection = createSelection(library);
  selection.follow();
  const chosen = () =>
    ITEMS.flatMap(({ key }, index) => (selection.state.getState().chosen.has(key) ? index : []));
  const sweep = (from: number, ...to: number[]) => {
    selection.beginSweep(from);
    to.forEach(selection.sweepTo);
  };
  return { library, selection, chosen, sweep };
}

test('a drag covers its range across days, and going back restores what was there', () => {
  const { selection, chosen, sweep } = setUp();
  selection.toggle(ITEMS[6]);
  sweep(3, 8);
  expect(chosen()).toEqual([3, 4, 5, 6, 7, 8]);
  selection.sweepTo(2);
  expect(chosen()).toEqual([2, 3, 6]);
});

test('a drag from a chosen tile lets go', () => {
  const { chosen, sweep } = setUp();
  sweep(0, 5);
  sweep(1, 4);
  expect(chosen()).toEqual([0, 5]);
});

test('a drag keeps its start when photos arrive, and what it has passed once that is unloaded', () => {
  const { library, selection, chosen, sweep } = setUp();
  const more = [itemOn('2024-06-16', 'new'), ...ITEMS];
  sweep(2, 3);
  library.show(more);
  selection.sweepTo(5);
  library.show(more, (index) => index > 4);
  selection.sweepTo(7);
  expect(chosen()).toEqual([2, 3, 4, 5, 6]);
});

test('a day is loaded and chosen whole, and let go whole', async () => {
  const { library, selection, chosen } = setUp();
  library.show(ITEMS, (index) => index < 6);
  library.load.mockImplementation(async () => library.show(ITEMS));
  selection.toggle(ITEMS[4]);
  await selection.toggleDay('2024-06-14');
  expect(chosen()).toEqual([4, 5, 6, 7]);
  await selection.toggleDay('2024-06-14');
  expect(chosen()).toEqual([]);
});

test('what is deleted elsewhere leaves the selection, and what changes stays up to date', () => {
  const { library, selection, sweep } = setUp();
  sweep(0, 1);
  const favourite = itemOn('2024-06-15', ITEMS[1].key, { favourite: true });
  library.show([favourite, ...ITEMS.slice(2)]);
  expect([...selection.state.getState().chosen.values()]).toEqual([favourite]);
});
