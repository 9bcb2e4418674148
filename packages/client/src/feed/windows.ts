import { noop, orderBy, uniqBy } from 'es-toolkit';
import type { FeedStore, StopWatching, StoredDocument, StoredPage } from './store';

export const FEED_PAGE_SIZE = 10;
const FIRST_LIMIT = 5;

/** One listener on the newest posts of one pair. */
interface Window {
  limit: number;
  documents: StoredDocument[];
  /** Every post since this time is among them. Unset until the server has answered. */
  completeSinceMs?: number;
  isWaiting: boolean;
  stop: StopWatching;
}

interface WindowOptions {
  store: () => Pick<FeedStore, 'watchPosts'>;
  onPage(pairId: string, page: StoredPage): void;
  /** The newest posts of all pairs, with none missing between them. */
  onChange(documents: StoredDocument[], hasMore: boolean): void;
}

export const postKeyOf = ({ authorId, id }: { authorId: string; id: string }) =>
  `${authorId}/${id}`;

/**
 * Merges the pairs' posts into one timeline. A pair's window doubles only while it may hide a post
 * that is wanted, so the reads follow what is shown, however many posts there are.
 */
export function createWindows({ store, ...options }: WindowOptions) {
  const windows = new Map<string, Window>();
  const wanted = { count: FEED_PAGE_SIZE, sinceMs: Infinity };
  /** It only ever moves back, so that a new post pushes no older one off the screen. */
  let shownSinceMs = Infinity;
  let shownCount = 0;
  let hasBegun = false;

  function listen(pairId: string, each: Window, limit: number): void {
    each.stop();
    Object.assign(each, { limit, isWaiting: true });
    each.stop = store().watchPosts(pairId, limit, (page) => {
      if (!page) return;
      const sinceMs = page.isFull ? (page.documents.at(-1)?.createdAtMs ?? Infinity) : -Infinity;
      const pushedOut = each.documents.filter(({ createdAtMs }) => createdAtMs < sinceMs);
      each.documents = [...page.documents, ...pushedOut];
      each.completeSinceMs = sinceMs;
      each.isWaiting = false;
      options.onPage(pairId, page);
      merge();
    });
  }

  function merge(): void {
    const all = [...windows.values()];
    hasBegun ||= all.every(({ isWaiting }) => !isWaiting);
    if (!hasBegun) return;

    const held = all.flatMap((each) => each.documents);
    const documents = orderBy(held, ['createdAtMs', 'path'], ['desc', 'asc']);
    const times = uniqBy(documents, postKeyOf).map(({ createdAtMs }) => createdAtMs);
    const wantedSinceMs = Math.min(times[wanted.count - 1] ?? -Infinity, wanted.sinceMs);
    const completeSinceMs = Math.max(...all.map((each) => each.completeSinceMs ?? -Infinity));
    const reachedMs = Math.max(wantedSinceMs, completeSinceMs, times.at(-1) ?? Infinity);
    shownSinceMs = Math.min(shownSinceMs, reachedMs);
    shownCount = times.filter((ms) => ms >= shownSinceMs).length;

    for (const [pairId, each] of windows) {
      const mayHide = (each.completeSinceMs ?? -Infinity) > Math.min(wantedSinceMs, shownSinceMs);
      if (mayHide && !each.isWaiting) listen(pairId, each, 2 * each.limit);
    }
    options.onChange(
      documents.filter(({ createdAtMs }) => createdAtMs >= shownSinceMs),
      completeSinceMs > -Infinity || shownCount < times.length,
    );
  }

  return {
    follow(pairIds: string[]): void {
      for (const [pairId, each] of windows) {
        if (!pairIds.includes(pairId) && windows.delete(pairId)) each.stop();
      }
      for (const pairId of pairIds.filter((id) => !windows.has(id))) {
        const opened: Window = { limit: 0, documents: [], isWaiting: true, stop: noop };
        windows.set(pairId, opened);
        listen(pairId, opened, FIRST_LIMIT);
      }
      merge();
    },

    showMore(): void {
      if (shownCount < wanted.count) return;
      wanted.count = shownCount + FEED_PAGE_SIZE;
      merge();
    },

    showBackTo(timeMs: number): void {
      wanted.sinceMs = Math.min(wanted.sinceMs, timeMs);
      merge();
    },

    stop(): void {
      for (const each of windows.values()) each.stop();
      windows.clear();
      hasBegun = false;
    },
  };
}
