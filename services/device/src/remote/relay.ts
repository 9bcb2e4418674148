import { createServer } from 'node:https';
import { connect } from 'node:net';
import { parseRouteUrl, RELAY_GREETING_MS } from '@hearthroll/contracts';
import { browserName, send, type VisitorKind } from '@hearthroll/relay/wire';
import { noop } from 'es-toolkit';
import type { Context } from '../context';
import type { Listener } from '../http/listener';
import { OpenSockets } from '../http/open-sockets';
import type { DeviceKey } from '../vault/device-key';
import { loadBrowserCertificate } from './browser-certificate';
import { keepOpen } from './keep-open';
import { holdLink } from './relay-link';
import type { WayIn } from './types';

/** The device's own bound, whatever a relay allows. */
const MAX_CONNECTIONS = 512;

export async function openRelay(
  context: Context,
  tls: DeviceKey['tls'],
  listener: Listener,
  url: string,
): Promise<WayIn> {
  const address = parseRouteUrl(url);
  const name = browserName(context.deviceId, address.host);
  const sockets = new OpenSockets();
  const accountApi = listener.createRelayServer();
  // The relay's operator could get a certificate for this name too, so it has no account API.
  const browsers = listener.serveBrowsers(createServer());
  const certificate = await loadBrowserCertificate(context, name, (issued) =>
    browsers.setSecureContext(issued),
  );

  function onVisit(visit: string, kind: VisitorKind): void {
    if (sockets.size >= MAX_CONNECTIONS) return;
    const socket = connect({ ...address, noDelay: true }).on('error', noop);
    sockets.add(socket);
    const deadline = setTimeout(() => socket.destroy(), RELAY_GREETING_MS);
    send(socket, { type: 'answer', visit }, (error) => {
      clearTimeout(deadline);
      const server = { app: accountApi, browser: browsers, acme: certificate.challenge() }[kind];
      if (server && !error && !socket.destroyed) server.emit('connection', socket);
      else socket.destroy();
    });
  }

  const link = keepOpen((signal, opened) => {
    function onAlive(acmeDirectory: string | undefined): void {
      void certificate.keepFresh(acmeDirectory);
      opened();
    }
    return holdLink({ address, tls, signal, onAlive, onVisit });
  });

  return {
    ...link,
    sockets,
    browser() {
      const state = certificate.state();
      const browserUrl = url.replace(`//${address.host}`, `//${name}`);
      return { state, url: state === 'ready' ? browserUrl : null };
    },
  };
}
