import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  MAX_KEPT_POSTS_PER_FRIEND,
  type PostPictures,
  type ReceivedPost,
  type ReceivedPosts,
  type Rendition,
} from '@hearthroll/contracts';
import { toSharedAsset } from '../albums/shared-asset';
import type { Caller, Context, KeyHolder } from '../context';
import { notFound } from '../not-found';
import type { Background } from './background';
import { type CopyOptions, createCopies } from './copies';
import { createFetcher } from './fetcher';
import { findFriend, type FriendRow, listFriends } from './friend-queries';
import { createListings } from './listings';
import type { Obstacle, Peers } from './peers';
import * as queries from './received-queries';

/** How long a phone waits for the author's device, when there is and is not a copy to show. */
const PATIENCE_MS = { kept: 2000, new: 15_000 };

export type ReceivedService = ReturnType<typeof createReceivedService>;

/** The pictures of friends' posts. The device cannot read the feed, so phones hand it the grants. */
export function createReceivedService(
  context: Context,
  { background, peers, options }: { background: Background; peers: Peers; options: CopyOptions },
) {
  const { db } = context;
  const copies = createCopies(context, options);
  const listings = createListings(context, peers, copies);
  const fetcher = createFetcher(context, { background, copies, listings, peers });

  async function getPaired(caller: Caller, pairId: string): Promise<FriendRow> {
    const friend = await findFriend(db, caller, pairId);
    return friend?.state === 'paired' ? friend : notFound('friend');
  }

  async function note({ accountId, key }: Caller, friend: FriendRow, posts: ReceivedPost[]) {
    const rows = posts.map(({ id: postId, grant, createdAt }) => {
      const id = randomUUID();
      return {
        id,
        account_id: accountId,
        friend_id: friend.id,
        post_id: postId,
        posted_at: new Date(createdAt),
        sealed: key.seal('received_posts', id, { grant }),
      };
    });
    if (!(await queries.insertPosts(db, rows))) return;
    await copies.dropPosts(await queries.listPostsBeyond(db, friend.id, MAX_KEPT_POSTS_PER_FRIEND));
  }

  async function clearFriend(friend: FriendRow): Promise<void> {
    peers.hangUp(friend.id);
    await copies.dropPosts(await queries.listPosts(db, friend.id));
  }

  return {
    clearFriend,
    sweep: (accountId: string) => copies.sweep(accountId),

    /** Fetches those that are new, and clears those that are missing, since they were deleted. */
    async follow(caller: Caller, pairId: string, { after, posts }: ReceivedPosts): Promise<void> {
      const friend = await getPaired(caller, pairId);
      const standing = new Set(posts.map(({ id }) => id));
      const known = await queries.listPosts(db, friend.id, after ? new Date(after) : undefined);
      await copies.dropPosts(known.filter((post) => !standing.has(post.post_id)));
      await note(caller, friend, posts);
      fetcher.catchUp(friend);
    },

    async pictures(caller: Caller, pairId: string, asked: ReceivedPost): Promise<PostPictures> {
      const friend = await getPaired(caller, pairId);
      await note(caller, friend, [asked]);
      const post = (await queries.findPost(db, friend.id, asked.id)) ?? notFound('post');

      let obstacle: Obstacle | null = 'unreachable';
      const refreshed = background.run(caller.accountId, async () => {
        obstacle = await listings.refresh(caller, friend, [post]);
        if (!obstacle) fetcher.catchUp(friend);
      });
      const patienceMs = PATIENCE_MS[post.is_listed ? 'kept' : 'new'];
      await Promise.race([refreshed, sleep(patienceMs, null, { ref: false })]);

      const outcome = { obstacle };
      const pictures = (await queries.listItems(db, post.id)).map((row) => {
        const item = caller.key.open('received_items', row);
        const renamed = { ...item, id: row.id, currentVersionId: row.id };
        return { postedId: item.id, asset: toSharedAsset(renamed, friend.peerAccountId ?? '') };
      });
      return { pictures, ...outcome };
    },

    async find(caller: Caller, assetId: string, versionId: string, rendition: Rendition) {
      const row = assetId === versionId && (await queries.findItem(db, caller.accountId, assetId));
      if (!row || rendition === 'filmstrip') return undefined;
      return fetcher.download(caller, row, rendition === 'full' ? 'large' : rendition);
    },

    async resume(holder: KeyHolder): Promise<void> {
      for (const friend of await listFriends(db, holder)) fetcher.catchUp(friend);
    },

    /** So that what was withdrawn is cleared even if no phone ever looks again. */
    async recheck(holder: KeyHolder): Promise<void> {
      for (const friend of await listFriends(db, holder)) {
        if (!background.holderOf(holder.accountId)) return;
        if (friend.state === 'removed') await clearFriend(friend);
        await listings.refresh(holder, friend, await queries.listPosts(db, friend.id));
        fetcher.catchUp(friend);
      }
    },
  };
}
