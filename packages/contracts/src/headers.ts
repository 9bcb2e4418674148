/** Sent with every call, beside `Authorization: Bearer <Firebase ID token>`. */
export const PHONE_KEY_HEADER = 'hearthroll-phone-key';
/** Names the asset in the answer to a finished upload's `HEAD` or last `PATCH`. */
export const ASSET_ID_HEADER = 'hearthroll-asset-id';
/** Repeats an error's code, since the answer to a `HEAD` has no body. */
export const ERROR_CODE_HEADER = 'hearthroll-error';

export const TUS_VERSION = '1.0.0';
export const TUS_CONTENT_TYPE = 'application/offset+octet-stream';
