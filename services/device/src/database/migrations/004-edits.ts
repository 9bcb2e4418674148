export const EDITS = /* sql */ `
alter table asset_versions
  add column edit jsonb,
  add column base_version_id uuid,
  add column request_key text;
create index on asset_versions (request_key) where request_key is not null;
`;
