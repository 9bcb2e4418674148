import {
  type AssetPage,
  HearthrollError,
  type PlacePage,
  type PlaceQuery,
  type Search,
  type SearchQuery,
  type Suggestion,
  type SuggestionQuery,
} from '@hearthroll/contracts';
import { compact, orderBy, uniq, uniqBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { decodeCursor, encodeCursor } from '../assets/cursor';
import type { Context, KeyHolder } from '../context';
import { countryId, countryName } from '../places/place';
import type { Dictionary } from './dictionary';
import type { Indexer } from './indexer';
import { completions, type Library, type Offer, starters } from './offers';
import { findExamples, findFurtherMatches, findMatches } from './queries';
import { type Query, readQuery } from './query';
import { shownAssets } from './shown-assets';
import type { Clause } from './topic';
import type { Ranker } from './types';
import { plainText } from './words';

const MAX_COMPLETIONS = 8;
/** A number as long as this belongs to a file's name, and describes no picture. */
const NO_DESCRIPTION = /^$|\d{3}/;

export type SearchService = ReturnType<typeof createSearchService>;

/** Lists that are made anew for each page continue at a count, not after an asset. */
const isCount = (cursor: string) => /^\d{1,9}$/.test(cursor);

export function createSearchService(
  { db, now, log }: Context,
  dictionary: Dictionary,
  indexer: Indexer,
) {
  let ranker: Ranker | undefined;

  async function libraryOf(holder: KeyHolder): Promise<Library> {
    await indexer.catchUp(holder.accountId);
    return dictionary.read(holder);
  }

  function queryOf({ topics }: Library, search: Search): Query {
    const today = search.today ?? DateTime.fromMillis(now()).toFormat('yyyy-MM-dd');
    const { clauses, filters, description } = readQuery(search.q, topics, today);
    const places = [search.place ?? []].flat();
    const chips: Clause[] = [
      ...[search.person ?? []].flat().map((id) => [{ facets: [`person/${id}`] }]),
      ...(places.length > 0 ? [places.map((id) => ({ facets: [id] }))] : []),
    ];
    return { clauses: [...chips, ...clauses], filters: [...chips, ...filters], description };
  }

  /** What looks like the description but matches not every word, best first. */
  async function lookalikes(holder: KeyHolder, query: Query): Promise<string[]> {
    if (!ranker || NO_DESCRIPTION.test(query.description)) return [];
    const ranked = await ranker(holder, query.description).catch((error: unknown) => {
      log.fault('Free-text search failed, so only exact matches are given', error);
      return [];
    });
    if (ranked.length === 0) return [];
    const kept = await findFurtherMatches(db, holder, ranked, query);
    return uniq(ranked).filter((id) => kept.has(id));
  }

  async function pageOfIds(holder: KeyHolder, query: Query, { cursor = '', limit }: SearchQuery) {
    const after = cursor && !isCount(cursor) ? decodeCursor(cursor) : undefined;
    const matches = isCount(cursor)
      ? []
      : await findMatches(db, holder, query.clauses, { after, limit: limit + 1 });
    const ids = matches.slice(0, limit).map(({ id }) => id);
    const last = matches.length > limit && matches[limit - 1];
    if (last) return { ids, nextCursor: encodeCursor(last) };

    const further = await lookalikes(holder, query);
    const from = isCount(cursor) ? Number(cursor) : 0;
    const to = from + limit - ids.length;
    return {
      ids: [...ids, ...further.slice(from, to)],
      nextCursor: to < further.length ? String(to) : null,
    };
  }

  /** Keeps the offers that find something together with the words and chips before them. */
  async function confirmed(holder: KeyHolder, { clauses }: Query, offers: Offer[]) {
    if (clauses.length === 0) return offers;
    const examples = await findExamples(
      db,
      holder,
      clauses,
      offers.map(({ topic }) => topic.meanings),
    );
    return offers.flatMap((offer, at) => (examples[at] ? { ...offer, coverId: examples[at] } : []));
  }

  return {
    useRanker: (given: Ranker) => void (ranker = given),

    async search(holder: KeyHolder, request: SearchQuery): Promise<AssetPage> {
      const query = queryOf(await libraryOf(holder), request);
      if (query.clauses.length === 0) return { assets: [], nextCursor: null };
      const { ids, nextCursor } = await pageOfIds(holder, query, request);
      return { assets: compact(await shownAssets(db, holder, ids)), nextCursor };
    },

    async suggest(holder: KeyHolder, { lang, ...search }: SuggestionQuery): Promise<Suggestion[]> {
      const library = await libraryOf(holder);
      const isEmpty = search.q.trim() === '';
      const groups = isEmpty
        ? [{ head: '', offers: starters(library, lang) }]
        : completions(search.q, library, lang);
      const lists = groups.map(async ({ head, offers }) => {
        const query = queryOf(library, { ...search, q: head });
        const kept = await confirmed(holder, query, offers);
        return kept.map((offer) => ({ ...offer, text: head + offer.label }));
      });
      const offers = uniqBy((await Promise.all(lists)).flat(), ({ text }) => plainText(text)).slice(
        0,
        isEmpty ? undefined : MAX_COMPLETIONS,
      );
      const covers = await shownAssets(
        db,
        holder,
        offers.map((offer) => offer.coverId),
      );
      return offers.map(({ topic: { kind }, text, detail }, at) => ({
        kind,
        text,
        detail,
        cover: covers[at] ?? null,
      }));
    },

    /** Where the account's assets were taken, most photographed first. */
    async places(holder: KeyHolder, request: PlaceQuery): Promise<PlacePage> {
      const { level, within, lang, cursor = '0', limit } = request;
      if (!isCount(cursor)) {
        throw new HearthrollError('BAD_REQUEST', "The cursor is not a page's nextCursor.");
      }
      await indexer.catchUp(holder.accountId);
      const facets = (await dictionary.facetsOf(holder)).filter(
        ({ id, countryCode = '' }) =>
          id.startsWith(`${level}/`) && (!within || within === countryId(countryCode)),
      );
      const end = Number(cursor) + limit;
      const page = orderBy(facets, ['count', 'name', 'id'], ['desc', 'asc', 'asc']).slice(
        Number(cursor),
        end,
      );
      const covers = await shownAssets(
        db,
        holder,
        page.map((facet) => facet.coverId),
      );
      return {
        places: page.map(({ id, name = '', countryCode = '', count }, at) => {
          const country = countryName(countryCode, lang);
          const names =
            level === 'town' ? { name, detail: country } : { name: country, detail: null };
          return { id, ...names, count, cover: covers[at] ?? null };
        }),
        nextCursor: end < facets.length ? String(end) : null,
      };
    },
  };
}
