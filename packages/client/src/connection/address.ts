import { DEFAULT_DEVICE_PORT, HearthrollError, readAddress } from '@hearthroll/contracts';
import type { DeviceAddress } from '../ports';

export { formatAddress } from '@hearthroll/contracts';

/** Reads an address as people type or paste it. */
export function parseAddress(typed: string): DeviceAddress {
  const address = readAddress(typed, DEFAULT_DEVICE_PORT);
  if (address) return address;
  throw new HearthrollError(
    'ADDRESS_INVALID',
    'That is not an address. One looks like 192.168.1.20 or hearthroll.local:8443.',
  );
}
