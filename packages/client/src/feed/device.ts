import {
  friendListSchema,
  hasErrorCode,
  pairingStartSchema,
  postGrantsSchema,
  postPicturesSchema,
  type FriendChange,
  type NewFriend,
  type PairSide,
  type PostAudience,
  type ReceivedPost,
  type ReceivedPosts,
} from '@hearthroll/contracts';
import { compact } from 'es-toolkit';
import type { z } from 'zod';
import { readReply } from '../connection/replies';
import type { Session } from '../session/types';

export type FeedDevice = ReturnType<typeof createFeedDevice>;

function unlessGone(error: unknown): undefined {
  if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
}

/** The home device's part of the feed: it keeps the pairs' keys, and gives and fetches pictures. */
export function createFeedDevice(session: Session) {
  const read = async <Value>(schema: z.ZodType<Value>, ...call: Parameters<Session['call']>) =>
    readReply(schema, await session.call(...call));

  return {
    listFriends: () => read(friendListSchema, 'GET', '/friends'),
    beginPairing: (friend: NewFriend) => read(pairingStartSchema, 'POST', '/friends', friend),
    change: (id: string, change: FriendChange) => session.call('PATCH', `/friends/${id}`, change),
    meet: (id: string, side: PairSide) => session.call('PUT', `/friends/${id}/side`, side),
    remove: (id: string, hasEnded = false) =>
      session.call('POST', `/friends/${id}/remove`, { hasEnded }),
    forget: (id: string) => session.call('DELETE', `/friends/${id}`),

    grant: (postId: string, { friendIds, assetIds }: PostAudience) =>
      read(postGrantsSchema, 'PUT', `/posts/${postId}`, { friendIds, assetIds }),
    revoke: (postId: string) => session.call('DELETE', `/posts/${postId}`),
    ownPictures: (postId: string) => read(postPicturesSchema, 'GET', `/posts/${postId}/pictures`),
    /** For a post that has not landed, which may have no grant left. */
    async draftPictures(assetIds: string[]) {
      const finding = assetIds.map((id) => session.media.getAsset(id).catch(unlessGone));
      const assets = compact(await Promise.all(finding));
      return { pictures: assets.map((asset) => ({ postedId: asset.id, asset })), obstacle: null };
    },

    follow: (id: string, posts: ReceivedPosts) =>
      session.call('PUT', `/friends/${id}/posts`, posts),
    friendsPictures: (id: string, post: ReceivedPost) =>
      read(postPicturesSchema, 'POST', `/friends/${id}/pictures`, post),
  };
}
