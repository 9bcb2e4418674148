/** Every table with the `record_change` trigger, each after those that it refers to. */
export const CATALOGUED_TABLES = [
  'accounts',
  'phones',
  'files',
  'camera_folders',
  'assets',
  'asset_versions',
  'asset_parts',
  'albums',
  'album_assets',
  'tombstones',
] as const;
