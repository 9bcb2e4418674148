import { phoneIdOf, type RecoveryRequest } from '@hearthroll/contracts';
import { findPhone } from '../auth/queries';
import { signedOut } from '../auth/service';
import type { Context } from '../context';
import { recoveryIdOf } from '../vault/vault';
import { createGuessLimit } from './guesses';
import { getActiveAccount, listAccountIds } from './queries';

/**
 * Vouches to Firebase for someone who has lost their sign-in. They name no account, so nothing
 * is learned of which exist, and they cost no scrypt.
 */
export function createRecovery({ db, vault }: Context) {
  const guess = createGuessLimit();

  async function holderOfCode(address: string, code: string): Promise<string> {
    for (const id of await listAccountIds(db)) {
      if ((await vault.statusOf(id, 'recovery', recoveryIdOf(code))) !== 'unknown') return id;
    }
    // Only misses are refused: all callers from away share an address, and a code cannot be guessed.
    return guess<string>(address, 'recovery', async () => undefined);
  }

  return async (address: string, { proof, secret }: RecoveryRequest) => {
    const accountId =
      proof === 'recovery'
        ? await holderOfCode(address, secret)
        : (await findPhone(db, phoneIdOf(secret)))?.account_id;
    if (!accountId) throw signedOut();
    const { username } = await getActiveAccount(db, accountId);
    const ticket = await vault.signTicket({ purpose: 'recover', accountId, username });
    return { username, ticket };
  };
}
