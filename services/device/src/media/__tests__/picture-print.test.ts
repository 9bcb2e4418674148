import * as files from '@hearthroll/dev/testing/media-files';
import { expect, test } from 'vitest';
import { picturePrint } from '../edit/picture-print';
import { eraseInTags } from '../location/tags';
import { withTags } from './places';

const gps = { lat: 38.7, lon: -9.1 };

test.each([
  ['JPEG', () => files.makeP3Jpeg({ gps }), (bytes) => bytes.lastIndexOf('ffd9', -1, 'hex') - 20],
  [
    'HEIC',
    () => files.makeHeic({ gps, tiledTo: { width: 700, height: 500 } }),
    (bytes) => bytes.indexOf('mdat') + 60,
  ],
])("a %s's print ignores its place, and notes one bit of its picture", async (_, make, inside) => {
  const bytes = await make();
  const print = await picturePrint(bytes);
  const erased = eraseInTags(Buffer.from(bytes));
  expect(erased).not.toEqual(bytes);
  expect(print).toBeTypeOf('number');
  expect(await picturePrint(erased)).toBe(print);

  erased[inside(erased)] ^= 1;
  expect(await picturePrint(erased)).not.toBe(print);
});

test.each(['Orientation#=6', 'ICC_Profile='])('a print notes the change %s', async (change) => {
  const bytes = await files.makeP3Jpeg();
  expect(await picturePrint(await withTags(bytes, change))).not.toBe(await picturePrint(bytes));
});

test.each(['makePng', 'makeDng'])('what %s made has no print', async (make) => {
  expect(await picturePrint(await files[make]())).toBeNull();
});
