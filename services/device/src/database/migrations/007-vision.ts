import { recordChangesOf } from './002-catalog';
import { reindexOnChangeOf } from './006-search';

export const VISION = /* sql */ `
create table people (
  id uuid primary key,
  account_id text not null,
  is_hidden boolean not null default false,
  is_tended boolean not null default false,
  sealed bytea
);
create index on people (account_id);

-- Catalogued with their people: who a face is cannot be told again from the files.
create table faces (
  id uuid primary key,
  account_id text not null,
  asset_id uuid not null references assets on delete cascade,
  version_id uuid not null,
  is_from_edit boolean not null default false,
  person_id uuid not null references people on delete cascade,
  group_id uuid not null,
  size_px integer not null,
  sealed bytea not null
);
create index on faces (account_id, id);
create index on faces (account_id, person_id);
create index on faces (asset_id);
create index on faces (account_id) where is_from_edit;
create index assets_deleted_or_edited on assets (account_id)
  where deleted_at is not null or current_version_id <> original_version_id;
create index on faces (person_id, size_px desc, id);
${recordChangesOf('people')}
${recordChangesOf('faces')}
${reindexOnChangeOf('faces')}

create table face_crops (
  id uuid primary key references faces on delete cascade,
  account_id text not null,
  sealed bytea not null
);

create table picture_vectors (
  id uuid primary key references assets on delete cascade,
  account_id text not null,
  version_id uuid not null,
  sealed bytea not null
);
create index on picture_vectors (account_id, id);

create table look_cursors (
  account_id text not null,
  pass text not null,
  epoch uuid not null,
  change bigint not null,
  primary key (account_id, pass)
);

-- With no key to assets, listing work takes no lock that a purge could meet.
create table looks (
  account_id text not null,
  pass text not null,
  asset_id uuid not null,
  version_id uuid not null,
  taken_at timestamptz not null,
  is_done boolean not null default false,
  primary key (asset_id, pass),
  foreign key (account_id, pass) references look_cursors on delete cascade
);
create index looks_waiting on looks (account_id, taken_at desc, asset_id, pass) where not is_done;
`;
