/** Statements that change the index. An account has one writer at a time. */
import { sql } from 'kysely';
import { anyOf } from '../assets/writes';
import type { Database, Tables } from '../database/tables';

export type Entry = Tables['search_entries'];

export interface FacetUse {
  term: number;
  count: number;
  cover_id: string | null;
  /** Base 64. */
  sealed: string;
}

/** Takes these assets out, and puts the entries in. A facet that no asset has any more goes too. */
export async function replaceEntries(
  tx: Database,
  accountId: string,
  assetIds: string[],
  { entries, uses }: { entries: Entry[]; uses: FacetUse[] },
): Promise<void> {
  const { rows: lessened } = await sql<{ term: number }>`
    with gone as (delete from search_entries where id = ${anyOf(assetIds)} returning facets)
    update search_facets facet
    set count = facet.count - lost.count,
      cover_id = case when cover_id <> all(${assetIds}::uuid[]) then cover_id end
    from (select term, count(*) from gone, unnest(facets) term group by term) lost
    where account_id = ${accountId} and facet.term = lost.term
    returning facet.term`.execute(tx);

  await sql`
    with added as (
      insert into search_entries
      select * from json_populate_recordset(null::search_entries, ${JSON.stringify(entries)})
    )
    insert into search_facets as facet
    select ${accountId}, term, count, cover_id, decode(sealed, 'base64')
    from json_to_recordset(${JSON.stringify(uses)})
      as used (term bigint, count integer, cover_id uuid, sealed text)
    on conflict (account_id, term) do update
    set count = facet.count + excluded.count, cover_id = coalesce(excluded.cover_id, facet.cover_id)
  `.execute(tx);
  if (lessened.length === 0) return;

  const isLessened = sql`account_id = ${accountId}
    and term = any(${lessened.map((facet) => facet.term)}::bigint[])`;
  await sql`
    with unused as (delete from search_facets where ${isLessened} and count = 0)
    update search_facets set cover_id = (
      with others as materialized (select id from search_entries where facets @> array[term])
      select id from others limit 1
    )
    where ${isLessened} and count > 0 and cover_id is null`.execute(tx);
}
