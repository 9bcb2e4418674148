import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import { Readable, type Duplex } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createNodeTransport } from '@hearthroll/cli';
import type { DeviceAddress } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import { omit } from 'es-toolkit';
import { request as send, upgrade } from 'undici';
import { z } from 'zod';
import { isLoopback } from '../../loopback';
import { FORWARD_PREFIX, HEADERS_PARAM } from '../protocol';
import type { Destination, Link } from './link';

const PIN_TIMEOUT_MS = 10_000;
/** Host, port, then a pin, a pin with a relay's server name, or `tunnel`. */
const ROUTE = new RegExp(
  `^${FORWARD_PREFIX}/([^/]+)/(\\d+)/(?:([0-9a-f]{64})(?:@([^/]+))?|tunnel)(/.*)$`,
);
const NOT_PASSED_ON = [
  'connection',
  'cookie',
  'host',
  'keep-alive',
  'transfer-encoding',
  'upgrade',
];
const headersSchema = z.record(z.string(), z.string());

/** One request from the phone to the device. It is filled in while the request runs. */
export interface ForwardedRequest {
  method: string;
  /** From `/api` on, with the query. */
  path: string;
  /** Null until it is answered, and for good if it was dropped. */
  status: number | null;
  uploadOffset: number | null;
  /** How much of an upload's body passed. */
  uploadedBytes: number;
}

export type Forwarder = ReturnType<typeof createForwarder>;

/** Carries the browser's requests to a device over pinned TLS, which a browser cannot do itself. */
export function createForwarder(link: Link, onRequest: (request: ForwardedRequest) => void) {
  const transport = createNodeTransport();

  function assertReachable({ host }: DeviceAddress, to: Destination) {
    if (!isLoopback(host)) {
      throw new HearthrollError('DEVICE_UNREACHABLE', 'The preview reaches only this computer.');
    }
    if (link.fault(to) === 'dropped') {
      throw new HearthrollError('DEVICE_UNREACHABLE', 'The device cannot be reached.');
    }
  }

  function readTarget(request: IncomingMessage) {
    const url = new URL(request.url ?? '', 'http://preview.invalid');
    const [, host = '', port, pin, serverName, pathname = ''] = ROUTE.exec(url.pathname) ?? [];
    const carried = headersSchema.parse(JSON.parse(url.searchParams.get(HEADERS_PARAM) ?? '{}'));
    url.searchParams.delete(HEADERS_PARAM);
    const path = pathname + url.search;
    const address = { host, port: Number(port) };
    const to: Destination = pin && !serverName ? 'home' : 'outside';
    return {
      path,
      to,
      headers: { ...omit(request.headers, NOT_PASSED_ON), ...carried } as IncomingHttpHeaders,
      async open() {
        assertReachable(address, to);
        if (!pin) return `https://${host}:${port}${path}`;
        return (await transport.connect(address, pin, serverName)) + path;
      },
    };
  }

  function refusalOnTheWay(request: IncomingMessage, to: Destination): number | null {
    if (link.fault(to) === 'badGateway') return 502;
    return Number(request.headers['content-length']) > link.maxBodyBytes() ? 413 : null;
  }

  async function* bodyOf(request: IncomingMessage, record: ForwardedRequest) {
    const body = request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
    try {
      if (record.uploadOffset === null) {
        yield* body;
        return;
      }
      for await (const chunk of link.meter(body, () => request.socket.destroyed)) {
        record.uploadedBytes += chunk.length;
        yield chunk;
      }
    } finally {
      // A browser reads an early refusal only after it has sent the whole body.
      request.resume();
    }
  }

  async function forward(request: IncomingMessage, response: ServerResponse) {
    const target = readTarget(request);
    const { method = 'GET' } = request;
    const offset = request.headers['upload-offset'];
    const record: ForwardedRequest = {
      method,
      path: target.path,
      status: null,
      uploadOffset: offset ? Number(offset) : null,
      uploadedBytes: 0,
    };
    onRequest(record);

    const url = await target.open();
    record.status = refusalOnTheWay(request, target.to);
    if (record.status) {
      response.writeHead(record.status, { 'content-type': 'text/html' });
      response.end(`<html><h1>${record.status} ${response.statusMessage}</h1></html>`);
      return;
    }

    link.carry(response, target.to);
    const closed = new AbortController();
    response.once('close', () => closed.abort());
    const hasBody = Number(request.headers['content-length']) > 0;
    const answer = await send(url, {
      dispatcher: transport.dispatcher,
      method,
      headers: target.headers,
      body: hasBody ? Readable.from(bodyOf(request, record), { objectMode: false }) : null,
      signal: closed.signal,
    });
    record.status = answer.statusCode;
    response.writeHead(answer.statusCode, {
      ...omit(answer.headers, NOT_PASSED_ON),
      // What shows offline must come from the app's own cache, not the browser's.
      'cache-control': 'no-store',
    });
    await pipeline(answer.body, response);
  }

  async function forwardSocket(request: IncomingMessage, browser: Duplex) {
    const target = readTarget(request);
    const url = await target.open();
    if (link.fault(target.to)) throw new Error('The link is down.');
    link.carry(browser, target.to);
    const { dispatcher } = transport;
    const device = await upgrade(url, {
      dispatcher,
      headers: target.headers,
      protocol: 'websocket',
    });
    const lines = Object.entries(device.headers).map(
      ([name, value]) => `${name}: ${String(value)}`,
    );
    browser.write(['HTTP/1.1 101 Switching Protocols', ...lines, '', ''].join('\r\n'));
    await pipeline(browser, device.socket, browser);
  }

  // Whatever goes wrong, the browser sees what a phone would: a connection that closes.
  return {
    handleRequest: (request: IncomingMessage, response: ServerResponse) =>
      void forward(request, response).catch(() => response.destroy()),
    handleUpgrade: (request: IncomingMessage, socket: Duplex) =>
      void forwardSocket(request, socket).catch(() => socket.destroy()),
    async readPin(address: DeviceAddress) {
      assertReachable(address, 'home');
      return transport.readPin(address, AbortSignal.timeout(PIN_TIMEOUT_MS));
    },
    close: () => transport.close(),
  };
}
