import { pinOfDeviceId } from '@hearthroll/contracts';
import type { DeviceAddress, HttpHeaders, HttpReply, Resource, Transport } from '../ports';
import { stopIfAborted } from './deadline';

export interface PinnedDevice {
  id: string;
  address: DeviceAddress;
}

export interface Outgoing {
  json?: string;
  headers?: HttpHeaders;
}

export const bearer = (token: string): HttpHeaders => ({ authorization: `Bearer ${token}` });

export async function urlOn(transport: Transport, device: PinnedDevice, path: string) {
  const base = await transport.connect(device.address, pinOfDeviceId(device.id));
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
