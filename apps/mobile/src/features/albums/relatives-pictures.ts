import { createAlbums } from '@hearthroll/client';
import { isEqual, noop, throttle } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Unsubscribe } from '../../platform/types';
import type { AccountServices } from '../../services/account-services';
import { friendsVersionsIn } from '../feed/clear-gone-pictures';

type Services = Pick<AccountServices, 'session' | 'feed' | 'pages' | 'pictures' | 'storage'>;

/** A running backup changes the library many times a second. */
export const CHECK_EVERY_MS = 5000;

/** Saved, since someone can also leave an album while the app is closed. */
const CHECKED_KEY = 'albums/checked';
interface Checked {
  stamp?: string;
  relativeIds?: string[];
}

async function clearWithdrawn({ session, feed, pages, pictures, storage }: Services) {
  const last = JSON.parse((await storage.getMany([CHECKED_KEY]))[CHECKED_KEY] ?? '{}') as Checked;
  const { stamp, shares } = await createAlbums(session).sharedVersions(last.stamp);
  if (!shares) return;

  const relativeIds = shares.map(({ accountId }) => accountId);
  const owners = new Set([...relativeIds, ...(last.relativeIds ?? [])]);
  // A relative can be a friend in the feed too.
  const posted = friendsVersionsIn(feed.state.getState());
  const shown = new Set(shares.flatMap(({ versionIds }) => versionIds).concat(posted));
  const isGone = (versionId: string, ownerId = '') => owners.has(ownerId) && !shown.has(versionId);
  if (owners.size > 0) {
    await pictures.forget(isGone);
    // A saved page holds each photo's name and blur.
    await pages.dropAssets((asset) => isGone(asset.currentVersionId, asset.accountId));
  }
  await storage.setMany({ [CHECKED_KEY]: JSON.stringify({ stamp, relativeIds }) });
}

/**
 * The phone keeps a relative's picture only while a family album shows that version. Whatever
 * changes such an album also moves the library's mark of everyone in it.
 */
export function clearWithdrawnPictures(services: Services): Unsubscribe {
  const { live } = services.session;
  const inTurn = pLimit(1);
  const checkSoon = throttle(() => {
    if (live.getState().connection !== 'online' || inTurn.pendingCount > 0) return;
    inTurn(clearWithdrawn, services).catch(noop);
  }, CHECK_EVERY_MS);

  const stop = live.subscribe(({ connection, mark }, before) => {
    if (connection !== 'online') return;
    if (before.connection !== 'online' || !isEqual(mark, before.mark)) checkSoon();
  });
  return () => {
    stop();
    checkSoon.cancel();
  };
}
