import { expect, test, vi } from 'vitest';
import { followTimeline } from '../follow-timeline';

const may = (date, count, change = 5) => ({ day: `2024-05-0${date}`, count, change });
const FIRST = { epoch: 'a', change: 5, days: [may(7, 1), may(5, 2), may(1, 3)] };

async function secondAnswer(...replies) {
  const read = vi.fn();
  for (const reply of [FIRST, ...replies]) read.mockResolvedValueOnce(reply);
  const timeline = followTimeline(read);
  await timeline();
  return { timeline: await timeline(), asked: read.mock.calls.map(([since]) => since) };
}

test('days that came, went or changed are all that is read again', async () => {
  const days = [may(7, 0, 6), may(3, 1, 7), may(1, 4, 8)];
  expect(await secondAnswer({ epoch: 'a', change: 8, total: 7, days })).toEqual({
    timeline: { epoch: 'a', change: 8, days: [may(5, 2), may(3, 1, 7), may(1, 4, 8)] },
    asked: [undefined, 5],
  });
});

test.each([
  ['a rebuild', { epoch: 'b', change: 6, total: 6 }],
  ['a step back', { epoch: 'a', change: 4, total: 6 }],
  ['an erasure', { epoch: 'a', change: 6, total: 0 }],
])('after %s it is read whole', async (_, news) => {
  const whole = { epoch: news.epoch, change: news.change, days: [] };
  expect(await secondAnswer({ ...news, days: [] }, whole)).toEqual({
    timeline: whole,
    asked: [undefined, 5, undefined],
  });
});

test('a device that answers with every day is taken at its word', async () => {
  const whole = { epoch: 'a', change: 6, days: [may(1, 3)] };
  expect(await secondAnswer(whole)).toEqual({ timeline: whole, asked: [undefined, 5] });
});
