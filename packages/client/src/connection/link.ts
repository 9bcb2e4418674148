import {
  API_PREFIX,
  hasErrorCode,
  HearthrollError,
  PHONE_KEY_HEADER,
  phonePassOf,
  SIGN_OUT_TIMEOUT_MS,
  type ErrorCode,
} from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import type { HttpReply, Resource, Transport } from '../ports';
import { createUnlockCheck } from '../session/unlock-proof';
import { stopIfAborted, withDeadline } from './deadline';
import { errorOfReply, expectSuccess, isSuccess } from './replies';
import { bearer, sendRequest, urlOn, type Outgoing, type PinnedDevice } from './request';
import type { Router } from './router';
import type { TokenKeeper } from './tokens';

/** Long enough for sleeping disks to spin up. */
const REQUEST_TIMEOUT_MS = 30_000;

interface LinkOptions {
  transport: Transport;
  router: Router;
  phoneKey: string;
  tokens: TokenKeeper;
  /** The device itself has said that this phone is signed in no longer. */
  onRevoked: (reason: ErrorCode) => Promise<void>;
}

type Sending = Outgoing & { isRepeatable?: boolean };
type Deliver = (to: Resource) => Promise<HttpReply>;

const wayChanged = () =>
  new HearthrollError('DEVICE_UNREACHABLE', 'The way to the device changed.');

export type DeviceLink = ReturnType<typeof createDeviceLink>;

/** Authorised calls to one device. */
export function createDeviceLink({ transport, router, phoneKey, tokens, onRevoked }: LinkOptions) {
  let isClosed = false;

  // Away from home the pass stands in for the key. It admits this phone to an account that is
  // unlocked already, and unlocks nothing, so a device may restart at any moment in any hands.
  const pass = phonePassOf(phoneKey);
  const resourceOn = async (way: PinnedDevice, token: string, path: string): Promise<Resource> => ({
    url: await urlOn(transport, way, path),
    headers: { ...bearer(token), [PHONE_KEY_HEADER]: way.isAway ? pass : phoneKey },
  });

  const checkUnlocked = createUnlockCheck(transport, phoneKey);

  async function deliverOnce(token: string, path: string, deliver: Deliver, isVouchedFor: boolean) {
    const way = await router.reach();
    try {
      const refusal = isVouchedFor ? undefined : await checkUnlocked(way, token);
      const reply = refusal ?? (await deliver(await resourceOn(way, token, path)));
      const code = isSuccess(reply) ? null : errorOfReply(reply).code;
      if (code === 'DEVICE_UNREACHABLE' || code === 'UNEXPECTED_REPLY') router.doubt(way);
      if (code === null || code === 'DEVICE_LOCKED') router.setLocked(code !== null);
      return reply;
    } catch (error) {
      // A call that ran out of time ends here as cancelled.
      if (hasErrorCode(error, 'DEVICE_UNREACHABLE', 'DEVICE_MISMATCH', 'CANCELLED')) {
        router.doubt(way);
      }
      throw error;
    }
  }

  /** Gives a request up as soon as the way changes, rather than wait on a network that is gone. */
  async function untilMoved(
    signal: AbortSignal,
    request: (signal: AbortSignal) => Promise<HttpReply>,
  ) {
    stopIfAborted(signal);
    const controller = new AbortController();
    const abort = () => controller.abort();
    let stopWatching = noop;
    const moved = new Promise<never>((_resolve, reject) => {
      stopWatching = router.onMove(() => {
        reject(wayChanged());
        abort();
      });
    });
    signal.addEventListener('abort', abort);
    try {
      return await Promise.race([moved, request(controller.signal)]);
    } finally {
      stopWatching();
      signal.removeEventListener('abort', abort);
    }
  }

  async function currentToken(): Promise<string> {
    if (isClosed) throw new HearthrollError('SIGNED_OUT', 'You are signed out.');
    return tokens.current();
  }

  async function exchange(path: string, deliver: Deliver, isVouchedFor = false) {
    const refused: string[] = [];
    let token = await currentToken();
    for (;;) {
      const reply = await deliverOnce(token, path, deliver, isVouchedFor);
      if (isSuccess(reply)) {
        await tokens.noteAccepted(token, refused);
        return reply;
      }
      const error: unknown = errorOfReply(reply);
      if (hasErrorCode(error, 'PHONE_KEY_INVALID', 'ACCOUNT_UNKNOWN') && !isClosed) {
        await onRevoked(error.code);
      }
      if (!hasErrorCode(error, 'TOKEN_EXPIRED', 'TOKEN_INVALID', 'TOKEN_CHECK_UNAVAILABLE')) {
        return reply;
      }
      refused.push(token);
      const other = await tokens.otherThan(refused);
      if (!other) return reply;
      token = other;
    }
  }

  /** A request that does no harm if it arrives twice is sent again when the way changes under it. */
  const send = (
    method: string,
    path: string,
    { isRepeatable = ['GET', 'HEAD'].includes(method), ...outgoing }: Sending = {},
  ) =>
    withDeadline({ timeoutMs: REQUEST_TIMEOUT_MS }, async (limit) => {
      const request = (to: Resource, signal: AbortSignal) =>
        sendRequest(transport, method, to, { ...outgoing, signal });
      if (!isRepeatable) return exchange(path, (to) => request(to, limit));

      let triedUrl: string | undefined;
      const deliver: Deliver = (to) => {
        triedUrl = to.url;
        return untilMoved(limit, (signal) => request(to, signal));
      };
      return exchange(path, deliver).catch(async (error: unknown) => {
        const wasCut = triedUrl && hasErrorCode(error, 'DEVICE_UNREACHABLE', 'DEVICE_MISMATCH');
        if (!wasCut || (await locate(path)).url === triedUrl) throw error;
        return exchange(path, deliver);
      });
    });

  async function locate(path: string): Promise<Resource> {
    const token = await currentToken();
    return resourceOn(await router.reach(), token, path);
  }

  return {
    exchange,
    untilMoved,
    send,
    locate,

    /** A JSON call to a route of the API, which rejects unless it succeeds. */
    call: async (method: string, route: string, body?: object) =>
      expectSuccess(await send(method, API_PREFIX + route, { json: body && JSON.stringify(body) })),

    /** The person vouches for the device, so this one call asks no proof and carries the key. */
    unlock: () =>
      withDeadline({ timeoutMs: REQUEST_TIMEOUT_MS }, async (signal) => {
        const headers = { [PHONE_KEY_HEADER]: phoneKey };
        const deliver: Deliver = (to) => sendRequest(transport, 'GET', to, { headers, signal });
        expectSuccess(await exchange(`${API_PREFIX}/account`, deliver, true));
      }),

    close(): void {
      isClosed = true;
    },

    /** Has the device drop this phone's key, if it can be reached. Works after `close`. */
    async revokePhoneKey(): Promise<void> {
      await withDeadline({ timeoutMs: SIGN_OUT_TIMEOUT_MS }, async (signal) => {
        const path = `${API_PREFIX}/phones/current`;
        const to = await resourceOn(await router.reach(), tokens.inHand(), path);
        await sendRequest(transport, 'DELETE', to, { signal });
      }).catch(noop);
    },
  };
}
