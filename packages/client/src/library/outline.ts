import type { LibraryMark } from '@hearthroll/contracts';
import { takeWhile } from 'es-toolkit';
import { SAVED_AHEAD_ASSETS } from './limits';

export interface DayStamp {
  day: string;
  count: number;
  change: number;
}

/** The device's days and their counts, as it last told them. */
export interface Outline extends LibraryMark {
  /** By this phone's clock: every upload that had ended before then is counted. */
  askedAtMs: number;
  /** Newest first. */
  days: ReadonlyMap<string, DayStamp>;
}

export function byDay<T extends { day: string }>(list: T[]): Map<string, T> {
  return new Map(list.map((entry) => [entry.day, entry]));
}

export function sameStamp(a: DayStamp | undefined, b: DayStamp | undefined): boolean {
  return a?.change === b?.change && a?.count === b?.count;
}

/** By default, the days kept for offline use whether or not anyone has looked at them. */
export function newestDays(outline: Outline, maxAssets = SAVED_AHEAD_ASSETS): DayStamp[] {
  let total = 0;
  return takeWhile([...outline.days.values()], ({ count }) => (total += count) <= maxAssets);
}
