import { folderNameSchema, MAX_FOLDER_NAME_CHARS } from '@hearthroll/contracts';
import { fold } from '@hearthroll/contracts/file-names';
import { sortBy } from 'es-toolkit';
import type { Photo } from './photo';

export function readFolderName(typed: string): string {
  const { data } = folderNameSchema.safeParse(typed);
  if (!data) throw new Error(`A folder's name has 1 to ${MAX_FOLDER_NAME_CHARS} characters.`);
  return data;
}

/**
 * The version that arrives last is the one that shows, so namesakes must not race each other: no
 * round has a name twice, and of the files with one name the last to be saved goes last.
 */
export function inRounds(photos: Photo[]): Photo[][] {
  const rounds: Photo[][] = [];
  const counts = new Map<string, number>();
  for (const photo of sortBy(photos, [({ file }) => file.modifiedMs])) {
    const name = fold(photo.file.name);
    const round = counts.get(name) ?? 0;
    counts.set(name, round + 1);
    (rounds[round] ??= []).push(photo);
  }
  return rounds;
}
