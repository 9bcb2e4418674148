import type { IncomingHttpHeaders } from 'node:http';
import { bestLanguage, type Language } from '@hearthroll/contracts';
import Negotiator from 'negotiator';
import { en, type Words } from './en';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

const WORDS: Record<Language, Words> = { en, 'zh-Hans': zhHans, 'zh-Hant': zhHant };

export type Reader = ReturnType<typeof readerOf>;

/** How to put things to whoever sent a request. */
export function readerOf(headers: IncomingHttpHeaders) {
  const language = bestLanguage(new Negotiator({ headers }).languages());
  const days = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  return { language, words: WORDS[language], days };
}
