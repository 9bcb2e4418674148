import { sign, X509Certificate } from 'node:crypto';
import type { Server } from 'node:http';
import { tunnelStatement } from '@hearthroll/contracts';
import { OpenSockets } from '../http/open-sockets';
import type { DeviceKey } from '../vault/device-key';
import { keepOpen } from './keep-open';
import type { WayIn } from './types';

/** Plain HTTP on loopback, for a program on the device that ends the tunnel's TLS. */
export function openTunnel(createServer: () => Server, port: number, url: string): WayIn {
  const sockets = new OpenSockets();
  const listening = keepOpen(
    (signal, opened) =>
      new Promise((ended) => {
        const server = createServer()
          .on('connection', (socket) => sockets.add(socket))
          .on('error', () => server.listening || ended('portInUse'))
          .listen({ host: '127.0.0.1', port, signal }, opened);
        signal.addEventListener('abort', () => ended('dropped'));
      }),
  );
  return { ...listening, sockets, browser: () => ({ state: 'ready', url }) };
}

export function proveTunnel({ key, cert }: DeviceKey['tls'], url: string, nonce: string) {
  const statement = Buffer.from(tunnelStatement(url, nonce));
  return {
    certificate: new X509Certificate(cert).raw.toString('base64'),
    signature: sign('sha256', statement, { key, dsaEncoding: 'ieee-p1363' }).toString('base64'),
  };
}
