import {
  commentContentSchema,
  likeContentSchema,
  MAX_FRIENDS,
  openBox,
} from '@hearthroll/contracts';
import { compact, isEqual, noop } from 'es-toolkit';
import type { z } from 'zod';
import type { FeedContext } from './context';
import type { StopWatching, StoredDocument, StoredPage } from './store';
import type { FeedComment, FeedPost, Reactions } from './types';

const FIRST_COMMENTS = 30;
const RECENT_COMMENTS = 20;

export const NO_REACTIONS: Reactions = { comments: [], hasEarlierComments: false, likes: [] };

interface Watched {
  watchers: number;
  limit: number;
  stopComments: StopWatching;
  stopLikes: StopWatching;
}

const nameOf = ({ key, friendIds }: FeedPost) => [key, ...friendIds].join();

/** Comments and likes: those of the posts on screen, and the latest comments on any. */
export function createReactions(context: FeedContext, onStored: (ids: string[]) => void) {
  const { accountId, store, state, pairKeys } = context;
  const watched = new Map<string, Watched>();
  let recent = { pairIds: [] as string[], stop: noop };

  function open<Content>(stored: StoredDocument, schema: z.ZodType<Content>) {
    const key = pairKeys.get(stored.pairId);
    return key ? openBox(key, stored, schema) : undefined;
  }

  function toComment(stored: StoredDocument): FeedComment | undefined {
    const { id, postId, pairId: friendId, authorId, createdAtMs } = stored;
    const content = open(stored, commentContentSchema);
    return (
      content && { id, postId, friendId, isOwn: authorId === accountId, createdAtMs, ...content }
    );
  }

  function watch(
    query: Parameters<ReturnType<typeof store>['watchReactions']>[0],
    onPage: (page: StoredPage) => void,
  ): StopWatching {
    return store().watchReactions(query, (page) => {
      if (!page) return;
      onPage(page);
      const own = page.documents.filter(({ authorId }) => authorId === accountId);
      onStored(own.map(({ id, path }) => (query.kind === 'likes' ? path : id)));
    });
  }

  const show = ({ key }: FeedPost, change: Partial<Reactions>) =>
    state.setState(({ reactions }) => ({
      reactions: { ...reactions, [key]: { ...NO_REACTIONS, ...reactions[key], ...change } },
    }));

  const under = (post: FeedPost) => ({ pairIds: post.friendIds, postId: post.id });

  const watchComments = (post: FeedPost, limit: number) =>
    watch({ ...under(post), kind: 'comments', limit }, ({ documents, isFull }) => {
      const comments = compact(documents.map(toComment)).reverse();
      show(post, { comments, hasEarlierComments: isFull });
    });

  const watchLikes = (post: FeedPost) =>
    watch({ ...under(post), kind: 'likes', limit: 2 * MAX_FRIENDS }, ({ documents }) => {
      const likes = documents
        .filter((stored) => open(stored, likeContentSchema))
        .map(({ pairId, authorId }) => ({ friendId: pairId, isOwn: authorId === accountId }));
      show(post, { likes });
    });

  return {
    /** For a post of the live feed. All who watch one share its two listeners. */
    watchPost(post: FeedPost): StopWatching {
      const entry = watched.get(nameOf(post)) ?? {
        watchers: 0,
        limit: FIRST_COMMENTS,
        stopComments: watchComments(post, FIRST_COMMENTS),
        stopLikes: watchLikes(post),
      };
      watched.set(nameOf(post), entry);
      entry.watchers += 1;
      return () => {
        if (--entry.watchers > 0) return;
        watched.delete(nameOf(post));
        entry.stopComments();
        entry.stopLikes();
      };
    },

    showEarlierComments(post: FeedPost): void {
      const entry = watched.get(nameOf(post));
      if (!entry) return;
      entry.stopComments();
      entry.stopComments = watchComments(post, (entry.limit *= 2));
    },

    followRecent(pairIds: string[]): void {
      if (isEqual(pairIds, recent.pairIds)) return;
      recent.stop();
      recent = { pairIds, stop: noop };
      if (pairIds.length === 0) return;
      recent.stop = watch(
        { kind: 'comments', pairIds, limit: RECENT_COMMENTS },
        ({ documents }) => {
          const theirs = documents.filter(({ authorId }) => authorId !== accountId);
          state.setState({ recentComments: compact(theirs.map(toComment)) });
        },
      );
    },
  };
}
