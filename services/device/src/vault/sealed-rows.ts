import type { AssetKind, AssetPart, DateHints, Exif, UploadMetadata } from '@hearthroll/contracts';
import type { AlbumSealed } from '../albums/tables';
import type { Corrections } from '../corrections/layers';
import type { FeedSealed } from '../feed/tables';
import type { SharingSealed } from '../grants/tables';
import type { Dating, PairingClue, TakenAt } from '../media';
import type { SearchSealed } from '../search/tables';
import type { VisionSealed } from '../vision/tables';

/** What the `sealed` column of each table holds, as JSON. That of `files` holds the file key. */
export interface SealedRows
  extends AlbumSealed, FeedSealed, SharingSealed, SearchSealed, VisionSealed {
  /** Kept only until its person has saved it, so that all their phones show the same one. */
  accounts: { recoveryCode: string };
  phones: { name: string };
  uploads: UploadMetadata;
  assets: {
    /** What the sender knew of the date, for when the file itself does not say. */
    hints: DateHints;
    dating?: Dating;
    /** All else here is the file's own. `corrections/ranking.ts` says what shows. */
    corrections?: Corrections;
    /** From which `pairing_clues` is filled again after a restore. */
    pairing?: PairingClue[];
    exif: Exif;
    lat: number | null;
    lon: number | null;
    /** Whoever sets the coordinates sets this too, from `places.nameAt`. */
    placeName?: string | null;
    embeddedClip: { offset: number; length: number } | null;
    /** Whether the file calls itself one. */
    isScreenshot?: boolean;
  };
  asset_versions: { thumbHash: string };
  asset_parts: Omit<AssetPart, 'id' | 'role'>;
  /** What its asset says of itself while this file is the original. */
  folder_files: { kind: AssetKind; takenAt: TakenAt; details: SealedRows['assets'] };
}
