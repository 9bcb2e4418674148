import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';
import { LOOPBACK } from './loopback';

const [FIRST_PORT, LAST_PORT] = [11_000, 32_000];

/**
 * For a port that is bound later, or again after a restart. It lies below those that the system
 * hands out, one of which any other socket could be given in the meantime.
 */
export function freePort(): Promise<number> {
  const first = randomInt(FIRST_PORT, LAST_PORT);
  return getPort({ host: LOOPBACK, port: portNumbers(first, LAST_PORT) });
}
