import type { Context, KeyHolder } from '../context';
import type { Erasure } from '../family/erasure';

export type Background = ReturnType<typeof createBackground>;

/**
 * Work for an unlocked account that waits on other homes. It stays out of the job queue, where a
 * slow friend would hold up the family's own thumbnails.
 */
export function createBackground({ vault, log }: Context, activity: Erasure['activity']) {
  const running = new Set<Promise<void>>();
  let isClosed = false;

  /** Undefined once the device is closing, or the account is locked, removed or being erased. */
  function holderOf(accountId: string): KeyHolder | undefined {
    const key = vault.keyOf(accountId);
    return key && !isClosed ? { accountId, key } : undefined;
  }

  return {
    holderOf,

    /** Never rejects. */
    async run(accountId: string, work: (holder: KeyHolder) => Promise<unknown>): Promise<void> {
      const holder = holderOf(accountId);
      if (!holder) return;
      const ended = activity.track(accountId, work(holder)).then(
        () => undefined,
        (error) => log.fault("The feed's background work failed", error),
      );
      running.add(ended);
      await ended;
      running.delete(ended);
    },

    async close(): Promise<void> {
      isClosed = true;
      await Promise.all(running);
    },
  };
}
