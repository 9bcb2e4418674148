import type { Asset, Friend, Invitation, PostDraft, PostPictures } from '@hearthroll/contracts';
import type { StoreApi } from 'zustand/vanilla';

export interface FeedFriend extends Friend {
  /** It holds a secret, so it is never saved on the phone. */
  invitation?: Invitation | null;
}

export interface FeedPost {
  /** Unlike its id, which its author chose, this is unique. */
  key: string;
  id: string;
  authorId: string;
  isOwn: boolean;
  /** Its author, or for one's own post everyone that it went to. */
  friendIds: string[];
  text: string;
  assetIds: string[];
  createdAtMs: number;
  /** Set until the server has it. */
  delivery?: Delivery;
}

export interface FeedComment extends Pick<FeedPost, 'id' | 'isOwn' | 'createdAtMs' | 'delivery'> {
  postId: string;
  /** Each friend has their own conversation with the author. */
  friendId: string;
  text: string;
}

export interface Reactions {
  /** The oldest first. */
  comments: FeedComment[];
  hasEarlierComments: boolean;
  likes: { friendId: string; isOwn: boolean }[];
}

interface ShownPictures extends Pick<PostPictures, 'obstacle'> {
  assets: Asset[];
}

/** `refused` is never sent again unless the person asks for it. */
type Delivery = 'sending' | 'refused';

export type FeedWrite = { id: string } & (
  | ({ kind: 'post' } & PostDraft)
  | { kind: 'comment'; friendId: string; postId: string; text: string }
  | { kind: 'like'; friendId: string; postId: string; isOn: boolean }
);

export type Outgoing = FeedWrite & { delivery: Delivery; createdAtMs: number };

export interface FeedState {
  /** `saved`: what shows is the last feed that this phone saw. */
  source: 'nothing' | 'saved' | 'live';
  /** The home device or Firestore could not be reached. */
  isOutOfReach: boolean;
  friends: FeedFriend[];
  ownName: string;
  /** The newest first. */
  posts: FeedPost[];
  hasMore: boolean;
  outbox: Outgoing[];
  /** These two are by post key. */
  reactions: Record<string, Reactions>;
  pictures: Record<string, ShownPictures>;
  /** Friends' latest comments on any post, the newest first. */
  recentComments: FeedComment[];
  seenUntilMs: number;
  readCommentIds: string[];
}

export type FeedStateStore = StoreApi<FeedState>;
