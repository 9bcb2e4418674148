import {
  cloudFunctions,
  type CloudName,
  type CloudRefusal,
  type CloudReply,
  type CloudRequest,
  type ErrorParams,
} from '@hearthroll/contracts';
import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';

/** Bounds what a flood of calls can cost. */
const MAX_INSTANCES = 3;

const STATUS: Record<CloudRefusal['code'], FunctionsErrorCode> = {
  ACCOUNT_DISABLED: 'failed-precondition',
  ALREADY_FRIENDS: 'already-exists',
  BAD_REQUEST: 'invalid-argument',
  FRIEND_CODE_INVALID: 'not-found',
  FRIEND_CODE_OWN: 'failed-precondition',
  OWNER_ONLY: 'permission-denied',
  PAIRING_CODE_INVALID: 'not-found',
  TICKET_INVALID: 'permission-denied',
  TOKEN_INVALID: 'unauthenticated',
  TOO_MANY_FRIENDS: 'resource-exhausted',
  TOO_MANY_GUESSES: 'resource-exhausted',
};

export function refusal(code: CloudRefusal['code'], message: string, params: ErrorParams = {}) {
  return new HttpsError(STATUS[code], message, { code, message, params });
}

/** A callable function that keeps to its contract. */
export function callable<Name extends CloudName>(
  name: Name,
  handle: (data: CloudRequest<Name>, call: CallableRequest<unknown>) => Promise<CloudReply<Name>>,
) {
  return onCall<unknown>({ maxInstances: MAX_INSTANCES }, (call) => {
    const { data } = cloudFunctions[name].request.safeParse(call.data);
    if (!data) throw refusal('BAD_REQUEST', `That is not a request that ${name} takes.`);
    return handle(data as CloudRequest<Name>, call);
  });
}
