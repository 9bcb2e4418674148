import { expect, it } from 'vitest';
import { renewalTime } from '../browser-certificate';

const afterHours = (hours: number) => Date.UTC(2027, 0, 1, hours);

it.each([
  [90 * 24, 60 * 24],
  [64 * 24, 1024],
  [45 * 24, 30 * 24],
  [160, 80],
])('renews a certificate of %i hours after %i', (life, due) => {
  expect(renewalTime(afterHours(0), afterHours(life))).toBe(afterHours(due));
});
