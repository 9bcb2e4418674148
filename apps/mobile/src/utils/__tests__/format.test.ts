import { memoryStorage } from '../../__tests__/support/fake-platform';
import { i18n, restoreLanguage } from '../../i18n';
import {
  formatBytes,
  formatCount,
  formatDate,
  formatDayTitle,
  formatDuration,
  formatMonthTitle,
  formatTime,
  formatTimeSpan,
} from '../format';

const setPhoneTo = (tag: string, has24Hours: boolean) =>
  restoreLanguage({
    storage: memoryStorage(),
    locale: { languages: () => [tag], timeZone: () => 'UTC', uses24HourClock: () => has24Hours },
  });

afterEach(() => setPhoneTo('en-US', false));

test.each(['-12:00', '-08:00', 'Z', '.250+05:45', '+14:00'])(
  'a photo taken at 20:45%s shows that day and time, wherever the phone is',
  (ending) => {
    const takenAt = `2023-12-31T20:45:00${ending}`;
    expect(formatTime(takenAt)).toMatch(/^8:45\sPM$/);
    expect(formatDate(takenAt)).toBe('Sunday, December 31, 2023');
    expect(formatMonthTitle(takenAt)).toBe('December 2023');
  },
);

test.each([
  ['2024-03-01', 'Today'],
  ['2024-02-29T23:59:00-08:00', 'Yesterday'],
  ['2024-02-28', 'Wed, Feb 28'],
  ['2024-03-02', 'Sat, Mar 2'],
  ['2023-03-01', 'Wed, Mar 1, 2023'],
  ['1962-07-04', 'Wed, Jul 4, 1962'],
])('just after midnight on 1 March 2024, %s is titled %s', (day, title) => {
  expect(formatDayTitle(day, new Date(2024, 2, 1, 0, 5))).toBe(title);
});

test.each([
  [0, '0:00'],
  [300, '0:01'],
  [59_600, '1:00'],
  [725_000, '12:05'],
  [3_723_000, '1:02:03'],
])('a video of %d ms lasts %s', (ms, text) => expect(formatDuration(ms)).toBe(text));

test.each([
  [-3, '1\u00A0s'],
  [40, '40\u00A0s'],
  [59.5, '1\u00A0min'],
  [3590, '1\u00A0h'],
  [7800, '2\u00A0h 10\u00A0min'],
  [260_000, '3 days'],
])('a wait of %d s reads %s', (seconds, text) => expect(formatTimeSpan(seconds)).toBe(text));

test('sizes and counts are short and grouped', () => {
  expect([0, 3_420_000, 5e9].map(formatBytes)).toEqual(['0\u00A0B', '3.42\u00A0MB', '5\u00A0GB']);
  expect(formatCount(20_000)).toBe('20,000');
});

test('dates follow a change of language', async () => {
  expect(formatMonthTitle('2023-12')).toBe('December 2023');
  await i18n.changeLanguage('zh-Hans');
  expect(formatMonthTitle('2023-12')).toBe('2023年12月');
});

test.each([
  ['en-US', false, /^Sunday, December 31, 2023 12:05\sAM$/],
  ['en-US', true, /^Sunday, December 31, 2023 00:05$/],
  ['en-GB', true, /^Sunday,? 31 December 2023 00:05$/],
  ['en-GB', false, /^Sunday,? 31 December 2023 12:05\sam$/],
  ['de-DE', true, /^Sunday, December 31, 2023 00:05$/],
  ['zh-Hant-TW', true, /^2023年12月31日 ?星期日 00:05$/],
])('a phone in %s, with a 24-hour clock %s, shows %s', async (tag, has24Hours, shown) => {
  const takenAt = '2023-12-31T00:05:00Z';
  await setPhoneTo(tag, has24Hours);
  expect(`${formatDate(takenAt)} ${formatTime(takenAt)}`).toMatch(shown);
});
