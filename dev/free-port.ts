import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';
import { LOOPBACK } from './loopback';

const [FIRST_PORT, LAST_PORT] = [11_000, 32_000];

/**
 * For a port that is bound later, or again after a restart. Unless it is the one wanted, it lies
 * below those that the system hands out, any of which another socket could be given meanwhile.
 */
export function freePort(wanted?: number): Promise<number> {
  const others = portNumbers(randomInt(FIRST_PORT, LAST_PORT), LAST_PORT);
  return getPort({ host: LOOPBACK, port: wanted ? [wanted, ...others] : others });
}
