import sortedLastIndexBy from 'es-toolkit/compat/sortedLastIndexBy';
import type { TimelineDay } from './types';

/** The day that holds the item at this position. */
export function dayAt(days: TimelineDay[], index: number): TimelineDay | undefined {
  const day = days[positionOf(days, index)];
  return day && index < day.start + day.count ? day : undefined;
}

export function daysBetween(days: TimelineDay[], first: number, last: number): string[] {
  return days
    .slice(Math.max(positionOf(days, first), 0), positionOf(days, last) + 1)
    .map(({ day }) => day);
}

/** The days after some counts have changed: the same array, if none really has. */
export function recount(
  days: TimelineDay[],
  known: ReadonlyMap<string, TimelineDay>,
  counts: ReadonlyMap<string, number>,
): TimelineDay[] {
  const changed = [...counts.keys()].filter(
    (day) => counts.get(day) !== (known.get(day)?.count ?? 0),
  );
  if (changed.length === 0) return days;

  const added = changed.filter((day) => !known.has(day));
  const names = [...known.keys(), ...added];
  if (added.length > 0) names.sort().reverse();

  const next: TimelineDay[] = [];
  let start = 0;
  for (const day of names) {
    const count = counts.get(day) ?? known.get(day)?.count ?? 0;
    if (count > 0) next.push({ day, count, start });
    start += count;
  }
  return next;
}

function positionOf(days: Pick<TimelineDay, 'start'>[], index: number): number {
  return sortedLastIndexBy(days, { start: index }, ({ start }) => start) - 1;
}
