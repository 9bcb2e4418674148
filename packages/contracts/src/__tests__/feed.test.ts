import { expect, test } from 'vitest';
import {
  commentContentSchema,
  countCharacters,
  findFriendCode,
  friendNameSchema,
  openBox,
  sealBox,
  writeFriendCode,
} from '../feed';

const HALVES = { cloudHalf: '00112233445566778899', secretHalf: '0123456789abcdef'.repeat(2) };
const CODE = writeFriendCode(HALVES);
const fullWidth = (text) =>
  text.replace(/[!-~]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));

test.each([
  ['as it is', CODE],
  ['in a message', `Hi Ben, code 2 of 2 is: ${CODE}. Until 8:45 PM, love Ada`],
  ['in a Chinese message', `好友码：${CODE}。`],
  ['in lower case with spaces', CODE.toLowerCase().replaceAll('-', ' ')],
  ['quoted over several lines', CODE.replace(/.{17}/g, '$&\r\n> ')],
  ['in full-width letters after a BOM', `\ufeff${fullWidth(CODE)}`],
  ['with look-alike letters', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['after an older one', `${writeFriendCode({ ...HALVES, cloudHalf: 'f'.repeat(20) })} ${CODE}`],
])('a friend code is found %s', (_, pasted) => {
  expect(findFriendCode(pasted)).toEqual(HALVES);
});

test('a code with any one character wrong or missing is not found', () => {
  for (const { index, 0: character } of CODE.matchAll(/\w/g)) {
    for (const slip of ['', character === 'X' ? 'Y' : 'X']) {
      expect(findFriendCode(CODE.slice(0, index) + slip + CODE.slice(index + 1))).toBeUndefined();
    }
  }
});

test("a box opens only under its key, at its path and as its author's", () => {
  const key = 'a1'.repeat(32);
  const place = { path: 'feeds/p/posts/1/comments/1', authorId: 'ada' };
  const box = sealBox(key, place, { text: 'Yes' });
  const open = (change, by = key) =>
    openBox(by, { ...place, box, ...change }, commentContentSchema);
  expect(open({})).toEqual({ text: 'Yes' });
  expect(open({}, 'b2'.repeat(32))).toBeUndefined();
  expect(open({ path: 'feeds/p/posts/2/comments/1' })).toBeUndefined();
  expect(open({ authorId: 'ben' })).toBeUndefined();
  expect(sealBox(key, place, { text: 'Certainly not' })).toHaveLength(box.length);
});

test('characters are counted, and names kept, as people see them', () => {
  expect(countCharacters(' e\u0301𠮷🎆\r\nx ')).toBe(5);
  expect(friendNameSchema.parse('\ufeff Zoe\u0308 \n\u202eLee ')).toBe('Zoë Lee');
  expect(friendNameSchema.safeParse(' \u202e ').success).toBe(false);
});
