/** What the screens show of a feed's state. */
import { DAY_MS } from '@hearthroll/contracts';
import type { FeedComment, FeedPost, FeedState, Outgoing, Reactions } from './types';
import { postKeyOf } from './windows';

/** So that a new phone does not announce old conversations. */
const COMMENT_IS_NEWS_MS = 14 * DAY_MS;

/** One's own posts that are on their way, the newest first. */
export function outgoingPosts(outbox: Outgoing[], authorId: string): FeedPost[] {
  return outbox
    .filter((entry) => entry.kind === 'post')
    .map(({ kind, ...post }) => ({
      ...post,
      key: postKeyOf({ ...post, authorId }),
      authorId,
      isOwn: true,
    }))
    .reverse();
}

/** A post's comments and likes, with one's own that are on their way. */
export function withOutgoing(reactions: Reactions, outbox: Outgoing[], post: FeedPost): Reactions {
  let { comments, likes } = reactions;
  for (const entry of outbox) {
    if (entry.kind === 'post' || entry.postId !== post.id) continue;
    const { friendId } = entry;
    if (!post.friendIds.includes(friendId)) continue;
    if (entry.kind === 'like') {
      likes = likes
        .filter(({ isOwn }) => !isOwn)
        .concat(entry.isOn ? { friendId, isOwn: true } : []);
    } else if (!comments.some(({ id }) => id === entry.id)) {
      comments = [...comments, { ...entry, isOwn: true }];
    }
  }
  return { ...reactions, comments, likes };
}

export const isNewPost = (post: FeedPost, seenUntilMs: number) =>
  !post.isOwn && post.createdAtMs > seenUntilMs;

export function unreadComments(state: FeedState): FeedComment[] {
  const isPaired = (id: string) => state.friends.some((f) => f.id === id && f.state === 'paired');
  return state.recentComments.filter(
    ({ id, friendId, createdAtMs }) =>
      isPaired(friendId) &&
      !state.readCommentIds.includes(id) &&
      Date.now() - createdAtMs < COMMENT_IS_NEWS_MS,
  );
}

/** For the mark on the tab. */
export function countNews(state: FeedState): number {
  const posts = state.posts.filter((post) => isNewPost(post, state.seenUntilMs));
  return posts.length + unreadComments(state).length;
}
