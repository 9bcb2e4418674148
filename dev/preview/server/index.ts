import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { formatAddress, type DeviceAddress } from '@hearthroll/client';
import { noop } from 'es-toolkit';
import express, { type RequestHandler } from 'express';
import { WebSocketServer } from 'ws';
import { createStore } from 'zustand/vanilla';
import { isLoopback, LOOPBACK } from '../../loopback';
import { DEMO_PROJECT_ID } from '../../stand-ins/emulator-token-verifier';
import { FORWARD_PREFIX, PHONE_API, STATE_SOCKET, type PhoneState } from '../protocol';
import { openCameraRoll } from './camera-roll';
import { createDiskPanel } from './disks';
import { createForwarder, type ForwardedRequest } from './forwarder';
import { createLink } from './link';
import { createNearby } from './nearby';
import { phoneApi } from './phone-api';

interface PreviewOptions extends Pick<
  PhoneState,
  'installId' | 'authEmulatorUrl' | 'firestoreEmulatorUrl' | 'functionsUrl'
> {
  port: number;
  rollDir: string;
  deviceAddress: DeviceAddress;
  /** Gives what serves the pages: Vite, or a finished build. */
  pages(server: Server): Promise<RequestHandler>;
  onRequest?(request: ForwardedRequest): void;
  onHash?(fileName: string): void;
}

/** Refuses other sites, and other host names that have been pointed at this computer. */
function isFromOwnPage({ headers }: IncomingMessage): boolean {
  const { host = '', origin } = headers;
  if (!isLoopback(host.replace(/:\d+$/, ''))) return false;
  return origin ? origin === `http://${host}` : headers['sec-fetch-site'] === 'same-origin';
}

/** Serves one stand-in phone: its pages, its camera roll, its switches and its forwarder. */
export async function startPreview(options: PreviewOptions) {
  const state = createStore<PhoneState>(() => ({
    installId: options.installId,
    projectId: DEMO_PROJECT_ID,
    authEmulatorUrl: options.authEmulatorUrl,
    firestoreEmulatorUrl: options.firestoreEmulatorUrl,
    functionsUrl: options.functionsUrl,
    deviceAddress: formatAddress(options.deviceAddress),
    wifi: true,
    mobileData: true,
    awayFromHome: false,
    slowLink: false,
    access: { level: 'full', keepsLocation: true },
    bluetooth: 'on',
    nearby: null,
    rollCount: 0,
    rollRevision: 0,
  }));
  const roll = await openCameraRoll(options.rollDir, (rollCount, notify) =>
    state.setState(({ rollRevision }) => ({
      rollCount,
      rollRevision: rollRevision + Number(notify),
    })),
  );
  const nearby = createNearby(state);
  const disks = createDiskPanel();
  const link = createLink(state);
  const forwarder = createForwarder(link, (request) => options.onRequest?.(request));

  const watchers = new WebSocketServer({ noServer: true });
  const currentState = () => JSON.stringify(state.getState());
  state.subscribe(() => watchers.clients.forEach((watcher) => watcher.send(currentState())));

  const app = express();
  const server = createServer(app);
  app.use([PHONE_API, FORWARD_PREFIX], (request, response, next) => {
    if (isFromOwnPage(request)) next();
    else response.status(403).json({ message: 'Only the preview’s own pages may call this.' });
  });
  app.all(`${FORWARD_PREFIX}/*target`, forwarder.handleRequest);
  app.use(
    PHONE_API,
    nearby.api,
    disks.api,
    phoneApi({ state, roll, forwarder, onHash: (name) => options.onHash?.(name) }),
  );
  app.use(await options.pages(server));

  server.on('upgrade', (request, socket, head) => {
    const forwarded = request.url?.startsWith(FORWARD_PREFIX);
    // Any other is Vite's.
    if (!forwarded && request.url !== STATE_SOCKET) return;
    socket.on('error', noop);
    if (!isFromOwnPage(request)) socket.destroy();
    else if (forwarded) forwarder.handleUpgrade(request, socket);
    else watchers.handleUpgrade(request, socket, head, (watcher) => watcher.send(currentState()));
  });
  server.requestTimeout = 0;
  await once(server.listen(options.port, LOOPBACK), 'listening');

  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    state,
    roll,
    link,
    placeNearby: nearby.place,
    wireDisks: disks.wire,
    async close() {
      server.close();
      link.setFault('dropped');
      watchers.clients.forEach((watcher) => watcher.terminate());
      server.closeAllConnections();
      await forwarder.close();
    },
  };
}
