import { DAY_MS, RECENTLY_DELETED_DAYS } from '@hearthroll/contracts';
import { clamp } from 'es-toolkit';

/** To the nearest day, and 0 for less than one: nobody is promised a day that they do not have. */
export function daysLeft(deletedAt: string, nowMs: number): number {
  const left = RECENTLY_DELETED_DAYS - (nowMs - Date.parse(deletedAt)) / DAY_MS;
  return left < 1 ? 0 : clamp(Math.round(left), RECENTLY_DELETED_DAYS);
}
