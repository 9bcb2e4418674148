import { HearthrollError, type PostAudience, type PostPictures } from '@hearthroll/contracts';
import { uniq } from 'es-toolkit';
import { findAssets } from '../assets/queries';
import { toAsset } from '../assets/record';
import type { Caller, Context } from '../context';
import type { Grants } from '../grants';
import { findPostedAssetIds, findPostGrants, insertPostGrant, listFriends } from './friend-queries';

export type PostService = ReturnType<typeof createPostService>;

function friendRemoved(): never {
  throw new HearthrollError('FRIEND_REMOVED', 'You are no longer paired with one of them.');
}

/** The pictures of the caller's own posts. The words never come to the device. */
export function createPostService({ db, catalog }: Context, grants: Grants) {
  return {
    /** One grant for each friend. Asking again for the same post gives the same ones. */
    grant: (caller: Caller, postId: string, { friendIds, assetIds }: PostAudience) =>
      catalog.commit(caller.accountId, async (tx) => {
        const { accountId } = caller;
        const paired = (await listFriends(tx, caller)).filter(({ state }) => state === 'paired');
        const earlier = await findPostGrants(tx, accountId, 'post_id', postId);

        async function tokenFor(friendId: string): Promise<string> {
          const made = earlier.find((grant) => grant.friend_id === friendId);
          if (made) return grants.tokenOf(tx, caller, made.id);
          const { id, token } = await grants.create(tx, caller, { assetIds });
          const row = { id, account_id: accountId, friend_id: friendId, post_id: postId };
          await insertPostGrant(tx, row);
          return token;
        }

        const tokens: Record<string, string> = {};
        for (const pairId of uniq(friendIds)) {
          const friend = paired.find((each) => each.pair_id === pairId) ?? friendRemoved();
          if (assetIds.length > 0) tokens[pairId] = await tokenFor(friend.id);
        }
        return { grants: tokens };
      }),

    revoke: ({ accountId }: Caller, postId: string) =>
      catalog.commit(accountId, async (tx) => {
        const given = await findPostGrants(tx, accountId, 'post_id', postId);
        const grantIds = given.map(({ id }) => id);
        await grants.revoke(tx, accountId, grantIds);
      }),

    async pictures({ accountId, key }: Caller, postId: string): Promise<PostPictures> {
      const rows = await findAssets(db, accountId, await findPostedAssetIds(db, accountId, postId));
      const pictures = rows
        .filter((row) => row.deleted_at === null)
        .map((row) => ({ postedId: row.id, asset: toAsset(key, row) }));
      return { pictures, obstacle: null };
    },
  };
}
