import { randomInt } from 'node:crypto';
import getPort from 'get-port';
import { LOOPBACK } from './loopback';

const [FIRST_PORT, VITEST_SHARES, SHARE_SIZE] = [11_000, 4, 4000];
const { JEST_WORKER_ID, VITEST_POOL_ID = 0 } = process.env;

/** Jest and each process of Vitest have their own, since a port looks free to all until it is bound. */
const share = JEST_WORKER_ID ? VITEST_SHARES : Number(VITEST_POOL_ID) % VITEST_SHARES;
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
