/** Dates as facets, and the ways in which people type them. */
import { once } from 'es-toolkit';
import { DateTime, type DurationLike, Info } from 'luxon';
import type { Clause } from './topic';
import { SPACED_LETTER } from './words';

export const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
/** It has a 29 February. */
const ANY_YEAR = 2000;

interface DateParts {
  year?: number;
  month?: number;
  day?: number;
}

export const facetsOf = (parts: DateParts) =>
  Object.entries(parts).flatMap(([unit, value]) => (value === undefined ? [] : `${unit}/${value}`));

export const namesYears = (clause: Clause) =>
  clause.some((meaning) => 'facets' in meaning && meaning.facets[0]?.startsWith('year/'));

export function dateFacets(isoDay: string, lat: number | null): string[] {
  const [year, month = 1, day] = isoDay.split('-').map(Number);
  const monthsOfShift = lat !== null && lat < 0 ? 6 : 0;
  const season = SEASONS[Math.floor(((month + monthsOfShift) % 12) / 3)];
  return [...facetsOf({ year, month, day }), `season/${season}`];
}

const monthNames = once(() =>
  Info.months('long', { locale: 'en' }).map((name) => name.toLowerCase()),
);

/** Not as a part of something longer, such as `img_2023`. */
const apart = (pattern: string) =>
  new RegExp(String.raw`(?<![\d_]|${SPACED_LETTER})(?:${pattern})(?![\d_]|${SPACED_LETTER})`, 'gu');

const writtenDates = once(() => {
  const year = String.raw`(?<year>(?:18|19|20)\d\d)`;
  const month = String.raw`(?<month>\d\d?)`;
  const day = String.raw`(?<day>\d\d?)`;
  const nth = `${day}(?:st|nd|rd|th)?`;
  const spellings = monthNames().flatMap((name) => [name, name.slice(0, 3)]);
  const name = `(?<month>${spellings.join('|')}|sept)`;
  const gap = String.raw`[\s,./-]+`;
  return [
    `${year} ?年?`,
    `${year}`,
    `${year}[-/.]${month}(?:[-/.]${day})?`,
    String.raw`${year}(?<month>\d\d)(?<day>\d\d)`,
    `${month}[-/.]${year}`,
    `${day}[-/.]${month}[-/.]${year}`,
    `${month}[-/]${day}[-/]${year}`,
    `${nth}${gap}(?:of${gap})?${name}`,
    `${name}${gap}${nth}`,
    `(?:${year} ?年 ?)?${month} ?月份?(?: ?${day} ?[日号號])?`,
  ].map(apart);
});

const RELATIVE_DATES: [pattern: string, unit: keyof DateParts, ago: DurationLike][] = [
  ['today|今天', 'day', 0],
  ['yesterday|昨天', 'day', { days: 1 }],
  ['this +month|本月|这个月|這個月', 'month', 0],
  ['last +month|上个月|上個月', 'month', { months: 1 }],
  ['this +year|今年', 'year', 0],
  ['last +year|去年', 'year', { years: 1 }],
];
const relativeDates = once(() =>
  RELATIVE_DATES.map(([pattern, unit, ago]) => ({ pattern: apart(pattern), unit, ago })),
);

function partsOf({ year, month, day }: Partial<Record<string, string>> = {}): DateParts {
  const monthOf = (text: string) =>
    /\d/.test(text) ? Number(text) : monthNames().findIndex((name) => name.startsWith(text)) + 1;
  return {
    year: year ? Number(year) : undefined,
    month: month ? monthOf(month) : undefined,
    day: day ? Number(day) : undefined,
  };
}

const exists = ({ year = ANY_YEAR, month = 1, day = 1 }: DateParts) =>
  DateTime.utc(year, month, day).isValid;

/** Each stretch of a `tidy` text that is a date. "9/12/2023" is two, as people differ on it. */
export function datesIn(text: string, today: string) {
  const find = (pattern: RegExp, read: (match: RegExpExecArray) => DateParts) =>
    Array.from(text.matchAll(pattern), (match) => ({
      start: match.index,
      end: match.index + match[0].trimEnd().length,
      parts: read(match),
    }));
  const found = [
    ...writtenDates().flatMap((pattern) => find(pattern, (match) => partsOf(match.groups))),
    ...relativeDates().flatMap(({ pattern, unit, ago }) =>
      find(pattern, () => {
        const { year, month, day } = DateTime.fromISO(today, { zone: 'utc' }).minus(ago);
        return { day: { year, month, day }, month: { year, month }, year: { year } }[unit];
      }),
    ),
  ];
  return found
    .filter(({ parts }) => exists(parts))
    .map(({ start, end, parts }) => ({ start, end, facets: facetsOf(parts) }));
}
