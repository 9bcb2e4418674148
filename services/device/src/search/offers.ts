/** What is worth suggesting, before it is checked against the rest of the query. */
import { MAX_SEARCH_LENGTH, type SearchLanguage } from '@hearthroll/contracts';
import { compact, maxBy, orderBy, range, sumBy, uniqBy } from 'es-toolkit';
import { countryName } from '../places/place';
import type { CountedFacet } from './dictionary';
import type { Topic } from './topic';
import { plainText, tidy, wordsOf } from './words';

const MAX_COMPLETED_WORDS = 6;
const MAX_CANDIDATES = 16;

/** What an empty field offers: how many of each kind. People and places have rows of their own. */
const STARTERS: Partial<Record<Topic['kind'], number>> = {
  thing: 16,
  type: 8,
  date: 12,
  camera: 4,
};
/** Too broad, or too fine, to start from. */
const NO_STARTER = /^(type\/photo|thing\/person|month|season|lens)/;

export interface Library {
  facets: Map<string, CountedFacet>;
  topics: Topic[];
}

export interface Offer {
  topic: Topic;
  label: string;
  detail: string | null;
  count: number;
  coverId: string | null;
}

/** Null if nothing in the library is of this topic. */
function offerOf(
  topic: Topic,
  label: string,
  { facets }: Library,
  language: SearchLanguage,
): Offer | null {
  const present = compact(facetIdsOf(topic).map((id) => facets.get(id)));
  const main = maxBy(present, (facet) => facet.count);
  if (!main) return null;
  const country = main.countryCode && !main.id.startsWith('country/') ? main.countryCode : null;
  return {
    topic,
    label,
    detail: country && countryName(country, language),
    count: sumBy(present, (facet) => facet.count),
    coverId: main.coverId,
  };
}

const facetIdsOf = (topic: Topic) =>
  topic.meanings.flatMap((meaning) => ('facets' in meaning ? meaning.facets : []));

export function starters(library: Library, language: SearchLanguage): Offer[] {
  return Object.entries(STARTERS).flatMap(([kind, limit]) => {
    const offers = library.topics
      .filter((topic) => topic.kind === kind && topic.meanings.length === 1)
      .filter((topic) => !facetIdsOf(topic).some((id) => NO_STARTER.test(id)))
      .flatMap((topic) => offerOf(topic, topic.labelIn(language), library, language) ?? []);
    if (kind === 'type') return offers;
    return orderBy(offers, [kind === 'date' ? 'label' : 'count'], ['desc']).slice(0, limit);
  });
}

/** The name under which a topic answers to these first letters, if it does. */
function nameBegunBy(topic: Topic, begun: string, language: SearchLanguage) {
  const [main] = topic.names;
  const names = topic.names.filter(
    ({ plain, phrase }) => plain.startsWith(begun) || phrase === begun,
  );
  if (names.length === 0) {
    return topic.keys.length > 0 && main?.plain.includes(` ${begun}`) ? main.text : undefined;
  }
  const label = topic.labelIn(language);
  if (names.some((name) => name.text === label)) return label;
  // A letter or two would begin some other name of nearly everything, and a town has dozens.
  const tooShort = topic.kind === 'place' ? /^[a-z]{1,3}$/ : /^[a-z]{1,2}$/;
  return tooShort.test(begun) ? undefined : names[0]?.text;
}

const isSomeone = ({ topic }: Offer) => topic.kind === 'person';

/** Ways to finish the last words, each with the text before them. More words finished is better. */
export function completions(typed: string, library: Library, language: SearchLanguage) {
  const text = tidy(typed);
  const words = wordsOf(text);
  return range(Math.max(0, words.length - MAX_COMPLETED_WORDS), words.length).flatMap((from) => {
    const start = words[from]?.start;
    // The person's own capitals are kept, unless tidying has moved the letters.
    const head = (typed.length === text.length ? typed : text).slice(0, start).trimStart();
    const begun = plainText(text.slice(start));
    // Digits straight after letters, as in `img_20`, begin no word of their own.
    if (/\w$/.test(head) && !words[from]?.isDense) return [];
    const offers = library.topics.flatMap((topic) => {
      const name = nameBegunBy(topic, begun, language);
      const fits = name !== undefined && head.length + name.length <= MAX_SEARCH_LENGTH;
      return (fits && offerOf(topic, name, library, language)) || [];
    });
    const best = uniqBy(
      orderBy(offers, [isSomeone, 'count'], ['desc', 'desc']),
      (offer) => offer.label,
    );
    return best.length > 0 ? { head, offers: best.slice(0, MAX_CANDIDATES) } : [];
  });
}
