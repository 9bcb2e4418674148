import { GIB, KIB, MIB } from './sizes';

export const API_PREFIX = '/api/v1';
export const PROTOCOL_VERSION = 1;
export const DEFAULT_DEVICE_PORT = 8443;

/** The device acknowledges whole blocks of this size (age's chunk), or the end of the file. */
export const UPLOAD_BLOCK_BYTES = 64 * KIB;
/** What a client sends in one request, unless something on the way refuses that much. */
export const UPLOAD_CHUNK_BYTES = 8 * MIB;
export const MAX_FILE_BYTES = 256 * GIB;
export const MAX_FILE_NAME_CHARS = 255;
export const MAX_SIDECAR_BYTES = 16 * MIB;
export const MAX_UNFINISHED_UPLOADS = 1000;
/** Uploads pause rather than leave a disk with less than this. */
export const MIN_FREE_BYTES = 500 * MIB;
export const ABANDONED_UPLOAD_DAYS = 14;
export const MAX_PICTURE_PIXELS = 300_000_000;
/** A larger HEIC is shown, but is not decoded at its full size, as an edit needs. */
export const MAX_WHOLE_HEIC_PIXELS = 70_000_000;
/** Photos and RAW files are decoded from memory. Videos never are. */
export const MAX_PICTURE_BYTES = 256 * MIB;

export const THUMBNAIL_SHORT_EDGE_PX = 250;
export const PREVIEW_SHORT_EDGE_PX = 1440;
/** Android cannot draw a bitmap of more than 100 MB. */
export const LARGE_PICTURE_PIXELS = 25_000_000;

export const MAX_JSON_BODY_BYTES = 256 * KIB;
export const DEFAULT_PAGE_SIZE = 200;
export const MAX_PAGE_SIZE = 1000;
/** Of how many albums and folders a phone keeps the first page. */
export const MAX_SAVED_PAGES = 30;
/** The most ids or hashes that one request may name. */
export const MAX_BATCH_SIZE = 1000;

export const MIN_PASSWORD_CHARS = 10;
export const MAX_PASSWORD_CHARS = 200;
export const MAX_SECRET_GUESSES = 5;
export const SECRET_GUESS_WINDOW_MS = 5 * 60_000;
export const SIGN_IN_TIMEOUT_MS = 15_000;
export const SIGN_OUT_TIMEOUT_MS = 5000;
export const HOME_PROBE_TIMEOUT_MS = 2000;
export const FEED_REACH_TIMEOUT_MS = 10_000;
export const EVENT_HEARTBEAT_MS = 20_000;

export const MAX_UPLOAD_ATTEMPTS = 5;
/** The wait after the first, second and every later failed attempt. */
export const RETRY_DELAYS_MS = [60_000, 5 * 60_000, 30 * 60_000] as const;

export const RECENTLY_DELETED_DAYS = 30;

/** One call verifies this much of each disk, or for this long, and then says how far it came. */
export const MAX_VERIFY_BYTES = 64 * MIB;
export const MAX_VERIFY_MS = 3000;
/** Android refuses to prompt for more. */
export const MAX_REMOVALS_PER_PROMPT = 2000;
