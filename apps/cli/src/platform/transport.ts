import { createHash } from 'node:crypto';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { connect, type TLSSocket } from 'node:tls';
import {
  cancelled,
  formatAddress,
  isSuccess,
  type DeviceAddress,
  type HttpReply,
  type Resource,
  type Transport,
} from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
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
async function handshake({ host, port }: DeviceAddress, signal?: AbortSignal): Promise<TLSSocket> {
  const socket = connect({ host, port, rejectUnauthorized: false }).setNoDelay();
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
export async function connectPinned(address: DeviceAddress, pin: string, signal?: AbortSignal) {
  const socket = await handshake(address, signal);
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

/** Keeps connections alive, and hands none over before its certificate has matched the pin. */
export function createNodeTransport(): NodeTransport {
  const routes = new Map<string, { address: DeviceAddress; pin: string }>();

  async function dial(hostname: string, signal?: AbortSignal): Promise<TLSSocket> {
    const route = routes.get(hostname);
    if (!route) throw new HearthrollError('ADDRESS_INVALID', `${hostname} is not a pinned device.`);
    return connectPinned(route.address, route.pin, signal);
  }

  const dispatcher = new Agent({
    bodyTimeout: SILENCE_TIMEOUT_MS,
    connect({ hostname }, done) {
      dial(hostname).then(
        (socket) => done(null, socket),
        (error) => done(networkFault(error), null),
      );
    },
  });

  return {
    dispatcher,
    close: () => dispatcher.destroy(),

    async readPin(address, signal) {
      const socket = await handshake(address, signal).catch((error: NodeJS.ErrnoException) => {
        if (!String(error.code).startsWith('ERR_SSL_')) throw networkFault(error, signal);
        const message = `What answers at ${formatAddress(address)} does not speak TLS.`;
        throw new HearthrollError('NOT_A_DEVICE', message);
      });
      const pin = pinOf(socket);
      socket.destroy();
      return pin;
    },

    async connect(address, certSha256) {
      const pin = certSha256.toLowerCase();
      // A reserved name: a request that misses the dispatcher fails, rather than go unpinned.
      const hostname = `${sha256(formatAddress(address) + pin).slice(0, 32)}.hearthroll.invalid`;
      routes.set(hostname, { address, pin });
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
      dial(new URL(url).hostname, closing.signal)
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
