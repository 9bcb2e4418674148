import { recordChangesOf } from './002-catalog';

export const ALBUMS = /* sql */ `
create table albums (
  id uuid primary key,
  account_id text not null,
  created_at timestamptz not null,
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

create table camera_folders (
  id uuid primary key,
  account_id text not null,
  keep_versions integer not null,
  sealed bytea not null
);
alter table assets add column folder_id uuid references camera_folders on delete set null;
create index assets_in_folder on assets (folder_id, day, taken_at, id) where folder_id is not null;
${recordChangesOf('albums')}
${recordChangesOf('album_assets')}
${recordChangesOf('camera_folders')}
`;
