import type { SearchLanguage } from '@hearthroll/contracts';
import { compact, memoize, uniq } from 'es-toolkit';
import type { ListedTown } from './town-list';

export interface Point {
  lat: number;
  lon: number;
}

export const hasPoint = <Subject extends { lat: number | null; lon: number | null }>(
  subject: Subject,
): subject is Subject & Point => subject.lat !== null && subject.lon !== null;

export interface NamedPoint extends Point {
  placeName: string | null;
}

export interface Place {
  countryCode: string;
  /** Null far from any. */
  town: ListedTown | null;
  /** The suburb or district, whose name finds the place too. */
  nearby: ListedTown[];
}

/** Where so many towns share a name that people add the state. */
const NAMED_WITH_REGION = new Set(['AU', 'CA', 'US']);
/** Their long names are of the form "Hong Kong SAR China". */
const NAMED_SHORTLY = new Set(['HK', 'MO']);

const namesIn = memoize((language: SearchLanguage) => ({
  long: new Intl.DisplayNames(language, { type: 'region' }),
  short: new Intl.DisplayNames(language, { type: 'region', style: 'short' }),
}));

export function countryName(code: string, language: SearchLanguage = 'en'): string {
  return namesIn(language)[NAMED_SHORTLY.has(code) ? 'short' : 'long'].of(code) ?? code;
}

export const countryId = (code: string) => `country/${code}`;
export const townId = (town: ListedTown) => `town/${town.id}`;

/** "Lisbon, Portugal", or "Windsor, Ontario, Canada". */
export function placeName({ town, countryCode }: Place): string {
  const region = NAMED_WITH_REGION.has(countryCode) && town?.region;
  return uniq(compact([town?.name, region, countryName(countryCode)])).join(', ');
}
