import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { Locale } from './types';

export const locale: Locale = {
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  timeZone: getTimeZone,
  uses24HourClock,
};
