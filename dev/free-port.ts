import { randomInt } from 'node:crypto';
import getPort from 'get-port';
import { LOOPBACK } from './loopback';

const [FIRST_PORT, SHARES, SHARE_SIZE] = [11_000, 4, 5000];

/** Each of Vitest's workers has its own, since a port that is not bound yet looks free to all. */
const share = Number(process.env.VITEST_POOL_ID ?? 0) % SHARES;
let turn = randomInt(SHARE_SIZE);

function* portsInTurn(wanted?: number) {
  if (wanted) yield wanted;
  for (let left = SHARE_SIZE; left > 0; left--) {
    yield FIRST_PORT + share * SHARE_SIZE + (turn++ % SHARE_SIZE);
  }
}

/**
 * For a port that is bound later, or again after a restart. Unless it is the one wanted, it lies
 * below those that the system hands out, any of which another socket could be given meanwhile.
 */
export function freePort(wanted?: number): Promise<number> {
  return getPort({ host: LOOPBACK, port: portsInTurn(wanted) });
}
