import type { KeyHolder } from '../context';
import type { Vault } from './vault';

/** What was unsealed for an account, in memory while it is in use and never once it is locked. */
export function keptOpen<Value>(
  vault: Pick<Vault, 'keyOf' | 'onLock'>,
  idleMs: number,
  open: (holder: KeyHolder) => Promise<Value>,
) {
  const kept = new Map<string, { value: Promise<Value>; timer: NodeJS.Timeout }>();

  function drop(accountId: string): void {
    clearTimeout(kept.get(accountId)?.timer);
    kept.delete(accountId);
  }
  vault.onLock(drop);

  return {
    get(holder: KeyHolder): Promise<Value> {
      const { accountId } = holder;
      const entry = kept.get(accountId);
      entry?.timer.refresh();
      if (entry) return entry.value;

      const value = open(holder);
      // A request that began before the lock can still get here.
      if (!vault.keyOf(accountId)) return value;
      kept.set(accountId, { value, timer: setTimeout(() => drop(accountId), idleMs).unref() });
      value.catch(() => drop(accountId));
      return value;
    },
    peek: (accountId: string) => kept.get(accountId)?.value,
    drop,
    dropAll: () => [...kept.keys()].forEach(drop),
  };
}
