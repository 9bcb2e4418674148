import { DEVICE_ERROR_STATUS, deviceIdOfPin, unlockProofOf } from '@hearthroll/contracts';
import { onTestFinished, vi } from 'vitest';
import { openSession } from '../../session/open-session';

export const never = () => new Promise<never>(() => {});
export const reply = (status, body = '', headers = {}) => ({ status, body, headers });
export const refusal = (code) =>
  reply(DEVICE_ERROR_STATUS[code], JSON.stringify({ code, message: code, params: {} }));
export const DEVICE_ID = deviceIdOfPin('0'.repeat(64));
export const PHONE_KEY = 'random.salt.secret';
export const EMPTY_TIMELINE = reply(200, JSON.stringify({ epoch: 'e', change: 0, days: [] }));

/** A session on a stopped clock, whose network gives the answers that no real one gives on cue. */
export function scriptedSession({ away, discovery } = {}) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const sockets = [];
  const parts = {
    request: vi.fn().mockResolvedValue(EMPTY_TIMELINE),
    /** Answers each probe, given the host that it went to. */
    hello: vi.fn().mockResolvedValue(reply(200)),
    prove: vi.fn((nonce) => unlockProofOf('secret', nonce)),
    sendRange: vi.fn(),
    fetchToken: vi.fn().mockResolvedValue('second'),
    save: vi.fn().mockResolvedValue(undefined),
    onRevoked: vi.fn(),
  };
  const opened = openSession({
    ...parts,
    discovery,
    files: parts,
    transport: {
      connect: async ({ host }) => `https://${host}`,
      async request(sent) {
        if (sent.url.endsWith('/hello')) return parts.hello(new URL(sent.url).host);
        if (!sent.url.endsWith('/unlock-proof')) return parts.request(sent);
        return reply(200, JSON.stringify({ proof: parts.prove(JSON.parse(sent.body).nonce) }));
      },
      openSocket(resource, handlers) {
        const socket = { ...resource, ...handlers, close: vi.fn() };
        sockets.push(socket);
        return socket.close;
      },
    },
    saved: {
      device: { id: DEVICE_ID, address: { host: 'device.invalid', port: 8443 }, away },
      phoneKey: PHONE_KEY,
      tokens: { newest: 'first', accepted: 'first', receivedAtMs: Date.now() },
    },
  });
  const tokensSent = () =>
    parts.request.mock.calls.map(([{ headers }]) => headers.authorization.replace('Bearer ', ''));
  return { ...opened, ...parts, media: opened.session.media, sockets, tokensSent };
}
