import { lstat, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fold, type Name, numbered, safeName, split } from '@hearthroll/contracts/file-names';
import { memoize } from 'es-toolkit';
import { hashFile } from '../platform/files';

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
    const name = safeName(file.fileName);
    const pairs = (other: Name) =>
      fold(other.stem) === fold(name.stem) && fold(other.ending) !== fold(name.ending);
    const group = groups.find((members) => members.every(pairs));
    if (group) group.push({ ...name, file });
    else groups.push([{ ...name, file }]);
  }
  return groups;
}

/** Gives a function that names one asset's files in `folder`. Call it for one asset at a time. */
export async function createNamer(folder: string) {
  const existing = new Map<string, { name: string; size: number | undefined }>();
  /** The numbers in use for a name and size, so a second run hashes only likely matches. */
  const numbersInUse = new Map<string, number[]>();
  const lastNumbers = new Map<string, number>();
  const claimed = new Set<string>();
  const familyOf = (name: Name, size: number | undefined) => `${fold(numbered(name, 0))}/${size}`;

  for (const name of await readdir(folder)) {
    const size = (await lstat(join(folder, name)).catch(() => undefined))?.size;
    existing.set(fold(name), { name, size });
    const { stem, ending } = split(name);
    const [, bareStem, number] = /^(.*) \((\d+)\)$/.exec(stem) ?? [];
    if (bareStem === undefined) continue;
    const family = familyOf({ stem: bareStem, ending }, size);
    if (!numbersInUse.has(family)) numbersInUse.set(family, []);
    numbersInUse.get(family)?.push(Number(number));
  }

  const hashOf = memoize(async (name: string) => {
    return (await hashFile(join(folder, name)).catch(() => undefined))?.sha256;
  });

  async function canUse(name: string, file: StoredFile): Promise<boolean> {
    if (claimed.has(fold(name))) return false;
    const there = existing.get(fold(name));
    return (
      !there || (there.size === file.byteSize && (await hashOf(there.name)) === file.contentHash)
    );
  }

  async function numberFor(group: (Name & { file: StoredFile })[]): Promise<number> {
    const fits = async (number: number) => {
      for (const member of group) {
        if (!(await canUse(numbered(member, number), member.file))) return false;
      }
      return true;
    };
    const earlier = group.flatMap((member) => [
      ...(existing.has(fold(numbered(member, 1))) ? [1] : []),
      ...(numbersInUse.get(familyOf(member, member.file.byteSize)) ?? []),
    ]);
    for (const number of earlier) if (await fits(number)) return number;

    const key = group.map((member) => fold(numbered(member, 1))).join('/');
    let number = (lastNumbers.get(key) ?? 0) + 1;
    while (!(await fits(number))) number += 1;
    lastNumbers.set(key, number);
    return number;
  }

  return async <File extends StoredFile>(files: File[]): Promise<Placement<File>[]> => {
    const placements: Placement<File>[] = [];
    for (const group of groupByStem(files)) {
      const number = await numberFor(group);
      for (const member of group) {
        const name = numbered(member, number);
        claimed.add(fold(name));
        placements.push({ file: member.file, name, isPresent: existing.has(fold(name)) });
      }
    }
    return placements;
  };
}
