import type { Friend, Invitation, SharedItem } from '@hearthroll/contracts';
import type { Generated } from 'kysely';
import type { Owned } from '../database/owned';
import type { Away, Handshake } from '../vault/pair-key';

export type KeptRendition = 'thumbnail' | 'preview' | 'file';
/** Pictures come first, so that no video holds them up. */
export type FetchStep = 'pictures' | 'file';

export interface FeedTables {
  friends: Owned & { pair_id: string; state: Friend['state']; created_at: Date; sealed: Buffer };
  /** Its id is the grant's. */
  post_grants: Owned & { friend_id: string; post_id: string };
  received_posts: Owned & {
    friend_id: string;
    post_id: string;
    posted_at: Date;
    is_listed: Generated<boolean>;
    sealed: Buffer;
  };
  /** One version of a posted asset. Its id is ours, so that a friend cannot choose it. */
  received_items: Owned & { received_post_id: string; to_fetch: FetchStep | null; sealed: Buffer };
  received_files: Owned & {
    friend_id: string;
    item_id: string;
    rendition: KeptRendition;
    posted_at: Date;
    byte_size: number;
    sealed: Buffer;
  };
}

export interface FeedSealed {
  friends: {
    displayName: string;
    ownName: string;
    peerAccountId?: string;
    /** The route of this device that the friend was last given. */
    toldAway: Away;
    /** While invited. */
    pairing?: Handshake & { isInviter: boolean; invitation?: Invitation };
    /** While paired. */
    peer?: { deviceId: string; pairKey: string; away: Away; card: string | null };
  };
  received_posts: { grant: string };
  received_items: SharedItem;
}
