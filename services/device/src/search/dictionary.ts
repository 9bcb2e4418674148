import { groupBy, once } from 'es-toolkit';
import type { Context, KeyHolder } from '../context';
import { countryName } from '../places/place';
import { keptOpen } from '../vault/kept-open';
import { albumsIn, foldersIn } from './collections';
import { facetCounts, sealedFacets } from './queries';
import type { Facet } from './tables';
import { type Topic, withNames } from './topic';
import type { Collections } from './types';
import { vocabulary } from './vocabulary';

/** An account's names stay open for this long after its last search. */
const KEPT_MS = 5 * 60_000;

/** Those that the vocabulary lacks. */
const TOPIC_KINDS: Partial<Record<string, Topic['kind']>> = {
  country: 'place',
  region: 'place',
  town: 'place',
  district: 'place',
  camera: 'camera',
  lens: 'camera',
  year: 'date',
};

export type Dictionary = ReturnType<typeof createDictionary>;

export interface CountedFacet extends Facet {
  count: number;
  coverId: string | null;
}

function topicOf({ id, name, aliases = [], countryCode }: Facet): Topic[] {
  const [prefix = '', value = ''] = id.split('/');
  const kind = TOPIC_KINDS[prefix];
  if (!kind) return [];
  const label = name ?? value;
  return [
    {
      kind,
      ...withNames([label, ...aliases], name),
      labelIn: (language) =>
        prefix === 'country' && countryCode ? countryName(countryCode, language) : label,
      meanings: [{ facets: [id] }],
    },
  ];
}

/** Knows what each account's library has in it, and by what names. */
export function createDictionary({ db, catalog, vault }: Context) {
  const collections = new Map<Topic['kind'], Collections>([
    ['album', albumsIn(db)],
    ['folder', foldersIn(db)],
  ]);
  /** A term always stands for the same facet, so nothing here goes stale. */
  const openedOf = keptOpen(
    vault,
    KEPT_MS,
    async () => new Map<number, { facet: Facet; topics: () => Topic[] }>(),
  );

  const countedOf = keptOpen(vault, KEPT_MS, async (holder) => {
    const { accountId, key } = holder;
    const opened = await openedOf.get(holder);
    const rows = await facetCounts(db, accountId);
    const unopened = rows.map((row) => row.term).filter((term) => !opened.has(term));
    for (const { term, sealed } of await sealedFacets(db, accountId, unopened)) {
      const facet = key.open('search_facets', { id: String(term), sealed });
      opened.set(term, { facet, topics: once(() => topicOf(facet)) });
    }
    const present = rows.flatMap(({ term, count, cover_id: coverId }) => {
      const known = opened.get(term);
      return known ? { topics: known.topics, facet: { count, coverId, ...known.facet } } : [];
    });
    return {
      facets: new Map<string, CountedFacet>(present.map(({ facet }) => [facet.id, facet])),
      topics: once(() => present.flatMap(({ topics }) => topics())),
    };
  });

  const namedOf = keptOpen(vault, KEPT_MS, async (holder): Promise<Topic[]> => {
    const lists = [...collections].map(async ([kind, source]) =>
      (await source.named(holder)).map(({ id, name }) => ({
        kind,
        ...withNames([name], name),
        labelIn: () => name,
        meanings: [{ facets: [`${kind}/${id}`] }],
      })),
    );
    return (await Promise.all(lists)).flat();
  });
  catalog.onChange(namedOf.drop);

  return {
    usePeople: (people: Collections) => {
      collections.set('person', people);
      namedOf.dropAll();
    },

    /** For after each write to an account's index. */
    forgetCounts: countedOf.drop,

    /** The facets that these assets have from the people, albums and folders that hold them. */
    async membershipsOf(accountId: string, assetIds: string[]) {
      const memberships = [];
      for (const [kind, source] of collections) {
        const rows = await source.holding(accountId, assetIds);
        memberships.push(...rows.map(({ id, assetId }) => ({ assetId, facetId: `${kind}/${id}` })));
      }
      return groupBy(memberships, ({ assetId }) => assetId);
    },

    async facetsOf(holder: KeyHolder): Promise<CountedFacet[]> {
      return [...(await countedOf.get(holder)).facets.values()];
    },

    async read(holder: KeyHolder) {
      const [{ facets, topics }, named] = await Promise.all([
        countedOf.get(holder),
        namedOf.get(holder),
      ]);
      return { facets, topics: [...vocabulary(), ...topics(), ...named] };
    },
  };
}
