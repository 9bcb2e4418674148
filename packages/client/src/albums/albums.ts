import {
  albumAdditionSchema,
  albumFull,
  albumListSchema,
  albumSchema,
  assetPageSchema,
  MAX_ALBUM_ASSETS,
  MAX_BATCH_SIZE,
  relativeListSchema,
  versionLookupSchema,
  type AlbumChange,
} from '@hearthroll/contracts';
import { chunk, difference } from 'es-toolkit';
import { type Caller, callsOf } from '../connection/calls';

function fitting(assetIds: string[]): string[] {
  if (assetIds.length > MAX_ALBUM_ASSETS) throw albumFull();
  return assetIds;
}

/** An account's own albums, and the family albums that it is in. */
export function createAlbums(session: Caller) {
  const { ask, read, tell } = callsOf(session);
  return {
    list: async () => (await read(albumListSchema, '/albums')).albums,
    get: (id: string) => read(albumSchema, `/albums/${id}`),
    listAssets: (id: string, cursor?: string) =>
      read(assetPageSchema, `/albums/${id}/assets`, { cursor }),

    create: async (title: string, assetIds: string[] = []) =>
      ask(albumSchema, 'POST', '/albums', { title, assetIds: fitting(assetIds) }),
    change: (id: string, fields: AlbumChange) => tell('PATCH', `/albums/${id}`, fields),
    delete: (id: string) => tell('DELETE', `/albums/${id}`),

    /** Resolves to how many were new to the album. */
    async add(id: string, assetIds: string[]): Promise<number> {
      const body = { assetIds: fitting(assetIds) };
      return (await ask(albumAdditionSchema, 'POST', `/albums/${id}/assets`, body)).addedCount;
    },
    /** Puts each file under that title only once, so a repeat undoes nothing that was done since. */
    async import(title: string, hashes: string[]): Promise<void> {
      for (const contentHashes of chunk(hashes, MAX_BATCH_SIZE)) {
        await tell('POST', '/albums/imports', { title, contentHashes });
      }
    },
    remove: (id: string, assetIds: string[]) =>
      tell('POST', `/albums/${id}/assets/remove`, { assetIds }),

    listRelatives: async () => (await read(relativeListSchema, '/relatives')).relatives,
    /** Those of the versions that were deleted, edited away or withdrawn from this account. */
    async findGoneVersions(ids: string[]): Promise<string[]> {
      const gone = [];
      for (const versionIds of chunk(ids, MAX_BATCH_SIZE)) {
        const shown = await ask(versionLookupSchema, 'POST', '/versions/lookup', { versionIds });
        gone.push(...difference(versionIds, shown.versionIds));
      }
      return gone;
    },
    /** Whoever is left out is taken off the album, and their photos with them. */
    setMembers: (id: string, accountIds: string[]) =>
      tell('PUT', `/albums/${id}/members`, { accountIds }),
    leave: (id: string) => tell('POST', `/albums/${id}/leave`),
  };
}
