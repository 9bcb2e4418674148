import { safeFileName } from '../outgoing-files';

it.each([
  ['IMG_0042.HEIC', 'IMG_0042.HEIC'],
  ['Nan’s 80th #1 (100%).jpg', 'Nan’s 80th #1 (100%).jpg'],
  ['全家福.MP.jpg', '全家福.MP.jpg'],
  ['no extension', 'no extension'],
  ['../../keys/phone.jpg', '_.._keys_phone.jpg'],
  ['a\\b:c\n.jpg ', 'a_b_c_.jpg'],
  ['.hidden.png', 'hidden.png'],
  ['.jpg', 'Hearthroll.jpg'],
  ['..', 'Hearthroll'],
])('names the copy of %j %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

it('shortens a long name to what a file system takes, and keeps its extension', () => {
  const safe = safeFileName(`${'照'.repeat(250)}.heic`);
  expect(safe).toMatch(/^照+\.heic$/);
  expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
});
