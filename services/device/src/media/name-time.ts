import { clockMsOf, type Timestamp } from './timestamp';

/** UUIDs and hashes, in which eight digits can look like a date by chance. */
const RANDOM_ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|[0-9a-f]{24,}/gi;

const DAY = String.raw`(?<!\d)((?:19|20)\d\d)([-_. ]?)(\d\d)\2(\d\d)`;
const GAP = String.raw`(?:[-_T ]{1,3}|,? [\p{L}. ]{1,8} )?`;
const TIME = String.raw`(\d\d|\d(?=[.:]))[-_.:h]?(\d\d)[-_.:m]?(\d\d)(\d{3})?(?:\s?([AP])\.?M\b)?`;
const DAY_AND_TIME = new RegExp(String.raw`${DAY}(?:${GAP}${TIME})?(?!\d)`, 'giu');

/** Messengers name a file for its Unix time in milliseconds. */
const UNIX_MS = /^(?:FB_IMG_|mmexport|wx_camera_|IMG_|VID_)?(1\d{12})(?!\d)/i;

interface NameTime extends Timestamp {
  /** The name gives a day alone, and `clockMs` is its noon. */
  dayOnly: boolean;
}

export function timeInName(fileName: string): NameTime | null {
  const name = fileName.replace(RANDOM_ID, '');
  const unixMs = UNIX_MS.exec(name)?.[1];
  if (unixMs) return { clockMs: Number(unixMs), clock: 'utc', dayOnly: false };

  for (const match of name.matchAll(DAY_AND_TIME)) {
    const [, year, , month, day, hour, minute, second, millisecond = 0, half] = match;
    const date = [year, month, day].map(Number);
    if (hour !== undefined) {
      const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : hour;
      const clockMs = clockMsOf([...date, ...[hours, minute, second, millisecond].map(Number)]);
      // Pixel phones name their files in UTC.
      const clock = /^PXL_/i.test(name) ? 'utc' : 'local';
      if (clockMs !== null) return { clockMs, clock, dayOnly: false };
    }
    const noonMs = clockMsOf([...date, 12]);
    if (noonMs !== null) return { clockMs: noonMs, clock: 'local', dayOnly: true };
  }
  return null;
}
