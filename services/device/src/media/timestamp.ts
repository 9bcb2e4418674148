import { DateTime } from 'luxon';

const MAX_OFFSET_MINUTES = 14 * 60;

/** A time as a file or a name gives it. */
export interface Timestamp {
  /** What the clock showed, counted as if it were UTC. */
  clockMs: number;
  /** The clock's offset in minutes; or it ran on UTC, or on a local time that it does not name. */
  clock: number | 'utc' | 'local';
  /** Where it was written with less or more than whole seconds. */
  precision?: 'day' | 'fraction';
}

/** Minutes east of UTC, from `-08:00`, `+0530`, `+02` or `GMT+8`. */
export function parseOffset(text: string): number | null {
  const match = /^(?:UTC|GMT)?([+-])(\d\d?):?([0-5]\d)?$/i.exec(text.trim());
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0);
  if (minutes > MAX_OFFSET_MINUTES) return null;
  return match[1] === '-' ? 0 - minutes : minutes;
}

/** From year, month, day, hour, minute, second and millisecond; null if no calendar has them. */
export function clockMsOf(parts: number[]): number | null {
  const [year, month, day, hour, minute, second, millisecond] = parts;
  const time = DateTime.fromObject(
    { year, month, day, hour, minute, second, millisecond },
    { zone: 'utc', locale: 'en' },
  );
  return time.isValid ? time.toMillis() : null;
}

const WRITTEN_TIME =
  /^(\d{4})[-:/.](\d\d?)[-:/.] ?(\d\d?)(?:[T\s/:]+(\d\d?): ?(\d\d?)(?:: ?(\d\d?)(?:\.(\d+))?)?\s*(Z|[+-][\d:]+)?)?/;

/** Reads EXIF's and ISO 8601's forms. EXIF keeps the offset and fraction in tags of their own. */
export function parseTimestamp(
  text: string | null,
  extra: { offset?: string | null; fraction?: string | null } = {},
): Timestamp | null {
  const match = WRITTEN_TIME.exec(text ?? '');
  if (!match) return null;
  const [, year, month, day, hour, minute = 0, second = 0, fraction, zone] = match;
  const digits = fraction ?? /^\d+/.exec(extra.fraction ?? '')?.[0] ?? '';
  const millisecond = digits.padEnd(3, '0').slice(0, 3);
  const clockMs = clockMsOf(
    [year, month, day, hour ?? 12, minute, second, millisecond].map(Number),
  );
  if (clockMs === null) return null;
  const clock = zone === 'Z' ? 'utc' : (parseOffset(zone ?? extra.offset ?? '') ?? 'local');
  return { clockMs, clock, precision: !hour ? 'day' : digits ? 'fraction' : undefined };
}
