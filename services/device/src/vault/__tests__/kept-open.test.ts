import { expect, test, vi } from 'vitest';
import { keptOpen } from '../kept-open';
import { createVault } from '../vault';

test('what was unsealed goes when its account is locked, and a late request keeps nothing', async () => {
  const vault = createVault({}, {}, { now: Date.now });
  const [anna, ben] = ['anna', 'ben'].map((accountId) => ({ accountId, key: {} }));
  const open = vi.fn(async ({ accountId }) => accountId);
  const kept = keptOpen(vault, 60_000, open);
  for (const holder of [anna, ben, { ...anna, key: {} }]) {
    vault.unlock(holder);
    expect(await kept.get(holder)).toBe(holder.accountId);
  }
  expect(open).toHaveBeenCalledTimes(2);

  vault.lock('anna');
  expect(kept.peek('anna')).toBeUndefined();
  await kept.get(anna);
  expect([kept.peek('anna'), await kept.peek('ben')]).toEqual([undefined, 'ben']);
  await vault.close();
});
