import type { Generated } from 'kysely';
import type { Owned } from '../database/owned';

export interface AlbumTables {
  /**
   * A row holds only its own account's assets. A family album is therefore several rows: its
   * maker's, whose id it goes by, and one for each member who has added something.
   */
  albums: Owned & {
    created_at: Date;
    /** It counts only while that asset, which may be a member's, is in the album. */
    cover_asset_id: string | null;
    /** In a member's row, the maker's. */
    shared_album_id: string | null;
    /** The grant through which the others in a family album see this row's assets. */
    grant_id: string | null;
    /** That grant's token, under the album's key. */
    offering: Buffer | null;
    /** The keyed hash of the title under which an import made it. */
    import_key: Buffer | null;
    sealed: Buffer;
  };
  album_assets: { id: Generated<string>; account_id: string; album_id: string; asset_id: string };
  /** That an import once took a step, such as putting a file under a title. It outlasts the result. */
  import_marks: {
    id: Generated<string>;
    account_id: string;
    step_key: Buffer;
    file_id: string | null;
  };
  /**
   * A person's place in a family album, the maker's too. It is the maker's row, and has the id
   * that the person's row in `albums` has or will have.
   */
  album_members: Owned & { album_id: string; member_id: string; wrapped_key: Buffer };
  camera_folders: Owned & { keep_versions: number; sealed: Buffer };
  /** A file that came into a camera folder. It has its version's id, and outlasts its pruning. */
  folder_files: Owned & {
    asset_id: string;
    hash_key: Buffer;
    /** Of folder, name, capture time and camera. Null while unread, or with no capture time. */
    shot_key: Buffer | null;
    /** Of its capture time, where the file gives one. */
    millisecond: number | null;
    /** The change in which it arrived, or was last restored. */
    turn: number;
    sealed: Buffer | null;
  };
}

export interface AlbumSealed {
  albums: { title: string };
  camera_folders: { name: string };
}
