import { API_PREFIX, HearthrollError, HOME_PROBE_TIMEOUT_MS } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import type { AnnouncedDevice, ClientPorts, Transport } from '../ports';
import { withDeadline } from './deadline';
import { sendRequest, urlOn, type PinnedDevice } from './request';
import { deviceBehindTunnel } from './tunnel';

/** For a relay or tunnel on a poor link, and for home while nothing else answers. */
const PROBE_TIMEOUT_MS = 10_000;
const LOOK_UP_TIMEOUT_MS = 3000;

export type SearchPorts = Pick<ClientPorts, 'transport' | 'discovery'>;

/** Resolves once the device itself has answered that way. Sends no secret. */
export function probe<Device extends PinnedDevice>(transport: Transport, device: Device) {
  return withDeadline({ timeoutMs: PROBE_TIMEOUT_MS }, async (signal) => {
    async function ask() {
      if (!device.isAway || device.away?.kind !== 'tunnel') {
        const url = await urlOn(transport, device, `${API_PREFIX}/hello`);
        await sendRequest(transport, 'GET', { url, headers: {} }, { signal });
      } else if ((await deviceBehindTunnel(transport, device.away.url, signal)) !== device.id) {
        throw new HearthrollError('DEVICE_MISMATCH', `${device.away.url} leads to another device.`);
      }
    }
    // The first try may meet a kept connection that died with the last network.
    await ask().catch(ask);
    return device;
  });
}

export const inTimeForHome = <Device>(probing: Promise<Device>) =>
  withDeadline({ timeoutMs: HOME_PROBE_TIMEOUT_MS }, () => probing);

/** The device at whichever address this network announces for it. Anyone can announce anything. */
export function lookUp<Device extends PinnedDevice>(ports: SearchPorts, device: Device) {
  const scanning = new AbortController();
  const found = new Promise<Device>((resolve, reject) => {
    if (!ports.discovery) return reject(new Error('This machine does not look for devices.'));
    const check = ({ id, address }: AnnouncedDevice) => {
      if (id !== device.id) return;
      probe(ports.transport, { ...device, address, isAway: false }).then(resolve, noop);
    };
    ports.discovery.scan(check, scanning.signal).catch(reject);
  });
  const deadline = { timeoutMs: LOOK_UP_TIMEOUT_MS };
  return withDeadline(deadline, () => found).finally(() => scanning.abort());
}

/**
 * Home, if it answers in time. Only then is the route tried, so that at home nothing touches it.
 * `elsewhere` looks for the device at another address.
 */
export async function chooseWay<Device extends PinnedDevice>(
  transport: Transport,
  device: Device,
  elsewhere: () => Promise<Device> | undefined,
): Promise<Device> {
  const home = probe<Device>(transport, { ...device, isAway: false });
  try {
    return await inTimeForHome(home);
  } catch {
    const route = device.away ? probe<Device>(transport, { ...device, isAway: true }) : home;
    // When all fail, the route's own error says the most.
    return Promise.any([home, route, elsewhere() ?? home]).catch(() => route);
  }
}
