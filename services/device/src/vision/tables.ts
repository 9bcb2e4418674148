import type { Generated } from 'kysely';
import type { Owned } from '../database/owned';

/** One way of looking at pictures. */
export type PassName = 'content' | 'freeText' | 'faces';

export interface VisionTables {
  people: Owned & {
    is_hidden: Generated<boolean>;
    /** Named, hidden or corrected by hand, and so never folded into someone else by the device. */
    is_tended: Generated<boolean>;
    /** Null without a name. */
    sealed: Buffer | null;
  };
  faces: Owned & {
    asset_id: string;
    /** The last version in which it was seen. It shows only while that is the current one. */
    version_id: string;
    /** Whether that version is not the original. */
    is_from_edit: Generated<boolean>;
    person_id: string;
    /** Faces that look alike. A merge gives a person several groups, such as one for each age. */
    group_id: string;
    size_px: number;
    /** Its vector. */
    sealed: Buffer;
  };
  face_crops: Owned & { sealed: Buffer };
  /** `id` is the asset's. */
  picture_vectors: Owned & { version_id: string; sealed: Buffer };
  /** The change of the library up to which a pass's work is listed in `looks`. */
  look_cursors: { account_id: string; pass: PassName; epoch: string; change: number };
  looks: {
    account_id: string;
    pass: PassName;
    asset_id: string;
    version_id: string;
    taken_at: Date;
    is_done: Generated<boolean>;
  };
}

export interface VisionSealed {
  people: { name: string };
}

/** The tables whose `sealed` column holds bytes rather than JSON. */
export type SealedBytesTable = 'faces' | 'face_crops' | 'picture_vectors';
