import {
  HearthrollError,
  MAX_UPLOAD_ATTEMPTS,
  RETRY_DELAYS_MS,
  type ErrorCode,
} from '@hearthroll/contracts';
import type { Job } from './job';
import type { JobFault, PauseReason } from './types';

const [SHORT_WAIT_MS, , LONG_WAIT_MS] = RETRY_DELAYS_MS;

/** The only faults that spend an attempt. */
const OWN_FAULTS: ErrorCode[] = [
  'BAD_REQUEST',
  'CHUNK_TOO_SMALL',
  'EMPTY_FILE',
  'FILE_MISSING',
  'FILE_READ_TIMEOUT',
  'FILE_TOO_LARGE',
  'FILE_UNREADABLE',
  'FOLDER_MISSING',
  'HASH_MISMATCH',
  'SIZE_EXCEEDED',
  'UNSUPPORTED_MEDIA_TYPE',
];

const PAUSE_REASONS: Partial<Record<ErrorCode, PauseReason>> = {
  ACCOUNT_DISABLED: 'accountDisabled',
  ACCOUNT_UNKNOWN: 'signedOut',
  CANCELLED: 'unreachable',
  DEVICE_FULL: 'deviceFull',
  DEVICE_LOCKED: 'deviceLocked',
  DEVICE_MISMATCH: 'unreachable',
  DEVICE_UNREACHABLE: 'unreachable',
  LOCATION_ACCESS_MISSING: 'locationAccess',
  NO_SOUND_DISK: 'noSoundDisk',
  PHONE_FULL: 'phoneFull',
  PHONE_KEY_INVALID: 'signedOut',
  PHONE_KEY_MISSING: 'signedOut',
  PHOTO_ACCESS_DENIED: 'photoAccess',
  SIGN_IN_REFUSED: 'signedOut',
  SIGN_IN_TIMEOUT: 'unreachable',
  SIGN_IN_UNREACHABLE: 'unreachable',
  SIGNED_OUT: 'signedOut',
  TOKEN_CHECK_UNAVAILABLE: 'unreachable',
  TOKEN_EXPIRED: 'signedOut',
  TOKEN_INVALID: 'signedOut',
  TOKEN_MISSING: 'signedOut',
};

export function faultOf(error: unknown): JobFault {
  return {
    code: error instanceof HearthrollError ? error.code : 'INTERNAL',
    message: error instanceof Error ? error.message : String(error),
  };
}

/** Why other files would fail in the same way; null if the fault says nothing about them. */
export function pauseReasonOf({ code }: JobFault): PauseReason | null {
  if (OWN_FAULTS.includes(code) || code === 'FILE_IN_CLOUD') return null;
  return PAUSE_REASONS[code] ?? 'unreachable';
}

export function interrupted(job: Job): Job {
  return { ...job, state: job.staged ? 'paused' : 'queued' };
}

/** What becomes of a job whose upload ended in this fault. */
export function afterFault(job: Job, fault: JobFault): Job {
  const rest = (waitMs: number) => ({ ...interrupted(job), fault, retryAtMs: Date.now() + waitMs });

  if (OWN_FAULTS.includes(fault.code)) {
    const spent = { attempts: job.attempts + 1, staged: null, stored: [], bytesSent: 0 };
    return spent.attempts < MAX_UPLOAD_ATTEMPTS
      ? { ...rest(RETRY_DELAYS_MS[job.attempts] ?? LONG_WAIT_MS), ...spent, state: 'queued' }
      : { ...job, ...spent, fault, state: 'failed' };
  }
  // These are not the file's fault, yet may strike it alone. It steps aside for the others.
  if (fault.code === 'FILE_IN_CLOUD') return rest(LONG_WAIT_MS);
  if (fault.code === 'PHONE_FULL' && job.kind === 'video') return rest(LONG_WAIT_MS);
  return fault.code in PAUSE_REASONS ? interrupted(job) : rest(SHORT_WAIT_MS);
}
