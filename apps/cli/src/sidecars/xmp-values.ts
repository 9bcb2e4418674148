/** Dates and coordinates as XMP spells them, and as tools spell them in spite of it. */
import { EARLIEST_YEAR, LATEST_YEAR } from '@hearthroll/contracts';
import { compact, round } from 'es-toolkit';
import { z } from 'zod';
import type { SidecarTime } from './types';

/** darktable keeps EXIF's colons and space. A scan may be dated to its year or month alone. */
const DAY = /(\d{4})(?:[-:](\d\d)(?:[-:](\d\d))?)?/;
const CLOCK = /[T ](\d\d):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:(Z)|([+-]\d\d):?(\d\d)?)?/;
const DATE = new RegExp(`^${DAY.source}(?:${CLOCK.source})?$`, 'i');
const dateTimeSchema = z.iso.datetime({ local: true, offset: true });

function readDate(text: string) {
  const [, year, month = '01', date = '01', hour, minute, second = '00', ...rest] =
    DATE.exec(text) ?? [];
  const [fraction, utc, offsetHours, offsetMinutes = '00'] = rest;
  const day = `${year}-${month}-${date}`;
  const clock = hour && `${hour}:${minute}:${second}`;
  const milliseconds = Number(fraction) ? `.${fraction?.padEnd(3, '0').slice(0, 3)}` : '';
  const wallClock = `${day}T${clock ?? '00:00:00'}${milliseconds}`;
  const takenAt = offsetHours ? `${wallClock}${offsetHours}:${offsetMinutes}` : wallClock;
  const isInRange = Number(year) >= EARLIEST_YEAR && Number(year) <= LATEST_YEAR;
  const isOnEarth = Math.abs(Number(offsetHours ?? 0)) + Number(offsetMinutes) / 60 <= 14;
  if (!isInRange || !isOnEarth || !dateTimeSchema.safeParse(takenAt).success) return undefined;

  let time: SidecarTime = { kind: 'local', wallClock };
  if (offsetHours) time = { kind: 'zoned', takenAt };
  if (utc) time = { kind: 'instant', epochMs: Date.parse(`${wallClock}Z`) };
  return { day, clock, time };
}

/** The first that is a date. A later one may add the time of day or the zone that it lacks. */
export function readTime(texts: string[]): SidecarTime | undefined {
  const [first, ...others] = compact(texts.map(readDate));
  if (!first) return undefined;
  return others.reduce((best, other) => {
    const addsZone = best.time.kind === 'local' && other.time.kind === 'zoned';
    const saysMore = best.clock ? best.clock === other.clock && addsZone : other.clock;
    return best.day === other.day && saysMore ? other : best;
  }, first).time;
}

const NUMBER = /(\d+(?:\.\d+)?(?:e-\d+)?)(?:\/(\d+))?/gi;
const PUNCTUATION = /^[-+]?([\s,°'"]|deg)*[NSEW]?$/i;
const DEGREE_DIGITS = 9;
const MINUTE_DIGITS = 8;

/** `48,24.5N`, `48,24,30N`, `-48.41` or `48/1 24/1 30/1`. Apple Photos gives the side apart. */
export function readDegrees(text = '', side = ''): number | undefined {
  const numbers = [...text.matchAll(NUMBER)].map(([, over, under = 1]) => Number(over) / +under);
  const [degrees, minutes = 0, seconds = 0, ...surplus] = numbers;
  const isWellFormed = PUNCTUATION.test(text.replace(NUMBER, '')) && surplus.length === 0;
  if (degrees === undefined || !isWellFormed || minutes > 60 || seconds > 60) return undefined;
  const sign = /^-|[SW]$/i.test(text) || /^[SW]/i.test(side) ? -1 : 1;
  return sign * round(degrees + minutes / 60 + seconds / 3600, DEGREE_DIGITS);
}

export function formatDegrees(value: number, sides: 'NS' | 'EW'): string {
  const minutes = round(Math.abs(value) * 60, MINUTE_DIGITS);
  const side = sides.charAt(value < 0 ? 1 : 0);
  return `${Math.floor(minutes / 60)},${(minutes % 60).toFixed(MINUTE_DIGITS)}${side}`;
}
