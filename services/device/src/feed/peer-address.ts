import { networkInterfaces } from 'node:os';
import ipaddr from 'ipaddr.js';

const ownNetworks = () =>
  Object.values(networkInterfaces()).flatMap((all = []) => all.flatMap(({ cidr }) => cidr ?? []));

/** With IPv6 a home has public addresses, so this device's own networks are left out by name. */
export function isOnTheInternet(address: string, networks = ownNetworks()): boolean {
  const parsed = ipaddr.process(address);
  const isNextDoor = (cidr: string) => {
    const [base, bits] = ipaddr.parseCIDR(cidr);
    return base.kind() === parsed.kind() && parsed.match(base, bits);
  };
  return parsed.range() === 'unicast' && !networks.some(isNextDoor);
}
