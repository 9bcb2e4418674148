import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import ipaddr from 'ipaddr.js';
import type { Logger } from 'pino';
import { getExtensionData, readTlsClientHello } from 'read-tls-client-hello';
import { createDevices, type Device } from './devices';
import type { Settings } from './settings';
import { splice } from './splice';
import * as wire from './wire';

/** From accepting a connection until it is a device's link, or joined to another. */
export const GREETING_MS = 10_000;
const TLS_HANDSHAKE = 0x16;
const TLS_HEADER_BYTES = 5;
const MAX_TLS_RECORD_BYTES = 16_384;

const random = () => randomBytes(16).toString('base64url');

/** One IPv6 subscriber has a whole /64. */
function subscriberOf(address: string): string {
  return ipaddr.process(address.replace(/%.*/, '')).toByteArray().slice(0, 8).join();
}

/** Its log holds counts alone: no address, name or device id. */
export async function startRelay(settings: Settings, logger: Logger) {
  const devices = createDevices(settings);
  const bySubscriber = new Map<string, Set<Socket>>();
  const deadlines = new Map<Socket, NodeJS.Timeout>();
  const waiting = new Map<string, { visitor: Socket; device: Device }>();
  let overLimit = { relay: 0, address: 0, device: 0 };

  function liftDeadline(socket: Socket): void {
    clearTimeout(deadlines.get(socket));
    deadlines.delete(socket);
  }

  async function announceVisitor(visitor: Socket) {
    const hello = await readTlsClientHello(visitor);
    const entrance = devices.find(getExtensionData(hello, 'sni')?.serverName ?? '');
    if (!entrance?.device.link || visitor.destroyed) return visitor.destroy();
    if (!devices.admit(entrance, visitor)) {
      overLimit.device++;
      return visitor.destroy();
    }
    const visit = random();
    waiting.set(visit, { visitor, device: entrance.device });
    visitor.once('close', () => waiting.delete(visit));
    const isAcme = getExtensionData(hello, 'alpn')?.protocols.includes('acme-tls/1');
    const kind = isAcme ? 'acme' : entrance.kind;
    wire.send(entrance.device.link, { type: 'visit', visit, kind });
  }

  function joinAnswer(socket: Socket, visit: string) {
    const found = waiting.get(visit);
    if (!found) return socket.destroy();
    waiting.delete(visit);
    liftDeadline(socket);
    liftDeadline(found.visitor);
    splice(found.visitor, socket, found.device.bytes);
  }

  async function register(socket: Socket, version: number, relayHost: string) {
    if (version !== wire.WIRE_VERSION) return 'refused';
    if (relayHost !== settings.DOMAIN) return 'wrongName';
    const nonce = random();
    wire.send(socket, { type: 'challenge', nonce });
    const id = wire.provenDeviceId(await wire.receive(socket, wire.proofSchema), relayHost, nonce);
    if (!id || socket.destroyed) return 'refused';
    const device = devices.link(id, socket);
    if (!device) overLimit.relay++;
    return device ?? 'relayFull';
  }

  async function serveDevice(socket: Socket) {
    const opening = await wire.receive(socket, wire.openingSchema);
    if (opening.type === 'answer') return joinAnswer(socket, opening.visit);
    const device = await register(socket, opening.version, opening.relayHost);
    if (typeof device === 'string') {
      return wire.send(socket, { type: 'refusal', reason: device }, () => socket.destroy());
    }
    liftDeadline(socket);
    wire.send(socket, { type: 'welcome', acmeDirectory: settings.ACME_DIRECTORY_URL });
    for (;;) {
      await wire.receive(socket, wire.pongSchema);
      if (!device.owesPong) return socket.destroy();
      device.owesPong = false;
    }
  }

  async function greet(socket: Socket): Promise<unknown> {
    const header = await wire.peek(socket, (bytes) => bytes.length >= TLS_HEADER_BYTES);
    if (header[0] !== TLS_HANDSHAKE) return serveDevice(socket);
    const recordBytes = header.readUInt16BE(3);
    if (recordBytes > MAX_TLS_RECORD_BYTES) return socket.destroy();
    await wire.peek(socket, (bytes) => bytes.length >= TLS_HEADER_BYTES + recordBytes);
    return announceVisitor(socket);
  }

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (socket) => {
    const drop = () => void socket.destroy();
    socket.on('error', drop);
    if (!socket.remoteAddress) return drop();
    const subscriber = subscriberOf(socket.remoteAddress);
    const theirs = bySubscriber.get(subscriber) ?? new Set();
    if (theirs.size >= settings.CONNECTIONS_PER_ADDRESS) {
      overLimit.address++;
      return drop();
    }
    bySubscriber.set(subscriber, theirs.add(socket));
    deadlines.set(socket, setTimeout(drop, GREETING_MS));
    socket.once('close', () => {
      liftDeadline(socket);
      theirs.delete(socket);
      if (theirs.size === 0) bySubscriber.delete(subscriber);
    });
    greet(socket).catch(drop);
  });
  await once(server.listen({ host: settings.HOST, port: settings.PORT }), 'listening');
  server.on('error', ({ code }: NodeJS.ErrnoException) => {
    logger.error({ code }, 'A connection could not be accepted');
  });

  const heartbeat = setInterval(() => {
    for (const device of devices.all) {
      if (device.owesPong || device.link?.writableNeedDrain) device.link?.destroy();
      else if (device.link) wire.send(device.link, { type: 'ping' });
      device.owesPong = true;
    }
    if (!Object.values(overLimit).some(Boolean)) return;
    logger.warn({ devices: devices.all.size, overLimit }, 'Connections were turned away');
    overLimit = { relay: 0, address: 0, device: 0 };
  }, wire.HEARTBEAT_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async close(): Promise<void> {
      clearInterval(heartbeat);
      const closed = once(server.close(), 'close');
      for (const sockets of bySubscriber.values()) for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
