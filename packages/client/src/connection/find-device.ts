import {
  API_PREFIX,
  deviceGreetingSchema,
  deviceIdOfPin,
  HearthrollError,
  parseRouteUrl,
  SIGN_IN_TIMEOUT_MS,
  tidyRouteUrl,
  type HomeDevice,
} from '@hearthroll/contracts';
import type { Transport } from '../ports';
import type { FoundDevice } from '../session/types';
import { formatAddress, parseAddress } from './address';
import { withDeadline } from './deadline';
import { errorOfReply, parseJson } from './replies';
import { awayRouteOf, sendRequest, urlOn } from './request';
import { chooseWay, inTimeForHome, lookUp, type SearchPorts } from './search';
import { deviceBehindTunnel } from './tunnel';

/** No authority certifies a private IP address or an mDNS name, so neither is a tunnel. */
const HOME_HOST = /^[\d.]+$|:|\.local$/;

async function findAtHome(transport: Transport, typed: string, signal: AbortSignal) {
  const address = parseAddress(typed);
  const id = deviceIdOfPin(await transport.readPin(address, signal));
  const url = await urlOn(transport, { id, address }, `${API_PREFIX}/hello`);
  const reply = await sendRequest(transport, 'GET', { url, headers: {} }, { signal });

  const greeting = parseJson(deviceGreetingSchema, reply.body);
  const subject = `What answers at ${formatAddress(address)}`;
  if (!greeting) {
    const error = errorOfReply(reply);
    if (error.code !== 'UNEXPECTED_REPLY') throw error;
    throw new HearthrollError('NOT_A_DEVICE', `${subject} is not a Hearthroll device.`);
  }
  if (greeting.id !== id) {
    throw new HearthrollError('DEVICE_MISMATCH', `${subject} is not the device it claims to be.`);
  }
  if (greeting.isSetUp === false) {
    const message = 'This device is not set up yet. Set it up with the app.';
    throw new HearthrollError('DEVICE_NOT_SET_UP', message);
  }
  return { id, name: greeting.name, address };
}

/** A device tells strangers its name only at home, so the tunnel's stands in. */
async function findByTunnel(transport: Transport, typed: string, signal: AbortSignal) {
  const away = { kind: 'tunnel' as const, url: tidyRouteUrl(typed) };
  const id = await deviceBehindTunnel(transport, away.url, signal);
  return { id, name: parseRouteUrl(typed).host, away, isAway: true };
}

/**
 * Takes a home address or a tunnel's URL. The id comes from the certificate, so nothing can claim
 * another device's.
 */
export async function findDevice(transport: Transport, typed: string): Promise<FoundDevice> {
  const { host } = parseAddress(typed);
  return withDeadline({ timeoutMs: SIGN_IN_TIMEOUT_MS }, (signal) => {
    const home = findAtHome(transport, typed, signal);
    if (HOME_HOST.test(host)) return home;
    return inTimeForHome(home)
      .catch(() => Promise.any([home, findByTunnel(transport, typed, signal)]))
      .catch(() => home);
  });
}

type Whereabouts = Pick<HomeDevice, 'id' | 'name' | 'localAddress' | 'route' | 'routeUrl'>;

/** Reaches a device whose id is known: at home if it is there, and else by its route. */
export async function reachDevice(
  ports: SearchPorts,
  { id, name, localAddress, route, routeUrl }: Whereabouts,
  signal?: AbortSignal,
): Promise<FoundDevice> {
  const away = awayRouteOf(route, routeUrl);
  const address = localAddress ? parseAddress(localAddress) : undefined;
  const device = { id, name, address, away };
  return withDeadline({ timeoutMs: SIGN_IN_TIMEOUT_MS, signal }, () =>
    chooseWay(ports.transport, device, () => lookUp(ports, device)),
  );
}
