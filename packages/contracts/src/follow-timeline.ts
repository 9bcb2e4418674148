import type { Timeline } from './timeline';

type Days = Timeline['days'];

function merged(earlier: Days, changed: Days): Days {
  const replaced = new Set(changed.map(({ day }) => day));
  return earlier
    .filter(({ day }) => !replaced.has(day))
    .concat(changed.filter(({ count }) => count > 0))
    .sort((a, b) => (a.day < b.day ? 1 : -1));
}

/** Gives the whole timeline each time, but after the first reads only the days that changed. */
export function followTimeline(read: (since?: number) => Promise<Timeline>) {
  let known: Timeline | undefined;

  async function catchUp(earlier: Timeline): Promise<Timeline> {
    const { total, ...news } = await read(earlier.change);
    if (total === undefined) return news;
    const days = merged(earlier.days, news.days);
    const followsOn = news.epoch === earlier.epoch && news.change >= earlier.change;
    // An erased library leaves no word of the days that it had.
    const addsUp = days.reduce((sum, { count }) => sum + count, 0) === total;
    return followsOn && addsUp ? { ...news, days } : read();
  }

  return async (): Promise<Timeline> => (known = await (known ? catchUp(known) : read()));
}
