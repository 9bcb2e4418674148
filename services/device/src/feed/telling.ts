import { isEqual } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Context, KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { deliverTicket } from '../family/cloud';
import { enqueue, type Jobs } from '../jobs/queue';
import { type Away, sealCard } from '../vault/pair-key';
import { findFriend, listFriends, listLivePairIds, putFriend } from './friend-queries';

export function enqueuePairTelling(db: Database, memberId: string, pairId: string) {
  return enqueue(db, 'tellPair', { memberId, pairId }, { key: `${memberId}/${pairId}` });
}

/** For the transaction that deletes an account's friends, before it does. */
export async function enqueueUnpairings(tx: Database, accountId: string): Promise<void> {
  for (const pairId of await listLivePairIds(tx, accountId)) {
    await enqueuePairTelling(tx, accountId, pairId);
  }
}

/** Makes the cloud's pairs follow this device, with no phone's help: its removals and its route. */
export function createPairTeller(
  { db, vault, catalog }: Context,
  ownAway: () => Away,
  functionsUrl: string | undefined,
) {
  // In turn, so that an older route never arrives after a newer one.
  const inTurn = pLimit(1);

  async function tell({ memberId: accountId, pairId }: Jobs['tellPair']): Promise<void> {
    if (!functionsUrl) return;
    const url = `${functionsUrl}/changePair`;
    if (!(await listLivePairIds(db, accountId)).includes(pairId)) {
      return deliverTicket(url, await vault.signTicket({ purpose: 'unpair', accountId, pairId }));
    }

    // With the account locked, unlocking it queues this again.
    const key = vault.keyOf(accountId);
    const pairKey = key && (await findFriend(db, { accountId, key }, pairId))?.peer?.pairKey;
    if (!key || !pairKey) return;
    const toldAway = ownAway();
    const card = sealCard(pairKey, pairId, accountId, toldAway);
    await deliverTicket(url, await vault.signTicket({ purpose: 'card', accountId, pairId, card }));
    await catalog.commit(accountId, async (tx) => {
      const friend = await findFriend(tx, { accountId, key }, pairId);
      if (friend) await putFriend(tx, { accountId, key }, { ...friend, toldAway });
    });
    if (!isEqual(toldAway, ownAway())) await tell({ memberId: accountId, pairId });
  }

  return {
    job: (job: Jobs['tellPair']) => inTurn(tell, job),

    async announceRoute(holder: KeyHolder): Promise<void> {
      for (const { pair_id, peer, toldAway } of await listFriends(db, holder)) {
        const isOutdated = peer && !isEqual(toldAway, ownAway());
        if (isOutdated) await enqueuePairTelling(db, holder.accountId, pair_id);
      }
    },
  };
}
