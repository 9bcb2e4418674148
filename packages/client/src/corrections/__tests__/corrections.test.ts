import {
  correctionRequestSchema,
  MAX_CAPTION_CHARS,
  MAX_JSON_BODY_BYTES,
} from '@hearthroll/contracts';
import { range } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { expect, test } from 'vitest';
import { correctAssets, redate } from '..';

const ASSETS = [
  { id: 'later', takenAt: '2024-02-28T23:50:10.250+09:00' },
  { id: 'earlier', takenAt: '2024-02-28T22:00:30-08:00' },
];
const datesFor = (date) =>
  redate(ASSETS, date)?.map(({ assetId, takenAt }) => `${assetId} ${takenAt}`);

test('a shift keeps seconds, gaps and offsets', () => {
  expect(datesFor({ minute: '2024-02-28T22:30', spread: 'shift' })).toEqual([
    'earlier 2024-02-28T22:30:30.000-08:00',
    'later 2024-02-29T00:20:10.250+09:00',
  ]);
});

test('one time for all keeps their order, and leaves a chosen zone to the device', () => {
  expect(datesFor({ minute: '1931-05-01T12:00', spread: 'same', timeZone: 'Asia/Tokyo' })).toEqual([
    'earlier 1931-05-01T12:00:00.000',
    'later 1931-05-01T12:00:00.001',
  ]);
});

test.each(['0019-01-01T10:00', '2200-12-31T23:00'])(
  'a shift to %s leaves the calendar',
  (minute) => {
    expect(redate(ASSETS, { minute, spread: 'shift' })).toBeNull();
  },
);

test('any number of corrections go in requests that the device takes', async () => {
  const longest = '猫'.repeat(MAX_CAPTION_CHARS);
  const all = range(2500).map((at) => ({ assetId: uuid(), caption: at < 60 ? longest : '' }));
  const batches = [];
  async function call(_method, _route, body) {
    expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThanOrEqual(MAX_JSON_BODY_BYTES);
    batches.push(correctionRequestSchema.parse(body).corrections);
    return { status: 200, headers: {}, body: '{"missing":[1]}' };
  }
  const { missingIds } = await correctAssets({ call }, 'user', all);
  expect(batches.flat()).toEqual(all);
  expect(missingIds).toEqual(batches.map((batch) => batch[1].assetId));
});
