import {
  commentContentSchema,
  FEED_REACH_TIMEOUT_MS,
  feedPaths,
  postDraftSchema,
  type PostDraft,
} from '@hearthroll/contracts';
import { noop, once, throttle, uniq } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { assertReachable } from '../connection/assert-reachable';
import { withDeadline } from '../connection/deadline';
import type { Observable } from '../observable';
import type { KeyValueStore } from '../ports';
import type { Session } from '../session/types';
import type { FeedContext, FeedPorts } from './context';
import { createFeedDevice } from './device';
import { createFriends } from './friends';
import { createOutbox } from './outbox';
import { createReactions } from './reactions';
import { createSavedFeed } from './saved-feed';
import type { StopWatching, StoredPair } from './store';
import { createTimeline } from './timeline';
import type { FeedComment, FeedPost, FeedState } from './types';

const SAVE_EVERY_MS = 1000;
const RETRY_AFTER_MS = 15_000;
const REMEMBERED_COMMENTS = 200;

const EMPTY_FEED: FeedState = {
  source: 'nothing',
  isOutOfReach: false,
  friends: [],
  ownName: '',
  posts: [],
  hasMore: false,
  outbox: [],
  reactions: {},
  pictures: {},
  recentComments: [],
  seenUntilMs: 0,
  readCommentIds: [],
};

export type Feed = ReturnType<typeof createFeed>;

/** One account's feed. It does nothing until it is followed. */
export function createFeed(ports: FeedPorts, session: Session, storage: KeyValueStore) {
  const accountId = session.account.id;
  const state = createStore<FeedState>(() => EMPTY_FEED);
  const events = createNanoEvents<{ refused: (error: unknown) => void }>();
  const onRefused = (error: unknown) => events.emit('refused', error);
  const store = once(() => ports.openFeedStore());
  const pairKeys = new Map<string, string>();
  /** While it is followed. `pairs` is null for as long as Firestore is out of reach. */
  let following: { pairs?: StoredPair[] | null; stopPairs?: StopWatching } | undefined;
  let isDeviceSilent = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function ensureSignedIn(): Promise<void> {
    await ports.auth.authStateReady();
    if (ports.auth.currentUser?.uid !== accountId) await session.renewSignIn();
  }

  async function assertInReach(): Promise<void> {
    assertReachable(session);
    const askFirestore = () => store().hasPair(accountId, uuid());
    await withDeadline({ timeoutMs: FEED_REACH_TIMEOUT_MS }, () =>
      Promise.all([friends.reload(), ensureSignedIn().then(askFirestore)]),
    );
  }

  const context: FeedContext = {
    accountId,
    deviceId: session.device.id,
    ports,
    device: createFeedDevice(session),
    store,
    state,
    pairKeys,
    ensureSignedIn,
    assertInReach,
  };
  const saved = createSavedFeed(storage, state);
  const loadSaved = once(() => saved.load().catch(noop));
  const outbox = createOutbox(context, { save: saved.saveOutbox, onRefused });
  const timeline = createTimeline(context, outbox.noteStored);
  const reactions = createReactions(context, outbox.noteStored);
  const friends = createFriends(context, listen);

  function showReach(): void {
    const isOffline = isDeviceSilent || session.live.getState().connection === 'offline';
    const isOutOfReach = isOffline || following?.pairs === null;
    if (isOutOfReach !== state.getState().isOutOfReach) state.setState({ isOutOfReach });
  }

  /** Someone who has never invited or paired anyone makes no call to Firestore. */
  function listen(): void {
    const current = following;
    if (!current) return;
    if (state.getState().friends.some((friend) => friend.state !== 'removed')) {
      current.stopPairs ??= store().watchPairs(accountId, (pairs) => {
        current.pairs = pairs;
        showReach();
        if (pairs) void refresh();
        else ensureSignedIn().catch(noop);
      });
    }
    timeline.follow();
    reactions.followRecent([...pairKeys.keys()]);
  }

  async function refresh(): Promise<void> {
    await loadSaved();
    if (!following) return;
    isDeviceSilent = await friends.reconcile(following.pairs ?? null).then(
      () => false,
      () => true,
    );
    showReach();
    if (!isDeviceSilent) void outbox.resume();
    clearTimeout(retry);
    if (isDeviceSilent && following) retry = setTimeout(() => void refresh(), RETRY_AFTER_MS);
  }

  return {
    state: state as Observable<FeedState>,
    /** Never rejects: the state says how it went. */
    refresh,

    /** Keeps the state current until the returned function is called. */
    follow(): StopWatching {
      following = {};
      const saveSoon = throttle(() => void saved.saveFeed().catch(noop), SAVE_EVERY_MS);
      const stops = [
        state.subscribe(() => saveSoon()),
        session.live.subscribe(({ connection }, before) => {
          showReach();
          if (connection === 'online' && before.connection !== 'online') void refresh();
        }),
      ];
      void refresh();
      return () => {
        for (const stop of [...stops, following?.stopPairs]) stop?.();
        following = undefined;
        clearTimeout(retry);
        timeline.stop();
        reactions.followRecent([]);
        saveSoon.flush();
      };
    },

    close: () => saved.close(),
    /** For a write that was handed over, and that the server then refused. */
    onRefused: (listener: (error: unknown) => void) => events.on('refused', listener),

    friends: friends as Omit<typeof friends, 'reconcile' | 'reload'>,
    showMore: timeline.showMore,
    findPost: (friendId: string, postId: string) => timeline.findPost(friendId, postId),
    loadPictures: (post: FeedPost) => timeline.loadPictures(post),
    deletePost: (post: FeedPost) => timeline.deletePost(post),
    watchReactions: (post: FeedPost) => reactions.watchPost(post),
    showEarlierComments: (post: FeedPost) => reactions.showEarlierComments(post),

    post: async (draft: PostDraft) =>
      outbox.send({ kind: 'post', id: uuid(), ...postDraftSchema.parse(draft) }),

    /** These two are for a post that was refused. */
    async sendAgain(id: string): Promise<void> {
      const refused = state.getState().outbox.find((entry) => entry.id === id);
      if (refused?.delivery === 'refused') await outbox.send(refused);
    },
    discard: outbox.discard,

    async comment({ id: postId }: FeedPost, friendId: string, typed: string): Promise<void> {
      const { text } = commentContentSchema.parse({ text: typed });
      await outbox.send({ kind: 'comment', id: uuid(), friendId, postId, text });
    },

    async deleteComment({ friendId, postId, id }: FeedComment): Promise<void> {
      await assertInReach();
      const deletion = { path: feedPaths.comment(friendId, postId, id) };
      store().write([deletion]).catch(onRefused);
    },

    setLiked({ id: postId, friendIds: [friendId = ''] }: FeedPost, isOn: boolean): Promise<void> {
      const id = feedPaths.like(friendId, postId, accountId);
      return outbox.send({ kind: 'like', id, friendId, postId, isOn });
    },

    markPostsSeen(): void {
      const { posts, seenUntilMs } = state.getState();
      const newestMs = posts[0]?.createdAtMs ?? 0;
      if (newestMs > seenUntilMs) state.setState({ seenUntilMs: newestMs });
    },

    markCommentsRead(comments: FeedComment[]): void {
      if (comments.length === 0) return;
      const ids = uniq([...comments.map(({ id }) => id), ...state.getState().readCommentIds]);
      state.setState({ readCommentIds: ids.slice(0, REMEMBERED_COMMENTS) });
    },
  };
}
