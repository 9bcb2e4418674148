import type { Generated } from 'kysely';
import type { Owned } from '../database/owned';

export interface SharingTables {
  grants: Owned & {
    token_hash: Buffer;
    /** The album that it follows. Without one it holds the assets that it was given. */
    album_id: string | null;
    expires_at: Date | null;
    sealed: Buffer;
    /** The album's title, under the token. */
    sealed_title: Buffer | null;
  };
  grant_items: {
    id: Generated<string>;
    account_id: string;
    grant_id: string;
    asset_id: string;
    album_asset_id: string | null;
    version_id: string;
    day: string;
    taken_at: Date;
    /** Under the token. Null while the asset is in Recently deleted. */
    sealed: Buffer | null;
  };
  share_links: Owned & {
    album_id: string;
    /** Null once the link is revoked, and soon after it has expired. */
    grant_id: string | null;
    created_at: Date;
    expires_at: Date;
    revoked: Generated<boolean>;
    view_count: Generated<number>;
    sealed: Buffer;
  };
}

export interface SharingSealed {
  grants: { token: string };
  share_links: { token: string };
}
