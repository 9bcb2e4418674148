import type { ClientPorts } from '../ports';
import type { FeedDevice } from './device';
import type { FeedStore } from './store';
import type { FeedStateStore } from './types';

export interface FeedPorts extends Pick<ClientPorts, 'auth' | 'functions'> {
  /** Not called until the account has a friend or an invitation. */
  openFeedStore(): FeedStore;
}

/** What the parts of one account's feed share. */
export interface FeedContext {
  accountId: string;
  deviceId: string;
  ports: FeedPorts;
  device: FeedDevice;
  store: () => FeedStore;
  state: FeedStateStore;
  /** By friend id, for those who are paired. They come from the device and are never saved. */
  pairKeys: Map<string, string>;
  /** Firebase may have ended its sign-in while the device still takes this phone. */
  ensureSignedIn: () => Promise<void>;
  /** Rejects unless the device and Firestore both answer now. */
  assertInReach: () => Promise<void>;
}
