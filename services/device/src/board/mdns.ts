import { type Announcement, MDNS_SERVICE_TYPE, PROTOCOL_VERSION } from '@hearthroll/contracts';
import { type CiaoService, getResponder, type Responder } from '@homebridge/ciao';
import type { Log } from '../log';
import { isWildcard, networkAddresses } from './addresses';

/**
 * Announces the device on the networks where `host` listens, and follows their addresses. A server
 * on loopback is on none, and opens no socket: the library would bind one to every address.
 */
export function createAnnouncer(host: string, log: Log) {
  let responder: Responder | undefined;
  let service: CiaoService | undefined;

  return {
    /** Call it again when the name changes. A device that cannot announce itself still runs. */
    announce: ({ id, name, port }: { id: string; name: string; port: number }): void => {
      if (!isWildcard(host) && !networkAddresses().includes(host)) return;
      const txt: Announcement = { id, name, protocol: String(PROTOCOL_VERSION) };
      if (service) return service.updateTxt(txt);
      responder = getResponder(isWildcard(host) ? {} : { interface: host });
      service = responder.createService({
        // Also its host name, so the owner's own words go only in the TXT record.
        name: `hearthroll-${id.slice(0, 4)}`,
        type: MDNS_SERVICE_TYPE,
        disabledIpv6: !host.includes(':'),
        port,
        txt,
      });
      service.advertise().catch((error) => log.fault('mDNS is not available', error));
    },
    close: async () => responder?.shutdown(),
  };
}
