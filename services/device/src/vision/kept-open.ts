import type { KeyHolder } from '../context';
import type { AccountKey } from '../vault/account-key';

const PAGE_ROWS = 1000;
const BEFORE_ALL_IDS = '00000000-0000-0000-0000-000000000000';

/** Rows in the order of their ids, read in pages so that requests are answered in between. */
export async function* inPages<Row extends { id: string }>(
  read: (afterId: string, limit: number) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (let afterId: string | undefined = BEFORE_ALL_IDS; afterId;) {
    const rows = await read(afterId, PAGE_ROWS);
    yield rows;
    afterId = rows[PAGE_ROWS - 1]?.id;
  }
}

/**
 * What was unsealed for an account, in memory while it is in use. It goes by the open key and not
 * by the account, so nothing from before an erasure is ever used after it.
 */
export function keptOpen<Value>(idleMs: number, open: (holder: KeyHolder) => Promise<Value>) {
  const kept = new Map<AccountKey, { value: Promise<Value>; timer: NodeJS.Timeout }>();

  function drop({ key }: Pick<KeyHolder, 'key'>): void {
    clearTimeout(kept.get(key)?.timer);
    kept.delete(key);
  }

  return {
    get(holder: KeyHolder): Promise<Value> {
      const entry = kept.get(holder.key) ?? {
        value: open(holder),
        timer: setTimeout(() => drop(holder), idleMs).unref(),
      };
      kept.set(holder.key, entry);
      entry.timer.refresh();
      entry.value.catch(() => drop(holder));
      return entry.value;
    },
    peek: ({ key }: KeyHolder) => kept.get(key)?.value,
    drop,
    dropAll(): void {
      for (const key of kept.keys()) drop({ key });
    },
  };
}
