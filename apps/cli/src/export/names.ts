import { lstatSync } from 'node:fs';
import { opendir } from 'node:fs/promises';
import { join } from 'node:path';
import { fold, type Name, numbered, safeName, split } from '@hearthroll/contracts/file-names';
import { attempt, groupBy, memoize, noop } from 'es-toolkit';
import { hashFile } from '../platform/files';

/** It follows the whole name of the file that it describes. */
export const SIDECAR_ENDING = '.xmp';

export interface StoredFile {
  fileName: string;
  contentHash: string;
  byteSize: number;
}

export interface Placement<File> {
  file: File;
  name: string;
  /** An earlier export wrote it. */
  isPresent: boolean;
}

/** Files that differ only in their ending, such as a Live Photo's two, share one number. */
function groupByStem<File extends StoredFile>(files: File[]) {
  const groups: (Name & { file: File })[][] = [];
  for (const file of files) {
    const name = safeName(file.fileName, SIDECAR_ENDING);
    const pairs = (other: Name) =>
      fold(other.stem) === fold(name.stem) && fold(other.ending) !== fold(name.ending);
    const group = groups.find((members) => members.every(pairs));
    if (group) group.push({ ...name, file });
    else groups.push([{ ...name, file }]);
  }
  return groups;
}

/** Gives a function that finds a title a folder in `parent` which no earlier title has been given. */
export function createFolderNamer() {
  const folders = new Set<string>();
  return (parent: string, title: string): string => {
    const name = safeName(title);
    for (let number = 1; ; number++) {
      const folder = `${parent}/${numbered({ stem: name.stem + name.ending, ending: '' }, number)}`;
      if (folders.has(fold(folder))) continue;
      folders.add(fold(folder));
      return folder;
    }
  };
}

/** Files are named one at a time, so a trip through the thread pool would only add a wait. */
export const statsOf = (path: string) =>
  attempt(() => lstatSync(path, { throwIfNoEntry: false }))[1];

const hasherIn = (folder: string) => async (name: string) =>
  (await hashFile(join(folder, name)).catch(noop))?.sha256;

/** Gives a function that names one asset's files in `folder`. Call it for one asset at a time. */
export async function createNamer(folder: string, hashOfName = hasherIn(folder)) {
  /** By folded name: what is in the folder, or null once a file has been given that name. */
  const names = new Map<string, string | null>();
  /** The numbered files of one name and size, so a second run hashes only likely matches. */
  const families = new Map<string, { name: string; number: number }[]>();
  const lastNumbers = new Map<string, number>();
  const familyOf = (name: Name, size: number | undefined) => `${fold(numbered(name, 0))}/${size}`;
  const sizeOf = (name: string) => statsOf(join(folder, name))?.size;

  for await (const { name } of await opendir(folder, { bufferSize: 1000 })) {
    names.set(fold(name), name);
    const { stem, ending } = split(name);
    const [, bareStem, number] = /^(.*) \((\d+)\)$/.exec(stem) ?? [];
    if (bareStem === undefined) continue;
    const family = familyOf({ stem: bareStem, ending }, sizeOf(name));
    if (!families.has(family)) families.set(family, []);
    families.get(family)?.push({ name, number: Number(number) });
  }

  const hashOf = memoize(hashOfName);
  const numbersByHash = memoize(async (family: string) => {
    const members = [];
    for (const { name, number } of families.get(family) ?? []) {
      members.push({ number, hash: (await hashOf(name)) ?? '' });
    }
    return groupBy(members, (member) => member.hash);
  });

  async function canUse(name: string, file: StoredFile): Promise<boolean> {
    const there = names.get(fold(name));
    if (!there) return there === undefined;
    return sizeOf(there) === file.byteSize && (await hashOf(there)) === file.contentHash;
  }

  async function numberFor(group: (Name & { file: StoredFile })[]): Promise<number> {
    const fits = async (number: number) => {
      for (const member of group) {
        if (!(await canUse(numbered(member, number), member.file))) return false;
      }
      return true;
    };
    for (const { file, ...name } of group) {
      if (names.has(fold(numbered(name, 1))) && (await fits(1))) return 1;
      const family = familyOf(name, file.byteSize);
      const earlier = families.has(family) ? (await numbersByHash(family))[file.contentHash] : [];
      for (const { number } of earlier ?? []) if (await fits(number)) return number;
    }

    const key = group.map((member) => fold(numbered(member, 1))).join('/');
    let number = (lastNumbers.get(key) ?? 0) + 1;
    while (!(await fits(number))) number += 1;
    if (number > 1) lastNumbers.set(key, number);
    return number;
  }

  return async <File extends StoredFile>(files: File[]): Promise<Placement<File>[]> => {
    const placements: Placement<File>[] = [];
    for (const group of groupByStem(files)) {
      const number = await numberFor(group);
      for (const member of group) {
        const name = numbered(member, number);
        const there = names.get(fold(name));
        names.set(fold(name), null);
        if (there) hashOf.cache.delete(there);
        placements.push({ file: member.file, name: there ?? name, isPresent: Boolean(there) });
      }
    }
    return placements;
  };
}
