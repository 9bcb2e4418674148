import { cancelled } from '@hearthroll/client';
import { HearthrollError, type ErrorCode } from '@hearthroll/contracts';

/** What our own module rejects with. */
const MODULE_CODES: ErrorCode[] = [
  'CANCELLED',
  'DEVICE_UNREACHABLE',
  'FILE_IN_CLOUD',
  'FILE_MISSING',
  'FILE_UNREADABLE',
  'INTERNAL',
  'LOCATION_ACCESS_MISSING',
  'PHONE_FULL',
  'PHOTO_ACCESS_DENIED',
];

const CAMERA_ROLL_REFUSALS = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
  'E_UNABLE_TO_LOAD_PERMISSION',
];

/** How Android, SQLite and (through react-native-fs) iOS say that there is no room. */
const NO_ROOM =
  /ENOSPC|SQLITE_FULL|database or disk is full|^ENSCOCOAERRORDOMAIN640 |^ENSPOSIXERRORDOMAIN28 /;

function faultOf(error: unknown, otherwise: ErrorCode): HearthrollError {
  if (error instanceof HearthrollError) return error;
  const { code, message } = Object(error) as { code?: string; message?: string };
  const as = (known: ErrorCode) => new HearthrollError(known, message ?? String(error));

  if (CAMERA_ROLL_REFUSALS.some((refusal) => refusal === code)) return as('PHOTO_ACCESS_DENIED');
  if (NO_ROOM.test(`${code} ${message}`)) return as('PHONE_FULL');
  return as(MODULE_CODES.find((known) => known === code) ?? otherwise);
}

/** Turns whatever a native library throws into a `HearthrollError`. */
export async function callNative<Result>(
  otherwise: ErrorCode,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw faultOf(error, otherwise);
  }
}

/** Rejects as soon as `signal` aborts, since native work that is stuck may never answer. */
export async function untilAborted<Result>(
  signal: AbortSignal | undefined,
  start: () => { result: Promise<Result>; stop: () => void },
): Promise<Result> {
  if (signal?.aborted) throw cancelled();
  const { result, stop } = start();
  return new Promise((resolve, reject) => {
    const abort = () => {
      reject(cancelled());
      stop();
    };
    signal?.addEventListener('abort', abort);
    void result.then(resolve, reject).finally(() => signal?.removeEventListener('abort', abort));
  });
}
