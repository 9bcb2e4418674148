/** Decides by names alone which sidecar belongs to which file. */
import { fold, split } from '@hearthroll/contracts/file-names';
import { difference } from 'es-toolkit';
import type { Entry } from './entry';
import { grouped } from './grouped';
import type { Photo } from './photo';
import { SUBJECTS_OF_FILE, subjectsOfSidecar, withoutPartNumber } from './takeout-names';

type Subjects = (name: string) => string[];
/** Files can be matched only if this is the same for both. */
export type Reach = (entry: Entry) => string;

export const isJson = ({ name }: Entry) => /\.json$/i.test(name);

const stemOf: Subjects = (name) => [split(name).stem];

export const anywhere: Reach = () => '';
const ownFolder: Reach = ({ folder }) => folder.prefix;
const ownFolderInTakeout: Reach = ({ folder }) => withoutPartNumber(folder.prefix);
const ownFolderInAnyZip: Reach = ({ folder, zipped }) =>
  zipped ? folder.prefix.replace(/^.*\.zip\//is, '') : folder.prefix;

const FORMATS = [
  { is: isJson, ofSidecar: subjectsOfSidecar, ofFile: SUBJECTS_OF_FILE, reach: anywhere },
  {
    is: (sidecar: Entry) => !isJson(sidecar),
    ofSidecar: stemOf,
    // digiKam and darktable write `IMG_7.CR2.xmp`; Lightroom and Apple Photos, `IMG_7.xmp`.
    ofFile: [(name: string) => [name], stemOf],
    // Cameras use their numbers again, and each year can have its `100CANON` or `Christmas`.
    reach: ownFolderInAnyZip,
  },
];

/** A Takeout can hold both `IMG_7.jpg` and `IMG_7.JPG`, so the exact spelling goes first. */
const searchesWithin = (reach: Reach) =>
  [(name: string) => name.normalize('NFC'), fold].flatMap((spell) =>
    [ownFolder, ownFolderInTakeout, reach].map(
      (of) => (entry: Entry) => (subject: string) => of(entry) + spell(subject),
    ),
  );

/** Namesakes in several folders are unrelated, unless they are copies, as of a ZIP that was unpacked. */
const areOfOnePhoto = (entries: Entry[]) =>
  entries.every(({ folder }) => folder === entries[0]?.folder) ||
  entries.every(({ size }) => size === entries[0]?.size);

/** A still and its clip may share a sidecar; two files of one name never do. Returns those taken. */
function pairOff(
  photos: Set<Photo>,
  sidecars: Entry[],
  ofFile: Subjects,
  ofSidecar: Subjects,
  reach: Reach,
) {
  const takerNames = new Map<Entry, string[]>();
  for (const keyOf of searchesWithin(reach)) {
    if (photos.size === 0 || sidecars.length === 0) break;
    const offered = grouped(sidecars, (each) => ofSidecar(each.name).map(keyOf(each)));
    const wishOf = ({ file }: Photo) =>
      ofFile(file.name)
        .map(keyOf(file))
        .filter((key) => offered.has(key))
        .slice(0, 1);

    for (const [key, wishers] of grouped(photos, wishOf)) {
      for (const [name, takers] of grouped(wishers, ({ file }) => [fold(file.name)])) {
        const free = offered.get(key)?.filter((each) => !takerNames.get(each)?.includes(name));
        const files = takers.map(({ file }) => file);
        if (!free?.length || !areOfOnePhoto(free) || !areOfOnePhoto(files)) continue;
        for (const each of free) takerNames.set(each, [...(takerNames.get(each) ?? []), name]);
        for (const photo of takers) {
          photo.sidecars = photo.sidecars.concat(free);
          photos.delete(photo);
        }
      }
    }
  }
  return [...takerNames.keys()];
}

/** Gives each photo its sidecars, from its own folder before any other. Returns those left over. */
export function matchSidecars(photos: Photo[], sidecars: Entry[], wider?: Reach): Entry[] {
  return FORMATS.flatMap(({ is, ofSidecar, ofFile, reach }) => {
    const waiting = new Set(photos);
    return ofFile.reduce(
      (left, subjects) =>
        difference(left, pairOff(waiting, left, subjects, ofSidecar, wider ?? reach)),
      sidecars.filter(is),
    );
  });
}
