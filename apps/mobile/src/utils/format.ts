/**
 * Numbers and dates in the app's language. A `takenAt` is shown by the clock where it was taken,
 * which its own first 19 characters give: the phone's zone plays no part.
 */
import { DAY_MS, dayOf } from '@hearthroll/contracts';
import { memoize } from 'es-toolkit';
import { hourCycle, i18n } from '../i18n';

export { formatBytes } from '@hearthroll/contracts';

const MINUTE_S = 60;
const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

const numberFormat = memoize((language: string) => new Intl.NumberFormat(language));

/** Formats a wall clock as if it were UTC. Making a formatter is slow, so each is kept. */
function wallClockFormat(options: Intl.DateTimeFormatOptions) {
  const formatFor = memoize(
    (language: string) => new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' }),
  );
  return (day: string, time = '00:00:00') =>
    formatFor(i18n.language).format(new Date(`${day}T${time}Z`));
}

const dayOfThisYear = wallClockFormat({ weekday: 'short', month: 'short', day: 'numeric' });
const dayOfAnyYear = wallClockFormat({
  weekday: 'short',
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const fullDate = wallClockFormat({
  weekday: 'long',
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});
const monthAndYear = wallClockFormat({ year: 'numeric', month: 'long' });
const timeOfDay = {
  h12: wallClockFormat({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }),
  h23: wallClockFormat({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
};

/** `20,000`. Inside a sentence, write `{{count, number}}` instead. */
export function formatCount(count: number): string {
  return numberFormat(i18n.language).format(count);
}

/** A video's length: `0:07`, `12:05`, `1:02:03`. */
export function formatDuration(durationMs: number): string {
  const seconds = durationMs > 0 ? Math.max(1, Math.round(durationMs / 1000)) : 0;
  const minutes = Math.floor(seconds / MINUTE_S);
  const hours = Math.floor(minutes / HOUR_MIN);
  const pad = (value: number) => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes % HOUR_MIN)}` : minutes}:${pad(seconds % MINUTE_S)}`;
}

/** A wait, or the time left: `40 s`, `5 min`, `2 h 10 min`, `3 days`. */
export function formatTimeSpan(spanSeconds: number): string {
  const seconds = Math.max(1, Math.ceil(spanSeconds));
  if (seconds < MINUTE_S) return i18n.t('common.span.seconds', { seconds });

  const allMinutes = Math.round(seconds / MINUTE_S);
  if (allMinutes >= 2 * DAY_MIN) {
    return i18n.t('common.span.days', { count: Math.round(allMinutes / DAY_MIN) });
  }
  const hours = Math.floor(allMinutes / HOUR_MIN);
  const minutes = allMinutes % HOUR_MIN;
  if (hours === 0) return i18n.t('common.span.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.span.hours', { hours });
  return i18n.t('common.span.hoursAndMinutes', { hours, minutes });
}

/** `Today`, `Yesterday`, `Sat, Dec 9` or `Sat, Dec 9, 2023`, from a day or a `takenAt`. */
export function formatDayTitle(takenAt: string, now = new Date()): string {
  const day = dayOf(takenAt);
  const todayMs = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());
  const daysAgo = (todayMs - Date.parse(day)) / DAY_MS;
  if (daysAgo === 0) return i18n.t('common.today');
  if (daysAgo === 1) return i18n.t('common.yesterday');
  return day.startsWith(`${now.getFullYear()}-`) ? dayOfThisYear(day) : dayOfAnyYear(day);
}

/** `December 2023`, from `2023-12`, a day or a `takenAt`. */
export function formatMonthTitle(takenAt: string): string {
  return monthAndYear(`${takenAt.slice(0, 7)}-01`);
}

/** `Saturday, December 9, 2023`, from a day or a `takenAt`. */
export function formatDate(takenAt: string): string {
  return fullDate(dayOf(takenAt));
}

/** `UTC−08:00`, from the end of a `takenAt`. */
export function formatOffset(takenAt: string): string {
  const offset = /[+-]\d\d:\d\d$/.exec(takenAt)?.[0] ?? '';
  return offset.endsWith('00:00') ? 'UTC' : `UTC${offset.replace('-', '−')}`;
}

/** A line may end at a space, and after any Chinese character. */
const onOneLine = (words: string) =>
  words.replace(' ', NO_BREAK_SPACE).replace(/[\u4E00-\u9FFF]/g, `$&${WORD_JOINER}`);

/** `8:45 PM` or `20:45`, as the phone's own clock would show it. */
export function formatTime(takenAt: string): string {
  return onOneLine(timeOfDay[hourCycle.getState()](dayOf(takenAt), takenAt.slice(11, 19)));
}
