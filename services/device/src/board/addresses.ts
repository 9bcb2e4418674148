import { networkInterfaces } from 'node:os';

export const isWildcard = (host: string) => host === '0.0.0.0' || host === '::';

/** The machine's IPv4 addresses, without loopback. */
export const networkAddresses = () =>
  Object.values(networkInterfaces())
    .flatMap((own) => own ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
