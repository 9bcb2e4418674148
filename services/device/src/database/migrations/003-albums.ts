import { recordChangesOf } from './002-catalog';

export const ALBUMS = /* sql */ `
create table albums (
  id uuid primary key,
  account_id text not null,
  created_at timestamptz not null,
  cover_asset_id uuid,
  shared_album_id uuid,
  grant_id uuid,
  offering bytea,
  import_key bytea,
  sealed bytea not null
);
create index on albums (account_id);

create table album_assets (
  id uuid primary key default gen_random_uuid(),
  account_id text not null,
  album_id uuid not null references albums on delete cascade,
  asset_id uuid not null references assets on delete cascade,
  unique (album_id, asset_id)
);
create index on album_assets (asset_id);

create table import_marks (
  id uuid primary key default gen_random_uuid(),
  account_id text not null,
  step_key bytea not null,
  file_id uuid references files on delete cascade,
  unique (file_id, step_key)
);
create unique index on import_marks (account_id, step_key) where file_id is null;

create table album_members (
  id uuid primary key,
  account_id text not null,
  album_id uuid not null references albums on delete cascade,
  member_id text not null,
  wrapped_key bytea not null,
  unique (album_id, member_id)
);
create index on album_members (member_id);

create table camera_folders (
  id uuid primary key,
  account_id text not null,
  keep_versions integer not null,
  sealed bytea not null
);
alter table assets add column folder_id uuid references camera_folders on delete set null;
create index assets_in_folder on assets (folder_id, day, taken_at, id) include (deleted_at)
where folder_id is not null;

alter table asset_parts drop constraint asset_parts_role_check,
add check (role in ('original', 'motion', 'alternate', 'edit', 'earlier'));

create table folder_files (
  id uuid primary key,
  account_id text not null,
  asset_id uuid not null references assets on delete cascade,
  hash_key bytea not null,
  shot_key bytea,
  millisecond smallint,
  turn bigint not null,
  sealed bytea
);
create index on folder_files (asset_id);
create index on folder_files (hash_key);
create index on folder_files (shot_key);
${['albums', 'album_assets', 'import_marks', 'album_members', 'camera_folders', 'folder_files']
  .map((table) => recordChangesOf(table))
  .join('')}
`;
