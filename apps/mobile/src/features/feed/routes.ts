import type { Asset } from '@hearthroll/contracts';

export type FeedRoutes = {
  FeedCompose: { assets: Asset[] } | undefined;
  /** `friendId` names the conversation that the person came for. */
  FeedPost: { postKey: string; friendId?: string };
  Friends: undefined;
  Friend: { id: string };
  PairFriend: undefined;
  FriendInvitation: { id: string };
};
