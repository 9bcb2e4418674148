import {
  API_PREFIX,
  DEVICE_ERROR_STATUS,
  ERROR_CODE_HEADER,
  SIGN_IN_TIMEOUT_MS,
  unlockProofOf,
  unlockProofReplySchema,
} from '@hearthroll/contracts';
import { v4 as randomId } from 'uuid';
import { withDeadline } from '../connection/deadline';
import { isSuccess, parseJson } from '../connection/replies';
import { bearer, sendRequest, urlOn, type PinnedDevice } from '../connection/request';
import type { HttpReply, Transport } from '../ports';

/** Less than it takes to unplug a device and start it again with other software. */
const PROOF_LIFETIME_MS = 20_000;

const LOCKED: HttpReply = {
  status: DEVICE_ERROR_STATUS.DEVICE_LOCKED,
  headers: { [ERROR_CODE_HEADER]: 'DEVICE_LOCKED' },
  body: '',
};

/**
 * A thief has the device's certificate, and could pretend to be unlocked to collect new photos and
 * typed passwords. The check gives the refusal that stands in for a call's answer, or else nothing.
 */
export function createUnlockCheck(transport: Transport, phoneKey: string) {
  const [, salt, unlockSecret = ''] = phoneKey.split('.');
  let provenAtMs = -Infinity;

  return async (way: PinnedDevice, token: string): Promise<HttpReply | undefined> => {
    const askedAtMs = Date.now();
    if (!way.isAway || Math.abs(askedAtMs - provenAtMs) < PROOF_LIFETIME_MS) return undefined;
    const nonce = randomId();
    const url = await urlOn(transport, way, `${API_PREFIX}/sign-in/unlock-proof`);
    const json = JSON.stringify({ salt, nonce });
    const reply = await withDeadline({ timeoutMs: SIGN_IN_TIMEOUT_MS }, (signal) =>
      sendRequest(transport, 'POST', { url, headers: bearer(token) }, { json, signal }),
    );
    if (!isSuccess(reply)) return reply;
    const proof = parseJson(unlockProofReplySchema, reply.body)?.proof;
    if (proof !== unlockProofOf(unlockSecret, nonce)) return LOCKED;
    provenAtMs = askedAtMs;
    return undefined;
  };
}
