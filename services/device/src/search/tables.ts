import type { Generated } from 'kysely';
import type { Owned } from '../database/owned';
import type { Sighting } from './types';

export interface SearchTables {
  /** Every asset that changed up to here is in the index, or in the backlog. */
  search_cursors: { account_id: string; epoch: string; format: number; change: number };
  /** An asset that changes again while it is being indexed gets another turn. */
  search_backlog: Owned & { turn: Generated<number> };
  search_entries: Owned & { day: string; taken_at: Date; facets: number[]; words: number[] };
  search_facets: {
    account_id: string;
    term: number;
    count: number;
    cover_id: string | null;
    sealed: Buffer;
  };
  /** By version, so that reverting an edit needs no second look. */
  search_sightings: Owned & { sealed: Buffer };
}

/** Something that many assets share, such as a town, a camera or a year. */
export interface Facet {
  /** Its kind and a value: `town/2267057`, `thing/dog`. */
  id: string;
  /** Each of its words finds it. Left out where the vocabulary names it. */
  name?: string;
  /** Other names, which find it only when typed whole. */
  aliases?: string[];
  countryCode?: string;
}

export interface SearchSealed {
  search_facets: Facet;
  search_sightings: Sighting;
}
