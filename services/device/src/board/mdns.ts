import { networkInterfaces } from 'node:os';
import { type Announcement, MDNS_SERVICE_TYPE, PROTOCOL_VERSION } from '@hearthroll/contracts';
import { type CiaoService, getResponder, type Responder } from '@homebridge/ciao';
import { findKey } from 'es-toolkit';
import type { Log } from '../log';

/** Undefined for all of them. Given an address that it cannot place, the library would take all. */
function interfaceOf(host: string): string | undefined {
  if (host === '0.0.0.0' || host === '::') return undefined;
  const name = findKey(
    networkInterfaces(),
    (own) => !!own?.some(({ address }) => address === host),
  );
  return String(name ?? 'lo');
}

/** Announces the device on the networks where `host` listens, and follows their addresses. */
export function createAnnouncer(host: string, log: Log) {
  let responder: Responder | undefined;
  let service: CiaoService | undefined;

  return {
    /** Call it again when the name changes. A device that cannot announce itself still runs. */
    announce: ({ id, name, port }: { id: string; name: string; port: number }): void => {
      const txt: Announcement = { id, name, protocol: String(PROTOCOL_VERSION) };
      if (service) return service.updateTxt(txt);
      responder = getResponder({ interface: interfaceOf(host) });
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
