import { randomUUID } from 'node:crypto';
import { hasErrorCode, MAX_PEER_LISTINGS, type SharedItem } from '@hearthroll/contracts';
import { chunk, isEqual, memoize, uniqBy } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Context, KeyHolder } from '../context';
import type { Copies } from './copies';
import type { FriendRow } from './friend-queries';
import type { Obstacle, Peers } from './peers';
import * as queries from './received-queries';

export type Listings = ReturnType<typeof createListings>;

const versionOf = (item: SharedItem) =>
  [item.id, item.currentVersionId, item.contentHash, item.byteSize].join();

/** Follows what friends' grants give: an edit replaces a copy, and what is withdrawn is cleared. */
export function createListings({ db }: Context, peers: Peers, copies: Copies) {
  /** In turn, so that an older answer never replaces a newer one. */
  const turnsOf = memoize<
    (friendId: string) => { inTurn: ReturnType<typeof pLimit>; failures: number }
  >(() => ({ inTurn: pLimit(1), failures: 0 }));

  async function adopt(holder: KeyHolder, friend: FriendRow, postId: string, items: SharedItem[]) {
    const { accountId, key } = holder;
    const toFetch = peers.isHousemate(friend) ? null : 'pictures';
    const outdatedFiles = await db.transaction().execute(async (tx) => {
      if (!(await queries.markListed(tx, postId))) return [];
      const outdated = new Map<string, { id: string; item: SharedItem }>();
      for (const row of await queries.listItems(tx, postId)) {
        const item = key.open('received_items', row);
        outdated.set(versionOf(item), { id: row.id, item });
      }

      for (const item of uniqBy(items, ({ id }) => id)) {
        const known = outdated.get(versionOf(item));
        outdated.delete(versionOf(item));
        if (isEqual(known?.item, item)) continue;
        const id = known?.id ?? randomUUID();
        const fields = { to_fetch: toFetch, sealed: key.seal('received_items', id, item) } as const;
        const place = { id, account_id: accountId, received_post_id: postId };
        if (known) await queries.updateItem(tx, id, fields);
        else await queries.insertItem(tx, { ...place, ...fields });
      }
      const outdatedIds = [...outdated.values()].map(({ id }) => id);
      return outdatedIds.length > 0 ? queries.deleteItems(tx, outdatedIds) : [];
    });
    await copies.erase(outdatedFiles);
  }

  async function ask(holder: KeyHolder, friend: FriendRow, posts: queries.PostRow[]) {
    const offers = await peers.reach(friend);
    if (typeof offers === 'string') return offers;
    const grants = posts.map((post) => holder.key.open('received_posts', post).grant);
    const listings = await offers.list(grants);
    for (const [index, post] of posts.entries()) {
      const items = listings[index];
      await (items ? adopt(holder, friend, post.id, items) : copies.dropPosts([post]));
    }
    return null;
  }

  function askInTurn(holder: KeyHolder, friend: FriendRow, posts: queries.PostRow[]) {
    const turns = turnsOf(friend.id);
    const { failures } = turns;
    return turns.inTurn(async (): Promise<Obstacle | null> => {
      // Those who waited behind a failure share it, rather than each wait for their own.
      if (turns.failures > failures) return 'unreachable';
      return ask(holder, friend, posts).catch((error) => {
        if (!hasErrorCode(error, 'FRIEND_UNREACHABLE', 'NOT_FOUND')) throw error;
        turns.failures += 1;
        return 'unreachable';
      });
    });
  }

  return {
    /** Resolves to what kept the friend's device from answering, if anything did. */
    async refresh(holder: KeyHolder, friend: FriendRow, posts: queries.PostRow[]) {
      for (const some of chunk(posts, MAX_PEER_LISTINGS)) {
        const obstacle = await askInTurn(holder, friend, some);
        if (obstacle) return obstacle;
      }
      return null;
    },
  };
}
