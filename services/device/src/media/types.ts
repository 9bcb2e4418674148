import type { AssetKind, DateHints, Exif, PictureProblem } from '@hearthroll/contracts';
import type { Timestamp } from './timestamp';

/** A stored file's plaintext, which must never reach a disk, a log or a command line. */
export interface MediaSource {
  size: number;
  /** The bytes from `start` up to, and not including, `end`. */
  read(start: number, end: number): AsyncIterable<Buffer>;
}

/** Takes a file while it is being made. */
export type Consume<Result> = (bytes: AsyncIterable<Uint8Array>) => Promise<Result>;

export interface MediaType {
  kind: AssetKind;
  mimeType: string;
}

export interface TakenAt {
  epochMs: number;
  /** Minutes east of UTC where it was taken. */
  offsetMinutes: number;
}

/** The time that a `TakenAt` was made from, before it was put in a zone. */
export interface Dating {
  time: Timestamp;
  /** A capture time, and no guess. */
  isInFile: boolean;
}

export interface Pictures {
  /** WebP. */
  thumbnail: Uint8Array;
  /** JPEG. */
  preview: Uint8Array;
  /** Base 64. */
  thumbHash: string;
}

/** Two files with the same `key`, one of them the `original`, are one asset. */
export interface PairingClue {
  key: string;
  role: 'original' | 'motion' | 'alternate';
}

export interface MediaReport extends MediaType {
  takenAt: TakenAt;
  dating: Dating;
  /** As displayed, after orientation. */
  width: number | null;
  height: number | null;
  durationMs: number | null;
  exif: Exif;
  lat: number | null;
  lon: number | null;
  /** Where a motion photo keeps its MP4. */
  embeddedClip: { offset: number; length: number } | null;
  /** Whether the file calls itself one. */
  isScreenshot?: boolean;
  pairing: PairingClue[];
  /** Null where a file has no capture time. */
  shot: Shot | null;
  /** Exactly one of these two is null. */
  pictures: Pictures | null;
  problem: PictureProblem | null;
}

export interface Shot {
  /** The same for a re-saved file of the same name. */
  key: string;
  /** Tells the frames of a burst apart. Saving a file again can lose it. */
  millisecond: number | null;
}

export interface MediaProcessor {
  /**
   * Whatever is wrong with the file goes into the report. It rejects only when `source` does,
   * when no worker starts, or when the processor is closed, so that the work can be tried again.
   */
  analyse(source: MediaSource, hints: DateHints): Promise<MediaReport>;
  /**
   * An upright JPEG with no metadata, at full resolution or scaled down to `maxPixels`; null if
   * none can be made.
   */
  renderFull(source: MediaSource, maxPixels?: number): Promise<Uint8Array | null>;
  /** A JPEG of a video's frames side by side; null for anything else. */
  renderFilmstrip(source: MediaSource): Promise<Uint8Array | null>;
  close(): Promise<void>;
}
