import {
  friendListSchema,
  ignoring,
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
import { callsOf } from '../connection/calls';
import type { Session } from '../session/types';

export type FeedDevice = ReturnType<typeof createFeedDevice>;

/** The home device's part of the feed: it keeps the pairs' keys, and gives and fetches pictures. */
export function createFeedDevice(session: Session) {
  const { ask, read, tell } = callsOf(session);

  return {
    listFriends: () => read(friendListSchema, '/friends'),
    beginPairing: (friend: NewFriend) => ask(pairingStartSchema, 'POST', '/friends', friend),
    change: (id: string, change: FriendChange) => tell('PATCH', `/friends/${id}`, change),
    meet: (id: string, side: PairSide) => tell('PUT', `/friends/${id}/side`, side),
    remove: (id: string, hasEnded = false) => tell('POST', `/friends/${id}/remove`, { hasEnded }),
    forget: (id: string) => tell('DELETE', `/friends/${id}`),

    grant: (postId: string, { friendIds, assetIds }: PostAudience) =>
      ask(postGrantsSchema, 'PUT', `/posts/${postId}`, { friendIds, assetIds }),
    revoke: (postId: string) => tell('DELETE', `/posts/${postId}`),
    ownPictures: (postId: string) => read(postPicturesSchema, `/posts/${postId}/pictures`),
    /** For a post that has not landed, which may have no grant left. */
    async draftPictures(assetIds: string[]) {
      const finding = assetIds.map((id) => session.media.getAsset(id).catch(ignoring('NOT_FOUND')));
      const assets = compact(await Promise.all(finding));
      return { pictures: assets.map((asset) => ({ postedId: asset.id, asset })), obstacle: null };
    },

    follow: (id: string, posts: ReceivedPosts) => tell('PUT', `/friends/${id}/posts`, posts),
    friendsPictures: (id: string, post: ReceivedPost) =>
      ask(postPicturesSchema, 'POST', `/friends/${id}/pictures`, post),
  };
}
