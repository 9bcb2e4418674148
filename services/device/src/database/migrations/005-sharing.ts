import { recordChangesOf } from './002-catalog';

const stampChangesOf = (table: string) => /* sql */ `
alter table ${table} add column change bigint not null;
create trigger stamp_change before insert or update on ${table}
for each row execute function stamp_change();`;

export const SHARING = /* sql */ `
${stampChangesOf('albums')}
${stampChangesOf('album_assets')}
create index album_assets_changed on album_assets (album_id, change);

create table grants (
  id uuid primary key,
  account_id text not null,
  token_hash bytea not null unique,
  album_id uuid references albums on delete cascade,
  expires_at timestamptz,
  sealed bytea not null,
  sealed_title bytea
);
create index on grants (account_id) where album_id is not null;
create index on grants (album_id) where album_id is not null;

create table grant_items (
  id uuid primary key default gen_random_uuid(),
  account_id text not null,
  grant_id uuid not null references grants on delete cascade,
  asset_id uuid not null references assets on delete cascade,
  album_asset_id uuid references album_assets on delete cascade,
  version_id uuid not null,
  day date not null,
  taken_at timestamptz not null,
  sealed bytea,
  unique (asset_id, grant_id)
);
create index grant_items_in_order on grant_items (grant_id, day, taken_at, asset_id);
create index on grant_items (album_asset_id) where album_asset_id is not null;

create table share_links (
  id uuid primary key,
  account_id text not null,
  album_id uuid not null references albums on delete cascade,
  grant_id uuid unique references grants on delete set null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  revoked boolean not null default false,
  view_count integer not null default 0,
  sealed bytea not null
);
create index on share_links (album_id);

create table playback_copies (
  file_id uuid primary key references files on delete cascade,
  account_id text not null,
  state text not null check (state in ('unneeded', 'ready', 'failed')),
  copy json
);
${recordChangesOf('grants')}
${recordChangesOf('grant_items')}
${recordChangesOf('share_links')}
`;
