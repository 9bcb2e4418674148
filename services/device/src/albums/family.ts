import { randomUUID } from 'node:crypto';
import { HearthrollError, type Relative } from '@hearthroll/contracts';
import { uniq } from 'es-toolkit';
import type { Context, KeyHolder } from '../context';
import type { Database } from '../database/tables';
import type { Grants } from '../grants';
import { enqueueSnapshot } from '../jobs/queue';
import { notFound } from '../not-found';
import { AlbumKey } from '../vault/album-key';
import * as places from './places';
import { findShownVersions } from './shown-versions';
import { type AlbumView, viewAlbum, viewAlbums, viewOwnAlbum } from './view';
import { deleteAlbum, insertAlbum, updateAlbum } from './writes';

/** Until a snapshot replaces it, the journal still holds a deleted title or key. */
const SNAPSHOT_AFTER_MS = 60_000;

export type FamilyAlbums = ReturnType<typeof createFamilyAlbums>;

/** Its entries, links and grants go with it. Its assets stay in the library. */
export async function dropAlbumRow(tx: Database, accountId: string, rowId: string): Promise<void> {
  await deleteAlbum(tx, rowId);
  await enqueueSnapshot(tx, accountId, SNAPSHOT_AFTER_MS);
}

/**
 * Who is in which album. A member's photos show only through a place, which is the maker's row,
 * so one commit takes a person and their photos out. What that leaves over is cleared after it.
 */
export function createFamilyAlbums({ db, catalog, now }: Context, grants: Grants) {
  async function offer(tx: Database, holder: KeyHolder, album: AlbumView, key: AlbumKey) {
    const { ownRowId, title } = album;
    const { id, token } = await grants.create(tx, holder, { albumId: ownRowId });
    await updateAlbum(tx, ownRowId, {
      grant_id: id,
      offering: key.seal(ownRowId, { token, title }),
    });
  }

  async function dropPlaces(tx: Database, makerId: string, albumId: string, placeIds: string[]) {
    if (placeIds.length === 0) return;
    await enqueueSnapshot(tx, makerId, SNAPSHOT_AFTER_MS);
    if (await places.deletePlaces(tx, albumId, placeIds)) return;
    const grantId = await places.findGrantId(tx, albumId);
    if (grantId) await grants.revoke(tx, makerId, [grantId]);
    await updateAlbum(tx, albumId, { grant_id: null, offering: null });
  }

  /** Needs no key, so it goes on while accounts are locked. */
  async function clearLeftovers(): Promise<void> {
    for (const { id, account_id, album_id } of await places.findPlacesOfErased(db)) {
      await catalog.commit(account_id, (tx) => dropPlaces(tx, account_id, album_id, [id]));
    }
    for (const { id, account_id } of await places.findRowsWithoutPlace(db)) {
      await catalog.commit(account_id, (tx) => dropAlbumRow(tx, account_id, id));
    }
  }

  async function changeMembers(tx: Database, maker: KeyHolder, albumId: string, ids: string[]) {
    const album = await viewOwnAlbum(tx, maker, albumId);
    const key = album.key ?? AlbumKey.generate();
    const wantedIds = uniq([maker.accountId, ...ids]);
    const givePlace = async (id: string, memberId: string, keyId: string) =>
      places.insertPlace(tx, {
        id,
        account_id: maker.accountId,
        album_id: albumId,
        member_id: memberId,
        wrapped_key: await key.wrapFor(keyId),
      });

    const relatives = await places.findRelatives(tx, maker.accountId);
    const newcomers = wantedIds
      .filter(
        (id) => id !== maker.accountId && !album.places.some((place) => place.member_id === id),
      )
      .map((id) => relatives.find((relative) => relative.id === id) ?? notFound('person'));
    if (!album.key && newcomers.length > 0) {
      await givePlace(albumId, maker.accountId, maker.key.recipient);
      await offer(tx, maker, album, key);
    }
    for (const { id, key_id } of newcomers) await givePlace(randomUUID(), id, key_id);

    const unwantedIds = await places.findOtherPlaceIds(tx, albumId, wantedIds);
    await dropPlaces(tx, maker.accountId, albumId, unwantedIds);
  }

  return {
    clearLeftovers,

    async listRelatives({ accountId }: KeyHolder): Promise<Relative[]> {
      const relatives = await places.findRelatives(db, accountId);
      return relatives.map(({ id, username }) => ({ id, username }));
    },

    shownVersions: ({ accountId }: KeyHolder, versionIds: string[]) =>
      findShownVersions(db, accountId, versionIds),

    async setMembers(maker: KeyHolder, albumId: string, accountIds: string[]): Promise<void> {
      await catalog.commit(maker.accountId, (tx) => changeMembers(tx, maker, albumId, accountIds));
      await clearLeftovers();
    },

    async leave(member: KeyHolder, albumId: string): Promise<void> {
      const { makerId, ownRowId } = await viewAlbum(db, member, albumId);
      if (makerId === member.accountId) {
        throw new HearthrollError(
          'BAD_REQUEST',
          'Its maker can delete an album, but not leave it.',
        );
      }
      await catalog.commit(makerId, (tx) => dropPlaces(tx, makerId, albumId, [ownRowId]));
      await clearLeftovers();
    },

    /** A member gets a row of their own when they first add something. */
    async ensureOwnRow(tx: Database, holder: KeyHolder, album: AlbumView): Promise<void> {
      const { ownRowId: id, key, title } = album;
      if (!key || album.places.some((place) => place.id === id && place.offering)) return;
      await insertAlbum(tx, {
        id,
        account_id: holder.accountId,
        shared_album_id: album.id,
        created_at: new Date(now()),
        sealed: holder.key.seal('albums', id, { title }),
      });
      await offer(tx, holder, album, key);
    },

    /** A member's row has a copy of the title, by which search finds the photos that they added. */
    async copyTitles(tx: Database, holder: KeyHolder): Promise<void> {
      const rows = await places.findRowsAsMember(tx, holder.accountId);
      for (const { ownRowId: id, title } of rows.length > 0 ? await viewAlbums(tx, holder) : []) {
        const row = rows.find((candidate) => candidate.id === id);
        if (!row || holder.key.open('albums', row).title === title) continue;
        await updateAlbum(tx, id, { sealed: holder.key.seal('albums', id, { title }) });
      }
    },
  };
}
