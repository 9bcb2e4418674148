import { librarySearch } from '@hearthroll/client';
import { type Asset, MAX_PAGE_SIZE, MAX_SEARCH_LENGTH } from '@hearthroll/contracts';
import { uniqBy } from 'es-toolkit';
import type { CommandContext } from '../context';
import { printLine } from '../output';
import { ridingOutDrops } from '../patience';
import { printAssets } from '../print-assets';

export async function search(
  { session, terminal }: CommandContext,
  words: string[],
  { json }: { json?: boolean },
): Promise<void> {
  const q = words.join(' ').trim();
  if (q.length === 0 || q.length > MAX_SEARCH_LENGTH) {
    throw new Error(`A search has from 1 to ${MAX_SEARCH_LENGTH} characters.`);
  }
  const library = librarySearch(session);
  const unindexed = await library.countUnindexed();

  const found: Asset[] = [];
  let cursor: string | undefined;
  do {
    const page = await ridingOutDrops(session.media, () =>
      library.assets({ q, cursor, limit: MAX_PAGE_SIZE }),
    );
    found.push(...page.assets);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  await printAssets(
    terminal,
    uniqBy(found, ({ id }) => id),
    { json, ifNone: 'Nothing was found.' },
  );
  if (unindexed > 0) {
    await printLine(
      terminal.stderr,
      `There may be more: the device has ${unindexed} left to index.`,
    );
  }
}
