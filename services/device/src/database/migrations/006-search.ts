/** For a table that puts assets in collections: a changed row has its asset indexed again. */
export const reindexOnChangeOf = (table: string) => /* sql */ `
create trigger reindex after insert or update or delete on ${table}
for each row execute function reindex_asset();`;

/**
 * All of it can be remade, so none is catalogued. Entries have no foreign key to their assets:
 * it would make uploads and edits wait for the locks of a batch that is being indexed.
 */
export const SEARCH = /* sql */ `
create table search_cursors (
  account_id text primary key,
  epoch uuid not null,
  format integer not null,
  change bigint not null
);

-- Rows are only ever added, and taken out by the indexer, so that nobody waits for a lock here.
create table search_backlog (
  id uuid not null,
  account_id text not null,
  turn bigint generated always as identity,
  primary key (account_id, turn)
);

create function reindex_asset() returns trigger language plpgsql as $$
begin
  insert into search_backlog (id, account_id)
  select distinct * from (values (old.asset_id, old.account_id), (new.asset_id, new.account_id))
    as side (id, account_id)
  where id is not null;
  return null;
end $$;
${reindexOnChangeOf('album_assets')}

create table search_entries (
  id uuid primary key,
  account_id text not null,
  day date not null,
  taken_at timestamptz not null,
  facets bigint[] not null,
  words bigint[] not null
);
create index on search_entries (account_id, day, taken_at, id);
-- Every query reads an index's whole pending list, so it is kept short.
create index on search_entries using gin (facets) with (gin_pending_list_limit = 128);
create index on search_entries using gin (words) with (gin_pending_list_limit = 128);

create table search_facets (
  account_id text not null,
  term bigint not null,
  count integer not null,
  cover_id uuid,
  sealed bytea not null,
  primary key (account_id, term)
);

create table search_sightings (
  id uuid primary key references asset_versions on delete cascade,
  account_id text not null,
  sealed bytea not null
);
`;
