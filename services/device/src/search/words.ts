/** How text becomes words. The index and every query go through here, so they always agree. */
import { deburr, uniq } from 'es-toolkit';
import pluralize from 'pluralize';

/** Scripts that do not put spaces between words. Each of their characters counts as one. */
const DENSE = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー`;
export const SPACED_LETTER = String.raw`(?:(?![${DENSE}])\p{L})`;
const WORD = new RegExp(
  String.raw`\p{Nd}+|((?=\p{L})[${DENSE}]\p{M}*)|\p{Extended_Pictographic}|` +
    String.raw`${SPACED_LETTER}(?:${SPACED_LETTER}|\p{M})*(?:['’]s(?!${SPACED_LETTER}))?`,
  'gu',
);

const PIECE_LENGTH = 4;
/** The shortest run of letters that is likely to be two words. */
const MIN_RUN_LENGTH = 6;

export interface Word {
  /** In lower case, without accents or a possessive. */
  plain: string;
  /** The same, in the singular. */
  stem: string;
  isDense: boolean;
  /** Where it is in the `tidy` text. */
  start: number;
  end: number;
}

export const tidy = (text: string) => text.normalize('NFKC').toLowerCase();

function plainOf(word: string): string {
  if (/^[a-z\d]+$/.test(word)) return word;
  const bare = word.normalize('NFD').replace(/\p{M}|['’]s$/gu, '');
  return deburr(bare).replaceAll('ς', 'σ').normalize('NFC');
}

/** Its words without case or accents, with a space between each two. */
export function plainText(text: string): string {
  return (tidy(text).match(WORD) ?? []).map(plainOf).join(' ');
}

export function wordsOf(text: string): Word[] {
  return Array.from(tidy(text).matchAll(WORD), ({ 0: word, 1: dense, index }) => {
    const plain = plainOf(word);
    const stem = /^[a-z]{3,30}$/.test(plain) ? pluralize.singular(plain) : plain;
    return { plain, stem, isDense: dense !== undefined, start: index, end: index + word.length };
  });
}

/** What a run of words is known by as a whole. */
export const phraseOf = (words: Word[]) => words.map((word) => word.stem).join(' ');

export const areJoined = (first?: Word, second?: Word) =>
  Boolean(first?.isDense && second?.isDense && first.end === second.start);

/** What finds a text: each word, and each two neighbouring characters of a dense script. */
export function keysOf(text: string): string[] {
  const words = wordsOf(text);
  return words.flatMap((word, at) =>
    areJoined(word, words[at + 1]) ? [word.stem, phraseOf(words.slice(at, at + 2))] : word.stem,
  );
}

function piecesOf(letters: string): string[] {
  const length = letters.length - PIECE_LENGTH + 1;
  return Array.from({ length }, (_, at) => `~${letters.slice(at, at + PIECE_LENGTH)}`);
}

/** The recogniser drops spaces, so a long run of letters is also kept as overlapping pieces. */
export function piecesOfRuns(text: string): string[] {
  return wordsOf(text).flatMap(({ plain }) =>
    plain.length >= MIN_RUN_LENGTH ? piecesOf(`^${plain}$`) : [],
  );
}

/** The sets of pieces that show these letters, singular or plural, to be inside a run. */
export function piecesToFind(letters: string): string[][] {
  const plural = pluralize.plural(letters);
  const forms = plural.startsWith(letters) ? [letters] : [letters, plural];
  return forms
    .flatMap((form) => (form.length < PIECE_LENGTH ? [`^${form}`, `${form}$`] : form))
    .map((form) => uniq(piecesOf(form)))
    .filter((pieces) => pieces.length > 0);
}
