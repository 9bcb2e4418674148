import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import * as contracts from '..';

const UNITS = { KiB: 2 ** 10, MiB: 2 ** 20, GiB: 2 ** 30, megapixels: 1e6, s: 1000, min: 60_000 };
/** These follow from limits that the page does give, or only guard a parser. */
const UNLISTED = [
  'MAX_BOX_CHARS',
  'MAX_PASTED_CHARS',
  'MAX_PEER_LISTING_BYTES',
  'MAX_PEER_PICTURE_BYTES',
];

const page = readFileSync(new URL('../../../../docs/product/limits.md', import.meta.url), 'utf8');
const rows = [...page.matchAll(/^\|[^|]+\| ([\d,]+) (\w*) *\|.*`([\w.]+)` *\|$/gm)].map(
  ([, digits, unit, name]) => [name, Number(digits.replaceAll(',', '')) * (unit ? UNITS[unit] : 1)],
);

test('the page of limits gives each one as it is', () => {
  const valueOf = (name) => name.split('.').reduce((from, key) => from[key], contracts);
  expect(rows).toEqual(rows.map(([name]) => [name, valueOf(name)]));
});

test('the page of limits leaves none out', () => {
  const known = [...UNLISTED, ...rows.map(([name]) => name)];
  const names = Object.keys(contracts).filter((name) => /^(MAX|MIN)_/.test(name));
  expect(names.filter((name) => !known.includes(name))).toEqual([]);
});
