export type { FeedPorts } from './context';
export { createFeed, type Feed } from './feed';
export { NO_REACTIONS } from './reactions';
export type { FeedStore } from './store';
export type { FeedComment, FeedFriend, FeedPost, FeedState, Reactions } from './types';
export * from './views';
