import { HearthrollError, SIGN_IN_TIMEOUT_MS } from '@hearthroll/contracts';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Database } from '../database/tables';
import { enqueue, type Jobs } from '../jobs/queue';
import { findStanding } from './queries';

export function enqueueTelling(db: Database, accountId: string) {
  return enqueue(db, 'tellCloud', { accountId }, { key: accountId });
}

/** Calls the Cloud Function at that address. */
export async function deliverTicket(url: string, ticket: string): Promise<void> {
  const reply = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: { ticket } }),
    signal: AbortSignal.timeout(SIGN_IN_TIMEOUT_MS),
  });
  await reply.body?.cancel();
  if (!reply.ok) throw new HearthrollError('SIGN_IN_REFUSED', 'Firebase refused the ticket.');
}

/** Makes Firebase follow an account's standing here, with no phone's help. */
export function createCloudTeller({ db, vault }: Context, functionsUrl: string | undefined) {
  // In turn, so that an older standing never arrives after a newer one.
  const inTurn = pLimit(1);

  async function purposeOf(accountId: string) {
    const standing = await findStanding(db, accountId);
    if (!standing || standing.erasing === 'account') return 'delete';
    return standing.disabled_at ? 'disable' : 'enable';
  }

  return ({ accountId }: Jobs['tellCloud']) =>
    inTurn(async () => {
      if (!functionsUrl) return;
      const ticket = await vault.signTicket({ purpose: await purposeOf(accountId), accountId });
      await deliverTicket(`${functionsUrl}/changeStanding`, ticket);
    });
}
