import { expect, test } from 'vitest';
import { spliceOf } from '../edit/location-only';

const SIZE = 100_000;
const source = Buffer.from(Array.from({ length: SIZE }, (_, at) => 1 + (at % 251)));

function zeroAt(...places: number[]): Buffer {
  const changed = Buffer.from(source);
  for (const at of places) changed[at] = 0;
  return changed;
}

test.each([
  ['nothing changed', zeroAt()],
  ['its first byte changed', zeroAt(0)],
  ['its last byte changed', zeroAt(SIZE - 1)],
  ['changes far apart', zeroAt(10, 60_000)],
  ['a change just before the last 16 KiB', zeroAt(SIZE - 16_385)],
  ['a change at the start of the last 16 KiB', zeroAt(SIZE - 16_384)],
  ['its start cut off', source.subarray(7)],
  ['its end cut off', source.subarray(0, 70_000)],
  ['more at its end', Buffer.concat([source, Buffer.alloc(40_000)])],
])('a file with %s is put together again from its source', (_, changed) => {
  const { head, ranges } = spliceOf(source, changed);
  const rest = ranges.map(({ start, end }) => source.subarray(start, end));
  expect(Buffer.concat([head, ...rest]).equals(changed)).toBe(true);
});

test('what follows the last change is left to the source', () => {
  expect(spliceOf(source, zeroAt(10, 5000)).head.length).toBeLessThanOrEqual(5000 + 16_384);
});
