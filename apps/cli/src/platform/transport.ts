import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { isIP } from 'node:net';
import type { Readable } from 'node:stream';
import { connect, type ConnectionOptions, type TLSSocket } from 'node:tls';
import {
  cancelled,
  formatAddress,
  isSuccess,
  type DeviceAddress,
  type HttpReply,
  type Resource,
  type Transport,
} from '@hearthroll/client';
import { HearthrollError, parseRouteUrl } from '@hearthroll/contracts';
import { mapValues, noop } from 'es-toolkit';
import { Agent, request, type Dispatcher } from 'undici';
import { WebSocket } from 'ws';

const CONNECT_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = 60_000;

interface StreamRequest extends Resource {
  method: string;
  body?: string | Readable;
  signal?: AbortSignal;
  /** Takes the body of a success as it arrives, in place of the reply's text. */
  receive?: (body: AsyncIterable<Buffer>) => Promise<void>;
}

export interface NodeTransport extends Transport {
  request(request: StreamRequest): Promise<HttpReply>;
  /** The URLs from `connect` resolve nowhere but through this, as undici's `dispatcher`. */
  dispatcher: Dispatcher;
  close(): Promise<void>;
}

/** `serverName` is for a relay. */
type Endpoint = DeviceAddress & { serverName?: string };

const sha256 = (data: Buffer | string) => createHash('sha256').update(data).digest('hex');
const pinOf = (socket: TLSSocket) => sha256(socket.getPeerCertificate().raw);

function networkFault(error: unknown, signal?: AbortSignal): HearthrollError {
  if (signal?.aborted) return cancelled();
  if (error instanceof HearthrollError) return error;
  const { code, name, message } = error as NodeJS.ErrnoException;
  return new HearthrollError(
    'DEVICE_UNREACHABLE',
    `The device cannot be reached (${code ?? (message || name)}).`,
  );
}

/** The certificate is self-signed, so its hash stands in for the usual checks. */
const untrusted = ({ host, port, serverName }: Endpoint): ConnectionOptions => ({
  host,
  port,
  servername: serverName,
  rejectUnauthorized: false,
});

async function handshake(options: ConnectionOptions, signal?: AbortSignal): Promise<TLSSocket> {
  const socket = connect(options).setNoDelay();
  const timer = setTimeout(() => socket.destroy(new Error('no answer')), CONNECT_TIMEOUT_MS);
  try {
    await once(socket, 'secureConnect', { signal });
    return socket;
  } catch (error) {
    socket.destroy();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** A TLS socket, with nothing yet written to it, whose certificate has that SHA-256. */
async function connectPinned(address: Endpoint, pin: string, signal?: AbortSignal) {
  const socket = await handshake(untrusted(address), signal);
  if (pinOf(socket) === pin) return socket;
  socket.destroy();
  throw new HearthrollError(
    'DEVICE_MISMATCH',
    `Something other than your device answers at ${formatAddress(address)}.`,
  );
}

async function* withNetworkFaults(body: AsyncIterable<Buffer>, signal?: AbortSignal) {
  try {
    yield* body;
  } catch (error) {
    throw networkFault(error, signal);
  }
}

/**
 * Keeps connections alive, and hands none over before its certificate has matched the pin or, for
 * a tunnel, been vouched for by an authority: Node's own, or else `ca`. It follows no redirect.
 */
export function createNodeTransport({ ca }: Pick<ConnectionOptions, 'ca'> = {}): NodeTransport {
  const routes = new Map<string, { address: Endpoint; pin: string }>();

  async function dial(to: { protocol: string; host?: string }, signal?: AbortSignal) {
    const { protocol, host = '' } = to;
    if (protocol !== 'https:') {
      throw new HearthrollError('ADDRESS_INVALID', `${host} is not reached over HTTPS.`);
    }
    const route = routes.get(host);
    if (route) return connectPinned(route.address, route.pin, signal);
    const tunnel = parseRouteUrl(host);
    const servername = isIP(tunnel.host) ? undefined : tunnel.host;
    return handshake({ ...tunnel, servername, ca, rejectUnauthorized: true }, signal);
  }

  const dispatcher = new Agent({
    bodyTimeout: SILENCE_TIMEOUT_MS,
    connect(to, done) {
      dial(to).then(
        (socket) => done(null, socket),
        (error) => done(networkFault(error), null),
      );
    },
  });

  return {
    dispatcher,
    close: () => dispatcher.destroy(),

    async readPin(address, signal) {
      const socket = await handshake(untrusted(address), signal).catch(
        (error: NodeJS.ErrnoException) => {
          if (!String(error.code).startsWith('ERR_SSL_')) throw networkFault(error, signal);
          const message = `What answers at ${formatAddress(address)} does not speak TLS.`;
          throw new HearthrollError('NOT_A_DEVICE', message);
        },
      );
      const pin = pinOf(socket);
      socket.destroy();
      return pin;
    },

    async connect(address, certSha256, serverName) {
      const pin = certSha256.toLowerCase();
      // A reserved name: a request that misses the dispatcher fails, rather than go unpinned.
      const hostname = `${sha256(formatAddress(address) + pin + serverName).slice(0, 32)}.hearthroll.invalid`;
      routes.set(hostname, { address: { ...address, serverName }, pin });
      return `https://${hostname}`;
    },

    async request({ url, method, headers, body, signal, receive }: StreamRequest) {
      const fail = (error: unknown) => Promise.reject(networkFault(error, signal));
      // The client times its own requests; a download comes with no such limit.
      const headersTimeout = receive ? SILENCE_TIMEOUT_MS : 0;
      const options = { dispatcher, method, headers, body, signal, headersTimeout };
      const answer = await request(url, options).catch(fail);
      const reply = { status: answer.statusCode, headers: mapValues(answer.headers, String) };
      if (!receive || !isSuccess(reply)) {
        return { ...reply, body: await answer.body.text().catch(fail) };
      }
      try {
        // A fault that comes before `receive` starts to read is thrown when it does.
        await receive(withNetworkFaults(answer.body.on('error', noop), signal));
        return { ...reply, body: '' };
      } finally {
        answer.body.destroy();
      }
    },

    openSocket({ url, headers }, handlers) {
      const closing = new AbortController();
      let socket: WebSocket | undefined;
      dial(new URL(url), closing.signal)
        .then((connection) => {
          socket = new WebSocket(url, { headers, createConnection: () => connection })
            .on('message', (data: Buffer) => handlers.onMessage(data.toString()))
            .on('error', noop)
            .on('close', () => handlers.onClose());
          if (closing.signal.aborted) socket.terminate();
        })
        .catch(() => handlers.onClose());
      return () => {
        closing.abort();
        socket?.terminate();
      };
    },
  };
}
