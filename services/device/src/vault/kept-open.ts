import { LRUCache } from 'lru-cache';
import type { KeyHolder } from '../context';
import type { Vault } from './vault';

/** What was unsealed for an account, in memory while it is in use and never once it is locked. */
export function keptOpen<Value>(
  vault: Pick<Vault, 'keyOf' | 'onLock'>,
  idleMs: number,
  open: (holder: KeyHolder) => Promise<Value>,
) {
  const kept = new LRUCache<string, Promise<Value>>({
    ttl: idleMs,
    ttlAutopurge: true,
    updateAgeOnGet: true,
  });
  const drop = (accountId: string) => void kept.delete(accountId);
  vault.onLock(drop);

  return {
    get(holder: KeyHolder): Promise<Value> {
      const { accountId } = holder;
      const known = kept.get(accountId);
      if (known) return known;

      const value = open(holder);
      // A request that began before the lock can still get here.
      if (!vault.keyOf(accountId)) return value;
      kept.set(accountId, value);
      value.catch(() => drop(accountId));
      return value;
    },
    peek: (accountId: string) => kept.peek(accountId),
    drop,
    dropAll: () => kept.clear(),
  };
}
