import { MIB, type Edit, type PictureProblem, type Trim } from '@hearthroll/contracts';
import type { Format } from './format';
import type { Patch } from './location/patches';
import { cameraDetails } from './metadata/values';
import type { FileDates } from './taken-at';
import type { MediaReport, MediaType, Pictures } from './types';

/** For one file, all decoders together. */
export const TIME_LIMIT_MS = 120_000;
/** For each decoding process. */
export const MEMORY_LIMIT_BYTES = 1280 * MIB;
/** A worker that still holds this much after a file is replaced. */
export const RESTING_MEMORY_BYTES = 600 * MIB;

/** What the serving process hands to a worker. It holds no name. */
export interface Job {
  url: string;
  size: number;
  format: Format;
  /** Nobody is waiting for it. Its worker keeps a low priority from then on. */
  isBackground?: boolean;
  /** For a full picture. */
  maxPixels?: number;
  edit?: Edit;
  trim?: Trim;
}

/** What a file says of itself. */
export interface Facts
  extends
    FileDates,
    Pick<MediaReport, 'width' | 'height' | 'durationMs' | 'exif' | 'lat' | 'lon' | 'embeddedClip'> {
  /** Set where the whole file tells more than its start did. */
  type?: MediaType;
  /** Shared by the still and the clip of a Live Photo. */
  contentId: string | null;
  isScreenshot?: boolean;
}

export const NO_FACTS: Facts = {
  times: [],
  placeZone: null,
  width: null,
  height: null,
  durationMs: null,
  exif: cameraDetails({}),
  lat: null,
  lon: null,
  embeddedClip: null,
  contentId: null,
};

/** A new file, as some bytes of its own followed by stretches of its source. */
export interface Splice {
  head: Uint8Array;
  ranges: { start: number; end: number }[];
}

export interface EditedPhoto extends Splice {
  /** Its picture was found to be its source's, byte for byte. */
  showsTheSame: boolean;
}

/** What each of the worker's functions makes. */
export interface Products {
  makePictures: Pictures;
  makeFull: Uint8Array;
  makeFilmstrip: Uint8Array;
  makeEdit: EditedPhoto;
  /** In milliseconds. Null where only ffmpeg can trim the file. */
  findKeyframes: number[] | null;
  planTrim: Splice;
  planLocationRemoval: Patch[];
}

export type Outcome<Product> =
  { product: Product; problem: null } | { product: null; problem: PictureProblem };

export interface Reply<Product> {
  outcome: Outcome<Product>;
  memoryBytes: number;
}

/** Sent while the worker is at work, so that the facts outlive a decoder that hangs or crashes. */
export type Notice = { started: true } | { facts: Facts } | { memoryBytes: number };

export const notify = (notice: Notice) => process.send?.(notice);
