/** Statements that read the index. */
import { partition } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import type { PagePosition } from '../assets/queries';
import { anyOf } from '../assets/writes';
import type { KeyHolder } from '../context';
import type { Database } from '../database/tables';
import type { AccountKey } from '../vault/account-key';
import { facetsOf, namesYears } from './dates';
import { termOf } from './terms';
import type { Clause } from './topic';

/** A page is first looked for among this many of the next entries for each one that it holds. */
const NEARBY_ENTRIES_PER_RESULT = 15;
/** With this many matches, sorting them all is slower than asking for one year after another. */
const MANY_MATCHES = 2000;
/** Suggestions are checked against at most this many of the results so far. */
const SAMPLE_SIZE = 2000;

type Condition = RawBuilder<boolean>;

const NEWEST_FIRST = sql`order by day desc, taken_at desc, id desc`;
const some = (conditions: Condition[]) =>
  sql<boolean>`(${sql.join([sql`false`, ...conditions], sql` or `)})`;

const termsOf = (key: AccountKey, texts: string[]) =>
  sql`${texts.map((text) => termOf(key, text))}::bigint[]`;

function passes(key: AccountKey, clause: Clause): Condition {
  const holds = (column: 'facets' | 'words', sets: string[][]) => {
    const terms = (texts: string[]) => termsOf(key, texts);
    const [singles, several] = partition(sets, (set) => set.length === 1);
    return [
      ...(singles.length > 0 ? [sql<boolean>`${sql.ref(column)} && ${terms(singles.flat())}`] : []),
      ...several.map((set) => sql<boolean>`${sql.ref(column)} @> ${terms(set)}`),
    ];
  };
  return some([
    ...holds(
      'facets',
      clause.flatMap((meaning) => ('facets' in meaning ? [meaning.facets] : [])),
    ),
    ...holds(
      'words',
      clause.flatMap((meaning) => ('words' in meaning ? [meaning.words] : [])),
    ),
  ]);
}

const passesAll = (key: AccountKey, clauses: Clause[]) =>
  sql<boolean>`(${sql.join([sql`true`, ...clauses.map((clause) => passes(key, clause))], sql` and `)})`;

/**
 * The same test, put so that one scan of the facets' index answers for all the clauses. Given
 * "facet or word" for each, PostgreSQL reads every match of one clause to check the others.
 */
function passesAllByIndex(key: AccountKey, clauses: Clause[]): Condition {
  if (clauses.length < 2) return passesAll(key, clauses);
  const byFacets = clauses.map((clause) => clause.filter((meaning) => 'facets' in meaning));
  const anyWord = clauses.flat().filter((meaning) => 'words' in meaning);
  // A test that is worded alike on both sides would be taken out of them, and scanned for alone.
  const [certain, open] = partition(byFacets, (clause) => clause.length === 1);
  const facets = certain.flat().flatMap((meaning) => meaning.facets);
  const hasThem = facets.length > 0 ? sql`facets @> ${termsOf(key, facets)}` : sql`true`;
  return some([
    sql`(${hasThem} and ${passesAll(key, open)})`,
    passesAll(key, [anyWord, ...clauses]),
  ]);
}

/**
 * `offset 0` has it planned with no word of the account, which the terms imply: PostgreSQL would
 * otherwise walk the account's whole timeline in the hope of meeting enough matches early.
 */
const withMatches = (
  { accountId, key }: KeyHolder,
  clauses: Clause[],
  columns: RawBuilder<unknown>,
) => sql`
  with matches as (
    select * from (
      select id, account_id, ${columns} from search_entries
      where ${passesAllByIndex(key, clauses)} offset 0
    ) found where account_id = ${accountId}
  )`;

/**
 * In timeline order. Common words fill a page from the next entries, and rare ones need the
 * indexes. A word that was common only long ago is sought there year by year.
 */
