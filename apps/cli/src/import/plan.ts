import { fold } from '@hearthroll/contracts/file-names';
import { meanBy, partition } from 'es-toolkit';
import type { Entry, Folder, MediaEntry } from './entry';
import { grouped } from './grouped';
import { isJson, matchSidecars } from './match';
import { joinParts } from './parts';
import { type Photo, photoOf } from './photo';
import { isUnderTakeout } from './takeout-names';

/** Takeout spreads one folder over several ZIPs, which may each have been unpacked anywhere. */
export const shelfOf = (folder: Folder) => fold(folder.name).trim();

export interface Plan {
  photos: Photo[];
  /** The sidecars that no file has by name. */
  strays: Entry[];
}

/** Edits and clips have no sidecars, and a plain folder may have a few. */
const LEAST_SHARE_WITH_JSON = 0.2;

const isTakeoutFolder = (photos: Photo[]) =>
  photos.some(({ file }) => isUnderTakeout(file.folder.prefix)) ||
  meanBy(photos, ({ sidecars }) => Number(sidecars.some(isJson))) >= LEAST_SHARE_WITH_JSON;

/** Sorts files into photos, by their names alone. */
export function planImport(media: MediaEntry[], sidecars: Entry[]): Plan {
  const shelves = grouped(media.map(photoOf), ({ file }) => [shelfOf(file.folder)]);
  const sidecarsOn = grouped(sidecars, ({ folder }) => [shelfOf(folder)]);
  const [beside, apart] = partition([...sidecarsOn], ([shelf]) => shelves.has(shelf));
  const strays = [
    beside.flatMap(([shelf, some]) => matchSidecars(shelves.get(shelf) ?? [], some)),
    // Sidecars that are kept in a folder of their own, for the folders that have none.
    matchSidecars(
      [...shelves].flatMap(([shelf, photos]) => (sidecarsOn.has(shelf) ? [] : photos)),
      apart.flatMap(([, some]) => some),
    ),
  ].flat();

  const fromTakeout = [...shelves.values()].filter(isTakeoutFolder);
  for (const photo of fromTakeout.flat()) photo.isFromTakeout = true;
  const joined = joinParts(fromTakeout);
  return { photos: [...shelves.values()].flat().filter((photo) => !joined.has(photo)), strays };
}
