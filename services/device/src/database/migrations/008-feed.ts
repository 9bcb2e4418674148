import { recordChangesOf } from './002-catalog';

export const FEED = /* sql */ `
create table friends (
  id uuid primary key,
  account_id text not null,
  pair_id uuid not null,
  state text not null check (state in ('invited', 'paired', 'removed')),
  created_at timestamptz not null,
  sealed bytea not null,
  unique (account_id, pair_id)
);

create table post_grants (
  id uuid primary key references grants on delete cascade,
  account_id text not null,
  friend_id uuid not null references friends on delete cascade,
  post_id uuid not null,
  unique (post_id, friend_id)
);
create index on post_grants (friend_id);
${recordChangesOf('friends')}
${recordChangesOf('post_grants')}

-- Copies of friends' pictures. They can be fetched again, so they are not catalogued.
create table received_posts (
  id uuid primary key,
  account_id text not null,
  friend_id uuid not null references friends on delete cascade,
  post_id uuid not null,
  posted_at timestamptz not null,
  is_listed boolean not null default false,
  sealed bytea not null,
  unique (friend_id, post_id)
);

create table received_items (
  id uuid primary key,
  account_id text not null,
  received_post_id uuid not null references received_posts on delete cascade,
  to_fetch text check (to_fetch in ('pictures', 'file')),
  sealed bytea not null
);
create index on received_items (received_post_id);
create index on received_items (to_fetch) where to_fetch is not null;

create table received_files (
  id uuid primary key,
  account_id text not null,
  friend_id uuid not null,
  item_id uuid not null references received_items on delete cascade,
  rendition text not null check (rendition in ('thumbnail', 'preview', 'file')),
  posted_at timestamptz not null,
  byte_size bigint not null,
  sealed bytea not null,
  unique (item_id, rendition)
);
create index on received_files (friend_id);
`;
