/** Reads what was typed. Every word must be accounted for, by any one of the things it can mean. */
import { partition, range, uniq } from 'es-toolkit';
import { datesIn } from './dates';
import type { Clause, Meaning, Topic } from './topic';
import { areJoined, phraseOf, piecesToFind, tidy, type Word, wordsOf } from './words';

const FILLERS = new Set(
  `a an the and with of in on at from by to near during my our taken shot show me find all
  的 在 和 与 與 跟 拍`.split(/\s+/),
);
const MAX_NAME_WORDS = 12;
/** A shorter word that means something is not looked for inside others: "car" is not in "scarf". */
const MIN_MEANINGFUL_PART = 5;

/** One reading of the words from `from` up to, but not including, `to`. */
interface Reading {
  from: number;
  to: number;
  meanings: Meaning[];
  /** Set if these words are a whole name or date. */
  kind?: Topic['kind'];
}

export interface Query {
  clauses: Clause[];
  /** For free-text search: the clauses about who, where and when, and the words that are left. */
  filters: Clause[];
  description: string;
}

const covers = ({ from, to }: Reading, at: number) => from <= at && at < to;
const liesInside = (inner: Reading, outer: Reading) =>
  outer.from <= inner.from && inner.to <= outer.to && inner.to - inner.from < outer.to - outer.from;

function runsOf(words: Word[], maxLength: number) {
  return words.flatMap((_, from) =>
    range(from + 1, Math.min(from + maxLength, words.length) + 1).map((to) => ({
      from,
      to,
      phrase: phraseOf(words.slice(from, to)),
    })),
  );
}

function wholeNames(words: Word[], topics: Topic[]): Reading[] {
  const runs = runsOf(words, MAX_NAME_WORDS);
  // A year is read with the other dates, and so not out of a name such as `img_2023`.
  const typed = new Set(runs.map((run) => run.phrase).filter((phrase) => /\D/.test(phrase)));
  return topics
    .filter(({ names }) => names.some((name) => typed.has(name.phrase)))
    .flatMap(({ names, kind, meanings }) =>
      runs
        .filter((run) => names.some((name) => name.phrase === run.phrase))
        .map(({ from, to }) => ({ from, to, kind, meanings })),
    );
}

function dates(text: string, words: Word[], today: string): Reading[] {
  return datesIn(text, today).map(({ start, end, facets }) => ({
    from: words.findIndex((word) => word.start >= start),
    to: words.findLastIndex((word) => word.end <= end) + 1,
    kind: 'date',
    meanings: [{ facets }],
  }));
}

/** The words as they stand, in a file's name, a picture's text or a part of a topic's name. */
function singleWords(words: Word[], topics: Topic[], isTaken: (at: number) => boolean): Reading[] {
  const needs = (at: number, neighbour: number) =>
    areJoined(words[Math.min(at, neighbour)], words[Math.max(at, neighbour)]) &&
    !isTaken(neighbour);
  return runsOf(words, 2)
    .filter(({ from, to }) =>
      to - from === 2
        ? areJoined(words[from], words[from + 1])
        : !needs(from, from - 1) && !needs(from, from + 1),
    )
    .map(({ from, to, phrase }) => ({
      from,
      to,
      meanings: [
        { words: [phrase] },
        ...topics.filter(({ keys }) => keys.includes(phrase)).flatMap((topic) => topic.meanings),
      ],
    }));
}

/** One word or two, inside a picture's text from which the spaces were lost. */
function partsOfRuns(words: Word[], isTaken: (at: number) => boolean): Reading[] {
  return runsOf(words, 2).flatMap(({ from, to }) => {
    const run = words.slice(from, to);
    if (run.some((word) => word.isDense || !/^\p{L}/u.test(word.plain))) return [];
    const letters = run.map((word) => (word === run.at(-1) ? word.stem : word.plain)).join('');
    if (letters.length < MIN_MEANINGFUL_PART && isTaken(from)) return [];
    return { from, to, meanings: piecesToFind(letters).map((pieces) => ({ words: pieces })) };
  });
}

export function readQuery(typed: string, topics: Topic[], today: string): Query {
  const text = tidy(typed);
  const words = wordsOf(text);
  const positions = range(words.length);
  const found = [...wholeNames(words, topics), ...dates(text, words, today)];
  // A hot dog is no dog, and 十二月 is not 二月.
  const named = found.filter(
    (inner) => !found.some((outer) => outer.kind === inner.kind && liesInside(inner, outer)),
  );
  const isFiller = (at: number) => FILLERS.has(words[at]?.plain ?? '');
  const isNamed = (at: number) => named.some((reading) => covers(reading, at));
  const isTaken = (at: number) => isFiller(at) || isNamed(at);
  const readings = [
    ...named,
    ...singleWords(words, topics, isTaken),
    ...partsOfRuns(words, isTaken),
  ];

  const clausesFor = (wanted: number[]) =>
    wanted.map((at) => uniq(readings.flatMap((one) => (covers(one, at) ? one.meanings : []))));

  const isA = (kinds: Reading['kind'][]) => (at: number) =>
    named.some((reading) => covers(reading, at) && kinds.includes(reading.kind));
  const isSomeone = isA(['person']);
  const isFilter = isA(['person', 'place', 'date', 'type', 'camera']);
  const telling = positions.filter((at) => !isFiller(at) || isSomeone(at));
  const [filtering, describing] = partition(telling, isFilter);
  const description = range(describing[0] ?? 0, (describing.at(-1) ?? -1) + 1)
    .filter((at) => !isFilter(at))
    .map((at) => text.slice(words[at]?.start, words[at + 1]?.start));
  return {
    clauses: clausesFor(telling.length > 0 ? telling : positions),
    filters: clausesFor(filtering),
    description: description.join('').trim(),
  };
}
