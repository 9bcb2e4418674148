import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { formatAddress } from '@hearthroll/contracts';
import { isWildcard, networkAddresses } from '../board/addresses';
import type { Listener } from '../http/listener';
import { OpenSockets } from '../http/open-sockets';
import type { Log } from '../log';

export type HomeBrowsers = Awaited<ReturnType<typeof openToHomeBrowsers>>;

/** Links on the home network are plain HTTP: no browser would trust the device's own certificate. */
export async function openToHomeBrowsers(listener: Listener, host: string, port: number, log: Log) {
  const sockets = new OpenSockets();
  const server = listener.serveBrowsers(createServer());
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(port, host), 'listening').catch((error) => {
    log.fault('The port for links is taken, so they get another', error);
    return once(server.listen(0, host), 'listening');
  });
  server.on('error', (error) => log.fault('A browser was not let in', error));
  const opened = server.address() as AddressInfo;

  return {
    /** `reachedAt` is an address of the device that is known to work on the home network. */
    origin(reachedAt?: string): string {
      const own = isWildcard(host) ? (networkAddresses()[0] ?? 'localhost') : host;
      return `http://${formatAddress({ host: reachedAt ?? own, port: opened.port })}`;
    },
    close(): void {
      server.close();
      sockets.destroy();
    },
  };
}
