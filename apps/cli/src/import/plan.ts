import { resolve, sep } from 'node:path';
import { fold } from '@hearthroll/contracts/file-names';
import { meanBy, partition } from 'es-toolkit';
import { SIDECAR_NAME } from './classify';
import type { Entry, Folder, MediaEntry } from './entry';
import { grouped } from './grouped';
import { anywhere, isJson, matchSidecars, type Reach } from './match';
import { joinParts } from './parts';
import { type Photo, photoOf } from './photo';
import { isUnderTakeout, readLooseName } from './takeout-names';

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

export const mayBeLoose = ({ kind, zipped }: MediaEntry) => kind === 'video' && !zipped;

/** The sidecar of a video that came beside the ZIPs is still in one. Returns the strays left over. */
function matchLooseVideos(photos: Photo[], strays: Entry[]): Entry[] {
  const byName = grouped(photos, ({ file, sidecars }) => {
    const loose = mayBeLoose(file) && sidecars.length === 0 && readLooseName(file.name);
    return loose ? [loose.name] : [];
  });
  const pairs = [...byName].flatMap(([name, [video, namesake]]) =>
    video && !namesake ? { video, renamed: photoOf({ ...video.file, name }) } : [],
  );
  const [offered, others] = partition(strays, ({ folder }) => isUnderTakeout(folder.prefix));
  const left = matchSidecars(
    pairs.map(({ renamed }) => renamed),
    offered,
  );
  for (const { video, renamed } of pairs) video.sidecars = renamed.sidecars;
  return left.concat(others);
}

const parentFolder: Reach = ({ folder }) => resolve(folder.prefix, '..') + sep;
const folderAboveSidecar: Reach = (entry) =>
  SIDECAR_NAME.test(entry.name) ? parentFolder(entry) : resolve(entry.folder.prefix) + sep;

/**
 * Sidecars in a folder of their own are for the folder above it or those beside it, unless they were
 * named. In a Takeout, such a folder is an album whose photos are elsewhere. Returns those left over.
 */
function matchKeptApart(photos: Photo[], sidecars: Entry[]): Entry[] {
  const offer = (some: Entry[], reach: Reach) =>
    matchSidecars(
      photos.filter((photo) => photo.sidecars.length === 0),
      some,
      reach,
    );
  const [ofAlbums, others] = partition(sidecars, ({ folder }) => isUnderTakeout(folder.prefix));
  const left = [folderAboveSidecar, parentFolder].reduce(offer, others);
  const [named, unnamed] = partition(left, ({ found }) => found === 'named');
  return [ofAlbums, unnamed, offer(named, anywhere)].flat();
}

/** Sorts files into photos, by their names alone. */
export function planImport(media: MediaEntry[], sidecars: Entry[]): Plan {
  const shelves = grouped(media.map(photoOf), ({ file }) => [shelfOf(file.folder)]);
  const sidecarsOn = grouped(sidecars, ({ folder }) => [shelfOf(folder)]);
  const [beside, apart] = partition([...sidecarsOn], ([shelf]) => shelves.has(shelf));
  const unmatched = [
    beside.flatMap(([shelf, some]) => matchSidecars(shelves.get(shelf) ?? [], some)),
    matchKeptApart(
      [...shelves].flatMap(([shelf, photos]) => (sidecarsOn.has(shelf) ? [] : photos)),
      apart.flatMap(([, some]) => some),
    ),
  ].flat();
  const photos = [...shelves.values()].flat();

  const fromTakeout = [...shelves.values()].filter(isTakeoutFolder);
  for (const photo of fromTakeout.flat()) photo.isFromTakeout = true;
  const joined = joinParts(fromTakeout);
  const strays = matchLooseVideos(photos, unmatched);
  return { photos: photos.filter((photo) => !joined.has(photo)), strays };
}
