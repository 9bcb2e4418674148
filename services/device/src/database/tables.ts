import type {
  AssetKind,
  Edit,
  PartRole,
  PictureProblem,
  PictureState,
  Role,
} from '@hearthroll/contracts';
import type { Generated, Kysely } from 'kysely';
import type { AlbumTables } from '../albums/tables';
import type { FeedTables } from '../feed/tables';
import type { SharingTables } from '../grants/tables';
import type { HealthTables } from '../health/tables';
import type { PlaybackTables } from '../playback/tables';
import type { RestoreColumns } from '../restore/tables';
import type { SearchTables } from '../search/tables';
import type { VisionTables } from '../vision/tables';
import type { Owned } from './owned';

export interface Tables
  extends
    AlbumTables,
    FeedTables,
    SharingTables,
    HealthTables,
    PlaybackTables,
    SearchTables,
    VisionTables {
  device: { id: string; epoch: Generated<string> };
  change_counters: RestoreColumns & { account_id: string; change: number };
  catalog_outbox: {
    id: Generated<number>;
    account_id: string;
    change: number;
    entry: unknown;
  };
  accounts: {
    id: string;
    username: string;
    role: Role;
    key_id: string | null;
    face_recognition: Generated<boolean>;
    sealed: Buffer | null;
    created_at: Date;
    /** Set from the owner's removal of a member, or from the start of an erasure. */
    disabled_at: Date | null;
    /** What is being erased. There is no way back from here. */
    erasing: 'account' | 'library' | null;
    /** From an erasure of the library until the next upload. */
    emptied: Generated<boolean>;
  };
  phones: Owned & { sealed: Buffer; created_at: Date };
  phone_tokens: { phone_id: string; token_hash: Buffer; seen_at: Generated<Date> };
  uploads: Owned & {
    hash_key: Buffer;
    byte_size: number;
    sealed: Buffer;
    touched_at: Date;
    /** The damaged file that these bytes are sent again for. */
    mends: string | null;
  };
  /** `checksum` is the CRC-32 of the age file, which tells a good copy without its key. */
  files: Owned & { hash_key: Buffer; byte_size: number; sealed: Buffer; checksum: number | null };
  assets: Owned & {
    kind: AssetKind;
    taken_at: Date;
    taken_offset_minutes: number;
    day: Generated<string>;
    original_version_id: string;
    current_version_id: string;
    folder_id: string | null;
    favourite: Generated<boolean>;
    deleted_at: Date | null;
    sealed: Buffer;
    change: Generated<number>;
  };
  asset_versions: Owned & {
    asset_id: string;
    file_id: string;
    created_at: Date;
    width: number | null;
    height: number | null;
    duration_ms: number | null;
    picture_state: Generated<PictureState>;
    picture_problem: PictureProblem | null;
    /** With the version that it was applied to, for a file that the device rendered. */
    edit: Edit | null;
    base_version_id: string | null;
    /** The request that made it, so that the same one is not carried out twice. */
    request_key: string | null;
    sealed: Buffer | null;
  };
  asset_parts: Owned & {
    asset_id: string;
    file_id: string;
    role: 'original' | 'earlier' | PartRole;
    sealed: Buffer;
  };
  pairing_clues: {
    account_id: string;
    clue_key: Buffer;
    asset_id: string;
    role: 'original' | 'motion' | 'alternate';
  };
  tombstones: Owned & {
    kind: 'account' | 'asset' | 'file' | 'phone';
    hash_key: Buffer | null;
    change: Generated<number>;
  };
  storage_use: { account_id: string; bytes: number };
  timeline_days: { account_id: string; day: string; count: number; change: number };
}

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;
