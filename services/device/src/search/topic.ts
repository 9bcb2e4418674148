import type { SearchLanguage, Suggestion } from '@hearthroll/contracts';
import { keysOf, phraseOf, wordsOf } from './words';

/** One way for an asset to match: it has all these facets, or all these words. */
export type Meaning = { facets: string[] } | { words: string[] };

/** An asset must match one meaning of each clause. */
export type Clause = Meaning[];

interface Name {
  text: string;
  plain: string;
  phrase: string;
}

/** Anything that a query can name and a suggestion can offer. */
export interface Topic {
  kind: Suggestion['kind'];
  /** Each finds it when typed whole. */
  names: Name[];
  /** Each finds it by itself, as "york" does New York. */
  keys: string[];
  labelIn(language: SearchLanguage): string;
  meanings: Meaning[];
}

function nameOf(text: string): Name {
  const words = wordsOf(text);
  return { text, plain: words.map((word) => word.plain).join(' '), phrase: phraseOf(words) };
}

export function withNames(wholeNames: string[], nameInParts = '') {
  return { names: wholeNames.map(nameOf), keys: keysOf(nameInParts) };
}
