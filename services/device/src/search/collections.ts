import { anyOf } from '../assets/writes';
import type { Database } from '../database/tables';
import type { Collections } from './types';

const sealedRows = (db: Database, table: 'albums' | 'camera_folders', accountId: string) =>
  db.selectFrom(table).select(['id', 'sealed']).where('account_id', '=', accountId).execute();

export function albumsIn(db: Database): Collections {
  return {
    async named({ accountId, key }) {
      const rows = await sealedRows(db, 'albums', accountId);
      return rows.map((row) => ({ id: row.id, name: key.open('albums', row).title }));
    },
    holding: (accountId, assetIds) =>
      db
        .selectFrom('album_assets')
        .select(['album_id as id', 'asset_id as assetId'])
        .where('account_id', '=', accountId)
        .where('asset_id', '=', anyOf(assetIds))
        .execute(),
  };
}

export function foldersIn(db: Database): Collections {
  return {
    async named({ accountId, key }) {
      const rows = await sealedRows(db, 'camera_folders', accountId);
      return rows.map((row) => ({ id: row.id, name: key.open('camera_folders', row).name }));
    },
    holding: (accountId, assetIds) =>
      db
        .selectFrom('assets')
        .select(['folder_id as id', 'assets.id as assetId'])
        .where('account_id', '=', accountId)
        .where('assets.id', '=', anyOf(assetIds))
        .where('folder_id', 'is not', null)
        .$narrowType<{ id: string }>()
        .execute(),
  };
}
