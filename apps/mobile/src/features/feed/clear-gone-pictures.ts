import type { FeedState } from '@hearthroll/client';
import { difference, isEqual, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Unsubscribe } from '../../platform/types';
import type { AccountServices } from '../../services/account-services';

/** Saved, since a post can also be deleted while the app is closed. */
const HELD_KEY = 'feed/held-versions';

const friendsVersionsIn = ({ posts, pictures }: FeedState) =>
  posts
    .flatMap(({ key, isOwn }) => (isOwn ? [] : (pictures[key]?.assets ?? [])))
    .map((asset) => asset.currentVersionId);

/** The phone keeps a friend's picture only for as long as its feed has it. */
export function clearGonePictures({
  feed,
  pictures,
  storage,
}: Pick<AccountServices, 'feed' | 'pictures' | 'storage'>): Unsubscribe {
  const inTurn = pLimit(1);
  let isStopped = false;

  async function clear(): Promise<void> {
    const saved = (await storage.getMany([HELD_KEY]))[HELD_KEY];
    const held = saved ? saved.split(' ') : [];
    const shown = friendsVersionsIn(feed.state.getState());
    const gone = new Set(difference(held, shown));
    if (gone.size > 0) await pictures.forget((versionId) => gone.has(versionId));
    if (!isStopped && !isEqual(held, shown)) await storage.setMany({ [HELD_KEY]: shown.join(' ') });
  }

  const stop = feed.state.subscribe((state, before) => {
    const hasChanged = state.posts !== before.posts || state.pictures !== before.pictures;
    if (hasChanged && inTurn.pendingCount === 0) inTurn(clear).catch(noop);
  });
  return () => {
    isStopped = true;
    stop();
  };
}
