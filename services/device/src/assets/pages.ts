import type { AssetPage, AssetQuery } from '@hearthroll/contracts';
import type { Expression, SqlBool } from 'kysely';
import type { KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { decodeCursor, encodeCursor } from './cursor';
import { deletedPage, timelinePage } from './queries';
import { toAsset } from './record';

const pageOf =
  (select: typeof timelinePage) =>
  async (
    db: Database,
    { accountId, key }: KeyHolder,
    { cursor, limit, ...bounds }: AssetQuery & { only?: Expression<SqlBool> },
  ): Promise<AssetPage> => {
    const after = cursor ? decodeCursor(cursor) : undefined;
    const rows = await select(db, accountId, { ...bounds, after, limit: limit + 1 });
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      assets: rows.slice(0, limit).map((row) => toAsset(key, row)),
      nextCursor: last ? encodeCursor({ ...last, at: last.deleted_at ?? last.taken_at }) : null,
    };
  };

/** A page of the library in timeline order, or of the part of it for which `only` holds. */
export const listAssets = pageOf(timelinePage);
export const listDeletedAssets = pageOf(deletedPage);
