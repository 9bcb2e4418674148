import { z } from 'zod';

/** Every refusal that the device gives, with its HTTP status. */
export const DEVICE_ERROR_STATUS = {
  BAD_REQUEST: 400,
  CHUNK_TOO_SMALL: 400,
  CROP_INVALID: 400,
  EMPTY_FILE: 400,
  ROUTE_URL_INVALID: 400,
  SIZE_EXCEEDED: 400,
  TRIM_INVALID: 400,
  PHONE_KEY_INVALID: 401,
  PHONE_KEY_MISSING: 401,
  TOKEN_EXPIRED: 401,
  TOKEN_INVALID: 401,
  TOKEN_MISSING: 401,
  ACCOUNT_DISABLED: 403,
  ACCOUNT_UNKNOWN: 403,
  ALBUM_MAKER_ONLY: 403,
  OWNER_ONLY: 403,
  SETUP_CODE_WRONG: 403,
  WRONG_PASSWORD: 403,
  WRONG_RECOVERY_CODE: 403,
  FOLDER_MISSING: 404,
  NOT_FOUND: 404,
  NO_PICTURE: 404,
  NO_PLAYBACK: 404,
  ALBUM_FULL: 409,
  ALREADY_FRIENDS: 409,
  ALREADY_SET_UP: 409,
  CHANGE_REPLACED: 409,
  DEVICE_NOT_SET_UP: 409,
  DISKS_TOO_NEW: 409,
  DISK_CHANGED: 409,
  DISK_MISSING: 409,
  DISK_NOT_EMPTY: 409,
  DISK_STILL_NEEDED: 409,
  DISK_TOO_SMALL: 409,
  ERASURE_UNDER_WAY: 409,
  FOLDER_NAME_TAKEN: 409,
  FRIEND_CODE_INVALID: 409,
  FRIEND_CODE_OWN: 409,
  FRIEND_REMOVED: 409,
  KEY_ALREADY_MADE: 409,
  KEY_NOT_MADE: 409,
  MODEL_NOT_SET: 409,
  NEEDS_BOTH_DISKS: 409,
  NOTHING_TO_RESTORE: 409,
  OFFSET_MISMATCH: 409,
  RECOVERY_CODE_ALREADY_SAVED: 409,
  RELAY_NOT_SET: 409,
  SETUP_LINK_LOST: 409,
  TOO_MANY_ALBUMS: 409,
  TOO_MANY_DISKS: 409,
  TOO_MANY_FRIENDS: 409,
  TOO_MANY_LINKS: 409,
  TOO_MANY_FOLDERS: 409,
  UPDATE_NOT_AVAILABLE: 409,
  USERNAME_TAKEN: 409,
  DELETED_ON_DEVICE: 410,
  LINK_EXPIRED: 410,
  TUS_VERSION_UNSUPPORTED: 412,
  BODY_TOO_LARGE: 413,
  FILE_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  RANGE_NOT_SATISFIABLE: 416,
  HASH_MISMATCH: 422,
  LOCATION_NOT_REMOVABLE: 422,
  NOT_EDITABLE: 422,
  WEAK_PASSWORD: 422,
  WIFI_NOT_FOUND: 422,
  WIFI_PASSWORD_WRONG: 422,
  DEVICE_LOCKED: 423,
  LINK_BUSY: 429,
  SETUP_BLOCKED: 429,
  TOO_MANY_EDITS: 429,
  TOO_MANY_GUESSES: 429,
  TOO_MANY_UPLOADS: 429,
  FILE_DAMAGED: 500,
  INTERNAL: 500,
  DISK_PREPARE_FAILED: 503,
  FRIEND_UNREACHABLE: 503,
  NO_SOUND_DISK: 503,
  PLAYBACK_NOT_READY: 503,
  TOKEN_CHECK_UNAVAILABLE: 503,
  WIFI_FAILED: 503,
  DEVICE_FULL: 507,
} as const;

export type DeviceErrorCode = keyof typeof DEVICE_ERROR_STATUS;

/** Faults that a phone or computer finds on its own side. */
export type ClientErrorCode =
  | 'ADDRESS_INVALID'
  | 'BLUETOOTH_DENIED'
  | 'BLUETOOTH_NEEDS_LOCATION'
  | 'BLUETOOTH_OFF'
  | 'BLUETOOTH_UNAVAILABLE'
  | 'CANCELLED'
  | 'DEVICE_MISMATCH'
  | 'DEVICE_TOO_OLD_TO_EDIT'
  | 'DEVICE_UNREACHABLE'
  | 'FEED_REFUSED'
  | 'FILE_IN_CLOUD'
  | 'FILE_MISSING'
  | 'FILE_READ_TIMEOUT'
  | 'FILE_UNREADABLE'
  | 'LOCAL_NETWORK_DENIED'
  | 'LOCATION_ACCESS_MISSING'
  | 'NOT_A_DEVICE'
  | 'PAIRING_CODE_INVALID'
  | 'PASSWORD_CHANGE_PENDING'
  | 'PHONE_FULL'
  | 'PHONE_ON_OTHER_NETWORK'
  | 'PHOTO_ACCESS_DENIED'
  | 'REMOVAL_FAILED'
  | 'SIGNED_OUT'
  | 'SIGN_IN_REFUSED'
  | 'SIGN_IN_TIMEOUT'
  | 'SIGN_IN_UNREACHABLE'
  | 'TICKET_INVALID'
  | 'UNEXPECTED_REPLY';

export type ErrorCode = DeviceErrorCode | ClientErrorCode;

const errorParamsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ErrorParams = z.infer<typeof errorParamsSchema>;

export const deviceErrorCodeSchema = z.enum(Object.keys(DEVICE_ERROR_STATUS) as DeviceErrorCode[]);

export const errorBodySchema = z.object({
  code: deviceErrorCodeSchema,
  message: z.string(),
  params: errorParamsSchema,
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/**
 * The one error type of the product. The app translates `code` and `params`; `message` is
 * plain English for the command line and for people who call the API.
 */
export class HearthrollError extends Error {
  override readonly name = 'HearthrollError';
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, message: string, params: ErrorParams = {}) {
    super(message);
    this.code = code;
    this.params = params;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is HearthrollError {
  return error instanceof HearthrollError && codes.includes(error.code);
}

/** For `catch`: gives undefined for an error with this code, and throws any other. */
export const ignoring =
  (code: ErrorCode) =>
  (error: unknown): undefined => {
    if (!hasErrorCode(error, code)) throw error;
  };
