import {
  albumAdditionSchema,
  albumFull,
  albumListSchema,
  albumSchema,
  MAX_ALBUM_ASSETS,
  MAX_BATCH_SIZE,
  relativeListSchema,
  type AlbumChange,
} from '@hearthroll/contracts';
import { chunk } from 'es-toolkit';
import { readReply } from '../connection/replies';
import { change, readPage, type Caller } from './calls';

function fitting(assetIds: string[]): string[] {
  if (assetIds.length > MAX_ALBUM_ASSETS) throw albumFull();
  return assetIds;
}

/** An account's own albums, and the family albums that it is in. */
export function createAlbums(session: Caller) {
  return {
    list: async () => readReply(albumListSchema, await session.call('GET', '/albums')).albums,
    get: async (id: string) => readReply(albumSchema, await session.call('GET', `/albums/${id}`)),
    listAssets: (id: string, cursor?: string) => readPage(session, `/albums/${id}/assets`, cursor),

    async create(title: string, assetIds: string[] = []) {
      const reply = await session.call('POST', '/albums', { title, assetIds: fitting(assetIds) });
      return readReply(albumSchema, reply);
    },
    change: (id: string, fields: AlbumChange) => change(session, 'PATCH', `/albums/${id}`, fields),
    delete: (id: string) => change(session, 'DELETE', `/albums/${id}`),

    /** Resolves to how many were new to the album. */
    async add(id: string, assetIds: string[]): Promise<number> {
      const reply = await session.call('POST', `/albums/${id}/assets`, {
        assetIds: fitting(assetIds),
      });
      return readReply(albumAdditionSchema, reply).addedCount;
    },
    /** Puts each file under that title only once, so a repeat undoes nothing that was done since. */
    async import(title: string, hashes: string[]): Promise<void> {
      for (const contentHashes of chunk(hashes, MAX_BATCH_SIZE)) {
        await change(session, 'POST', '/albums/imports', { title, contentHashes });
      }
    },
    remove: (id: string, assetIds: string[]) =>
      change(session, 'POST', `/albums/${id}/assets/remove`, { assetIds }),

    listRelatives: async () =>
      readReply(relativeListSchema, await session.call('GET', '/relatives')).relatives,
    /** Whoever is left out is taken off the album, and their photos with them. */
    setMembers: (id: string, accountIds: string[]) =>
      change(session, 'PUT', `/albums/${id}/members`, { accountIds }),
    leave: (id: string) => change(session, 'POST', `/albums/${id}/leave`),
  };
}
