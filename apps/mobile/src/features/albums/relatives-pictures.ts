/**
 * The phone keeps a relative's pictures only while they are in a family album. It does not track
 * which album brought which, so when any of theirs go, all do, and the rest are fetched again.
 */
import { createAlbums } from '@hearthroll/client';
import type { AlbumSummary } from '@hearthroll/contracts';
import { isEqual, noop } from 'es-toolkit';
import type { AccountServices } from '../../services/account-services';
import { keepOnlyPages } from '../../services/saved-pages';

type Services = Pick<AccountServices, 'session' | 'pictures' | 'storage'>;

/** How many photos one relative has in one album. */
interface Share {
  albumId: string;
  ownerId: string;
  count: number;
}

/** Saved, since someone can also be taken off an album while the app is closed. */
const SHARES_KEY = 'albums/shares';

const readShares = async ({ storage }: Services) =>
  JSON.parse((await storage.getMany([SHARES_KEY]))[SHARES_KEY] ?? '[]') as Share[];

async function clearWithdrawn(services: Services, albums: AlbumSummary[]): Promise<void> {
  const { session, pictures, storage } = services;
  const before = await readShares(services);
  const shares = albums.flatMap(({ id: albumId, members }) =>
    members
      .filter(({ id, assetCount }) => id !== session.account.id && assetCount > 0)
      .map(({ id, assetCount }) => ({ albumId, ownerId: id, count: assetCount })),
  );
  if (isEqual(shares, before)) return;
  const hasShrunk = ({ albumId, ownerId, count }: Share) =>
    !shares.some((now) => now.albumId === albumId && now.ownerId === ownerId && now.count >= count);
  const shrunk = before.filter(hasShrunk);
  await pictures.forget(shrunk.map(({ ownerId }) => ownerId));
  // A saved page holds each photo's name and blur.
  const whole = albums.filter(({ id }) => !shrunk.some(({ albumId }) => albumId === id));
  await keepOnlyPages(storage, 'album', whole);
  await storage.setMany({ [SHARES_KEY]: JSON.stringify(shares) });
}

export async function listAlbums(services: Services): Promise<AlbumSummary[]> {
  const albums = await createAlbums(services.session).list();
  keepOnlyPages(services.storage, 'album', albums).catch(noop);
  clearWithdrawn(services, albums).catch(noop);
  return albums;
}

/** For when no screen lists the albums. */
export async function checkRelativesPictures(services: Services): Promise<void> {
  if ((await readShares(services)).length > 0) await listAlbums(services);
}
