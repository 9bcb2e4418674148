import {
  formatAddress,
  HearthrollError,
  parseRouteUrl,
  pinOfDeviceId,
  relayServerName,
  tidyRouteUrl,
  type Route,
} from '@hearthroll/contracts';
import { z } from 'zod';
import type { DeviceAddress, HttpHeaders, HttpReply, Resource, Transport } from '../ports';
import { stopIfAborted } from './deadline';

export const awayRouteSchema = z.object({ kind: z.enum(['relay', 'tunnel']), url: z.string() });
export type AwayRoute = z.infer<typeof awayRouteSchema>;

/** The URL comes out as `https`, whatever was given. */
export function awayRouteOf(route: Route, url: string | null): AwayRoute | undefined {
  if (route === 'home' || url === null) return undefined;
  return { kind: route === 'tunnel' ? 'tunnel' : 'relay', url: tidyRouteUrl(url) };
}

export interface PinnedDevice {
  id: string;
  /** Where it is on the home network. Left out while it has only been met from outside. */
  address?: DeviceAddress;
  /** How it is reached from outside. Left out for home only. */
  away?: AwayRoute;
  /** Whether calls take that route for now. */
  isAway?: boolean;
}

/** Where the device is reached, for people to read. */
export function addressOf({ address, away, isAway }: PinnedDevice): string {
  return address && !isAway ? formatAddress(address) : (away?.url ?? '');
}

export interface Outgoing {
  json?: string;
  headers?: HttpHeaders;
}

export const bearer = (token: string): HttpHeaders => ({ authorization: `Bearer ${token}` });

async function baseUrlOf(transport: Transport, { id, address, away, isAway }: PinnedDevice) {
  if (isAway && away?.kind === 'tunnel') return away.url;
  const pin = pinOfDeviceId(id);
  if (isAway && away) return transport.connect(parseRouteUrl(away.url), pin, relayServerName(id));
  if (address) return transport.connect(address, pin);
  throw new HearthrollError('DEVICE_UNREACHABLE', "The device's home address is not known.");
}

export async function urlOn(transport: Transport, device: PinnedDevice, path: string) {
  const base = await baseUrlOf(transport, device);
  // With no slash between, a path could lengthen the host's name and carry the keys elsewhere.
  return `${base}/${path.replace(/^\//, '')}`;
}

export async function sendRequest(
  transport: Transport,
  method: string,
  to: Resource,
  { json, headers, signal }: Outgoing & { signal: AbortSignal },
): Promise<HttpReply> {
  stopIfAborted(signal);
  return transport.request({
    method,
    url: to.url,
    headers: {
      ...to.headers,
      ...headers,
      ...(json !== undefined && { 'content-type': 'application/json' }),
    },
    body: json,
    signal,
  });
}
