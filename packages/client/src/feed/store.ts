import type { BoxPlace, PairSide } from '@hearthroll/contracts';

export type StopWatching = () => void;

/** Hears null whenever the server is out of reach or refuses. The watch then goes on by itself. */
export type Watcher<Value> = (value: Value | null) => void;

export interface StoredPair {
  id: string;
  /** One while it is an invitation, and none once it is being deleted. */
  sides: PairSide[];
}

/** A post, comment or like. */
export interface StoredDocument extends BoxPlace {
  id: string;
  pairId: string;
  postId: string;
  createdAtMs: number;
  box: string;
}

export interface StoredPage {
  /** The newest first, and only those that the server has. */
  documents: StoredDocument[];
  /** The limit was reached, so there may be older ones. */
  isFull: boolean;
}

/** Those of one post in all of these pairs. Only comments have an index for those of any post. */
type ReactionQuery = { pairIds: string[]; limit: number } & (
  { kind: 'comments'; postId?: string } | { kind: 'likes'; postId: string }
);

/** With no fields it deletes. The server adds the time. */
export interface StoreWrite {
  path: string;
  fields?: { authorId: string; box: string; pairId?: string; postId?: string };
}

/**
 * Firestore, as far as the feed needs it: `@hearthroll/client/firestore` makes one. It is handed in
 * so that only what shows a feed loads that SDK. It rejects with `FEED_REFUSED` where the rules
 * refuse, and otherwise with `DEVICE_UNREACHABLE`.
 */
export interface FeedStore {
  watchPairs(accountId: string, watcher: Watcher<StoredPair[]>): StopWatching;
  watchPosts(pairId: string, limit: number, watcher: Watcher<StoredPage>): StopWatching;
  watchReactions(query: ReactionQuery, watcher: Watcher<StoredPage>): StopWatching;
  /** Always asks the server, and so also shows that it is in reach. */
  hasPair(accountId: string, pairId: string): Promise<boolean>;
  read(path: string): Promise<StoredDocument | undefined>;
  /** All or none. Once called it cannot be taken back, and it waits for as long as it takes. */
  write(writes: StoreWrite[]): Promise<void>;
}
