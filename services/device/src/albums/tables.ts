import type { Generated } from 'kysely';
import type { Owned } from '../database/owned';

export interface AlbumTables {
  albums: Owned & { created_at: Date; sealed: Buffer };
  album_assets: { id: Generated<string>; account_id: string; album_id: string; asset_id: string };
  camera_folders: Owned & { keep_versions: number; sealed: Buffer };
}

export interface AlbumSealed {
  albums: { title: string };
  camera_folders: { name: string };
}
