import { createServer as createPlainServer, type IncomingMessage, type Server } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { API_PREFIX, LINK_PREFIX, MAX_JSON_BODY_BYTES } from '@hearthroll/contracts';
import { fastify } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Log } from '../log';
import { notFound } from '../not-found';
import type { DeviceKey } from '../vault/device-key';
import type { Api } from './api';
import { createErrorHandler } from './errors';
import { OPENAPI_OPTIONS } from './openapi';
import { OpenSockets } from './open-sockets';

declare module 'fastify' {
  interface FastifyRequest {
    /** Whether the home listener accepted the connection. No address or header counts. */
    atHome: boolean;
  }
}

/** A connection on which nothing moves for this long is taken for dead. */
const SILENT_CONNECTION_MS = 5 * 60_000;
/** For a browser's connection on which nothing is being asked. */
const IDLE_BROWSER_MS = 30_000;
/** Clients have nothing to say on the event socket. */
const MAX_SOCKET_MESSAGE_BYTES = 256;

const PRIVATE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

interface ListenerOptions {
  tls: DeviceKey['tls'];
  host: string;
  port: number;
  log: Log;
  /** The routes under `LINK_PREFIX`. */
  pages?: (site: Api) => void;
}

export type Listener = Awaited<ReturnType<typeof listen>>;

/** Opens the home listener. Those for outside share its routes, which are built once. */
export async function listen(
  { tls, host, port, log, pages }: ListenerOptions,
  routes: (api: Api) => void,
) {
  const handleError = createErrorHandler(log);
  // Android 7 to 9 have no TLS 1.3.
  const https = { ...tls, minVersion: 'TLSv1.2' } as const;
  const app = fastify({
    https,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: SILENT_CONNECTION_MS,
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answers are checked against their schemas by the compiler, not again at run time.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => notFound('route'));

  await app.register(swagger, OPENAPI_OPTIONS);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });

  const homeSockets = new WeakSet<Socket>();
  app.server.prependListener('secureConnection', (socket) => homeSockets.add(socket));
  app.decorateRequest('atHome', false);
  app.addHook('onRequest', (request, reply, next) => {
    request.atHome = homeSockets.has(request.socket);
    reply.headers(PRIVATE_HEADERS);
    next();
  });

  const fromBrowsers = new WeakSet<IncomingMessage>();
  await app.register(async (site: Api) => pages?.(site), { prefix: LINK_PREFIX });
  await app.register(
    async (api: Api) => {
      api.addHook('onRequest', (request, _, next) =>
        fromBrowsers.has(request.raw) ? notFound('route') : next(),
      );
      routes(api);
      api.get('/openapi.json', { schema: { summary: 'This document' } }, async () => app.swagger());
    },
    { prefix: API_PREFIX },
  );

  // Node does not count event sockets and half-made TLS connections among those it can close.
  const sockets = new OpenSockets();
  app.server.on('connection', (socket: Socket) => sockets.add(socket));
  await app.listen({ host, port });

  function serveAway(server: Server): Server {
    const { timeout, keepAliveTimeout, requestTimeout } = app.server;
    return Object.assign(server, { timeout, keepAliveTimeout, requestTimeout })
      .on('request', (request, response) => app.routing(request, response))
      .on('upgrade', (...upgrade) => app.server.emit('upgrade', ...upgrade));
  }

  return {
    port: (app.server.address() as AddressInfo).port,
    /** Whoever makes one of these gives it connections, and closes them. */
    createRelayServer: () => serveAway(createTlsServer(https)),
    createTunnelServer: () => serveAway(createPlainServer()),
    /** Has `server` answer for share links, and for nothing else. */
    serveBrowsers<Kind extends Server>(this: void, server: Kind): Kind {
      Object.assign(server, { timeout: IDLE_BROWSER_MS, keepAliveTimeout: IDLE_BROWSER_MS });
      return server.on('request', (request, response) => {
        fromBrowsers.add(request.setTimeout(SILENT_CONNECTION_MS));
        app.routing(request, response);
      });
    },
    async close(): Promise<void> {
      app.server.on('connection', (socket: Socket) => socket.destroy());
      sockets.destroy();
      await app.close();
    },
  };
}
