import { HearthrollError } from '@hearthroll/contracts';
import { groupBy } from 'es-toolkit';
import type { KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { notFound } from '../not-found';
import { AlbumKey } from '../vault/album-key';
import { findPlaces, type Place } from './places';
import { type AlbumRow, findAlbum, findAlbums } from './queries';

/** An album as one account sees it. */
export interface AlbumView {
  id: string;
  makerId: string;
  title: string;
  createdAt: Date;
  coverAssetId: string | null;
  /** The row that holds, or will hold, that account's own assets. */
  ownRowId: string;
  /** Everyone's rows. */
  rowIds: string[];
  /** Only a family album has these two. */
  key: AlbumKey | null;
  places: Place[];
}

async function toView(holder: KeyHolder, row: AlbumRow, places: Place[]): Promise<AlbumView> {
  const key = row.wrapped_key && (await AlbumKey.unwrap(holder.key, row.wrapped_key));
  const { title } =
    key && row.offering ? key.open(row.id, row.offering) : holder.key.open('albums', row);
  return {
    id: row.id,
    makerId: row.account_id,
    title,
    createdAt: row.created_at,
    coverAssetId: row.cover_asset_id,
    ownRowId: row.place_id ?? row.id,
    rowIds: key ? places.map((place) => place.id) : [row.id],
    key,
    places,
  };
}

export async function viewAlbums(db: Database, holder: KeyHolder): Promise<AlbumView[]> {
  const rows = await findAlbums(db, holder.accountId);
  const sharedIds = rows.filter((row) => row.place_id).map((row) => row.id);
  const places = groupBy(await findPlaces(db, sharedIds), (place) => place.album_id);
  return Promise.all(rows.map((row) => toView(holder, row, places[row.id] ?? [])));
}

export async function viewAlbum(db: Database, holder: KeyHolder, id: string): Promise<AlbumView> {
  const row = (await findAlbum(db, holder.accountId, id)) ?? notFound('album');
  return toView(holder, row, row.place_id ? await findPlaces(db, [id]) : []);
}

export function assertMaker(album: AlbumView, { accountId }: KeyHolder): void {
  if (album.makerId === accountId) return;
  throw new HearthrollError('ALBUM_MAKER_ONLY', 'Only whoever made this album can do that.');
}

export async function viewOwnAlbum(db: Database, holder: KeyHolder, id: string) {
  const album = await viewAlbum(db, holder, id);
  assertMaker(album, holder);
  return album;
}
