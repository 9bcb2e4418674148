import {
  feedPaths,
  HearthrollError,
  MAX_BATCH_SIZE,
  openBox,
  postContentSchema,
  type PostContent,
  type PostPictures,
  type ReceivedPost,
  type ReceivedPosts,
} from '@hearthroll/contracts';
import { compact, isEqual, keyBy, sortBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { callCloud } from '../cloud';
import type { FeedContext } from './context';
import type { StoredDocument, StoredPage } from './store';
import type { FeedPost } from './types';
import { createWindows, postKeyOf } from './windows';

/** Everyone's posts, opened, with their pictures. */
export function createTimeline(context: FeedContext, onStored: (ids: string[]) => void) {
  const { accountId, ports, device, store, state, pairKeys } = context;
  const opened = new Map<string, { box: string; content: PostContent | undefined }>();
  /** By friend: what the device is to keep, and whether it has been told. */
  const toKeep = new Map<string, { posts: ReceivedPosts; isTold: boolean }>();
  const inTurn = pLimit(1);
  let isFollowing = false;

  function open(stored: StoredDocument): PostContent | undefined {
    const { path, pairId, box } = stored;
    const key = pairKeys.get(pairId);
    if (key && opened.get(path)?.box !== box) {
      opened.set(path, { box, content: openBox(key, stored, postContentSchema) });
    }
    return opened.get(path)?.content;
  }

  function receivedOf({
    path,
    id,
    createdAtMs,
  }: Pick<StoredDocument, 'path' | 'id' | 'createdAtMs'>) {
    const grant = opened.get(path)?.content?.grant;
    const createdAt = new Date(createdAtMs).toISOString();
    return grant ? ({ id, grant, createdAt } satisfies ReceivedPost) : undefined;
  }

  const tellDevice = () =>
    void inTurn(async () => {
      for (const [friendId, entry] of toKeep) {
        if (entry.isTold || !pairKeys.has(friendId)) continue;
        entry.isTold = await device.follow(friendId, entry.posts).then(
          () => true,
          () => false,
        );
      }
    });

  function onPage(friendId: string, page: StoredPage): void {
    const documents = page.documents.slice(0, MAX_BATCH_SIZE);
    const isAll = !page.isFull && documents.length === page.documents.length;
    const oldest = documents.at(-1);
    if (!isAll && !oldest) return;
    const theirs = documents.filter((stored) => stored.authorId !== accountId && open(stored));
    const after = oldest && !isAll ? new Date(oldest.createdAtMs).toISOString() : null;
    const posts = { after, posts: compact(theirs.map(receivedOf)) };
    if (isEqual(posts, toKeep.get(friendId)?.posts)) return;
    toKeep.set(friendId, { posts, isTold: false });
    tellDevice();
  }

  function onChange(documents: StoredDocument[], hasMore: boolean): void {
    const found = new Map<string, FeedPost>();
    for (const stored of documents) {
      const content = open(stored);
      if (!content) continue;
      const { id, authorId, createdAtMs, pairId } = stored;
      const key = postKeyOf(stored);
      const friendIds = [...(found.get(key)?.friendIds ?? []), pairId];
      const { text, assetIds } = content;
      const isOwn = authorId === accountId;
      found.set(key, { key, id, authorId, isOwn, friendIds, text, assetIds, createdAtMs });
    }
    // An unchanged post stays the same object, so that its card is not drawn again.
    const before = keyBy(state.getState().posts, ({ key }) => key);
    const posts = [...found.values()].map((post) => {
      const earlier = before[post.key];
      return earlier && isEqual(earlier, post) ? earlier : post;
    });
    state.setState({ source: 'live', posts, hasMore });
    onStored(posts.filter(({ isOwn }) => isOwn).map(({ id }) => id));
  }

  const windows = createWindows({ store, onPage, onChange });

  function askForPictures(post: FeedPost): Promise<PostPictures> {
    const { id, isOwn, friendIds, createdAtMs } = post;
    if (post.delivery) return device.draftPictures(post.assetIds);
    if (isOwn) return device.ownPictures(id);
    const [friendId = ''] = friendIds;
    const received = receivedOf({ path: feedPaths.post(friendId, id), id, createdAtMs });
    if (received) return device.friendsPictures(friendId, received);
    throw new HearthrollError('DEVICE_UNREACHABLE', 'The saved feed holds no grants.');
  }

  return {
    follow(): void {
      isFollowing = true;
      windows.follow([...pairKeys.keys()]);
      tellDevice();
    },

    stop(): void {
      isFollowing = false;
      windows.stop();
    },

    showMore: () => (isFollowing ? windows.showMore() : undefined),

    /** Brings a post into the timeline, however old it is, and resolves to its key. */
    async findPost(friendId: string, postId: string): Promise<string | undefined> {
      const isIt = (post: FeedPost) => post.id === postId && post.friendIds.includes(friendId);
      const shown = state.getState().posts.find(isIt);
      if (shown) return shown.key;
      await context.assertInReach();
      const stored = await store().read(feedPaths.post(friendId, postId));
      if (stored && isFollowing) windows.showBackTo(stored.createdAtMs);
      return stored && postKeyOf(stored);
    },

    async loadPictures(post: FeedPost): Promise<void> {
      const { pictures, obstacle } = await askForPictures(post);
      const inOrder = sortBy(pictures, [({ postedId }) => post.assetIds.indexOf(postedId)]);
      const shown = { assets: inOrder.map(({ asset }) => asset), obstacle };
      const all = state.getState().pictures;
      if (!isEqual(all[post.key], shown))
        state.setState({ pictures: { ...all, [post.key]: shown } });
    },

    /** The grants end first: if the rest fails, the post still shows and can be deleted again. */
    async deletePost({ id, friendIds }: FeedPost): Promise<void> {
      await context.assertInReach();
      await device.revoke(id);
      await callCloud(ports, 'deletePost', { postId: id, pairIds: friendIds });
    },
  };
}
