import type { LocalItem, LocalPage, LocalSource, LocalStanding } from '@hearthroll/client';
import {
  CameraRoll,
  type GetPhotosParams,
  type PhotoIdentifier,
} from '@react-native-camera-roll/camera-roll';
import { keyBy, orderBy } from 'es-toolkit';
import { Platform } from 'react-native';
import { NativeHearthroll, type ItemDetails } from '../../specs/NativeHearthroll';
import type { PhoneAlbum } from './types';

/** Small, so that new photos start on their way while the rest is listed. */
const FIRST_PAGE_SIZE = 200;
const PAGE_SIZE = 2000;

const isIos = Platform.OS === 'ios';

type Position = Pick<GetPhotosParams, 'after' | 'toTime'>;

/** camera-roll finds an album only by its kind and title, so those make its id. */
export async function listAlbums(): Promise<PhoneAlbum[]> {
  const found = await CameraRoll.getAlbums({ assetType: 'All', albumType: 'All' });
  const albums = new Map<string, PhoneAlbum>();
  for (const { type, title, count } of found) {
    const id = `${type === 'SmartAlbum' ? type : 'Album'}:${title}`;
    albums.set(id, { id, title, count: count + (albums.get(id)?.count ?? 0) });
  }
  return orderBy([...albums.values()], ['count', 'title'], ['desc', 'asc']);
}

function fetchPage(albumId: string | undefined, first: number, position: Position) {
  return CameraRoll.getPhotos({
    first,
    ...position,
    ...(albumId && {
      groupTypes: albumId.startsWith('SmartAlbum:') ? 'SmartAlbum' : 'Album',
      groupName: albumId.slice(albumId.indexOf(':') + 1),
    }),
    assetType: 'All',
    // Any other field costs a query or an open for each item. Worse, asking Android for
    // durations silently drops every video that it cannot parse.
    include: isIos ? [] : ['fileSize'],
  });
}

/**
 * iOS walks from the newest item to the cursor for every page, which is quadratic. A time limit
 * starts the walk at the cursor's own second.
 */
function positionAfter(after: string | undefined, { node }: PhotoIdentifier): Position {
  const toTime = (Math.floor(node.timestamp) + 1) * 1000;
  return isIos && node.timestamp > 0 ? { after, toTime } : { after };
}

/**
 * iOS moves its modification date for a favourite or a face scan, but never changes an original.
 * Following that date would download a library from iCloud again and again.
 */
const modifiedMsOf = ({ hasEdit, modifiedMs }: ItemDetails) =>
  isIos && !hasEdit ? 0 : Math.round(modifiedMs);

export async function inspectItems(localIds: string[]): Promise<LocalStanding[]> {
  return (await NativeHearthroll.describeItems(localIds)).map((details) => ({
    localId: details.uri,
    modifiedMs: modifiedMsOf(details),
    isRemovable: details.isRemovable,
    hasUnlistedFiles: details.hasUnlistedFiles,
  }));
}

function toItem({ node }: PhotoIdentifier, details: ItemDetails): LocalItem {
  const isVideo = /^video/.test(node.type);
  const fileTimeMs = Math.round(details.modifiedMs);
  const takenMs = details.takenMs === undefined ? null : Math.round(details.takenMs);
  return {
    localId: node.image.uri,
    kind: isVideo ? 'video' : 'photo',
    fileName: details.fileName,
    byteSize: node.image.fileSize,
    // For a file with no date, camera-roll gives the day it was added, and old Androids its time.
    libraryTimeMs: !isIos && takenMs === fileTimeMs ? null : takenMs,
    modifiedMs: modifiedMsOf(details),
    durationMs: isVideo && details.durationMs > 0 ? Math.round(details.durationMs) : null,
  };
}

async function toItems(edges: PhotoIdentifier[]): Promise<LocalItem[]> {
  if (edges.length === 0) return [];
  const described = await NativeHearthroll.describeItems(edges.map(({ node }) => node.image.uri));
  const detailsByUri = keyBy(described, ({ uri }) => uri);
  return edges.flatMap((edge) => {
    const details = detailsByUri[edge.node.image.uri];
    return details && edge.node.type !== 'audio' ? toItem(edge, details) : [];
  });
}

export const listPage: LocalSource['list'] = async ({ albumId, cursor }): Promise<LocalPage> => {
  const position = cursor ? (JSON.parse(cursor) as Position) : {};
  const size = cursor ? PAGE_SIZE : FIRST_PAGE_SIZE;
  let page = await fetchPage(albumId, size, position);
  if (page.edges.length === 0 && position.toTime) {
    // The cursor's item was deleted, which iOS takes for the end of the library.
    page = await fetchPage(albumId, size, { toTime: position.toTime });
  }

  const last = page.edges.at(-1);
  const after = page.page_info.end_cursor;
  let next: Position | undefined;
  if (last && page.page_info.has_next_page) next = positionAfter(after, last);
  // A time limit hides undated items, which sort last, so the listing ends with a page without.
  else if (last && position.toTime) next = { after };

  return { items: await toItems(page.edges), nextCursor: next ? JSON.stringify(next) : null };
};
