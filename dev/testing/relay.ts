import { connect } from 'node:net';
import { API_PREFIX, relayServerName } from '@hearthroll/contracts';
import { startRelay } from '@hearthroll/relay';
import { type Settings, settingsSchema } from '@hearthroll/relay/settings';
import * as wire from '@hearthroll/relay/wire';
import { asyncNoop, noop } from 'es-toolkit';
import { pino } from 'pino';
import { Agent, fetch, type RequestInit } from 'undici';
import { Folder } from '../../services/device/src/disks/folder';
import { type DeviceKey, loadDeviceKey } from '../../services/device/src/vault/device-key';
import { freePort } from '../free-port';
import { LOOPBACK } from '../loopback';

/** The real relay, on loopback. */
export async function startTestRelay(
  overrides: Partial<Settings> = {},
  logger = pino({ level: 'error' }, process.stderr),
) {
  const settings = settingsSchema.parse({
    DOMAIN: LOOPBACK,
    PORT: await freePort(),
    ...overrides,
    HOST: LOOPBACK,
  });
  let relay = await startRelay(settings, logger);
  const { port } = relay;

  return {
    url: `https://${settings.DOMAIN}:${port}`,
    address: { host: LOOPBACK, port },

    /** Starts again at the same address, having run `whileStopped` in between. */
    async restart(whileStopped?: () => Promise<unknown>): Promise<void> {
      await relay.close();
      await whileStopped?.();
      relay = await startRelay({ ...settings, PORT: port }, logger);
    },

    stop: () => relay.close(),
  };
}

/** A test device's `call`, by way of the relay at this port. */
export function throughRelay(port: number, deviceId: string) {
  const servername = relayServerName(deviceId);
  const dispatcher = new Agent({ connect: { servername, rejectUnauthorized: false } });
  return {
    call: (path: string, init?: RequestInit) =>
      fetch(`https://${LOOPBACK}:${port}${API_PREFIX}${path}`, { ...init, dispatcher }),
    close: () => dispatcher.destroy(),
  };
}

class Nowhere extends Folder {
  override read = async () => undefined;
  override write = asyncNoop;
}

export const makeDeviceKey = () => loadDeviceKey(new Nowhere(''), asyncNoop);

/** A device's link with no device behind it, and the relay's answer to its proof. */
export async function openLink(port: number, tls: DeviceKey['tls'], prove = wire.prove) {
  const socket = connect(port, LOOPBACK).on('error', noop);
  const next = () => wire.receive(socket, wire.relayMessageSchema);
  wire.send(socket, { type: 'hello', version: wire.WIRE_VERSION, relayHost: LOOPBACK });
  const challenge = await next();
  if (challenge.type !== 'challenge') throw new Error(JSON.stringify(challenge));
  const proof = prove(tls, LOOPBACK, challenge.nonce);
  wire.send(socket, proof);
  return { socket, next, proof, reply: await next() };
}
