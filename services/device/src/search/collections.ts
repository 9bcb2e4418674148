import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { Collections } from './types';

export function albumsIn(db: Database): Collections {
  return {
    async named({ accountId, key }) {
      const albums = await db
        .selectFrom('albums')
        .select(['id', 'sealed'])
        .where('account_id', '=', accountId)
        // Unlike `exists`, this stops at each album's first asset whatever the planner expects.
        .where(
          sql<boolean>`(
            select true from album_assets where album_id = albums.id
              and (select deleted_at is null from assets where assets.id = asset_id) limit 1
          )`,
        )
        .execute();
      return albums.map((album) => ({ id: album.id, name: key.open('albums', album).title }));
    },
    assetIdsOf: (_accountId, id) => sql`(select asset_id from album_assets where album_id = ${id})`,
  };
}

export function foldersIn(db: Database): Collections {
  return {
    async named({ accountId, key }) {
      const folders = await db
        .selectFrom('camera_folders')
        .select(['id', 'sealed'])
        .where('account_id', '=', accountId)
        .where(
          sql<boolean>`(
            select true from assets where folder_id = camera_folders.id and deleted_at is null
            order by day limit 1
          )`,
        )
        .execute();
      return folders.map((row) => ({ id: row.id, name: key.open('camera_folders', row).name }));
    },
    assetIdsOf: (_accountId, id) => sql`(select id from assets where folder_id = ${id})`,
  };
}
