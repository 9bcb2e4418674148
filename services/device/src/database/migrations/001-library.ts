/** In plain: ids, usernames, kinds, sizes, dimensions and times. The rest is in `sealed`. */
export const LIBRARY = /* sql */ `
create table device (
  id text primary key,
  epoch uuid not null default gen_random_uuid()
);
create unique index device_is_single on device ((true));

create table accounts (
  id text primary key,
  username text not null unique,
  role text not null check (role in ('owner', 'member')),
  key_id text,
  face_recognition boolean not null default false,
  sealed bytea,
  created_at timestamptz not null,
  disabled_at timestamptz,
  erasing text check (erasing in ('account', 'library')),
  emptied boolean not null default false
);

create table phones (
  id text primary key,
  account_id text not null references accounts,
  sealed bytea not null,
  created_at timestamptz not null
);

create table phone_tokens (
  phone_id text primary key references phones on delete cascade,
  token_hash bytea not null,
  seen_at timestamptz not null default now()
);

create table uploads (
  id uuid primary key,
  account_id text not null references accounts,
  hash_key bytea not null,
  byte_size bigint not null,
  sealed bytea not null,
  touched_at timestamptz not null,
  unique (account_id, hash_key, byte_size)
);

create table files (
  id uuid primary key,
  account_id text not null references accounts,
  hash_key bytea not null,
  byte_size bigint not null,
  sealed bytea not null,
  unique (account_id, hash_key)
);

create table assets (
  id uuid primary key,
  account_id text not null references accounts,
  kind text not null check (kind in ('photo', 'video', 'raw')),
  taken_at timestamptz not null,
  taken_offset_minutes smallint not null,
  day date not null generated always as (
    ((taken_at at time zone 'UTC') + make_interval(mins => taken_offset_minutes))::date
  ) stored,
  original_version_id uuid not null,
  current_version_id uuid not null,
  favourite boolean not null default false,
  deleted_at timestamptz,
  sealed bytea not null,
  change bigint not null
);
create index assets_timeline on assets (account_id, day, taken_at, id) where deleted_at is null;
create index assets_favourite on assets (account_id, day, taken_at, id)
  where favourite and deleted_at is null;
create index assets_deleted on assets (account_id, deleted_at, id) where deleted_at is not null;
create index assets_changed on assets (account_id, change);

create table asset_versions (
  id uuid primary key,
  account_id text not null,
  asset_id uuid not null references assets on delete cascade,
  file_id uuid not null references files,
  created_at timestamptz not null,
  width integer,
  height integer,
  duration_ms bigint,
  picture_state text not null default 'pending',
  picture_problem text,
  sealed bytea
);
create index on asset_versions (asset_id);
create index on asset_versions (file_id);
create index on asset_versions (account_id, created_at);
create index asset_versions_pending on asset_versions (account_id) where picture_state = 'pending';

create table asset_parts (
  id uuid primary key,
  account_id text not null,
  asset_id uuid not null references assets on delete cascade,
  file_id uuid not null references files,
  role text not null check (role in ('original', 'motion', 'alternate', 'edit')),
  sealed bytea not null,
  unique (asset_id, file_id)
);
create index on asset_parts (file_id);

create table pairing_clues (
  account_id text not null,
  clue_key bytea not null,
  asset_id uuid not null references assets on delete cascade,
  role text not null,
  primary key (asset_id, clue_key)
);
create index on pairing_clues (clue_key);

create table tombstones (
  id text primary key,
  account_id text not null,
  kind text not null check (kind in ('account', 'asset', 'file', 'phone')),
  hash_key bytea,
  change bigint not null
);
create index tombstones_changed on tombstones (account_id, change) where kind = 'asset';
create index tombstones_hashed on tombstones (hash_key) where hash_key is not null;

create table storage_use (
  account_id text primary key,
  bytes bigint not null
);

create table timeline_days (
  account_id text not null,
  day date not null,
  count integer not null,
  change bigint not null,
  -- The day as the API gives it. A generated column cannot cast a date to text.
  as_json text not null generated always as (
    '{"day":"' || lpad(extract(year from day)::text, 4, '0')
    || '-' || lpad(extract(month from day)::text, 2, '0')
    || '-' || lpad(extract(day from day)::text, 2, '0')
    || '","count":' || count::text || ',"change":' || change::text || '}'
  ) stored,
  primary key (account_id, day)
);
`;
