/** Takeout gives a photo's edit and its Live clip as further files, with no sidecar of their own. */
import type { PartRole } from '@hearthroll/contracts';
import { fold, split } from '@hearthroll/contracts/file-names';
import { grouped } from './grouped';
import { isJson } from './match';
import type { Photo } from './photo';
import { readEditName, splitNumber, stemOfStill, withoutPartNumber } from './takeout-names';

/** A word that ends this many such names means "edited" in a language that is not listed. */
const EDITS_TO_LEARN_A_WORD = 3;
/** A larger video only happens to have a photo's name. */
const MAX_CLIP_BYTES = 30_000_000;

const stemOf = ({ file }: Photo) => fold(split(file.name).stem);
const folderOf = ({ file }: Photo) => withoutPartNumber(file.folder.prefix);
const hasOwnSidecar = (photo: Photo, host: Photo) =>
  photo.sidecars.some((sidecar) => isJson(sidecar) && !host.sidecars.includes(sidecar));

/** The one that is left by the first of these tests to leave just one, or copies of one. */
function chooseHost(photo: Photo, candidates: Photo[] = []): Photo | undefined {
  const ending = ({ file }: Photo) => fold(split(file.name).ending);
  const hosts = candidates.filter((host) => host !== photo && !hasOwnSidecar(photo, host));
  // One Takeout has no name twice, but any of its files may share a ZIP.
  const areOfSeveralTakeouts = hosts.every((host) => host.file.name === hosts[0]?.file.name);
  return [
    hosts,
    hosts.filter((host) => ending(host) === ending(photo)),
    hosts.filter((host) => areOfSeveralTakeouts && folderOf(host) === folderOf(photo)),
  ].find((some) => new Set(some.map((host) => host.file.size)).size === 1)?.[0];
}

function findClips(photos: Photo[]) {
  const stills = grouped(photos, (photo) => (photo.file.kind === 'photo' ? [stemOf(photo)] : []));
  const clips = grouped(photos, ({ file }) => {
    const stem = file.kind === 'video' && file.size <= MAX_CLIP_BYTES && stemOfStill(file.name);
    return stem ? [fold(stem)] : [];
  });
  // Stills and clips are numbered apart, so the numbers agree only if each namesake has a clip.
  // Otherwise the device pairs them, by the identifier in the files.
  const cliplessStems = [...stills.keys()].filter((stem) => !clips.has(stem));
  const inDoubt = new Set(cliplessStems.map((stem) => splitNumber(stem).base));
  return [...clips].flatMap(([stem, some]) =>
    inDoubt.has(splitNumber(stem).base)
      ? []
      : some.map((photo) => ({ photo, host: chooseHost(photo, stills.get(stem)) })),
  );
}

function findEdits(photos: Photo[]) {
  const originals = grouped(photos, (photo) => [photo.file.kind + stemOf(photo)]);
  return photos.flatMap((photo) => {
    const name = readEditName(photo.file.name);
    const host =
      name && chooseHost(photo, originals.get(photo.file.kind + fold(name.originalStem)));
    return host ? { photo, host, ...name } : [];
  });
}

/** Makes edits and clips parts of their originals, within each folder. Returns those that it joined. */
export function joinParts(folders: Photo[][]): Set<Photo> {
  const joined = new Set<Photo>();
  function join({ photo, host }: { photo: Photo; host?: Photo }, role: PartRole) {
    if (!host || joined.has(host) || photo.parts.length > 0) return;
    host.parts = host.parts.concat({ file: photo.file, role });
    host.sidecars = [...new Set([...photo.sidecars, ...host.sidecars])];
    joined.add(photo);
  }

  for (const clip of folders.flatMap(findClips)) join(clip, 'motion');
  for (const [word, edits] of grouped(folders.flatMap(findEdits), (edit) => [edit.word])) {
    const described = edits.filter(({ host }) => host.sidecars.some(isJson));
    const isLearnt =
      word === word.toLowerCase() &&
      new Set(described.map((edit) => edit.originalStem)).size >= EDITS_TO_LEARN_A_WORD;
    for (const edit of edits) if (edit.isKnown || isLearnt) join(edit, 'edit');
  }
  return joined;
}