export async function findMatches(
  db: Database,
  holder: KeyHolder,
  clauses: Clause[],
  { after, limit }: { after: PagePosition | undefined; limit: number },
): Promise<PagePosition[]> {
  const isAhead = after
    ? sql`(day, taken_at, id) < (${after.day}, ${after.at}, ${after.id})`
    : sql`true`;
  const { rows: nearby } = await sql<PagePosition>`
    select id, day, taken_at as at from (
      select * from search_entries where account_id = ${holder.accountId} and ${isAhead}
      ${NEWEST_FIRST} limit ${limit * NEARBY_ENTRIES_PER_RESULT}
    ) next
    where ${passesAll(holder.key, clauses)}
    ${NEWEST_FIRST} limit ${limit}`.execute(db);
  if (nearby.length === limit) return nearby;

  const byIndex = (tests: Clause[], among: number | null) =>
    sql<PagePosition & { count: number }>`
      ${withMatches(holder, tests, sql`day, taken_at`)}
      select id, day, taken_at as at, count(*) over ()
      from (select * from matches where ${isAhead} limit ${among}) ahead
      ${NEWEST_FIRST} limit ${limit}`.execute(db);
  const among = clauses.some(namesYears) ? null : MANY_MATCHES;
  const { rows } = await byIndex(clauses, among);
  if (rows[0]?.count !== among) return rows;

  const found = [];
  for await (const year of yearsAhead(db, holder.accountId, isAhead)) {
    found.push(...(await byIndex([...clauses, [{ facets: facetsOf({ year }) }]], null)).rows);
    if (found.length >= limit) break;
  }
  return found.slice(0, limit);
}

/** Those that have entries, newest first. */
async function* yearsAhead(db: Database, accountId: string, isAhead: RawBuilder<unknown>) {
  for (let isNext = isAhead; ;) {
    const { rows } = await sql<{ year: number }>`
      select extract(year from day)::integer as year from search_entries
      where account_id = ${accountId} and ${isNext} ${NEWEST_FIRST} limit 1`.execute(db);
    if (!rows[0]) return;
    yield rows[0].year;
    isNext = sql`day < make_date(${rows[0].year}, 1, 1)`;
  }
}

/** Those of these assets that match all the filters, but not all the clauses. */
export async function findFurtherMatches(
  db: Database,
  { accountId, key }: KeyHolder,
  ids: string[],
  { filters, clauses }: { filters: Clause[]; clauses: Clause[] },
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    with ranked as materialized (select * from search_entries where id = ${anyOf(ids)})
    select id from ranked
    where account_id = ${accountId} and ${passesAll(key, filters)} and not ${passesAll(key, clauses)}
  `.execute(db);
  return new Set(rows.map((row) => row.id));
}

/** For each candidate, an asset that matches both it and the clauses, if one turns up. */
export async function findExamples(
  db: Database,
  holder: KeyHolder,
  clauses: Clause[],
  candidates: Clause[],
): Promise<(string | null)[]> {
  if (candidates.length === 0) return [];
  const examples = candidates.map(
    (clause) => sql`(select id from sample where ${passes(holder.key, clause)} limit 1)`,
  );
  const { rows } = await sql<{ ids: (string | null)[] }>`
    ${withMatches(holder, [...clauses, candidates.flat()], sql`facets, words`)},
    sample as materialized (select * from matches limit ${SAMPLE_SIZE})
    select array[${sql.join(examples)}] as ids`.execute(db);
  return rows[0]?.ids ?? [];
}

export function facetCounts(db: Database, accountId: string) {
  return db
    .selectFrom('search_facets')
    .select(['term', 'count', 'cover_id'])
    .where('account_id', '=', accountId)
    .execute();
}

export async function sealedFacets(db: Database, accountId: string, terms: number[]) {
  if (terms.length === 0) return [];
  return db
    .selectFrom('search_facets')
    .select(['term', 'sealed'])
    .where('account_id', '=', accountId)
    .where('term', '=', sql<number>`any(${terms}::bigint[])`)
    .execute();
}

export function findSightings(db: Database, accountId: string, versionIds: string[]) {
  return db
    .selectFrom('search_sightings')
    .select(['id', 'sealed'])
    .where('account_id', '=', accountId)
    .where('id', '=', anyOf(versionIds))
    .execute();
}
