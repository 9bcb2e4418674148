import {
  API_PREFIX,
  hasErrorCode,
  HearthrollError,
  PHONE_KEY_HEADER,
  type ErrorCode,
} from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import type { HttpReply, Resource, Transport } from '../ports';
import { withDeadline } from './deadline';
import { errorOfReply, expectSuccess, isSuccess } from './replies';
import { bearer, sendRequest, urlOn, type Outgoing, type PinnedDevice } from './request';
import type { TokenKeeper } from './tokens';

/** Long enough for sleeping disks to spin up. */
const REQUEST_TIMEOUT_MS = 30_000;
const FAREWELL_TIMEOUT_MS = 5000;

interface LinkOptions {
  transport: Transport;
  device: PinnedDevice;
  phoneKey: string;
  tokens: TokenKeeper;
  /** The device itself has said that this phone is signed in no longer. */
  onRevoked: (reason: ErrorCode) => Promise<void>;
}

export type DeviceLink = ReturnType<typeof createDeviceLink>;

/** Authorised calls to one device. */
export function createDeviceLink({ transport, device, phoneKey, tokens, onRevoked }: LinkOptions) {
  let isClosed = false;

  const resourceWith = async (token: string, path: string): Promise<Resource> => ({
    url: await urlOn(transport, device, path),
    headers: { ...bearer(token), [PHONE_KEY_HEADER]: phoneKey },
  });

  async function currentToken(): Promise<string> {
    if (isClosed) throw new HearthrollError('SIGNED_OUT', 'You are signed out.');
    return tokens.current();
  }

  async function exchange(path: string, deliver: (to: Resource) => Promise<HttpReply>) {
    const refused: string[] = [];
    let token = await currentToken();
    for (;;) {
      const reply = await deliver(await resourceWith(token, path));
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

  const send = (method: string, path: string, outgoing?: Outgoing) =>
    withDeadline({ timeoutMs: REQUEST_TIMEOUT_MS }, (signal) =>
      exchange(path, (to) => sendRequest(transport, method, to, { ...outgoing, signal })),
    );

  return {
    exchange,
    send,
    locate: async (path: string) => resourceWith(await currentToken(), path),

    /** A JSON call to a route of the API, which rejects unless it succeeds. */
    call: async (method: string, route: string, body?: object) =>
      expectSuccess(await send(method, API_PREFIX + route, { json: body && JSON.stringify(body) })),

    close(): void {
      isClosed = true;
    },

    /** Has the device drop this phone's key, if it can be reached. Works after `close`. */
    async revokePhoneKey(): Promise<void> {
      await withDeadline({ timeoutMs: FAREWELL_TIMEOUT_MS }, async (signal) => {
        const to = await resourceWith(tokens.inHand(), `${API_PREFIX}/phones/current`);
        await sendRequest(transport, 'DELETE', to, { signal });
      }).catch(noop);
    },
  };
}
