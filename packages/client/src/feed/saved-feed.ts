import { attempt, pick } from 'es-toolkit';
import pLimit from 'p-limit';
import type { KeyValueStore } from '../ports';
import type { FeedState, FeedStateStore } from './types';

/** The number changes with the shape of what is saved. */
const FEED_KEY = 'feed/1/last';
const OUTBOX_KEY = 'feed/1/outbox';
/** Android reads no value of more than 2 MB. */
const SAVED_POSTS = 30;
const SAVED_COMMENTS = 10;

function worthSaving(state: FeedState): Partial<FeedState> {
  const posts = state.posts.slice(0, SAVED_POSTS);
  const keys = posts.map(({ key }) => key);
  const reactions = Object.entries(pick(state.reactions, keys)).map(([key, all]) => {
    const comments = all.comments.slice(-SAVED_COMMENTS);
    const hasEarlierComments = all.hasEarlierComments || comments.length < all.comments.length;
    return [key, { ...all, comments, hasEarlierComments }] as const;
  });
  return {
    ...pick(state, ['ownName', 'recentComments', 'seenUntilMs', 'readCommentIds']),
    friends: state.friends.map(({ invitation, ...friend }) => friend),
    posts,
    reactions: Object.fromEntries(reactions),
    pictures: pick(state.pictures, keys),
  };
}

function parse<Value>(text: string | null | undefined): Value | null {
  return attempt(() => JSON.parse(text ?? 'null') as Value | null)[1];
}

/** The last feed and the outbox, in the phone's storage. No key, code or grant goes there. */
export function createSavedFeed(storage: KeyValueStore, state: FeedStateStore) {
  const inTurn = pLimit(1);
  const written: Record<string, string | null> = { [OUTBOX_KEY]: '[]' };
  let isClosed = false;

  const write = (key: string, valueOf: (state: FeedState) => unknown) =>
    inTurn(async () => {
      const text = JSON.stringify(valueOf(state.getState()));
      if (isClosed || text === written[key]) return;
      await storage.setMany({ [key]: text });
      written[key] = text;
    });

  return {
    async load(): Promise<void> {
      const saved = await storage.getMany([FEED_KEY, OUTBOX_KEY]);
      for (const [key, text] of Object.entries(saved)) if (text) written[key] = text;
      const feed = parse<Partial<FeedState>>(saved[FEED_KEY]);
      const outbox = parse<FeedState['outbox']>(saved[OUTBOX_KEY]) ?? [];
      state.setState({ ...(feed && { ...feed, source: 'saved' }), outbox });
    },

    async saveFeed(): Promise<void> {
      if (state.getState().source !== 'nothing') await write(FEED_KEY, worthSaving);
    },
    saveOutbox: () => write(OUTBOX_KEY, ({ outbox }) => outbox),

    /** Resolves once nothing more will be written. */
    close(): Promise<void> {
      isClosed = true;
      return inTurn(async () => {});
    },
  };
}
