import { setTimeout } from 'node:timers/promises';
import { librarySearch } from '@hearthroll/client';
import type { CommandContext } from './context';
import { ridingOutDrops } from './patience';
import { withProgress } from './progress';

const POLL_MS = 250;

/** Resolves when a search can find everything in the library. */
export function awaitIndex({ session, terminal }: CommandContext): Promise<void> {
  const countLeft = () => ridingOutDrops(session.media, librarySearch(session).countUnindexed);
  return withProgress(terminal, 'Indexing', async (show) => {
    let most = 0;
    for (let left; (left = await countLeft()) > 0; await setTimeout(POLL_MS)) {
      most = Math.max(most, left);
      show(1 - left / most, `${left} left`);
    }
  });
}
