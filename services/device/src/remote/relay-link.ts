import { connect } from 'node:net';
import { addAbortSignal } from 'node:stream';
import { RELAY_GREETING_MS, type RouteFailure } from '@hearthroll/contracts';
import * as wire from '@hearthroll/relay/wire';
import { noop } from 'es-toolkit';
import { systemCode } from '../disks/folder';
import type { DeviceKey } from '../vault/device-key';

const SILENT_LINK_MS = 2.5 * wire.HEARTBEAT_MS;

interface LinkOptions {
  address: { host: string; port: number };
  tls: DeviceKey['tls'];
  signal: AbortSignal;
  /** Called when the relay takes the device in, and at every heartbeat after that. */
  onAlive: (acmeDirectory: string | undefined) => void;
  onVisit: (visit: string, kind: wire.VisitorKind) => void;
}

/** Holds one link to a relay, and resolves to the reason why it ended. */
export async function holdLink(options: LinkOptions): Promise<RouteFailure> {
  const { address, tls, signal, onAlive, onVisit } = options;
  const link = addAbortSignal(signal, connect({ ...address, noDelay: true })).on('error', noop);
  const next = () => wire.receive(link, wire.relayMessageSchema);
  let deadline = setTimeout(() => link.destroy(), RELAY_GREETING_MS);
  let failure: RouteFailure = 'unreachable';
  link.once('connect', () => (failure = 'notARelay'));

  try {
    wire.send(link, { type: 'hello', version: wire.WIRE_VERSION, relayHost: address.host });
    let reply = await next();
    if (reply.type === 'challenge') {
      wire.send(link, wire.prove(tls, address.host, reply.nonce));
      reply = await next();
    }
    if (reply.type !== 'welcome') return reply.type === 'refusal' ? reply.reason : failure;

    failure = 'dropped';
    clearTimeout(deadline);
    deadline = setTimeout(() => link.destroy(), SILENT_LINK_MS);
    onAlive(reply.acmeDirectory);
    // A relay that pings and never reads would otherwise fill the device's memory.
    while (!link.writableNeedDrain) {
      const message = await next();
      if (link.destroyed) break;
      deadline.refresh();
      if (message.type === 'visit') onVisit(message.visit, message.kind);
      if (message.type !== 'ping') continue;
      wire.send(link, { type: 'pong' });
      onAlive(reply.acmeDirectory);
    }
    return failure;
  } catch (error) {
    return systemCode(error) === 'ENOTFOUND' ? 'nameNotFound' : failure;
  } finally {
    clearTimeout(deadline);
    link.destroy();
  }
}
