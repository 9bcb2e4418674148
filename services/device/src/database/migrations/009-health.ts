export const HEALTH = /* sql */ `
alter table files add checksum bigint;
alter table uploads add mends uuid;

create table damaged_files (
  id uuid primary key references files on delete cascade,
  account_id text not null,
  is_tried boolean not null default false,
  confirmed_at timestamptz
);
create index on damaged_files (account_id, id);
`;
